import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { openApiDocument } from '../scripts/openApiDocument.js';

it('openapi.json matches the schemas', async () => {
  const fileContent = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(fileContent), 'run "npm run generate:api" at the root').toEqual(
    openApiDocument,
  );
});

import licenses from '@/generated/licenses.json';

import { dependencies } from '../../../package.json';

test('`npm run generate:licenses` has listed every production dependency', () => {
  const listedNames = new Set(licenses.works.map(({ name }) => name));

  expect(Object.keys(dependencies).filter((name) => !listedNames.has(name))).toEqual([]);
});

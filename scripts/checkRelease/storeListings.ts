import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './project';
import { LANGUAGES } from '../../src/i18n/languages';

/** For a file that both stores use, the lower of their limits. */
const LIMITS = [
  { fileName: 'name.txt', maxLength: 30, unit: 'characters' },
  { fileName: 'subtitle.txt', maxLength: 30, unit: 'characters' },
  { fileName: 'short-description.txt', maxLength: 80, unit: 'characters' },
  { fileName: 'description.txt', maxLength: 4000, unit: 'characters' },
  { fileName: 'keywords.txt', maxLength: 100, unit: 'bytes' },
  { fileName: 'release-notes.txt', maxLength: 500, unit: 'characters' },
] as const;

export function checkStoreListings(): string[] {
  return LANGUAGES.flatMap((language) =>
    LIMITS.flatMap(({ fileName, maxLength, unit }) => {
      const relativePath = `store-listings/${language}/${fileName}`;
      const filePath = path.join(PROJECT_ROOT, relativePath);
      const text = existsSync(filePath) ? readFileSync(filePath, 'utf8').trim() : '';
      const length = unit === 'bytes' ? Buffer.byteLength(text) : text.length;
      return length >= 1 && length <= maxLength
        ? []
        : `${relativePath} must have 1 to ${maxLength} ${unit}; it has ${length}`;
    }),
  );
}

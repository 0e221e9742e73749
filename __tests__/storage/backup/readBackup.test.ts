import { applyChanges, EMPTY_JOURNAL } from '@/domain/journal';
import { readBackup } from '@/storage/backup/readBackup';
import { serializeJournal } from '@/storage/backup/serializeJournal';

import { generateSampleJournal } from '../../../dev/sampleJournal';
import {
  buildBackupJson,
  buildPickedFile,
  ONE_RECORD_OF_EACH_TYPE,
} from '../../support/backupFiles';
import {
  buildPlayer,
  buildPractice,
  buildTournament,
  toChanges,
  TODAY,
} from '../../support/records';

const VALID_JSON = buildBackupJson(ONE_RECORD_OF_EACH_TYPE);

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('reads back every record of an exported journal', async () => {
  const journal = applyChanges(
    EMPTY_JOURNAL,
    generateSampleJournal({ recordCount: 1000, today: TODAY }),
  );

  const { entries } = await readBackup(buildPickedFile(await serializeJournal(journal, 0)));

  expect(applyChanges(EMPTY_JOURNAL, entries)).toEqual(journal);
});

test.each([
  ['a byte order mark', `\uFEFF${VALID_JSON}`],
  ['CRLF line endings', VALID_JSON.replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(JSON.parse(VALID_JSON), reverseKeys)],
])('reads the same records from a file with %s', async (_description, text) => {
  const { entries } = await readBackup(buildPickedFile(text));

  expect(entries).toEqual(toChanges(ONE_RECORD_OF_EACH_TYPE));
});

test.each([
  ['a truncated export', 'damaged', VALID_JSON.slice(0, -40)],
  ['an export without its records', 'damaged', buildBackupJson({}, { records: undefined })],
  ['the JSON of another app', 'foreign', '{"version": 1, "records": []}'],
  ['JSON that is not an object', 'foreign', 'null'],
  ['a CSV file', 'foreign', 'date,opponent\n2027-01-21,Jonas'],
  ['a blank file', 'empty', '\n'],
  ['the export of an empty journal', 'empty', buildBackupJson({})],
  [
    'a later version with another layout',
    'newer',
    buildBackupJson({}, { version: 2, records: {} }),
  ],
  ['100,001 records', 'tooManyRecords', buildBackupJson({}, { records: Array(100_001).fill(0) })],
])('rejects %s as %s', async (_description, code, text) => {
  await expect(readBackup(buildPickedFile(text))).rejects.toMatchObject({ failure: { code } });
});

test('rejects a file above 50 MB without reading it', async () => {
  const file = { name: 'video.mp4', sizeBytes: 52_428_801, readText: jest.fn() };

  await expect(readBackup(file)).rejects.toMatchObject({ failure: { code: 'tooLarge' } });
  expect(file.readText).not.toHaveBeenCalled();
});

test('rejects a file above 50 MB whose size the picker did not report', async () => {
  const file = { ...buildPickedFile(' '.repeat(52_428_801)), sizeBytes: 0 };

  await expect(readBackup(file)).rejects.toMatchObject({ failure: { code: 'tooLarge' } });
});

test('rejects a file that cannot be read', async () => {
  const file = { ...buildPickedFile(''), readText: () => Promise.reject(new Error('ENOENT')) };

  await expect(readBackup(file)).rejects.toMatchObject({ failure: { code: 'unreadable' } });
});

test('identifies an invalid record by its position, type, name and date', async () => {
  const text = buildBackupJson({
    Player: [buildPlayer()],
    Tournament: [
      buildTournament({ name: 'Winter Open', startDate: '2027-02-27', endDate: '2027-02-30' }),
    ],
  });

  await expect(readBackup(buildPickedFile(text))).rejects.toMatchObject({
    failure: {
      code: 'invalidEntry',
      index: 1,
      identity: { type: 'Tournament', name: 'Winter Open', date: '2027-02-27' },
      error: { code: 'invalidField', field: 'endDate' },
    },
  });
});

test('reports progress while it validates', async () => {
  const text = buildBackupJson({ Practice: Array.from({ length: 1000 }, () => buildPractice()) });
  const fractions: number[] = [];

  await readBackup(buildPickedFile(text), (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0.4, 0.8, 1]);
});

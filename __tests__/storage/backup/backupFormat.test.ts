import { exceedsRestoreLimits } from '@/storage/backup/backupFormat';

test.each([
  [100_000, false],
  [100_001, true],
])('an export of %d records exceeds the restore limits: %s', (recordCount, expected) => {
  expect(exceedsRestoreLimits('{}', recordCount)).toBe(expected);
});

test('measures an export in bytes, not characters', () => {
  expect(exceedsRestoreLimits('球'.repeat(18_000_000), 1)).toBe(true);
});

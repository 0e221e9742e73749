import { applyChanges, countRecords, EMPTY_JOURNAL } from '@/domain/journal';
import { toMatchInput } from '@/domain/matchEntry/initialInput';
import { hasErrors, validateMatchInput } from '@/domain/matchEntry/matchValidation';

import { generateSampleJournal } from '../../dev/sampleJournal';
import { TODAY } from '../support/records';

const options = { recordCount: 1000, today: TODAY };
const journal = applyChanges(EMPTY_JOURNAL, generateSampleJournal(options));

test('has the requested number of distinct records', () => {
  expect(countRecords(journal)).toBe(1000);
});

test('is the same for the same seed', () => {
  expect(generateSampleJournal({ ...options, seed: 7 })).toEqual(
    generateSampleJournal({ ...options, seed: 7 }),
  );
});

test('holds only matches that the form accepts', () => {
  expect(
    journal.matches.filter((match) => hasErrors(validateMatchInput(toMatchInput(match)))),
  ).toEqual([]);
});

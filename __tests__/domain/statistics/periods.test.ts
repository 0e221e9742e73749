import {
  getLastDate,
  getPeriodRange,
  hasNextPeriod,
  stepPeriod,
} from '@/domain/statistics/periods';

import { buildJournal, buildMatch, buildPractice, TODAY } from '../../support/records';

test.each([
  ['month', { start: '2024-02-01', end: '2024-02-29' }],
  ['year', { start: '2024-01-01', end: '2024-12-31' }],
  ['all', { start: '2020-05-01', end: '2027-01-31' }],
] as const)('the unit %s covers whole months', (unit, expectedRange) => {
  expect(getPeriodRange({ unit, date: '2024-02-10' }, { start: '2020-05-17', end: TODAY })).toEqual(
    expectedRange,
  );
});

test('stepping back from 31 March gives February', () => {
  expect(stepPeriod({ unit: 'month', date: '2026-03-31' }, -1, TODAY).date).toBe('2026-02-28');
});

test('stepping forward into the current year stops at the last date', () => {
  expect(stepPeriod({ unit: 'year', date: '2026-11-21' }, 1, TODAY).date).toBe('2027-01-21');
});

test.each([
  ['month', '2026-12-31', true],
  ['month', '2027-01-01', false],
  ['year', '2026-01-01', true],
  ['year', '2027-01-01', false],
] as const)('the %s of %s has a next period: %s', (unit, date, expected) => {
  expect(hasNextPeriod({ unit, date }, TODAY)).toBe(expected);
});

test('a record dated after today moves the last date', () => {
  const journal = buildJournal({
    Match: [buildMatch({ date: '2026-12-01' })],
    Practice: [buildPractice({ date: '2027-02-03' })],
  });

  expect(getLastDate(journal, TODAY)).toBe('2027-02-03');
});

import {
  findCalendarPeriod,
  getCalendarRange,
  getNextRange,
  getPreviousRange,
  getRangeFromStart,
} from '@/domain/goals/goalPeriods';

import { TODAY } from '../../support/records';

test.each([
  ['week', '2026-12-28', '2027-01-03'],
  ['week', '2027-03-22', '2027-03-28'],
  ['month', '2028-02-01', '2028-02-29'],
  ['month', '2027-01-15', '2027-02-14'],
  ['month', '2027-01-31', '2027-02-28'],
  ['year', '2028-02-29', '2029-02-28'],
  ['year', '2026-09-01', '2027-08-31'],
] as const)('a %s from %s ends on %s', (period, start, end) => {
  expect(getRangeFromStart(period, start)).toEqual({ start, end });
});

test.each([
  [0, { start: '2027-01-17', end: '2027-01-23' }],
  [1, { start: '2027-01-18', end: '2027-01-24' }],
])('the calendar week follows first weekday %i', (firstWeekday, expectedRange) => {
  expect(getCalendarRange('week', TODAY, firstWeekday)).toEqual(expectedRange);
});

test('a month that starts on the 15th is not a calendar period', () => {
  const goal = { period: 'month', start: '2027-01-15', end: '2027-02-14' } as const;

  expect(findCalendarPeriod(goal, 1)).toBeUndefined();
});

test.each([
  ['month', '2027-03-01', '2027-03-31', { start: '2027-02-01', end: '2027-02-28' }],
  ['custom', '2027-01-11', '2027-01-20', { start: '2027-01-01', end: '2027-01-10' }],
] as const)('the %s period %s to %s follows %j', (period, start, end, expectedRange) => {
  expect(getPreviousRange({ period, start, end })).toEqual(expectedRange);
});

test.each([
  ['month', '2027-01-01', '2027-01-31', { start: '2027-02-01', end: '2027-02-28' }],
  ['month', '2026-12-01', '2026-12-31', { start: '2027-01-01', end: '2027-01-31' }],
  ['week', '2026-11-02', '2026-11-08', { start: '2027-01-18', end: '2027-01-24' }],
  ['custom', '2026-06-01', '2026-06-10', { start: '2027-01-21', end: '2027-01-30' }],
  ['custom', '2027-01-20', '2027-01-22', { start: '2027-01-23', end: '2027-01-25' }],
] as const)(
  'on 21 January, the %s period %s to %s repeats as %j',
  (period, start, end, expectedRange) => {
    expect(getNextRange({ period, start, end }, TODAY)).toEqual(expectedRange);
  },
);

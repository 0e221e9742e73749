import {
  computeRequiredPace,
  countDaysLeft,
  isOnTrack,
  listProgressPoints,
} from '@/domain/goals/goalPace';

import { buildGoal, TODAY } from '../../support/records';

const JANUARY_GOAL = buildGoal({ target: 15 });

test.each([
  ['2026-12-20', 31],
  ['2027-01-21', 11],
  ['2027-01-31', 1],
  ['2027-02-05', 0],
])('on %s, a January goal has %i days left', (today, expectedDayCount) => {
  expect(countDaysLeft(JANUARY_GOAL, today)).toBe(expectedDayCount);
});

test.each([
  [0, '2027-01-01', true],
  [9, '2027-01-21', true],
  [8, '2027-01-21', false],
])('isOnTrack for %i of 15 on %s is %s', (amount, today, expected) => {
  expect(isOnTrack(JANUARY_GOAL, amount, today)).toBe(expected);
});

describe('computeRequiredPace', () => {
  test.each([
    [9, '2027-01-21', { amount: 4, dayCount: 7 }],
    [13, '2027-01-02', { amount: 1, dayCount: 15 }],
    [9, '2027-01-28', { amount: 2, dayCount: 1 }],
    [13, '2027-01-27', { amount: 1, dayCount: 2 }],
    [14, '2027-01-21', undefined],
    [9, '2027-01-31', undefined],
  ])('%i of 15 matches on %s needs %j', (amount, today, expectedPace) => {
    expect(computeRequiredPace(JANUARY_GOAL, amount, today)).toEqual(expectedPace);
  });

  test('rounds hours up to five minutes', () => {
    const goal = buildGoal({ metric: 'practiceHours', target: 20 });

    expect(computeRequiredPace(goal, 14.6, TODAY)).toEqual({ amount: 3.5, dayCount: 7 });
  });
});

test('listProgressPoints rises during a day with records and stays level until today ends', () => {
  expect(listProgressPoints(JANUARY_GOAL, [{ date: '2027-01-05', amount: 2 }], TODAY)).toEqual([
    { dayOffset: 0, amount: 0 },
    { dayOffset: 4, amount: 0 },
    { dayOffset: 5, amount: 2 },
    { dayOffset: 21, amount: 2 },
  ]);
});

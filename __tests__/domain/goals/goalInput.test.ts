import { changeGoalPeriod, goalSchema, suggestTarget } from '@/domain/goals/goalInput';
import { findValidationCode } from '@/domain/validation';

import { buildJournal, buildMatch, TODAY } from '../../support/records';

const SCOPE = { metric: 'wins', period: 'month', start: '2027-01-01', end: '2027-01-31' } as const;

describe('goalSchema', () => {
  test.each([
    ['wins', ' １２ ', 12],
    ['practiceHours', '7,5', 7.5],
    ['practiceHours', '7.25', 7.25],
  ])('reads the %s target "%s" as %d', (metric, target, expectedTarget) => {
    expect(goalSchema.validate({ ...SCOPE, metric, target }).value.target).toBe(expectedTarget);
  });

  test.each([
    ['', 'targetInvalid'],
    ['0', 'targetInvalid'],
    ['-3', 'targetInvalid'],
    ['ten', 'targetInvalid'],
    ['2.5', 'targetNotInteger'],
    ['10001', 'targetTooLarge'],
  ])('rejects the wins target "%s" with %s', (target, expectedCode) => {
    expect(findValidationCode(goalSchema, { ...SCOPE, target })).toBe(expectedCode);
  });

  test('rejects an end before the start', () => {
    const input = { ...SCOPE, period: 'custom', end: '2026-12-31', target: '5' };

    expect(findValidationCode(goalSchema, input)).toBe('endDateBeforeStart');
  });
});

test.each([
  ['the base target without records', 0, TODAY, 5],
  ['the amount of the previous period', 8, '2026-12-10', 8],
  ['a target that is not yet achieved', 8, TODAY, 9],
])('suggestTarget gives %s', (_description, length, date, expectedTarget) => {
  const journal = buildJournal({ Match: Array.from({ length }, () => buildMatch({ date })) });

  expect(suggestTarget(SCOPE, journal)).toBe(expectedTarget);
});

describe('changeGoalPeriod', () => {
  test('moves a running goal to the current week', () => {
    expect(changeGoalPeriod(SCOPE, 'week', TODAY, 1).start).toBe('2027-01-18');
  });

  test('moves an ended goal to the year of its start', () => {
    const dates = { period: 'month', start: '2025-06-01', end: '2025-06-30' } as const;

    expect(changeGoalPeriod(dates, 'year', TODAY, 1).start).toBe('2025-01-01');
  });
});

import { findRepetition, listCurrentGoals, listGoals } from '@/domain/goals/goalList';

import { buildGoal, buildJournal, buildMatch, TODAY } from '../../support/records';

const DECEMBER_GOAL = buildGoal({ id: 'missedDecember', start: '2026-12-01', end: '2026-12-31' });
const JOURNAL = buildJournal({
  Match: [buildMatch()],
  Goal: [
    buildGoal({ id: 'missedNovember', start: '2026-11-01', end: '2026-11-30' }),
    DECEMBER_GOAL,
    buildGoal({ id: 'achievedJanuary', metric: 'wins', target: 1 }),
    buildGoal({ id: 'activeYear', period: 'year', end: '2027-12-31' }),
    buildGoal({ id: 'activeJanuary', target: 20 }),
  ],
});

test('listGoals groups by status, with the end nearest to today first', () => {
  expect(listGoals(JOURNAL, TODAY).map(({ id }) => id)).toEqual([
    'activeJanuary',
    'activeYear',
    'achievedJanuary',
    'missedDecember',
    'missedNovember',
  ]);
});

test('listCurrentGoals omits ended goals', () => {
  expect(listCurrentGoals(JOURNAL, '2027-02-01').map(({ id }) => id)).toEqual(['activeYear']);
});

test('findRepetition finds the next goal of the same metric and period, whatever its target', () => {
  expect(findRepetition(JOURNAL.goals, DECEMBER_GOAL, TODAY)?.id).toBe('activeJanuary');
});

test('findRepetition ignores a repetition that has ended', () => {
  expect(findRepetition(JOURNAL.goals, DECEMBER_GOAL, '2027-02-01')).toBeUndefined();
});

import { computeAmount, listRunningTotals } from '@/domain/goals/goalMetrics';
import { computeGoalProgress, roundAmount } from '@/domain/goals/goalProgress';

import {
  buildGames,
  buildGoal,
  buildJournal,
  buildMatch,
  buildOwnSubMatch,
  buildPractice,
  buildTeamMatch,
  buildTeammateSubMatch,
  LOST_GAMES,
  TODAY,
} from '../../support/records';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

describe('computeAmount', () => {
  const journal = buildJournal({
    Match: [
      buildMatch(),
      buildMatch({ kind: 'practice', games: LOST_GAMES }),
      buildMatch({ games: buildGames('11-5') }),
      buildMatch({ games: [], termination: { reason: 'walkover', result: 'win' } }),
    ],
    TeamMatch: [
      buildTeamMatch({ rubbers: [buildOwnSubMatch(), buildOwnSubMatch(), buildOwnSubMatch()] }),
      buildTeamMatch({
        rubbers: [buildOwnSubMatch(), buildTeammateSubMatch('loss')],
        scheduledSubMatchCount: 2,
      }),
    ],
    Practice: [buildPractice({ durationMin: 90 }), buildPractice({ durationMin: 45 })],
  });

  test.each([
    ['matches', 'includes incomplete matches, counts a team match once and skips walkovers', 5],
    ['officialMatches', 'skips practice matches', 4],
    ['wins', 'uses the team result and skips walkovers', 2],
    ['practiceSessions', 'counts practices', 2],
    ['practiceHours', 'sums durations', 2.25],
  ] as const)('%s %s', (metric, _behavior, expectedAmount) => {
    expect(computeAmount(journal, metric, JANUARY)).toBe(expectedAmount);
  });

  test('includes the first and last day, and no day outside them', () => {
    const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
    const records = buildJournal({ Match: dates.map((date) => buildMatch({ date })) });

    expect(computeAmount(records, 'matches', JANUARY)).toBe(2);
  });
});

test('listRunningTotals gives one cumulative amount for each day', () => {
  const journal = buildJournal({
    Practice: [
      buildPractice({ date: '2027-01-09', durationMin: 30 }),
      buildPractice({ date: '2027-01-04', durationMin: 90 }),
      buildPractice({ date: '2027-01-09', durationMin: 60 }),
    ],
  });

  expect(listRunningTotals(journal, 'practiceHours', JANUARY)).toEqual([
    { date: '2027-01-04', amount: 1.5 },
    { date: '2027-01-09', amount: 3 },
  ]);
});

describe('computeGoalProgress', () => {
  const journal = buildJournal({ Match: [buildMatch(), buildMatch(), buildMatch()] });

  test.each([
    [5, '2027-01-31', { percent: 60, status: 'active' }],
    [5, '2027-02-01', { percent: 60, status: 'missed' }],
    [3, '2027-01-21', { percent: 100, status: 'achieved' }],
    [2, '2027-02-01', { percent: 100, status: 'achieved' }],
  ])('3 of %i matches in January, on %s, is %j', (target, today, expectedProgress) => {
    expect(computeGoalProgress(buildGoal({ target }), journal, today)).toMatchObject(
      expectedProgress,
    );
  });

  test('ignores the stored status', () => {
    const goal = buildGoal({ target: 5, status: 'achieved' });

    expect(computeGoalProgress(goal, journal, TODAY).status).toBe('active');
  });

  test('gives 99% when one minute of 20 hours is missing', () => {
    const goal = buildGoal({ metric: 'practiceHours', target: 20 });
    const records = buildJournal({ Practice: [buildPractice({ durationMin: 1199 })] });

    expect(computeGoalProgress(goal, records, TODAY).percent).toBe(99);
  });

  test('achieves one hour with six practices of ten minutes', () => {
    const goal = buildGoal({ metric: 'practiceHours', target: 1 });
    const practices = Array.from({ length: 6 }, () => buildPractice({ durationMin: 10 }));
    const records = buildJournal({ Practice: practices });

    expect(computeGoalProgress(goal, records, TODAY).status).toBe('achieved');
  });
});

test.each([
  [14.58, 20, 14.6],
  [19.97, 20, 19.9],
  [7.22, 7.21, 7.21],
  [21.04, 20, 21],
])('roundAmount shows %d of %d as %d', (amount, target, expectedAmount) => {
  expect(roundAmount(amount, target)).toBe(expectedAmount);
});

import type { KindFilter } from '@/domain/matches/matchFilter';
import { computeMatchStatistics, type MatchStatistics } from '@/domain/statistics/matchStatistics';
import type { PeriodUnit } from '@/domain/statistics/periods';

import {
  buildJournal,
  buildMatch,
  buildOwnSubMatch,
  buildTeamMatch,
  LOST_GAMES,
  TODAY,
  type RecordsByType,
} from '../../support/records';

function computeStatistics(
  records: RecordsByType,
  unit: PeriodUnit = 'month',
  kind: KindFilter = 'all',
): MatchStatistics {
  const period = { unit, date: TODAY };
  return computeMatchStatistics(buildJournal(records), { period, kind, today: TODAY });
}

function buildMatchesOn(...dates: string[]): RecordsByType {
  return { Match: dates.map((date) => buildMatch({ date })) };
}

test('a team match counts once, by the result of the team', () => {
  const statistics = computeStatistics({
    Match: [buildMatch(), buildMatch({ format: 'doubles', games: LOST_GAMES })],
    TeamMatch: [
      buildTeamMatch({ rubbers: [buildOwnSubMatch()], unlistedLossCount: 4 }),
      buildTeamMatch({ unlistedWinCount: 5, unlistedLossCount: 5 }),
    ],
  });

  expect(statistics).toMatchObject({
    overall: { wins: 1, losses: 2, draws: 1 },
    formats: {
      singles: { wins: 1, losses: 0 },
      doubles: { wins: 0, losses: 1 },
      team: { wins: 0, losses: 1, draws: 1 },
    },
  });
});

test.each([
  ['month', 2],
  ['year', 3],
  ['all', 5],
] as const)('the unit %s includes its first and last day', (unit, expectedCount) => {
  const records = buildMatchesOn(
    '2026-12-31',
    '2027-01-01',
    '2027-01-31',
    '2027-12-31',
    '2028-01-01',
  );

  expect(computeStatistics(records, unit).matchCount).toBe(expectedCount);
});

test('the trend of a month includes the five months before it', () => {
  const { trend } = computeStatistics(buildMatchesOn('2026-07-31', '2026-08-01', TODAY));

  expect(trend.buckets.map(({ record }) => record.wins)).toEqual([1, 0, 0, 0, 0, 1]);
});

test('the trend follows the kind filter', () => {
  const records = { Match: [buildMatch(), buildMatch({ kind: 'practice', games: LOST_GAMES })] };

  const { trend } = computeStatistics(records, 'year', 'practice');

  expect(trend.buckets[0]!.record).toMatchObject({ wins: 0, losses: 1 });
});

test.each([
  ['2024-02-15', 36, 'month'],
  ['2024-01-15', 4, 'year'],
])('the all-time trend since %s has %d buckets of a %s', (date, expectedCount, expectedUnit) => {
  const { trend } = computeStatistics(buildMatchesOn(date), 'all');

  expect([trend.buckets.length, trend.unit]).toEqual([expectedCount, expectedUnit]);
});

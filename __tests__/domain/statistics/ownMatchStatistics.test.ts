import type { MatchRecord } from '@/domain/records';
import {
  computeOwnMatchStatistics,
  type OwnMatchStatistics,
} from '@/domain/statistics/ownMatchStatistics';

import {
  buildGames,
  buildJournal,
  buildMatch,
  buildOwnSubMatch,
  buildPlayer,
  buildTeamMatch,
  buildTeammateSubMatch,
  LOST_GAMES,
} from '../../support/records';

const { players } = buildJournal({
  Player: [
    buildPlayer({ id: 'jonas', style: 'attacker' }),
    buildPlayer({ id: 'luc', style: 'attacker' }),
    buildPlayer({ id: 'kenji', style: 'defender' }),
    buildPlayer({ id: 'yui', style: 'all-round' }),
  ],
});
const DOUBLES_FIELDS = { format: 'doubles', partnerId: 'yui' } as const;

function computeStatistics(...matches: MatchRecord[]): OwnMatchStatistics {
  return computeOwnMatchStatistics(matches, players);
}

test('sub-matches that the user won count as wins although the team lost', () => {
  const teamMatch = buildTeamMatch({
    rubbers: [buildOwnSubMatch(), buildOwnSubMatch(), buildTeammateSubMatch('loss')],
    unlistedLossCount: 4,
  });

  expect(computeStatistics(teamMatch).total).toEqual({ wins: 2, losses: 0, draws: 0 });
});

test('walkovers and incomplete matches count nowhere', () => {
  const statistics = computeStatistics(
    buildMatch({ games: [], termination: { reason: 'walkover', result: 'win' } }),
    buildMatch({ games: buildGames('12-10') }),
  );

  expect(statistics).toMatchObject({
    total: { wins: 0, losses: 0 },
    deuceGames: { wins: 0, losses: 0 },
    styles: [],
    opponents: [],
  });
});

test('doubles inside a team match count against both opponents and with the partner', () => {
  const doubles = buildOwnSubMatch({ ...DOUBLES_FIELDS, opponentIds: ['jonas', 'kenji'] });

  expect(computeStatistics(buildTeamMatch({ rubbers: [doubles] }))).toMatchObject({
    opponents: [
      { playerId: 'jonas', wins: 1 },
      { playerId: 'kenji', wins: 1 },
    ],
    partners: [{ playerId: 'yui', wins: 1 }],
  });
});

test('doubles count once for each distinct style', () => {
  const statistics = computeStatistics(
    buildMatch({ ...DOUBLES_FIELDS, opponentIds: ['jonas', 'luc'] }),
    buildMatch({ ...DOUBLES_FIELDS, opponentIds: ['jonas', 'kenji'], games: LOST_GAMES }),
  );

  expect(statistics.styles).toMatchObject([
    { style: 'attacker', wins: 1, losses: 1 },
    { style: 'defender', wins: 0, losses: 1 },
  ]);
});

test('a deleted player has the unknown style', () => {
  expect(computeStatistics(buildMatch({ opponentIds: ['deleted'] })).styles).toMatchObject([
    { style: 'unknown', wins: 1 },
  ]);
});

test('opponents are sorted by matches played, then by the most recent match', () => {
  const matches = ['luc', 'kenji', 'jonas', 'kenji'].map((id) => buildMatch({ opponentIds: [id] }));

  expect(computeStatistics(...matches).opponents.map(({ playerId }) => playerId)).toEqual([
    'kenji',
    'luc',
    'jonas',
  ]);
});

test('only the last possible game of a match is a deciding game', () => {
  const statistics = computeStatistics(
    buildMatch({ bestOf: 3, games: buildGames('11-5 5-11 11-5') }),
    buildMatch({ bestOf: 5, games: buildGames('11-5 5-11 11-5 11-5') }),
  );

  expect(statistics.decidingGames).toMatchObject({ wins: 1, losses: 0 });
});

test('a game count of 2-3 without points is a lost deciding game', () => {
  const match = buildMatch({ games: [], gameTotals: { my: 2, their: 3 } });

  expect(computeStatistics(match).decidingGames).toMatchObject({ wins: 0, losses: 1 });
});

test('12-10 and 14-16 went past 10-10, and 11-9 did not', () => {
  const match = buildMatch({ games: buildGames('12-10 14-16 11-9 13-11') });

  expect(computeStatistics(match).deuceGames).toMatchObject({ wins: 2, losses: 1 });
});

test('a game left unfinished by a retirement is neither a deciding game nor a deuce game', () => {
  const match = buildMatch({
    bestOf: 3,
    games: buildGames('11-5 5-11 12-11'),
    termination: { reason: 'retired', result: 'win' },
  });

  expect(computeStatistics(match)).toMatchObject({
    total: { wins: 1 },
    decidingGames: { wins: 0, losses: 0 },
    deuceGames: { wins: 0, losses: 0 },
  });
});

import { listPlayerMatches } from '@/domain/matches/participants';
import {
  buildPlayerProfile,
  computeHeadToHeadRecords,
  countMatchesOfPlayer,
} from '@/domain/players/playerProfile';

import {
  buildGames,
  buildJournal,
  buildMatch,
  buildOwnSubMatch,
  buildTeamMatch,
  buildTeammateSubMatch,
  LOST_GAMES,
} from '../../support/records';

const opponentIds = ['kenji'];

const { matches } = buildJournal({
  Match: [
    buildMatch({ date: '2027-01-01', opponentIds }),
    buildMatch({ date: '2027-01-02', opponentIds, kind: 'practice', games: LOST_GAMES }),
    buildMatch({ date: '2027-01-03', opponentIds, games: buildGames('11-5') }),
    buildMatch({
      date: '2027-01-04',
      opponentIds,
      games: [],
      termination: { reason: 'walkover', result: 'win' },
    }),
    buildMatch({
      date: '2027-01-05',
      format: 'doubles',
      partnerId: 'kenji',
      opponentIds: ['tom', 'lena'],
    }),
    buildMatch({ date: '2027-01-06', opponentIds: ['tom'] }),
  ],
  TeamMatch: [
    buildTeamMatch({
      date: '2027-01-07',
      rubbers: [
        buildOwnSubMatch({ opponentIds }),
        buildTeammateSubMatch('win'),
        buildOwnSubMatch({
          format: 'doubles',
          partnerId: 'yui',
          opponentIds: ['tom', 'kenji'],
          games: LOST_GAMES,
        }),
      ],
    }),
  ],
});
const playerMatches = listPlayerMatches(matches, 'kenji');

test('the head-to-head counts sub-matches, and no walkover, incomplete or partnered match', () => {
  expect(buildPlayerProfile(playerMatches, 'all').headToHead).toEqual({
    wins: 2,
    losses: 2,
    draws: 0,
    recentResults: ['win', 'loss', 'win', 'loss'],
  });
});

test('the head-to-head is split into singles and doubles', () => {
  expect(buildPlayerProfile(playerMatches, 'all').headToHeadByFormat).toMatchObject({
    singles: { wins: 2, losses: 1 },
    doubles: { wins: 0, losses: 1 },
  });
});

test('doubles played together have their own record', () => {
  expect(buildPlayerProfile(playerMatches, 'all').asPartner).toMatchObject({ wins: 1, losses: 0 });
});

test.each([
  ['official', { wins: 2, losses: 1 }],
  ['practice', { wins: 0, losses: 1 }],
] as const)('the %s filter gives the head-to-head %j', (kind, expectedRecord) => {
  expect(buildPlayerProfile(playerMatches, kind).headToHead).toMatchObject(expectedRecord);
});

test('the match count includes uncounted results, and a team match once', () => {
  expect(countMatchesOfPlayer(matches, 'kenji')).toBe(6);
});

test('a doubles counts against both opponents and never against the partner', () => {
  expect(Object.fromEntries(computeHeadToHeadRecords(matches))).toEqual({
    kenji: { wins: 2, losses: 2, draws: 0 },
    tom: { wins: 2, losses: 1, draws: 0 },
    lena: { wins: 1, losses: 0, draws: 0 },
  });
});

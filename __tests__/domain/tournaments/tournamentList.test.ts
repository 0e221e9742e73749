import {
  countResultsByTournament,
  findNextTournament,
  listTournaments,
} from '@/domain/tournaments/tournamentList';

import {
  buildJournal,
  buildMatch,
  buildTeamMatch,
  buildTournament,
  LOST_GAMES,
  TODAY,
} from '../../support/records';

const { tournaments } = buildJournal({
  Tournament: [
    buildTournament({ name: 'Last year', startDate: '2026-05-01' }),
    buildTournament({ name: 'In March', startDate: '2027-03-01' }),
    buildTournament({ name: 'League', startDate: '2026-09-01', endDate: '2027-04-30' }),
    buildTournament({ name: 'Yesterday', startDate: '2027-01-20' }),
    buildTournament({ name: 'Tomorrow', startDate: '2027-01-22' }),
    buildTournament({ name: 'Today' }),
  ],
});

test('listTournaments orders running, upcoming and past ones from the nearest', () => {
  expect(listTournaments(tournaments, TODAY).map(({ name }) => name)).toEqual([
    'Today',
    'League',
    'Tomorrow',
    'In March',
    'Yesterday',
    'Last year',
  ]);
});

test('findNextTournament skips a league that has already started', () => {
  expect(findNextTournament(tournaments, '2027-01-23')?.name).toBe('In March');
});

test('countResultsByTournament counts linked results, without walkovers or incomplete matches', () => {
  const tournamentId = 'cup';
  const matches = [
    buildMatch({ tournamentId }),
    buildMatch({ tournamentId, games: LOST_GAMES }),
    buildMatch({ tournamentId, games: [] }),
    buildMatch({ tournamentId, games: [], termination: { reason: 'walkover', result: 'win' } }),
    buildTeamMatch({ tournamentId, unlistedWinCount: 5, unlistedLossCount: 5 }),
    buildMatch(),
  ];

  expect([...countResultsByTournament(matches)]).toEqual([
    ['cup', { wins: 1, losses: 1, draws: 1 }],
  ]);
});

import { filterMatches, type MatchFilter } from '@/domain/matches/matchFilter';

import {
  buildJournal,
  buildMatch,
  buildOwnSubMatch,
  buildPlayer,
  buildTeamMatch,
  buildTournament,
} from '../../support/records';

const journal = buildJournal({
  Player: [
    buildPlayer({ id: 'müller', name: 'Sören Müller' }),
    buildPlayer({ id: 'sato', name: 'サトウ' }),
  ],
  Tournament: [buildTournament({ id: 'cup', name: 'Coupe d’Été' })],
  Match: [
    buildMatch({ id: 'singles', opponentIds: ['müller'], tournamentId: 'cup' }),
    buildMatch({
      id: 'doubles',
      format: 'doubles',
      kind: 'practice',
      partnerId: 'sato',
      notes: 'Short serves',
    }),
  ],
  TeamMatch: [
    buildTeamMatch({
      id: 'team',
      theirTeam: 'Blau-Weiß',
      rubbers: [buildOwnSubMatch({ opponentIds: ['müller'] })],
    }),
  ],
});

function listMatchIds(filter: Partial<MatchFilter>): string[] {
  return filterMatches(journal, { kind: 'all', format: 'all', query: '', ...filter })
    .map(({ id }) => id)
    .sort();
}

test('filters by kind', () => {
  expect(listMatchIds({ kind: 'official' })).toEqual(['singles', 'team']);
});

test('filters by format', () => {
  expect(listMatchIds({ format: 'team' })).toEqual(['team']);
});

test.each([
  ['MULLER', ['singles', 'team']],
  [' müller  sören ', ['singles', 'team']],
  ['さとう', ['doubles']],
  ['ｻﾄｳ', ['doubles']],
  ['weiss', ['team']],
  ["d'ete", ['singles']],
  ['ｓｅｒｖｅｓ', ['doubles']],
  ['müller serves', []],
])('the search %j finds %j', (query, expectedIds) => {
  expect(listMatchIds({ query })).toEqual(expectedIds);
});

import { applyChanges } from '@/domain/journal';

import {
  buildJournal,
  buildMatch,
  buildPlayer,
  buildTeamMatch,
  toChanges,
} from '../support/records';

test('sorts matches and team matches by date, then by creation, newest first', () => {
  const { matches } = buildJournal({
    Match: [
      buildMatch({ id: 'yesterday', date: '2027-01-20' }),
      buildMatch({ id: 'evening', createdAt: '2027-01-21T20:00:00.000Z' }),
    ],
    TeamMatch: [buildTeamMatch({ id: 'morning', createdAt: '2027-01-21T09:00:00.000Z' })],
  });

  expect(matches.map(({ id }) => id)).toEqual(['evening', 'morning', 'yesterday']);
});

test('moves a match whose date changed', () => {
  const journal = buildJournal({
    Match: [buildMatch({ id: 'moved' }), buildMatch({ id: 'other', date: '2027-01-10' })],
  });

  const { matches } = applyChanges(
    journal,
    toChanges({ Match: [buildMatch({ id: 'moved', date: '2027-01-01' })] }),
  );

  expect(matches.map(({ id }) => id)).toEqual(['other', 'moved']);
});

test('keeps the identity of a collection that no change touches', () => {
  const journal = buildJournal({ Match: [buildMatch()] });

  expect(applyChanges(journal, toChanges({ Player: [buildPlayer()] })).matches).toBe(
    journal.matches,
  );
});

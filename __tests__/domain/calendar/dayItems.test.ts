import { findSoleTournamentId, listDayItems } from '@/domain/calendar/dayItems';

import {
  buildJournal,
  buildMatch,
  buildPlannedEvent,
  buildPractice,
  buildTournament,
  TODAY,
} from '../../support/records';

test('lists tournaments, then sessions by time, then matches in order of entry', () => {
  const journal = buildJournal({
    Match: [
      buildMatch({ id: 'final', createdAt: '2027-01-21T16:00:00.000Z' }),
      buildMatch({ id: 'semi-final', createdAt: '2027-01-21T15:00:00.000Z' }),
      buildMatch({ id: 'yesterday', date: '2027-01-20' }),
    ],
    Practice: [buildPractice({ id: 'untimed' }), buildPractice({ id: 'noon', startTime: '12:00' })],
    PlannedEvent: [
      buildPlannedEvent({ id: 'evening', time: '19:00' }),
      buildPlannedEvent({ id: 'morning', time: '07:30' }),
    ],
    Tournament: [buildTournament({ id: 'tournament', startDate: '2027-01-20', endDate: TODAY })],
  });

  expect(listDayItems(journal, TODAY, 'all').map(({ value }) => value.id)).toEqual([
    'tournament',
    'morning',
    'noon',
    'evening',
    'untimed',
    'semi-final',
    'final',
  ]);
});

test('suggests no tournament for a match on a day that has two', () => {
  const journal = buildJournal({ Tournament: [buildTournament(), buildTournament()] });

  expect(findSoleTournamentId(listDayItems(journal, TODAY, 'all'))).toBeUndefined();
});

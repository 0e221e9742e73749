import { randomUUID } from 'node:crypto';

import type { Journal } from '@/domain/journal';
import { pickTournamentFields, type EventInput } from '@/domain/plannedEvents/eventInput';
import { buildTournamentPlanEdits } from '@/domain/plannedEvents/tournamentEdits';
import type { Tournament } from '@/domain/records';

import { applyEdits, buildEventValues } from '../../support/plannedEvents';
import { buildJournal, buildTournament } from '../../support/records';

const WINTER_OPEN = buildTournament({
  startDate: '2027-01-30',
  endDate: '2027-01-31',
  location: 'City arena',
  level: 'Regional',
});

function planTournament(tournaments: Tournament[], fields: Partial<EventInput>): Journal {
  const journal = buildJournal({ Tournament: tournaments });
  const values = buildEventValues({ type: 'tournament', ...fields });
  return applyEdits(journal, buildTournamentPlanEdits(journal, undefined, values, randomUUID));
}

test('creates a tournament and links the plan to it', () => {
  const { tournaments, plannedEvents } = planTournament([], {
    title: 'Spring Cup',
    date: '2027-04-03',
    endDate: '2027-04-04',
  });

  expect([...tournaments.values()]).toMatchObject([
    {
      id: plannedEvents[0]?.tournamentId,
      name: 'Spring Cup',
      startDate: '2027-04-03',
      endDate: '2027-04-04',
    },
  ]);
});

test('renames a linked tournament and keeps its level', () => {
  const { tournaments } = planTournament([WINTER_OPEN], {
    ...pickTournamentFields(WINTER_OPEN),
    title: 'Winter Masters',
  });

  expect([...tournaments.values()]).toMatchObject([{ name: 'Winter Masters', level: 'Regional' }]);
});

test('links a retyped name on the same first day without overwriting the tournament', () => {
  const { tournaments } = planTournament([WINTER_OPEN], {
    title: ' winter open',
    date: '2027-01-30',
  });

  expect([...tournaments.values()]).toMatchObject([
    { name: 'Winter Open', endDate: '2027-01-31', location: 'City arena' },
  ]);
});

test('creates the next edition of a tournament as a separate one', () => {
  const { tournaments } = planTournament([WINTER_OPEN], {
    title: 'Winter Open',
    date: '2028-01-29',
  });

  expect(tournaments.size).toBe(2);
});

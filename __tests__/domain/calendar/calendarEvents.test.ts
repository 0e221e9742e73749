import { listUpcomingEvents } from '@/domain/calendar/calendarEvents';

import {
  buildJournal,
  buildPlannedEvent,
  buildPractice,
  buildTournament,
  TODAY,
  type RecordsByType,
} from '../../support/records';

function listUpcomingTitles(records: RecordsByType): string[] {
  return listUpcomingEvents(buildJournal(records), TODAY).map(({ title }) => title);
}

test('lists the events from today on by date, then by time', () => {
  const titles = listUpcomingTitles({
    Tournament: [buildTournament({ startDate: '2027-01-23' })],
    PlannedEvent: [
      buildPlannedEvent({ title: 'Tomorrow', date: '2027-01-22', time: '06:00' }),
      buildPlannedEvent({ title: 'Untimed' }),
      buildPlannedEvent({ title: 'Evening', time: '19:00' }),
      buildPlannedEvent({ title: 'Morning', time: '07:30' }),
      buildPlannedEvent({ title: 'Yesterday', date: '2027-01-20' }),
    ],
  });

  expect(titles).toEqual(['Morning', 'Evening', 'Untimed', 'Tomorrow', 'Winter Open']);
});

test('leaves out a training that was logged on another day', () => {
  const plan = buildPlannedEvent();
  const practice = buildPractice({ date: '2026-12-01', plannedEventId: plan.id });

  expect(listUpcomingTitles({ PlannedEvent: [plan], Practice: [practice] })).toEqual([]);
});

test('takes the name and dates of a planned tournament from the tournament', () => {
  const tournament = buildTournament({ startDate: '2027-02-06', endDate: '2027-02-07' });
  const plan = buildPlannedEvent({
    type: 'tournament',
    tournamentId: tournament.id,
    title: 'Old name',
    date: '2027-01-02',
  });

  const events = listUpcomingEvents(
    buildJournal({ Tournament: [tournament], PlannedEvent: [plan] }),
    TODAY,
  );

  expect(events).toMatchObject([
    { id: plan.id, title: 'Winter Open', dates: { start: '2027-02-06', end: '2027-02-07' } },
  ]);
});

test('lists a tournament once although two phones planned it', () => {
  const tournament = buildTournament();
  const fields = { type: 'tournament', tournamentId: tournament.id } as const;
  const plans = [buildPlannedEvent(fields), buildPlannedEvent(fields)];

  expect(listUpcomingTitles({ Tournament: [tournament], PlannedEvent: plans })).toEqual([
    'Winter Open',
  ]);
});

test('shows a plan under its own title while its tournament is missing', () => {
  const plan = buildPlannedEvent({
    type: 'tournament',
    title: 'Spring Cup',
    tournamentId: 'absent',
  });

  expect(listUpcomingTitles({ PlannedEvent: [plan] })).toEqual(['Spring Cup']);
});

test('keeps a started tournament of 14 days but not one of 15', () => {
  const titles = listUpcomingTitles({
    Tournament: [
      buildTournament({ name: '14 days', startDate: '2027-01-20', endDate: '2027-02-02' }),
      buildTournament({ name: '15 days', startDate: '2027-01-20', endDate: '2027-02-03' }),
    ],
  });

  expect(titles).toEqual(['14 days']);
});

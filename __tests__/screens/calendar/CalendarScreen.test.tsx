import { screen } from '@testing-library/react-native';

import { flushUpdates, openTab, pressButton, selectOption } from '../../support/interactions';
import {
  buildMatch,
  buildOwnSubMatch,
  buildPlannedEvent,
  buildPlayer,
  buildPractice,
  buildTeamMatch,
  buildTournament,
} from '../../support/records';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const MINUTE_MS = 60_000;

async function openCalendar(
  ...renderArguments: Parameters<typeof renderApp>
): Promise<RenderedApp> {
  const app = await renderApp(...renderArguments);
  await openTab('Calendar');
  return app;
}

function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}

test('opens on today and names its markers', async () => {
  await openCalendar({
    Practice: [buildPractice()],
    Match: [buildMatch(), buildMatch()],
    PlannedEvent: [buildPlannedEvent()],
    Tournament: [buildTournament()],
  });

  expect(getSelectedDay()).toHaveAccessibleName(
    'Thursday 21 January 2027 · Today · 1 practice, 2 matches, 1 planned training, 1 tournament',
  );
});

test.each([
  [0, 'Sunday 27 December 2026'],
  [1, 'Monday 28 December 2026'],
])('with first weekday %i the grid starts on %s', async (firstWeekday, expectedName) => {
  await openCalendar({}, { locale: { firstWeekday } });

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(expectedName);
});

test('steps back over the turn of the year and returns with Today', async () => {
  await openCalendar();

  await pressButton('Previous month');
  expect(getSelectedDay()).toHaveAccessibleName('Tuesday 1 December 2026');
  await pressButton('Today');

  expect(getSelectedDay()).toHaveAccessibleName('Thursday 21 January 2027 · Today');
});

test('jumps to February 2028 and schedules an event on the 29th', async () => {
  const app = await openCalendar();

  await pressButton('Choose a month: January 2027');
  await pressButton('Next year');
  await selectOption('February 2028');
  await selectOption('Tuesday 29 February 2028');
  await pressButton('Schedule an event');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).plannedEvents).toMatchObject([{ date: '2028-02-29' }]);
});

test('moves to the new day and month at midnight, whose training can then be logged', async () => {
  jest.setSystemTime(new Date('2027-01-31T23:59'));
  await openCalendar({ PlannedEvent: [buildPlannedEvent({ date: '2027-02-01' })] });

  await flushUpdates(MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Choose a month: February 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log it: Club training' })).toBeOnTheScreen();
});

test('filters the markers and the day by kind of match', async () => {
  await openCalendar({ Match: [buildMatch({ kind: 'official' })] });

  await pressButton('Kind of match: All matches');
  await selectOption('Practice');

  expect(getSelectedDay()).toHaveAccessibleName('Thursday 21 January 2027 · Today');
  expect(screen.getByText('Nothing on this day fits the filter.')).toBeOnTheScreen();
});

test('names the partner and both opponents of a doubles inside a team match', async () => {
  const partner = buildPlayer({ name: 'Yui Sato' });
  const opponents = [buildPlayer({ name: 'Luc Martin' }), buildPlayer({ name: 'Emma Roy' })];
  const doubles = buildOwnSubMatch({
    format: 'doubles',
    partnerId: partner.id,
    opponentIds: opponents.map(({ id }) => id),
  });

  await openCalendar({
    Player: [partner, ...opponents],
    TeamMatch: [buildTeamMatch({ rubbers: [doubles] })],
  });

  expect(screen.getByRole('button', { name: /Riverside TTC/ })).toHaveTextContent(
    /Luc Martin.*Emma Roy.*Yui Sato/,
  );
});

test('logs a planned training in two taps and then shows only the practice', async () => {
  const plan = buildPlannedEvent({ time: '07:30', durationMin: 45 });
  const app = await openCalendar({ PlannedEvent: [plan] });

  await pressButton('Log it: Club training');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).practices).toMatchObject([
    { plannedEventId: plan.id, startTime: '07:30', durationMin: 45 },
  ]);
  expect(getSelectedDay()).toHaveAccessibleName('Thursday 21 January 2027 · Today · 1 practice');
});

test('offers a plan again after its practice is deleted', async () => {
  const plan = buildPlannedEvent();
  await openCalendar({
    PlannedEvent: [plan],
    Practice: [buildPractice({ plannedEventId: plan.id })],
  });
  await pressButton(/^Practice/);

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Log it: Club training' })).toBeOnTheScreen();
});

test('does not offer to log a future training', async () => {
  await openCalendar({ PlannedEvent: [buildPlannedEvent({ date: '2027-01-22' })] });

  await selectOption('Friday 22 January 2027 · 1 planned training');

  expect(screen.getByText('Club training')).toBeOnTheScreen();
  expect(screen.queryByText('Log it')).toBeNull();
});

test('adds a practice with the selected date', async () => {
  await openCalendar();
  await selectOption('Tuesday 12 January 2027');

  await pressButton('Add practice');

  expect(screen.getByRole('button', { name: 'Date: 12 Jan' })).toBeOnTheScreen();
});

test('adds a match with the date and the tournament of the selected day', async () => {
  await openCalendar({ Tournament: [buildTournament({ startDate: '2027-01-16' })] });
  await selectOption(/^Saturday 16 January/);

  await pressButton('Add');
  await pressButton('Add match');

  expect(screen.getByRole('button', { name: 'Date: 16 Jan' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tournament: Winter Open' })).toBeOnTheScreen();
});

test('shows the items of a day 20 at a time', async () => {
  await openCalendar({ Practice: Array.from({ length: 21 }, () => buildPractice()) });
  expect(screen.getAllByText('1 h')).toHaveLength(20);

  await pressButton('Show more');

  expect(screen.getAllByText('1 h')).toHaveLength(21);
});

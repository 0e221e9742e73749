import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressElement,
  requestRowDeletion,
  selectOption,
  silenceNextErrorLog,
} from '../../support/interactions';
import { buildSeries, listPlanValues } from '../../support/plannedEvents';
import { buildPlannedEvent, buildTournament, type RecordsByType } from '../../support/records';
import { renderApp, type RenderedApp } from '../../support/renderApp';

async function startNewEvent(records: RecordsByType = {}): Promise<RenderedApp> {
  const app = await renderApp(records);
  await openTab('Calendar');
  await pressButton('Schedule');
  return app;
}

/** Opens the second of three Tuesdays from Home. */
async function openSecondOccurrence(): Promise<RenderedApp> {
  const app = await renderApp({
    PlannedEvent: buildSeries(['2027-01-26', '2027-02-02', '2027-02-09']),
  });
  await pressButton(/Tue 2 Feb/);
  return app;
}

function toggleCheckbox(name: string): Promise<void> {
  return pressElement(screen.getByRole('checkbox', { name }));
}

test('schedules a weekly training on two weekdays', async () => {
  const app = await startNewEvent();

  await selectOption('Every week');
  await toggleCheckbox('Tuesday');
  expect(screen.getByText('26 sessions · 21 Jan – 20 Apr')).toBeOnTheScreen();
  await pressButton('Save');

  expect((await app.loadStoredJournal()).plannedEvents).toHaveLength(26);
  expect(screen.getByLabelText('Tuesday 26 January 2027 · 1 planned training')).toBeOnTheScreen();
});

test('moves the preselected weekday with the date', async () => {
  await startNewEvent();
  await selectOption('Every week');

  await pressButton('Date: Today');
  await pressButton('Tomorrow');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Friday');
});

test('rejects a repeat without a weekday and keeps the form open', async () => {
  const app = await startNewEvent();

  await selectOption('Every week');
  await toggleCheckbox('Thursday');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one weekday.');
  expect((await app.loadStoredJournal()).plannedEvents).toEqual([]);
});

test('copies an earlier training with one tap', async () => {
  const details = { title: 'Multiball', time: '18:30', durationMin: 75, location: 'School gym' };
  const app = await startNewEvent({
    PlannedEvent: [buildPlannedEvent({ ...details, date: '2026-12-01' })],
  });

  await pressButton('Multiball');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).plannedEvents[0]).toMatchObject({
    ...details,
    date: '2027-01-21',
  });
});

test('keeps the input when the write fails', async () => {
  const app = await startNewEvent();
  await enterText('Title', 'Club night');
  app.services.storageFaults.failsWrites = true;
  silenceNextErrorLog();
  await pressButton('Save');

  app.services.storageFaults.failsWrites = false;
  await pressButton('Save');

  expect(listPlanValues(await app.loadStoredJournal(), 'title')).toEqual(['Club night']);
});

test('asks before discarding a changed repeat', async () => {
  await startNewEvent();

  await selectOption('Every week');
  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('plans an existing tournament without creating another', async () => {
  const tournament = buildTournament({ startDate: '2027-01-30' });
  const app = await startNewEvent({ Tournament: [tournament] });

  await selectOption('Tournament');
  await toggleCheckbox('Winter Open');
  await pressButton('Save');

  const { tournaments, plannedEvents } = await app.loadStoredJournal();
  expect(tournaments.size).toBe(1);
  expect(plannedEvents).toMatchObject([{ tournamentId: tournament.id, date: '2027-01-30' }]);
});

test('keeps the tournament when its plan is deleted', async () => {
  const tournament = buildTournament();
  const plan = buildPlannedEvent({ type: 'tournament', tournamentId: tournament.id });
  const app = await renderApp({ Tournament: [tournament], PlannedEvent: [plan] });
  await pressButton(/^Winter Open/);

  await pressButton('Delete');
  await pressButton('Delete');

  expect((await app.loadStoredJournal()).plannedEvents).toEqual([]);
  expect(screen.getByRole('button', { name: /^Winter Open/ })).toBeOnTheScreen();
});

test.each([
  ['Only this one', ['Club training', 'Serves', 'Club training']],
  ['This and following', ['Club training', 'Serves', 'Serves']],
  ['Cancel', ['Club training', 'Club training', 'Club training']],
])('edits a series with "%s"', async (answer, expectedTitles) => {
  const app = await openSecondOccurrence();
  await pressButton('Edit');

  await enterText('Title', 'Serves');
  await pressButton('Save');
  await pressButton(answer);

  expect(listPlanValues(await app.loadStoredJournal(), 'title')).toEqual(expectedTitles);
});

test.each([
  ['Only this one', ['2027-01-26', '2027-02-09']],
  ['This and following', ['2027-01-26']],
  ['Cancel', ['2027-01-26', '2027-02-02', '2027-02-09']],
])('deletes from a series with "%s"', async (answer, expectedDates) => {
  const app = await openSecondOccurrence();

  await pressButton('Delete');
  await pressButton(answer);

  expect(listPlanValues(await app.loadStoredJournal(), 'date')).toEqual(expectedDates);
});

test('returns past the detail of an occurrence that the new weekdays exclude', async () => {
  await renderApp({ PlannedEvent: buildSeries(['2027-02-02', '2027-02-05']) });
  await pressButton(/Tue 2 Feb/);
  await pressButton('Edit');

  await pressButton('Change');
  await toggleCheckbox('Tuesday');
  await pressButton('Save');
  await pressButton('This and following');

  expect(screen.getByRole('button', { name: /Fri 5 Feb/ })).toBeOnTheScreen();
});

test('deletes a training from the upcoming list with a swipe', async () => {
  await renderApp({ PlannedEvent: [buildPlannedEvent({ date: '2027-01-26' })] });
  await pressButton('Coming up: See all');

  await requestRowDeletion(/^Club training/);
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'Nothing planned yet' })).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { addDays } from '@/domain/dates';
import type { NotificationPermission } from '@/services/types';

import { flushUpdates, openTab, pressButton, selectOption } from '../../support/interactions';
import {
  buildPlannedEvent,
  buildTournament,
  TODAY,
  type RecordsByType,
} from '../../support/records';
import { renderApp } from '../../support/renderApp';

const TRAINING = buildPlannedEvent({
  time: '19:00',
  durationMin: 90,
  location: 'Northside hall',
  reminderOffsetMin: 60,
});

async function renderWithPermission(
  permission: NotificationPermission,
  records: RecordsByType = { PlannedEvent: [TRAINING] },
) {
  const app = await renderApp(records, {
    prepareServices: ({ notifications }) => notifications.state.setState({ permission }),
  });
  return { ...app, notifications: app.services.notifications };
}

async function returnToForeground(): Promise<void> {
  const registrations = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => registrations.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

function buildDailyPlans(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPlannedEvent({ date: addDays(TODAY, index + 1), reminderOffsetMin: 60 }),
  );
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('schedules the reminder of a stored event at launch', async () => {
  const { notifications } = await renderWithPermission('granted');

  expect(await notifications.listScheduled()).toEqual([
    {
      id: TRAINING.id,
      title: 'Club training',
      body: 'Thu 21 Jan\u00a0· 19:00\u00a0· Northside hall',
      timestamp: Date.parse('2027-01-21T18:00'),
    },
  ]);
});

test('reminds of a planned tournament on the date that the tournament has now', async () => {
  const tournament = buildTournament({ startDate: '2027-02-06' });
  const plan = buildPlannedEvent({
    type: 'tournament',
    tournamentId: tournament.id,
    reminderOffsetMin: 1440,
  });

  const { notifications } = await renderWithPermission('granted', {
    Tournament: [tournament],
    PlannedEvent: [plan],
  });

  expect(await notifications.listScheduled()).toMatchObject([
    { title: 'Winter Open', timestamp: Date.parse('2027-02-05T09:00') },
  ]);
});

test('with 150 future events the nearest 40 have reminders', async () => {
  const plans = buildDailyPlans(150);

  const { notifications } = await renderWithPermission('granted', { PlannedEvent: plans });

  const scheduled = await notifications.listScheduled();
  expect(scheduled.map(({ id }) => id)).toEqual(plans.slice(0, 40).map(({ id }) => id));
});

test('schedules the next reminders on returning to the foreground after ten have passed', async () => {
  const plans = buildDailyPlans(150);
  const { notifications } = await renderWithPermission('granted', { PlannedEvent: plans });

  jest.setSystemTime(new Date('2027-02-01T07:00'));
  await returnToForeground();

  const scheduled = await notifications.listScheduled();
  expect(scheduled.map(({ id }) => id)).toEqual(plans.slice(10, 50).map(({ id }) => id));
});

test('asks for the permission when the first reminder is saved, and then schedules it', async () => {
  const { notifications } = await renderWithPermission('undetermined', {});
  await openTab('Calendar');
  await selectOption('Friday 22 January 2027');
  await pressButton('Schedule');
  expect(await notifications.getPermission()).toBe('undetermined');

  await pressButton('Save');

  expect(await notifications.listScheduled()).toMatchObject([
    { timestamp: Date.parse('2027-01-22T08:00') },
  ]);
});

test('explains a denied permission in the form and still saves', async () => {
  const app = await renderWithPermission('denied', {});
  await openTab('Calendar');
  await pressButton('Schedule');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

  await pressButton('Save');

  expect((await app.loadStoredJournal()).plannedEvents).toMatchObject([{ reminderOffsetMin: 60 }]);
});

test('schedules reminders once the user has allowed them in the system settings', async () => {
  const { notifications } = await renderWithPermission('denied');

  notifications.state.setState({ permission: 'granted' });
  await returnToForeground();

  expect(await notifications.listScheduled()).toHaveLength(1);
});

test('reschedules after the lead time is edited', async () => {
  const { notifications } = await renderWithPermission('granted');
  await pressButton(/^Club training/);
  await pressButton('Edit');

  await pressButton('Reminder: 1 hour before');
  await selectOption('15 minutes before');
  await pressButton('Save');

  expect(await notifications.listScheduled()).toMatchObject([
    { timestamp: Date.parse('2027-01-21T18:45') },
  ]);
});

test('cancels the reminder of a deleted event', async () => {
  const { notifications } = await renderWithPermission('granted');
  await pressButton(/^Club training/);

  await pressButton('Delete');
  await pressButton('Delete');

  expect(await notifications.listScheduled()).toEqual([]);
});

test('cancels the reminder of a training that is logged early', async () => {
  const { notifications } = await renderWithPermission('granted');

  await pressButton('Log it: Club training');
  await pressButton('Save');

  expect(await notifications.listScheduled()).toEqual([]);
});

test('rewrites pending reminders in a new language', async () => {
  const { notifications } = await renderWithPermission('granted');
  await openTab('More');

  await pressButton(/^Language/);
  await selectOption('日本語');

  expect(await notifications.listScheduled()).toMatchObject([
    { body: '1月21日（木）\u00a0· 19:00\u00a0· Northside hall' },
  ]);
});

test('opens the event of a pressed reminder', async () => {
  const { notifications } = await renderWithPermission('granted');

  act(() => notifications.pressNotification(TRAINING.id));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Club training' })).toBeOnTheScreen();
});

test('a pressed reminder closes an open dialog', async () => {
  const { notifications } = await renderWithPermission('granted');
  await openTab('More');
  await pressButton('Delete all data');

  act(() => notifications.pressNotification(TRAINING.id));
  await flushUpdates();

  expect(screen.queryByText('Delete all data?')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Club training' })).toBeOnTheScreen();
});

test('starts a new event with the default reminder from the settings', async () => {
  await renderWithPermission('granted', {});
  await openTab('More');
  await pressButton(/^Reminders/);

  await selectOption('1 day before');
  await pressButton('Back');
  await openTab('Calendar');
  await pressButton('Schedule');

  expect(screen.getByRole('button', { name: 'Reminder: 1 day before' })).toBeOnTheScreen();
});

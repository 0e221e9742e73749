import { reconcileNotifications } from '@/reminders/reconcileNotifications';
import type { ScheduledNotification } from '@/services/types';

import {
  createMemoryNotifications,
  type MemoryNotifications,
} from '../../dev/standIns/memoryNotifications';

const MINUTE_MS = 60_000;

let notifications: MemoryNotifications;

beforeEach(() => {
  notifications = createMemoryNotifications();
});

function buildReminder(minutesFromNow: number): ScheduledNotification {
  const timestamp = Date.now() + minutesFromNow * MINUTE_MS;
  return { id: `in ${minutesFromNow}`, title: 'Club training', body: '19:00', timestamp };
}

async function reconcileAndListIds(reminders: ScheduledNotification[]): Promise<string[]> {
  await reconcileNotifications(notifications, reminders, 'Reminders');
  return (await notifications.listScheduled()).map(({ id }) => id);
}

test('does not schedule a reminder whose time has passed', async () => {
  expect(await reconcileAndListIds([buildReminder(-5), buildReminder(5)])).toEqual(['in 5']);
});

test('keeps an overdue notification that the system has yet to deliver', async () => {
  const reminder = buildReminder(-5);
  notifications.state.setState({ scheduled: [reminder] });

  expect(await reconcileAndListIds([reminder])).toEqual(['in -5']);
});

test('does not schedule an unchanged notification again', async () => {
  const reminder = buildReminder(5);
  notifications.state.setState({ scheduled: [reminder] });
  const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');

  await reconcileAndListIds([reminder]);

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('schedules the other reminders when the system rejects one', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest
    .spyOn(notifications, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('Invalid timestamp'));

  expect(await reconcileAndListIds([buildReminder(5), buildReminder(10)])).toEqual(['in 10']);
});

import notifee, { AlarmType } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { createScheduler } from '@/native/notifications/scheduler';

const REMINDER = {
  id: 'event-1',
  title: 'Serve & receive <U15>',
  body: '19:00 · 市民体育館',
  timestamp: Date.UTC(2027, 0, 21, 17),
};

const nativeModule = NativeModules.NotifeeApiModule as Record<string, jest.Mock>;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 20));
});

it('lists a notification exactly as it was scheduled', async () => {
  const scheduler = createScheduler();

  await scheduler.scheduleNotification(REMINDER, 'Reminders');

  expect(await scheduler.listScheduled()).toEqual([REMINDER]);
});

it('does not list a canceled notification', async () => {
  const scheduler = createScheduler();
  await scheduler.scheduleNotification(REMINDER, 'Reminders');

  await scheduler.cancelNotification('event-1');

  expect(await scheduler.listScheduled()).toEqual([]);
});

it('uses an inexact alarm that fires while the phone is idle', async () => {
  await createScheduler().scheduleNotification(REMINDER, 'Reminders');

  expect(await notifee.getTriggerNotifications()).toMatchObject([
    { trigger: { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } } },
  ]);
});

it('escapes HTML only on Android', async () => {
  await createScheduler().scheduleNotification(REMINDER, 'Reminders');

  const [scheduled] = await notifee.getTriggerNotifications();
  expect(scheduled?.notification.title).toBe(
    Platform.select({ android: 'Serve &amp; receive &lt;U15>', ios: 'Serve & receive <U15>' }),
  );
});

it('creates a channel with the translated name only on Android', async () => {
  await createScheduler().scheduleNotification(REMINDER, 'Erinnerungen');

  expect(nativeModule.createChannel?.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [[{ id: 'reminders', name: 'Erinnerungen' }]] : [],
  );
});

it('restores upcoming alarms once after a launch, only on Android', async () => {
  await createScheduler().scheduleNotification(REMINDER, 'Reminders');
  jest.clearAllMocks();
  const scheduler = createScheduler();

  await scheduler.listScheduled();
  await scheduler.listScheduled();

  expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('lists an overdue notification without restoring its alarm', async () => {
  await createScheduler().scheduleNotification(REMINDER, 'Reminders');
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 22));

  expect(await createScheduler().listScheduled()).toEqual([REMINDER]);
  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

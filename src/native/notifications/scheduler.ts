import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Notifications, ScheduledNotification } from '@/services/types';
import { LIGHT_COLORS } from '@/theme/colors';

type Scheduler = Pick<
  Notifications,
  'listScheduled' | 'scheduleNotification' | 'cancelNotification'
>;

export const CHANNEL_ID = 'reminders';

/** Notifee parses the title and the body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function createTrigger({ id, title, body, timestamp }: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      // `listTriggers` returns this unescaped text.
      data: { title, body },
      android: {
        channelId: CHANNEL_ID,
        // plugins/withNotificationIcon.ts adds this drawable.
        smallIcon: 'notification_icon',
        color: LIGHT_COLORS.primary,
        // Without a press action, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Fires in Doze mode and, unlike an exact alarm, needs no further permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function listTriggers(): Promise<ScheduledNotification[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.flatMap(({ notification: { id, data }, trigger }) =>
    id && data && trigger.type === TriggerType.TIMESTAMP
      ? { id, title: String(data.title), body: String(data.body), timestamp: trigger.timestamp }
      : [],
  );
}

export function createScheduler(): Scheduler {
  // A force stop cancels an Android app's alarms, but Notifee still lists their triggers.
  let mustRestoreAlarms = Platform.OS === 'android';

  return {
    async listScheduled() {
      const notifications = await listTriggers();
      if (mustRestoreAlarms) {
        const upcoming = notifications.filter(({ timestamp }) => timestamp > Date.now());
        await Promise.all(upcoming.map(createTrigger));
        mustRestoreAlarms = false;
      }
      return notifications;
    },

    async scheduleNotification(notification, channelName) {
      // Creating an existing channel renames it, which applies a change of language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await createTrigger(notification);
    },

    cancelNotification: (id) => notifee.cancelNotification(id),
  };
}

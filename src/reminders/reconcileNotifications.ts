import type { Notifications, ScheduledNotification } from '@/services/types';

/** Android keeps 50 pending notifications and iOS 64. */
const MAX_SCHEDULED_COUNT = 40;

function isSameNotification(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (
    first.id === second.id &&
    first.timestamp === second.timestamp &&
    first.title === second.title &&
    first.body === second.body
  );
}

function subtractNotifications(
  notifications: readonly ScheduledNotification[],
  excluded: readonly ScheduledNotification[],
): ScheduledNotification[] {
  return notifications.filter(
    (notification) => !excluded.some((other) => isSameNotification(notification, other)),
  );
}

/** Makes the system's pending notifications equal the nearest `reminders`, changing only what differs. */
export async function reconcileNotifications(
  notifications: Notifications,
  reminders: readonly ScheduledNotification[],
  channelName: string,
): Promise<void> {
  const scheduled = await notifications.listScheduled();
  const nowMs = Date.now();
  const nearest = reminders
    .filter(({ timestamp }) => timestamp > nowMs)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_SCHEDULED_COUNT);
  // Android can deliver an inexact alarm minutes late, so an overdue reminder is not cancelled.
  const overdue = reminders.filter(({ timestamp }) => timestamp <= nowMs);

  for (const { id } of subtractNotifications(scheduled, [...overdue, ...nearest])) {
    await notifications.cancelNotification(id);
  }
  for (const notification of subtractNotifications(nearest, scheduled)) {
    try {
      await notifications.scheduleNotification(notification, channelName);
    } catch (error) {
      // The system rejects a timestamp that has just passed. The later ones are still valid.
      console.error(`Failed to schedule the reminder of event ${notification.id}`, error);
    }
  }
}

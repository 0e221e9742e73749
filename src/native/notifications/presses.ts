import notifee, { EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Notifications } from '@/services/types';

/**
 * Must run at startup: Android delivers background events without rendering the app. The latest
 * press is kept until there is a subscriber.
 */
export function registerPressHandlers(): Notifications['subscribeToPress'] {
  const listeners = new Set<(id: string) => void>();
  let pendingId: string | undefined;
  let launchPressLookup: Promise<void> | undefined;

  /** iOS sends the press that launched the app as an event. Android may drop that event. */
  async function readLaunchPress(): Promise<void> {
    if (Platform.OS === 'android') {
      const launchPress = await notifee.getInitialNotification();
      pendingId ??= launchPress?.notification.id;
    }
  }

  async function deliverPendingPress(): Promise<void> {
    // Waiting merges a press that arrives both as an event and from the lookup.
    await launchPressLookup;
    const id = pendingId;
    if (id !== undefined && listeners.size > 0) {
      pendingId = undefined;
      listeners.forEach((listener) => listener(id));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pendingId = detail.notification?.id;
      await deliverPendingPress();
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));

  return (listener) => {
    listeners.add(listener);
    // Only the first lookup is valid: a later one returns a press that was already delivered.
    launchPressLookup ??= readLaunchPress();
    void deliverPendingPress();
    return () => listeners.delete(listener);
  };
}

import type { Notification, Trigger, TriggerNotification } from '@notifee/react-native';
import { NativeModules } from 'react-native';

const triggers = new Map<string | undefined, TriggerNotification>();

// Only Notifee's native module is replaced, so its argument validation for each platform runs.
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => undefined),
  createTriggerNotification: jest.fn(async (notification: Notification, trigger: Trigger) => {
    triggers.set(notification.id, { notification, trigger });
  }),
  cancelNotification: async (id: string) => triggers.delete(id),
  cancelAllNotificationsWithIds: async (ids: string[]) => ids.forEach((id) => triggers.delete(id)),
  getTriggerNotifications: async () => [...triggers.values()],
  getInitialNotification: async () => null,
  getNotificationSettings: async () => ({ authorizationStatus: 1 }),
  isChannelBlocked: async () => false,
};

beforeEach(() => triggers.clear());

import { createStore, type StoreApi } from 'zustand';

import type { NotificationPermission, Notifications } from '@/services/types';

/** The actions never reject: a failure is logged and leaves `permission` unchanged. */
export interface NotificationPermissionState {
  /** Undefined until the system has answered the first query. */
  permission?: NotificationPermission;
  refreshPermission: () => Promise<void>;
  /** Shows the system prompt. */
  requestPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export type NotificationPermissionStore = StoreApi<NotificationPermissionState>;

export function createNotificationPermissionStore(
  notifications: Notifications,
): NotificationPermissionStore {
  return createStore<NotificationPermissionState>((set) => {
    async function storePermission(result: Promise<NotificationPermission>): Promise<void> {
      try {
        set({ permission: await result });
      } catch (error) {
        console.error('Failed to read the notification permission', error);
      }
    }

    return {
      refreshPermission: () => storePermission(notifications.getPermission()),
      requestPermission: () => storePermission(notifications.requestPermission()),
      openSystemSettings: () =>
        storePermission(notifications.openSettings().then(() => notifications.getPermission())),
    };
  });
}

import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/services/types';
import { createStore, type StoreApi } from 'zustand';

interface NotificationState {
  permission: NotificationPermission;
  /** What the user answers when the app asks for the permission. */
  promptAnswer: NotificationPermission;
  scheduled: ScheduledNotification[];
}

export interface MemoryNotifications extends Notifications {
  state: StoreApi<NotificationState>;
  pressNotification: (id: string) => void;
}

/** Keeps scheduled notifications in memory and never shows one. */
export function createMemoryNotifications(): MemoryNotifications {
  const state = createStore<NotificationState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled: [],
  }));
  const pressListeners = new Set<(id: string) => void>();

  function listOtherNotifications(id: string): ScheduledNotification[] {
    return state.getState().scheduled.filter((notification) => notification.id !== id);
  }

  return {
    state,
    pressNotification: (id) => pressListeners.forEach((listener) => listener(id)),
    getPermission: async () => state.getState().permission,
    requestPermission: async () => {
      state.setState(({ permission, promptAnswer }) => ({
        permission: permission === 'undetermined' ? promptAnswer : permission,
      }));
      return state.getState().permission;
    },
    // Stands for a user who allows notifications in the system settings.
    openSettings: async () => state.setState({ permission: 'granted' }),
    listScheduled: async () => state.getState().scheduled,
    scheduleNotification: async (notification) =>
      state.setState({ scheduled: [...listOtherNotifications(notification.id), notification] }),
    cancelNotification: async (id) => state.setState({ scheduled: listOtherNotifications(id) }),
    subscribeToPress: (listener) => {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}

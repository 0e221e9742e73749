import type { KeyValueStorage, Notifications } from '@/services/types';

import { getPermission, openSettings, requestPermission } from './permission';
import { registerPressHandlers } from './presses';
import { createScheduler } from './scheduler';

export function createNotifications(storage: KeyValueStorage): Notifications {
  return {
    getPermission: () => getPermission(storage),
    requestPermission: () => requestPermission(storage),
    openSettings,
    ...createScheduler(),
    subscribeToPress: registerPressHandlers(),
  };
}

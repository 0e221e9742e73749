import type { Services, Unsubscribe } from '@/services/types';

import { watchDeviceState } from './deviceStore';
import { watchReminders } from './reminderUpdates';
import type { Stores } from './stores';
import { watchSync } from './syncTriggers';

/** Starts the work that runs for as long as the app does. The result stops all of it. */
export function startBackgroundTasks(stores: Stores, services: Services): Unsubscribe {
  services.files
    .deleteTemporaryFiles()
    .catch((error: unknown) => console.error('Failed to delete temporary files', error));
  const stopFunctions = [
    watchDeviceState(stores.device, services),
    watchReminders(stores, services),
    watchSync(stores, services),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}

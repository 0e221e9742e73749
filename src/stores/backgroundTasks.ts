import type { Services, Unsubscribe } from '@/services/types';

import { watchDeviceState } from './deviceStore';
import type { Stores } from './stores';

/** Starts the work that runs for as long as the app does. The result stops all of it. */
export function startBackgroundTasks(stores: Stores, services: Services): Unsubscribe {
  const stopFunctions = [watchDeviceState(stores.device, services)];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}

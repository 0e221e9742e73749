import type { Services } from '@/services/types';

import { createManualConnectivity } from '../standIns/manualConnectivity';

const connectivity = createManualConnectivity();
for (const eventName of ['online', 'offline']) {
  window.addEventListener(eventName, () => connectivity.setConnected(navigator.onLine));
}

export const previewSyncServices: Pick<Services, 'apiBaseUrl' | 'connectivity'> = {
  apiBaseUrl: 'http://localhost:3000',
  connectivity,
};

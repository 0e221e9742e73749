import type { HttpSettings, Services } from '@/services/types';

import { createFakeServer } from './fakeServer';
import { createManualConnectivity } from '../standIns/manualConnectivity';

/** `?server=fake` selects the fake server, and `?server=<address>` another real one. */
const serverAddress = new URLSearchParams(location.search).get('server') ?? 'http://localhost:3000';

export const fakeServer = serverAddress === 'fake' ? createFakeServer() : undefined;

const connectivity = createManualConnectivity();

function updateConnectivity(): void {
  connectivity.setConnected(navigator.onLine && !fakeServer?.faults.getState().isOffline);
}

window.addEventListener('online', updateConnectivity);
window.addEventListener('offline', updateConnectivity);
fakeServer?.faults.subscribe(updateConnectivity);

export const previewSyncServices: HttpSettings & Pick<Services, 'connectivity'> = {
  apiBaseUrl: serverAddress,
  httpAdapter: fakeServer?.httpAdapter,
  connectivity,
};

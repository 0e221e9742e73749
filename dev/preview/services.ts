import { getDeviceLocale } from '@/native/deviceLocale';
import { openSqlConnection } from '@/native/sqlConnection';
import type { Services } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { version } from '../../package.json';
import { browserFiles } from '../standIns/browserFiles';
import { createMemoryNotifications } from '../standIns/memoryNotifications';
import { createPlainTokenStorage } from '../standIns/plainTokenStorage';
import { injectWriteFailures } from '../standIns/writeFailures';
import { previewSyncServices } from '../sync/previewSync';

export const notifications = createMemoryNotifications();
export const storageFaults = { failsWrites: false };

export const previewServices: Services = {
  ...previewSyncServices,
  appVersion: version,
  openSqlConnection: async () => {
    if (new URLSearchParams(location.search).has('failOpen')) {
      history.replaceState(null, '', location.pathname);
      throw new Error('failOpen is set; the database is not opened');
    }
    return injectWriteFailures(await openSqlConnection(), storageFaults);
  },
  keyValueStorage: AsyncStorage,
  tokenStorage: createPlainTokenStorage(AsyncStorage),
  notifications,
  files: browserFiles,
  getDeviceLocale,
  setSystemColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  },
  // A browser has no splash screen.
  hideSplashScreen: () => undefined,
};

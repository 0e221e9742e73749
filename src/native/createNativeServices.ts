import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/types';

import { API_BASE_URL, APP_VERSION } from './buildSettings';
import { setSystemColorScheme } from './colorScheme';
import { createConnectivity } from './connectivity';
import { prepareDatabaseDirectory } from './databaseDirectory';
import { getDeviceLocale } from './deviceLocale';
import { files } from './files';
import { createNotifications } from './notifications';
import { hideSplashScreen, keepSplashScreenVisible } from './splashScreen';
import { openSqlConnection } from './sqlConnection';
import { tokenStorage } from './tokenStorage';

/** Call once, before the first render: it holds the splash screen and registers event handlers. */
export function createNativeServices(): Services {
  keepSplashScreenVisible();
  return {
    appVersion: APP_VERSION,
    apiBaseUrl: API_BASE_URL,
    openSqlConnection: async () => openSqlConnection(await prepareDatabaseDirectory()),
    keyValueStorage: AsyncStorage,
    tokenStorage,
    connectivity: createConnectivity(),
    notifications: createNotifications(AsyncStorage),
    files,
    getDeviceLocale,
    setSystemColorScheme,
    hideSplashScreen,
  };
}

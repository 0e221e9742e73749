import type { DeviceLocale, Files, KeyValueStorage, Services } from '@/services/types';

import { openMemoryConnection } from './sqlConnection';
import {
  createManualConnectivity,
  type ManualConnectivity,
} from '../../dev/standIns/manualConnectivity';
import {
  createMemoryNotifications,
  type MemoryNotifications,
} from '../../dev/standIns/memoryNotifications';
import { createPlainTokenStorage } from '../../dev/standIns/plainTokenStorage';
import { injectWriteFailures, type StorageFaults } from '../../dev/standIns/writeFailures';

export interface TestServices extends Services {
  notifications: MemoryNotifications;
  connectivity: ManualConnectivity;
  files: jest.Mocked<Files>;
  storageFaults: StorageFaults;
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** One phone, set to British English. Its storage outlives a restart of the app. */
export async function createTestServices(
  locale: Partial<DeviceLocale> = {},
): Promise<TestServices> {
  const storageFaults = { failsWrites: false };
  const connection = injectWriteFailures(await openMemoryConnection(), storageFaults);
  return {
    appVersion: '1.0.0',
    apiBaseUrl: '',
    storageFaults,
    openSqlConnection: async () => connection,
    keyValueStorage: createMemoryStorage(),
    tokenStorage: createPlainTokenStorage(createMemoryStorage()),
    connectivity: createManualConnectivity(),
    notifications: createMemoryNotifications(),
    files: {
      shareJson: jest.fn().mockResolvedValue(true),
      shareViewImage: jest.fn().mockResolvedValue(true),
      pickFile: jest.fn().mockResolvedValue(undefined),
      deleteTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    },
    getDeviceLocale: () => ({
      languageCodes: ['en'],
      regionCode: 'GB',
      firstWeekday: 1,
      uses24HourClock: true,
      ...locale,
    }),
    setSystemColorScheme: jest.fn(),
    hideSplashScreen: jest.fn(),
  };
}

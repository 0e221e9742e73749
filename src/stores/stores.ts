import { createRequiredContext } from '@/services/createRequiredContext';
import type { Services } from '@/services/types';
import { NewerSchemaError, openDatabase, type Database } from '@/storage/database';
import { createSyncClient, type SyncClient } from '@/sync/syncClient';

import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { createJournalStore, type JournalStore } from './journalStore';
import {
  createNotificationPermissionStore,
  type NotificationPermissionStore,
} from './notificationPermissionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

/** These load without the database, so that its failure is shown in the user's language. */
export interface PreferenceStores {
  settings: SettingsStore;
  device: DeviceStore;
}

export interface Stores extends PreferenceStores {
  database: Database;
  journal: JournalStore;
  drafts: DraftStore;
  notificationPermission: NotificationPermissionStore;
  sync: SyncClient;
}

export interface LoadResult {
  stores?: Stores;
  failure?: 'database' | 'newerDatabase';
}

export const [PreferenceStoresContext, usePreferenceStores] =
  createRequiredContext<PreferenceStores>('PreferenceStoresContext');

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

export async function createPreferenceStores(services: Services): Promise<PreferenceStores> {
  return {
    settings: await createSettingsStore(services.keyValueStorage),
    device: createDeviceStore(services),
  };
}

async function createStores(
  services: Services,
  preferenceStores: PreferenceStores,
): Promise<Stores> {
  const database = await openDatabase(await services.openSqlConnection());
  const journal = await createJournalStore(database);
  const drafts = await createDraftStore(services.keyValueStorage);
  const notificationPermission = createNotificationPermissionStore(services.notifications);
  const { settings } = preferenceStores;
  const sync = createSyncClient({ services, database, settings, journal });
  return { ...preferenceStores, database, journal, drafts, notificationPermission, sync };
}

export async function loadStores(
  services: Services,
  preferenceStores: PreferenceStores,
): Promise<LoadResult> {
  try {
    return { stores: await createStores(services, preferenceStores) };
  } catch (error) {
    console.error('Failed to open the journal database', error);
    return { failure: error instanceof NewerSchemaError ? 'newerDatabase' : 'database' };
  }
}

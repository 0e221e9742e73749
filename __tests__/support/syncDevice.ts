import axios, {
  AxiosError,
  getAdapter,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Journal } from '@/domain/journal';
import type { Edit } from '@/domain/records';
import type { HttpSettings, KeyValueStorage, SqlConnection, TokenStorage } from '@/services/types';
import { openDatabase, type Database } from '@/storage/database';
import { createJournalStore } from '@/stores/journalStore';
import { createSettingsStore, type SettingsStore } from '@/stores/settingsStore';
import type { PendingSignIn } from '@/sync/signIn';
import { createSyncClient, type SyncClient } from '@/sync/syncClient';
import type { SyncStatus } from '@/sync/syncRunner';

import { createMemoryStorage } from './services';
import { openMemoryConnection } from './sqlConnection';
import { createPlainTokenStorage } from '../../dev/standIns/plainTokenStorage';
import { injectWriteFailures, type StorageFaults } from '../../dev/standIns/writeFailures';
import { receiveCode, type Mailbox } from '../../dev/sync/mailbox';

export const EMAIL = 'alex@example.com';

export interface TestServer extends HttpSettings {
  mailbox: Mailbox;
}

export type Interceptor = (
  request: InternalAxiosRequestConfig,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/** What outlives a restart of the app. */
interface DeviceStorage {
  connection: SqlConnection;
  faults: StorageFaults;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
}

/** The app's real stores, storage and sync client, without screens or timers. */
export interface SyncDevice {
  sync: SyncClient;
  database: Database;
  settings: SettingsStore;
  storage: DeviceStorage;
  requests: InternalAxiosRequestConfig[];
  /** Keyed by path. */
  interceptors: Map<string, Interceptor>;
  getJournal: () => Journal;
  getStatus: () => SyncStatus;
  saveEdits: (edits: readonly Edit[]) => Promise<void>;
  verifyEmail: (email?: string, signal?: AbortSignal) => Promise<PendingSignIn>;
  /** Merges, and resolves after the first sync. */
  signIn: (email?: string) => Promise<void>;
  /** Starts the app again on the same storage. */
  restartDevice: () => Promise<SyncDevice>;
}

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

async function createDeviceStorage(): Promise<DeviceStorage> {
  const faults = { failsWrites: false };
  return {
    connection: injectWriteFailures(await openMemoryConnection(), faults),
    faults,
    keyValueStorage: createMemoryStorage(),
    tokenStorage: createPlainTokenStorage(createMemoryStorage()),
  };
}

async function startDevice(server: TestServer, storage: DeviceStorage): Promise<SyncDevice> {
  const requests: InternalAxiosRequestConfig[] = [];
  const interceptors = new Map<string, Interceptor>();
  const serverAdapter = server.httpAdapter ?? getAdapter(axios.defaults.adapter);
  const httpAdapter: AxiosAdapter = (request) => {
    requests.push(request);
    const sendRequest = () => serverAdapter(request);
    return interceptors.get(request.url!)?.(request, sendRequest) ?? sendRequest();
  };
  const { tokenStorage } = storage;
  const services = { apiBaseUrl: server.apiBaseUrl, httpAdapter, tokenStorage };
  const database = await openDatabase(storage.connection);
  const settings = await createSettingsStore(storage.keyValueStorage);
  const journal = await createJournalStore(database);
  const sync = createSyncClient({ services, database, settings, journal });
  await sync.resumeSession();

  async function verifyEmail(email = EMAIL, signal?: AbortSignal): Promise<PendingSignIn> {
    const code = await receiveCode(server.mailbox, email, () => sync.requestCode({ email }));
    return sync.verifyCode({ email, code }, signal);
  }

  return {
    sync,
    database,
    settings,
    storage,
    requests,
    interceptors,
    verifyEmail,
    getJournal: () => journal.getState().journal,
    getStatus: sync.status.getState,
    saveEdits: journal.getState().saveEdits,
    signIn: async (email) => {
      await (await verifyEmail(email)).mergeJournals();
      await sync.requestSync();
    },
    restartDevice: () => startDevice(server, storage),
  };
}

export async function createDevice(server: TestServer): Promise<SyncDevice> {
  return startDevice(server, await createDeviceStorage());
}

/** `edits` are on the device and in the cloud when this resolves. */
export async function createSignedInDevice(
  server: TestServer,
  edits: readonly Edit[] = [],
  email = EMAIL,
): Promise<SyncDevice> {
  const device = await createDevice(server);
  await device.saveEdits(edits);
  await device.signIn(email);
  device.requests.length = 0;
  return device;
}

/** Runs `action` once, after the server has handled a request and before its response arrives. */
export function runBeforeResponse(device: SyncDevice, path: string, action: () => unknown): void {
  device.interceptors.set(path, async (_request, sendRequest) => {
    device.interceptors.delete(path);
    const response = await sendRequest();
    await action();
    return response;
  });
}

export async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) {
    await device.sync.requestSync();
  }
}

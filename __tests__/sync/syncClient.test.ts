import { loadJournal } from '@/storage/journalRepository';

import { createFakeServer, type FakeServer } from '../../dev/sync/fakeServer';
import { buildPlayerChange, listPlayerNames } from '../support/playerChanges';
import {
  createDevice,
  createSignedInDevice,
  runBeforeResponse,
  syncInOrder,
  type SyncDevice,
} from '../support/syncDevice';

let server: FakeServer;
let device: SyncDevice;

beforeEach(async () => {
  server = createFakeServer();
  device = await createSignedInDevice(server, [buildPlayerChange('Yui')]);
});

/** Starts `operation` while a response to `path` is on its way, and waits for both to end. */
async function runDuringSync(path: string, operation: () => Promise<void>): Promise<void> {
  const operationResult = new Promise((resolve) =>
    runBeforeResponse(device, path, () => resolve(operation())),
  );
  await Promise.all([device.sync.requestSync(), operationResult]);
}

test('makes no request while sync is off', async () => {
  await device.sync.setSyncEnabled(false);
  await device.saveEdits([buildPlayerChange('Tom')]);

  await device.sync.requestSync();

  expect(device.requests).toEqual([]);
});

test('an expired refresh token keeps the waiting changes for the next sign-in', async () => {
  await device.saveEdits([buildPlayerChange('Tom')]);
  server.faults.setState({ rejectsTokens: true });
  await device.sync.requestSync();
  expect(device.getStatus()).toMatchObject({
    pendingCount: 1,
    failure: { reason: 'signInRequired' },
  });

  server.faults.setState({ rejectsTokens: false });
  await device.signIn();

  expect(listPlayerNames((await createSignedInDevice(server)).getJournal())).toEqual([
    'Tom',
    'Yui',
  ]);
});

test('clears the tokens that an earlier installation left in the keychain', async () => {
  const newDevice = await createDevice(server);
  await newDevice.storage.tokenStorage.saveTokens({ accessToken: 'old', refreshToken: 'old' });

  await newDevice.restartDevice();

  expect(await newDevice.storage.tokenStorage.loadTokens()).toBeUndefined();
});

describe('sign-out', () => {
  test('deletes the tokens and keeps the journal, also offline', async () => {
    server.faults.setState({ isOffline: true });

    await device.sync.signOut();

    expect(await device.storage.tokenStorage.loadTokens()).toBeUndefined();
    expect(listPlayerNames(await loadJournal(device.database))).toEqual(['Yui']);
  });

  test('discards a page that arrives afterwards', async () => {
    await createSignedInDevice(server, [buildPlayerChange('Tom')]);

    await runDuringSync('/sync/pull', device.sync.signOut);

    expect(listPlayerNames(await loadJournal(device.database))).toEqual(['Yui']);
  });

  test('discards tokens that arrive afterwards', async () => {
    const { tokenStorage } = device.storage;
    await tokenStorage.saveTokens({
      ...(await tokenStorage.loadTokens())!,
      accessToken: 'expired',
    });

    await runDuringSync('/auth/refresh', device.sync.signOut);

    expect(await tokenStorage.loadTokens()).toBeUndefined();
  });
});

describe('deleting the local journal', () => {
  test('leaves the other phone whole, and the next sign-in brings the journal back', async () => {
    const otherDevice = await createSignedInDevice(server);

    await device.sync.deleteLocalJournal();
    expect(listPlayerNames(device.getJournal())).toEqual([]);
    await device.signIn();
    await otherDevice.sync.requestSync();

    expect(listPlayerNames(otherDevice.getJournal())).toEqual(['Yui']);
    expect(listPlayerNames(device.getJournal())).toEqual(['Yui']);
  });

  test('discards a page that arrives afterwards', async () => {
    await createSignedInDevice(server, [buildPlayerChange('Tom')]);

    await runDuringSync('/sync/pull', device.sync.deleteLocalJournal);

    expect(listPlayerNames(await loadJournal(device.database))).toEqual([]);
  });

  test('changes nothing when the write fails', async () => {
    device.storage.faults.failsWrites = true;

    await expect(device.sync.deleteLocalJournal()).rejects.toThrow('SQLITE_FULL');
    device.storage.faults.failsWrites = false;

    expect(listPlayerNames(device.getJournal())).toEqual(['Yui']);
    expect(device.settings.getState().syncEnabled).toBe(true);
  });

  test('stays erased when the app crashes before it has signed out', async () => {
    jest.spyOn(device.storage.keyValueStorage, 'setItem').mockResolvedValueOnce();
    jest.spyOn(device.storage.tokenStorage, 'clearTokens').mockResolvedValueOnce();
    await device.sync.deleteLocalJournal();

    const restartedDevice = await device.restartDevice();
    await syncInOrder(restartedDevice);

    expect(restartedDevice.requests).toEqual([]);
    expect(restartedDevice.settings.getState().userSubject).toBeUndefined();
  });
});

describe('deleting the account', () => {
  test("erases the cloud copy and keeps the phone's", async () => {
    await device.sync.deleteAccount();

    expect(listPlayerNames((await createSignedInDevice(server)).getJournal())).toEqual([]);
    expect(listPlayerNames(await loadJournal(device.database))).toEqual(['Yui']);
  });

  test('makes the next sign-in a first one', async () => {
    await device.sync.deleteAccount();

    expect((await device.verifyEmail()).conflict).toBe('firstSignIn');
  });

  test('asks the other phone to sign in, and keeps its journal', async () => {
    const otherDevice = await createSignedInDevice(server);

    await device.sync.deleteAccount();
    await otherDevice.sync.requestSync();

    expect(otherDevice.getStatus().failure?.reason).toBe('signInRequired');
    expect(listPlayerNames(otherDevice.getJournal())).toEqual(['Yui']);
  });
});

import { loadJournal } from '@/storage/journalRepository';

import { createFakeServer, type FakeServer } from '../../dev/sync/fakeServer';
import { buildPlayerChange, buildPlayerChanges, listPlayerNames } from '../support/playerChanges';
import {
  createDevice,
  createNetworkError,
  createSignedInDevice,
  EMAIL,
  runBeforeResponse,
  syncInOrder,
  type SyncDevice,
} from '../support/syncDevice';

const OTHER_EMAIL = 'yui@example.com';

let server: FakeServer;
let device: SyncDevice;

beforeEach(async () => {
  server = createFakeServer();
  device = await createDevice(server);
  await device.saveEdits([buildPlayerChange('Local')]);
});

afterEach(() => jest.useRealTimers());

async function keepCloudOnly(email = EMAIL): Promise<void> {
  const signIn = await device.verifyEmail(email);
  await signIn.keepCloudJournal(await signIn.downloadCloudJournal(jest.fn()));
  await device.sync.requestSync();
}

async function listCloudPlayerNames(email = EMAIL): Promise<string[]> {
  return listPlayerNames((await createSignedInDevice(server, [], email)).getJournal());
}

test('nothing syncs before the user has chosen', async () => {
  const { conflict } = await device.verifyEmail();

  await device.sync.requestSync();

  expect(conflict).toBe('firstSignIn');
  expect(device.requests.map(({ url }) => url)).toEqual(['/auth/request-code', '/auth/verify']);
});

test('abandoning the choice revokes the tokens', async () => {
  const abortController = new AbortController();
  const signIn = await device.verifyEmail(EMAIL, abortController.signal);

  abortController.abort();

  await expect(signIn.downloadCloudJournal(jest.fn())).rejects.toThrow();
  expect(device.requests.at(-1)?.url).toBe('/auth/sign-out');
});

test('merging gives both phones both journals', async () => {
  const otherDevice = await createSignedInDevice(server, [buildPlayerChange('Cloud')]);

  await device.signIn();
  await otherDevice.sync.requestSync();

  expect(listPlayerNames(device.getJournal())).toEqual(['Cloud', 'Local']);
  expect(listPlayerNames(otherDevice.getJournal())).toEqual(['Cloud', 'Local']);
});

describe('keep cloud only', () => {
  test('replaces the journal and uploads nothing', async () => {
    await createSignedInDevice(server, [buildPlayerChange('Cloud')]);

    await keepCloudOnly();

    expect(listPlayerNames(device.getJournal())).toEqual(['Cloud']);
    expect(await listCloudPlayerNames()).toEqual(['Cloud']);
  });

  test('leaves the phone as it was when the download is interrupted midway', async () => {
    await createSignedInDevice(server, buildPlayerChanges(600));
    device.interceptors.set('/sync/pull', ({ params }, sendRequest) =>
      params.since ? Promise.reject(createNetworkError()) : sendRequest(),
    );

    await expect(keepCloudOnly()).rejects.toMatchObject({ code: 'unreachable' });
    const restartedDevice = await device.restartDevice();

    expect(listPlayerNames(restartedDevice.getJournal())).toEqual(['Local']);
    expect(restartedDevice.settings.getState().syncEnabled).toBe(false);
  });

  test('keeps the journal when the storage fills up after its rows were deleted', async () => {
    await createSignedInDevice(server, [buildPlayerChange('Cloud')]);
    const { connection } = device.storage;
    const { runAsync } = connection;
    connection.runAsync = (source, params) =>
      source.startsWith('INSERT')
        ? Promise.reject(new Error('SQLITE_FULL'))
        : runAsync(source, params);

    await expect(keepCloudOnly()).rejects.toThrow('SQLITE_FULL');

    expect(listPlayerNames(await loadJournal(device.database))).toEqual(['Local']);
  });

  test('does not count a record that another phone deletes during the download', async () => {
    const deletedPlayer = buildPlayerChange('Deleted');
    const otherDevice = await createSignedInDevice(server, [deletedPlayer]);
    await createSignedInDevice(server, buildPlayerChanges(600));
    await otherDevice.saveEdits([{ type: 'Player', deletedId: deletedPlayer.record.id }]);
    runBeforeResponse(device, '/sync/pull', otherDevice.sync.requestSync);

    const cloudJournal = await (await device.verifyEmail()).downloadCloudJournal(jest.fn());

    expect(cloudJournal.recordCount).toBe(600);
  });
});

describe('after a sign-out', () => {
  beforeEach(async () => {
    await device.signIn();
    await device.sync.signOut();
    device = await device.restartDevice();
  });

  test('the same account needs no choice', async () => {
    expect((await device.verifyEmail()).conflict).toBeUndefined();
  });

  test('a second account needs a choice', async () => {
    expect((await device.verifyEmail(OTHER_EMAIL)).conflict).toBe('otherAccount');
  });

  test('merging into a second account uploads the records that the first already had', async () => {
    await device.signIn(OTHER_EMAIL);

    expect(await listCloudPlayerNames(OTHER_EMAIL)).toEqual(['Local']);
  });

  test("keeping only a second account's journal leaves the first account whole", async () => {
    await keepCloudOnly(OTHER_EMAIL);

    expect(await listCloudPlayerNames(OTHER_EMAIL)).toEqual([]);
    expect(await listCloudPlayerNames()).toEqual(['Local']);
  });
});

test("merging into a second account pulls its records from before the first account's cursor", async () => {
  jest.useFakeTimers();
  await createSignedInDevice(server, [buildPlayerChange('Earlier')], OTHER_EMAIL);
  jest.advanceTimersByTime(60_000);
  await device.signIn();

  await device.signIn(OTHER_EMAIL);

  expect(listPlayerNames(device.getJournal())).toEqual(['Earlier', 'Local']);
});

test('a crash before the settings of a second account are stored ends signed out', async () => {
  await device.signIn();
  jest.spyOn(device.storage.keyValueStorage, 'setItem').mockResolvedValue();
  await device.signIn(OTHER_EMAIL);

  const restartedDevice = await device.restartDevice();
  await syncInOrder(restartedDevice);

  expect(restartedDevice.settings.getState().userSubject).toBeUndefined();
  expect(restartedDevice.requests).toEqual([]);
});

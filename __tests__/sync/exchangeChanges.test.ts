import { AxiosError } from 'axios';

import { OWN_PLAYER_ID } from '@/domain/players/players';

import { createFakeServer, type FakeServer } from '../../dev/sync/fakeServer';
import { buildPlayerChange, buildPlayerChanges, listPlayerNames } from '../support/playerChanges';
import { buildCategory, buildMatch } from '../support/records';
import {
  createNetworkError,
  createSignedInDevice,
  runBeforeResponse,
  syncInOrder,
  type Interceptor,
  type SyncDevice,
} from '../support/syncDevice';

const YUI = buildPlayerChange('Yui');

let server: FakeServer;
let device: SyncDevice;
let otherDevice: SyncDevice;

beforeEach(async () => {
  server = createFakeServer();
  device = await createSignedInDevice(server, [YUI]);
  otherDevice = await createSignedInDevice(server);
});

function addToPulledPages(changes: unknown[]): void {
  device.interceptors.set('/sync/pull', async (_request, sendRequest) => {
    const response = await sendRequest();
    return { ...response, data: JSON.stringify({ ...JSON.parse(response.data), changes }) };
  });
}

function limitBandwidth(bytesPerSecond: number): Interceptor {
  return async (request, sendRequest) => {
    const response = await sendRequest();
    const byteCount = (request.data?.length ?? 0) + response.data.length;
    if ((byteCount / bytesPerSecond) * 1000 > request.timeout!) {
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
    }
    return response;
  };
}

test('a sync after one edit sends one record in two requests', async () => {
  await device.saveEdits([buildPlayerChange('Tom')]);

  await device.sync.requestSync();

  expect(device.requests.map(({ url }) => url)).toEqual(['/sync/push', '/sync/pull']);
  expect(JSON.parse(device.requests[0]!.data).changes).toMatchObject([{ record: { name: 'Tom' } }]);
});

test('requests made during a sync share one further sync', async () => {
  let laterSyncs: Promise<void>[] = [];
  runBeforeResponse(device, '/sync/pull', () => {
    laterSyncs = [device.sync.requestSync(), device.sync.requestSync()];
  });

  await device.sync.requestSync();
  await Promise.all(laterSyncs);

  expect(device.requests).toHaveLength(2);
});

test('the echo of a push does not update the screens', async () => {
  await device.saveEdits([buildPlayerChange('Tom')]);
  const journal = device.getJournal();

  await device.sync.requestSync();

  expect(device.getJournal()).toBe(journal);
});

test('a custom category and the own profile arrive on a second phone', async () => {
  const category = buildCategory({ name: 'Falkenberg' });
  await device.saveEdits([
    { type: 'Category', record: category },
    buildPlayerChange('Alex', { id: OWN_PLAYER_ID, isMe: true }),
  ]);

  await syncInOrder(device, otherDevice);

  const { categories, players } = otherDevice.getJournal();
  expect(categories.get(category.id)?.name).toBe('Falkenberg');
  expect([...players.values()].filter(({ isMe }) => isMe)).toMatchObject([{ name: 'Alex' }]);
});

test('a deletion arrives on a second phone', async () => {
  await device.saveEdits([{ type: 'Player', deletedId: YUI.record.id }]);

  await syncInOrder(device, otherDevice);

  expect(listPlayerNames(otherDevice.getJournal())).toEqual([]);
});

test('an edit made during a push stays pending and survives the pull', async () => {
  await device.saveEdits([buildPlayerChange('Sent', YUI.record)]);
  runBeforeResponse(device, '/sync/push', () =>
    device.saveEdits([buildPlayerChange('Edited meanwhile', YUI.record)]),
  );

  await device.sync.requestSync();

  expect(listPlayerNames(device.getJournal())).toEqual(['Edited meanwhile']);
  expect(device.getStatus().pendingCount).toBe(1);
});

test('a change stays pending when the response to its push is lost', async () => {
  await device.saveEdits([buildPlayerChange('Tom')]);
  runBeforeResponse(device, '/sync/push', () => Promise.reject(createNetworkError()));

  await device.sync.requestSync();

  expect(device.getStatus()).toMatchObject({ pendingCount: 1, failure: { reason: 'unreachable' } });
});

test('a page that failed to commit is pulled again', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await otherDevice.saveEdits([buildPlayerChange('Tom')]);
  device.storage.faults.failsWrites = true;
  await syncInOrder(otherDevice, device);
  device.storage.faults.failsWrites = false;

  await device.sync.requestSync();

  expect(listPlayerNames(device.getJournal())).toEqual(['Tom', 'Yui']);
});

test.each([
  { size: '100 KB', length: 100_000 },
  { size: '3 MB', length: 3_000_000 },
])('a record of $size stays pending without blocking the others', async ({ length }) => {
  await device.saveEdits([
    buildPlayerChange('Oversized', { notes: 'x'.repeat(length) }),
    buildPlayerChange('Tom'),
  ]);

  await syncInOrder(device, otherDevice);

  expect(device.getStatus()).toMatchObject({
    pendingCount: 1,
    failure: { reason: 'rejectedChanges' },
  });
  expect(listPlayerNames(otherDevice.getJournal())).toEqual(['Tom', 'Yui']);
});

test('splits 3 MB of Japanese notes into pushes that the server accepts', async () => {
  await device.saveEdits(buildPlayerChanges(200, { notes: '卓'.repeat(5000) }));

  await syncInOrder(device, otherDevice);

  expect(otherDevice.getJournal().players.size).toBe(201);
});

test('a large push gets through a link of 2 KB a second on the third attempt', async () => {
  await device.saveEdits(buildPlayerChanges(600));
  device.interceptors.set('/sync/push', limitBandwidth(2000));

  await syncInOrder(device, device);
  expect(device.getStatus()).toMatchObject({ pendingCount: 600, failure: { reason: 'timeout' } });
  await device.sync.requestSync();

  expect(device.getStatus()).toMatchObject({ pendingCount: 0, failure: undefined });
});

test('a full page gets through a link of 2 KB a second on the third attempt', async () => {
  await otherDevice.saveEdits(buildPlayerChanges(600));
  device.interceptors.set('/sync/pull', limitBandwidth(2000));

  await syncInOrder(otherDevice, device, device);
  expect(device.getJournal().players.size).toBe(1);
  await device.sync.requestSync();

  expect(device.getJournal().players.size).toBe(601);
});

test('reports progress after each batch and page', async () => {
  await device.saveEdits(buildPlayerChanges(600));
  const reportedProgress = new Set<unknown>();
  device.sync.status.subscribe(({ progress }) => progress && reportedProgress.add(progress));

  await device.sync.requestSync();

  expect([...reportedProgress]).toEqual([
    { phase: 'push', sentCount: 0, totalCount: 600 },
    { phase: 'push', sentCount: 500, totalCount: 600 },
    { phase: 'push', sentCount: 600, totalCount: 600 },
    { phase: 'pull', receivedCount: 500 },
  ]);
});

test('skips a pulled record of a type that this version does not know', async () => {
  addToPulledPages([{ type: 'Equipment', record: YUI.record }, buildPlayerChange('Tom')]);

  await device.sync.requestSync();

  expect(listPlayerNames(device.getJournal())).toEqual(['Tom', 'Yui']);
});

test('computes the result that a pulled match lacks', async () => {
  addToPulledPages([{ type: 'Match', record: { ...buildMatch(), result: undefined } }]);

  await device.sync.requestSync();

  expect(device.getJournal().matches).toMatchObject([{ result: 'win', gamesWon: 3 }]);
});

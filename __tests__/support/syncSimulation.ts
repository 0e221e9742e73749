import type { Journal } from '@/domain/journal';
import type { Edit } from '@/domain/records';
import { loadJournal } from '@/storage/journalRepository';
import { TABLE_NAMES, type RecordRow } from '@/storage/recordTables';

import { buildMatch, buildPlayer, buildPractice } from './records';
import {
  createNetworkError,
  createSignedInDevice,
  syncInOrder,
  type SyncDevice,
} from './syncDevice';
import { createRandom } from '../../dev/sampleJournal/random';
import { createFakeServer } from '../../dev/sync/fakeServer';

const DEVICE_COUNT = 3;
const STEP_COUNT = 80;
const RECORD_BUILDERS = { Player: buildPlayer, Match: buildMatch, Practice: buildPractice };
const RECORD_TYPES = ['Player', 'Player', 'Match', 'Match', 'Practice', 'Practice'] as const;
/** The zeros produce writes with equal timestamps. */
const CLOCK_SKEWS_MS = [-86_400_000, -5000, 0, 0, 5000, 86_400_000];
/** The longest step lets the access tokens expire. */
const STEP_DURATIONS_MS = [0, 0, 1, 1000, 60_000, 20 * 60_000];
const FAULT_PROBABILITY = 0.1;

interface RecordKey {
  type: keyof typeof RECORD_BUILDERS;
  id: string;
}

/** Versions are stored JSON. */
export interface RecordHistory extends RecordKey {
  writes: { version: string; replacedVersion: string | undefined }[];
}

export interface SimulationResult {
  records: (RecordHistory & { finalVersions: (string | undefined)[] })[];
  devices: { shownJournal: Journal; storedJournal: Journal; pendingCount: number }[];
}

async function readVersion(
  device: SyncDevice,
  { type, id }: RecordKey,
): Promise<string | undefined> {
  const [row] = await device.database.runExclusive((connection) =>
    connection.getAllAsync<RecordRow>(`SELECT record FROM ${TABLE_NAMES[type]} WHERE id = ?`, [id]),
  );
  return row?.record;
}

async function collectResult(
  devices: SyncDevice[],
  records: RecordHistory[],
): Promise<SimulationResult> {
  const recordResults = records.map(async (record) => ({
    ...record,
    finalVersions: await Promise.all(devices.map((device) => readVersion(device, record))),
  }));
  const deviceResults = devices.map(async (device) => ({
    shownJournal: device.getJournal(),
    storedJournal: await loadJournal(device.database),
    pendingCount: device.getStatus().pendingCount,
  }));
  return { records: await Promise.all(recordResults), devices: await Promise.all(deviceResults) };
}

/** Runs random writes, faulty syncs and restarts, then syncs without faults. Needs fake timers. */
export async function simulateSync(seed: number): Promise<SimulationResult> {
  const random = createRandom(seed);
  const server = createFakeServer();
  const records = RECORD_TYPES.map((type): RecordHistory => ({
    type,
    id: random.createId(),
    writes: [],
  }));
  const phones: { device: SyncDevice; clockSkewMs: number }[] = [];
  let writeCount = 0;

  type Phone = (typeof phones)[number];

  async function writeRecord({ device, clockSkewMs }: Phone): Promise<void> {
    const record = random.pickItem(records);
    const { type, id } = record;
    writeCount += 1;
    const edit = random.pickBoolean(0.2)
      ? { type, deletedId: id }
      : { type, record: RECORD_BUILDERS[type]({ id, notes: `Write ${writeCount}` }) };
    const replacedVersion = await readVersion(device, record);
    jest.setSystemTime(Date.now() + clockSkewMs);
    await device.saveEdits([edit as Edit]);
    jest.setSystemTime(Date.now() - clockSkewMs);
    record.writes.push({ version: (await readVersion(device, record))!, replacedVersion });
  }

  async function restartPhone(phone: Phone): Promise<void> {
    server.faults.setState({ isOffline: random.pickBoolean(0.5) });
    phone.device = await phone.device.restartDevice();
    await phone.device.sync.requestSync();
    server.faults.setState({ isOffline: false });
  }

  function syncWithFaults(phone: Phone): Promise<'ended' | 'crashed'> {
    return new Promise((resolve) => {
      for (const path of ['/sync/push', '/sync/pull', '/auth/refresh']) {
        phone.device.interceptors.set(path, async (_request, sendRequest) => {
          if (random.pickBoolean(FAULT_PROBABILITY)) {
            throw createNetworkError();
          }
          const response = await sendRequest();
          if (random.pickBoolean(0.3)) {
            await writeRecord(phone);
          }
          if (random.pickBoolean(FAULT_PROBABILITY)) {
            throw createNetworkError();
          }
          if (random.pickBoolean(FAULT_PROBABILITY)) {
            resolve('crashed');
            return new Promise(() => undefined);
          }
          return response;
        });
      }
      void phone.device.sync.requestSync().then(() => resolve('ended'));
    });
  }

  async function syncPhone(phone: Phone): Promise<void> {
    if ((await syncWithFaults(phone)) === 'crashed') {
      await restartPhone(phone);
    }
    phone.device.interceptors.clear();
  }

  while (phones.length < DEVICE_COUNT) {
    const clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
    phones.push({ device: await createSignedInDevice(server), clockSkewMs });
  }
  const steps = [
    writeRecord,
    writeRecord,
    writeRecord,
    syncPhone,
    syncPhone,
    syncPhone,
    restartPhone,
  ];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    jest.advanceTimersByTime(random.pickItem(STEP_DURATIONS_MS));
    await random.pickItem(steps)(random.pickItem(phones));
  }

  const devices = phones.map(({ device }) => device);
  await syncInOrder(...devices, ...devices);
  return collectResult(devices, records);
}

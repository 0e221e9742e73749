import { closeMemoryConnections } from '../support/sqlConnection';
import { simulateSync, type RecordHistory } from '../support/syncSimulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 25);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

function getUpdatedAtMs(version: string): number {
  return Date.parse(JSON.parse(version).updatedAt);
}

/** The latest writes that no user has seen and then overwritten. */
function listPermittedVersions({ writes }: RecordHistory): (string | undefined)[] {
  if (writes.length === 0) {
    return [undefined];
  }
  const versions = writes.map(({ version }) => version);
  const replacedVersions = new Set(writes.map(({ replacedVersion }) => replacedVersion));
  const latestMs = Math.max(...versions.map(getUpdatedAtMs));
  return versions.filter(
    (version) => getUpdatedAtMs(version) === latestMs && !replacedVersions.has(version),
  );
}

afterEach(closeMemoryConnections);

test.each(SEEDS)(
  'seed %i: three phones converge on the latest write of each record',
  async (seed) => {
    jest.useFakeTimers({ now: new Date('2027-01-21T12:00:00Z') });

    const { records, devices } = await simulateSync(seed);

    for (const record of records) {
      expect(new Set(record.finalVersions).size).toBe(1);
      expect(listPermittedVersions(record)).toContain(record.finalVersions[0]);
    }
    for (const { shownJournal, storedJournal, pendingCount } of devices) {
      expect(shownJournal).toEqual(storedJournal);
      expect(pendingCount).toBe(0);
    }
  },
);

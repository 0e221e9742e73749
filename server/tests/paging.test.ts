import { describe, expect } from 'vitest';
import { recordTypeSchema, type RecordType } from '../src/schemas/records.js';
import { createDevice, type Device } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { createChange, createChanges } from './support/records.js';

async function pushBatches(device: Device, type: RecordType): Promise<void> {
  // Unequal sizes make transactions that start later finish earlier.
  for (let index = 0; index < 30; index++) {
    await device.pushChanges(createChanges(type, index % 2 === 0 ? 99 : 1));
  }
}

describe('pull cursor', () => {
  it('starts at 1970 for an empty account', async ({ device }) => {
    expect(await device.pullPage()).toEqual({
      changes: [],
      nextSince: '1970-01-01T00:00:00.000Z',
      hasMore: false,
    });
  });

  it('is unchanged when nothing is new', async ({ device }) => {
    await device.pushChanges([createChange('Match')]);
    const { nextSince } = await device.pullPage();

    expect(await device.pullPage(nextSince)).toEqual({ changes: [], nextSince, hasMore: false });
  });

  it('reports no further page after exactly 500 records', async ({ device }) => {
    await device.pushChanges(createChanges('Match', 500));

    const { changes, hasMore } = await device.pullPage();

    expect([changes.length, hasMore]).toEqual([500, false]);
  });

  it('continues in the middle of a batch', async ({ device }) => {
    await device.pushChanges(createChanges('Goal', 200));
    await device.pushChanges([...createChanges('Match', 250), ...createChanges('Player', 250)]);

    const firstPage = await device.pullPage();
    const secondPage = await device.pullPage(firstPage.nextSince);

    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([500, true]);
    expect([secondPage.changes.length, secondPage.hasMore]).toEqual([200, false]);
  });

  it('delivers a record pushed late with an old updatedAt', async ({ device }) => {
    await device.pushChanges([createChange('Match', { updatedAt: '2999-01-01T00:00:00.000Z' })]);
    const { nextSince } = await device.pullPage();
    const lateChange = createChange('Match', { updatedAt: '2001-01-01T00:00:00.000Z' });

    await device.pushChanges([lateChange]);

    expect(await device.pullChanges(nextSince)).toEqual([lateChange]);
  });

  it('advances when the database clock is behind it', async ({ device, database }) => {
    await database.runQuery(`update accounts set last_changed_at = '2999-01-01T00:00:00Z'`);

    await device.pushChanges(createChanges('Match', 2));

    expect(await device.pullPage()).toMatchObject({ nextSince: '2999-01-01T00:00:00.002Z' });
  });

  it('misses no record of eight writers on two instances', async ({ device, startInstance }) => {
    const secondDevice = createDevice((await startInstance()).baseUrl, device);
    let isWriting = true;
    const writers = Promise.all(
      recordTypeSchema.options.map((type, index) =>
        pushBatches(index % 2 === 0 ? device : secondDevice, type),
      ),
    ).finally(() => (isWriting = false));

    const pulledIds: string[] = [];
    let since: string | undefined;
    let isComplete = false;
    while (!isComplete) {
      const wasWriting = isWriting;
      const page = await device.pullPage(since);
      pulledIds.push(...page.changes.map(({ record }) => record.id));
      since = page.nextSince;
      isComplete = !wasWriting && !page.hasMore;
    }
    await writers;

    expect(new Set(pulledIds).size).toBe(12_000);
    expect(pulledIds).toHaveLength(12_000);
  });
});

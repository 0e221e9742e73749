import { describe, expect, onTestFinished } from 'vitest';
import { readPage } from '../src/sync/readPage.js';
import { it } from './support/fixtures.js';
import { createChanges } from './support/records.js';

describe('readPage', () => {
  it('reads only one page of a journal that the planner has no statistics for', async ({
    device,
    database,
  }) => {
    for (let index = 0; index < 10; index++) {
      await device.pushChanges(createChanges('Match', 500));
    }
    const client = await database.openClient();
    onTestFinished(() => client.end());
    await client.query('begin');

    await readPage(client, device.subject, new Date(0));

    const { rows } = await client.query(`
      select (seq_tup_read + idx_tup_fetch)::int as read_row_count
      from pg_stat_xact_user_tables where relname = 'matches'`);
    expect(rows).toEqual([{ read_row_count: 501 }]);
  });
});

import { pino } from 'pino';
import { describe, expect } from 'vitest';
import { connectDatabase } from '../src/database/connection.js';
import { deleteExpiredRows } from '../src/database/deleteExpiredRows.js';
import { migrateDatabase } from '../src/database/migrator.js';
import { it, waitForBlockedQueries } from './support/fixtures.js';
import { createChange } from './support/records.js';

const logger = pino({ level: 'silent' });

async function runCleanup(databaseUrl: string): Promise<void> {
  const { pool, database } = await connectDatabase(databaseUrl, logger);
  await deleteExpiredRows(database);
  await pool.end();
}

describe('connection loss', () => {
  it('recovers after idle connections are dropped', async ({ device, database }) => {
    const change = createChange('Match');
    await device.pushChanges([change]);

    await database.terminateServerConnections();

    expect(await device.pullChanges()).toEqual([change]);
  });

  it('rolls back an interrupted push and answers 503', async ({ device, database }) => {
    const lock = await database.lockTable('goals');
    const changes = [createChange('Match'), createChange('Goal')];

    await Promise.all([
      device.http
        .post('/sync/push')
        .send({ changes })
        .expect(503, /database_unavailable/),
      waitForBlockedQueries(database, 1).then(database.terminateServerConnections),
    ]).finally(lock.release);

    expect(await device.pullChanges()).toEqual([]);
  });

  it('fails the health check until the database answers again', async ({ server, database }) => {
    await database.setConnectionsAllowed(false);
    await database.terminateServerConnections();
    const outageResponse = await server.http.get('/health');
    await database.setConnectionsAllowed(true);

    expect(outageResponse.status).toBe(503);
    await server.http.get('/health').expect(200, { status: 'ok' });
  });
});

describe('migration', () => {
  it('keeps all data when run again', async ({ device, database }) => {
    const change = createChange('TeamMatch');
    await device.pushChanges([change]);

    await migrateDatabase(database.url, logger);

    expect(await device.pullChanges()).toEqual([change]);
  });
});

describe('cleanup', () => {
  it('deletes expired codes, tokens, sessions and counters', async ({ server, database }) => {
    await server.signIn();
    await database.runQuery(`
      update sign_in_codes set expires_at = now();
      update refresh_tokens set expires_at = now();
      update rate_limits set expire = 1;
    `);

    await runCleanup(database.url);

    for (const tableName of ['sign_in_codes', 'refresh_tokens', 'sessions', 'rate_limits']) {
      expect(await database.runQuery(`select * from ${tableName}`)).toEqual([]);
    }
  });

  it('keeps unexpired rows and old tombstones', async ({ device, database }) => {
    await device.pushChanges([
      createChange('Match', { deleted: true, updatedAt: '1999-01-01T00:00:00Z' }),
    ]);
    const dumpBefore = await database.dumpAllRows();

    await runCleanup(database.url);

    expect(await database.dumpAllRows()).toBe(dumpBefore);
  });
});

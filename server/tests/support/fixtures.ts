import { pino } from 'pino';
import { test, vi } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/database/migrator.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpTransport } from '../../src/mail/transport.js';
import { startServer, type RunningServer } from '../../src/server.js';
import { createApiClient, type ApiClient, type Device } from './apiClient.js';
import { defineTestDatabase, type TestDatabase } from './database.js';
import { TEST_ENVIRONMENT } from './environment.js';
import { startSmtpListener, type SmtpListener } from './smtpListener.js';

export const POLL_OPTIONS = { timeout: 120_000 };

export async function waitForBlockedQueries(
  database: TestDatabase,
  queryCount: number,
): Promise<void> {
  await vi.waitUntil(
    async () => (await database.countBlockedQueries()) >= queryCount,
    POLL_OPTIONS,
  );
}

type TestServer = ApiClient & { logLines: string[] };

interface Fixtures {
  database: TestDatabase;
  smtpListener: SmtpListener;
  /** Starts one more server instance on the same database. */
  startInstance: (environment?: NodeJS.ProcessEnv) => Promise<TestServer>;
  server: TestServer;
  /** Signed in to a new account. */
  device: Device;
}

export const it = test.extend<Fixtures>({
  database: [
    async ({}, use) => {
      const database = defineTestDatabase();
      await database.create();
      await migrateDatabase(database.url, pino({ level: 'silent' }));
      await use(database);
      await database.drop();
    },
    { scope: 'file' },
  ],
  smtpListener: async ({}, use) => {
    const smtpListener = await startSmtpListener();
    await use(smtpListener);
    await smtpListener.close();
  },
  startInstance: async ({ database, smtpListener }, use) => {
    const servers: RunningServer[] = [];
    await use(async (environment) => {
      const config = parseConfig({
        ...TEST_ENVIRONMENT,
        DATABASE_URL: database.url,
        SMTP_URL: smtpListener.url,
        ...environment,
      });
      const logLines: string[] = [];
      const server = await startServer({
        config,
        logger: createLogger({ write: (line) => logLines.push(line) }),
        mailTransport: createSmtpTransport(config.SMTP_URL),
      });
      servers.push(server);
      return { ...createApiClient(`http://127.0.0.1:${server.port}`, smtpListener), logLines };
    });
    await Promise.all(servers.map((server) => server.close()));
    await database.runQuery(
      'delete from accounts; delete from sign_in_codes; delete from rate_limits',
    );
  },
  server: async ({ startInstance }, use) => use(await startInstance()),
  device: async ({ server }, use) => use(await server.signIn()),
});

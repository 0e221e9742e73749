import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { deriveAccessTokenKey } from './auth/accessTokens.js';
import { connectDatabase } from './database/connection.js';
import { deleteExpiredRows } from './database/deleteExpiredRows.js';
import { assertMigrated } from './database/migrator.js';
import type { Dependencies } from './dependencies.js';
import { createRateLimits } from './rateLimits.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Above the usual 60 seconds of a proxy, which could otherwise reuse a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

type ServerOptions = Pick<Dependencies, 'config' | 'logger' | 'mailTransport'>;

export interface RunningServer {
  port: number;
  /** Stops listening, waits for the requests in progress and closes the database pool. */
  close(): Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearTimeout(timeout);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger } = options;
  const accessTokenKey = await deriveAccessTokenKey(config.AUTH_SECRET);
  const { pool, database } = await connectDatabase(config.DATABASE_URL, logger);
  const rateLimits = createRateLimits(pool, config.AUTH_SECRET);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({ ...options, accessTokenKey, database, pool, rateLimits }),
  );

  try {
    await assertMigrated(database);
    await once(httpServer.listen(config.PORT, config.LISTEN_HOST), 'listening');
  } catch (error) {
    await pool.end();
    throw error;
  }

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => {
      logger.error({ err: error }, 'deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);

  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, 'server listening');
  return {
    port,
    async close() {
      logger.info('server stopping');
      clearInterval(cleanupTimer);
      await closeHttpServer(httpServer);
      await pool.end();
    },
  };
}

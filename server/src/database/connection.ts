import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './tables.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 8000;

// SQLSTATE: connection exception, insufficient resources, shutdown, connections disallowed.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P|55000)/;
const SOCKET_ERROR_CODE_PATTERN = /^E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)/;
// pg gives these errors no code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Client has encountered)/;

export interface DatabaseConnection {
  pool: pg.Pool;
  database: Database;
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}

function createConnectionError(databaseUrl: string, cause: NodeJS.ErrnoException): Error {
  const redactedUrl = new URL(databaseUrl);
  redactedUrl.password = '';
  redactedUrl.searchParams.delete('password');
  const reason = cause.message || cause.code;
  return new Error(
    `Cannot connect to PostgreSQL at ${redactedUrl.href} (${reason}). Check that it is running and that DATABASE_URL is correct.`,
    { cause },
  );
}

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<DatabaseConnection> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // A dropped connection emits 'error' on its client, and also on the pool if it was idle.
  // Unhandled, either event ends the process. The pool replaces the connection by itself.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => logger.debug('idle database connection removed'));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(databaseUrl, error as NodeJS.ErrnoException);
  }
  return { pool, database: new Kysely({ dialect: new PostgresDialect({ pool }) }) };
}

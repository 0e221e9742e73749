import pg from 'pg';
import { pino } from 'pino';
import { connectDatabase } from '../src/database/connection.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/rallybook';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const silentLogger = pino({ level: 'silent' });

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

/** Runs the statement in the `postgres` database of the server that databaseUrl names. */
export async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const { pool } = await connectDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    silentLogger,
  );
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const { pool } = await connectDatabase(databaseUrl, silentLogger);
    await pool.end();
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    await runAdminStatement(databaseUrl, `create database ${getDatabaseIdentifier(databaseUrl)}`);
  }
}

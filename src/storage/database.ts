import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/services/types';

import { MIGRATIONS } from './migrations';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

export interface Database {
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` alone on the connection, outside a transaction. */
  runExclusive<Result>(operation: Operation<Result>): Promise<Result>;
}

/** The database was written by a later version of the app. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}; received ${schemaVersion}`);
  }
}

/**
 * A mutex serializes all access: a query that ran inside another caller's transaction on the
 * shared connection would be discarded by its rollback.
 */
function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    runExclusive: (operation) => mutex.runExclusive(() => operation(connection)),
    runTransaction: (operation) =>
      mutex.runExclusive(async () => {
        await connection.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await operation(connection);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has rolled back and ROLLBACK fails.
          await connection.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  // secure_delete overwrites deleted content, so a deleted note does not stay in free pages.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }

  const database = createDatabase(connection);
  if (schemaVersion < migrations.length) {
    await database.runTransaction(async () => {
      for (const migration of migrations.slice(schemaVersion)) {
        await connection.execAsync(migration);
      }
      // The next sync pulls everything, including the record types that the old schema skipped.
      await connection.execAsync("DELETE FROM sync_state WHERE key = 'cursor'");
      await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return database;
}

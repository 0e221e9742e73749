import type { SqlConnection } from '@/services/types';

import type { Database } from './database';
import type { PulledChanges } from './pulledChanges';
import { TABLE_NAMES, upsertChanges } from './recordTables';
import { upsertSyncState } from './syncState';

async function deleteSyncState(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM sync_state', []);
}

async function deleteAllRows(connection: SqlConnection): Promise<void> {
  for (const tableName of Object.values(TABLE_NAMES)) {
    await connection.runAsync(`DELETE FROM ${tableName}`, []);
  }
  await deleteSyncState(connection);
}

/** Prepares a merge: the next sync pushes every record to `subject` and pulls from the start. */
export function linkJournal(database: Database, subject: string): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const tableName of Object.values(TABLE_NAMES)) {
      await connection.runAsync(`UPDATE ${tableName} SET pending = 1 WHERE pending = 0`, []);
    }
    await deleteSyncState(connection);
    await upsertSyncState(connection, 'subject', subject);
  });
}

/** Keeps the records, as a journal that belongs to no account. */
export function unlinkJournal(database: Database): Promise<void> {
  return database.runTransaction(deleteSyncState);
}

/** Replaces every record with the downloaded journal of `subject`, in one transaction. */
export function replaceJournal(
  database: Database,
  subject: string,
  { changes, cursor }: PulledChanges,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    await deleteAllRows(connection);
    await upsertChanges(connection, changes, { pending: false });
    await upsertSyncState(connection, 'cursor', cursor);
    await upsertSyncState(connection, 'subject', subject);
  });
}

/** Leaves no tombstones, so that a later sync deletes nothing from the account. */
export async function eraseJournal(database: Database): Promise<void> {
  await database.runTransaction(deleteAllRows);
  // The write-ahead log still holds earlier versions of the erased pages.
  await database
    .runExclusive((connection) => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'))
    .catch((error: unknown) => console.error('Failed to truncate the write-ahead log', error));
}

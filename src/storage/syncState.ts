import type { SqlConnection } from '@/services/types';

import type { Database } from './database';

/** `subject` is the account that the cursor and the pending flags refer to. It outlives sign-out. */
type SyncStateKey = 'cursor' | 'subject';

export async function readSyncState(
  database: Database,
  key: SyncStateKey,
): Promise<string | undefined> {
  const [row] = await database.runExclusive((connection) =>
    connection.getAllAsync<{ value: string }>('SELECT value FROM sync_state WHERE key = ?', [key]),
  );
  return row?.value;
}

export async function upsertSyncState(
  connection: SqlConnection,
  key: SyncStateKey,
  value: string,
): Promise<void> {
  await connection.runAsync('INSERT OR REPLACE INTO sync_state VALUES (?, ?)', [key, value]);
}

import type { Change, RecordType } from '@/domain/records';
import type { SqlConnection } from '@/services/types';

import type { Database } from './database';
import { TABLE_NAMES, upsertChanges, type RecordRow } from './recordTables';
import { upsertSyncState } from './syncState';

/** Changes from the server, with the cursor that follows them. */
export interface PulledChanges {
  changes: Change[];
  cursor: string;
}

/** Drops the changes to pending records, and those that only echo this phone's own push. */
async function selectApplicableChanges(
  connection: SqlConnection,
  type: RecordType,
  changes: readonly Change[],
): Promise<Change[]> {
  const changesOfType = changes.filter((change) => change.type === type);
  const rows = await connection.getAllAsync<RecordRow & { id: string; pending: number }>(
    `SELECT id, pending, record FROM ${TABLE_NAMES[type]}
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(changesOfType.map(({ record }) => record.id))],
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return changesOfType.filter(({ record }) => {
    const row = rowsById.get(record.id);
    return !row || (row.pending === 0 && row.record !== JSON.stringify(record));
  });
}

/** Commits a page together with its cursor, and returns the changes that were written. */
export function storePulledChanges(
  database: Database,
  { changes, cursor }: PulledChanges,
): Promise<Change[]> {
  return database.runTransaction(async (connection) => {
    const applicableChanges: Change[] = [];
    for (const type of new Set(changes.map((change) => change.type))) {
      applicableChanges.push(...(await selectApplicableChanges(connection, type, changes)));
    }
    await upsertChanges(connection, applicableChanges, { pending: false });
    await upsertSyncState(connection, 'cursor', cursor);
    return applicableChanges;
  });
}

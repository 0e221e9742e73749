import { applyChanges, EMPTY_JOURNAL, type Journal } from '@/domain/journal';
import type { Change, Edit } from '@/domain/records';
import { getEditedId, getNextUpdatedAt, toChange } from '@/domain/versions';

import type { Database } from './database';
import { selectLiveRecords, TABLE_NAMES, upsertChanges } from './recordTables';

export async function loadJournal(database: Database): Promise<Journal> {
  return applyChanges(EMPTY_JOURNAL, await database.runExclusive(selectLiveRecords));
}

/** Writes `edits` in one transaction, marks them pending and returns the stored versions. */
export function writeEdits(
  database: Database,
  edits: readonly Edit[],
  nowMs: number,
): Promise<Change[]> {
  return database.runTransaction(async (connection) => {
    const changes: Change[] = [];
    for (const edit of edits) {
      const [previous] = await connection.getAllAsync<{ updated_at: string }>(
        `SELECT updated_at FROM ${TABLE_NAMES[edit.type]} WHERE id = ?`,
        [getEditedId(edit)],
      );
      changes.push(toChange(edit, getNextUpdatedAt(previous?.updated_at, nowMs)));
    }
    await upsertChanges(connection, changes, { pending: true });
    return changes;
  });
}

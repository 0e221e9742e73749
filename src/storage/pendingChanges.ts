import { RECORD_TYPES, type Change } from '@/domain/records';

import type { Database } from './database';
import { parseRow, TABLE_NAMES, type RecordRow } from './recordTables';

export interface PendingBatch {
  changes: Change[];
  /** The size of the records as UTF-8 JSON. */
  byteCount: number;
}

interface BatchOptions {
  /** The last change of the previous batch. Starting after it passes over rejected changes. */
  after: Change | undefined;
  maxChangeCount: number;
  /** A record above this size forms a batch of its own. */
  maxByteCount: number;
}

export async function countPendingChanges(database: Database): Promise<number> {
  const tableCounts = Object.values(TABLE_NAMES).map(
    (tableName) => `(SELECT count(*) FROM ${tableName} WHERE pending = 1)`,
  );
  const [row] = await database.runExclusive((connection) =>
    connection.getAllAsync<{ total: number }>(`SELECT ${tableCounts.join(' + ')} AS total`, []),
  );
  return row?.total ?? 0;
}

/** Reads pending changes in order of type and id. The batch is empty when none is left. */
export function readPendingBatch(
  database: Database,
  { after, maxChangeCount, maxByteCount }: BatchOptions,
): Promise<PendingBatch> {
  return database.runExclusive(async (connection) => {
    const batch: PendingBatch = { changes: [], byteCount: 0 };
    for (const type of RECORD_TYPES.slice(after ? RECORD_TYPES.indexOf(after.type) : 0)) {
      const rows = await connection.getAllAsync<RecordRow & { byteCount: number }>(
        `SELECT record, length(CAST(record AS BLOB)) AS byteCount FROM ${TABLE_NAMES[type]}
         WHERE pending = 1 AND id > ? ORDER BY id LIMIT ?`,
        [type === after?.type ? after.record.id : '', maxChangeCount - batch.changes.length],
      );
      for (const row of rows) {
        if (batch.changes.length > 0 && batch.byteCount + row.byteCount > maxByteCount) {
          return batch;
        }
        batch.changes.push(parseRow(type, row));
        batch.byteCount += row.byteCount;
      }
    }
    return batch;
  });
}

/** A record that was edited since it was sent has another `updatedAt`, and stays pending. */
export function clearPendingFlags(
  database: Database,
  acceptedChanges: readonly Change[],
): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const type of new Set(acceptedChanges.map((change) => change.type))) {
      const sentVersions = acceptedChanges
        .filter((change) => change.type === type)
        .map(({ record }) => [record.id, record.updatedAt]);
      await connection.runAsync(
        `UPDATE ${TABLE_NAMES[type]} SET pending = 0
         WHERE (id, updated_at) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
        [JSON.stringify(sentVersions)],
      );
    }
  });
}

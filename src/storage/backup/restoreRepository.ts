import {
  listRestoreChanges,
  planRestore,
  type RestoreOptions,
  type RestorePlan,
  type StoredVersion,
  type StoredVersions,
} from '@/domain/backup/restorePlan';
import { getRecordKey, RECORD_TYPES, type Change, type JournalEntry } from '@/domain/records';
import type { SqlConnection } from '@/services/types';

import type { Database } from '../database';
import { TABLE_NAMES, upsertChanges } from '../recordTables';
import { forEachBatch, type ProgressListener } from './batches';

interface VersionRow {
  id: string;
  updatedAt: string;
  deleted: 0 | 1;
}

async function selectStoredVersions(connection: SqlConnection): Promise<StoredVersions> {
  const versions = new Map<string, StoredVersion>();
  for (const type of RECORD_TYPES) {
    const rows = await connection.getAllAsync<VersionRow>(
      `SELECT id, updated_at AS updatedAt, deleted FROM ${TABLE_NAMES[type]}`,
      [],
    );
    for (const { id, updatedAt, deleted } of rows) {
      versions.set(getRecordKey(type, id), { updatedAt, deleted: deleted === 1 });
    }
  }
  return versions;
}

export async function previewRestore(
  database: Database,
  entries: readonly JournalEntry[],
): Promise<RestorePlan> {
  return planRestore(entries, await database.runExclusive(selectStoredVersions));
}

/**
 * Merges `entries` in one transaction, marks the written rows pending and returns them. It compares
 * the versions again, because sync may have written since the preview.
 */
export function restoreEntries(
  database: Database,
  entries: readonly JournalEntry[],
  options: RestoreOptions,
  onProgress?: ProgressListener,
): Promise<Change[]> {
  return database.runTransaction(async (connection) => {
    const changes = listRestoreChanges(entries, await selectStoredVersions(connection), options);
    await forEachBatch(
      changes,
      (batch) => upsertChanges(connection, batch, { pending: true }),
      onProgress,
    );
    return changes;
  });
}

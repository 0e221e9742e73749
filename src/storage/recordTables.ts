import { RECORD_TYPES, type Change, type RecordType } from '@/domain/records';
import { fillComputedFields } from '@/domain/scoring/computedFields';
import type { SqlConnection } from '@/services/types';

export const TABLE_NAMES: Readonly<Record<RecordType, string>> = {
  Player: 'players',
  Tournament: 'tournaments',
  Category: 'categories',
  Match: 'matches',
  TeamMatch: 'team_matches',
  Practice: 'practices',
  PlannedEvent: 'planned_events',
  Goal: 'goals',
};

/** Each statement is a round trip to native code, so bulk writes bind many rows at once. */
const ROWS_PER_STATEMENT = 200;

export interface RecordRow {
  record: string;
}

export function parseRow(type: RecordType, row: RecordRow): Change {
  return fillComputedFields({ type, record: JSON.parse(row.record) });
}

export async function selectLiveRecords(connection: SqlConnection): Promise<Change[]> {
  const changes: Change[] = [];
  for (const type of RECORD_TYPES) {
    const rows = await connection.getAllAsync<RecordRow>(
      `SELECT record FROM ${TABLE_NAMES[type]} WHERE deleted = 0`,
      [],
    );
    for (const row of rows) {
      changes.push(parseRow(type, row));
    }
  }
  return changes;
}

/** Inserts or replaces one row for each change. `pending` marks the rows for the next push. */
export async function upsertChanges(
  connection: SqlConnection,
  changes: readonly Change[],
  { pending }: { pending: boolean },
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const records = changes.filter((change) => change.type === type).map(({ record }) => record);
    for (let offset = 0; offset < records.length; offset += ROWS_PER_STATEMENT) {
      const batch = records.slice(offset, offset + ROWS_PER_STATEMENT);
      await connection.runAsync(
        `INSERT OR REPLACE INTO ${TABLE_NAMES[type]} (id, updated_at, deleted, pending, record)
         VALUES ${batch.map(() => '(?, ?, ?, ?, ?)').join(', ')}`,
        batch.flatMap((record) => [
          record.id,
          record.updatedAt,
          Number(record.deleted),
          Number(pending),
          JSON.stringify(record),
        ]),
      );
    }
  }
}

import { sql } from 'kysely';
import { TABLE_BY_RECORD_TYPE, type Database } from '../database/tables.js';
import { InvalidTokenError } from '../http/errors.js';
import { recordTypeSchema, type RecordType } from '../schemas/records.js';
import type { ValidChange } from './validateChanges.js';

function collapseDuplicates(changes: ValidChange[]): ValidChange[] {
  const newestByKey = new Map<string, ValidChange>();
  for (const change of changes) {
    // PostgreSQL compares UUIDs without case.
    const key = `${change.type}:${change.id.toLowerCase()}`;
    const newest = newestByKey.get(key);
    if (!newest || change.updatedAtMs > newest.updatedAtMs) {
      newestByKey.set(key, change);
    }
  }
  return [...newestByKey.values()];
}

/**
 * Reserves one millisecond for each change and returns the time just before that range. The
 * account row stays locked until commit, so ranges become visible in order and no cursor passes
 * an uncommitted change.
 */
async function reserveChangeTimes(
  transaction: Database,
  accountId: string,
  changeCount: number,
): Promise<number> {
  const account = await transaction
    .updateTable('accounts')
    .set({
      last_changed_at: sql`greatest(last_changed_at, clock_timestamp()) + ${changeCount} * interval '1 ms'`,
    })
    .where('id', '=', accountId)
    .returning('last_changed_at')
    .executeTakeFirstOrThrow(() => new InvalidTokenError());
  return account.last_changed_at.getTime() - changeCount;
}

/** A losing write keeps the stored record but advances changed_at, so its sender pulls the winner. */
async function upsertRecords(
  transaction: Database,
  accountId: string,
  type: RecordType,
  changes: ValidChange[],
  baseTimeMs: number,
): Promise<void> {
  const isNewer = sql`excluded.updated_at > stored.updated_at`;
  await sql`
    insert into ${sql.table(TABLE_BY_RECORD_TYPE[type])} as stored
      (account_id, id, updated_at, changed_at, deleted, record)
    select
      ${accountId}, id, to_timestamp(updated_at_ms / 1000),
      ${new Date(baseTimeMs)}::timestamptz + ordinal * interval '1 ms', deleted, record
    from rows from (
      unnest(${changes.map((change) => change.id)}::uuid[]),
      unnest(${changes.map((change) => change.updatedAtMs)}::float8[]),
      unnest(${changes.map((change) => change.deleted)}::boolean[]),
      json_array_elements(${`[${changes.map((change) => change.recordJson).join(',')}]`})
    ) with ordinality as incoming (id, updated_at_ms, deleted, record, ordinal)
    on conflict (account_id, id) do update set
      changed_at = excluded.changed_at,
      updated_at = greatest(excluded.updated_at, stored.updated_at),
      deleted = case when ${isNewer} then excluded.deleted else stored.deleted end,
      record = case when ${isNewer} then excluded.record else stored.record end
  `.execute(transaction);
}

export async function storeChanges(
  database: Database,
  accountId: string,
  changes: ValidChange[],
): Promise<void> {
  const uniqueChanges = collapseDuplicates(changes);
  if (uniqueChanges.length === 0) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    let baseTimeMs = await reserveChangeTimes(transaction, accountId, uniqueChanges.length);
    for (const type of recordTypeSchema.options) {
      const changesOfType = uniqueChanges.filter((change) => change.type === type);
      if (changesOfType.length > 0) {
        await upsertRecords(transaction, accountId, type, changesOfType, baseTimeMs);
        baseTimeMs += changesOfType.length;
      }
    }
  });
}

import type { Pool } from 'pg';
import { TABLE_BY_RECORD_TYPE } from '../database/tables.js';
import { InvalidTokenError } from '../http/errors.js';
import type { ValidChange } from './validateChanges.js';

const IS_NEWER_SQL = 'excluded.updated_at > stored.updated_at';

// A losing write keeps the stored record but advances changed_at, so its sender pulls the winner.
const UPSERT_QUERIES = Object.entries(TABLE_BY_RECORD_TYPE).map(
  ([type, tableName]) => `upserted_${tableName} as (
    insert into ${tableName} as stored (account_id, id, updated_at, changed_at, deleted, record)
    select $1, id, updated_at, changed_at, deleted, record from incoming where type = '${type}'
    on conflict (account_id, id) do update set
      changed_at = excluded.changed_at,
      updated_at = greatest(excluded.updated_at, stored.updated_at),
      deleted = case when ${IS_NEWER_SQL} then excluded.deleted else stored.deleted end,
      record = case when ${IS_NEWER_SQL} then excluded.record else stored.record end
  )`,
);

// The update reserves one millisecond for each change. Every upsert reads its result, so it runs
// first. The account row stays locked until commit, so reserved ranges become visible in order and
// no cursor passes an uncommitted change.
const STORE_QUERY = `
  with account as (
    update accounts
    set last_changed_at = greatest(last_changed_at, clock_timestamp()) + $2::int * interval '1 ms'
    where id = $1
    returning last_changed_at - $2::int * interval '1 ms' as base_time
  ),
  incoming as (
    select
      type, id, deleted, record,
      to_timestamp(updated_at_ms / 1000) as updated_at,
      base_time + ordinal * interval '1 ms' as changed_at
    from account, rows from (
      unnest($3::text[]), unnest($4::uuid[]), unnest($5::float8[]), unnest($6::boolean[]),
      json_array_elements($7)
    ) with ordinality as changes (type, id, updated_at_ms, deleted, record, ordinal)
  ),
  ${UPSERT_QUERIES.join(',')}
  select from account`;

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

export async function storeChanges(
  pool: Pool,
  accountId: string,
  changes: ValidChange[],
): Promise<void> {
  const uniqueChanges = collapseDuplicates(changes);
  const { rowCount } = await pool.query({
    name: 'store-changes',
    text: STORE_QUERY,
    values: [
      accountId,
      uniqueChanges.length,
      uniqueChanges.map((change) => change.type),
      uniqueChanges.map((change) => change.id),
      uniqueChanges.map((change) => change.updatedAtMs),
      uniqueChanges.map((change) => change.deleted),
      `[${uniqueChanges.map((change) => change.recordJson).join(',')}]`,
    ],
  });
  if (rowCount === 0) {
    // The account was deleted after the request was authenticated.
    throw new InvalidTokenError();
  }
}

import type { Pool } from 'pg';
import { TABLE_BY_RECORD_TYPE } from '../database/tables.js';
import { PULL_PAGE_SIZE } from '../limits.js';

/** Both columns are text, because parsing a value for each row would dominate the request. */
interface ChangeRow {
  change_json: string;
  changed_at_iso: string;
}

// One extra row reveals whether another page follows. The subquery hides the count from the
// planner, which then reads in index order. With a constant, it sorts the whole journal for each
// page whenever its statistics underestimate the account, as they do after a first sync.
const LIMIT_SQL = `limit (select ${PULL_PAGE_SIZE + 1})`;

const TABLE_QUERIES = Object.entries(TABLE_BY_RECORD_TYPE).map(
  ([type, tableName]) => `(
    select '${type}' as type, record, changed_at from ${tableName}
    where account_id = $1 and changed_at > $2
    order by changed_at ${LIMIT_SQL}
  )`,
);

// One statement reads every table from one snapshot, so the cursor never skips a change.
const PAGE_QUERY = `
  select
    '{"type":"' || type || '","record":' || record::text || '}' as change_json,
    to_char(changed_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as changed_at_iso
  from (${TABLE_QUERIES.join(' union all ')}) as changes
  order by changed_at ${LIMIT_SQL}`;

/** Returns a PullResponse as JSON text. Stored records are valid JSON and are not parsed again. */
export async function readPage(
  pool: Pick<Pool, 'query'>,
  accountId: string,
  since: Date,
): Promise<string> {
  const { rows } = await pool.query<ChangeRow>({
    name: 'read-page',
    text: PAGE_QUERY,
    values: [accountId, since],
  });
  const pageRows = rows.slice(0, PULL_PAGE_SIZE);
  const changesJson = pageRows.map((row) => row.change_json).join(',');
  const nextSince = pageRows.at(-1)?.changed_at_iso ?? since.toISOString();
  const hasMore = rows.length > PULL_PAGE_SIZE;
  return `{"changes":[${changesJson}],"nextSince":"${nextSince}","hasMore":${hasMore}}`;
}

import { sql } from 'kysely';
import { TABLE_BY_RECORD_TYPE, type Database } from '../database/tables.js';
import { PULL_PAGE_SIZE } from '../limits.js';

interface ChangeRow {
  type: string;
  record_json: string;
  changed_at: Date;
}

/** One statement reads every table from one snapshot, so the cursor never skips a change. */
async function selectChanges(
  database: Database,
  accountId: string,
  since: Date,
  rowCount: number,
): Promise<ChangeRow[]> {
  const tableQueries = Object.entries(TABLE_BY_RECORD_TYPE).map(
    ([type, tableName]) => sql`(
      select ${sql.lit(type)} as type, record, changed_at
      from ${sql.table(tableName)}
      where account_id = ${accountId} and changed_at > ${since}
      order by changed_at limit ${rowCount}
    )`,
  );
  const { rows } = await sql<ChangeRow>`
    select type, record::text as record_json, changed_at
    from (${sql.join(tableQueries, sql` union all `)}) as changes
    order by changed_at limit ${rowCount}
  `.execute(database);
  return rows;
}

/** Returns a PullResponse as JSON text. Stored records are valid JSON and are not parsed again. */
export async function readPage(
  database: Database,
  accountId: string,
  since: Date,
): Promise<string> {
  const rows = await selectChanges(database, accountId, since, PULL_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, PULL_PAGE_SIZE);
  const changes = pageRows.map((row) => `{"type":"${row.type}","record":${row.record_json}}`);
  const nextSince = (pageRows.at(-1)?.changed_at ?? since).toISOString();
  const hasMore = rows.length > PULL_PAGE_SIZE;
  return `{"changes":[${changes.join(',')}],"nextSince":"${nextSince}","hasMore":${hasMore}}`;
}

import { randomUUID } from 'node:crypto';
import pg from 'pg';
import {
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
  runAdminStatement,
} from '../../dev/databaseAdmin.js';

export type TestDatabase = ReturnType<typeof defineTestDatabase>;

/** A uniquely named database on the PostgreSQL server of DATABASE_URL. */
export function defineTestDatabase() {
  const name = `rallybook_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);

  async function openClient(): Promise<pg.Client> {
    const client = new pg.Client({ connectionString: url, application_name: 'test-client' });
    await client.connect();
    return client;
  }

  async function runQuery<Row extends pg.QueryResultRow>(
    text: string,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const client = await openClient();
    try {
      return (await client.query<Row>(text, values)).rows;
    } finally {
      await client.end();
    }
  }

  return {
    url,
    openClient,
    runQuery,
    create: () => runAdminStatement(url, `create database ${name}`),
    drop: () => runAdminStatement(url, `drop database if exists ${name} with (force)`),
    setConnectionsAllowed: (isAllowed: boolean) =>
      runAdminStatement(url, `alter database ${name} allow_connections ${isAllowed}`),
    terminateServerConnections: () =>
      runAdminStatement(
        url,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = '${name}' and application_name <> 'test-client'`,
      ),

    /** Blocks every write to the table until release() is called. */
    async lockTable(tableName: string) {
      const client = await openClient();
      await client.query(`begin; lock table ${tableName} in exclusive mode`);
      return { release: () => client.end() };
    },

    async countBlockedQueries(): Promise<number> {
      const rows = await runQuery(
        `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`,
        [name],
      );
      return rows.length;
    },

    async dumpAllRows(): Promise<string> {
      return JSON.stringify(await runQuery(`select schema_to_xml('public', true, false, '')`));
    },
  };
}

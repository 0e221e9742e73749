import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection } from '@/services/types';

const sqlModule = initSqlJs();
const openDatabases: Database[] = [];

/** A fresh in-memory database on real SQLite. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const database = new (await sqlModule).Database();
  openDatabases.push(database);
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => database.run(source, params),
    getAllAsync: async <Row>(source: string, params: (string | number | null)[]) => {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(source, params);
      return values.map(
        (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
      );
    },
  };
}

/** sql.js runs out of file descriptors at about 1,300 open databases. */
export function closeMemoryConnections(): void {
  openDatabases.splice(0).forEach((database) => database.close());
}

import { Migrator, type Migration } from 'kysely';
import type { Logger } from 'pino';
import { connectDatabase } from './connection.js';
import * as accounts from './migrations/0001-accounts.js';
import * as records from './migrations/0002-records.js';
import type { Database } from './tables.js';

// Append only: deployed databases have already run the existing entries.
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-records': records,
};

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
}

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const { pool, database } = await connectDatabase(databaseUrl, logger);
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  await pool.end();
  if (error) {
    throw new Error(`Migration failed: ${(error as Error).message}`, { cause: error });
  }
  logger.info({ applied: results.map((result) => result.migrationName) }, 'database migrated');
}

export async function assertMigrated(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  const pendingNames = migrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
  if (pendingNames.length > 0) {
    throw new Error(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate".`);
  }
}

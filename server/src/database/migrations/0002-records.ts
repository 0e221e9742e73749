import { sql, type Kysely } from 'kysely';

// A migration never changes, so it lists its tables instead of importing the current set.
const TABLE_NAMES = [
  'practices',
  'matches',
  'team_matches',
  'players',
  'tournaments',
  'planned_events',
  'goals',
  'categories',
];

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    // The record is json because jsonb rejects NUL and lone surrogates.
    await sql`
      create table ${sql.table(tableName)} (
        account_id uuid not null references accounts on delete cascade,
        id uuid not null,
        updated_at timestamptz(3) not null,
        changed_at timestamptz(3) not null,
        deleted boolean not null,
        record json not null,
        primary key (account_id, id)
      );
      create index on ${sql.table(tableName)} (account_id, changed_at);
    `.execute(database);
  }
}

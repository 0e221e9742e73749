const VERSION_1_RECORD_TABLES = [
  'players',
  'tournaments',
  'categories',
  'matches',
  'team_matches',
  'practices',
  'planned_events',
  'goals',
].map(
  (table) => `
    CREATE TABLE ${table} (
      id TEXT PRIMARY KEY NOT NULL,
      updated_at TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      pending INTEGER NOT NULL,
      record TEXT NOT NULL
    );
    CREATE INDEX ${table}_pending ON ${table} (id) WHERE pending = 1;`,
);

/** Append-only: the migration at index `n` upgrades `PRAGMA user_version` from `n` to `n + 1`. */
export const MIGRATIONS: readonly string[] = [
  `${VERSION_1_RECORD_TABLES.join('')}
   CREATE TABLE sync_state (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`,
];

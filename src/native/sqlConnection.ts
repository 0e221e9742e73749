import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/types';

const DATABASE_NAME = 'rallybook.db';

/** Opens the database in `directory`, or in expo-sqlite's default directory. */
export function openSqlConnection(directory?: string): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_NAME, {}, directory);
}

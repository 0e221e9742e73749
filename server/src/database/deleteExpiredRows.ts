import { sql } from 'kysely';
import type { Database } from './tables.js';

export async function deleteExpiredRows(database: Database): Promise<void> {
  const now = sql<Date>`now()`;
  await database.deleteFrom('sign_in_codes').where('expires_at', '<', now).execute();
  await database.deleteFrom('refresh_tokens').where('expires_at', '<', now).execute();
  await database
    .deleteFrom('sessions')
    .where(sql<boolean>`not exists (select from refresh_tokens where session_id = sessions.id)`)
    .execute();
  await database.deleteFrom('rate_limits').where('expire', '<', String(Date.now())).execute();
}

import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/tables.js';

const REFRESH_TOKEN_BYTES = 32;
const REFRESH_TOKEN_LIFETIME_DAYS = 365;

/** One sign-in on one device. Its refresh tokens form one token family. */
export interface Session {
  id: string;
  accountId: string;
}

export interface SessionGrant {
  session: Session;
  refreshToken: string;
}

// The token has 256 random bits, so an unkeyed hash suffices and survives a new AUTH_SECRET.
function hashToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

async function issueRefreshToken(
  database: Database,
  session: Session,
  parentTokenHash: string | null,
): Promise<SessionGrant> {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await database
    .insertInto('refresh_tokens')
    .values({
      token_hash: hashToken(refreshToken),
      session_id: session.id,
      parent_token_hash: parentTokenHash,
      expires_at: sql`now() + make_interval(days => ${REFRESH_TOKEN_LIFETIME_DAYS})`,
    })
    .execute();
  return { session, refreshToken };
}

export async function createSession(database: Database, accountId: string): Promise<SessionGrant> {
  const { id } = await database
    .insertInto('sessions')
    .values({ account_id: accountId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueRefreshToken(database, { id, accountId }, null);
}

/**
 * The last used token stays valid until one of its successors is used, so a lost response signs
 * nobody out. Any other token of the family has been copied, and its use revokes the session.
 */
export function rotateRefreshToken(
  database: Database,
  refreshToken: string,
): Promise<SessionGrant | undefined> {
  const tokenHash = hashToken(refreshToken);
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('refresh_tokens')
      .innerJoin('sessions', 'sessions.id', 'session_id')
      .select(['id', 'account_id', 'last_used_token_hash', 'parent_token_hash'])
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', sql<Date>`now()`)
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!row) {
      return undefined;
    }

    const isRetry = row.last_used_token_hash === tokenHash;
    const isSuccessor = row.last_used_token_hash === row.parent_token_hash;
    if (!isRetry && !isSuccessor) {
      await transaction.deleteFrom('sessions').where('id', '=', row.id).execute();
      return undefined;
    }

    await transaction
      .updateTable('sessions')
      .set({ last_used_token_hash: tokenHash })
      .where('id', '=', row.id)
      .execute();
    return issueRefreshToken(transaction, { id: row.id, accountId: row.account_id }, tokenHash);
  });
}

export async function revokeSession(database: Database, refreshToken: string): Promise<void> {
  const sessionIdQuery = database
    .selectFrom('refresh_tokens')
    .select('session_id')
    .where('token_hash', '=', hashToken(refreshToken));
  await database.deleteFrom('sessions').where('id', '=', sessionIdQuery).execute();
}

export async function isSessionActive(database: Database, session: Session): Promise<boolean> {
  const row = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', session.id)
    .where('account_id', '=', session.accountId)
    .executeTakeFirst();
  return row !== undefined;
}

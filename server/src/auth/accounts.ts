import type { Database } from '../database/tables.js';
import { createSession, type SessionGrant } from './sessions.js';
import { consumeCode, deleteCode, type Credentials } from './signInCodes.js';

/** Returns undefined for an invalid code. Throwing would roll back the attempt count. */
export function signIn(
  database: Database,
  secret: string,
  credentials: Credentials,
): Promise<SessionGrant | undefined> {
  const { email } = credentials;
  return database.transaction().execute(async (transaction) => {
    if (!(await consumeCode(transaction, secret, credentials))) {
      return undefined;
    }
    // The no-op update makes the statement return the id of an existing account.
    const account = await transaction
      .insertInto('accounts')
      .values({ email })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return createSession(transaction, account.id);
  });
}

/** Foreign keys cascade the deletion to sessions, refresh tokens and records. */
export async function deleteAccount(
  database: Database,
  secret: string,
  accountId: string,
): Promise<void> {
  // Not one transaction: signIn locks the same two rows in the opposite order and would deadlock.
  const account = await database
    .deleteFrom('accounts')
    .where('id', '=', accountId)
    .returning('email')
    .executeTakeFirst();
  if (account) {
    await deleteCode(database, secret, account.email);
  }
}

import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/tables.js';
import { computeHmac } from '../hmac.js';

export const CODE_LIFETIME_MINUTES = 10;
const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;

export interface Credentials {
  email: string;
  code: string;
}

function hashCode(secret: string, { email, code }: Credentials): string {
  return computeHmac(secret, 'sign-in-code', `${email}:${code}`);
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces any earlier code of the address. */
export async function storeCode(
  database: Database,
  secret: string,
  credentials: Credentials,
): Promise<void> {
  const columns = {
    code_hash: hashCode(secret, credentials),
    attempt_count: 0,
    consumed: false,
    expires_at: sql<Date>`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
  };
  await database
    .insertInto('sign_in_codes')
    .values({ email_hash: computeHmac(secret, 'email', credentials.email), ...columns })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(columns))
    .execute();
}

/** One statement counts the attempt and consumes the code, so concurrent uses succeed once. */
export async function consumeCode(
  database: Database,
  secret: string,
  credentials: Credentials,
): Promise<boolean> {
  const row = await database
    .updateTable('sign_in_codes')
    .set({
      attempt_count: sql`attempt_count + 1`,
      consumed: sql`code_hash = ${hashCode(secret, credentials)}`,
    })
    .where('email_hash', '=', computeHmac(secret, 'email', credentials.email))
    .where('consumed', '=', false)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', sql<Date>`now()`)
    .returning('consumed')
    .executeTakeFirst();
  return row?.consumed ?? false;
}

export async function deleteCode(database: Database, secret: string, email: string): Promise<void> {
  await database
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', computeHmac(secret, 'email', email))
    .execute();
}

import type { Request } from 'express';
import type { Dependencies } from '../dependencies.js';
import { InvalidTokenError } from '../http/errors.js';
import { verifyAccessToken } from './accessTokens.js';
import { isSessionActive, type Session } from './sessions.js';

/** Also checks the database, so that sign-out and account deletion take effect at once. */
export async function authenticateRequest(
  { database, accessTokenKey }: Dependencies,
  request: Request,
): Promise<Session> {
  const accessToken = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = accessToken && (await verifyAccessToken(accessTokenKey, accessToken));
  if (!session || !(await isSessionActive(database, session))) {
    throw new InvalidTokenError();
  }
  return session;
}

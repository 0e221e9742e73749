import { subtle, type webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { computeHmac } from '../hmac.js';
import type { Session } from './sessions.js';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15 minutes';

export type AccessTokenKey = webcrypto.CryptoKey;

export function deriveAccessTokenKey(secret: string): Promise<AccessTokenKey> {
  const keyBytes = Buffer.from(computeHmac(secret, 'access-token-key'), 'base64url');
  return subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
}

export function signAccessToken(key: AccessTokenKey, session: Session): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.accountId)
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(key);
}

export async function verifyAccessToken(
  key: AccessTokenKey,
  accessToken: string,
): Promise<Session | undefined> {
  try {
    const { payload } = await jwtVerify<{ sid: string; sub: string }>(accessToken, key, {
      algorithms: [ALGORITHM],
    });
    return { id: payload.sid, accountId: payload.sub };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}

import { createHmac } from 'node:crypto';

type HmacPurpose = 'access-token-key' | 'email' | 'rate-limit' | 'sign-in-code';

/** The purpose separates the uses of one secret, so no digest is valid in another context. */
export function computeHmac(secret: string, purpose: HmacPurpose, value = ''): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}

import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { createSignInMessage } from '../mail/signInMessage.js';
import type { Language } from '../schemas/auth.js';
import { CODE_LIFETIME_MINUTES, generateCode, storeCode } from './signInCodes.js';

/**
 * A failed delivery is refunded, so a mail outage locks nobody out. Its code is therefore never
 * stored: that would allow guesses beyond the limit.
 */
export async function sendSignInCode(
  { config, database, mailTransport, rateLimits }: Dependencies,
  email: string,
  language: Language,
): Promise<void> {
  await rateLimits.codesPerEmail.consumeRequest(email);
  const code = generateCode();
  const message = createSignInMessage(language, code, CODE_LIFETIME_MINUTES);
  try {
    await mailTransport.sendMail({ from: config.MAIL_FROM, to: email, ...message });
  } catch (error) {
    await rateLimits.codesPerEmail.refundRequest(email);
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message.', {
      cause: error,
    });
  }
  await storeCode(database, config.AUTH_SECRET, { email, code });
}

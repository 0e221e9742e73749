import type { Credentials } from '@/api/authApi';
import { CODE_LENGTH } from '@/domain/account/credentials';
import { createStore } from 'zustand';

import { HttpError } from './HttpError';
import type { Mailbox } from './mailbox';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;
const RATE_WINDOW_MS = 60 * 60_000;
const MAX_CODES_PER_WINDOW = 5;

export interface FakeCodes {
  mailbox: Mailbox;
  issueCode: (email: string) => void;
  consumeCode: (credentials: Credentials) => void;
}

export function createFakeCodes(): FakeCodes {
  const mailbox: Mailbox = createStore(() => ({}));
  const codes = new Map<string, { code: string; expiresAtMs: number; attemptCount: number }>();
  const rateWindows = new Map<string, { endMs: number; codeCount: number }>();

  function countRequest(email: string): void {
    let rateWindow = rateWindows.get(email);
    if (!rateWindow || rateWindow.endMs <= Date.now()) {
      rateWindow = { endMs: Date.now() + RATE_WINDOW_MS, codeCount: 0 };
      rateWindows.set(email, rateWindow);
    }
    rateWindow.codeCount += 1;
    if (rateWindow.codeCount > MAX_CODES_PER_WINDOW) {
      const retryAfterSeconds = Math.ceil((rateWindow.endMs - Date.now()) / 1000);
      throw new HttpError(429, 'rate_limited', { 'retry-after': String(retryAfterSeconds) });
    }
  }

  return {
    mailbox,
    issueCode: (email) => {
      countRequest(email);
      const code = String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      codes.set(email, { code, expiresAtMs: Date.now() + CODE_LIFETIME_MS, attemptCount: 0 });
      mailbox.setState({ email, code });
    },
    consumeCode: ({ email, code }) => {
      const issued = codes.get(email);
      if (!issued || issued.expiresAtMs <= Date.now() || issued.attemptCount >= MAX_ATTEMPT_COUNT) {
        throw new HttpError(401, 'invalid_code');
      }
      if (issued.code !== code) {
        issued.attemptCount += 1;
        throw new HttpError(401, 'invalid_code');
      }
      codes.delete(email);
    },
  };
}

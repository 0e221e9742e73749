import { parseEmail } from '@/domain/account/credentials';

import { createFakeAccounts } from './fakeAccounts';
import type { FakeCodes } from './fakeCodes';
import { countBytes } from './fakeJournal';
import { HttpError } from './HttpError';

const MAX_PUSH_BODY_BYTES = 2 * 1024 * 1024;
const MAX_PUSH_CHANGE_COUNT = 500;

interface FakeRequest {
  bodyJson: string;
  query: { since?: string };
  accessToken: string;
}

/** Keyed by method and path. A handler returns the response body, or nothing for a 204. */
type Routes = Record<string, (request: FakeRequest) => object | void>;

function readEmail(bodyJson: string): string {
  const email = parseEmail(JSON.parse(bodyJson).email);
  if (email === undefined) {
    throw new HttpError(400, 'invalid_email');
  }
  return email;
}

export function createFakeRoutes(codes: FakeCodes): Routes {
  const accounts = createFakeAccounts();
  return {
    'POST /auth/request-code': ({ bodyJson }) => codes.issueCode(readEmail(bodyJson)),
    'POST /auth/verify': ({ bodyJson }) => {
      const email = readEmail(bodyJson);
      codes.consumeCode({ email, code: JSON.parse(bodyJson).code });
      return accounts.createSession(email);
    },
    'POST /auth/refresh': ({ bodyJson }) =>
      accounts.rotateTokens(JSON.parse(bodyJson).refreshToken),
    'POST /auth/sign-out': ({ bodyJson }) =>
      accounts.revokeSession(JSON.parse(bodyJson).refreshToken),
    'DELETE /account': ({ accessToken }) =>
      accounts.deleteAccount(accounts.findAccount(accessToken)),
    'POST /sync/push': ({ accessToken, bodyJson }) => {
      const { journal } = accounts.findAccount(accessToken);
      if (countBytes(bodyJson) > MAX_PUSH_BODY_BYTES) {
        throw new HttpError(413, 'payload_too_large');
      }
      const { changes } = JSON.parse(bodyJson);
      if (changes.length > MAX_PUSH_CHANGE_COUNT) {
        throw new HttpError(400, 'invalid_request');
      }
      return journal.pushChanges(changes);
    },
    'GET /sync/pull': ({ accessToken, query }) =>
      accounts.findAccount(accessToken).journal.pullPage(query.since),
  };
}

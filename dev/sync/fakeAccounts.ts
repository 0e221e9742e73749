import type { TokenResponse } from '@/api/authApi';
import { v4 as createUuid } from 'uuid';

import { createFakeJournal, type FakeJournal } from './fakeJournal';
import { HttpError } from './HttpError';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

interface Account {
  subject: string;
  email: string;
  journal: FakeJournal;
}

interface Session {
  account: Account;
  isRevoked: boolean;
  lastUsedToken?: string;
}

export interface FakeAccounts {
  createSession: (email: string) => TokenResponse;
  rotateTokens: (refreshToken: string) => TokenResponse;
  revokeSession: (refreshToken: string) => void;
  findAccount: (accessToken: string) => Account;
  deleteAccount: (account: Account) => void;
}

export function createFakeAccounts(): FakeAccounts {
  const accountsByEmail = new Map<string, Account>();
  const accessTokens = new Map<string, { session: Session; expiresAtMs: number }>();
  const refreshTokens = new Map<string, { session: Session; parentToken?: string }>();

  function isActive({ account, isRevoked }: Session): boolean {
    return !isRevoked && accountsByEmail.get(account.email) === account;
  }

  function issueTokens(session: Session, parentToken?: string): TokenResponse {
    const accessToken = createUuid();
    const refreshToken = createUuid();
    accessTokens.set(accessToken, { session, expiresAtMs: Date.now() + ACCESS_TOKEN_LIFETIME_MS });
    refreshTokens.set(refreshToken, { session, parentToken });
    return { accessToken, refreshToken, subject: session.account.subject };
  }

  return {
    createSession: (email) => {
      const account = accountsByEmail.get(email) ?? {
        subject: createUuid(),
        email,
        journal: createFakeJournal(),
      };
      accountsByEmail.set(email, account);
      return issueTokens({ account, isRevoked: false });
    },
    rotateTokens: (refreshToken) => {
      const { session, parentToken } = refreshTokens.get(refreshToken) ?? {};
      if (!session || !isActive(session)) {
        throw new HttpError(401, 'invalid_token');
      }
      if (session.lastUsedToken !== refreshToken && session.lastUsedToken !== parentToken) {
        session.isRevoked = true;
        throw new HttpError(401, 'invalid_token');
      }
      session.lastUsedToken = refreshToken;
      return issueTokens(session, refreshToken);
    },
    revokeSession: (refreshToken) => {
      const session = refreshTokens.get(refreshToken)?.session;
      if (session) {
        session.isRevoked = true;
      }
    },
    findAccount: (accessToken) => {
      const grant = accessTokens.get(accessToken);
      if (!grant || grant.expiresAtMs <= Date.now() || !isActive(grant.session)) {
        throw new HttpError(401, 'invalid_token');
      }
      return grant.session.account;
    },
    deleteAccount: ({ email }) => void accountsByEmail.delete(email),
  };
}

import { createAccountApi } from '@/api/accountApi';
import { ApiError, hasErrorCode } from '@/api/ApiError';
import { createAuthApi, type Credentials } from '@/api/authApi';
import { countRecords } from '@/domain/journal';
import type { Tokens, TokenStorage } from '@/services/types';
import { linkJournal, replaceJournal } from '@/storage/journalOwnership';
import { readSyncState } from '@/storage/syncState';

import { downloadJournal, type CloudJournal } from './pull';
import { endSession, revokeInBackground } from './session';
import type { SyncRunner } from './syncRunner';
import { getTransferLimits } from './transferLimits';
import type { SyncDependencies } from './types';

/** Why the user must choose between merging and keeping the cloud journal only. */
export type JournalConflict = 'firstSignIn' | 'otherAccount';

/** A verified code. Nothing is stored or synced before `mergeJournals` or `keepCloudJournal`. */
export interface PendingSignIn {
  /** Without a conflict, the caller merges at once. */
  conflict: JournalConflict | undefined;
  mergeJournals: () => Promise<void>;
  downloadCloudJournal: (onProgress: (receivedCount: number) => void) => Promise<CloudJournal>;
  keepCloudJournal: (cloudJournal: CloudJournal) => Promise<void>;
}

async function findConflict(
  { database, journal }: SyncDependencies,
  subject: string,
): Promise<JournalConflict | undefined> {
  const lastSubject = await readSyncState(database, 'subject');
  if (lastSubject === undefined) {
    return countRecords(journal.getState().journal) > 0 ? 'firstSignIn' : undefined;
  }
  return lastSubject === subject ? undefined : 'otherAccount';
}

/** Aborting `signal` abandons the sign-in, unless it is already being stored. */
export async function startSignIn(
  dependencies: SyncDependencies,
  runner: SyncRunner,
  credentials: Credentials,
  signal?: AbortSignal,
): Promise<PendingSignIn> {
  const { services, database, settings, journal } = dependencies;
  const { subject, ...issuedTokens } = await createAuthApi(services, signal).verifyCode(
    credentials,
  );
  let tokens: Tokens | undefined = issuedTokens;
  let isStored = false;
  let timeoutCount = 0;

  const memoryTokenStorage: TokenStorage = {
    loadTokens: async () => tokens,
    saveTokens: async (refreshedTokens) => {
      tokens = refreshedTokens;
    },
    clearTokens: async () => {
      tokens = undefined;
    },
  };
  const api = createAccountApi(services, memoryTokenStorage, signal);

  signal?.addEventListener('abort', () => {
    if (tokens && !isStored) {
      revokeInBackground(services, tokens);
    }
  });

  /** `discardIncompleteSession` relies on this order: database, keychain, settings. */
  function storeSession(updateDatabase: () => Promise<void>): Promise<void> {
    isStored = true;
    return runner.interruptSync(async () => {
      if (!tokens) {
        throw new ApiError('invalid_token');
      }
      await endSession(dependencies);
      await updateDatabase();
      await services.tokenStorage.saveTokens(tokens);
      runner.status.setState({ failure: undefined });
      settings.setState({ syncEnabled: true, userSubject: subject, userEmail: credentials.email });
    });
  }

  return {
    conflict: await findConflict(dependencies, subject),
    mergeJournals: () => storeSession(() => linkJournal(database, subject)),
    downloadCloudJournal: async (onProgress) => {
      try {
        const timeoutMs = getTransferLimits(timeoutCount).pullTimeoutMs;
        return await downloadJournal(api, { timeoutMs, onProgress });
      } catch (error) {
        if (hasErrorCode(error, 'timeout')) {
          timeoutCount += 1;
        }
        throw error;
      }
    },
    keepCloudJournal: (cloudJournal) =>
      storeSession(async () => {
        await replaceJournal(database, subject, cloudJournal);
        await journal.getState().reloadJournal();
      }),
  };
}

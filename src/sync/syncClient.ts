import { createAccountApi } from '@/api/accountApi';
import { createAuthApi, type CodeRequest, type Credentials } from '@/api/authApi';
import { eraseJournal, unlinkJournal } from '@/storage/journalOwnership';

import { discardIncompleteSession, endSession } from './session';
import { startSignIn, type PendingSignIn } from './signIn';
import { createSyncRunner, type SyncRunner } from './syncRunner';
import type { SyncDependencies } from './types';

export interface SyncClient extends Omit<SyncRunner, 'interruptSync'> {
  /** Call once at launch, before anything else. Syncs if sync is on. */
  resumeSession: () => Promise<void>;
  requestCode: (request: CodeRequest) => Promise<void>;
  verifyCode: (credentials: Credentials, signal?: AbortSignal) => Promise<PendingSignIn>;
  /** Turning sync on resolves after its first attempt. */
  setSyncEnabled: (isEnabled: boolean) => Promise<void>;
  /** Keeps the journal and its pending changes. */
  signOut: () => Promise<void>;
  /** Erases the cloud copy, signs out and keeps this phone's journal. */
  deleteAccount: () => Promise<void>;
  /** Erases this phone's journal, signs out and keeps the cloud copy. */
  deleteLocalJournal: () => Promise<void>;
}

export function createSyncClient(dependencies: SyncDependencies): SyncClient {
  const { services, database, settings, journal } = dependencies;
  const runner = createSyncRunner(dependencies);
  const { status, requestSync, interruptSync, refreshPendingCount } = runner;

  return {
    status,
    requestSync,
    refreshPendingCount,
    resumeSession: () => interruptSync(() => discardIncompleteSession(dependencies)),
    requestCode: (request) => createAuthApi(services).requestCode(request),
    verifyCode: (credentials, signal) => startSignIn(dependencies, runner, credentials, signal),
    setSyncEnabled: async (isEnabled) => {
      const isSignedIn = settings.getState().userSubject !== undefined;
      settings.setState({ syncEnabled: isEnabled && isSignedIn });
      await interruptSync(() => status.setState({ failure: undefined }));
      await requestSync();
    },
    signOut: () => interruptSync(() => endSession(dependencies)),
    deleteAccount: () =>
      interruptSync(async () => {
        await createAccountApi(services, services.tokenStorage).deleteAccount();
        await endSession(dependencies);
        await unlinkJournal(database);
      }),
    deleteLocalJournal: () =>
      interruptSync(async () => {
        await eraseJournal(database);
        await endSession(dependencies);
        await journal.getState().reloadJournal();
      }),
  };
}

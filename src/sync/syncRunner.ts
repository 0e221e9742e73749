import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { countPendingChanges } from '@/storage/pendingChanges';

import { exchangeChanges, type SyncProgress } from './exchangeChanges';
import { classifyError, type Failure } from './failures';
import { getTransferLimits } from './transferLimits';
import type { SyncDependencies } from './types';

export interface SyncStatus {
  isSyncing: boolean;
  progress?: SyncProgress;
  /** Kept current only while signed in. */
  pendingCount: number;
  /** Why the last attempt failed. It stays set during the next attempt. */
  failure?: Failure;
}

export interface SyncRunner {
  status: StoreApi<SyncStatus>;
  /** Resolves after a sync that started after this call. A failure goes to `status`. */
  requestSync: () => Promise<void>;
  /** Aborts the sync in progress, runs `operation` while none can start, then requests one. */
  interruptSync: (operation: () => void | Promise<void>) => Promise<void>;
  refreshPendingCount: () => Promise<void>;
}

/** One mutex orders every sync and every change of account, so that none of them overlap. */
export function createSyncRunner(dependencies: SyncDependencies): SyncRunner {
  const { database, settings } = dependencies;
  const status = createStore<SyncStatus>(() => ({ isSyncing: false, pendingCount: 0 }));
  const mutex = new Mutex();
  let abortController = new AbortController();
  let queuedSync: Promise<void> | undefined;
  let timeoutCount = 0;

  async function refreshPendingCount(): Promise<void> {
    if (settings.getState().userSubject === undefined) {
      return;
    }
    try {
      status.setState({ pendingCount: await countPendingChanges(database) });
    } catch (error) {
      console.error('Failed to count the pending changes', error);
    }
  }

  async function attemptSync(signal: AbortSignal): Promise<Failure | undefined> {
    try {
      const { rejectedCount } = await exchangeChanges(dependencies, {
        ...getTransferLimits(timeoutCount),
        signal,
        onProgress: (progress) => {
          status.setState({ progress });
          void refreshPendingCount();
        },
      });
      timeoutCount = 0;
      if (rejectedCount > 0) {
        return { reason: 'rejectedChanges' };
      }
      settings.setState({ lastSyncAt: new Date().toISOString() });
      return undefined;
    } catch (error) {
      const failure = signal.aborted ? undefined : classifyError(error);
      if (failure?.reason === 'timeout') {
        timeoutCount += 1;
      }
      return failure;
    }
  }

  async function runSync(signal: AbortSignal): Promise<void> {
    await refreshPendingCount();
    if (signal.aborted || !settings.getState().syncEnabled) {
      return;
    }
    status.setState({ isSyncing: true });
    const failure = await attemptSync(signal);
    await refreshPendingCount();
    status.setState({ isSyncing: false, progress: undefined, failure });
  }

  function requestSync(): Promise<void> {
    const { signal } = abortController;
    // Requests made during a sync share the one that follows it.
    queuedSync ??= mutex.runExclusive(() => {
      queuedSync = undefined;
      return runSync(signal);
    });
    return queuedSync;
  }

  async function interruptSync(operation: () => void | Promise<void>): Promise<void> {
    abortController.abort();
    abortController = new AbortController();
    try {
      await mutex.runExclusive(operation);
    } finally {
      void requestSync();
    }
  }

  return { status, requestSync, interruptSync, refreshPendingCount };
}

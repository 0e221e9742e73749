import { createAccountApi } from '@/api/accountApi';
import { countPendingChanges } from '@/storage/pendingChanges';
import { storePulledChanges } from '@/storage/pulledChanges';
import { readSyncState } from '@/storage/syncState';

import { pullPages } from './pull';
import { pushPendingChanges } from './push';
import type { TransferLimits } from './transferLimits';
import type { SyncDependencies } from './types';

/** The server does not report how many changes a pull has left. */
export type SyncProgress =
  | { phase: 'push'; sentCount: number; totalCount: number }
  | { phase: 'pull'; receivedCount: number };

interface ExchangeOptions extends TransferLimits {
  signal: AbortSignal;
  onProgress: (progress: SyncProgress) => void;
}

/** One sync: push, then pull. Each batch and page commits alone, so a later sync continues it. */
export async function exchangeChanges(
  { services, database, journal }: SyncDependencies,
  { maxPushBytes, pullTimeoutMs, signal, onProgress }: ExchangeOptions,
): Promise<{ rejectedCount: number }> {
  const api = createAccountApi(services, services.tokenStorage, signal);
  const pendingCount = await countPendingChanges(database);

  function reportSentCount(sentCount: number): void {
    // Edits made during the push can join its later batches.
    onProgress({ phase: 'push', sentCount, totalCount: Math.max(pendingCount, sentCount) });
  }

  reportSentCount(0);
  const pushResult = await pushPendingChanges(api, database, {
    maxByteCount: maxPushBytes,
    onProgress: reportSentCount,
  });
  await pullPages(api, {
    since: await readSyncState(database, 'cursor'),
    timeoutMs: pullTimeoutMs,
    onPage: async (page) => {
      const storedChanges = await storePulledChanges(database, page);
      if (storedChanges.length > 0) {
        journal.getState().applyCommittedChanges(storedChanges, 'remote');
      }
    },
    onProgress: (receivedCount) => onProgress({ phase: 'pull', receivedCount }),
  });
  return pushResult;
}

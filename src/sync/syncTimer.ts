import type { Failure, FailureReason } from './failures';
import type { SyncClient } from './syncClient';

const EDIT_DEBOUNCE_MS = 1500;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Repeating the same request cannot fix these. */
const PERMANENT_REASONS: readonly FailureReason[] = ['signInRequired', 'rejectedChanges'];

export interface SyncTimer {
  scheduleAfterEdit: () => void;
  stopTimer: () => void;
}

/** Exponential backoff. The jitter keeps phones from returning together after an outage. */
function getRetryDelayMs(retryCount: number, { retryAfterSeconds = 0 }: Failure): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs * (0.5 + Math.random() / 2), retryAfterSeconds * 1000);
}

/** Requests the delayed syncs: after an edit, and after a failed attempt. */
export function startSyncTimer({ status, requestSync }: SyncClient): SyncTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(requestSync, delayMs);
  }

  const unsubscribe = status.subscribe(({ isSyncing, failure }, previousStatus) => {
    const hasAttemptEnded = previousStatus.isSyncing && !isSyncing;
    if (!hasAttemptEnded) {
      return;
    }
    if (failure && !PERMANENT_REASONS.includes(failure.reason)) {
      scheduleSync(getRetryDelayMs(retryCount, failure));
      retryCount += 1;
    } else {
      retryCount = 0;
    }
  });

  return {
    scheduleAfterEdit: () => scheduleSync(EDIT_DEBOUNCE_MS),
    stopTimer: () => {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}

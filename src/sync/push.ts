import type { AccountApi } from '@/api/accountApi';
import type { Change } from '@/domain/records';
import type { Database } from '@/storage/database';
import { clearPendingFlags, readPendingBatch, type PendingBatch } from '@/storage/pendingChanges';

import { MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT } from './transferLimits';

interface PushOptions {
  maxByteCount: number;
  onProgress: (sentCount: number) => void;
}

/** Returns the changes that the server accepted. */
async function sendBatch(api: AccountApi, { changes, byteCount }: PendingBatch): Promise<Change[]> {
  // A single record far above the server's record limit. It could fail the whole request.
  if (byteCount > MAX_PUSH_BYTES) {
    return [];
  }
  // Indexes identify the changes, because records of two types can have the same id.
  const { rejected } = await api.pushChanges({ changes });
  const rejectedIndexes = new Set(rejected.map(({ index }) => index));
  return changes.filter((_change, index) => !rejectedIndexes.has(index));
}

/** Sends each pending change once. The rejected ones stay pending. */
export async function pushPendingChanges(
  api: AccountApi,
  database: Database,
  { maxByteCount, onProgress }: PushOptions,
): Promise<{ rejectedCount: number }> {
  const limits = { maxChangeCount: MAX_PUSH_CHANGE_COUNT, maxByteCount };
  let sentCount = 0;
  let acceptedCount = 0;
  let batch = await readPendingBatch(database, { ...limits, after: undefined });
  while (batch.changes.length > 0) {
    const acceptedChanges = await sendBatch(api, batch);
    await clearPendingFlags(database, acceptedChanges);
    sentCount += batch.changes.length;
    acceptedCount += acceptedChanges.length;
    onProgress(sentCount);
    batch = await readPendingBatch(database, { ...limits, after: batch.changes.at(-1) });
  }
  return { rejectedCount: sentCount - acceptedCount };
}

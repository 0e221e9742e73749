import type { AccountApi } from '@/api/accountApi';
import { getRecordKey, RECORD_TYPES, type Change } from '@/domain/records';
import { fillComputedFields } from '@/domain/scoring/computedFields';
import type { PulledChanges } from '@/storage/pulledChanges';

interface DownloadOptions {
  timeoutMs: number;
  /** Called after each page but the last. */
  onProgress: (receivedCount: number) => void;
}

interface PullOptions extends DownloadOptions {
  since: string | undefined;
  onPage: (page: PulledChanges) => void | Promise<void>;
}

export interface CloudJournal extends PulledChanges {
  /** Without tombstones. */
  recordCount: number;
}

/** Passes each page after `since` to `onPage`, and returns the last cursor. */
export async function pullPages(
  api: AccountApi,
  { since, timeoutMs, onPage, onProgress }: PullOptions,
): Promise<string> {
  let cursor = since;
  let receivedCount = 0;
  while (true) {
    const { changes, nextSince, hasMore } = await api.pullPage(cursor, timeoutMs);
    cursor = nextSince;
    // A later version can add record types. Its schema upgrade resets the cursor to fetch them.
    const knownChanges = changes.filter(({ type }) => RECORD_TYPES.includes(type));
    await onPage({ changes: knownChanges.map(fillComputedFields), cursor });
    if (!hasMore) {
      return cursor;
    }
    receivedCount += changes.length;
    onProgress(receivedCount);
  }
}

/** Reads the account's whole journal into memory, without touching the database. */
export async function downloadJournal(
  api: AccountApi,
  options: DownloadOptions,
): Promise<CloudJournal> {
  // A record that another phone edits during the download arrives twice.
  const changesByKey = new Map<string, Change>();
  const cursor = await pullPages(api, {
    ...options,
    since: undefined,
    onPage: (page) => {
      for (const change of page.changes) {
        changesByKey.set(getRecordKey(change.type, change.record.id), change);
      }
    },
  });
  const changes = [...changesByKey.values()];
  return { changes, cursor, recordCount: changes.filter(({ record }) => !record.deleted).length };
}

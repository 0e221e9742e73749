import type { PullResponse, PushResponse } from '@/api/accountApi';
import { getRecordKey, RECORD_TYPES, type Change } from '@/domain/records';
import { validate as isUuid } from 'uuid';

const PAGE_SIZE = 500;
const MAX_RECORD_BYTES = 64 * 1024;

/** The records of one account. */
export interface FakeJournal {
  pushChanges: (changes: Change[]) => PushResponse;
  pullPage: (since: string | undefined) => PullResponse;
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Checks the fields that all records have. The real server also checks each type's own. */
function isValidChange({ type, record }: Change): boolean {
  return (
    RECORD_TYPES.includes(type) &&
    isUuid(record.id) &&
    Date.parse(record.updatedAt) >= 0 &&
    countBytes(JSON.stringify(record)) <= MAX_RECORD_BYTES
  );
}

function stripTombstone(change: Change): Change {
  const { id, updatedAt, deleted } = change.record;
  return deleted ? { type: change.type, record: { id, updatedAt, deleted } } : change;
}

export function createFakeJournal(): FakeJournal {
  const rowsByKey = new Map<string, { change: Change; changedAtMs: number }>();
  let lastChangedAtMs = 0;

  function storeChange(change: Change): void {
    const key = getRecordKey(change.type, change.record.id);
    const stored = rowsByKey.get(key)?.change;
    const keepsStored =
      stored && Date.parse(stored.record.updatedAt) >= Date.parse(change.record.updatedAt);
    // A losing write also advances the time, so that its sender pulls the winner.
    lastChangedAtMs = Math.max(lastChangedAtMs, Date.now()) + 1;
    rowsByKey.set(key, {
      change: keepsStored ? stored : stripTombstone(change),
      changedAtMs: lastChangedAtMs,
    });
  }

  return {
    pushChanges: (changes) => {
      const response: PushResponse = { accepted: [], rejected: [] };
      for (const [index, change] of changes.entries()) {
        if (isValidChange(change)) {
          storeChange(change);
          response.accepted.push(change.record.id);
        } else {
          response.rejected.push({ index, reason: 'record: invalid type, id, updatedAt or size' });
        }
      }
      return response;
    },
    pullPage: (since) => {
      const sinceMs = since === undefined ? 0 : Date.parse(since);
      const rows = [...rowsByKey.values()]
        .filter(({ changedAtMs }) => changedAtMs > sinceMs)
        .sort((first, second) => first.changedAtMs - second.changedAtMs);
      const pageRows = rows.slice(0, PAGE_SIZE);
      return {
        changes: pageRows.map(({ change }) => change),
        nextSince: new Date(pageRows.at(-1)?.changedAtMs ?? sinceMs).toISOString(),
        hasMore: rows.length > PAGE_SIZE,
      };
    },
  };
}

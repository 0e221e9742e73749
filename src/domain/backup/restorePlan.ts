import { getRecordKey, type Change, type JournalEntry } from '../records';
import { getNextUpdatedAt, toChange } from '../versions';

/** The version of a record, or of its tombstone, that this phone holds. */
export interface StoredVersion {
  updatedAt: string;
  deleted: boolean;
}

/** Keyed by `getRecordKey`. */
export type StoredVersions = ReadonlyMap<string, StoredVersion>;

/** The entries of an export file, grouped by what a restore does with them. */
export interface RestorePlan {
  added: JournalEntry[];
  updated: JournalEntry[];
  /** Deleted since the file's version. They come back only if the user asks. */
  deleted: JournalEntry[];
  /** The phone has the same version or a newer one. */
  unchanged: JournalEntry[];
}

export interface RestoreOptions {
  includesDeleted: boolean;
  nowMs: number;
}

/** Compares instants, because timestamps with different UTC offsets do not sort as text. */
function isNewer(first: StoredVersion, second: StoredVersion): boolean {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}

function keepNewestEntries(entries: readonly JournalEntry[]): Map<string, JournalEntry> {
  const entriesByKey = new Map<string, JournalEntry>();
  for (const entry of entries) {
    const key = getRecordKey(entry.type, entry.record.id);
    const duplicate = entriesByKey.get(key);
    if (!duplicate || isNewer(entry.record, duplicate.record)) {
      entriesByKey.set(key, entry);
    }
  }
  return entriesByKey;
}

function classifyEntry(entry: JournalEntry, stored: StoredVersion | undefined): keyof RestorePlan {
  if (!stored) {
    return 'added';
  }
  if (isNewer(entry.record, stored)) {
    return stored.deleted ? 'added' : 'updated';
  }
  return stored.deleted ? 'deleted' : 'unchanged';
}

export function planRestore(
  entries: readonly JournalEntry[],
  storedVersions: StoredVersions,
): RestorePlan {
  const plan: RestorePlan = { added: [], updated: [], deleted: [], unchanged: [] };
  for (const [key, entry] of keepNewestEntries(entries)) {
    plan[classifyEntry(entry, storedVersions.get(key))].push(entry);
  }
  return plan;
}

/** A record that comes back is dated after its tombstone, so that the next sync keeps it. */
export function listRestoreChanges(
  entries: readonly JournalEntry[],
  storedVersions: StoredVersions,
  { includesDeleted, nowMs }: RestoreOptions,
): Change[] {
  const { added, updated, deleted } = planRestore(entries, storedVersions);
  const undeleted = (includesDeleted ? deleted : []).map((entry) => {
    const tombstone = storedVersions.get(getRecordKey(entry.type, entry.record.id));
    return toChange(entry, getNextUpdatedAt(tombstone?.updatedAt, nowMs));
  });
  return [...added, ...updated, ...undeleted];
}

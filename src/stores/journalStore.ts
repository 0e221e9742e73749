import { createStore, type StoreApi } from 'zustand';

import { applyChanges, type Journal } from '@/domain/journal';
import type { Change, Edit } from '@/domain/records';
import type { Database } from '@/storage/database';
import { loadJournal, writeEdits } from '@/storage/journalRepository';

export interface JournalState {
  journal: Journal;
  /** Increases with each write made on this phone, but not with pulled changes. */
  localWriteCount: number;
  /** Writes `edits` in one transaction. The journal changes only after it commits. */
  saveEdits: (edits: readonly Edit[]) => Promise<void>;
  /** Shows changes that are already committed to the database. */
  applyCommittedChanges: (changes: readonly Change[], origin: 'local' | 'remote') => void;
  reloadJournal: () => Promise<void>;
}

export type JournalStore = StoreApi<JournalState>;

export async function createJournalStore(database: Database): Promise<JournalStore> {
  const initialJournal = await loadJournal(database);
  return createStore<JournalState>((set, get) => ({
    journal: initialJournal,
    localWriteCount: 0,
    saveEdits: async (edits) => {
      const changes = await writeEdits(database, edits, Date.now());
      get().applyCommittedChanges(changes, 'local');
    },
    applyCommittedChanges: (changes, origin) =>
      set(({ journal, localWriteCount }) => ({
        journal: applyChanges(journal, changes),
        localWriteCount: origin === 'local' ? localWriteCount + 1 : localWriteCount,
      })),
    reloadJournal: async () => set({ journal: await loadJournal(database) }),
  }));
}

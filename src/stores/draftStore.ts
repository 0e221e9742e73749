import type { StoreApi } from 'zustand';

import type { MatchInput } from '@/domain/matchEntry/matchInput';
import type { KeyValueStorage } from '@/services/types';

import { createPersistedStore } from './createPersistedStore';

/** The open match form. Leaving the form clears it, so it outlives only a terminated process. */
export interface MatchDraft {
  /** Set when the form edits a saved match. */
  matchId?: string;
  input: MatchInput;
}

export type DraftStore = StoreApi<{ matchDraft?: MatchDraft }>;

export function createDraftStore(storage: KeyValueStorage): Promise<DraftStore> {
  return createPersistedStore({}, { storage, key: 'drafts', version: 1 });
}

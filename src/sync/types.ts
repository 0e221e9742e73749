import type { Journal } from '@/domain/journal';
import type { Change } from '@/domain/records';
import type { HttpSettings, Services } from '@/services/types';
import type { Database } from '@/storage/database';

export interface SyncSettings {
  /** True only while signed in. */
  syncEnabled: boolean;
  /** Set while signed in. */
  userSubject?: string;
  userEmail?: string;
  /** For display only. The cursor is in the database. */
  lastSyncAt?: string;
}

export interface SyncDependencies {
  services: HttpSettings & Pick<Services, 'tokenStorage'>;
  database: Database;
  settings: {
    getState: () => SyncSettings;
    setState: (changes: Partial<SyncSettings>) => void;
  };
  journal: {
    getState: () => {
      journal: Journal;
      applyCommittedChanges: (changes: readonly Change[], origin: 'remote') => void;
      reloadJournal: () => Promise<void>;
    };
  };
}

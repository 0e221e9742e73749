import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components/overlays/OverlayContext';
import type { JournalEntry } from '@/domain/records';
import { restoreEntries } from '@/storage/backup/restoreRepository';
import { useStores } from '@/stores/stores';

interface JournalRestore {
  restoreJournal: (options: { includesDeleted: boolean }) => Promise<void>;
  /** From 0 to 1 while the transaction runs. */
  progress: number | undefined;
  hasFailed: boolean;
}

export function useJournalRestore(
  entries: readonly JournalEntry[],
  onRestored: () => void,
): JournalRestore {
  const { t } = useTranslation();
  const { database, journal } = useStores();
  const { showSnackbar } = useOverlays();
  const [progress, setProgress] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);

  async function restoreJournal({ includesDeleted }: { includesDeleted: boolean }): Promise<void> {
    setHasFailed(false);
    setProgress(0);
    try {
      const options = { includesDeleted, nowMs: Date.now() };
      const changes = await restoreEntries(database, entries, options, setProgress);
      journal.getState().applyCommittedChanges(changes, 'local');
      showSnackbar(t('backup.restore.done', { count: changes.length }));
      onRestored();
    } catch (error) {
      console.error('Failed to restore the journal', error);
      setHasFailed(true);
    }
    setProgress(undefined);
  }

  return { restoreJournal, progress, hasFailed };
}

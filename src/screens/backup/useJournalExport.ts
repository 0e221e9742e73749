import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components/overlays/OverlayContext';
import { useServices } from '@/services/ServicesContext';
import { serializeJournal } from '@/storage/backup/serializeJournal';
import { useToday, useUpdateSettings } from '@/stores/hooks';
import { useStores } from '@/stores/stores';

interface JournalExport {
  /** Resolves to true when the file was shared. It shows a failure itself and never rejects. */
  exportJournal: () => Promise<boolean>;
  isExporting: boolean;
  /** From 0 to 1. */
  progress: number;
}

export function useJournalExport(): JournalExport {
  const { t } = useTranslation();
  const { files } = useServices();
  const journalStore = useStores().journal;
  const { showDialog } = useOverlays();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  const [progress, setProgress] = useState<number>();

  async function shareJournal(): Promise<boolean> {
    const json = await serializeJournal(journalStore.getState().journal, Date.now(), setProgress);
    const isShared = await files.shareJson(`rallybook-${today}.json`, json);
    if (isShared) {
      updateSettings({ lastExportDate: today });
    }
    return isShared;
  }

  async function exportJournal(): Promise<boolean> {
    setProgress(0);
    try {
      return await shareJournal().finally(() => setProgress(undefined));
    } catch (error) {
      console.error('Failed to export the journal', error);
      await showDialog({
        title: t('backup.export.failedTitle'),
        message: t('backup.export.failedMessage'),
        actions: [],
        dismissLabel: t('common.close'),
      });
      return false;
    }
  }

  return { exportJournal, isExporting: progress !== undefined, progress: progress ?? 0 };
}

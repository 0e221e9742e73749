import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components/overlays/OverlayContext';
import { countRecords } from '@/domain/journal';
import { useServices } from '@/services/ServicesContext';
import {
  exceedsRestoreLimits,
  MAX_BACKUP_MEGABYTES,
  MAX_BACKUP_RECORD_COUNT,
} from '@/storage/backup/backupFormat';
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

  function confirmOversizedExport(): Promise<true | undefined> {
    return showDialog({
      title: t('backup.export.oversizedTitle'),
      message: t('backup.export.oversizedMessage', {
        MAX_BACKUP_MEGABYTES,
        MAX_BACKUP_RECORD_COUNT,
      }),
      actions: [{ value: true, label: t('backup.export.oversizedAction') }],
    });
  }

  async function shareJournal(): Promise<boolean> {
    const { journal } = journalStore.getState();
    const json = await serializeJournal(journal, Date.now(), setProgress);
    if (exceedsRestoreLimits(json, countRecords(journal)) && !(await confirmOversizedExport())) {
      return false;
    }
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

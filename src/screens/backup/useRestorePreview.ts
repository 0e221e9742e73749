import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components/overlays/OverlayContext';
import type { RestorePlan } from '@/domain/backup/restorePlan';
import { useFormatters } from '@/i18n/FormattersContext';
import { useServices } from '@/services/ServicesContext';
import {
  BackupError,
  readBackup,
  type Backup,
  type BackupFailure,
} from '@/storage/backup/readBackup';
import { previewRestore } from '@/storage/backup/restoreRepository';
import { useStores } from '@/stores/stores';

import { describeFailure } from './describeFailure';

export interface RestorePreview extends Backup {
  plan: RestorePlan;
}

interface RestorePreviewState {
  /** Lets the user pick a file, and then sets `preview` or shows why the file is invalid. */
  chooseFile: () => Promise<void>;
  isBusy: boolean;
  /** From 0 to 1 while a picked file is being validated. */
  progress: number | undefined;
  preview: RestorePreview | undefined;
  closePreview: () => void;
}

function toFailure(error: unknown): BackupFailure {
  if (error instanceof BackupError) {
    return error.failure;
  }
  console.error('Failed to open the file to restore', error);
  return { code: 'unreadable' };
}

export function useRestorePreview(): RestorePreviewState {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { files } = useServices();
  const { database } = useStores();
  const { showDialog } = useOverlays();
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<number>();
  const [preview, setPreview] = useState<RestorePreview>();

  async function loadPreview(): Promise<RestorePreview | undefined> {
    const file = await files.pickFile();
    if (!file) {
      return undefined;
    }
    setProgress(0);
    const backup = await readBackup(file, setProgress);
    return { ...backup, plan: await previewRestore(database, backup.entries) };
  }

  async function chooseFile(): Promise<void> {
    setIsBusy(true);
    try {
      setPreview(await loadPreview());
    } catch (error) {
      void showDialog({
        ...describeFailure(t, formatters, toFailure(error)),
        actions: [],
        dismissLabel: t('common.close'),
      });
    }
    setIsBusy(false);
    setProgress(undefined);
  }

  return { chooseFile, isBusy, progress, preview, closePreview: () => setPreview(undefined) };
}

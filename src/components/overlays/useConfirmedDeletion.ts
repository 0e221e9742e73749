import { useTranslation } from 'react-i18next';

import type { Edit } from '@/domain/records';
import { useSaveEdits } from '@/stores/hooks';

import { useOverlays } from './OverlayContext';

export interface Deletion {
  title: string;
  message: string;
  /** The snackbar text once the deletion is stored. */
  deletedMessage: string;
  edits: readonly Edit[];
  /** Runs before the write, so a detail screen can close without showing its deleted state. */
  onConfirm?: () => void;
}

/** Returns a function that writes a deletion which the user confirmed, and reports the outcome. */
export function useDeletion(): (deletion: Omit<Deletion, 'title' | 'message'>) => Promise<void> {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const saveEdits = useSaveEdits();

  return async ({ deletedMessage, edits, onConfirm }) => {
    onConfirm?.();
    try {
      await saveEdits(edits);
      showSnackbar(deletedMessage);
    } catch (error) {
      console.error('Failed to write a deletion', error);
      showSnackbar(t('common.deleteFailed'));
    }
  };
}

/** Returns a function that asks for confirmation, writes the deletion and reports the outcome. */
export function useConfirmedDeletion(): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  const writeDeletion = useDeletion();

  return async ({ title, message, ...deletion }) => {
    const isConfirmed = await showDialog({
      title,
      message,
      actions: [{ value: true, label: t('common.delete'), variant: 'destructive' }],
    });
    if (isConfirmed) {
      await writeDeletion(deletion);
    }
  };
}

import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '../overlays/useConfirmedDeletion';

export function usePracticeDeletion(): (
  practiceId: string,
  onConfirm?: () => void,
) => Promise<void> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  return (practiceId, onConfirm) =>
    confirmDeletion({
      title: t('practice.deletion.title'),
      message: t('practice.deletion.message'),
      deletedMessage: t('practice.deletion.done'),
      edits: [{ type: 'Practice', deletedId: practiceId }],
      onConfirm,
    });
}

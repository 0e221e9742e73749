import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '@/components/overlays/useConfirmedDeletion';

export function useGoalDeletion(): (goalId: string, onConfirm?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  return (goalId, onConfirm) =>
    confirmDeletion({
      title: t('goals.deletion.title'),
      message: t('goals.deletion.message'),
      deletedMessage: t('goals.deletion.done'),
      edits: [{ type: 'Goal', deletedId: goalId }],
      onConfirm,
    });
}

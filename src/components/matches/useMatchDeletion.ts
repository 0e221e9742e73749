import { useTranslation } from 'react-i18next';

import { getMatchRecordType, type MatchRecord } from '@/domain/records';

import { useConfirmedDeletion } from '../overlays/useConfirmedDeletion';

export function useMatchDeletion(): (match: MatchRecord, onConfirm?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  return (match, onConfirm) =>
    confirmDeletion({
      title: t('matches.deletion.title'),
      message: t('matches.deletion.message'),
      deletedMessage: t('matches.deletion.done'),
      edits: [{ type: getMatchRecordType(match), deletedId: match.id }],
      onConfirm,
    });
}

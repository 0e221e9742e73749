import { useTranslation } from 'react-i18next';

import { useJournal } from '@/stores/hooks';

/** Returns a function that names a player, with a placeholder for a deleted or unsynced one. */
export function usePlayerNames(): (playerId: string) => string {
  const { t } = useTranslation();
  const players = useJournal('players');
  return (playerId) => players.get(playerId)?.name ?? t('matches.deletedPlayer');
}

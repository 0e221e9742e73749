import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '@/components/overlays/useConfirmedDeletion';
import { countMatchesOfPlayer } from '@/domain/players/playerProfile';
import type { Player } from '@/domain/records';
import { useJournal } from '@/stores/hooks';

export function usePlayerDeletion(): (player: Player, onConfirm?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  const matches = useJournal('matches');
  return ({ id, name }, onConfirm) => {
    const count = countMatchesOfPlayer(matches, id);
    return confirmDeletion({
      title: t('players.deletion.title', { name }),
      message:
        count > 0 ? t('players.deletion.withMatches', { count }) : t('players.deletion.noMatches'),
      deletedMessage: t('players.deletion.done'),
      edits: [{ type: 'Player', deletedId: id }],
      onConfirm,
    });
  };
}

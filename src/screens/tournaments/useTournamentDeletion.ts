import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '@/components/overlays/useConfirmedDeletion';
import type { Tournament } from '@/domain/records';
import { listTournamentMatches } from '@/domain/tournaments/tournamentMatches';
import { buildTournamentDeletion } from '@/domain/tournaments/tournamentPlans';
import { useJournal } from '@/stores/hooks';

export function useTournamentDeletion(): (
  tournament: Tournament,
  onConfirm?: () => void,
) => Promise<void> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  const matches = useJournal('matches');
  const plannedEvents = useJournal('plannedEvents');

  return ({ id, name }, onConfirm) => {
    const count = listTournamentMatches(matches, id).length;
    return confirmDeletion({
      title: t('tournaments.deletion.title', { name }),
      message:
        count === 0
          ? t('tournaments.deletion.message')
          : t('tournaments.deletion.messageWithMatches', { count }),
      deletedMessage: t('tournaments.deletion.done'),
      edits: buildTournamentDeletion(plannedEvents, id),
      onConfirm,
    });
  };
}

import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion, useDeletion } from '@/components/overlays/useConfirmedDeletion';
import { toCalendarEvent } from '@/domain/calendar/calendarEvents';
import { listFollowingPlans } from '@/domain/plannedEvents/series';
import { toPlanDeletion } from '@/domain/plannedEvents/trainingEdits';
import type { PlannedEvent } from '@/domain/records';
import { useStores } from '@/stores/stores';

import { useScopeDialog } from './useScopeDialog';

export function usePlanDeletion(): (plan: PlannedEvent, onConfirm?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const journalStore = useStores().journal;
  const confirmDeletion = useConfirmedDeletion();
  const writeDeletion = useDeletion();
  const askScope = useScopeDialog();

  return async (plan, onConfirm) => {
    const { journal } = journalStore.getState();
    const followingPlans = listFollowingPlans(journal, plan);

    function describeDeletion(plans: readonly PlannedEvent[]) {
      const deletedMessage = t('calendar.deletion.done', { count: plans.length });
      return { deletedMessage, edits: plans.map(toPlanDeletion), onConfirm };
    }

    if (followingPlans.length === 0) {
      const { tournament } = toCalendarEvent(plan, journal.tournaments);
      return confirmDeletion({
        ...describeDeletion([plan]),
        title: t('calendar.deletion.title'),
        message: t(
          tournament ? 'calendar.deletion.tournamentMessage' : 'calendar.deletion.message',
        ),
      });
    }
    const scope = await askScope('delete', followingPlans.length);
    if (scope) {
      await writeDeletion(
        describeDeletion(scope === 'single' ? [plan] : [plan, ...followingPlans]),
      );
    }
  };
}

import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { UserNotes } from '@/components/display/StickyNote';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import type { PlannedEvent, Tournament } from '@/domain/records';
import { listTournamentPlans } from '@/domain/tournaments/tournamentPlans';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useJournal, useToday } from '@/stores/hooks';

/** The start time and reminder up to the tournament's first day, and the plan's notes. */
export function TournamentPlan({ tournament }: { tournament: Tournament }): ReactNode {
  const today = useToday();
  const plannedEvents = useJournal('plannedEvents');
  const { id, startDate } = tournament;
  const [plan] = useMemo(() => listTournamentPlans(plannedEvents, id), [plannedEvents, id]);
  return (
    <>
      {startDate >= today && (
        <ListCard>{plan ? <PlanRow plan={plan} /> : <AddPlanRow tournamentId={id} />}</ListCard>
      )}
      <UserNotes notes={plan?.notes} />
    </>
  );
}

function PlanRow({ plan }: { plan: PlannedEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const hasReminder = plan.reminderOffsetMin !== undefined;
  return (
    <ListRow
      title={t('tournaments.plan.title')}
      subtitle={joinDetails(
        plan.time ? formatTime(plan.time) : t('common.noTime'),
        t(hasReminder ? 'tournaments.plan.withReminder' : 'tournaments.plan.withoutReminder'),
      )}
      leading={<IconTile icon={CalendarClock} />}
      onPress={() => navigation.navigate('PlannedEventDetail', { eventId: plan.id })}
    />
  );
}

function AddPlanRow({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('tournaments.plan.add')}
      leading={<IconTile icon={BellPlus} />}
      onPress={() => navigation.navigate('PlannedEventForm', { tournamentId })}
    />
  );
}

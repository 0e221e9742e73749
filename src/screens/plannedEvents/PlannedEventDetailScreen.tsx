import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Swords from 'lucide-react-native/icons/swords';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMatchButton } from '@/components/controls/AddButtons';
import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/display/IconTile';
import { UserNotes } from '@/components/display/StickyNote';
import { ListCard } from '@/components/layout/Card';
import { DeletedRecordScreen } from '@/components/layout/DeletedRecordScreen';
import { DetailLayout } from '@/components/layout/DetailLayout';
import { ListRow } from '@/components/lists/ListRow';
import { useEventSources } from '@/components/plannedEvents/useEventSources';
import { useReminderTexts } from '@/components/plannedEvents/useReminderTexts';
import { PracticeRow } from '@/components/practice/PracticeRow';
import { isDueForLogging, toCalendarEvent } from '@/domain/calendar/calendarEvents';
import { findById } from '@/domain/journal';
import { inferRepeatRule, listFollowingPlans } from '@/domain/plannedEvents/series';
import { findPracticeOfPlan } from '@/domain/practice/practices';
import type { PlannedEvent, Tournament } from '@/domain/records';
import { getTournamentStatus } from '@/domain/tournaments/tournamentList';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal, useToday } from '@/stores/hooks';

import { EventCard } from './EventCard';
import { PermissionCard } from './PermissionCard';
import { RepeatRow } from './RepeatRow';
import { usePlanDeletion } from './usePlanDeletion';

export function PlannedEventDetailScreen({
  route,
}: StackScreenProps<'PlannedEventDetail'>): ReactNode {
  const { t } = useTranslation();
  const plan = findById(useJournal('plannedEvents'), route.params.eventId);
  return plan ? (
    <PlanDetail plan={plan} />
  ) : (
    <DeletedRecordScreen title={t('common.tabs.Calendar')} />
  );
}

function PlanDetail({ plan }: { plan: PlannedEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeOffset } = useReminderTexts();
  const deletePlan = usePlanDeletion();
  const today = useToday();
  const sources = useEventSources();
  const event = toCalendarEvent(plan, sources.tournaments);
  const practice = findPracticeOfPlan(sources.practices, plan.id);
  const followingPlans = useMemo(() => listFollowingPlans(sources, plan), [sources, plan]);
  const hasReminder = plan.reminderOffsetMin !== undefined;
  const isPending = !practice && event.dates.start >= today;

  return (
    <DetailLayout
      title={t(`calendar.eventType.${plan.type}`)}
      onEdit={() => navigation.navigate('PlannedEventForm', { eventId: plan.id })}
      onDelete={() => deletePlan(plan, navigation.goBack)}
    >
      <EventCard event={event} isLogged={practice !== undefined} />
      {practice && (
        <ListCard>
          <PracticeRow practice={practice} />
        </ListCard>
      )}
      {!practice && isDueForLogging(event, today) && (
        <Button
          label={t('calendar.logIt')}
          icon={NotebookPen}
          onPress={() => navigation.navigate('PracticeForm', { plannedEventId: plan.id })}
        />
      )}
      {event.tournament && <TournamentActions tournament={event.tournament} />}
      <ListCard>
        {event.location && (
          <ListRow
            title={event.location}
            subtitle={t('common.location')}
            leading={<IconTile icon={MapPin} />}
          />
        )}
        {followingPlans.length > 0 && <RepeatRow rule={inferRepeatRule(plan, followingPlans)} />}
        <ListRow
          title={describeOffset(plan.reminderOffsetMin ?? null)}
          subtitle={hasReminder ? t('reminders.label') : undefined}
          leading={<IconTile icon={hasReminder ? Bell : BellOff} />}
        />
      </ListCard>
      <UserNotes notes={plan.notes} />
      {hasReminder && isPending && <PermissionCard shownStates={['undetermined', 'denied']} />}
    </DetailLayout>
  );
}

function TournamentActions({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRunning = getTournamentStatus(tournament, useToday()) === 'running';
  const tournamentId = tournament.id;
  return (
    <>
      {isRunning && <AddMatchButton prefill={{ tournamentId }} />}
      <ListCard>
        <ListRow
          title={t('calendar.openTournament')}
          leading={<IconTile icon={Swords} tone="secondary" />}
          // The tournament's screen links back here, so `pop` keeps the stack from growing.
          onPress={() => navigation.navigate('TournamentDetail', { tournamentId }, { pop: true })}
        />
      </ListCard>
    </>
  );
}

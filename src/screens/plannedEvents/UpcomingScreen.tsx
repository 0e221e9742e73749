import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackLayout } from '@/components/layout/StackLayout';
import { GroupedList } from '@/components/lists/GroupedList';
import { SwipeToDelete } from '@/components/lists/SwipeToDelete';
import { EventRow } from '@/components/plannedEvents/EventRow';
import { useUpcomingEvents } from '@/components/plannedEvents/useEventSources';
import type { CalendarEvent } from '@/domain/calendar/calendarEvents';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { capitalizeText } from '@/i18n/textFormatters';
import type { StackScreenProps } from '@/navigation/routes';
import { useFirstWeekday, useToday } from '@/stores/hooks';

import { usePlanDeletion } from './usePlanDeletion';

export function UpcomingScreen({ navigation }: StackScreenProps<'Upcoming'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const deletePlan = usePlanDeletion();
  const events = useUpcomingEvents();
  const weekStart = getWeekStart(useToday(), useFirstWeekday());
  const thisWeekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const nextWeekEnd = addDays(thisWeekEnd, DAYS_PER_WEEK);
  const openForm = (): void => navigation.navigate('PlannedEventForm');

  function getHeading({ dates: { start } }: CalendarEvent): string {
    if (start > nextWeekEnd) {
      return capitalizeText(formatDate(start, 'month'));
    }
    return t(start > thisWeekEnd ? 'calendar.upcoming.nextWeek' : 'calendar.upcoming.thisWeek');
  }

  function renderRow(event: CalendarEvent): ReactNode {
    const { plan, tournament } = event;
    const row = <EventRow event={event} showsDate />;
    // Deleting a tournament's plan would not remove its row.
    return plan && !tournament ? (
      <SwipeToDelete onDelete={() => deletePlan(plan)}>{row}</SwipeToDelete>
    ) : (
      row
    );
  }

  return (
    <StackLayout
      title={t('calendar.upcoming.title')}
      action={{ label: t('calendar.schedule'), onPress: openForm }}
    >
      {events.length > 0 ? (
        <GroupedList items={events} getHeading={getHeading} renderRow={renderRow} />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="calendar"
            title={t('calendar.upcoming.emptyTitle')}
            message={t('calendar.upcoming.emptyMessage')}
          >
            <Button label={t('calendar.scheduleEvent')} icon={Plus} onPress={openForm} />
          </EmptyState>
        </ScrollContent>
      )}
    </StackLayout>
  );
}

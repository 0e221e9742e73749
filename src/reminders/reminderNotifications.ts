import type { CalendarEvent } from '@/domain/calendar/calendarEvents';
import { getReminderTimestamp } from '@/domain/plannedEvents/reminders';
import type { DateFormatters } from '@/i18n/dateFormatters';
import { capitalizeText, joinDetails } from '@/i18n/textFormatters';
import type { ScheduledNotification } from '@/services/types';

/** The body has an absolute date, because the user may read it on a later day. */
export function buildReminderNotifications(
  events: readonly CalendarEvent[],
  { formatDate, formatTime }: DateFormatters,
): ScheduledNotification[] {
  return events.flatMap((event) => {
    const timestamp = getReminderTimestamp(event);
    if (timestamp === undefined) {
      return [];
    }
    const body = joinDetails(
      capitalizeText(formatDate(event.dates.start, 'shortWithWeekday', 'never')),
      event.plan?.time && formatTime(event.plan.time),
      event.location,
    );
    return { id: event.id, title: event.title, body, timestamp };
  });
}

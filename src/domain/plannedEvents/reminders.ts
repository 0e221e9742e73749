import dayjs from 'dayjs';

import type { CalendarEvent } from '../calendar/calendarEvents';
import { addDays, MINUTES_PER_DAY, MINUTES_PER_HOUR, type LocalTime } from '../dates';

/** Reminders of an event without a time count back from this time. */
export const DEFAULT_EVENT_TIME: LocalTime = '09:00';

export const REMINDER_OFFSETS_MIN = [
  0,
  15,
  30,
  MINUTES_PER_HOUR,
  2 * MINUTES_PER_HOUR,
  MINUTES_PER_DAY,
  2 * MINUTES_PER_DAY,
  7 * MINUTES_PER_DAY,
];

/**
 * Milliseconds since the Unix epoch, in the phone's current time zone. Whole days of the offset are
 * calendar days, so "1 day before" 19:00 is at 19:00 also across a daylight saving change.
 */
export function getReminderTimestamp({ dates, plan }: CalendarEvent): number | undefined {
  if (plan?.reminderOffsetMin === undefined) {
    return undefined;
  }
  const date = addDays(dates.start, -Math.floor(plan.reminderOffsetMin / MINUTES_PER_DAY));
  return dayjs(`${date}T${plan.time ?? DEFAULT_EVENT_TIME}`)
    .subtract(plan.reminderOffsetMin % MINUTES_PER_DAY, 'minute')
    .valueOf();
}

import { excludeLoggedPlans } from '../calendar/calendarEvents';
import {
  addDays,
  countRangeDays,
  DAYS_PER_WEEK,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../dates';
import type { Journal } from '../journal';
import type { PlannedEvent } from '../records';

/** Which occurrences of a series an edit or a deletion applies to. */
export type SeriesScope = 'single' | 'following';

export interface RepeatRule {
  /** The earliest possible occurrence. */
  date: LocalDate;
  /** The latest possible occurrence. */
  repeatEndDate: LocalDate;
  weekdays: Weekday[];
}

export function listOccurrenceDates({ date, repeatEndDate, weekdays }: RepeatRule): LocalDate[] {
  const startWeekday = getWeekday(date);
  return Array.from(
    { length: countRangeDays({ start: date, end: repeatEndDate }) },
    (_, offset) => offset,
  )
    .filter((offset) => weekdays.includes((startWeekday + offset) % DAYS_PER_WEEK))
    .map((offset) => addDays(date, offset));
}

/** The later occurrences of the series of `plan`, earliest first. Logged ones are left out. */
export function listFollowingPlans(
  { plannedEvents, practices }: Pick<Journal, 'plannedEvents' | 'practices'>,
  plan: PlannedEvent,
): PlannedEvent[] {
  if (plan.seriesId === undefined) {
    return [];
  }
  const followingPlans = plannedEvents.filter(
    ({ id, seriesId, date }) => seriesId === plan.seriesId && date >= plan.date && id !== plan.id,
  );
  return excludeLoggedPlans(followingPlans, practices).reverse();
}

/**
 * A series stores only its occurrences. A weekday that is less than half as frequent as the most
 * frequent one is not part of the rule: it results from moving single occurrences.
 */
export function inferRepeatRule(
  plan: PlannedEvent,
  followingPlans: readonly PlannedEvent[],
): RepeatRule {
  const countsByWeekday = new Map<Weekday, number>();
  for (const { date } of [plan, ...followingPlans]) {
    const weekday = getWeekday(date);
    countsByWeekday.set(weekday, (countsByWeekday.get(weekday) ?? 0) + 1);
  }
  const minCount = Math.max(...countsByWeekday.values()) / 2;
  return {
    date: plan.date,
    repeatEndDate: (followingPlans.at(-1) ?? plan).date,
    weekdays: [...countsByWeekday].flatMap(([weekday, count]) =>
      count >= minCount ? weekday : [],
    ),
  };
}

function subtractWeekdays(weekdays: readonly Weekday[], excluded: readonly Weekday[]): Weekday[] {
  return weekdays.filter((weekday) => !excluded.includes(weekday)).sort();
}

/** Moves `date` by at most three days, to the weekday that replaces its own in `newWeekdays`. */
export function moveToReplacementWeekday(
  date: LocalDate,
  oldWeekdays: readonly Weekday[],
  newWeekdays: readonly Weekday[],
): LocalDate {
  const weekday = getWeekday(date);
  const removedIndex = subtractWeekdays(oldWeekdays, newWeekdays).indexOf(weekday);
  const replacement = subtractWeekdays(newWeekdays, oldWeekdays)[removedIndex] ?? weekday;
  const dayOffset = replacement - weekday;
  return addDays(date, dayOffset - DAYS_PER_WEEK * Math.round(dayOffset / DAYS_PER_WEEK));
}

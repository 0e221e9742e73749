import {
  addDays,
  addMonths,
  countDaysBetween,
  countRangeDays,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekStart,
  getYearRange,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../dates';
import type { Goal } from '../records';

export type GoalPeriod = Goal['period'];
export type CalendarPeriod = Exclude<GoalPeriod, 'custom'>;
export type GoalDates = Pick<Goal, 'period' | 'start' | 'end'>;

export const GOAL_PERIODS = [
  'week',
  'month',
  'year',
  'custom',
] as const satisfies readonly GoalPeriod[];

const MONTH_COUNTS = { month: 1, year: 12 } as const;

function addPeriods(date: LocalDate, period: CalendarPeriod, periodCount: number): LocalDate {
  return period === 'week'
    ? addDays(date, periodCount * DAYS_PER_WEEK)
    : addMonths(date, periodCount * MONTH_COUNTS[period]);
}

/** From `start` to one period later, less a day. */
export function getRangeFromStart(period: CalendarPeriod, start: LocalDate): DateRange {
  const nextStart = addPeriods(start, period, 1);
  // A month from 31 January already stops at the last day of February.
  const isClamped = addPeriods(nextStart, period, -1) !== start;
  return { start, end: isClamped ? nextStart : addDays(nextStart, -1) };
}

/** The calendar week, month or year that contains `date`. */
export function getCalendarRange(
  period: CalendarPeriod,
  date: LocalDate,
  firstWeekday: Weekday,
): DateRange {
  if (period === 'week') {
    return getRangeFromStart(period, getWeekStart(date, firstWeekday));
  }
  return period === 'month' ? getMonthRange(date) : getYearRange(date);
}

/** Undefined unless `goal` covers exactly one calendar week, month or year. */
export function findCalendarPeriod(
  goal: GoalDates,
  firstWeekday: Weekday,
): CalendarPeriod | undefined {
  if (goal.period === 'custom') {
    return undefined;
  }
  const { start, end } = getCalendarRange(goal.period, goal.start, firstWeekday);
  return start === goal.start && end === goal.end ? goal.period : undefined;
}

export function getPreviousRange(goal: GoalDates): DateRange {
  const start =
    goal.period === 'custom'
      ? addDays(goal.start, -countRangeDays(goal))
      : addPeriods(goal.start, goal.period, -1);
  return { start, end: addDays(goal.start, -1) };
}

/** The first period after `goal` that is not over. A custom one keeps its number of days. */
export function getNextRange(goal: GoalDates, today: LocalDate): DateRange {
  if (goal.period === 'custom') {
    const start = goal.end < today ? today : addDays(goal.end, 1);
    return { start, end: addDays(start, countDaysBetween(goal.start, goal.end)) };
  }
  let range: DateRange = goal;
  do {
    range = getRangeFromStart(goal.period, addDays(range.end, 1));
  } while (range.end < today);
  return range;
}

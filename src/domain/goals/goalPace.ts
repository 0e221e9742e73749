import {
  countDaysBetween,
  countRangeDays,
  DAYS_PER_WEEK,
  MINUTES_PER_HOUR,
  type DateRange,
  type LocalDate,
} from '../dates';
import type { RunningTotal } from './goalMetrics';
import type { GoalFields } from './goalProgress';

const PACE_STEP_MIN = 5;

/** `amount` in every `dayCount` days. */
export interface Pace {
  amount: number;
  dayCount: number;
}

export interface ProgressPoint {
  /** Days since the beginning of the goal's first day. */
  dayOffset: number;
  amount: number;
}

/** Includes `today`. */
export function countDaysLeft({ start, end }: DateRange, today: LocalDate): number {
  return Math.max(0, countRangeDays({ start: today > start ? today : start, end }));
}

/** Compares `amount` with an even pace over the days before `today`, in whole units. */
export function isOnTrack(goal: GoalFields, amount: number, today: LocalDate): boolean {
  const dayCount = countRangeDays(goal);
  const elapsedDayCount = dayCount - countDaysLeft(goal, today);
  return amount >= Math.floor((goal.target * elapsedDayCount) / dayCount);
}

/**
 * The pace that reaches the target in time, rounded up. Undefined when there is nothing to
 * distribute: with one day or less left, or with one match, session or hour or less remaining.
 */
export function computeRequiredPace(
  goal: GoalFields,
  amount: number,
  today: LocalDate,
): Pace | undefined {
  const remainingAmount = goal.target - amount;
  const remainingDayCount = countDaysLeft(goal, today);
  if (remainingAmount <= 1 || remainingDayCount <= 1) {
    return undefined;
  }
  const dayCount = remainingDayCount > DAYS_PER_WEEK ? DAYS_PER_WEEK : 1;
  const exactAmount = (remainingAmount * dayCount) / remainingDayCount;
  if (goal.metric === 'practiceHours') {
    const minutes = Math.ceil((exactAmount * MINUTES_PER_HOUR) / PACE_STEP_MIN) * PACE_STEP_MIN;
    return { amount: minutes / MINUTES_PER_HOUR, dayCount };
  }
  return exactAmount < 1
    ? { amount: 1, dayCount: Math.floor(remainingDayCount / remainingAmount) }
    : { amount: Math.ceil(exactAmount), dayCount };
}

/** The vertices of a line that rises during each day of `totals` and stays level up to `today`. */
export function listProgressPoints(
  { start, end }: DateRange,
  totals: readonly RunningTotal[],
  today: LocalDate,
): ProgressPoint[] {
  let lastPoint: ProgressPoint = { dayOffset: 0, amount: 0 };
  const points = [lastPoint];
  for (const { date, amount } of totals) {
    const dayOffset = countDaysBetween(start, date);
    points.push({ dayOffset, amount: lastPoint.amount });
    lastPoint = { dayOffset: dayOffset + 1, amount };
    points.push(lastPoint);
  }
  const elapsedDayCount = countRangeDays({ start, end: today < end ? today : end });
  if (elapsedDayCount > lastPoint.dayOffset) {
    points.push({ dayOffset: elapsedDayCount, amount: lastPoint.amount });
  }
  return points;
}

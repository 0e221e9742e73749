import { sliceByDateRange } from '../datedRecords';
import { MINUTES_PER_HOUR, type DateRange, type LocalDate } from '../dates';
import type { Journal } from '../journal';
import { isTeamMatch, type Goal, type MatchRecord } from '../records';
import { isWalkover } from '../scoring/matchResult';
import { getCountedResult } from '../statistics/winLossRecord';

export type GoalMetric = Goal['metric'];
type PracticeMetric = 'practiceSessions' | 'practiceHours';
type MatchMetric = Exclude<GoalMetric, PracticeMetric>;

export type CountedRecords = Pick<Journal, 'matches' | 'practices'>;

export interface RunningTotal {
  date: LocalDate;
  /** The total from the start of the range to the end of `date`. */
  amount: number;
}

export const GOAL_METRICS = [
  'matches',
  'wins',
  'officialMatches',
  'practiceSessions',
  'practiceHours',
] as const satisfies readonly GoalMetric[];

export function isPracticeMetric(metric: GoalMetric): metric is PracticeMetric {
  return metric === 'practiceSessions' || metric === 'practiceHours';
}

function countsTowardMetric(match: MatchRecord, metric: MatchMetric): boolean {
  if (metric === 'wins') {
    return getCountedResult(match) === 'win';
  }
  const isPlayed = isTeamMatch(match) || !isWalkover(match);
  return isPlayed && (metric === 'matches' || match.kind === 'official');
}

/** Calls `visitRecord` for each record that counts, oldest first, with its minutes or with 1. */
function visitCountedRecords(
  records: CountedRecords,
  metric: GoalMetric,
  range: DateRange,
  visitRecord: (date: LocalDate, unitCount: number) => void,
): void {
  if (isPracticeMetric(metric)) {
    for (const practice of sliceByDateRange(records.practices, range).reverse()) {
      visitRecord(practice.date, metric === 'practiceHours' ? practice.durationMin : 1);
    }
    return;
  }
  for (const match of sliceByDateRange(records.matches, range).reverse()) {
    if (countsTowardMetric(match, metric)) {
      visitRecord(match.date, 1);
    }
  }
}

/** Minutes are summed first, because a sum of fractional hours can fall just short of a target. */
function toAmount(unitCount: number, metric: GoalMetric): number {
  return metric === 'practiceHours' ? unitCount / MINUTES_PER_HOUR : unitCount;
}

/** Hours for `practiceHours`, and otherwise a number of records. */
export function computeAmount(
  records: CountedRecords,
  metric: GoalMetric,
  range: DateRange,
): number {
  let total = 0;
  visitCountedRecords(records, metric, range, (_date, unitCount) => {
    total += unitCount;
  });
  return toAmount(total, metric);
}

/** One entry for each date with a counted record, oldest first. */
export function listRunningTotals(
  records: CountedRecords,
  metric: GoalMetric,
  range: DateRange,
): RunningTotal[] {
  const totalsByDate = new Map<LocalDate, RunningTotal>();
  let total = 0;
  visitCountedRecords(records, metric, range, (date, unitCount) => {
    total += unitCount;
    totalsByDate.set(date, { date, amount: toAmount(total, metric) });
  });
  return [...totalsByDate.values()];
}

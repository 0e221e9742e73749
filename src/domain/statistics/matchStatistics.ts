import { sliceByDateRange } from '../datedRecords';
import { addMonths, getMonthStart, type DateRange, type LocalDate } from '../dates';
import type { Journal } from '../journal';
import { splitIntoMonthsOrYears } from './dateBuckets';
import { computeOwnMatchStatistics, type OwnMatchStatistics } from './ownMatchStatistics';
import { getPeriodRange, getRecordedRange, type Period } from './periods';
import {
  addResult,
  createWinLossRecord,
  getCountedResult,
  summarizeResults,
  type WinLossRecord,
} from './winLossRecord';
import { filterByKind, getMatchFormat, type KindFilter } from '../matches/matchFilter';
import type { MatchFormat, MatchRecord } from '../records';

/** One point is no trend, so a shorter period is shown with the months before it. */
const MIN_TREND_MONTH_COUNT = 6;

export interface WinRateTrend {
  unit: 'month' | 'year';
  /** Oldest first. */
  buckets: { range: DateRange; record: WinLossRecord }[];
}

export interface MatchStatistics {
  /** Includes incomplete matches and walkovers, which no record counts. */
  matchCount: number;
  /** Counts a team match once, by the team's result. */
  overall: WinLossRecord;
  formats: Record<MatchFormat, WinLossRecord>;
  own: OwnMatchStatistics;
  trend: WinRateTrend;
}

interface MatchStatisticsOptions {
  period: Period;
  kind: KindFilter;
  today: LocalDate;
}

function countResults(
  matches: readonly MatchRecord[],
): Pick<MatchStatistics, 'overall' | 'formats'> {
  const overall = createWinLossRecord();
  const formats = {
    singles: createWinLossRecord(),
    doubles: createWinLossRecord(),
    team: createWinLossRecord(),
  };
  for (const match of matches) {
    const result = getCountedResult(match);
    if (result) {
      addResult(overall, result);
      addResult(formats[getMatchFormat(match)], result);
    }
  }
  return { overall, formats };
}

function computeWinRateTrend(
  matches: readonly MatchRecord[],
  { start, end }: DateRange,
  kind: KindFilter,
): WinRateTrend {
  const latestStart = addMonths(getMonthStart(end), 1 - MIN_TREND_MONTH_COUNT);
  const { unit, ranges } = splitIntoMonthsOrYears({
    start: start < latestStart ? start : latestStart,
    end,
  });
  const buckets = ranges.map((range) => ({
    range,
    record: summarizeResults(filterByKind(sliceByDateRange(matches, range), kind)),
  }));
  return { unit, buckets };
}

export function computeMatchStatistics(
  journal: Pick<Journal, 'matches' | 'players'>,
  { period, kind, today }: MatchStatisticsOptions,
): MatchStatistics {
  const range = getPeriodRange(period, getRecordedRange(journal.matches, today));
  const matches = filterByKind(sliceByDateRange(journal.matches, range), kind);
  return {
    matchCount: matches.length,
    ...countResults(matches),
    own: computeOwnMatchStatistics(matches, journal.players),
    trend: computeWinRateTrend(journal.matches, range, kind),
  };
}

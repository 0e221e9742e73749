import { sliceByDateRange } from '../datedRecords';
import {
  countRangeDays,
  DAYS_PER_WEEK,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../dates';
import type { Practice } from '../records';
import { sumMinutesByCategory, type CategoryMinutes } from './categoryMinutes';
import { splitIntoWeeksOrLonger, type BucketUnit } from './dateBuckets';
import { sumPracticeMinutes } from './monthSummary';
import { getPeriodRange, getRecordedRange, type Period } from './periods';

interface PracticeBucket {
  range: DateRange;
  /** A week's total, or the weekly average of a month or year. Undefined for a future bucket. */
  minutesPerWeek: number | undefined;
}

export interface PracticeStatistics extends CategoryMinutes {
  practiceCount: number;
  totalMinutes: number;
  averageMinutesPerWeek: number;
  bucketUnit: BucketUnit;
  /** Oldest first. */
  buckets: PracticeBucket[];
}

interface PracticeStatisticsOptions {
  period: Period;
  today: LocalDate;
  firstWeekday: Weekday;
}

/**
 * Days before the first practice and days still to come would lower an average, so only the days
 * of `range` within `recordedRange` count. At least 1, so that one day is not scaled up to seven.
 */
function countRecordedWeeks(range: DateRange, recordedRange: DateRange): number {
  const start = range.start > recordedRange.start ? range.start : recordedRange.start;
  const end = range.end < recordedRange.end ? range.end : recordedRange.end;
  return Math.max(1, countRangeDays({ start, end }) / DAYS_PER_WEEK);
}

/** `allPractices` must be sorted newest first. */
export function computePracticeStatistics(
  allPractices: readonly Practice[],
  { period, today, firstWeekday }: PracticeStatisticsOptions,
): PracticeStatistics {
  const recordedRange = getRecordedRange(allPractices, today);
  const periodRange = getPeriodRange(period, recordedRange);
  const practices = sliceByDateRange(allPractices, periodRange);
  const totalMinutes = sumPracticeMinutes(practices);
  const { unit, ranges } = splitIntoWeeksOrLonger(periodRange, firstWeekday);

  function computeMinutesPerWeek(range: DateRange): number | undefined {
    if (range.start > recordedRange.end) {
      return undefined;
    }
    const minutes = sumPracticeMinutes(sliceByDateRange(practices, range));
    return unit === 'week' ? minutes : minutes / countRecordedWeeks(range, recordedRange);
  }

  return {
    ...sumMinutesByCategory(practices),
    practiceCount: practices.length,
    totalMinutes,
    averageMinutesPerWeek: totalMinutes / countRecordedWeeks(periodRange, recordedRange),
    bucketUnit: unit,
    buckets: ranges.map((range) => ({ range, minutesPerWeek: computeMinutesPerWeek(range) })),
  };
}

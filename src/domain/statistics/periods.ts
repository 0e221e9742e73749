import type { DatedRecord } from '../datedRecords';
import {
  addMonths,
  getMonthRange,
  getMonthStart,
  getYearRange,
  MONTHS_PER_YEAR,
  type DateRange,
  type LocalDate,
} from '../dates';
import type { Journal } from '../journal';

export const PERIOD_UNITS = ['month', 'year', 'all'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period {
  unit: PeriodUnit;
  /** Any date in the month or year. The unit `all` ignores it. */
  date: LocalDate;
}

/** The range that holds `today` and all `records`, which must be sorted newest first. */
export function getRecordedRange(records: readonly DatedRecord[], today: LocalDate): DateRange {
  const oldestDate = records.at(-1)?.date ?? today;
  const newestDate = records[0]?.date ?? today;
  return {
    start: oldestDate < today ? oldestDate : today,
    end: newestDate > today ? newestDate : today,
  };
}

/** Always whole months. The unit `all` covers the months of `recordedRange`. */
export function getPeriodRange({ unit, date }: Period, recordedRange: DateRange): DateRange {
  if (unit === 'all') {
    return { start: getMonthStart(recordedRange.start), end: getMonthRange(recordedRange.end).end };
  }
  return unit === 'month' ? getMonthRange(date) : getYearRange(date);
}

/** The date stops at `lastDate`, so that switching from year to month never shows a future month. */
export function stepPeriod({ unit, date }: Period, direction: -1 | 1, lastDate: LocalDate): Period {
  const steppedDate = addMonths(date, unit === 'year' ? direction * MONTHS_PER_YEAR : direction);
  return { unit, date: steppedDate < lastDate ? steppedDate : lastDate };
}

export function hasNextPeriod(period: Period, lastDate: LocalDate): boolean {
  return getPeriodRange(period, { start: lastDate, end: lastDate }).end < lastDate;
}

/** The later of `today` and the date of the newest match or practice. */
export function getLastDate(
  { matches, practices }: Pick<Journal, 'matches' | 'practices'>,
  today: LocalDate,
): LocalDate {
  return [today, matches[0]?.date ?? today, practices[0]?.date ?? today].sort().at(-1)!;
}

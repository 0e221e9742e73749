import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekStart,
  getYearRange,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../dates';

export type BucketUnit = 'week' | 'month' | 'year';

/** The consecutive date ranges that a chart draws one value for, oldest first. */
export interface DateBuckets<Unit extends BucketUnit> {
  unit: Unit;
  ranges: DateRange[];
}

// A phone-wide chart is legible up to about 54 bars or 36 points.
const MAX_DAY_COUNT_FOR_WEEKS = 366;
const MAX_DAY_COUNT_FOR_MONTHS = 3 * 366;

/** The first and the last bucket are clipped to `range`. */
function splitRange(range: DateRange, getBucketEnd: (start: LocalDate) => LocalDate): DateRange[] {
  const ranges: DateRange[] = [];
  let start = range.start;
  let end = getBucketEnd(start);
  while (end < range.end) {
    ranges.push({ start, end });
    start = addDays(end, 1);
    end = getBucketEnd(start);
  }
  return [...ranges, { start, end: range.end }];
}

/** Months for a `range` of up to three years, and years for a longer one. */
export function splitIntoMonthsOrYears(range: DateRange): DateBuckets<'month' | 'year'> {
  return countDaysBetween(range.start, range.end) < MAX_DAY_COUNT_FOR_MONTHS
    ? { unit: 'month', ranges: splitRange(range, (start) => getMonthRange(start).end) }
    : { unit: 'year', ranges: splitRange(range, (start) => getYearRange(start).end) };
}

/** Weeks for a `range` of up to one year, and months or years for a longer one. */
export function splitIntoWeeksOrLonger(
  range: DateRange,
  firstWeekday: Weekday,
): DateBuckets<BucketUnit> {
  if (countDaysBetween(range.start, range.end) >= MAX_DAY_COUNT_FOR_WEEKS) {
    return splitIntoMonthsOrYears(range);
  }
  const getWeekEnd = (start: LocalDate): LocalDate =>
    addDays(getWeekStart(start, firstWeekday), DAYS_PER_WEEK - 1);
  return { unit: 'week', ranges: splitRange(range, getWeekEnd) };
}

import { useTranslation } from 'react-i18next';

import { getMonthStart, getYear, type DateRange, type LocalDate } from '@/domain/dates';
import type { BucketUnit } from '@/domain/statistics/dateBuckets';
import { useFormatters } from '@/i18n/FormattersContext';

/** An axis with more weeks than this is labeled by month, and one with more months by year. */
const MAX_LABELED_BUCKET_COUNT = 14;

interface BucketLabels {
  /** The full name of a bucket: "4–10 Jan", "January 2027" or "2027". */
  formatBucket: (range: DateRange, unit: BucketUnit) => string;
  /** One entry for each of `buckets`; undefined for a bucket without a label. */
  listAxisLabels: (
    buckets: readonly { range: DateRange }[],
    unit: BucketUnit,
  ) => (string | undefined)[];
}

/** "4–10", which fits under a bar in every language. */
function formatDaysOfMonth({ start, end }: DateRange): string {
  return [...new Set([start, end])].map((date) => Number(date.slice(-2))).join('–');
}

/** Labels only the first of each run of `dates` for which `formatLabel` gives the same text. */
function labelFirstOfEachRun(
  dates: readonly LocalDate[],
  formatLabel: (date: LocalDate) => string,
): (string | undefined)[] {
  return dates
    .map(formatLabel)
    .map((label, index, labels) => (label === labels[index - 1] ? undefined : label));
}

export function useBucketLabels(): BucketLabels {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const formatYear = (date: LocalDate): string => t('format.year', { year: getYear(date) });
  const formatShortMonth = (date: LocalDate): string => formatDate(date, 'shortMonth', 'never');

  return {
    formatBucket(range, unit) {
      if (unit === 'week') {
        return formatDateRange(range);
      }
      return unit === 'month'
        ? formatDate(range.start, 'month', 'always')
        : formatYear(range.start);
    },

    listAxisLabels(buckets, unit) {
      const starts = buckets.map(({ range }) => range.start);
      const isDense = buckets.length > MAX_LABELED_BUCKET_COUNT;
      if (unit === 'year') {
        return starts.map((start) => String(getYear(start)));
      }
      if (unit === 'month') {
        return isDense
          ? starts.map((start) => (start.endsWith('-01-01') ? formatYear(start) : undefined))
          : starts.map(formatShortMonth);
      }
      if (isDense) {
        return labelFirstOfEachRun(starts, formatShortMonth);
      }
      const isOneMonth = new Set(starts.map(getMonthStart)).size === 1;
      return buckets.map(({ range }) =>
        isOneMonth ? formatDaysOfMonth(range) : formatDate(range.start, 'short', 'never'),
      );
    },
  };
}

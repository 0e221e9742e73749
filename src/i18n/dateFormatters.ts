import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/fr';
import 'dayjs/locale/ja';
import type { TFunction } from 'i18next';

import {
  addDays,
  getMonthStart,
  getYear,
  type DateRange,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from '@/domain/dates';
import type { DeviceLocale } from '@/services/types';

import type { Language } from './languages';
import { capitalizeText } from './textFormatters';

/** Thursday 21 January; 21 January; 21 Jan; Thu 21 Jan; January; Jan. */
type DateStyle = 'heading' | 'long' | 'short' | 'shortWithWeekday' | 'month' | 'shortMonth';

/** `auto` writes the year only when it is not the current one. */
type YearDisplay = 'auto' | 'always' | 'never';

type DatePatterns = Record<DateStyle, [withoutYear: string, withYear: string]> & {
  rangeInOneMonth: Record<'withoutYear' | 'withYear', [start: string, end: string]>;
};

const DAY_FIRST_PATTERNS: DatePatterns = {
  heading: ['dddd D MMMM', 'dddd D MMMM YYYY'],
  long: ['D MMMM', 'D MMMM YYYY'],
  short: ['D MMM', 'D MMM YYYY'],
  shortWithWeekday: ['ddd D MMM', 'ddd D MMM YYYY'],
  month: ['MMMM', 'MMMM YYYY'],
  shortMonth: ['MMM', 'MMM YYYY'],
  rangeInOneMonth: { withoutYear: ['D', 'D MMM'], withYear: ['D', 'D MMM YYYY'] },
};

const US_PATTERNS: DatePatterns = {
  ...DAY_FIRST_PATTERNS,
  heading: ['dddd, MMMM D', 'dddd, MMMM D, YYYY'],
  long: ['MMMM D', 'MMMM D, YYYY'],
  short: ['MMM D', 'MMM D, YYYY'],
  shortWithWeekday: ['ddd, MMM D', 'ddd, MMM D, YYYY'],
  rangeInOneMonth: { withoutYear: ['MMM D', 'D'], withYear: ['MMM D', 'D, YYYY'] },
};

const PATTERNS: Record<Language, DatePatterns> = {
  en: DAY_FIRST_PATTERNS,
  fr: DAY_FIRST_PATTERNS,
  de: {
    ...DAY_FIRST_PATTERNS,
    heading: ['dddd, D. MMMM', 'dddd, D. MMMM YYYY'],
    long: ['D. MMMM', 'D. MMMM YYYY'],
    short: ['D. MMM', 'D. MMM YYYY'],
    shortWithWeekday: ['ddd, D. MMM', 'ddd, D. MMM YYYY'],
    rangeInOneMonth: { withoutYear: ['D.', 'D. MMM'], withYear: ['D.', 'D. MMM YYYY'] },
  },
  ja: {
    heading: ['M月D日（ddd）', 'YYYY年M月D日（ddd）'],
    long: ['M月D日', 'YYYY年M月D日'],
    short: ['M月D日', 'YYYY年M月D日'],
    shortWithWeekday: ['M月D日（ddd）', 'YYYY年M月D日（ddd）'],
    month: ['M月', 'YYYY年M月'],
    shortMonth: ['M月', 'YYYY年M月'],
    rangeInOneMonth: { withoutYear: ['M月D日', 'D日'], withYear: ['YYYY年M月D日', 'D日'] },
  },
};

export interface DateFormatters {
  formatDate: (date: LocalDate, style: DateStyle, yearDisplay?: YearDisplay) => string;
  /** "Today", "Tomorrow" or "Yesterday" where one applies, and otherwise the date. */
  formatRelativeDate: (date: LocalDate, style: DateStyle) => string;
  /** The heading of a day's records in a list. */
  formatDayHeading: (date: LocalDate) => string;
  formatDateRange: (range: DateRange) => string;
  formatWeekday: (weekday: Weekday, width: 'short' | 'long') => string;
  formatTime: (time: LocalTime) => string;
  /** "19" or "7 PM". */
  formatHour: (hour: number) => string;
}

export function createDateFormatters(
  t: TFunction,
  language: Language,
  locale: Pick<DeviceLocale, 'regionCode' | 'uses24HourClock'>,
  today: LocalDate,
): DateFormatters {
  const patterns =
    language === 'en' && locale.regionCode === 'US' ? US_PATTERNS : PATTERNS[language];
  const relativeDateNames = new Map([
    [addDays(today, -1), t('common.yesterday')],
    [today, t('common.today')],
    [addDays(today, 1), t('common.tomorrow')],
  ]);

  function applyPattern(dateTime: string, pattern: string): string {
    return dayjs(dateTime).locale(language).format(pattern);
  }

  function formatDate(
    date: LocalDate,
    style: DateStyle,
    yearDisplay: YearDisplay = 'auto',
  ): string {
    const [withoutYear, withYear] = patterns[style];
    const showsYear =
      yearDisplay === 'auto' ? getYear(date) !== getYear(today) : yearDisplay === 'always';
    const text = applyPattern(date, showsYear ? withYear : withoutYear);
    return language === 'fr' ? text.replace(/\b1 /, '1er ') : text;
  }

  function formatDateRange({ start, end }: DateRange): string {
    if (start === end) {
      return formatDate(start, 'short');
    }
    if (getMonthStart(start) === getMonthStart(end)) {
      const [startPattern, endPattern] =
        patterns.rangeInOneMonth[getYear(start) === getYear(today) ? 'withoutYear' : 'withYear'];
      return t('format.compactRange', {
        start: applyPattern(start, startPattern),
        end: applyPattern(end, endPattern),
      });
    }
    const yearDisplay = getYear(start) === getYear(end) ? 'auto' : 'always';
    return t('format.range', {
      start: formatDate(start, 'short', yearDisplay),
      end: formatDate(end, 'short', yearDisplay),
    });
  }

  function formatClock(time: LocalTime, minutePattern: string): string {
    const twelveHourPattern = language === 'ja' ? `Ah${minutePattern}` : `h${minutePattern} A`;
    const pattern = locale.uses24HourClock ? `HH${minutePattern}` : twelveHourPattern;
    // No time zone changes its clocks on this date, so every wall-clock time exists on it.
    return applyPattern(`2001-01-10T${time}`, pattern);
  }

  return {
    formatDate,
    formatDateRange,
    formatDayHeading: (date) => capitalizeText(formatDate(date, 'heading')),
    formatRelativeDate: (date, style) => relativeDateNames.get(date) ?? formatDate(date, style),
    formatWeekday: (weekday, width) =>
      dayjs(today)
        .day(weekday)
        .locale(language)
        .format(width === 'long' ? 'dddd' : 'ddd')
        .replace('.', ''),
    formatTime: (time) => formatClock(time, ':mm'),
    formatHour: (hour) => formatClock(`${hour}:00`, ''),
  };
}

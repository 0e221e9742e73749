import dayjs from 'dayjs';

/** A local calendar date, `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string;
/** A local wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** 0 is Sunday, as in `Date.prototype.getDay`. */
export type Weekday = number;

/** Both ends are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
/** The most weeks that a month spans. A constant row count keeps the grid's height stable. */
const GRID_WEEK_COUNT = 6;

export function toLocalDate(instant: dayjs.ConfigType): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(dayjs(date).add(dayCount, 'day'));
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(dayjs(date).add(monthCount, 'month'));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  // Rounded because a daylight saving change at midnight starts that date at 01:00.
  return Math.round(dayjs(end).diff(start, 'day', true));
}

export function countRangeDays({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1;
}

export function getWeekday(date: LocalDate): Weekday {
  return dayjs(date).day();
}

export function getWeekStart(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(date: LocalDate): DateRange {
  return { start: getMonthStart(date), end: toLocalDate(dayjs(date).endOf('month')) };
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(date: LocalDate): DateRange {
  const year = getYear(date);
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** The weeks shown for the month of `date`, padded with days of the adjacent months. */
export function listMonthWeeks(date: LocalDate, firstWeekday: Weekday): LocalDate[][] {
  const gridStart = getWeekStart(getMonthStart(date), firstWeekday);
  return Array.from({ length: GRID_WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(gridStart, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function toLocalTime(minuteOfDay: number): LocalTime {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

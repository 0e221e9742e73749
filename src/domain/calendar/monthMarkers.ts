import { sliceByDateRange } from '../datedRecords';
import { listMonthWeeks, type LocalDate, type Weekday } from '../dates';
import type { Journal } from '../journal';
import { listCalendarEvents, type EventSources } from './calendarEvents';
import { filterByKind, type KindFilter } from '../matches/matchFilter';

export const MARKER_TYPES = ['practice', 'match', 'training', 'tournament'] as const;

export type MarkerType = (typeof MARKER_TYPES)[number];
export type CalendarSources = EventSources & Pick<Journal, 'matches'>;

export interface DayMarkers {
  counts: Record<MarkerType, number>;
  /** Whether a tournament of this day also runs on the previous day. */
  continuesBefore: boolean;
  /** Whether a tournament of this day also runs on the next day. */
  continuesAfter: boolean;
}

function createEmptyMarkers(): DayMarkers {
  return {
    counts: { practice: 0, match: 0, training: 0, tournament: 0 },
    continuesBefore: false,
    continuesAfter: false,
  };
}

/** Has an entry for every cell of the month's grid, including the days of adjacent months. */
export function buildMonthMarkers(
  sources: CalendarSources,
  month: LocalDate,
  firstWeekday: Weekday,
  kind: KindFilter,
): Map<LocalDate, DayMarkers> {
  const gridDates = listMonthWeeks(month, firstWeekday).flat();
  const range = { start: gridDates[0]!, end: gridDates.at(-1)! };
  const markersByDate = new Map(gridDates.map((date) => [date, createEmptyMarkers()]));

  for (const { date } of sliceByDateRange(sources.practices, range)) {
    markersByDate.get(date)!.counts.practice += 1;
  }
  for (const { date } of filterByKind(sliceByDateRange(sources.matches, range), kind)) {
    markersByDate.get(date)!.counts.match += 1;
  }
  for (const { type, markedDates } of listCalendarEvents(sources, range)) {
    for (const [date, markers] of markersByDate) {
      if (date >= markedDates.start && date <= markedDates.end) {
        markers.counts[type] += 1;
        markers.continuesBefore ||= date > markedDates.start;
        markers.continuesAfter ||= date < markedDates.end;
      }
    }
  }
  return markersByDate;
}

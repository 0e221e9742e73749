import { sliceByDateRange } from '../datedRecords';
import type { LocalDate, LocalTime } from '../dates';
import { filterByKind, type KindFilter } from '../matches/matchFilter';
import type { MatchRecord, Practice } from '../records';
import { compareTimes, listCalendarEvents, type CalendarEvent } from './calendarEvents';
import type { CalendarSources } from './monthMarkers';

type EventDayItem = { type: 'event'; value: CalendarEvent };
type PracticeDayItem = { type: 'practice'; value: Practice };
type MatchDayItem = { type: 'match'; value: MatchRecord };

export type DayItem = EventDayItem | PracticeDayItem | MatchDayItem;

function getStartTime({ type, value }: EventDayItem | PracticeDayItem): LocalTime | undefined {
  return type === 'event' ? value.plan?.time : value.startTime;
}

/** Tournaments, then planned trainings and practices by time, then matches in order of entry. */
export function listDayItems(
  sources: CalendarSources,
  date: LocalDate,
  kind: KindFilter,
): DayItem[] {
  const range = { start: date, end: date };
  const events = listCalendarEvents(sources, range).map((value): EventDayItem => ({
    type: 'event',
    value,
  }));
  const practices = sliceByDateRange(sources.practices, range)
    .map((value): PracticeDayItem => ({ type: 'practice', value }))
    .reverse();
  const matches = filterByKind(sliceByDateRange(sources.matches, range), kind)
    .map((value): MatchDayItem => ({ type: 'match', value }))
    .reverse();

  const tournaments = events.filter(({ value }) => value.type === 'tournament');
  const sessions = [...events.filter(({ value }) => value.type === 'training'), ...practices].sort(
    (first, second) => compareTimes(getStartTime(first), getStartTime(second)),
  );
  return [...tournaments, ...sessions, ...matches];
}

/** The tournament to prefill in a match that is added to this day. Undefined if it is ambiguous. */
export function findSoleTournamentId(items: readonly DayItem[]): string | undefined {
  const tournamentIds = items.flatMap(({ type, value }) =>
    type === 'event' && value.tournament ? value.tournament.id : [],
  );
  return tournamentIds.length === 1 ? tournamentIds[0] : undefined;
}

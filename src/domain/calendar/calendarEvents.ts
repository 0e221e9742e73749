import { sliceByDateRange } from '../datedRecords';
import { countRangeDays, type DateRange, type LocalDate, type LocalTime } from '../dates';
import type { Journal } from '../journal';
import type { PlannedEvent, Tournament } from '../records';
import { listTournamentPlans } from '../tournaments/tournamentPlans';

/** A longer tournament, such as a league season, would cover the whole grid. */
const MAX_MARKED_DAY_COUNT = 14;
const MAX_DATE = '9999-12-31';
/** Sorts after every valid time. */
const END_OF_DAY = '24:00';

export type EventSources = Pick<Journal, 'plannedEvents' | 'practices' | 'tournaments'>;

/** A planned training, or a tournament with or without a plan. */
export interface CalendarEvent {
  /** The id of `plan`, or of `tournament` when there is no plan. */
  id: string;
  type: PlannedEvent['type'];
  title: string;
  dates: DateRange;
  /** The days on which the calendar shows the event. */
  markedDates: DateRange;
  location?: string;
  plan?: PlannedEvent;
  tournament?: Tournament;
}

function toTournamentEvent(tournament: Tournament, plan: PlannedEvent | undefined): CalendarEvent {
  const { startDate: start, endDate: end } = tournament;
  const dayCount = countRangeDays({ start, end });
  return {
    id: plan?.id ?? tournament.id,
    type: 'tournament',
    title: tournament.name,
    dates: { start, end },
    markedDates: { start, end: dayCount > MAX_MARKED_DAY_COUNT ? start : end },
    location: tournament.location ?? plan?.location,
    plan,
    tournament,
  };
}

function findPlannedTournament(
  plan: PlannedEvent,
  tournaments: Journal['tournaments'],
): Tournament | undefined {
  return plan.type === 'tournament' ? tournaments.get(plan.tournamentId ?? '') : undefined;
}

/** The name and dates of a linked Tournament replace the plan's copies, which can be stale. */
export function toCalendarEvent(
  plan: PlannedEvent,
  tournaments: Journal['tournaments'],
): CalendarEvent {
  const tournament = findPlannedTournament(plan, tournaments);
  if (tournament) {
    return toTournamentEvent(tournament, plan);
  }
  const { id, type, title, date, location } = plan;
  const dates = { start: date, end: date };
  return { id, type, title, dates, markedDates: dates, location, plan };
}

export function excludeLoggedPlans(
  plans: readonly PlannedEvent[],
  practices: Journal['practices'],
): PlannedEvent[] {
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));
  for (const { plannedEventId } of practices) {
    if (plannedEventId !== undefined) {
      plansById.delete(plannedEventId);
    }
  }
  return [...plansById.values()];
}

/** An absent time sorts last. */
export function compareTimes(
  first: LocalTime = END_OF_DAY,
  second: LocalTime = END_OF_DAY,
): number {
  return Number(first > second) - Number(first < second);
}

function compareEvents(first: CalendarEvent, second: CalendarEvent): number {
  if (first.dates.start !== second.dates.start) {
    return first.dates.start < second.dates.start ? -1 : 1;
  }
  if (first.type !== second.type) {
    return first.type === 'tournament' ? -1 : 1;
  }
  return compareTimes(first.plan?.time, second.plan?.time) || (first.id < second.id ? -1 : 1);
}

function listTournamentEvents(
  { plannedEvents, tournaments }: EventSources,
  range: DateRange,
): CalendarEvent[] {
  const plans = plannedEvents.filter(({ type }) => type === 'tournament');
  return [...tournaments.values()]
    .filter(({ startDate, endDate }) => startDate <= range.end && endDate >= range.start)
    .map((tournament) =>
      toTournamentEvent(tournament, listTournamentPlans(plans, tournament.id)[0]),
    )
    .filter(({ markedDates }) => markedDates.end >= range.start);
}

/** The events marked in `range`, earliest first: each tournament once, and no logged training. */
export function listCalendarEvents(sources: EventSources, range: DateRange): CalendarEvent[] {
  const { plannedEvents, practices, tournaments } = sources;
  const unlinkedPlans = sliceByDateRange(plannedEvents, range).filter(
    (plan) => !findPlannedTournament(plan, tournaments),
  );
  return excludeLoggedPlans(unlinkedPlans, practices)
    .map((plan) => toCalendarEvent(plan, tournaments))
    .concat(listTournamentEvents(sources, range))
    .sort(compareEvents);
}

/** A training stays upcoming until it is logged or its day ends. */
export function listUpcomingEvents(sources: EventSources, today: LocalDate): CalendarEvent[] {
  return listCalendarEvents(sources, { start: today, end: MAX_DATE });
}

export function isDueForLogging({ type, dates }: CalendarEvent, today: LocalDate): boolean {
  return type === 'training' && dates.start <= today;
}

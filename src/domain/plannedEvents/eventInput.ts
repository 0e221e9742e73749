import { toCalendarEvent } from '../calendar/calendarEvents';
import { addMonths, getWeekday, type LocalDate, type LocalTime } from '../dates';
import type { Journal } from '../journal';
import type { PlannedEvent, Tournament } from '../records';
import { inferRepeatRule, listFollowingPlans, type RepeatRule } from './series';
import { getEndForNewStart } from '../tournaments/tournamentInput';

const DEFAULT_REPEAT_MONTH_COUNT = 3;

/** The form's fields. An empty string is an unset field. */
export interface EventInput extends RepeatRule {
  type: PlannedEvent['type'];
  /** The existing tournament that the event plans. */
  tournamentId: string;
  title: string;
  /** The last day of a tournament. */
  endDate: LocalDate;
  time: LocalTime;
  /** Minutes as typed. */
  durationMin: string;
  /** `weekly` applies the rule's fields; `unchanged` keeps the dates of an existing series. */
  repeat: 'none' | 'weekly' | 'unchanged';
  location: string;
  /** Null means no reminder. */
  reminderOffsetMin: number | null;
  notes: string;
}

function createRepeatRule(date: LocalDate): RepeatRule {
  return {
    date,
    repeatEndDate: addMonths(date, DEFAULT_REPEAT_MONTH_COUNT),
    weekdays: [getWeekday(date)],
  };
}

export function createEventInput(date: LocalDate, reminderOffsetMin: number | null): EventInput {
  return {
    ...createRepeatRule(date),
    type: 'training',
    tournamentId: '',
    title: '',
    endDate: date,
    time: '',
    durationMin: '',
    repeat: 'none',
    location: '',
    reminderOffsetMin,
    notes: '',
  };
}

/** The fields that a new training can take over from an earlier one. */
export function pickTrainingFields(plan: PlannedEvent): Partial<EventInput> {
  const { title, time = '', durationMin, location = '' } = plan;
  return { title, time, durationMin: durationMin ? String(durationMin) : '', location };
}

export function pickTournamentFields(tournament: Tournament): Partial<EventInput> {
  const { id, name, startDate, endDate, location = '' } = tournament;
  return { type: 'tournament', tournamentId: id, title: name, date: startDate, endDate, location };
}

export function toEventInput(journal: Journal, plan: PlannedEvent): EventInput {
  const { tournament, location = '' } = toCalendarEvent(plan, journal.tournaments);
  const followingPlans = listFollowingPlans(journal, plan);
  const input = {
    ...createEventInput(plan.date, plan.reminderOffsetMin ?? null),
    ...pickTrainingFields(plan),
    ...(tournament && pickTournamentFields(tournament)),
    type: plan.type,
    location,
    notes: plan.notes ?? '',
  };
  return followingPlans.length > 0
    ? { ...input, ...inferRepeatRule(plan, followingPlans), repeat: 'unchanged' }
    : input;
}

/** The fields that change with the date. Weekdays and an end that the user chose are kept. */
export function getChangesForDate(input: EventInput, date: LocalDate): Partial<EventInput> {
  const endDate = getEndForNewStart({ start: input.date, end: input.endDate }, date);
  if (input.repeat === 'none') {
    return { ...createRepeatRule(date), endDate };
  }
  const hasDefaultWeekdays =
    input.weekdays.length === 1 && input.weekdays[0] === getWeekday(input.date);
  return input.repeat === 'weekly' && hasDefaultWeekdays
    ? { date, endDate, weekdays: [getWeekday(date)] }
    : { date, endDate };
}

/** Makes the rule of a series editable. A date that was moved from `storedDate` moves its weekday. */
export function getChangesForRuleEdit(
  input: EventInput,
  storedDate: LocalDate,
): Partial<EventInput> {
  const weekdays = input.weekdays.map((weekday) =>
    weekday === getWeekday(storedDate) ? getWeekday(input.date) : weekday,
  );
  return { repeat: 'weekly', weekdays: [...new Set(weekdays)] };
}

/** The latest training of each title. `plannedEvents` must be sorted newest first. */
export function listRecentTrainings(plannedEvents: readonly PlannedEvent[]): PlannedEvent[] {
  const plansByTitle = new Map<string, PlannedEvent>();
  for (const plan of plannedEvents) {
    if (plan.type === 'training' && !plansByTitle.has(plan.title)) {
      plansByTitle.set(plan.title, plan);
    }
  }
  return [...plansByTitle.values()];
}

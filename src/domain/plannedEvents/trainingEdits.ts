import { addDays, countDaysBetween, getWeekday, type LocalDate } from '../dates';
import type { Journal } from '../journal';
import type { Edit, PlannedEvent, Unsaved } from '../records';
import type { EventDetails, EventValues } from './eventValidation';
import {
  inferRepeatRule,
  listFollowingPlans,
  listOccurrenceDates,
  moveToReplacementWeekday,
  type SeriesScope,
} from './series';

type UnsavedPlan = Unsaved<PlannedEvent>;

/** The stored occurrences that a save applies to. */
interface EditedPlans {
  plan: PlannedEvent;
  /** Empty for a single training, and for the scope "this one". */
  followingPlans: readonly PlannedEvent[];
  /** The series' earlier and logged occurrences, which the save leaves unchanged. */
  otherPlans: readonly PlannedEvent[];
}

export function toPlanDeletion({ id }: PlannedEvent): Edit {
  return { type: 'PlannedEvent', deletedId: id };
}

function toPlanEdit(record: UnsavedPlan): Edit {
  return { type: 'PlannedEvent', record };
}

function pickDetails(source: EventDetails): EventDetails {
  const { title, time, durationMin, location, reminderOffsetMin, notes } = source;
  return { title, time, durationMin, location, reminderOffsetMin, notes };
}

/** Only these reach the following occurrences, which so keep their own notes or location. */
function pickChangedDetails(plan: PlannedEvent, values: EventValues): Partial<EventDetails> {
  return Object.fromEntries(
    Object.entries(pickDetails(values)).filter(
      ([name, value]) => value !== plan[name as keyof EventDetails],
    ),
  );
}

export function buildTrainingCreation(values: EventValues, createId: () => string): Edit[] {
  const isWeekly = values.repeat === 'weekly';
  const seriesId = isWeekly ? createId() : undefined;
  return (isWeekly ? listOccurrenceDates(values) : [values.date]).map((date) =>
    toPlanEdit({ ...pickDetails(values), id: createId(), type: 'training', date, seriesId }),
  );
}

/** A new date also moves the following occurrences of the same weekday, by as many days. */
function updateOccurrences({ plan, followingPlans }: EditedPlans, values: EventValues): Edit[] {
  const changedDetails = pickChangedDetails(plan, values);
  const dayOffset = countDaysBetween(plan.date, values.date);
  const movedWeekday = getWeekday(plan.date);
  return [plan, ...followingPlans].map((occurrence) => {
    const { date } = occurrence;
    const newDate = getWeekday(date) === movedWeekday ? addDays(date, dayOffset) : date;
    return toPlanEdit({ ...occurrence, ...changedDetails, date: newDate });
  });
}

/**
 * Applies only the difference between the old and the new rule, so that occurrences which the user
 * deleted or moved one by one stay that way.
 */
function applyRepeatRule(
  { plan, followingPlans, otherPlans }: EditedPlans,
  values: EventValues,
  createId: () => string,
): Edit[] {
  const seriesId = plan.seriesId ?? createId();
  const changedDetails = pickChangedDetails(plan, values);
  const oldRule = inferRepeatRule(plan, followingPlans);
  const moveDate = (date: LocalDate): LocalDate =>
    moveToReplacementWeekday(date, oldRule.weekdays, values.weekdays);
  const oldDates = new Set(listOccurrenceDates(oldRule).map(moveDate));
  const newDates = new Set(listOccurrenceDates(values));
  const occurrences = [plan, ...followingPlans].map((occurrence) => ({
    ...occurrence,
    date: moveDate(occurrence.date),
  }));
  const storedDates = new Set([...occurrences, ...otherPlans].map(({ date }) => date));

  const updates = occurrences.map((occurrence) => {
    const { date } = occurrence;
    const isKept = oldDates.has(date)
      ? newDates.has(date)
      : date >= values.date && date <= values.repeatEndDate;
    return isKept
      ? toPlanEdit({ ...occurrence, ...changedDetails, seriesId })
      : toPlanDeletion(occurrence);
  });
  const additions = [...newDates]
    .filter((date) => !oldDates.has(date) && !storedDates.has(date))
    .map((date) =>
      toPlanEdit({ ...pickDetails(values), id: createId(), type: 'training', date, seriesId }),
    );
  return [...updates, ...additions];
}

function selectEditedPlans(journal: Journal, plan: PlannedEvent, scope: SeriesScope): EditedPlans {
  const followingPlans = scope === 'following' ? listFollowingPlans(journal, plan) : [];
  const editedIds = new Set([plan, ...followingPlans].map(({ id }) => id));
  const otherPlans = journal.plannedEvents.filter(
    ({ id, seriesId }) =>
      seriesId !== undefined && seriesId === plan.seriesId && !editedIds.has(id),
  );
  return { plan, followingPlans, otherPlans };
}

export function buildTrainingUpdate(
  journal: Journal,
  { plan, scope }: { plan: PlannedEvent; scope: SeriesScope },
  values: EventValues,
  createId: () => string,
): Edit[] {
  const editedPlans = selectEditedPlans(journal, plan, scope);
  switch (values.repeat) {
    case 'unchanged':
      return updateOccurrences(editedPlans, values);
    case 'weekly':
      return applyRepeatRule(editedPlans, values, createId);
    case 'none':
      return [
        ...updateOccurrences({ ...editedPlans, followingPlans: [] }, values),
        ...editedPlans.followingPlans.map(toPlanDeletion),
      ];
  }
}

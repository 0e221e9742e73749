import type { LocalDate } from '../dates';
import type { Practice, Unsaved } from '../records';
import { listDistinctTexts } from '../suggestions';
import type { PracticeValues } from './practiceValidation';

/** Bounds the search for suggestions, so that opening a form costs the same in any journal. */
export const RECENT_PRACTICE_COUNT = 200;

/** `base` is the stored practice, or the identity of a new one. Its other fields are kept. */
export function buildPracticeRecord(
  base: Partial<Practice> & { id: string },
  { times, items, ...values }: PracticeValues,
): Unsaved<Practice> {
  return {
    ...base,
    ...times,
    date: values.date,
    location: values.location,
    notes: values.notes,
    items: items.map((item) => ({
      ...base.items?.find(({ categoryKey }) => categoryKey === item.categoryKey),
      ...item,
    })),
  };
}

export function findPracticeOfPlan(
  practices: readonly Practice[],
  plannedEventId: string | undefined,
): Practice | undefined {
  return plannedEventId === undefined
    ? undefined
    : practices.find((practice) => practice.plannedEventId === plannedEventId);
}

/** The newest practice up to `date`. `practices` must be sorted newest first. */
export function findLastPractice(
  practices: readonly Practice[],
  date: LocalDate,
): Practice | undefined {
  return practices.find((practice) => practice.date <= date);
}

/** Distinct locations in their latest spelling. `records` must be sorted newest first. */
export function listRecentLocations(records: readonly { location?: string }[]): string[] {
  return listDistinctTexts(records.slice(0, RECENT_PRACTICE_COUNT).map(({ location }) => location));
}

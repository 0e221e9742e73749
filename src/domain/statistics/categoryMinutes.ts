import type { Practice } from '../records';

export interface CategoryMinutes {
  /** Most minutes first, without the categories that have none. */
  categories: { categoryKey: string; minutes: number }[];
  /** Practice time that no item accounts for. Users read it as "Other". */
  unassignedMinutes: number;
}

/** Items without minutes share equally what the other items leave of the practice's duration. */
export function sumMinutesByCategory(practices: readonly Practice[]): CategoryMinutes {
  const minutesByKey = new Map<string, number>();
  let unassignedMinutes = 0;
  for (const { durationMin, items } of practices) {
    const enteredMinutes = items.reduce((sum, item) => sum + (item.minutes ?? 0), 0);
    const remainingMinutes = Math.max(0, durationMin - enteredMinutes);
    const untimedItemCount = items.filter((item) => item.minutes === undefined).length;
    if (untimedItemCount === 0) {
      unassignedMinutes += remainingMinutes;
    }
    for (const { categoryKey, minutes = remainingMinutes / untimedItemCount } of items) {
      minutesByKey.set(categoryKey, (minutesByKey.get(categoryKey) ?? 0) + minutes);
    }
  }
  const categories = Array.from(minutesByKey, ([categoryKey, minutes]) => ({
    categoryKey,
    minutes,
  }))
    .filter(({ minutes }) => minutes > 0)
    .sort((first, second) => second.minutes - first.minutes);
  return { categories, unassignedMinutes };
}

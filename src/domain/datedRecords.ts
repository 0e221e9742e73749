import type { DateRange, LocalDate } from './dates';

export interface DatedRecord {
  id: string;
  date: LocalDate;
  createdAt?: string;
}

/** A total order, so that every device lists the records of one day in the same sequence. */
function compareNewestFirst(first: DatedRecord, second: DatedRecord): number {
  if (first.date !== second.date) {
    return first.date < second.date ? 1 : -1;
  }
  if (first.createdAt !== second.createdAt) {
    return (first.createdAt ?? '') < (second.createdAt ?? '') ? 1 : -1;
  }
  return first.id < second.id ? 1 : -1;
}

/** Binary search. `predicate` must be false for a prefix of `records` and true for the rest. */
function findPartitionIndex<Item>(
  records: readonly Item[],
  predicate: (record: Item) => boolean,
): number {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(records[middle]!)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** `records` must be sorted newest first. The cost does not depend on records outside `range`. */
export function sliceByDateRange<Item extends DatedRecord>(
  records: readonly Item[],
  range: DateRange,
): Item[] {
  return records.slice(
    findPartitionIndex(records, (record) => record.date <= range.end),
    findPartitionIndex(records, (record) => record.date < range.start),
  );
}

/** Adds unsorted `additions` to `records`, which is sorted newest first, in one pass. */
export function mergeNewestFirst<Item extends DatedRecord>(
  records: readonly Item[],
  additions: readonly Item[],
): Item[] {
  const merged: Item[] = [];
  let index = 0;
  for (const addition of [...additions].sort(compareNewestFirst)) {
    while (index < records.length && compareNewestFirst(records[index]!, addition) < 0) {
      merged.push(records[index++]!);
    }
    merged.push(addition);
  }
  return merged.concat(records.slice(index));
}

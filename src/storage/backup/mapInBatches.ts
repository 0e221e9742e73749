/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Validation, the slowest step, takes about 45 ms for this many matches on Hermes. */
const BATCH_SIZE = 500;

/** Yields to the event loop between batches, so that the UI renders progress and handles input. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % BATCH_SIZE === 0) {
      onProgress?.(index / items.length);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
    results.push(mapItem(item, index));
  }
  onProgress?.(1);
  return results;
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Small enough that validation, the slowest step, does not visibly delay a tap. */
const BATCH_SIZE = 400;

/** Yields to the event loop between batches, so that the UI renders progress and handles input. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    if (offset > 0) {
      onProgress?.(offset / items.length);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
    await processBatch(items.slice(offset, offset + BATCH_SIZE));
  }
  onProgress?.(1);
}

export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachBatch(
    items,
    (batch) => batch.forEach((item) => results.push(mapItem(item, results.length))),
    onProgress,
  );
  return results;
}

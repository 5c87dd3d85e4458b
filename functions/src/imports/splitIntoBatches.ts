const MAX_BATCH_LENGTH = 500;
/** Half of the 4 MiB that a commit may hold in the emulator, which leaves room for encoding. */
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

export function splitIntoBatches<Item>(
  items: readonly Item[],
  getByteCount: (item: Item) => number = () => 0,
): Item[][] {
  const batches: Item[][] = [];
  let batchBytes = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const itemBytes = getByteCount(item);
    if (batch && batch.length < MAX_BATCH_LENGTH && batchBytes + itemBytes <= MAX_BATCH_BYTES) {
      batch.push(item);
      batchBytes += itemBytes;
    } else {
      batches.push([item]);
      batchBytes = itemBytes;
    }
  }
  return batches;
}

const BATCH_SIZE = 20;

/** Like `Promise.all(items.map(mapItem))`, with a bounded number of concurrent calls. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    results.push(...(await Promise.all(items.slice(offset, offset + BATCH_SIZE).map(mapItem))));
  }
  return results;
}

/** Calls `run` for each item, with at most `workerCount` calls in progress. */
export async function runConcurrently<Item>(
  items: Item[],
  workerCount: number,
  run: (item: Item) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.values();
  const workers = Array.from({ length: workerCount }, async () => {
    for (const item of sharedIterator) await run(item);
  });
  await Promise.all(workers);
}

import pLimit from 'p-limit';

/**
 * Runs `task` for each item, at most `concurrency` at a time. After a failure it starts no further
 * task, and rejects only when the running ones have ended, so that none outlives the call.
 */
export async function runConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  await pLimit(concurrency).map(items, async (item) => {
    if (errors.length === 0) await task(item).catch((error: unknown) => errors.push(error));
  });
  if (errors.length > 0) throw errors[0];
}

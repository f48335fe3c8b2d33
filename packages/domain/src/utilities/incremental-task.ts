/** A long computation that yields its progress in [0, 1], so that its caller can pause or drop it. */
export type IncrementalTask<Result> = Generator<number, Result, undefined>;

const ITEMS_PER_STEP = 500;

export function* visitIncrementally<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): IncrementalTask<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    yield start / items.length;
    items
      .slice(start, start + ITEMS_PER_STEP)
      .forEach((item, index) => visitItem(item, start + index));
  }
}

export function runToCompletion<Result>(task: Iterator<unknown, Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

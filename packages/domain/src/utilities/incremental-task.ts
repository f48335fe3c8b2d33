/** A long computation that yields its progress in [0, 1], so that its caller can pause or drop it. */
export type IncrementalTask<Result> = Generator<number, Result, undefined>;

/** Runs a task to its end, at once or in slices. */
export type TaskRunner = <Result>(task: IncrementalTask<Result>) => Promise<Result> | Result;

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

/** `task` as the part `partIndex` of `partCount` equal parts of a larger task's progress. */
export function* nestTask<Result>(
  task: IncrementalTask<Result>,
  partIndex: number,
  partCount: number,
): IncrementalTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield (partIndex + step.value) / partCount;
    step = task.next();
  }
  return step.value;
}

export function runToCompletion<Result>(task: Iterator<unknown, Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** A long computation that yields its progress in [0, 1], so that its caller can pause or drop it. */
export type IncrementalTask<Result> = Generator<number, Result, undefined>;

/** Receives a fraction in [0, 1], and is awaited so that it can pause the work or reject to end it. */
export type ProgressListener = (fraction: number) => Promise<void>;

const ITEMS_PER_STEP = 50;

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

/** For a `mapItem` that formats or searches, of which few calls fit in a step. */
export function* mapIncrementally<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  itemsPerStep = 20,
): IncrementalTask<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % itemsPerStep === 0) yield results.length / items.length;
    results.push(mapItem(item, results.length));
  }
  return results;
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

/** Runs `tasks` in order, each as an equal part of the progress, and concatenates their results. */
export function* concatTasks<Item>(
  tasks: readonly IncrementalTask<readonly Item[]>[],
): IncrementalTask<Item[]> {
  const results: (readonly Item[])[] = [];
  for (const task of tasks) {
    yield results.length / tasks.length;
    results.push(yield* nestTask(task, results.length, tasks.length));
  }
  return results.flat();
}

export function runToCompletion<Result>(task: Iterator<unknown, Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export async function runWithProgress<Result>(
  task: IncrementalTask<Result>,
  onProgress: ProgressListener,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await onProgress(step.value);
    step = task.next();
  }
  return step.value;
}

/** A listener that maps the progress of one part of the work to [`start`, `end`] of the whole. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

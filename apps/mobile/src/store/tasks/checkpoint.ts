import type { IncrementalTask } from '@pet-records/domain/incremental-task';

const TIME_SLICE_MS = 50;

export interface Progress {
  /** In the user's words. */
  label: string;
  /** In [0, 1]. */
  fraction: number;
}

/** Awaited between the steps of long work. It rejects if the work has been canceled. */
export type Checkpoint = (label: string, fraction: number) => Promise<void>;

/** For callers without a screen: it reports nothing and never waits. */
export const skipCheckpoint: Checkpoint = () => Promise.resolve();

/** Once per time slice, reports progress and yields to the event loop so that the UI can respond. */
export function createCheckpoint(
  onProgress: (progress: Progress) => void,
  signal: AbortSignal,
): Checkpoint {
  let sliceStartMs = performance.now();
  return async (label, fraction) => {
    if (!signal.aborted && performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress({ label, fraction });
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartMs = performance.now();
    }
    if (signal.aborted) throw new Error(`The task was aborted at "${label}"`);
  };
}

export async function runWithCheckpoints<Result>(
  task: IncrementalTask<Result>,
  label: string,
  checkpoint: Checkpoint,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await checkpoint(label, step.value);
    step = task.next();
  }
  return step.value;
}

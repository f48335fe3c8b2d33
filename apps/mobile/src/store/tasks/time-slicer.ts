import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import {
  type IncrementalTask,
  runWithProgress,
} from '@pet-records/domain/utilities/incremental-task';

/** A user notices a block of 50 ms. This leaves room for one more step and a garbage collection. */
const TIME_SLICE_MS = 8;

export interface Progress {
  labelKey: PlainMessageKey;
  /** In [0, 1]. */
  fraction: number;
}

/** Awaited between the steps of long work. It rejects if the work has been canceled. */
export type TimeSlicer = (labelKey: PlainMessageKey, fraction: number) => Promise<void>;

/** For callers without a screen: it reports nothing and never waits. */
export const ignoreProgress: TimeSlicer = () => Promise.resolve();

/** Once per time slice, reports progress and yields to the event loop so that the UI can respond. */
export function createTimeSlicer(
  signal?: AbortSignal,
  onProgress?: (progress: Progress) => void,
  sliceMs = TIME_SLICE_MS,
): TimeSlicer {
  let sliceStartMs = performance.now();
  return async (labelKey, fraction) => {
    if (!signal?.aborted && performance.now() - sliceStartMs >= sliceMs) {
      onProgress?.({ labelKey, fraction });
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error(`The task was aborted at ${labelKey}`);
  };
}

export function runIncrementalTask<Result>(
  task: IncrementalTask<Result>,
  labelKey: PlainMessageKey,
  reportProgressAndYield: TimeSlicer,
): Promise<Result> {
  return runWithProgress(task, (fraction) => reportProgressAndYield(labelKey, fraction));
}

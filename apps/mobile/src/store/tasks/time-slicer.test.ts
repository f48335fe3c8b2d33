import { visitIncrementally } from '@pet-records/domain/utilities/incremental-task';
import { afterEach, expect, it, vi } from 'vitest';

import { createTimeSlicer, runIncrementalTask } from './time-slicer';

afterEach(() => vi.restoreAllMocks());

it('lets a timer cancel the work after its first time slice', async () => {
  let visitedCount = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => visitedCount / 125);
  const controller = new AbortController();
  const onProgress = vi.fn();
  const task = visitIncrementally(Array(10_000).fill(0), () => (visitedCount += 1));

  setTimeout(() => controller.abort());
  const reportProgressAndYield = createTimeSlicer(controller.signal, onProgress);
  await expect(
    runIncrementalTask(task, 'spreadsheets.progress.reading', reportProgressAndYield),
  ).rejects.toThrow('aborted');
  expect(visitedCount).toBe(1000);
  expect(onProgress.mock.calls).toEqual([
    [{ labelKey: 'spreadsheets.progress.reading', fraction: 0.1 }],
  ]);
});

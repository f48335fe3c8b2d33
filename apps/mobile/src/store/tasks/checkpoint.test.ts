import { visitIncrementally } from '@pet-records/domain/incremental-task';
import { afterEach, expect, it, vi } from 'vitest';

import { createCheckpoint, runWithCheckpoints } from './checkpoint';

afterEach(() => vi.restoreAllMocks());

it('lets a timer cancel the work after its first time slice', async () => {
  let visitedCount = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => visitedCount / 20);
  const controller = new AbortController();
  const onProgress = vi.fn();
  const task = visitIncrementally(Array(10_000).fill(0), () => (visitedCount += 1));

  setTimeout(() => controller.abort());
  const checkpoint = createCheckpoint(onProgress, controller.signal);
  await expect(runWithCheckpoints(task, 'Reading', checkpoint)).rejects.toThrow('aborted');
  expect(visitedCount).toBe(1000);
  expect(onProgress.mock.calls).toEqual([[{ label: 'Reading', fraction: 0.1 }]]);
});

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { runInTimeSlices } from './run-in-time-slices';

let stepCount;

/** Each step advances `performance.now` by 1 ms. */
function* iterateSteps() {
  while (stepCount < 20) yield void (stepCount += 1);
  return 'result';
}

beforeEach(() => {
  stepCount = 0;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.spyOn(performance, 'now').mockImplementation(() => stepCount);
});
afterEach(() => void vi.useRealTimers().restoreAllMocks());

it('runs nothing synchronously, then 8 ms per task', () => {
  const onComplete = vi.fn();
  runInTimeSlices(iterateSteps(), onComplete);
  expect(stepCount).toBe(0);
  vi.runOnlyPendingTimers();
  expect(stepCount).toBe(8);
  vi.runAllTimers();
  expect(onComplete.mock.calls).toEqual([['result']]);
});

it('runs no step after it is canceled', () => {
  const onComplete = vi.fn();
  const cancelRun = runInTimeSlices(iterateSteps(), onComplete);
  vi.runOnlyPendingTimers();
  cancelRun();
  vi.runAllTimers();
  expect(stepCount).toBe(8);
  expect(onComplete).not.toHaveBeenCalled();
});

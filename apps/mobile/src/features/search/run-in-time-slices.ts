/** Half a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;

/** Runs `steps` in timer tasks, between which input is handled. Returns a function that cancels. */
export function runInTimeSlices<Result>(
  steps: Iterator<void, Result>,
  onComplete: (result: Result) => void,
): () => void {
  let timer = setTimeout(runSlice, 0);

  function runSlice(): void {
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    let step = steps.next();
    while (!step.done && performance.now() < deadlineMs) step = steps.next();
    if (step.done) onComplete(step.value);
    else timer = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timer);
}

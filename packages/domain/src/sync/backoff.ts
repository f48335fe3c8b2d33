import { MS_PER_MINUTE } from '../calendar/calendar-date';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * MS_PER_MINUTE;

/**
 * The delay after `failureCount` consecutive failures. `jitter` in [0, 1) selects a point in the
 * upper half of the exponential delay, so that devices do not retry in step after an outage.
 */
export function getBackoffDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + jitter)) / 2;
}

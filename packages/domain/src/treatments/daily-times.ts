import {
  type ClockTime,
  fromWallClockMs,
  getTimePart,
  joinDateTime,
  MS_PER_DAY,
  toWallClockMs,
} from '../calendar/calendar-date';

/** The midpoint of the longest gap between `times`, across midnight: 20:00 for 08:00 alone. */
export function suggestAdditionalTime(times: readonly ClockTime[]): ClockTime {
  const [firstMs = 0, ...laterMs] = [...times]
    .sort()
    .map((time) => toWallClockMs(joinDateTime('1970-01-01', time)));
  let longestGap = { startMs: firstMs, durationMs: 0 };
  let startMs = firstMs;
  for (const endMs of [...laterMs, firstMs + MS_PER_DAY]) {
    const durationMs = endMs - startMs;
    if (durationMs > longestGap.durationMs) longestGap = { startMs, durationMs };
    startMs = endMs;
  }
  return getTimePart(fromWallClockMs(longestGap.startMs + longestGap.durationMs / 2));
}

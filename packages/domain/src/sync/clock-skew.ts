import { MAX_CLOCK_SKEW_MS } from '../api/sync';
import type { Instant } from '../calendar/calendar-date';
import { toInstant } from '../calendar/time-zone';
import { EPOCH } from '../schemas/fields';
import type { RowMetadata } from '../tables/table-definition';
import { getFieldTimestamps } from './row-versions';

export interface ServerClock {
  now: Instant;
  /** A later timestamp comes from a wrong clock. */
  maxTimestamp: Instant;
}

export function createServerClock(now: Instant): ServerClock {
  return { now, maxTimestamp: toInstant(Date.parse(now) + MAX_CLOCK_SKEW_MS) };
}

/**
 * `row` without a timestamp past `maxTimestamp`. The true time of such an edit is unknown, so it gets
 * the earliest possible one: it wins over the version that it changed, and over no other edit.
 *
 * @param baseUpdatedAt The last version of `row` that the device has received or sent.
 */
export function resetFutureTimestamps<ResetRow extends RowMetadata>(
  row: ResetRow,
  baseUpdatedAt: Instant | undefined,
  { now, maxTimestamp }: ServerClock,
): ResetRow {
  if (row.updatedAt <= maxTimestamp) return row;
  const base = baseUpdatedAt ?? EPOCH;
  const timestamps = getFieldTimestamps(row);
  const validTimesMs = [EPOCH, base, row.createdAt, ...Object.values(timestamps)]
    .filter((timestamp) => timestamp <= maxTimestamp)
    .map(Date.parse);
  // The server has replaced a base that lies in the future by an unknown time before `now`.
  const editedAt = base > maxTimestamp ? now : toInstant(Math.max(...validTimesMs) + 1);

  function resetTimestamp(timestamp: Instant): Instant {
    if (timestamp <= maxTimestamp) return timestamp;
    return timestamp > base ? editedAt : EPOCH;
  }

  const entries = Object.entries(timestamps).map(
    ([field, timestamp]) => [field, resetTimestamp(timestamp)] as const,
  );
  return {
    ...row,
    updatedAt: editedAt,
    fieldUpdatedAt: Object.fromEntries(entries),
  };
}

import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { MAX_CLOCK_SKEW_MS } from '@pet-records/domain/api/sync';
import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { getFieldTimestamps } from '@pet-records/domain/sync/row-versions';
import { getFieldValue, type Row } from '@pet-records/domain/tables/tables';

// An edit with a future timestamp is stored with the server's time. A version 1 app keeps the future
// timestamp, so that edit wins each of its merges and is pushed again. Such a replay must not count
// as a new edit: it would overwrite later ones, and each write would cause the next replay.

/** Later timestamps come from a wrong clock. */
export function getLatestValidInstant(nowMs: number): Instant {
  return toInstant(nowMs + MAX_CLOCK_SKEW_MS);
}

export function hasTimestampAfter(
  { createdAt, updatedAt, fieldUpdatedAt }: Row,
  limit: Instant,
): boolean {
  if (createdAt > limit || updatedAt > limit) return true;
  return Object.values(fieldUpdatedAt ?? {}).some((timestamp) => timestamp > limit);
}

function hashValue(value: unknown): string {
  return hash('sha1', JSON.stringify(value ?? null), 'base64url');
}

/** Two devices can give one field the same timestamp. The hash is too short to reveal an erased value. */
function getEditKey(row: Row, field: string, timestamp: Instant): string {
  return `${field} ${timestamp} ${hashValue(getFieldValue(row, field)).slice(0, 3)}`;
}

/** `row` with the value and timestamp that each of `fields` has in `storedRow`. */
function revertFields(row: Row, storedRow: Row, fields: readonly string[]): Row {
  if (fields.length === 0) return row;
  return {
    ...row,
    ...Object.fromEntries(Object.entries(storedRow).filter(([field]) => fields.includes(field))),
    fieldUpdatedAt: Object.fromEntries([
      ...Object.entries(getFieldTimestamps(row)).filter(([field]) => !fields.includes(field)),
      ...Object.entries(getFieldTimestamps(storedRow)).filter(([field]) => fields.includes(field)),
    ]),
  };
}

function replaceFutureTimestamps(row: Row, storedRow: Row | undefined, nowMs: number): Row {
  const limit = getLatestValidInstant(nowMs);
  const clampTimestamp = (timestamp: Instant | undefined, replacement: Instant): Instant =>
    timestamp === undefined || timestamp > limit ? replacement : timestamp;
  const storedMs = storedRow && storedRow.updatedAt <= limit ? Date.parse(storedRow.updatedAt) : 0;
  const updatedAt = clampTimestamp(row.updatedAt, toInstant(Math.max(nowMs, storedMs + 1)));
  const fieldEntries = Object.entries(row.fieldUpdatedAt ?? {}).map(
    ([field, timestamp]) => [field, clampTimestamp(timestamp, updatedAt)] as const,
  );
  return {
    ...row,
    createdAt: clampTimestamp(row.createdAt, clampTimestamp(storedRow?.createdAt, updatedAt)),
    updatedAt,
    fieldUpdatedAt: row.fieldUpdatedAt && Object.fromEntries(fieldEntries),
  };
}

/**
 * Returns the version of `row` to store and the keys of its future edits, or `null` if it holds
 * only replays.
 *
 * @param knownEditKeys The keys that earlier calls returned for this row. A migration's keys have
 *   no hash, and match any value.
 */
export function clampRow(
  row: Row,
  storedRow: Row | undefined,
  knownEditKeys: readonly string[],
  nowMs: number,
): { row: Row; editKeys: string[] } | null {
  const rowKey = hashValue(row);
  if (knownEditKeys.includes(rowKey)) return null;

  const limit = getLatestValidInstant(nowMs);
  const futureEdits = Object.entries(getFieldTimestamps(row))
    .filter(([, timestamp]) => timestamp > limit)
    .map(([field, timestamp]) => ({
      field,
      key: getEditKey(row, field, timestamp),
    }));
  const replayedFields = futureEdits
    .filter(({ key }) => knownEditKeys.some((knownKey) => key.startsWith(knownKey)))
    .map(({ field }) => field);

  // A tombstone and a live row never exchange fields.
  const isSameState = storedRow?.deleted === row.deleted;
  if (!isSameState && replayedFields.includes('deleted')) return null;
  const newRow = isSameState ? revertFields(row, storedRow, replayedFields) : row;
  const clampedRow = replaceFutureTimestamps(newRow, storedRow, nowMs);
  if (isDeepStrictEqual({ ...clampedRow, updatedAt: storedRow?.updatedAt }, storedRow)) return null;
  return { row: clampedRow, editKeys: [rowKey, ...futureEdits.map(({ key }) => key)] };
}

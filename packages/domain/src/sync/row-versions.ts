import type { Instant } from '../calendar/calendar-date';
import { toInstant } from '../calendar/time-zone';
import type { Row, RowFields, RowMetadata, TableName } from '../schemas/tables';

export const EPOCH: Instant = '1970-01-01T00:00:00.000Z';

const UNVERSIONED_KEYS = new Set(['id', 'updatedAt', 'fieldUpdatedAt']);

/** Versioned as a unit, so that no merge pairs an `end` with a later `start`. */
const SCHEDULE_FIELDS = ['start', 'recurrenceStart', 'end'];

export type RowChanges<EditedRow extends RowMetadata> = Partial<
  Omit<EditedRow, 'id' | 'petId' | 'createdAt' | 'updatedAt' | 'fieldUpdatedAt'>
>;

function listVersionedFields(row: object): string[] {
  return Object.keys(row).filter((key) => !UNVERSIONED_KEYS.has(key));
}

function getFieldValue(row: object, field: string): unknown {
  return (row as Record<string, unknown>)[field];
}

function getFieldTimestamps(row: RowMetadata): Record<string, Instant> {
  return row.fieldUpdatedAt ?? mapToTimestamp(listVersionedFields(row), row.updatedAt);
}

function mapToTimestamp(fields: readonly string[], timestamp: Instant): Record<string, Instant> {
  return Object.fromEntries(fields.map((field) => [field, timestamp]));
}

/** The entries of `next` whose values differ from those in `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: object,
  next: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(next).filter(
    ([field, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(getFieldValue(previous, field)),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function createRow<Table extends TableName>(
  table: Table,
  id: string,
  fields: RowFields<Table>,
  nowMs: number,
): Row<Table> {
  const now = toInstant(nowMs);
  // Two devices can create the same health log id, so its given fields must take part in a merge.
  const listedFields =
    table === 'healthLogs'
      ? ['deleted', ...Object.keys(fields).filter((field) => getFieldValue(fields, field) !== null)]
      : [];
  const metadata: RowMetadata = {
    id,
    createdAt: now,
    updatedAt: now,
    fieldUpdatedAt: mapToTimestamp(listedFields, now),
    deleted: false,
  };
  return { ...fields, ...metadata } as Row<Table>;
}

/**
 * Applies `changes` as a new version, including fields whose value stays the same. The version is
 * later than that of `row` even if `nowMs` is not, so a slow clock wins over what it has seen.
 */
export function overwriteFields<EditedRow extends RowMetadata>(
  row: EditedRow,
  changes: RowChanges<EditedRow>,
  nowMs: number,
): EditedRow {
  const updatedAt = toInstant(Math.max(nowMs, Date.parse(row.updatedAt) + 1));
  const fields = listVersionedFields(changes);
  if (fields.some((field) => SCHEDULE_FIELDS.includes(field))) {
    fields.push(...SCHEDULE_FIELDS.filter((field) => field in row));
  }
  const fieldUpdatedAt = { ...getFieldTimestamps(row), ...mapToTimestamp(fields, updatedAt) };
  return { ...row, ...changes, updatedAt, fieldUpdatedAt };
}

/** Applies those `changes` that differ from `row`. Returns `row` itself if none does. */
export function editRow<EditedRow extends RowMetadata>(
  row: EditedRow,
  changes: RowChanges<EditedRow>,
  nowMs: number,
): EditedRow {
  const changedFields = pickChangedFields(row, changes);
  return Object.keys(changedFields).length === 0 ? row : overwriteFields(row, changedFields, nowMs);
}

/**
 * Last-write-wins per field; a tie goes to `remoteRow`. Returns `remoteRow` itself if no local field
 * wins, and otherwise a version later than both, which must be pushed.
 */
export function mergeRows<MergedRow extends RowMetadata>(
  localRow: MergedRow,
  remoteRow: MergedRow,
): MergedRow {
  const remoteTimestamps = getFieldTimestamps(remoteRow);
  const newerLocalEntries = Object.entries(getFieldTimestamps(localRow)).filter(
    ([field, timestamp]) =>
      Object.hasOwn(localRow, field) && timestamp > (remoteTimestamps[field] ?? EPOCH),
  );
  if (newerLocalEntries.length === 0) return remoteRow;

  const latestMs = Math.max(Date.parse(localRow.updatedAt), Date.parse(remoteRow.updatedAt));
  return {
    ...remoteRow,
    ...Object.fromEntries(
      newerLocalEntries.map(([field]) => [field, getFieldValue(localRow, field)]),
    ),
    updatedAt: toInstant(latestMs + 1),
    fieldUpdatedAt: { ...remoteTimestamps, ...Object.fromEntries(newerLocalEntries) },
  };
}

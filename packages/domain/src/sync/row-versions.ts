import type { Instant } from '../calendar/calendar-date';
import { toInstant } from '../calendar/time-zone';
import { EPOCH } from '../schemas/fields';
import type { RowMetadata } from '../tables/table-definition';
import {
  getFieldValue,
  getTableDefinition,
  type NewRowFields,
  type Row,
  type TableName,
} from '../tables/tables';
import { parseRow } from '../tables/row-schemas';
import { eraseIfDeleted } from '../tables/tombstones';

const UNVERSIONED_KEYS = new Set(['id', 'updatedAt', 'fieldUpdatedAt']);

export type RowChanges<EditedRow extends RowMetadata> = Partial<
  Omit<EditedRow, keyof RowMetadata | 'petId'>
>;

function listVersionedFields(row: object): string[] {
  return Object.keys(row).filter((key) => !UNVERSIONED_KEYS.has(key));
}

export function getFieldTimestamps(row: RowMetadata): Record<string, Instant> {
  return row.fieldUpdatedAt ?? mapToTimestamp(listVersionedFields(row), row.updatedAt);
}

function mapToTimestamp(fields: readonly string[], timestamp: Instant): Record<string, Instant> {
  return Object.fromEntries(fields.map((field) => [field, timestamp]));
}

/** Later than each of `rows` even if `nowMs` is not, so a slow clock wins over what it has seen. */
function getNextVersion(nowMs: number, ...rows: RowMetadata[]): Instant {
  return toInstant(Math.max(nowMs, ...rows.map((row) => Date.parse(row.updatedAt) + 1)));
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

/** Fills the absent optional fields. Throws a `ValiError` if a field is invalid. */
export function createRow<Table extends TableName>(
  table: Table,
  id: string,
  fields: NewRowFields<Table>,
  nowMs: number,
): Row<Table> {
  const now = toInstant(nowMs);
  const metadata: RowMetadata = {
    id,
    createdAt: now,
    updatedAt: now,
    fieldUpdatedAt: {},
    deleted: false,
  };
  return parseRow(table, { ...fields, ...metadata });
}

function stampFields<StampedRow extends RowMetadata>(
  row: StampedRow,
  fields: readonly string[],
  updatedAt: Instant,
): StampedRow {
  const fieldUpdatedAt = { ...getFieldTimestamps(row), ...mapToTimestamp(fields, updatedAt) };
  return { ...row, updatedAt, fieldUpdatedAt };
}

/** Applies `changes` as a new version, including fields whose value stays the same. */
export function overwriteFields<Table extends TableName>(
  table: Table,
  row: Row<Table>,
  changes: RowChanges<Row<Table>>,
  nowMs: number,
): Row<Table> {
  const changedFields = listVersionedFields(changes);
  const groupedFields = (getTableDefinition(table).mergeGroups ?? [])
    .filter((group) => group.some((field) => changedFields.includes(field)))
    .flat();
  const fields = [...changedFields, ...groupedFields];
  return stampFields({ ...row, ...changes }, fields, getNextVersion(nowMs, row));
}

/** Applies those `changes` that differ from `row`. Returns `row` itself if none does. */
export function editRow<Table extends TableName>(
  table: Table,
  row: Row<Table>,
  changes: RowChanges<Row<Table>>,
  nowMs: number,
): Row<Table> {
  const changedFields = pickChangedFields(row, changes);
  if (Object.keys(changedFields).length === 0) return row;
  return overwriteFields(table, row, changedFields, nowMs);
}

/** The tombstone of `row`, which holds none of its content. */
export function deleteRow<Table extends TableName>(
  table: Table,
  row: Row<Table>,
  nowMs: number,
): Row<Table> {
  if (row.deleted) return row;
  const updatedAt = getNextVersion(nowMs, row);
  const fieldUpdatedAt = { deleted: updatedAt };
  return eraseIfDeleted(table, { ...row, deleted: true, updatedAt, fieldUpdatedAt });
}

/**
 * A live version of `content` that supersedes `replacedRow`. The content keeps its own field
 * timestamps, so a later edit on another device still wins over it.
 */
export function reviveRow<RevivedRow extends RowMetadata>(
  content: RevivedRow,
  replacedRow: RowMetadata | undefined,
  nowMs: number,
): RevivedRow {
  const updatedAt = getNextVersion(nowMs, content, replacedRow ?? content);
  return stampFields({ ...content, deleted: false }, ['deleted'], updatedAt);
}

/**
 * Last-write-wins per field; a tie goes to `remoteRow`. If either row is a tombstone, the later
 * `deleted` timestamp wins the whole row. Returns `remoteRow` itself if nothing local wins, and
 * otherwise a version later than both, which must be pushed.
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

  const updatedAt = getNextVersion(0, localRow, remoteRow);
  if (localRow.deleted || remoteRow.deleted) {
    const isLocalLater = newerLocalEntries.some(([field]) => field === 'deleted');
    return isLocalLater ? { ...localRow, updatedAt } : remoteRow;
  }
  return {
    ...remoteRow,
    ...Object.fromEntries(
      newerLocalEntries.map(([field]) => [field, getFieldValue(localRow, field)]),
    ),
    updatedAt,
    fieldUpdatedAt: { ...remoteTimestamps, ...Object.fromEntries(newerLocalEntries) },
  };
}

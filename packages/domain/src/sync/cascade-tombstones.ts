import { type Instant, MS_PER_DAY, MS_PER_MINUTE } from '../calendar/calendar-date';
import type { RowMetadata } from '../tables/table-definition';
import type { Row, TableName } from '../tables/tables';
import { deleteRow, getFieldTimestamps } from './row-versions';

// A dose log or a phase is deleted either singly, which is the user's statement about it, or by the
// cascade from its entry or pet. A restore undoes only the second.

/** When `row` was last deleted or revived. */
export function getDeletedTimestamp(row: RowMetadata): Instant {
  return getFieldTimestamps(row).deleted ?? row.updatedAt;
}

/** Its version is the earliest possible, so that a single deletion on another device wins over it. */
export function deleteRowInCascade(table: TableName, row: Row): Row {
  const tombstone = deleteRow(table, row, 0);
  const { updatedAt } = tombstone;
  return { ...tombstone, fieldUpdatedAt: { deleted: updatedAt, cascade: updatedAt } };
}

/** Always `false` for the tombstone of a version 1 app, which has its parent's timestamp instead. */
export function isCascadeTombstone(row: Row): boolean {
  return row.deleted && getDeletedTimestamp(row) === row.fieldUpdatedAt?.cascade;
}

/** The tombstone of a row whose children the same device deletes, and restores on Undo. */
export function deleteParentRow(table: TableName, row: Row, nowMs: number): Row {
  const tombstone = deleteRow(table, row, nowMs);
  const { updatedAt } = tombstone;
  return { ...tombstone, fieldUpdatedAt: { deleted: updatedAt, children: updatedAt } };
}

/**
 * How long the live children of a deleted record are kept, since its Undo cannot restore them. A
 * version 1 app leaves all of them live, and may send its Undo only when it is next opened.
 */
export function getOrphanRetentionMs(tombstone: Row): number {
  const wereChildrenDeleted = getDeletedTimestamp(tombstone) === tombstone.fieldUpdatedAt?.children;
  return wereChildrenDeleted ? 10 * MS_PER_MINUTE : 30 * MS_PER_DAY;
}

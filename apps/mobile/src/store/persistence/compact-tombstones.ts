import type { Instant } from '@pet-records/domain/calendar/calendar-date';
import {
  getFieldValue,
  getTableDefinition,
  type RecordTableName,
  type Row,
} from '@pet-records/domain/tables/tables';
import { eraseIfDeleted } from '@pet-records/domain/tables/tombstones';

import type { StoredRow } from '../tables/partition';

/** With its keys and blank values, a tombstone would take as much space as the row that it replaces. */
type CompactTombstone = [
  id: string,
  createdAt: Instant,
  updatedAt: Instant,
  fieldUpdatedAt: Row['fieldUpdatedAt'],
  parentId: unknown,
  metadata: Omit<StoredRow, 'row'>,
];

export type CompactRow = StoredRow | CompactTombstone;

export function compactTombstones(
  table: RecordTableName,
  rows: readonly StoredRow[],
): CompactRow[] {
  const { parent } = getTableDefinition(table);
  return rows.map((storedRow) => {
    if (!storedRow.row.deleted) return storedRow;
    const { row, ...metadata } = storedRow;
    const parentId = parent ? getFieldValue(row, parent.idField) : null;
    return [row.id, row.createdAt, row.updatedAt, row.fieldUpdatedAt, parentId, metadata];
  });
}

export function expandTombstones(
  table: RecordTableName,
  petId: string,
  rows: CompactRow[],
): StoredRow[] {
  if (!rows.some(Array.isArray)) return rows as StoredRow[];
  const { parent } = getTableDefinition(table);
  const blankRow = eraseIfDeleted(table, { petId, deleted: true } as Row<RecordTableName>);
  return rows.map((compactRow) => {
    if (!Array.isArray(compactRow)) return compactRow;
    const [id, createdAt, updatedAt, fieldUpdatedAt, parentId, metadata] = compactRow;
    const parentField = parent && { [parent.idField]: parentId };
    return {
      row: { ...blankRow, id, createdAt, updatedAt, fieldUpdatedAt, ...parentField },
      ...metadata,
    };
  });
}

import {
  getFieldValue,
  getTableDefinition,
  RECORD_TABLE_NAMES,
  type Row,
  TABLE_NAMES,
  type TableName,
  type TableRow,
} from '@pet-records/domain/tables/tables';
import { concatArrays } from '@pet-records/domain/utilities/concat-arrays';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';
import { memoizeByValue, memoizeWeakly } from '@pet-records/domain/utilities/memoize';

import type { RootState } from '../root-reducer';
import type { RowReference } from './partition';
import { listLiveChunks, listLiveRows, selectPartition } from './row-selectors';

// A record is a child of its pet, and of the record that its table's `parent` names.

export const PARENT_TABLE_NAMES = TABLE_NAMES.filter(
  (table) =>
    table === 'pets' ||
    RECORD_TABLE_NAMES.some((child) => getTableDefinition(child).parent?.table === table),
);

const getChunkGrouper = memoizeByValue((idField: string) =>
  memoizeWeakly((rows: readonly Row[]) => groupByKey(rows, (row) => getFieldValue(row, idField))),
);

/** The child rows that are not tombstones. */
export function listChildRows(
  state: RootState,
  parentTable: TableName,
  { id, petId = id }: RowReference,
): TableRow[] {
  function listRows(table: TableName): readonly Row[] {
    const partition = selectPartition(state, table, petId);
    if (parentTable === 'pets') return listLiveRows(partition);
    const { parent } = getTableDefinition(table);
    if (parent?.table !== parentTable) return [];
    const groupChunk = getChunkGrouper(parent.idField);
    return listLiveChunks(partition).flatMap((chunk) => groupChunk(chunk).get(id) ?? []);
  }
  return concatArrays(
    RECORD_TABLE_NAMES.map((table) => listRows(table).map((row) => ({ table, row }) as TableRow)),
  );
}

export function hasParentAmong(
  table: TableName,
  row: Row,
  parentIds: ReadonlySet<unknown>,
): boolean {
  const idField = getTableDefinition(table).parent?.idField;
  return (
    parentIds.has(getFieldValue(row, 'petId')) ||
    (idField !== undefined && parentIds.has(getFieldValue(row, idField)))
  );
}

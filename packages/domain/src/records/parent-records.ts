import {
  getFieldValue,
  getTableDefinition,
  type HealthEntry,
  type PetRecords,
  type RecordTableName,
  type Row,
} from '../tables/tables';
import { memoizeWeakly } from '../utilities/memoize';

const indexById = memoizeWeakly(
  (rows: readonly HealthEntry[]) => new Map<unknown, HealthEntry>(rows.map((row) => [row.id, row])),
);

/** `undefined` if `table` has no parent, or if the parent of `row` is deleted or not yet synced. */
export function findParentRecord(
  records: PetRecords,
  table: RecordTableName,
  row: Row<RecordTableName>,
): HealthEntry | undefined {
  const { parent } = getTableDefinition(table);
  return parent && indexById(records[parent.table]).get(getFieldValue(row, parent.idField));
}

/** The rows of `table` that the user can see, which excludes those without their parent record. */
export function listVisibleRows<Table extends RecordTableName>(
  records: PetRecords,
  table: Table,
): readonly Row<Table>[] {
  const rowsByTable: { [Name in RecordTableName]: readonly Row<Name>[] } = records;
  const rows: readonly Row<Table>[] = rowsByTable[table];
  if (!getTableDefinition(table).parent) return rows;
  return rows.filter((row) => findParentRecord(records, table, row));
}

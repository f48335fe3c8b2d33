import type { PetRecords, RecordTableName } from '../tables/tables';
import { listVisibleRows } from './parent-records';

export function countRecords(records: PetRecords, table: RecordTableName): number {
  return listVisibleRows(records, table).length;
}

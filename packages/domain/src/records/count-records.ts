import { listEntryLogs } from '../care/dose-logs';
import type { PetRecords, RecordTableName } from '../schemas/tables';

/** Omits the logs of a deleted health entry, which stay stored so that Undo can restore them. */
export function countRecords(records: PetRecords, table: RecordTableName): number {
  if (table !== 'healthLogs') return records[table].length;
  return records.healthEntries.reduce(
    (count, entry) => count + listEntryLogs(records, entry).length,
    0,
  );
}

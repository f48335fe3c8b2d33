import { findParentRecord } from '../records/parent-records';
import { costFields } from '../schemas/fields';
import { getFieldTimestamps } from '../sync/row-versions';
import {
  getFieldValue,
  getTableDefinition,
  type LookupItem,
  type PetRecords,
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type Row,
} from '../tables/tables';
import { type IncrementalTask, visitIncrementally } from '../utilities/incremental-task';
import { type BackupTables, mapTables } from './format';

const COST_FIELD_NAMES = Object.keys(costFields);
/** These name the sender's account or lists. */
const PRIVATE_FIELD_NAMES = ['remoteKey', 'groupId'];
/** Sent without their timestamps, so that a second copy does not archive or move the recipient's pet. */
const PLACEMENT_FIELD_NAMES = ['archivedOn', 'archivedTime', 'sortIndex'];

/** A withheld field has no timestamp, so its `null` replaces no value in any merge. */
function toSharedRow(row: Row, includesCosts: boolean): Row {
  const fieldUpdatedAt = { ...getFieldTimestamps(row) };
  const sharedRow: Row & Record<string, unknown> = { ...row, fieldUpdatedAt };
  for (const name of [...PRIVATE_FIELD_NAMES, ...COST_FIELD_NAMES].filter((key) => key in row)) {
    if (includesCosts && COST_FIELD_NAMES.includes(name)) {
      // The cost then wins over the `null` of an earlier copy without costs.
      fieldUpdatedAt[name] ??= row.createdAt;
    } else {
      sharedRow[name] = null;
      delete fieldUpdatedAt[name];
    }
  }
  for (const name of PLACEMENT_FIELD_NAMES) delete fieldUpdatedAt[name];
  return sharedRow;
}

/** One pet, its records, and the lookup items that they use. */
export function* extractSharedPet(
  records: PetRecords,
  lookupItems: readonly LookupItem[],
  includesCosts: boolean,
): IncrementalTask<BackupTables> {
  const tables = mapTables((): Row[] => []);
  const usedItemIds = new Set<unknown>([records.pet.speciesId]);
  for (const table of RECORD_TABLE_NAMES) {
    yield* visitIncrementally<Row<RecordTableName>>(records[table], (row) => {
      if (getTableDefinition(table).parent && !findParentRecord(records, table, row)) return;
      usedItemIds.add(getFieldValue(row, 'typeId'));
      tables[table].push(toSharedRow(row, includesCosts));
    });
  }
  tables.pets = [toSharedRow(records.pet, includesCosts)];
  tables.lookupItems = lookupItems.filter(({ id }) => usedItemIds.has(id));
  return tables as BackupTables;
}

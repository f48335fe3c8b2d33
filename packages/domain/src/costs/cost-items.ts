import { compareChronologically, type DateRange, isInRange } from '../calendar/calendar-date';
import type { LookupIndex } from '../lookups/labels';
import { memoizeWeakly } from '../memoize';
import type { CostTableName, RecordSummary } from '../records/record-mappers';
import { listRecordSummaries } from '../records/record-summaries';
import type { PetRecords } from '../schemas/tables';

export type CostItem = RecordSummary & { table: CostTableName; cost: number };

const COST_TABLE_NAMES: readonly CostTableName[] = [
  'events',
  'appointments',
  'healthEntries',
  'healthLogs',
  'trainingEntries',
];

const getPetItemLookup = memoizeWeakly((lookupIndex: LookupIndex) =>
  memoizeWeakly(
    (records: PetRecords) =>
      COST_TABLE_NAMES.flatMap((table) =>
        listRecordSummaries(records, table, { lookupIndex }, (row) => row.cost !== null),
      ) as CostItem[],
  ),
);

/**
 * The records with a cost dated within `range`, in no particular order. A repeating entry counts
 * once, on its start date.
 */
export function listCostItems(
  pets: readonly PetRecords[],
  lookupIndex: LookupIndex,
  range: DateRange,
): CostItem[] {
  const listPetItems = getPetItemLookup(lookupIndex);
  return pets.flatMap((records) =>
    listPetItems(records).filter((item) => isInRange(item.date, range)),
  );
}

/** Returns a copy of `items`, newest first. */
export function sortCostItems(items: readonly CostItem[]): CostItem[] {
  return [...items].sort(
    (first, second) =>
      compareChronologically(second.date, first.date) || (first.id < second.id ? -1 : 1),
  );
}

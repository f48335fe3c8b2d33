import { compareChronologically, type DateRange, isInRange } from '../calendar/calendar-date';
import {
  listRecordSummaries,
  type RecordSummary,
  type SummaryContext,
} from '../records/record-summaries';
import { COST_TABLE_NAMES, type CostTableName, type PetRecords } from '../tables/tables';
import { memoizeWeakly } from '../utilities/memoize';

export type CostItem = RecordSummary & { table: CostTableName; cost: number };

const getPetItemLookup = memoizeWeakly((context: SummaryContext) =>
  memoizeWeakly(
    (records: PetRecords) =>
      COST_TABLE_NAMES.flatMap((table) =>
        listRecordSummaries(records, table, context, (row) => row.cost !== null),
      ) as CostItem[],
  ),
);

/**
 * The records with a cost dated within `range`, in no particular order. A repeating entry counts
 * once, on its start date.
 */
export function listCostItems(
  pets: readonly PetRecords[],
  context: SummaryContext,
  range: DateRange,
): CostItem[] {
  const listPetItems = getPetItemLookup(context);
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

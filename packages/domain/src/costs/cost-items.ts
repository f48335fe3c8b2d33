import { compareChronologically, type DateRange, isInRange } from '../calendar/calendar-date';
import {
  type RecordSummary,
  summarizeRecord,
  type SummaryContext,
} from '../records/record-summaries';
import { listRowChunks } from '../records/row-chunks';
import {
  COST_TABLE_NAMES,
  type CostTableName,
  type PetRecords,
  type RecordTableName,
  type Row,
} from '../tables/tables';
import { type IncrementalTask, mapIncrementally } from '../utilities/incremental-task';
import { memoizeWeakly } from '../utilities/memoize';

/** `cost` is 0 for a record that has only a `reimbursedAmount`. */
export type CostItem = RecordSummary & { table: CostTableName; cost: number };

interface CostChunk {
  table: CostTableName;
  rows: readonly Row<RecordTableName>[];
}

const listRowsWithAmount = memoizeWeakly((rows: readonly Row<RecordTableName>[]) =>
  rows.filter((row) => 'cost' in row && (row.cost ?? row.reimbursedAmount) !== null),
);

function listCostChunks(records: PetRecords): CostChunk[] {
  return COST_TABLE_NAMES.flatMap((table) =>
    listRowChunks(records, table).map((rows) => ({ table, rows })),
  );
}

function listChunkItems(
  records: PetRecords,
  { table, rows }: CostChunk,
  context: SummaryContext,
): CostItem[] {
  return listRowsWithAmount(rows)
    .flatMap((row) => summarizeRecord(records, table, row, context) ?? [])
    .map((summary) => Object.assign(summary, { table, cost: summary.cost ?? 0 }));
}

const getPetItemLookup = memoizeWeakly((context: SummaryContext) =>
  memoizeWeakly((records: PetRecords): CostItem[] =>
    listCostChunks(records).flatMap((chunk) => listChunkItems(records, chunk, context)),
  ),
);

/**
 * The records with an amount dated within `range`, in no particular order. A repeating entry counts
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

/** `listCostItems` for one pet, in steps. */
export function* collectCostItems(
  records: PetRecords,
  context: SummaryContext,
  range: DateRange,
): IncrementalTask<CostItem[]> {
  const listItems = (chunk: CostChunk): CostItem[] =>
    listChunkItems(records, chunk, context).filter((item) => isInRange(item.date, range));
  return (yield* mapIncrementally(listCostChunks(records), listItems, 1)).flat();
}

/** Returns a copy of `items`, newest first. */
export function sortCostItems(items: readonly CostItem[]): CostItem[] {
  return [...items].sort(
    (first, second) =>
      compareChronologically(second.date, first.date) || (first.id < second.id ? -1 : 1),
  );
}

import {
  getFieldValue,
  getTableDefinition,
  type LookupItem,
  type PetRecords,
  RECORD_TABLE_NAMES,
  type Row,
} from '../tables/tables';
import { memoizeWeakly } from '../utilities/memoize';
import { listRowChunks } from './row-chunks';

const TYPED_TABLE_NAMES = RECORD_TABLE_NAMES.filter(
  (table) => 'typeId' in getTableDefinition(table).fields,
);

const countRowsByTypeId = memoizeWeakly((rows: readonly Row[]) => {
  const counts = new Map<unknown, number>();
  rows.forEach((row) => {
    const typeId = getFieldValue(row, 'typeId');
    counts.set(typeId, (counts.get(typeId) ?? 0) + 1);
  });
  return counts;
});

/** The types that the pet has the most records of come first. Ties keep the order of `types`. */
export function sortTypesByUsage(types: readonly LookupItem[], records: PetRecords): LookupItem[] {
  const chunkCounts = TYPED_TABLE_NAMES.flatMap((table) => listRowChunks(records, table)).map(
    countRowsByTypeId,
  );
  return types
    .map((type) => ({
      type,
      count: chunkCounts.reduce((sum, counts) => sum + (counts.get(type.id) ?? 0), 0),
    }))
    .sort((first, second) => second.count - first.count)
    .map(({ type }) => type);
}

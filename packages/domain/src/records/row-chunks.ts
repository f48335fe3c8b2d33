import type { PetRecords, RecordTableName, Row } from '../tables/tables';
import { memoizeWeakly } from '../utilities/memoize';
import { splitIntoBatches } from '../utilities/split-into-batches';

/** About what one of the store's shards holds. */
const ROWS_PER_CHUNK = 256;

type RecordRows = readonly Row<RecordTableName>[];

const splitRows = memoizeWeakly((rows: RecordRows) => splitIntoBatches(rows, ROWS_PER_CHUNK));

/** A table's rows in short arrays that keep their identity, so that work on one can be memoized. */
export function listRowChunks(records: PetRecords, table: RecordTableName): readonly RecordRows[] {
  return records.listChunks?.(table) ?? splitRows(records[table]);
}

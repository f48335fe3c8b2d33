import type { CalendarDate } from '../calendar/calendar-date';
import { memoizeWeakly } from '../utilities/memoize';
import { summarizeRecord } from '../records/record-summaries';
import type { SummaryContext } from '../records/record-summaries';
import {
  type PetRecords,
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type Row,
} from '../tables/tables';
import { foldText } from './search-terms';

/** Bounds the work of one step of a search. */
const ROWS_PER_CHUNK = 256;
/** A weight has no text. */
const SEARCHED_TABLE_NAMES = RECORD_TABLE_NAMES.filter((table) => table !== 'weights');

export interface IndexedRecord {
  table: RecordTableName;
  row: Row<RecordTableName>;
  date: CalendarDate;
  foldedText: string;
}

function indexRows<Table extends RecordTableName>(
  records: PetRecords,
  table: Table,
  rows: readonly Row<Table>[],
  context: SummaryContext,
): IndexedRecord[] {
  const chunk: IndexedRecord[] = [];
  rows.forEach((row) => {
    // A dose log without notes would only repeat its entry.
    if ('notes' in row && row.notes === null) return;
    const content = summarizeRecord(records, table, row, context);
    if (!content) return;
    const label = content.parentId ? content.title : content.typeKey;
    const foldedText = foldText(`${label}\n${content.texts.join('\n')}`);
    chunk.push({ table, row, date: content.date, foldedText });
  });
  return chunk;
}

/** The chunks of an array of rows that are built so far, and what else they were built from. */
interface ChunkCache {
  chunks: IndexedRecord[][];
  context?: SummaryContext;
  healthEntries?: PetRecords['healthEntries'];
}

const getChunkCache = memoizeWeakly<readonly Row[], ChunkCache>(() => ({ chunks: [] }));

/** Builds each chunk on first use. An edit invalidates only the chunks of its pet and table. */
export function* iterateChunks(
  records: PetRecords,
  context: SummaryContext,
): Generator<readonly IndexedRecord[]> {
  for (const table of SEARCHED_TABLE_NAMES) {
    const rows = records[table];
    const healthEntries = table === 'healthLogs' ? records.healthEntries : undefined;
    const cache = getChunkCache(rows);
    if (cache.context !== context || cache.healthEntries !== healthEntries) {
      Object.assign(cache, { chunks: [], context, healthEntries });
    }
    const { chunks } = cache;
    for (let index = 0; index * ROWS_PER_CHUNK < rows.length; index += 1) {
      const startIndex = index * ROWS_PER_CHUNK;
      yield (chunks[index] ??= indexRows(
        records,
        table,
        rows.slice(startIndex, startIndex + ROWS_PER_CHUNK),
        context,
      ));
    }
  }
}

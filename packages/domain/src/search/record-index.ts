import type { CalendarDate } from '../calendar/calendar-date';
import { findParentRecord } from '../records/parent-records';
import { listRowTexts, summarizeRecord, type SummaryContext } from '../records/record-summaries';
import { listRowChunks } from '../records/row-chunks';
import {
  getTableDefinition,
  type PetRecords,
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type Row,
} from '../tables/tables';
import { listPhases } from '../treatments/phases';
import { groupByKey } from '../utilities/group-by-key';
import { memoizeWeakly } from '../utilities/memoize';
import { foldText } from './fold-text';

const SEARCHED_TABLE_NAMES = RECORD_TABLE_NAMES.filter(
  (table) => getTableDefinition(table).textFields.length > 0,
);

export interface IndexedRecord {
  table: RecordTableName;
  row: Row<RecordTableName>;
  date: CalendarDate;
  time: string;
  foldedText: string;
}

type RecordRows = readonly Row<RecordTableName>[];

/** Each phase copies the details of its treatment, and only the first with a text is a result. */
function repeatsEarlierPhase(
  records: PetRecords,
  table: RecordTableName,
  row: Row<RecordTableName>,
): boolean {
  if (!getTableDefinition(table).titleField) return false;
  const entry = findParentRecord(records, table, row);
  const phases = entry ? listPhases(records, entry) : [];
  const index = phases.findIndex(({ id }) => id === row.id);
  return (
    index > 0 && phases[index]?.prescription.details === phases[index - 1]?.prescription.details
  );
}

function indexRows(
  records: PetRecords,
  table: RecordTableName,
  rows: RecordRows,
  context: SummaryContext,
): ChunkIndex {
  const indexedRecords = rows.flatMap((row) => {
    if (repeatsEarlierPhase(records, table, row)) return [];
    const summary = summarizeRecord(records, table, row, context);
    if (!summary) return [];
    const { date, time, parentId, texts, title, typeKey } = summary;
    const foldedText = foldText(`${parentId ? title : typeKey}\n${texts.join('\n')}`);
    return { table, row, date, time, foldedText };
  });
  const recordsByText = groupByKey(indexedRecords, ({ foldedText }) => foldedText);
  const texts = [...recordsByText.keys()];
  return { recordsByText, texts, joinedText: texts.join('\n') };
}

export interface ChunkIndex {
  recordsByText: ReadonlyMap<string, readonly IndexedRecord[]>;
  /** The keys of `recordsByText`. */
  texts: readonly string[];
  /** A term that is not in it is in none of `texts`. */
  joinedText: string;
}

/** What a chunk's index was built from, and the index. */
interface ChunkCache {
  searchedRows?: RecordRows;
  context?: SummaryContext;
  records?: PetRecords;
  index?: ChunkIndex;
}

const getChunkCache = memoizeWeakly<RecordRows, ChunkCache>(() => ({}));

/** Indexes each chunk on first use. An edit invalidates the chunk of its row. */
export function* iterateChunks(
  records: PetRecords,
  context: SummaryContext,
): Generator<ChunkIndex> {
  for (const table of SEARCHED_TABLE_NAMES) {
    const { parent } = getTableDefinition(table);
    for (const rows of listRowChunks(records, table)) {
      const cache = getChunkCache(rows);
      // A row that is part of another record takes its title from that record. Without a text of
      // its own, it would only repeat it.
      cache.searchedRows ??= parent
        ? rows.filter((row) => listRowTexts(table, row).length > 0)
        : rows;
      const titleSource = parent && records;
      if (!cache.index || cache.context !== context || cache.records !== titleSource) {
        cache.index = indexRows(records, table, cache.searchedRows, context);
        Object.assign(cache, { context, records: titleSource });
      }
      yield cache.index;
    }
  }
}

import { compareChronologically } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import {
  getTableDefinition,
  type PetRecords,
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type Row,
} from '../tables/tables';
import { memoizeByValue, memoizeWeakly } from '../utilities/memoize';
import { type RecordSummary, summarizeRecord, type SummaryContext } from './record-summaries';
import { createRowSpan, listNewestRows } from './row-spans';

const MAX_RECENT_COUNT = 4;
/** Keeps a table that is written daily from displacing all others. */
const MAX_COUNT_PER_TABLE = 2;

/** The tables whose rows are records in their own right, and not parts of another record. */
export const STANDALONE_TABLE_NAMES = RECORD_TABLE_NAMES.filter(
  (table) => !getTableDefinition(table).parent,
);

const getSpanLookup = memoizeByValue((table: RecordTableName) =>
  memoizeWeakly((chunk: readonly Row<RecordTableName>[]) =>
    createRowSpan(chunk, (row) => getTableDefinition(table).getTime(row)),
  ),
);

/** The newest rows of `table` that are not dated after `now`, without sorting the table. */
export function listNewestRecords<Table extends RecordTableName>(
  records: PetRecords,
  table: Table,
  maxCount: number,
  { now }: LocalTime,
): Row<Table>[] {
  const definition = getTableDefinition(table);
  const chunks: readonly (readonly Row<RecordTableName>[])[] = records.listChunks?.(table) ?? [
    records[table],
  ];
  const spans = chunks.map(getSpanLookup(table));
  // An instant does not compare with a local time, and records what has happened in any case.
  const maxTime = spans.some(({ latest }) => latest.endsWith('Z')) ? undefined : now;
  return listNewestRows(spans, (row) => definition.getTime(row), maxCount, maxTime) as Row<Table>[];
}

/** A few of the pet's latest records of any kind, newest first. */
export function listRecentRecords(
  records: PetRecords,
  time: LocalTime,
  context: SummaryContext,
): RecordSummary[] {
  return STANDALONE_TABLE_NAMES.flatMap((table) =>
    listNewestRecords(records, table, MAX_COUNT_PER_TABLE, time).flatMap(
      (row) => summarizeRecord(records, table, row, context) ?? [],
    ),
  )
    .sort((first, second) => compareChronologically(second.date, first.date))
    .slice(0, MAX_RECENT_COUNT);
}

import { type CalendarDate, getDatePart } from '../calendar/calendar-date';
import { toLocalDateTime } from '../calendar/time-zone';
import { getLogDateTime } from '../care/dose-logs';
import type { Formatter } from '../formatting/formatter';
import { getFirstLine } from '../formatting/text';
import { getLookupLabel, type LookupIndex, normalizeLabel } from '../lookups/labels';
import { memoizeWeakly } from '../memoize';
import type { HealthEntry, LookupItem, PetRecords, RecordTableName, Row } from '../schemas/tables';

/** The form that all record types share in costs, search and reports. */
export interface RecordSummary {
  table: RecordTableName;
  id: string;
  petId: string;
  /** For a health log, which has no editor of its own, the id of its entry; otherwise `null`. */
  healthEntryId: string | null;
  date: CalendarDate;
  /** Ends in "(removed)" if the type is removed. */
  typeLabel: string;
  /** Equal for equal labels, across all type lists and whether removed or not. */
  typeKey: string;
  title: string;
  /** The non-empty free texts of the record itself, in full. */
  texts: string[];
  cost: number | null;
}

export interface SummaryContext {
  lookupIndex: LookupIndex;
  formatter: Formatter;
  timeZone: string;
}

export type CostTableName = Exclude<RecordTableName, 'weights' | 'photos'>;

/** The part of `SummaryContext` that the mapper of each table reads. */
export type ContextByTable = Record<CostTableName, Pick<SummaryContext, 'lookupIndex'>> &
  Record<'weights' | 'photos', SummaryContext>;

type RecordType = Pick<RecordSummary, 'typeLabel' | 'typeKey'>;
type TypedRow = Row<'events' | 'appointments' | 'healthEntries'>;

interface RecordContent {
  date: CalendarDate;
  type: RecordType;
  title: string;
  texts: (string | null)[];
  cost: number | null;
  healthEntryId?: string;
}

/** The first line of the details, or else the label of the type. */
export function getRecordTitle(
  row: Pick<TypedRow, 'details' | 'typeId'>,
  lookupIndex: LookupIndex,
): string {
  return getFirstLine(row.details) ?? getLookupLabel(lookupIndex, row.typeId);
}

function createFixedType(typeLabel: string): RecordType {
  return { typeLabel, typeKey: normalizeLabel(typeLabel) };
}

const TRAINING_TYPE = createFixedType('Training');
const WEIGHT_TYPE = createFixedType('Weight');
const PHOTO_TYPE = createFixedType('Photo');

const getTypeKey = memoizeWeakly((item: LookupItem) => normalizeLabel(item.label));

function mapTypedRow(row: TypedRow, date: CalendarDate, lookupIndex: LookupIndex): RecordContent {
  const item = lookupIndex.get(row.typeId);
  const typeLabel = getLookupLabel(lookupIndex, row.typeId).trim();
  return {
    date,
    type: item ? { typeLabel, typeKey: getTypeKey(item) } : createFixedType(typeLabel),
    title: getRecordTitle(row, lookupIndex),
    texts: [row.details],
    cost: row.cost,
  };
}

const indexEntriesById = memoizeWeakly(
  (entries: readonly HealthEntry[]) => new Map(entries.map((entry) => [entry.id, entry])),
);

/** A mapper returns `null` for a row that is to be ignored. */
export const RECORD_MAPPERS: {
  [Table in RecordTableName]: (
    row: Row<Table>,
    context: ContextByTable[Table],
    records: PetRecords,
  ) => RecordContent | null;
} = {
  events: (row, { lookupIndex }) => mapTypedRow(row, row.date, lookupIndex),
  appointments: (row, { lookupIndex }) => ({
    ...mapTypedRow(row, getDatePart(row.start), lookupIndex),
    texts: [row.details, row.location],
  }),
  healthEntries: (row, { lookupIndex }) => mapTypedRow(row, getDatePart(row.start), lookupIndex),
  healthLogs(row, { lookupIndex }, records) {
    const entry = indexEntriesById(records.healthEntries).get(row.healthEntryId);
    if (!entry) return null;
    const { date, type, title } = mapTypedRow(entry, getDatePart(getLogDateTime(row)), lookupIndex);
    return { date, type, title, texts: [row.notes], cost: row.cost, healthEntryId: entry.id };
  },
  trainingEntries: (row) => ({
    date: row.date,
    type: TRAINING_TYPE,
    title: row.type,
    texts: [row.type, row.comments],
    cost: row.cost,
  }),
  weights: (row, { formatter }) => ({
    date: row.date,
    type: WEIGHT_TYPE,
    title: formatter.formatWeight(row.valueKg),
    texts: [],
    cost: null,
  }),
  photos: (row, { timeZone }) => ({
    date: getDatePart(toLocalDateTime(Date.parse(row.takenAt), timeZone)),
    type: PHOTO_TYPE,
    title: getFirstLine(row.caption) ?? PHOTO_TYPE.typeLabel,
    texts: [row.caption],
    cost: null,
  }),
};

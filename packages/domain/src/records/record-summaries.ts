import { type CalendarDate, getDatePart } from '../calendar/calendar-date';
import { toLocalDateTime } from '../calendar/time-zone';
import type { Formatter } from '../formatting/formatter';
import { getFirstLine } from '../formatting/text';
import { getLookupLabel, getPlainLabel, type LookupIndex, normalizeLabel } from '../lookups/labels';
import {
  getFieldValue,
  getTableDefinition,
  type PetRecords,
  type RecordTableName,
  type Row,
  type TableName,
} from '../tables/tables';
import { findPhaseAt, listPhases } from '../treatments/phases';
import { memoizeByValue } from '../utilities/memoize';
import { findParentRecord } from './parent-records';

/** The form that all record types share in costs, search and reports. */
export interface RecordSummary {
  table: RecordTableName;
  id: string;
  petId: string;
  /** The id of the record that this row is part of, if its table has a parent. */
  parentId: string | null;
  /** A date, a local date-time or an instant. */
  time: string;
  date: CalendarDate;
  typeId: string | null;
  /** Says so if the type is removed. */
  typeLabel: string;
  /** Equal for equal labels, across all type lists and whether removed or not. */
  typeKey: string;
  title: string;
  /** The non-empty free texts of the record itself, in full. */
  texts: string[];
  cost: number | null;
  reimbursedAmount: number | null;
}

export interface SummaryContext {
  lookupIndex: LookupIndex;
  formatter: Formatter;
  timeZone: string;
}

/** The first line of the details, or else the label of the type. */
export function getRecordTitle(
  row: { details: string | null; typeId: string },
  lookupIndex: LookupIndex,
): string {
  return getFirstLine(row.details) ?? getLookupLabel(lookupIndex, row.typeId);
}

function readText(row: Row, fieldName: string | undefined): string | null {
  const value = fieldName === undefined ? null : getFieldValue(row, fieldName);
  return typeof value === 'string' && value !== '' ? value : null;
}

/** The non-empty values of the table's `textFields`. */
export function listRowTexts(table: TableName, row: Row): string[] {
  return getTableDefinition(table).textFields.flatMap((name) => readText(row, name) ?? []);
}

function toLocalDate(time: string, timeZone: string): CalendarDate {
  return getDatePart(time.endsWith('Z') ? toLocalDateTime(Date.parse(time), timeZone) : time);
}

export function getRecordDate(
  table: RecordTableName,
  row: Row<RecordTableName>,
  timeZone: string,
): CalendarDate {
  return toLocalDate(getTableDefinition(table).getTime(row), timeZone);
}

const getTypeKey = memoizeByValue(normalizeLabel);

/** `row` belongs to `records`. Returns `null` if its parent record is deleted or absent. */
export function summarizeRecord(
  records: PetRecords,
  table: RecordTableName,
  row: Row<RecordTableName>,
  { lookupIndex, formatter, timeZone }: SummaryContext,
): RecordSummary | null {
  const definition = getTableDefinition(table);
  const parent = findParentRecord(records, table, row);
  if (definition.parent && !parent) return null;

  const typeId = readText(parent ?? row, 'typeId');
  const noun = formatter.formatMessage(`tables.${table}.noun`);
  const typeLabel = typeId === null ? noun : getLookupLabel(lookupIndex, typeId).trim();
  const time = definition.getTime(row);
  // A part of a treatment has the name that the treatment had at its time.
  const phase = parent && findPhaseAt(listPhases(records, parent), time);
  const titleText = readText(row, definition.titleField) ?? phase?.prescription.details ?? null;
  return {
    table,
    id: row.id,
    petId: row.petId,
    parentId: parent?.id ?? null,
    time,
    date: toLocalDate(time, timeZone),
    typeId,
    typeLabel,
    typeKey: getTypeKey(typeId === null ? noun : getPlainLabel(lookupIndex, typeId)),
    title:
      getFirstLine(titleText) ?? definition.formatValue?.(row, formatter, records.pet) ?? typeLabel,
    texts: listRowTexts(table, row),
    cost: 'cost' in row ? row.cost : null,
    reimbursedAmount: 'reimbursedAmount' in row ? row.reimbursedAmount : null,
  };
}

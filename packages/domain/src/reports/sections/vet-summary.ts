import {
  compareChronologically,
  type DateRange,
  getDatePart,
  isInRange,
  type LocalDateTime,
} from '../../calendar/calendar-date';
import { canBeOverdue } from '../../care/active-records';
import { findLastDoneLog, listEntryHistory } from '../../care/dose-logs';
import { getLogDateTime } from '../../tables/definitions/health-logs';
import { findDoseLog } from '../../care/doses';
import { joinParts } from '../../formatting/text';
import { getLookupLabel } from '../../lookups/labels';
import { getRecordTitle } from '../../records/record-summaries';
import type { HealthEntry, PetRecords } from '../../tables/tables';
import type { ReportBlock, ReportContext, TableBlock } from '../report-model';
import { createNotes, createTables, RECORD_COLUMNS } from './common-blocks';
import { createTreatmentTables } from './current-treatments';
import { formatCourse, isSingleDose, listEntriesInRange } from './treatments';
import { createWeightCharts } from './weights';

/** Each list has its own limit, so that weekly food purchases cannot displace last year's surgery. */
const MAX_ROW_COUNTS = { history: 20, doses: 10, events: 5 };

interface HistoryItem {
  /** A calendar date for a record without a time. */
  start: LocalDateTime;
  typeId: string;
  text: string;
}

function filterByRange(items: readonly HistoryItem[], range: DateRange): HistoryItem[] {
  return items.filter(({ start }) => isInRange(getDatePart(start), range));
}

/** A single dose is dated when it was given. A treatment that was only planned says so. */
function createEntryHistoryItem(
  records: PetRecords,
  entry: HealthEntry,
  { formatter, time }: ReportContext,
): HistoryItem {
  const createItem = (outcome: string | null, start = entry.start): HistoryItem => ({
    start,
    typeId: entry.typeId,
    text: joinParts(entry.details, formatCourse(entry, formatter), outcome),
  });
  const lastDoneLog = findLastDoneLog(records, entry);
  if (lastDoneLog) {
    const doneDateTime = getLogDateTime(lastDoneLog);
    return isSingleDose(entry)
      ? createItem(null, doneDateTime)
      : createItem(`Last done ${formatter.formatDate(getDatePart(doneDateTime))}`);
  }
  if (isSingleDose(entry) && findDoseLog(records, entry, entry.start)) return createItem('Skipped');
  return createItem(canBeOverdue(entry, entry.start, time) ? 'Not marked as done' : null);
}

/** Includes a course that began before the range and runs into it. */
function listHistory(records: PetRecords, context: ReportContext): HistoryItem[] {
  const { range } = context;
  const appointments = records.appointments.map(({ start, typeId, details, location }) => ({
    start,
    typeId,
    text: joinParts(details, location),
  }));
  const singleDoses = records.healthEntries
    .filter(isSingleDose)
    .map((entry) => createEntryHistoryItem(records, entry, context));
  const courses = listEntriesInRange(records.healthEntries, range)
    .filter((entry) => !isSingleDose(entry))
    .map((entry) => createEntryHistoryItem(records, entry, context));
  return [...filterByRange([...appointments, ...singleDoses], range), ...courses];
}

/** The doses that were skipped or have a note. */
function listSkippedOrAnnotatedDoses(
  records: PetRecords,
  { range, lookupIndex }: ReportContext,
): HistoryItem[] {
  const doses = records.healthEntries.flatMap((entry) =>
    listEntryHistory(records, entry)
      .filter(({ status, notes }) => status === 'skipped' || notes !== null)
      .map((log) => ({
        start: getLogDateTime(log),
        typeId: entry.typeId,
        text: joinParts(`${getRecordTitle(entry, lookupIndex)}: ${log.status}`, log.notes),
      })),
  );
  return filterByRange(doses, range);
}

function createRecentTables(
  heading: string,
  items: readonly HistoryItem[],
  maxRowCount: number,
  { lookupIndex, formatter }: ReportContext,
): TableBlock[] {
  const rows = [...items]
    .sort((first, second) => compareChronologically(second.start, first.start))
    .slice(0, maxRowCount)
    .map(({ start, typeId, text }) => ({
      cells: [formatter.formatDate(getDatePart(start)), getLookupLabel(lookupIndex, typeId), text],
    }));
  const limitText = ` (latest ${rows.length} of ${formatter.formatNumber(items.length)})`;
  return createTables(
    items.length > rows.length ? heading + limitText : heading,
    RECORD_COLUMNS,
    rows,
  );
}

export function createVetSummaryBlocks(records: PetRecords, context: ReportContext): ReportBlock[] {
  const isPast = ({ start }: HistoryItem): boolean => start <= context.time.now;
  const history = listHistory(records, context).filter(isPast);
  const doses = listSkippedOrAnnotatedDoses(records, context);
  const events = filterByRange(
    records.events.map(({ date, typeId, details }) => ({
      start: date,
      typeId,
      text: details ?? '',
    })),
    context.range,
  ).filter(isPast);
  return [
    ...createNotes('Medical alerts', records.pet.medicalAlerts, true),
    ...createTreatmentTables(records, context),
    ...createWeightCharts(records, context),
    ...createRecentTables('Recent history', history, MAX_ROW_COUNTS.history, context),
    ...createRecentTables('Skipped doses and dose notes', doses, MAX_ROW_COUNTS.doses, context),
    ...createRecentTables('Recent events', events, MAX_ROW_COUNTS.events, context),
    ...createNotes('Vet contact', records.pet.vetContact),
  ];
}

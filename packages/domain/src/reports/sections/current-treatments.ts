import {
  addDays,
  compareChronologically,
  getDatePart,
  type LocalDateTime,
} from '../../calendar/calendar-date';
import type { LocalTime } from '../../calendar/local-time';
import { canBeOverdue } from '../../care/active-records';
import { getLogDateTime } from '../../tables/definitions/health-logs';
import { listDoses } from '../../care/doses';
import { getEntryStatus } from '../../care/entry-status';
import type { HealthEntry, PetRecords } from '../../tables/tables';
import type { ReportContext, TableBlock, TableColumn } from '../report-model';
import { createTables, joinLines } from './common-blocks';
import { formatCourse, formatTreatment } from './treatments';

const ADHERENCE_DAY_COUNT = 14;

const COLUMNS: TableColumn[] = [
  { label: 'Treatment', widthPercent: 28, isEmphasized: true, isStacked: true },
  { label: 'Schedule', widthPercent: 25, isStacked: true },
  { label: 'Last done', widthPercent: 25 },
  { label: 'Next due', widthPercent: 22 },
];

/** `null` unless several doses were due. Unmarked doses from before the entry existed are not counted. */
function formatAdherence(records: PetRecords, entry: HealthEntry, time: LocalTime): string | null {
  const range = { startDate: addDays(time.today, 1 - ADHERENCE_DAY_COUNT), endDate: time.today };
  const doses = listDoses(records, entry, range).filter(
    ({ occurrenceStart, log }) =>
      log !== null || (occurrenceStart < time.now && canBeOverdue(entry, occurrenceStart, time)),
  );
  const doneCount = doses.filter(({ log }) => log?.status === 'done').length;
  return doses.length > 1
    ? `${doneCount} of ${doses.length} doses in the last ${ADHERENCE_DAY_COUNT} days`
    : null;
}

/** `null` if the entry is not overdue, not due again and not waiting for its end date. */
function createTreatmentRow(
  records: PetRecords,
  entry: HealthEntry,
  { time, lookupIndex, formatter }: ReportContext,
): { cells: string[]; sortKey: string } | null {
  const { overdueOccurrence, nextOccurrence, lastDoneLog } = getEntryStatus(records, entry, time);
  const sortKey = overdueOccurrence ?? nextOccurrence ?? entry.end;
  if (sortKey === null || (overdueOccurrence === null && sortKey < time.today)) return null;

  const formatDate = (dateTime: LocalDateTime): string =>
    formatter.formatDate(getDatePart(dateTime));
  const formatOccurrence = entry.repeat === 'daily' ? formatter.formatDateTime : formatDate;
  const schedule = joinLines(
    formatCourse(entry, formatter),
    entry.repeat !== 'none' && `From ${formatDate(entry.start)}`,
  );
  const lastDone =
    lastDoneLog &&
    joinLines(formatOccurrence(getLogDateTime(lastDoneLog)), formatAdherence(records, entry, time));
  const nextDue = overdueOccurrence
    ? joinLines('Overdue since', formatOccurrence(overdueOccurrence))
    : nextOccurrence && formatOccurrence(nextOccurrence);
  return {
    sortKey,
    cells: [
      formatTreatment(entry, lookupIndex),
      schedule || 'Once',
      lastDone ?? 'Not recorded',
      nextDue ?? 'None',
    ],
  };
}

/** Most urgent first, and independent of the report's date range. An archived pet has none. */
export function createTreatmentTables(records: PetRecords, context: ReportContext): TableBlock[] {
  if (records.pet.archivedOn !== null) return [];
  const rows = records.healthEntries
    .flatMap((entry) => createTreatmentRow(records, entry, context) ?? [])
    .sort((first, second) => compareChronologically(first.sortKey, second.sortKey))
    .map(({ cells }) => ({ cells }));
  return createTables('Current treatments', COLUMNS, rows);
}

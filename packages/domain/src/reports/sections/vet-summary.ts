import {
  compareChronologically,
  getDatePart,
  isInRange,
  type LocalDateTime,
} from '../../calendar/calendar-date';
import { getLogDateTime } from '../../care/dose-logs';
import { getEntryStatus } from '../../care/entry-status';
import { joinParts } from '../../formatting/text';
import { getLookupLabel } from '../../lookups/labels';
import type { RecordSummary } from '../../records/record-mappers';
import { listRecordSummaries } from '../../records/record-summaries';
import type { PetRecords } from '../../schemas/tables';
import type { ReportBlock, ReportContext, TableBlock, TableColumn } from '../report-model';
import {
  createNotes,
  createTables,
  formatDateTimeLines,
  joinLines,
  RECORD_COLUMNS,
} from './common-blocks';
import { formatCourse } from './health';
import { createWeightCharts } from './weights';

const MAX_HISTORY_ROW_COUNT = 20;

const TREATMENT_COLUMNS: TableColumn[] = [
  { label: 'Treatment', widthPercent: 36, isEmphasized: true, isStacked: true },
  { label: 'Schedule', widthPercent: 24 },
  { label: 'Last done', widthPercent: 20 },
  { label: 'Next due', widthPercent: 20 },
];

/** The entries that are overdue, due again or not yet ended, most urgent first, whatever the range. */
function createTreatmentTables(
  records: PetRecords,
  { time, lookupIndex, formatter }: ReportContext,
): TableBlock[] {
  if (records.pet.archivedOn !== null) return [];
  const treatments = records.healthEntries.flatMap((entry) => {
    const { overdueOccurrence, nextOccurrence, lastDoneLog } = getEntryStatus(records, entry, time);
    const dueOccurrence = overdueOccurrence ?? nextOccurrence;
    const sortKey =
      dueOccurrence ?? (entry.end !== null && entry.end >= time.today ? entry.end : null);
    if (sortKey === null) return [];
    const formatOccurrence = (dateTime: LocalDateTime): string =>
      entry.repeat === 'daily'
        ? formatDateTimeLines(dateTime, formatter)
        : formatter.formatDate(getDatePart(dateTime));
    const cells = [
      entry.details ?? getLookupLabel(lookupIndex, entry.typeId),
      joinLines(
        formatCourse(entry, formatter) || 'Once',
        entry.repeat !== 'none' && `From ${formatter.formatDate(getDatePart(entry.start))}`,
      ),
      lastDoneLog ? formatOccurrence(getLogDateTime(lastDoneLog)) : 'Not recorded',
      dueOccurrence
        ? joinLines(overdueOccurrence && 'Overdue since', formatOccurrence(dueOccurrence))
        : 'None',
    ];
    return { cells, sortKey };
  });
  treatments.sort((first, second) => compareChronologically(first.sortKey, second.sortKey));
  return createTables(
    'Current treatments',
    TREATMENT_COLUMNS,
    treatments.map(({ cells }) => ({ cells })),
  );
}

/** Routine doses are left out: only those that were skipped or have a note tell a vet anything new. */
function listNotableDoses(records: PetRecords, context: ReportContext): RecordSummary[] {
  return (['skipped', 'done'] as const).flatMap((status) =>
    listRecordSummaries(
      records,
      'healthLogs',
      context,
      (log) => log.status === status && (status === 'skipped' || log.notes !== null),
    ).map((dose) => ({ ...dose, texts: [joinParts(dose.title, `Dose ${status}`), ...dose.texts] })),
  );
}

function createHistoryTables(records: PetRecords, context: ReportContext): TableBlock[] {
  const { range, time, formatter } = context;
  const summaries = (['appointments', 'healthEntries', 'events'] as const)
    .flatMap((table) => listRecordSummaries(records, table, context))
    .concat(listNotableDoses(records, context))
    .filter(({ date }) => date <= time.today && isInRange(date, range))
    .sort((first, second) => compareChronologically(second.date, first.date));
  const rows = summaries.slice(0, MAX_HISTORY_ROW_COUNT).map(({ date, typeLabel, texts }) => ({
    cells: [formatter.formatDate(date), typeLabel, joinParts(...texts)],
  }));
  const limitText = ` (latest ${rows.length} of ${formatter.formatNumber(summaries.length)} records)`;
  return createTables(
    `Recent history${summaries.length > rows.length ? limitText : ''}`,
    RECORD_COLUMNS,
    rows,
  );
}

export function createVetSummaryBlocks(records: PetRecords, context: ReportContext): ReportBlock[] {
  return [
    ...createNotes('Medical alerts', records.pet.medicalAlerts, true),
    ...createTreatmentTables(records, context),
    ...createWeightCharts(records, context),
    ...createHistoryTables(records, context),
    ...createNotes('Vet contact', records.pet.vetContact),
  ];
}

import {
  type DateRange,
  getDatePart,
  isInRange,
  MAX_DATE,
  MIN_DATE,
} from '../../calendar/calendar-date';
import { getLogDateTime } from '../../care/dose-logs';
import { formatSchedule } from '../../care/schedule-text';
import { formatLogStatus } from '../../care/status-text';
import { sumCosts } from '../../costs/cost-totals';
import type { Formatter } from '../../formatting/formatter';
import { getLookupLabel } from '../../lookups/labels';
import { getRecordTitle } from '../../records/record-mappers';
import type { HealthEntry, PetRecords } from '../../schemas/tables';
import type { ReportBlock, ReportContext, TableColumn } from '../report-model';
import {
  createCostTables,
  createNotes,
  DATE_COLUMN,
  formatDateTimeLines,
  joinLines,
  listRowsInRange,
  TYPE_COLUMN,
} from './common-blocks';

const ENTRY_COLUMNS: TableColumn[] = [
  { ...DATE_COLUMN, label: 'Start' },
  TYPE_COLUMN,
  { label: 'Details', widthPercent: 31, isStacked: true },
  { label: 'Schedule', widthPercent: 20, isStacked: true },
];

const DOSE_COLUMNS: TableColumn[] = [
  { label: 'Treatment', widthPercent: 30, isEmphasized: true, isStacked: true },
  { label: 'Due', widthPercent: 26 },
  { label: 'Status and notes', widthPercent: 30 },
];

/** A title repeats on every dose, so a long one is cut. The entry's own row has it in full. */
const LONG_TITLE_PATTERN = /^(.{60}).{2,}$/u;

export function formatCourse(entry: HealthEntry, formatter: Formatter): string {
  const isSingleDose = entry.repeat === 'none' && entry.additionalTimes.length === 0;
  return joinLines(
    // A no-break space keeps a time with its AM or PM.
    !isSingleDose && formatSchedule(entry, formatter).replace(/ (?=[AP]M)/g, '\u00a0'),
    entry.end && `Until ${formatter.formatDate(entry.end)}`,
  );
}

function isEndedBefore({ start, end, repeat }: HealthEntry, { startDate }: DateRange): boolean {
  return (end ?? (repeat === 'none' ? getDatePart(start) : MAX_DATE)) < startDate;
}

/** Lists every entry that runs during the range. Its cost counts only if it also starts there. */
export function createHealthBlocks(
  { healthEntries, healthLogs }: PetRecords,
  { range, lookupIndex, formatter }: ReportContext,
): ReportBlock[] {
  const entryItems = listRowsInRange(
    healthEntries,
    { ...range, startDate: MIN_DATE },
    ({ start }) => start,
  )
    .filter((entry) => !isEndedBefore(entry, range))
    .map((entry) => ({
      cells: [
        formatDateTimeLines(entry.start, formatter),
        getLookupLabel(lookupIndex, entry.typeId),
        entry.details ?? '',
        formatCourse(entry, formatter),
      ],
      cost: isInRange(getDatePart(entry.start), range) ? entry.cost : null,
    }));

  const titlesByEntryId = new Map(
    healthEntries.map((entry) => [
      entry.id,
      getRecordTitle(entry, lookupIndex).replace(LONG_TITLE_PATTERN, '$1…'),
    ]),
  );
  const doseItems = listRowsInRange(healthLogs, range, getLogDateTime).flatMap((log) => {
    const title = titlesByEntryId.get(log.healthEntryId);
    if (title === undefined) return [];
    const status = joinLines(formatLogStatus(log, formatter), log.notes);
    return {
      cells: [title, formatter.formatDateTime(log.occurrenceStart), status],
      cost: log.cost,
    };
  });

  const hasTwoTotals = sumCosts(entryItems) > 0 && sumCosts(doseItems) > 0;
  const total = formatter.formatCost(sumCosts([...entryItems, ...doseItems]));
  return [
    ...createCostTables('Health entries', ENTRY_COLUMNS, entryItems, formatter),
    ...createCostTables('Dose history', DOSE_COLUMNS, doseItems, formatter),
    ...createNotes(
      'Total health costs',
      hasTwoTotals ? `${total} for entries and doses together` : null,
    ),
  ];
}

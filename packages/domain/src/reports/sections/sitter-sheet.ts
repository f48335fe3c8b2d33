import {
  addDays,
  type CalendarDate,
  compareChronologically,
  countDaysBetween,
  type DateRange,
  getDatePart,
  getDayOfMonth,
  getTimePart,
} from '../../calendar/calendar-date';
import { type Dose, listDoses } from '../../care/doses';
import type { Formatter } from '../../formatting/formatter';
import { groupByKey } from '../../utilities/group-by-key';
import type { PetRecords } from '../../tables/tables';
import type {
  ReportBlock,
  ReportContext,
  TableBlock,
  TableCell,
  TableColumn,
} from '../report-model';
import { createNotes, createTables, joinLines, RECORD_COLUMNS } from './common-blocks';
import { listAppointmentItems } from './record-lists';
import { formatTreatment } from './treatments';

export const MAX_SITTER_DAY_COUNT = 92;
const DAYS_PER_TABLE = 7;

function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_value, index) =>
    addDays(startDate, index),
  );
}

function formatDayLabel(date: CalendarDate, formatter: Formatter): string {
  return joinLines(formatter.formatDateAs(date, 'shortWeekday'), String(getDayOfMonth(date)));
}

/** A dose that is already marked must not read as one to give. */
function createDoseCell(dose: Dose | undefined, formatter: Formatter): TableCell {
  if (!dose) return '';
  if (dose.log?.status === 'skipped') return 'Skip';
  return { isChecked: dose.log !== null, label: formatter.formatDateTime(dose.occurrenceStart) };
}

/** One row per treatment and time of day, and one column per date of `week`. */
function createDoseTables(
  records: PetRecords,
  week: DateRange,
  { lookupIndex, formatter, time }: ReportContext,
): TableBlock[] {
  // A partial week keeps its empty columns, so that the tables of all weeks align.
  const dates = listDates({ ...week, endDate: addDays(week.startDate, DAYS_PER_TABLE - 1) });
  const rows = records.healthEntries
    .flatMap((entry) =>
      [
        ...groupByKey(listDoses(records, entry, week), (dose) => getTimePart(dose.occurrenceStart)),
      ].map(([clockTime, doses]) => ({ entry, clockTime, doses })),
    )
    .sort((first, second) => compareChronologically(first.clockTime, second.clockTime))
    .map(({ entry, clockTime, doses }) => ({
      cells: [
        formatTreatment(entry, lookupIndex),
        formatter.formatTime(clockTime),
        ...dates.map((date) =>
          createDoseCell(
            doses.find((dose) => getDatePart(dose.occurrenceStart) === date),
            formatter,
          ),
        ),
      ],
    }));
  const columns: TableColumn[] = [
    { label: 'Treatment', widthPercent: 38, isEmphasized: true, isStacked: true },
    { label: 'Time', widthPercent: 13, isStacked: true },
    ...dates.map((date) => ({
      label: date <= week.endDate ? formatDayLabel(date, formatter) : '',
      widthPercent: 7,
      align: 'center' as const,
    })),
  ];
  const period = [...new Set([week.startDate, week.endDate])].map((date) =>
    formatter.formatShortDate(date, time.today),
  );
  return createTables(`Doses for ${records.pet.name}, ${period.join(' – ')}`, columns, rows);
}

export function createSitterSheetBlocks(
  records: PetRecords,
  context: ReportContext,
): ReportBlock[] {
  const { pet } = records;
  const dates = listDates(context.range);
  const doseTables = dates.flatMap((startDate, index) => {
    if (index % DAYS_PER_TABLE > 0 || pet.archivedOn !== null) return [];
    const endDate = dates[index + DAYS_PER_TABLE - 1] ?? context.range.endDate;
    return createDoseTables(records, { startDate, endDate }, context);
  });
  const appointmentRows = listAppointmentItems(records, context)
    .map(({ cells }) => ({ cells }))
    .reverse();
  return [
    ...createNotes('Medical alerts', pet.medicalAlerts, true),
    ...createNotes('Care instructions', pet.careInstructions),
    ...createNotes('Vet contact', pet.vetContact),
    ...(doseTables.length > 0
      ? doseTables
      : createNotes('Doses', 'No doses are due on these dates.')),
    ...createTables(`Appointments for ${pet.name}`, RECORD_COLUMNS, appointmentRows),
  ];
}

import {
  addDays,
  type CalendarDate,
  compareChronologically,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getDatePart,
  getDayOfMonth,
  getTimePart,
  pickEarlier,
} from '../../calendar/calendar-date';
import type { Formatter } from '../../formatting/formatter';
import { joinParts } from '../../formatting/text';
import type { PetRecords } from '../../tables/tables';
import { formatDoseAmount } from '../../treatments/dose-amounts';
import { formatDoseTitle } from '../../treatments/dose-text';
import { type Dose, getDoseAmount, listDoses } from '../../treatments/doses';
import { groupByKey } from '../../utilities/group-by-key';
import { concatTasks, type IncrementalTask } from '../../utilities/incremental-task';
import type { ReportContext, TableBlock, TableCell, TableColumn } from '../report-model';
import { type ColumnDefinition, createTables, joinLines, TREATMENT_COLUMN } from './common-blocks';
import { formatPeriod } from './date-text';
import { flatMapTreatments } from './treatment-spans';
import { formatTreatment } from './treatment-text';

const SKIPPED_COLUMNS: ColumnDefinition[] = [
  { ...TREATMENT_COLUMN, widthPercent: 38 },
  { labelKey: 'reports.columns.due', widthPercent: 26 },
  { labelKey: 'common.notes', widthPercent: 36 },
];

/** The amount follows the name, where further lines of instructions cannot hide it. */
function formatRowTitle(dose: Dose, { lookupIndex, formatter }: ReportContext): string {
  const amount = getDoseAmount(dose);
  const text = formatTreatment(dose.treatment, dose.phase, lookupIndex, formatter);
  const [name, ...instructions] = text.split('\n');
  return joinLines(joinParts(name, amount && formatDoseAmount(amount, formatter)), ...instructions);
}

function createDoseCell(
  dose: Dose | undefined,
  { formatDateTime, formatMessage }: Formatter,
): TableCell {
  if (!dose) return '';
  const label = joinParts(
    formatDateTime(dose.start),
    formatMessage(`schedule.state.${dose.state}`),
  );
  return { doseState: dose.state, label };
}

function createDayColumn(
  date: CalendarDate,
  week: DateRange,
  { formatDateAs }: Formatter,
): TableColumn {
  const label = joinLines(formatDateAs(date, 'shortWeekday'), String(getDayOfMonth(date)));
  return { label: date <= week.endDate ? label : '', widthPercent: 7, align: 'center' };
}

/** One row per treatment, time of day and amount, and one column per date. Skipped doses follow. */
function* createWeekTables(
  records: PetRecords,
  week: DateRange,
  context: ReportContext,
): IncrementalTask<TableBlock[]> {
  const { time, lookupIndex, formatter } = context;
  const { formatDateTime, formatMessage, formatShortDate, formatTime } = formatter;
  const doses = yield* flatMapTreatments(records, (treatment) =>
    listDoses(treatment, week, time).filter(({ isScheduled }) => isScheduled),
  );
  // A partial week keeps its empty columns, so that the tables of all weeks align.
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_value, index) =>
    addDays(week.startDate, index),
  );
  const dosesByRow = groupByKey(
    doses,
    (dose) => dose.treatment.entry.id + getTimePart(dose.start) + formatRowTitle(dose, context),
  );
  const rows = [...dosesByRow.values()]
    .sort(([first], [second]) =>
      compareChronologically(getTimePart(first.start), getTimePart(second.start)),
    )
    .map((rowDoses) => ({
      cells: [
        formatRowTitle(rowDoses[0], context),
        formatTime(getTimePart(rowDoses[0].start)),
        ...dates.map((date) =>
          createDoseCell(
            rowDoses.find(({ start }) => getDatePart(start) === date),
            formatter,
          ),
        ),
      ],
    }));
  const columns: (ColumnDefinition | TableColumn)[] = [
    { ...TREATMENT_COLUMN, widthPercent: 38 },
    { labelKey: 'common.time', widthPercent: 13, isStacked: true },
    ...dates.map((date) => createDayColumn(date, week, formatter)),
  ];
  const heading = formatMessage('reports.sitter.doses', {
    name: records.pet.name,
    dates: formatPeriod(week, {
      formatMessage,
      formatDate: (date) => formatShortDate(date, time.today),
    }),
  });
  const skippedRows = doses
    .filter(({ state }) => state === 'skipped')
    .map((dose) => ({
      cells: [
        formatDoseTitle(dose, lookupIndex, formatter),
        formatDateTime(dose.start),
        joinLines(...dose.logs.map(({ notes }) => notes)),
      ],
    }));
  return [
    ...createTables(heading, columns, rows, formatter),
    ...createTables(
      formatMessage('reports.sitter.skipped'),
      SKIPPED_COLUMNS,
      skippedRows,
      formatter,
    ),
  ];
}

export function createDoseTables(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<TableBlock[]> {
  const { range } = context;
  const weekCount = Math.ceil(
    (countDaysBetween(range.startDate, range.endDate) + 1) / DAYS_PER_WEEK,
  );
  const weekTasks = Array.from({ length: weekCount }, (_value, index) => {
    const startDate = addDays(range.startDate, index * DAYS_PER_WEEK);
    const endDate = pickEarlier(addDays(startDate, DAYS_PER_WEEK - 1), range.endDate);
    return createWeekTables(records, { startDate, endDate }, context);
  });
  return concatTasks(weekTasks);
}

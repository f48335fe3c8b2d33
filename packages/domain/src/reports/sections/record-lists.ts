import { joinParts } from '../../formatting/text';
import { getLookupLabel } from '../../lookups/labels';
import type { Appointment, PetRecords, Row } from '../../tables/tables';
import { type IncrementalTask, nestTask } from '../../utilities/incremental-task';
import type { ReportBlock, ReportContext } from '../report-model';
import { mapRowsInRange } from './collect-rows';
import {
  type ColumnDefinition,
  DATE_COLUMN,
  joinLines,
  RECORD_COLUMNS,
  TYPE_COLUMN,
} from './common-blocks';
import { createCostTables } from './cost-tables';
import { formatDateTimeLines } from './date-text';

const TRAINING_COLUMNS: ColumnDefinition[] = [
  DATE_COLUMN,
  { ...TYPE_COLUMN, widthPercent: 18 },
  { labelKey: 'reports.columns.result', widthPercent: 16, isStacked: true },
  { labelKey: 'records.training.comments', widthPercent: 48, isStacked: true },
];

type ListedTable = 'events' | 'appointments' | 'trainingEntries';

interface RecordList<ListedRow> {
  table: ListedTable;
  rows: readonly ListedRow[];
  columns: readonly ColumnDefinition[];
  getStart: (row: ListedRow) => string;
  createCells: (row: ListedRow) => string[];
}

function* createListBlocks<ListedRow extends Row<ListedTable>>(
  { table, rows, columns, getStart, createCells }: RecordList<ListedRow>,
  { range, formatter }: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const itemTask = mapRowsInRange(rows, range, getStart, (row) => ({
    cells: createCells(row),
    cost: row.cost,
    reimbursedAmount: row.reimbursedAmount,
  }));
  const items = yield* nestTask(itemTask, 0, 2);
  const heading = formatter.formatMessage(`tables.${table}.title`);
  return yield* nestTask(createCostTables(heading, columns, items, formatter), 1, 2);
}

export function createEventBlocks(
  { events }: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { lookupIndex, formatter } = context;
  return createListBlocks(
    {
      table: 'events',
      rows: events,
      columns: RECORD_COLUMNS,
      getStart: ({ date }) => date,
      createCells: ({ date, typeId, details }) => [
        formatter.formatDate(date),
        getLookupLabel(lookupIndex, typeId),
        details ?? '',
      ],
    },
    context,
  );
}

/** The cells of `RECORD_COLUMNS`. */
export function createAppointmentCells(
  { start, durationMin: minutes, typeId, details, location }: Appointment,
  { lookupIndex, formatter }: ReportContext,
): string[] {
  const duration =
    minutes > 0 && formatter.formatMessage('observations.duration.minutes', { minutes });
  return [
    formatDateTimeLines(start, formatter),
    getLookupLabel(lookupIndex, typeId),
    joinLines(details, joinParts(location, duration)),
  ];
}

export function createAppointmentBlocks(
  { appointments }: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  return createListBlocks(
    {
      table: 'appointments',
      rows: appointments,
      columns: RECORD_COLUMNS,
      getStart: ({ start }) => start,
      createCells: (appointment) => createAppointmentCells(appointment, context),
    },
    context,
  );
}

export function createTrainingBlocks(
  { trainingEntries }: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { formatDate, formatMessage } = context.formatter;
  return createListBlocks(
    {
      table: 'trainingEntries',
      rows: trainingEntries,
      columns: TRAINING_COLUMNS,
      getStart: ({ date }) => date,
      createCells: ({ date, type, rating, score, comments }) => [
        formatDate(date),
        type,
        joinLines(
          rating !== null && formatMessage('reports.training.rating', { rating }),
          score !== null && formatMessage('records.training.scoreValue', { score }),
        ),
        comments ?? '',
      ],
    },
    context,
  );
}

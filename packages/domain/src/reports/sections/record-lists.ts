import { joinParts } from '../../formatting/text';
import { getLookupLabel } from '../../lookups/labels';
import type { PetRecords } from '../../tables/tables';
import type { ReportBlock, ReportContext, TableColumn } from '../report-model';
import {
  createCostTables,
  DATE_COLUMN,
  DETAILS_COLUMN,
  formatDateTimeLines,
  joinLines,
  listRowsInRange,
  TYPE_COLUMN,
} from './common-blocks';

export function createEventBlocks(
  { events }: PetRecords,
  { range, lookupIndex, formatter }: ReportContext,
): ReportBlock[] {
  const items = listRowsInRange(events, range, ({ date }) => date).map(
    ({ date, typeId, details, cost }) => ({
      cells: [formatter.formatDate(date), getLookupLabel(lookupIndex, typeId), details ?? ''],
      cost,
    }),
  );
  return createCostTables('Events', [DATE_COLUMN, TYPE_COLUMN, DETAILS_COLUMN], items, formatter);
}

/** The date, type and details of each appointment in the range, newest first. */
export function listAppointmentItems(
  { appointments }: PetRecords,
  { range, lookupIndex, formatter }: ReportContext,
): { cells: string[]; cost: number | null }[] {
  return listRowsInRange(appointments, range, ({ start }) => start).map(
    ({ start, durationMin, typeId, details, location, cost }) => ({
      cells: [
        formatDateTimeLines(start, formatter),
        getLookupLabel(lookupIndex, typeId),
        joinLines(details, joinParts(location, durationMin > 0 && `${durationMin} min`)),
      ],
      cost,
    }),
  );
}

export function createAppointmentBlocks(
  records: PetRecords,
  context: ReportContext,
): ReportBlock[] {
  const items = listAppointmentItems(records, context);
  return createCostTables(
    'Appointments',
    [DATE_COLUMN, TYPE_COLUMN, DETAILS_COLUMN],
    items,
    context.formatter,
  );
}

const TRAINING_COLUMNS: TableColumn[] = [
  DATE_COLUMN,
  TYPE_COLUMN,
  { label: 'Result', widthPercent: 16, isStacked: true },
  { label: 'Comments', widthPercent: 35, isStacked: true },
];

export function createTrainingBlocks(
  { trainingEntries }: PetRecords,
  { range, formatter }: ReportContext,
): ReportBlock[] {
  const items = listRowsInRange(trainingEntries, range, ({ date }) => date).map(
    ({ date, type, rating, score, comments, cost }) => ({
      cells: [
        formatter.formatDate(date),
        type,
        joinLines(
          rating !== null && `${rating} of 5 stars`,
          score !== null && `Score ${formatter.formatNumber(score)}`,
        ),
        comments ?? '',
      ],
      cost,
    }),
  );
  return createCostTables('Training', TRAINING_COLUMNS, items, formatter);
}

import {
  type DateRange,
  getDatePart,
  getTimePart,
  isInRange,
  type LocalDateTime,
} from '../../calendar/calendar-date';
import { sumCosts } from '../../costs/cost-totals';
import type { Formatter } from '../../formatting/formatter';
import { sortRowsNewestFirst } from '../../records/sort-rows';
import type { NoteBlock, TableBlock, TableCell, TableColumn, TableRow } from '../report-model';

export const DATE_COLUMN: TableColumn = { label: 'Date', widthPercent: 16 };
export const TYPE_COLUMN: TableColumn = { label: 'Type', widthPercent: 19, isEmphasized: true };
export const DETAILS_COLUMN: TableColumn = { label: 'Details', widthPercent: 51, isStacked: true };
const COST_COLUMN: TableColumn = { label: 'Cost', widthPercent: 14, align: 'right' };

/** For a list of records without costs. */
export const RECORD_COLUMNS: TableColumn[] = [
  DATE_COLUMN,
  TYPE_COLUMN,
  { ...DETAILS_COLUMN, widthPercent: 65 },
];

/** The `rows` within `range`, newest first. `getStart` returns a date or a local date-time. */
export function listRowsInRange<Row extends { createdAt: string }>(
  rows: readonly Row[],
  range: DateRange,
  getStart: (row: Row) => string,
): Row[] {
  const rowsInRange = rows.filter((row) => isInRange(getDatePart(getStart(row)), range));
  return sortRowsNewestFirst(rowsInRange, getStart);
}

/** Puts each non-empty part on a line of its own. */
export function joinLines(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join('\n');
}

export function formatDateTimeLines(
  dateTime: LocalDateTime,
  { formatDate, formatTime }: Formatter,
): string {
  return joinLines(formatDate(getDatePart(dateTime)), formatTime(getTimePart(dateTime)));
}

/** No block if `text` is blank. */
export function createNotes(heading: string, text: string | null, isAlert = false): NoteBlock[] {
  return text?.trim() ? [{ kind: 'note', heading, text: text.trim(), isAlert }] : [];
}

/** No block if `rows` is empty. */
export function createTables(
  heading: string,
  columns: TableColumn[],
  rows: TableRow[],
): TableBlock[] {
  return rows.length > 0 ? [{ kind: 'table', heading, columns, rows }] : [];
}

function expandWidestColumn(columns: readonly TableColumn[], addedPercent: number): TableColumn[] {
  const widestColumn = columns.reduce((widest, column) =>
    column.widthPercent > widest.widthPercent ? column : widest,
  );
  return columns.map((column) =>
    column === widestColumn
      ? { ...column, widthPercent: column.widthPercent + addedPercent }
      : column,
  );
}

/** Adds the cost column and a total. If no item has a cost, the widest column takes that width. */
export function createCostTables(
  heading: string,
  columns: TableColumn[],
  items: readonly { cells: TableCell[]; cost: number | null }[],
  { formatCost }: Formatter,
): TableBlock[] {
  if (items.every(({ cost }) => cost === null)) {
    const rows = items.map(({ cells }) => ({ cells }));
    return createTables(heading, expandWidestColumn(columns, COST_COLUMN.widthPercent), rows);
  }
  const rows: TableRow[] = items.map(({ cells, cost }) => ({
    cells: [...cells, cost === null ? '' : formatCost(cost)],
  }));
  const emptyCells = columns.slice(1).map(() => '');
  rows.push({ cells: ['Total', ...emptyCells, formatCost(sumCosts(items))], isTotal: true });
  return createTables(heading, [...columns, COST_COLUMN], rows);
}

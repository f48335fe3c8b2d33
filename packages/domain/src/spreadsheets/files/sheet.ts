import { createMessage, type Message } from '../../messages/message';
import { InputError } from '../errors';

const MAX_ROW_COUNT = 100_000;

/** Only a workbook has numbers. Its dates, times and truth values are read as unambiguous text. */
export type Cell = string | number;

export interface SheetRow {
  /** The 1-based line, or row of a workbook, on which the row starts. */
  lineNumber: number;
  cells: Cell[];
  /** Why `cells` do not correspond to the columns. */
  syntaxError: Message | null;
}

export interface Sheet {
  /** `null` for a CSV file. */
  name: string | null;
  /** `null` for a sheet of a workbook. */
  delimiter: string | null;
  /** Empty for a column without a header. */
  headers: string[];
  /** Without titles, headers, blank rows and totals. */
  rows: SheetRow[];
  /** For each column, its first cell that is not blank. */
  sampleCells: (string | undefined)[];
}

/** A cell of an export. The `value` of a date or a time is in the form that rows hold. */
export type OutputCell =
  string | number | boolean | null | { type: 'date' | 'time' | 'dateTime'; value: string };

export interface OutputSheet {
  name: string;
  headers: string[];
  rows: OutputCell[][];
}

/** An unmapped column and a missing cell are empty. */
export function getCellText(cells: readonly Cell[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : String(cells[columnIndex] ?? '');
}

export function isNonBlank(cell: Cell): boolean {
  return typeof cell === 'number' || cell.trim() !== '';
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new InputError(createMessage('spreadsheets.file.tooManyRows', { max: MAX_ROW_COUNT }));
  }
}

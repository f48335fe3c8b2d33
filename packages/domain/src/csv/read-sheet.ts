import Papa from 'papaparse';

import type { IncrementalTask } from '../utilities/incremental-task';
import { isAmount } from './cells/numbers';
import { CsvInputError } from './errors';
import {
  findSheetLayout,
  isNonBlank,
  SEPARATOR_LINE_PATTERN,
  type SheetLayout,
} from './sheet-layout';

const MAX_ROW_COUNT = 100_000;
const MAX_COLUMN_COUNT = 500;
const CHARACTERS_PER_STEP = 100_000;
/** What a decoder writes for bytes that are invalid in its encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';
const TOTAL_LABEL_PATTERN = /^\s*((grand |sub-?)?totals?( \w+)?|sum|average|count):?\s*$/i;

export interface SheetRow {
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  cells: string[];
  /** Why `cells` do not correspond to the columns, in the user's words. */
  syntaxError: string | null;
}

export interface CsvSheet {
  delimiter: string;
  /** A column without a header is named "Column 1" and so on. */
  headers: string[];
  /** Without titles, headers, blank rows and totals. */
  rows: SheetRow[];
}

function* visitRows(
  text: string,
  { delimiter, newline }: SheetLayout,
  visitRow: (row: SheetRow) => void,
): IncrementalTask<void> {
  let nextLineNumber = 1;
  let newlineIndex = text.indexOf(newline);

  function visitCells(cells: string[], hasQuoteError: boolean, cursor: number): void {
    const lineNumber = nextLineNumber;
    while (newlineIndex !== -1 && newlineIndex < cursor) {
      nextLineNumber += 1;
      newlineIndex = text.indexOf(newline, newlineIndex + 1);
    }
    if (!cells.some(isNonBlank)) return;
    // The CR of a CRLF stays in the last cell unless that cell is quoted.
    if (text[cursor - 2] === '\r' && text[cursor - 1] === '\n' && text[cursor - 3] !== '"') {
      cells.push((cells.pop() ?? '').slice(0, -1));
    }
    const syntaxError = hasQuoteError
      ? describeQuoteError(lineNumber, nextLineNumber - Number(text[cursor - 1] === newline))
      : null;
    visitRow({ lineNumber, cells, syntaxError });
  }

  let cursor = 0;
  let hasMoreRows = true;
  while (hasMoreRows) {
    yield cursor / (text.length || 1);
    // A step starts at the preceding newline, since Papa Parse drops a leading U+FEFF uncounted.
    const offset = Math.max(0, cursor - 1);
    hasMoreRows = false;
    Papa.parse<string[]>(text.slice(offset), {
      delimiter,
      newline,
      // Fast mode splits the whole text before its first row.
      fastMode: false,
      step({ data, errors, meta }, parser) {
        cursor = offset + meta.cursor;
        visitCells(data, errors.length > 0, cursor);
        hasMoreRows = meta.cursor > CHARACTERS_PER_STEP && cursor < text.length;
        if (hasMoreRows) parser.abort();
      },
    });
  }
}

function describeQuoteError(firstLineNumber: number, lastLineNumber: number): string {
  const lines =
    lastLineNumber > firstLineNumber
      ? `lines ${firstLineNumber} to ${lastLineNumber}`
      : 'this line';
  return `A quotation mark (") is missing or out of place, so ${lines} can’t be read.`;
}

/** A label such as "Total" with nothing but amounts after it. */
function isTotalRow(cells: readonly string[]): boolean {
  return (
    TOTAL_LABEL_PATTERN.test(cells.find(isNonBlank) ?? '') &&
    cells.filter(isNonBlank).slice(1).every(isAmount)
  );
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new CsvInputError('This file has more than 100,000 rows. Split it into smaller files.');
  }
}

/** Finds the delimiter and the header. Throws `CsvInputError` for an empty or oversized sheet. */
export function* readCsvSheet(fileText: string): IncrementalTask<CsvSheet> {
  const text = fileText.replace(SEPARATOR_LINE_PATTERN, '').replace(/^\uFEFF+/, '');
  const layout = findSheetLayout(text, SEPARATOR_LINE_PATTERN.exec(fileText)?.[1]);
  const { delimiter, firstRowIndex, hasHeader } = layout;
  const rows: SheetRow[] = [];
  let firstCells: string[] = [];
  let rowIndex = -1;

  yield* visitRows(text, layout, (row) => {
    rowIndex += 1;
    const { cells } = row;
    if (rowIndex === firstRowIndex) firstCells = cells.slice(0, MAX_COLUMN_COUNT);
    // Joined files repeat their header.
    const isHeader = hasHeader && firstCells.every((cell, index) => cell === cells[index]);
    if (rowIndex < firstRowIndex || (!row.syntaxError && (isHeader || isTotalRow(cells)))) return;
    if (cells.length > firstCells.length && cells.slice(firstCells.length).some(isNonBlank)) {
      row.syntaxError ??= `This row has more values than there are columns. Put quotation marks around a value that contains ${delimiter === '\t' ? 'a tab' : `“${delimiter}”`}.`;
    }
    if (cells.some((cell) => cell.includes(REPLACEMENT_CHARACTER))) {
      row.syntaxError ??=
        'Some letters in this row can’t be read. Choose another text encoding, or type them again.';
    }
    assertRowCount(rows.push(row));
  });

  if (firstCells.length === 0) throw new CsvInputError('This file is empty.');
  const headers = firstCells.map(
    (cell, index) => (hasHeader && cell.trim()) || `Column ${index + 1}`,
  );
  return { delimiter, headers, rows };
}

import Papa from 'papaparse';

import { countKnownHeaders } from './column-mapping';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_768;
const SAMPLE_ROW_COUNT = 30;
/** Excel's delimiter declaration on the first line. */
export const SEPARATOR_LINE_PATTERN = /^"?sep=([^"\r\n\uFEFF])"?[,;\t]*(?=[\r\n])/i;
const DATE_PATTERN = /^\s*(\d+[-/. ]+\w+[-/. ]+\d|[a-z]+\.? \d+,? \d{4})/i;

export interface SheetLayout {
  delimiter: string;
  newline: '\n' | '\r';
  /** The index, among non-blank rows, of the header or else of the first data row. */
  firstRowIndex: number;
  hasHeader: boolean;
}

interface LayoutCandidate extends SheetLayout {
  knownHeaderCount: number;
  /** The number of sample rows that have several cells, as many as the first row. */
  alignedRowCount: number;
}

export function isNonBlank(cell: string): boolean {
  return cell.trim() !== '';
}

function containsDate(cells: readonly string[]): boolean {
  return cells.some((cell) => DATE_PATTERN.test(cell));
}

/** The first row that fills more than half of the table's width, which a title does not. */
function findFirstWideRowIndex(rows: readonly string[][]): number {
  const widths = rows.map((cells) => cells.filter(isNonBlank).length);
  const maxWidth = Math.max(...widths);
  return widths.findIndex((width) => width > maxWidth / 2);
}

function evaluateDelimiter(sample: string, delimiter: string): LayoutCandidate {
  const { data, meta } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
  const rows = data.slice(0, SAMPLE_ROW_COUNT);
  const knownCounts = rows.map((cells) => (containsDate(cells) ? 0 : countKnownHeaders(cells)));
  const knownHeaderCount = Math.max(...knownCounts);
  // A single known name can be a title ("Weight") or a value ("Dog").
  const hasKnownHeader = knownHeaderCount > 1;
  const firstRowIndex = hasKnownHeader
    ? knownCounts.indexOf(knownHeaderCount)
    : findFirstWideRowIndex(rows);
  const firstRow = rows[firstRowIndex] ?? [];
  // In `a, "b, c"` the quote opens a cell only if the space counts as part of the delimiter.
  const isPadded =
    sample.includes(`${delimiter} "`) && firstRow.slice(1).every((cell) => cell.startsWith(' '));
  return {
    delimiter: isPadded ? `${delimiter} ` : delimiter,
    // Splitting CRLF at LF also reads files that mix the two.
    newline: meta.linebreak === '\r' ? '\r' : '\n',
    firstRowIndex,
    hasHeader: !containsDate(firstRow),
    knownHeaderCount: hasKnownHeader ? knownHeaderCount : 0,
    alignedRowCount: rows.filter(({ length }) => length > 1 && length === firstRow.length).length,
  };
}

/** Papa Parse's own guess counts cells only, which title rows and decimal commas mislead. */
export function findSheetLayout(text: string, declaredDelimiter?: string): SheetLayout {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return (declaredDelimiter ? [declaredDelimiter] : DELIMITERS)
    .map((delimiter) => evaluateDelimiter(sample, delimiter))
    .reduce((best, candidate) => {
      const difference =
        candidate.knownHeaderCount - best.knownHeaderCount ||
        candidate.alignedRowCount - best.alignedRowCount;
      return difference > 0 ? candidate : best;
    });
}

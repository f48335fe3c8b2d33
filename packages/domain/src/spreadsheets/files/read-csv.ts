import Papa from 'papaparse';

import { createMessage, type Message } from '../../messages/message';
import { type IncrementalTask, nestTask } from '../../utilities/incremental-task';
import type { Vocabulary } from '../vocabulary';
import { assertRowCount, isNonBlank, type Sheet, type SheetRow } from './sheet';
import { buildSheet, findHeaderRow, SAMPLE_ROW_COUNT } from './sheet-layout';

const DELIMITERS = [',', ';', '\t', '|'];
const CHARACTERS_PER_STEP = 32_768;
/** Excel's delimiter declaration on the first line. */
const SEPARATOR_LINE_PATTERN = /^"?sep=([^"\r\n\uFEFF])"?[,;\t]*(?=[\r\n])/i;
/** What a decoder writes for bytes that are invalid in its encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

interface Dialect {
  delimiter: string;
  newline: '\n' | '\r';
  /** Known headers count most, and then the sample rows that are as wide as the header. */
  score: number;
}

/** Papa Parse's own guess counts cells only, which title rows and decimal commas mislead. */
function evaluateDelimiter(sample: string, delimiter: string, vocabulary: Vocabulary): Dialect {
  const { data, meta } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
  const rows = data.slice(0, SAMPLE_ROW_COUNT);
  const { rowIndex, knownHeaderCount } = findHeaderRow(rows, vocabulary);
  const firstRow = rows[rowIndex] ?? [];
  const alignedRows = rows.filter(({ length }) => length > 1 && length === firstRow.length);
  // In `a, "b, c"` the quote opens a cell only if the space counts as part of the delimiter.
  const isPadded =
    sample.includes(`${delimiter} "`) && firstRow.slice(1).every((cell) => cell.startsWith(' '));
  return {
    delimiter: isPadded ? `${delimiter} ` : delimiter,
    // Splitting CRLF at LF also reads files that mix the two.
    newline: meta.linebreak === '\r' ? '\r' : '\n',
    score: knownHeaderCount * (SAMPLE_ROW_COUNT + 1) + alignedRows.length,
  };
}

function findSyntaxError(
  rowText: string,
  hasQuoteError: boolean,
  lines: { first: number; last: number },
): Message | null {
  if (hasQuoteError) {
    return lines.last > lines.first
      ? createMessage('spreadsheets.row.quoteInLines', lines)
      : createMessage('spreadsheets.row.quoteInLine');
  }
  if (rowText.includes('\0')) return createMessage('validation.unstorableCharacter');
  return rowText.includes(REPLACEMENT_CHARACTER)
    ? createMessage('spreadsheets.row.undecodable')
    : null;
}

function* splitRows(text: string, { delimiter, newline }: Dialect): IncrementalTask<SheetRow[]> {
  const rows: SheetRow[] = [];
  const pausedParsers: Papa.Parser[] = [];
  let nextLineNumber = 1;
  let cursor = 0;

  function addRow({ data: cells, errors, meta }: Papa.ParseStepResult<string[]>): void {
    const rowText = text.slice(cursor, meta.cursor);
    const lineNumber = nextLineNumber;
    cursor = meta.cursor;
    nextLineNumber += rowText.split(newline).length - 1;
    if (!cells.some(isNonBlank)) return;
    // The CR of a CRLF stays in the last cell unless that cell is quoted.
    if (rowText.endsWith('\r\n') && !rowText.endsWith('"\r\n')) {
      cells.push((cells.pop() ?? '').replace(/\r$/, ''));
    }
    const lines = { first: lineNumber, last: nextLineNumber - Number(rowText.endsWith(newline)) };
    rows.push({
      lineNumber,
      cells,
      syntaxError: findSyntaxError(rowText, errors.length > 0, lines),
    });
    assertRowCount(rows.length - SAMPLE_ROW_COUNT);
  }

  const configuration = {
    delimiter,
    newline,
    fastMode: false,
    chunkSize: CHARACTERS_PER_STEP,
    step: addRow,
    chunk(_results: unknown, parser: Papa.Parser): void {
      parser.pause();
      pausedParsers.push(parser);
    },
  };
  Papa.parse(text, configuration);
  while (pausedParsers.length > 0) {
    yield cursor / (text.length || 1);
    pausedParsers.pop()?.resume();
  }
  return rows;
}

/** Finds the delimiter and the header. Throws `InputError` for an oversized sheet. */
export function* readCsv(fileText: string, vocabulary: Vocabulary): IncrementalTask<Sheet> {
  const text = fileText.replace(SEPARATOR_LINE_PATTERN, '').replace(/^\uFEFF+/, '');
  const declaredDelimiter = SEPARATOR_LINE_PATTERN.exec(fileText)?.[1];
  let dialect: Dialect = { delimiter: ',', newline: '\n', score: -1 };
  for (const delimiter of declaredDelimiter ? [declaredDelimiter] : DELIMITERS) {
    yield 0;
    const candidate = evaluateDelimiter(text.slice(0, CHARACTERS_PER_STEP), delimiter, vocabulary);
    if (candidate.score > dialect.score) dialect = candidate;
  }
  const rows = yield* nestTask(splitRows(text, dialect), 0, 2);
  const source = { name: null, delimiter: dialect.delimiter };
  return yield* nestTask(buildSheet(source, rows, vocabulary), 1, 2);
}

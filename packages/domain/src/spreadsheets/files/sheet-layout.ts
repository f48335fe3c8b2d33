import { createMessage } from '../../messages/message';
import { MASS_UNITS } from '../../numbers/mass-units';
import { type IncrementalTask, visitIncrementally } from '../../utilities/incremental-task';
import { isAmount } from '../cells/numbers';
import { countKnownHeaders, splitHeader } from '../headers';
import { findWord, type Vocabulary } from '../vocabulary';
import { assertRowCount, type Cell, isNonBlank, type Sheet, type SheetRow } from './sheet';

export const SAMPLE_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 500;
const DATE_PATTERN = /^\s*(\d{1,4}[-/. ]+\w{1,12}[-/. ]+\d|[a-z]+\.? \d+,? \d{4})/i;
const UNIT_PATTERN = /^([([][^\d\s]+[)\]]|[a-z]+\/d?l|°[CF]|[$£¥€%]|min)$/i;

interface HeaderRow {
  /** The index of the header, or else of the first data row. */
  rowIndex: number;
  hasHeader: boolean;
  knownHeaderCount: number;
}

function containsDate(cells: readonly Cell[]): boolean {
  return cells.some((cell) => DATE_PATTERN.test(String(cell)));
}

/** The first row that fills more than half of the table's width, which a title does not. */
function findFirstWideRowIndex(rows: readonly Cell[][]): number {
  const widths = rows.map((cells) => cells.filter(isNonBlank).length);
  const maxWidth = Math.max(...widths);
  return widths.findIndex((width) => width > maxWidth / 2);
}

/** @param sampleRows The first rows that are not blank. */
export function findHeaderRow(sampleRows: readonly Cell[][], vocabulary: Vocabulary): HeaderRow {
  const rows = sampleRows.map((cells) => cells.slice(0, MAX_COLUMN_COUNT));
  const knownCounts = rows.map((cells) =>
    containsDate(cells) ? 0 : countKnownHeaders(cells.map(String), vocabulary),
  );
  const maxCount = Math.max(...knownCounts);
  // A single known name can be a title ("Weight") or a value ("Dog").
  const knownHeaderCount = maxCount > 1 ? maxCount : 0;
  const rowIndex = knownHeaderCount ? knownCounts.indexOf(maxCount) : findFirstWideRowIndex(rows);
  return { rowIndex, hasHeader: !containsDate(rows[rowIndex] ?? []), knownHeaderCount };
}

/** A label such as "Total" or "Total 2020" with nothing but amounts after it. */
function isTotalRow(cells: readonly Cell[], vocabulary: Vocabulary): boolean {
  if (containsDate(cells)) return false;
  const [label = '', ...amounts] = cells.filter(isNonBlank).map(String);
  const [firstWord = '', ...otherWords] = label.trim().split(' ');
  const isTotalLabel =
    findWord(label, ['total'], vocabulary) ??
    (otherWords.length === 1 && findWord(firstWord, ['total'], vocabulary));
  return Boolean(isTotalLabel) && amounts.every(isAmount);
}

/** Whether `cells` are the second line of a header, which holds units such as "kg" and "(mg/dL)". */
function isUnitRow(cells: readonly Cell[], vocabulary: Vocabulary): boolean {
  const texts = cells.filter(isNonBlank).map((cell) => String(cell).trim());
  return texts.every((text) => UNIT_PATTERN.test(text) || findWord(text, MASS_UNITS, vocabulary));
}

function addUnit(header: string, unitCell: Cell = ''): string {
  const unit = String(unitCell).replace(/[()[\]\s]/g, '');
  return unit && !splitHeader(header).remark ? `${header} (${unit})` : header;
}

/** Separates the header and the data in `allRows`, none of which is blank. */
export function* buildSheet(
  source: Pick<Sheet, 'name' | 'delimiter'>,
  allRows: readonly SheetRow[],
  vocabulary: Vocabulary,
): IncrementalTask<Sheet> {
  const sampleRows = allRows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells);
  const { rowIndex, hasHeader } = findHeaderRow(sampleRows, vocabulary);
  const firstCells = sampleRows[rowIndex]?.slice(0, MAX_COLUMN_COUNT) ?? [];
  const nextCells = sampleRows[rowIndex + 1] ?? [];
  const unitCells =
    hasHeader && nextCells.length > 1 && isUnitRow(nextCells, vocabulary) ? nextCells : [];
  const headers = firstCells.map((cell, column) =>
    hasHeader ? addUnit(String(cell).trim(), unitCells[column]) : '',
  );
  const sheet: Sheet = { ...source, headers, rows: [], sampleCells: [] };

  yield* visitIncrementally(allRows, (row, index) => {
    const { cells } = row;
    // Joined files repeat their header.
    const isHeader =
      hasHeader && firstCells.every((cell, column) => cell === (cells[column] ?? ''));
    if (index < rowIndex || cells === unitCells) return;
    if (!row.syntaxError && (isHeader || isTotalRow(cells, vocabulary))) return;
    cells.forEach((cell, column) => {
      if (sheet.sampleCells[column] !== undefined || !isNonBlank(cell)) return;
      if (column < headers.length) sheet.sampleCells[column] = String(cell).trim();
      else row.syntaxError ??= createMessage('spreadsheets.row.extraCells');
    });
    assertRowCount(sheet.rows.push(row));
  });
  return sheet;
}

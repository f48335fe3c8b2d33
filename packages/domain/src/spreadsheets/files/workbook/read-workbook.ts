import { createMessage } from '../../../messages/message';
import { type ProgressListener, runWithProgress } from '../../../utilities/incremental-task';
import { memoizeByValue } from '../../../utilities/memoize';
import { InputError } from '../../errors';
import type { Vocabulary } from '../../vocabulary';
import { assertRowCount, type Cell, isNonBlank, type Sheet, type SheetRow } from '../sheet';
import { buildSheet, SAMPLE_ROW_COUNT } from '../sheet-layout';
import type { NumberFormat } from './number-formats';
import { type Archive, openArchive, type XmlElement } from './read-archive';
import { getRunText, readParts, type WorkbookParts } from './read-parts';

const MAX_CELL_COUNT = 5_000_000;

/** @param text The cell's value or inline string. */
type CellConverter = (text: string, attributes: XmlElement['attributes']) => Cell;

type NumberFormatsModule = typeof import('./number-formats');

function createCellConverter(
  parts: WorkbookParts,
  { createNumberConverter }: NumberFormatsModule,
): CellConverter {
  const getNumberConverter = memoizeByValue((numberFormat: NumberFormat) =>
    createNumberConverter(numberFormat, parts.dateSystem),
  );
  return (text, { t: type = 'n', s: styleIndex = '0' }) => {
    switch (type) {
      case 'n':
        return getNumberConverter(parts.numberFormats[Number(styleIndex)] ?? '')(Number(text));
      case 's':
        return parts.sharedStrings[Number(text)] ?? '#REF!';
      case 'b':
        return text === '1' || text === 'true' ? 'TRUE' : 'FALSE';
      default:
        return text;
    }
  };
}

/** The 0-based column of a reference such as "AB12". */
function parseColumnIndex(reference: string): number {
  const letters = [...reference.replace(/\d+$/, '')];
  return letters.reduce((count, letter) => count * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** The rows that are not blank. `countCells` receives the number of cells that are added to one. */
async function readRows(
  { visitElements }: Archive,
  path: string,
  convertCell: CellConverter,
  countCells: (addedCount: number) => void,
): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  const cells: Cell[] = [];
  let [lineNumber, columnIndex, text, formula] = [0, -1, '', ''];
  await visitElements(path, {
    v: (element) => (text = element.text),
    t: (element) => (text += getRunText(element)),
    f: (element) => (formula = `=${element.text}`),
    c({ attributes }) {
      columnIndex = attributes.r ? parseColumnIndex(attributes.r) : columnIndex + 1;
      // A formula that no program has calculated is not an empty cell.
      const cell = text || attributes.t === 'str' ? convertCell(text, attributes) : formula;
      [text, formula] = ['', ''];
      if (!isNonBlank(cell)) return;
      countCells(Math.max(0, columnIndex + 1 - cells.length));
      while (cells.length < columnIndex) cells.push('');
      cells[columnIndex] = cell;
    },
    row({ attributes }) {
      [lineNumber, columnIndex] = [Number(attributes.r ?? lineNumber + 1), -1];
      if (cells.length > 0) rows.push({ lineNumber, cells: cells.splice(0), syntaxError: null });
      assertRowCount(rows.length - SAMPLE_ROW_COUNT);
    },
  });
  return rows;
}

/** Widens the rows that can be the header, so that cells under no header form a column. */
function padLeadingRows(rows: readonly SheetRow[]): void {
  const columnCount = rows.reduce((max, { cells }) => Math.max(max, cells.length), 0);
  for (const { cells } of rows.slice(0, SAMPLE_ROW_COUNT)) {
    while (cells.length < columnCount) cells.push('');
  }
}

async function readSheets(
  bytes: Uint8Array,
  vocabulary: Vocabulary,
  onProgress: ProgressListener,
): Promise<Sheet[]> {
  // numfmt builds its locales at import, so it loads in a step of its own.
  await onProgress(0);
  const numberFormatsModule = await import('./number-formats');
  await onProgress(0);
  const archive = await openArchive(bytes, onProgress);
  const parts = await readParts(archive);
  const convertCell = createCellConverter(parts, numberFormatsModule);
  const sheets: Sheet[] = [];
  let cellCount = 0;

  function countCells(addedCount: number): void {
    cellCount += addedCount;
    if (cellCount <= MAX_CELL_COUNT) return;
    throw new InputError(createMessage('spreadsheets.file.tooManyCells', { max: MAX_CELL_COUNT }));
  }

  for (const { name, path } of parts.sheets) {
    const rows = await readRows(archive, path, convertCell, countCells);
    padLeadingRows(rows);
    const layout = buildSheet({ name, delimiter: null }, rows, vocabulary);
    sheets.push(await runWithProgress(layout, archive.reportProgress));
  }
  return sheets;
}

/** Reads every sheet of an .xlsx file as a stream. A formula reads as its saved result. */
export async function readWorkbook(
  bytes: Uint8Array,
  vocabulary: Vocabulary,
  onProgress: ProgressListener,
): Promise<Sheet[]> {
  try {
    return await readSheets(bytes, vocabulary, onProgress);
  } catch (error) {
    if (error instanceof InputError) throw error;
    // If the error was a cancellation, this rejects with it again.
    await onProgress(1);
    throw new InputError(createMessage('spreadsheets.file.damaged'));
  }
}

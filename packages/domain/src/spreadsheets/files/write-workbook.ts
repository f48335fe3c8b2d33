import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';

import { MS_PER_DAY, toWallClockMs } from '../../calendar/calendar-date';
import { nestTask, type TaskRunner, visitIncrementally } from '../../utilities/incremental-task';
import { escapeText, parseText } from '../cells/text';
import type { OutputCell, OutputSheet } from './sheet';

const DATE_FORMATS = { date: 'yyyy-mm-dd', dateTime: 'yyyy-mm-dd hh:mm' };
/** Spreadsheet programs disagree about earlier serial numbers, or have none. */
const MIN_SERIAL_DATE = '1904-01-02';
const MAX_SHEET_NAME_LENGTH = 31;
const MAX_COLUMN_WIDTH = 40;
const WIDTH_SAMPLE_ROW_COUNT = 200;

function toWorkbookCell(cell: OutputCell): Cell {
  // No program evaluates a text cell, so only text that an import would alter is escaped.
  if (typeof cell === 'string') return parseText(cell) === cell ? cell : escapeText(cell);
  if (cell === null || typeof cell !== 'object') return cell;
  const { type, value } = cell;
  if (type === 'time') {
    return { value: toWallClockMs(`1970-01-01T${value}`) / MS_PER_DAY, format: 'hh:mm' };
  }
  if (value < MIN_SERIAL_DATE) return value;
  const date = new Date(type === 'date' ? value : toWallClockMs(value));
  return { value: date, format: DATE_FORMATS[type] };
}

/** In characters. A date in too narrow a column shows as "###". */
function measureColumn({ headers, rows }: OutputSheet, index: number): number {
  const cells = [headers, ...rows.slice(0, WIDTH_SAMPLE_ROW_COUNT)].map((row) => row[index] ?? '');
  const lengths = cells.map((cell) => String(typeof cell === 'object' ? cell.value : cell).length);
  const isSampleEmpty = lengths.slice(1).every((length) => length === 0);
  const minLength = isSampleEmpty ? DATE_FORMATS.dateTime.length : 0;
  return Math.min(Math.max(minLength, ...lengths) + 2, MAX_COLUMN_WIDTH);
}

/** The bytes of an .xlsx file with typed cells, whose headers stay in view. */
export async function writeWorkbook(
  sheets: readonly OutputSheet[],
  runTask: TaskRunner,
): Promise<Uint8Array<ArrayBuffer>> {
  const worksheets = [];
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const data: Cell[][] = [sheet.headers.map((value) => ({ value, fontWeight: 'bold' }))];
    const conversion = visitIncrementally(sheet.rows, (row) => data.push(row.map(toWorkbookCell)));
    await runTask(nestTask(conversion, sheetIndex, sheets.length));
    worksheets.push({
      sheet: sheet.name.replace(/[[\]:*?/\\]/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH),
      columns: sheet.headers.map((_header, index) => ({ width: measureColumn(sheet, index) })),
      stickyRowsCount: 1,
      data,
    });
  }
  return new Uint8Array(await writeXlsxFile(worksheets).toArrayBuffer());
}

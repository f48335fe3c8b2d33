import readXlsxFile from 'read-excel-file/universal';

import { MS_PER_DAY } from '../../calendar/calendar-date';
import { createMessage } from '../../messages/message';
import {
  type IncrementalTask,
  nestTask,
  type TaskRunner,
  visitIncrementally,
} from '../../utilities/incremental-task';
import { InputError } from '../errors';
import type { Vocabulary } from '../vocabulary';
import { type Cell, isNonBlank, type Sheet, type SheetRow } from './sheet';
import { buildSheet } from './sheet-layout';
import { unpackWorkbook } from './unpack-workbook';

/** A time without a date falls on day 0 of the 1900 or the 1904 date system. */
const ZERO_DATES = ['1899-12-30', '1904-01-01'];
/** Spreadsheet programs show no more, and further digits are a formula's rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

interface Worksheet {
  sheet: string;
  data: unknown[][];
}

/** A cell has no time zone: its UTC fields are what the sheet shows. */
function formatDateCell(value: Date, hasTime: boolean): string {
  // `toJSON` returns `null` for a serial number outside the range of dates.
  const isoText: string | null = new Date(Math.round(value.getTime() / 1000) * 1000).toJSON();
  const [date = '#', time = ''] = isoText?.split(/[T.]/) ?? [];
  if (ZERO_DATES.includes(date)) return time;
  return hasTime ? `${date} ${time.slice(0, 5)}` : date;
}

function toCell(value: unknown, hasTime: boolean): Cell {
  if (value instanceof Date) return formatDateCell(value, hasTime);
  if (typeof value === 'number') return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  return typeof value === 'string' ? value : '';
}

function* convertRows({ data }: Worksheet): IncrementalTask<SheetRow[]> {
  // Only the other cells of its column tell a time of midnight from a plain date.
  const timeColumnIndexes = new Set<number>();
  const survey = visitIncrementally(data, (values) =>
    values.forEach((value, index) => {
      if (value instanceof Date && value.getTime() % MS_PER_DAY !== 0) timeColumnIndexes.add(index);
    }),
  );
  const rows: SheetRow[] = [];
  const conversion = visitIncrementally(data, (values, rowIndex) => {
    const cells = values.map((value, index) => toCell(value, timeColumnIndexes.has(index)));
    if (cells.some(isNonBlank)) rows.push({ lineNumber: rowIndex + 1, cells, syntaxError: null });
  });
  yield* nestTask(survey, 0, 2);
  yield* nestTask(conversion, 1, 2);
  return rows;
}

function* buildSheets(worksheets: Worksheet[], vocabulary: Vocabulary): IncrementalTask<Sheet[]> {
  const sheets: Sheet[] = [];
  const partCount = 2 * worksheets.length;
  for (const [index, worksheet] of worksheets.entries()) {
    const rows = yield* nestTask(convertRows(worksheet), 2 * index, partCount);
    const layout = buildSheet({ name: worksheet.sheet, delimiter: null }, rows, vocabulary);
    sheets.push(yield* nestTask(layout, 2 * index + 1, partCount));
  }
  return sheets;
}

async function parseWorksheets(bytes: Uint8Array, runTask: TaskRunner): Promise<Worksheet[]> {
  try {
    const { buffer } = await runTask(unpackWorkbook(bytes));
    return await readXlsxFile(buffer, { trim: false });
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(createMessage('spreadsheets.file.damaged'));
  }
}

/** Reads every sheet of an .xlsx file. A formula reads as its saved result. */
export async function readWorkbook(
  bytes: Uint8Array,
  vocabulary: Vocabulary,
  runTask: TaskRunner,
): Promise<Sheet[]> {
  return runTask(buildSheets(await parseWorksheets(bytes, runTask), vocabulary));
}

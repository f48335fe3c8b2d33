import escapeHtml from 'escape-html';

import { MS_PER_DAY, toWallClockMs } from '../../../calendar/calendar-date';
import { splitIntoBatches } from '../../../utilities/split-into-batches';
import { escapeText, parseText } from '../../cells/text';
import type { OutputCell, OutputSheet } from '../sheet';
import { toSerialNumber } from './serial-numbers';
import { MAIN_NAMESPACE, STYLE_INDEXES } from './write-parts';

export const ROWS_PER_CHUNK = 50;
/** Spreadsheet programs disagree about earlier serial numbers, or have none. */
const MIN_SERIAL_DATE = '1904-01-02';
const MAX_COLUMN_WIDTH = 40;
const DATE_TIME_WIDTH = 16;
const WIDTH_SAMPLE_ROW_COUNT = 200;
/** What XML forbids or normalizes, and an underscore that would read as the start of an escape. */
const ESCAPED_CHARACTER_PATTERN = /[^\t\n -\uFFFD]|_(?=x[\dA-Fa-f]{4}_)/g;
const FROZEN_HEADER_XML =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** The index of each distinct text, in the order of first use. */
type SharedStrings = Map<string, number>;

function formatColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : formatColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

/** The attributes and the content of a `c` element. */
function serializeValue(cell: NonNullable<OutputCell>, strings: SharedStrings): string {
  if (typeof cell === 'number') return `><v>${cell}</v>`;
  if (typeof cell === 'boolean') return ` t="b"><v>${Number(cell)}</v>`;
  if (typeof cell === 'string') {
    if (!strings.has(cell)) strings.set(cell, strings.size);
    return ` t="s"><v>${strings.get(cell)}</v>`;
  }
  const { type, value } = cell;
  if (type !== 'time' && value < MIN_SERIAL_DATE) return serializeValue(value, strings);
  const serialNumber =
    type === 'time'
      ? toWallClockMs(`1970-01-01T${value}`) / MS_PER_DAY
      : toSerialNumber(toWallClockMs(type === 'date' ? `${value}T00:00` : value));
  return ` s="${STYLE_INDEXES[type]}"><v>${serialNumber}</v>`;
}

/** In characters. A date in too narrow a column shows as "###". */
function measureColumn({ headers, rows }: OutputSheet, index: number): number {
  const cells = [headers, ...rows.slice(0, WIDTH_SAMPLE_ROW_COUNT)].map((row) => row[index] ?? '');
  const lengths = cells.map((cell) => String(typeof cell === 'object' ? cell.value : cell).length);
  const isSampleEmpty = lengths.slice(1).every((length) => length === 0);
  return Math.min(Math.max(isSampleEmpty ? DATE_TIME_WIDTH : 0, ...lengths) + 2, MAX_COLUMN_WIDTH);
}

/** The XML of `sheet` in chunks. Its texts are added to `strings`. */
export function* serializeSheet(sheet: OutputSheet, strings: SharedStrings): Generator<string> {
  const columnLetters = sheet.headers.map((_header, index) => formatColumnLetters(index));
  let rowNumber = 0;

  function serializeRow(cells: readonly OutputCell[]): string {
    rowNumber += 1;
    const style = rowNumber === 1 ? ` s="${STYLE_INDEXES.header}"` : '';
    const elements = cells.map((cell, index) =>
      cell === null
        ? ''
        : `<c r="${columnLetters[index]}${rowNumber}"${style}${serializeValue(cell, strings)}</c>`,
    );
    return `<row r="${rowNumber}">${elements.join('')}</row>`;
  }

  const columns = sheet.headers.map(
    (_header, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${measureColumn(sheet, index)}" customWidth="1"/>`,
  );
  yield `<worksheet ${MAIN_NAMESPACE}>${FROZEN_HEADER_XML}<cols>${columns.join('')}</cols>`;
  yield `<sheetData>${serializeRow(sheet.headers)}`;
  for (const rows of splitIntoBatches(sheet.rows, ROWS_PER_CHUNK)) {
    yield rows.map(serializeRow).join('');
  }
  yield '</sheetData></worksheet>';
}

function serializeString(text: string): string {
  // No program evaluates a text cell, so only text that an import would alter is escaped.
  const content = escapeHtml(parseText(text) === text ? text : escapeText(text)).replace(
    ESCAPED_CHARACTER_PATTERN,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  return `<si><t xml:space="preserve">${content}</t></si>`;
}

export function* serializeSharedStrings(strings: SharedStrings): Generator<string> {
  yield `<sst ${MAIN_NAMESPACE}>`;
  for (const texts of splitIntoBatches([...strings.keys()], ROWS_PER_CHUNK)) {
    yield texts.map(serializeString).join('');
  }
  yield '</sst>';
}

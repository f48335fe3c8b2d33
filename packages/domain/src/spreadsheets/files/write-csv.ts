import Papa from 'papaparse';

import type { Formatter } from '../../formatting/formatter';
import { formatDecimalInput } from '../../numbers/decimal';
import { getLocaleConventions } from '../../numbers/locale-conventions';
import { type IncrementalTask, nestTask } from '../../utilities/incremental-task';
import { memoizeByValue } from '../../utilities/memoize';
import { splitIntoBatches } from '../../utilities/split-into-batches';
import { indexCalendarNames } from '../cells/calendar-names';
import { escapeText } from '../cells/text';
import { formatWord } from '../columns';
import type { OutputCell, OutputSheet } from './sheet';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_STEP = 200;

/** Streams a CSV file, with the separators that spreadsheets use in the formatter's locale. */
export function* writeCsv(
  { headers, rows }: OutputSheet,
  { formatMessage, options: { locale } }: Formatter,
  writeChunk: (text: string) => void,
): IncrementalTask<void> {
  const formatText = memoizeByValue(escapeText);

  function formatCell(cell: OutputCell): string {
    if (cell === null) return '';
    if (typeof cell === 'string') return formatText(cell);
    if (typeof cell === 'boolean') return formatWord(cell ? 'yes' : 'no', formatMessage);
    // Spreadsheets recognize a date-time with a space, and not with a "T".
    if (typeof cell === 'object') return cell.value.replace('T', ' ');
    // A fourth decimal keeps 1.234 from being read as 1234 in another locale.
    return formatDecimalInput(cell, locale).replace(/[.,]\d{3}$/, '$&0');
  }

  const configuration = {
    delimiter: getLocaleConventions(locale).decimalSeparator === ',' ? ';' : ',',
    // A spreadsheet that splits at several delimiters must not find a formula inside a cell.
    quotes: (cell: string) => /[;\t]|,\D/.test(cell),
  };
  yield* nestTask(indexCalendarNames(), 0, Infinity);
  const batches = splitIntoBatches([headers, ...rows], ROWS_PER_STEP);
  writeChunk(BYTE_ORDER_MARK);
  for (const [index, batch] of batches.entries()) {
    yield index / batches.length;
    const lines = batch.map((cells) => cells.map(formatCell));
    writeChunk(`${Papa.unparse(lines, configuration)}\r\n`);
  }
}

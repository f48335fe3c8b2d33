import Papa from 'papaparse';

import { formatDecimalInput } from '../numbers/decimal';
import { getLocaleConventions } from '../numbers/locale-conventions';
import { escapeText } from './cells/text';

export type CellValue = string | number | boolean | null;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatCell(value: CellValue, locale: string): string {
  if (value === null) return '';
  if (typeof value === 'string') return escapeText(value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  // A fourth decimal keeps 1.234 from being read as 1234 in another locale.
  return formatDecimalInput(value, locale).replace(/[.,]\d{3}$/, '$&0');
}

/** Serializes `rows` with the delimiter and decimal separator that spreadsheets use in `locale`. */
export function writeCsv(rows: readonly (readonly CellValue[])[], locale: string): string {
  const text = Papa.unparse(
    rows.map((values) => values.map((value) => formatCell(value, locale))),
    {
      delimiter: getLocaleConventions(locale).decimalSeparator === ',' ? ';' : ',',
      // A spreadsheet that splits at several delimiters must not find a formula inside a cell.
      quotes: (cell: string) => /[;\t]|,\D/.test(cell),
    },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

import { getLocaleConventions } from '../numbers/locale-conventions';
import type { MassUnit } from '../numbers/mass-units';
import { type DateOrder, detectDateOrder, isYearFirstLikely } from './cells/dates';
import { type DecimalSeparator, detectDecimalSeparator } from './cells/numbers';
import { findMassUnit } from './cells/weights';
import { type ColumnMapping, normalizeHeader } from './column-mapping';
import { CSV_HEADERS, type CsvField } from './columns';
import type { CsvParseOptions } from './import-types';
import type { CsvSheet } from './read-sheet';

// Each convention is the user's choice, or else detected in the file. `null` means undetermined.

export interface SheetContext extends CsvParseOptions {
  sheet: CsvSheet;
  mapping: ColumnMapping;
}

const DATE_FIELDS: CsvField[] = ['date', 'end', 'recurrenceStart', 'birthDate', 'archivedOn'];
const DECIMAL_FIELDS: CsvField[] = ['cost', 'weight', 'score'];
/** Spreadsheets delimit with semicolons exactly where the comma is the decimal separator. */
const SEPARATOR_BY_DELIMITER: Partial<Record<string, DecimalSeparator>> = { ',': '.', ';': ',' };

/** The header of the column of `field`, or the field's own name if it has no column. */
export function getHeader({ sheet, mapping }: SheetContext, field: CsvField): string {
  return sheet.headers[mapping[field] ?? -1] ?? CSV_HEADERS[field];
}

function listDistinctCells({ sheet, mapping }: SheetContext, field: CsvField): string[] {
  const columnIndex = mapping[field];
  if (columnIndex === undefined) return [];
  return [...new Set(sheet.rows.map((row) => row.cells[columnIndex] ?? ''))];
}

/** The distinct results of `detectValue` in the column of `field`; if none, in those of `otherFields`. */
function detectInColumns<Value>(
  context: SheetContext,
  field: CsvField,
  otherFields: readonly CsvField[],
  detectValue: (cell: string) => Value | null,
): Value[] {
  function scanColumn(columnField: CsvField): Value[] {
    return listDistinctCells(context, columnField)
      .map(detectValue)
      .filter((value) => value !== null);
  }
  const values = scanColumn(field);
  return [
    ...new Set(
      values.length > 0
        ? values
        : otherFields.filter((other) => other !== field).flatMap(scanColumn),
    ),
  ];
}

function getOnlyValue<Value>(values: readonly Value[]): Value | null {
  return values.length === 1 ? (values[0] ?? null) : null;
}

/** The only word of the header of `field` that `findUnit` recognizes, as in "Weight (lb)". */
export function findHeaderUnit<Unit>(
  context: SheetContext,
  field: CsvField,
  findUnit: (word: string) => Unit | null,
): Unit | null {
  const words = normalizeHeader(getHeader(context, field)).split(' ');
  return getOnlyValue(words.map(findUnit).filter((unit) => unit !== null));
}

export function resolveDateOrder(context: SheetContext, field: CsvField): DateOrder | null {
  if (context.dateOrder) return context.dateOrder;
  const order = getOnlyValue(detectInColumns(context, field, DATE_FIELDS, detectDateOrder));
  return order === 'dayFirst' && isYearFirstLikely(listDistinctCells(context, field))
    ? null
    : order;
}

/** Dotted dates are day first, unless one of them is a date only with the month first. */
export function resolveDottedDateOrder(context: SheetContext, field: CsvField): DateOrder | null {
  const detectedValues = detectInColumns(context, field, [], (cell) =>
    /^\s*\d\d?\./.test(cell) ? detectDateOrder(cell.replaceAll('.', '/')) : null,
  );
  const isContradicted = detectedValues.includes('monthFirst') || context.dateOrder === 'yearFirst';
  return isContradicted ? (context.dateOrder ?? null) : 'dayFirst';
}

/** If the numbers are ambiguous, the locale decides unless the delimiter contradicts it. */
export function resolveDecimalSeparator(
  context: SheetContext,
  field: CsvField,
): DecimalSeparator | null {
  if (context.decimalSeparator) return context.decimalSeparator;
  const detectedValues = detectInColumns(context, field, DECIMAL_FIELDS, detectDecimalSeparator);
  if (detectedValues.length > 0) return getOnlyValue(detectedValues);
  const separator = getLocaleConventions(context.locale).decimalSeparator === ',' ? ',' : '.';
  const impliedSeparator = SEPARATOR_BY_DELIMITER[context.sheet.delimiter.charAt(0)] ?? separator;
  return impliedSeparator === separator ? separator : null;
}

/** The unit of weights whose row states none. */
export function resolveMassUnit(context: SheetContext): MassUnit | null {
  return context.unit ?? findHeaderUnit(context, 'weight', findMassUnit);
}

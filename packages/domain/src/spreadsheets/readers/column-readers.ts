import * as v from 'valibot';

import { createMessage } from '../../messages/message';
import { toAsciiDigits } from '../../numbers/decimal';
import { getFirstIssue } from '../../schemas/issues';
import type { ColumnName } from '../../tables/column-definition';
import type { DateContext } from '../cells/dates';
import { isPlaceholder } from '../cells/keywords';
import type { DecimalSeparator } from '../cells/numbers';
import { parseText } from '../cells/text';
import type { SheetField } from '../columns';
import { catchInputError, getExcerpt, InputError } from '../errors';
import type { Cell } from '../files/sheet';
import {
  MAX_VALUE_LENGTH,
  resolveDateOrder,
  resolveDecimalSeparator,
  resolveDottedDateOrder,
  type SheetContext,
} from './conventions';

/** Reads a value from the cells of one row, or throws `InputError`. */
export type Reader<Value> = (cells: readonly Cell[]) => Value;

/**
 * Creates the reader of a field. The reader also receives the values of the table's earlier fields,
 * whose types it declares. Its result is then validated by the field's schema.
 */
export type ReaderFactory = (
  context: SheetContext,
  field: SheetField,
) => (cells: readonly Cell[], earlierValues: never) => unknown;

/** The forms of ASCII characters that East Asian keyboards type. */
const FULLWIDTH_PATTERN = /[\uFF01-\uFF5E]+/g;
/** Zero-width characters and direction marks, which come with pasted text. */
const INVISIBLE_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
/** Dates, names and amounts repeat, so each column parses a distinct cell only once. */
const MAX_CACHE_SIZE = 20_000;

export function validateValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  value: unknown,
  column?: ColumnName,
): Value {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  const reason =
    value === null ? createMessage('spreadsheets.cell.empty') : getFirstIssue(result.issues).reason;
  throw new InputError(reason, { column });
}

/** An unmapped column and a missing cell read as an empty cell. An error gets `column`. */
function createCellReader<Value>(
  { mapping }: SheetContext,
  column: ColumnName,
  parseCell: (cell: Cell) => Value,
): Reader<Value> {
  const columnIndex = mapping[column];
  const cache = new Map<Cell, Value | InputError>();
  return (cells) => {
    const cell = columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
    let result = cache.get(cell);
    if (result === undefined) {
      result = catchInputError(() => parseCell(cell));
      if (cache.size < MAX_CACHE_SIZE) cache.set(cell, result);
    }
    if (!(result instanceof InputError)) return result;
    result.column = column;
    throw result;
  };
}

export function createTextReader(
  context: SheetContext,
  column: ColumnName,
  parseValue = parseText,
): Reader<string | null> {
  return createCellReader(context, column, (cell) => parseValue(String(cell)));
}

/** The trimmed text of a cell that holds no free text; `null` for a placeholder such as "n/a". */
function getValueText(cell: Cell, { vocabulary }: SheetContext): string | null {
  const text = toAsciiDigits(String(cell))
    .replace(/^'/, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULLWIDTH_PATTERN, (match) => match.normalize('NFKC'))
    .trim();
  if (text.length > MAX_VALUE_LENGTH) {
    throw new InputError(createMessage('spreadsheets.cell.tooLong', { text: getExcerpt(text) }));
  }
  return isPlaceholder(text, vocabulary) ? null : text;
}

export function createValueReader<Value>(
  context: SheetContext,
  column: ColumnName,
  parseValue: (text: string, cell: Cell) => Value,
): Reader<Value | null> {
  return createCellReader(context, column, (cell) => {
    const text = getValueText(cell, context);
    return text === null ? null : parseValue(text, cell);
  });
}

export function createNumberReader<Value>(
  context: SheetContext,
  column: ColumnName,
  parseValue: (text: string, separator: DecimalSeparator | null) => Value,
): Reader<Value | null> {
  const separator = resolveDecimalSeparator(context, column);
  return createValueReader(context, column, (text, cell) =>
    parseValue(text, typeof cell === 'number' ? '.' : separator),
  );
}

export function createDateReader<Value>(
  context: SheetContext,
  column: ColumnName,
  parseValue: (text: string, dateContext: DateContext) => Value,
): Reader<Value | null> {
  const { locale, timeZone, vocabulary } = context;
  const dateOrder = resolveDateOrder(context, column);
  const dottedDateOrder = resolveDottedDateOrder(context, column);
  const dateContext = { dateOrder, dottedDateOrder, locale, timeZone, vocabulary };
  return createValueReader(context, column, (text) => parseValue(text, dateContext));
}

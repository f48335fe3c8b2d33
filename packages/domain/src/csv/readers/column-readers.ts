import * as v from 'valibot';

import { formatEnglishMessage } from '../../messages/catalogs';
import { getFirstIssue } from '../../schemas/issues';
import type { DateContext } from '../cells/dates';
import type { DecimalSeparator } from '../cells/numbers';
import { parseText } from '../cells/text';
import { listUnmappedColumns } from '../column-mapping';
import type { CsvField } from '../columns';
import {
  getHeader,
  resolveDateOrder,
  resolveDecimalSeparator,
  resolveDottedDateOrder,
  type SheetContext,
} from '../conventions';
import { CsvInputError } from '../errors';

/** Reads a value from the cells of one row, or throws `CsvInputError`. */
export type Reader<Value> = (cells: readonly string[]) => Value;
type Schema<Value> = v.GenericSchema<unknown, Value>;

/** What people and programs write for "no value" in a column that does not hold free text. */
const PLACEHOLDER_PATTERN = /^([-–—?]*|#?n\/?a|null|nan|none|unknown)$/i;
/** The forms of ASCII characters that East Asian keyboards type. */
const FULLWIDTH_PATTERN = /[\uFF01-\uFF5E]+/g;
/** Dates, names and amounts repeat, so each column parses a distinct cell only once. */
const MAX_CACHE_SIZE = 20_000;

export function validateValue<Value>(schema: Schema<Value>, value: unknown): Value {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  throw new CsvInputError(
    value === null
      ? 'This can’t be empty.'
      : formatEnglishMessage(getFirstIssue(result.issues).reason),
  );
}

/** An unmapped field and a missing cell read as an empty cell. A row's error names the column. */
function createCellReader<Value>(
  context: SheetContext,
  field: CsvField,
  parseValue: (cell: string) => Value,
): Reader<Value> {
  const columnIndex = context.mapping[field];
  const header = getHeader(context, field);
  const cache = new Map<string, Value | CsvInputError>();

  function tryParseCell(cell: string): Value | CsvInputError {
    try {
      return parseValue(cell);
    } catch (error) {
      if (!(error instanceof CsvInputError)) throw error;
      if (!error.question) error.message = `${header}: ${error.message}`;
      return error;
    }
  }

  return (cells) => {
    const cell = columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
    let result = cache.get(cell);
    if (result === undefined) {
      result = tryParseCell(cell);
      if (cache.size < MAX_CACHE_SIZE) cache.set(cell, result);
    }
    if (result instanceof CsvInputError) throw result;
    return result;
  };
}

export function createTextReader<Value>(
  context: SheetContext,
  field: CsvField,
  schema: Schema<Value>,
  parseValue: (cell: string) => string | null = parseText,
): Reader<Value> {
  return createCellReader(context, field, (cell) => validateValue(schema, parseValue(cell)));
}

/** With `keepsOtherColumns`, each unmapped cell follows the text on a line such as "Dose: 5 mg". */
export function createNotesReader(
  context: SheetContext,
  field: CsvField,
  schema: Schema<string | null>,
): Reader<string | null> {
  const readText = createTextReader(context, field, schema);
  if (!context.keepsOtherColumns) return readText;
  const otherColumns = listUnmappedColumns(context.sheet, context.mapping);
  return (cells) => {
    const lines = otherColumns.map(({ header, index }) => {
      const text = parseText(cells[index] ?? '');
      return text && `${header}: ${text}`;
    });
    return validateValue(schema, [readText(cells), ...lines].filter(Boolean).join('\n') || null);
  };
}

/** Passes trimmed text to `parseValue`. An empty cell or a placeholder reads as `null`. */
export function createValueReader<Value>(
  context: SheetContext,
  field: CsvField,
  parseValue: (text: string) => Value,
): Reader<Value | null> {
  return createCellReader(context, field, (cell) => {
    const text = cell
      .replace(/^'/, '')
      .replace(FULLWIDTH_PATTERN, (match) => match.normalize('NFKC'))
      .trim();
    return PLACEHOLDER_PATTERN.test(text) ? null : parseValue(text);
  });
}

export function createNumberReader<Value>(
  context: SheetContext,
  field: CsvField,
  parseValue: (text: string, separator: DecimalSeparator | null) => Value,
  schema?: Schema<Value | null>,
): Reader<Value | null> {
  const separator =
    context.mapping[field] === undefined ? null : resolveDecimalSeparator(context, field);
  return createValueReader(context, field, (text) => {
    const value = parseValue(text, separator);
    return schema ? validateValue(schema, value) : value;
  });
}

export function createDateReader<Value>(
  context: SheetContext,
  field: CsvField,
  parseValue: (text: string, dateContext: DateContext) => Value,
): Reader<Value | null> {
  const { locale, timeZone, mapping } = context;
  const dateOrder = mapping[field] === undefined ? null : resolveDateOrder(context, field);
  const dottedDateOrder = resolveDottedDateOrder(context, field);
  const dateContext = { dateOrder, dottedDateOrder, locale, timeZone };
  return createValueReader(context, field, (text) => parseValue(text, dateContext));
}

export function requireValue<Value>(
  context: SheetContext,
  field: CsvField,
  readValue: Reader<Value | null>,
): Reader<Value> {
  return (cells) => {
    const value = readValue(cells);
    if (value === null) {
      throw new CsvInputError(`${getHeader(context, field)}: This can’t be empty.`);
    }
    return value;
  };
}

/** A reader of the object whose properties `readers` read. */
export function combineReaders<Fields extends object>(readers: {
  [Key in keyof Fields]: Reader<Fields[Key]>;
}): Reader<Fields> {
  const keys = Object.keys(readers) as (keyof Fields)[];
  return (cells) => {
    const fields = {} as Fields;
    for (const key of keys) fields[key] = readers[key](cells);
    return fields;
  };
}

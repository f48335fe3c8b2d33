import { createMessage, decodeMessage } from '../../messages/message';
import type { CellFormat } from '../../tables/column-definition';
import { getTableDefinition, type Row } from '../../tables/tables';
import { parseBoolean, parseChoice } from '../cells/keywords';
import { isReferenceField, listSheetFields } from '../columns';
import { InputError } from '../errors';
import type { ParsedRow } from '../import-types';
import { AMOUNT_READERS } from './amount-readers';
import {
  createTextReader,
  createValueReader,
  type Reader,
  type ReaderFactory,
  validateValue,
} from './column-readers';
import type { SheetContext } from './conventions';
import { DOSE_READERS } from './dose-readers';
import { PET_READERS } from './pet-readers';
import { REFERENCE_READERS } from './reference-readers';
import { SCHEDULE_READERS } from './schedule-readers';
import { TIME_READERS } from './time-readers';

const READER_FACTORIES: Record<CellFormat, ReaderFactory> = {
  ...AMOUNT_READERS,
  ...DOSE_READERS,
  ...PET_READERS,
  ...REFERENCE_READERS,
  ...SCHEDULE_READERS,
  ...TIME_READERS,
  line: (context, { column }) => createTextReader(context, column),
  multilineText: (context, { column }) => createTextReader(context, column),
  boolean: (context, { column }) =>
    createValueReader(context, column, (text) => parseBoolean(text, context.vocabulary)),
  choice: (context, { column, choices = [] }) =>
    createValueReader(context, column, (text) => parseChoice(text, choices, context.vocabulary)),
};

/** A reader of every field of the context's table. */
export function createRowReader(context: SheetContext): Reader<ParsedRow['values']> {
  const { table, today } = context;
  const { rule } = getTableDefinition(table);
  const fields = listSheetFields(table).map((field) => ({
    ...field,
    isReference: isReferenceField(field),
    readValue: READER_FACTORIES[field.format](context, field),
  }));

  return (cells) => {
    const values: ParsedRow['values'] = {};
    for (const { name, schema, column, isPast, isReference, readValue } of fields) {
      const value = readValue(cells, values as never);
      values[name] = isReference ? value : validateValue(schema, value, column);
      if (isPast && today && typeof value === 'string' && value.slice(0, today.length) > today) {
        throw new InputError(createMessage('spreadsheets.cell.futureDate'), { column });
      }
    }
    if (rule && !rule.isSatisfied(values as Row)) throw new InputError(decodeMessage(rule.message));
    return values;
  };
}

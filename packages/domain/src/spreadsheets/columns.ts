import * as v from 'valibot';

import type { MessageFormatter } from '../messages/message-formatter';
import { type Field, idSchema, makeNullable } from '../schemas/fields';
import {
  type CellFormat,
  type ColumnDefinition,
  type ColumnName,
  SHARED_COLUMNS,
  type WordName,
} from '../tables/column-definition';
import { getTableDefinition, TABLE_NAMES, type TableName } from '../tables/tables';
import { memoizeByValue } from '../utilities/memoize';

/** A field that has a column, with the defaults of its `ColumnDefinition` filled in. */
export interface SheetField extends ColumnDefinition {
  name: string;
  schema: Field;
  column: ColumnName;
  format: CellFormat;
}

/** A sheet cannot hold the file of a row. */
export const IMPORT_TABLE_NAMES = TABLE_NAMES.filter(
  (table) => !getTableDefinition(table).getMediaType,
);

/** The column that a format writes after the field's own. */
const SECOND_COLUMNS: Partial<Record<CellFormat, ColumnName>> = {
  dateAndTime: 'time',
  dueDateAndTime: 'dueTime',
  firstDose: 'time',
  parent: 'treatmentId',
  pet: 'petId',
  weight: 'unit',
};

/** The column that a format also reads. People keep it, and no export has it. */
const READ_ONLY_COLUMNS: Partial<Record<CellFormat, ColumnName>> = {
  endDate: 'courseLength',
  firstDose: 'nextDue',
  minutesOrEndTime: 'endTime',
  weight: 'ounces',
};

/** These formats supply a value, or ask for one, if the sheet has no column for their field. */
const DEFAULTED_FORMATS: CellFormat[] = ['listItem', 'minutesOrEndTime', 'pet', 'repeat'];

/** These columns link the sheets of an export. */
export const ID_COLUMNS: readonly ColumnName[] = ['petId', 'treatmentId', 'itemId'];

export const listSheetFields = memoizeByValue((table: TableName): SheetField[] => {
  const { fields, columns } = getTableDefinition(table);
  const definitions = { ...SHARED_COLUMNS, ...columns };
  return Object.entries({ ...fields, id: makeNullable(idSchema) }).flatMap(([name, schema]) => {
    const definition = definitions[name];
    if (definition === null) return [];
    const impliedFormat = (definition?.list && 'listItem') ?? (definition?.choices && 'choice');
    // A test over the definitions checks that the catalog has the column, and that the format exists.
    const format = (impliedFormat ?? schema.fieldKind) as CellFormat;
    return { name, schema, column: name as ColumnName, format, ...definition };
  });
});

export function listWrittenColumns({ column, format }: SheetField): ColumnName[] {
  return [column, SECOND_COLUMNS[format] ?? []].flat();
}

export function listReadColumns(field: SheetField): ColumnName[] {
  return [listWrittenColumns(field), READ_ONLY_COLUMNS[field.format] ?? []].flat();
}

export function listImportColumns(table: TableName): ColumnName[] {
  return listSheetFields(table).flatMap(listReadColumns);
}

export function isRequiredField({ schema }: SheetField): boolean {
  return !v.is(schema, null);
}

/** The columns without which a sheet is not one of `table`. */
export function listRequiredColumns(table: TableName): ColumnName[] {
  return listSheetFields(table)
    .filter((field) => isRequiredField(field) && !DEFAULTED_FORMATS.includes(field.format))
    .map(({ column }) => column);
}

/** Whether a cell of `field` names another row. */
export function isReferenceField({ format }: SheetField): boolean {
  return format === 'pet' || format === 'parent' || format === 'listItem';
}

/** The field to which an import appends the cells that fit no other. */
export function findNotesField(table: TableName): SheetField | undefined {
  return listSheetFields(table).find(({ format }) => format === 'multilineText');
}

function getFirstTerm(terms: string): string {
  return terms.replace(/,.*/, '');
}

export function formatHeader(column: ColumnName, formatMessage: MessageFormatter): string {
  return getFirstTerm(formatMessage(`columns.names.${column}`));
}

export function formatWord(word: WordName, formatMessage: MessageFormatter): string {
  return getFirstTerm(formatMessage(`columns.words.${word}`));
}

import { getFieldValue, getTableDefinition, type Row } from '../../tables/tables';
import { listReadColumns, listSheetFields, type SheetField } from '../columns';
import { writeCells } from '../export/cell-writers';
import type { ParsedRow, ParsedSheet, Reference } from '../import-types';
import type { CellDifference, FieldValues, PlanOptions } from './import-plan';

export interface FileRow {
  row: ParsedRow;
  /** The row's values, with ids in place of references. */
  fields: FieldValues;
}

export interface FieldDifference extends CellDifference {
  name: string;
}

/** The fields about which a sheet says something. The others only hold defaults. */
export function listStatedFields({ table, mapping }: ParsedSheet): SheetField[] {
  const isMapped = (field: SheetField): boolean =>
    listReadColumns(field).some((column) => mapping[column] !== undefined);
  return listSheetFields(table).filter(
    (field) => field.name !== 'id' && (field.format === 'reimbursement' || isMapped(field)),
  );
}

/** Line breaks and the case of letters make no difference. */
export function serializeValues(values: readonly unknown[]): string {
  return JSON.stringify(values).replaceAll('\\r', '').toLowerCase();
}

/** The function compares the cells that an export would write. An empty cell states nothing. */
export function createRowComparer(
  sheet: ParsedSheet,
  options: PlanOptions,
): (fileRow: FileRow, savedRow: Row) => FieldDifference[] {
  const statedFields = listStatedFields(sheet);
  return ({ row, fields }, savedRow) =>
    statedFields.flatMap((field) => {
      const { name, column, list } = field;
      if (fields[name] === null || fields[name] === getFieldValue(savedRow, name)) return [];
      const records = options.pets.find(({ pet }) => pet.id === fields.petId);
      const savedCells = writeCells(field, savedRow, { ...options, records });
      // The item of a list can be one that the import has yet to create.
      const fileCells = list
        ? [(row.values[name] as Reference).label]
        : writeCells(field, fields, { ...options, records });
      const isEqual = serializeValues(savedCells) === serializeValues(fileCells);
      return isEqual ? [] : { name, column, savedCells, fileCells };
    });
}

/** The file's values of the differing fields. The instant of a dose goes with its time. */
export function getChanges(
  { table }: ParsedSheet,
  { fields }: FileRow,
  differences: readonly FieldDifference[],
): FieldValues {
  const names = differences.map(({ name }) => name);
  const instantField = listSheetFields(table).find(({ format }) => format === 'doseInstant');
  const dependentNames = (getTableDefinition(table).mergeGroups ?? [])
    .filter((group) => group.some((name) => names.includes(name)))
    .flatMap((group) => group.filter((name) => name === instantField?.name));
  return Object.fromEntries(
    [...names, ...dependentNames].map((name) => [name, fields[name] ?? null]),
  );
}

import type * as v from 'valibot';

import type { Instant } from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import type { MediaType } from '../media/media-types';
import type { MassUnit } from '../numbers/mass-units';
import type { Field } from '../schemas/fields';
import type { ColumnDefinition } from './column-definition';

export type RowMetadata = {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
  /** Edit time per field. An unlisted field counts as the epoch; with `null`, all as `updatedAt`. */
  fieldUpdatedAt: Record<string, Instant> | null;
  deleted: boolean;
};

export type Fields = Record<string, Field>;

export type InferRow<TableFields extends Fields> = RowMetadata &
  v.InferOutput<v.ObjectSchema<TableFields, undefined>>;

/**
 * Everything that generic code knows of a table. A table with `costFields` has costs, and one with a
 * `typeId` takes its type from a list. The functions are methods so that any definition can be
 * read through the default type arguments.
 */
export interface TableDefinition<
  TableFields extends Fields = Fields,
  FieldName extends string = keyof TableFields & string,
> {
  /** The rows of a `pet` table have a `petId`, which never changes, and are deleted with the pet. */
  scope: 'pet' | 'household';
  fields: TableFields;
  /** Each group is versioned as a unit, so that no merge combines values that no device held. */
  mergeGroups?: readonly (readonly FieldName[])[];
  /** Sets the fields of a parsed `row` whose default depends on another field. */
  fillDefaults?(row: InferRow<TableFields>): void;
  /** A condition across fields. `message` is an encoded `Message`. */
  rule?: { isSatisfied(row: InferRow<TableFields>): boolean; message: string };
  /** Values that a tombstone holds in place of a field's blank value. */
  getTombstoneValues?(row: InferRow<TableFields>): Partial<Record<FieldName, unknown>>;
  /** The record that each row is part of. The row is shown, and restored, only with that record. */
  parent?: { table: 'healthEntries'; idField: FieldName };
  /** Present if each row has a file, which is stored under the row's id, and a `remoteKey`. */
  getMediaType?(row: InferRow<TableFields>): MediaType;
  /** The free texts that search reads. */
  textFields: readonly FieldName[];
  /** The field whose first line names a row. Without a value, the row's type names it. */
  titleField?: FieldName;
  /**
   * How fields appear in a spreadsheet. An unlisted field has the column of its name, in the format
   * of its kind; `null` leaves a field out. `id` is listed if other sheets refer to it.
   */
  columns?: Partial<Record<FieldName | 'id', ColumnDefinition | null>>;
}

export interface RecordTableDefinition<
  TableFields extends Fields = Fields,
> extends TableDefinition<TableFields> {
  scope: 'pet';
  /** When the record happened: a date, a local date-time or an instant. */
  getTime(row: InferRow<TableFields>): string;
  /** The time by which an import recognizes a saved record, if it is not `getTime`. */
  getIdentifyingTime?(row: InferRow<TableFields>): string;
  /** Names a row by its value, in a table that has no `titleField`. */
  formatValue?(
    row: InferRow<TableFields>,
    formatter: Formatter,
    pet: { weightUnit: MassUnit | null },
  ): string | null;
}

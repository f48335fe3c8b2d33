import type { CalendarDate, LocalDateTime } from '@pet-records/domain/calendar/calendar-date';
import type { FormatOptions, Formatter } from '@pet-records/domain/formatting/formatter';
import type {
  NewRowFields,
  Pet,
  PetRecords,
  RecordTableName,
  Row,
} from '@pet-records/domain/tables/tables';
import type { FieldValues } from 'react-hook-form';
import type * as v from 'valibot';

import type { AppThunk } from '../../store/create-store';
import type { TimeSlicer } from '../../store/tasks/time-slicer';
import type { Confirmation } from '../../ui/overlays/confirm';

/** A snapshot from the time at which the editor opened. */
export interface RecordFormContext<Table extends RecordTableName> extends FormatOptions {
  pet: Pet;
  records: PetRecords;
  formatter: Formatter;
  /** The record being edited, or the draft of a copy. */
  record: Row<Table> | undefined;
  /** `undefined` for a new record, and for a copy. */
  savedRecord: Row<Table> | undefined;
  /** The route's `typeId`, if it names a list item. */
  presetTypeId: string | undefined;
  now: LocalDateTime;
  today: CalendarDate;
}

export type EditableFields<Table extends RecordTableName> = Omit<NewRowFields<Table>, 'petId'>;

export interface NewRecord<Table extends RecordTableName> {
  id: string;
  fields: NewRowFields<Table> & { petId: string };
}

/** How one record type maps to and from the values of its form. */
export interface RecordForm<
  Table extends RecordTableName,
  Values extends FieldValues,
  Fields extends EditableFields<Table> = EditableFields<Table>,
> {
  table: Table;
  getInitialValues: (context: RecordFormContext<Table>) => Values;
  /** An output with more than the table's fields needs `createRecords` and `updateRecord`. */
  createSchema: (context: RecordFormContext<Table>) => v.GenericSchema<Values, Fields>;
  /** A question to ask before valid but unlikely input is saved. */
  getConfirmation?: (fields: Fields, context: RecordFormContext<Table>) => Confirmation | null;
  /** Replaces the default write of the new rows, of which there is one per pet. */
  createRecords?: (records: NewRecord<Table>[], fields: Fields) => AppThunk<Promise<unknown>>;
  /** Replaces the default write of `changedFields`, for fields that depend on the stored row. */
  updateRecord?: (
    record: Row<Table>,
    fields: Fields,
    changedFields: Partial<Fields>,
    reportProgressAndYield: TimeSlicer,
  ) => AppThunk<Promise<unknown>>;
  /** Whether one new record can be saved for several pets. */
  allowsMultiplePets?: boolean;
}

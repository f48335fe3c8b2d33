import type { CalendarDate, LocalDateTime } from '@pet-records/domain/calendar/calendar-date';
import type { FormatOptions } from '@pet-records/domain/formatting/formatter';
import type { Row, NewRowFields } from '@pet-records/domain/tables/tables';
import type { FieldValues } from 'react-hook-form';
import type * as v from 'valibot';

import type { AppThunk } from '../../store/create-store';
import type { RecordTableName } from '@pet-records/domain/tables/tables';

export interface RecordFormContext<Table extends RecordTableName> extends FormatOptions {
  /** The record being edited, or the draft of a copy. */
  record: Row<Table> | undefined;
  /** The pet's newest record in this table, as a source of defaults. */
  newestRecord: Row<Table> | undefined;
  now: LocalDateTime;
  today: CalendarDate;
}

export type EditableFields<Table extends RecordTableName> = Omit<NewRowFields<Table>, 'petId'>;

/** How one record type maps to and from the values of its form. */
export interface RecordForm<Table extends RecordTableName, Values extends FieldValues> {
  table: Table;
  /** What the user calls one record, capitalized: "Health entry". */
  title: string;
  getInitialValues: (context: RecordFormContext<Table>) => Values;
  createSchema: (
    context: RecordFormContext<Table>,
  ) => v.GenericSchema<Values, EditableFields<Table>>;
  /** Replaces the default write of `changedFields`, for fields that depend on the stored row. */
  updateRecord?: (
    record: Row<Table>,
    fields: EditableFields<Table>,
    changedFields: Partial<EditableFields<Table>>,
  ) => AppThunk<Promise<void>>;
  /** Whether one new record can be saved for several pets. */
  allowsMultiplePets?: boolean;
}

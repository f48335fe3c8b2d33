import * as v from 'valibot';

import {
  type CalendarDate,
  getDatePart,
  type Instant,
  type LocalDateTime,
} from '../calendar/calendar-date';
import { allowNull, idSchema, instantSchema } from './fields';
import {
  appointmentFields,
  eventFields,
  healthEntryFields,
  healthLogFields,
  lookupItemFields,
  petFields,
  photoFields,
  trainingEntryFields,
  weightFields,
} from './table-fields';

/** Tables whose rows belong to one pet. A row's `petId` never changes. */
export const RECORD_TABLE_NAMES = [
  'events',
  'appointments',
  'healthEntries',
  'healthLogs',
  'trainingEntries',
  'weights',
  'photos',
] as const;
export type RecordTableName = (typeof RECORD_TABLE_NAMES)[number];

export const TABLE_NAMES = ['lookupItems', 'pets', ...RECORD_TABLE_NAMES] as const;
export type TableName = (typeof TABLE_NAMES)[number];

export interface RowMetadata {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
  /** Edit time per field. An unlisted field counts as the epoch; with `null`, all as `updatedAt`. */
  fieldUpdatedAt: Record<string, Instant> | null;
  deleted: boolean;
}

type InferRow<Fields extends v.ObjectEntries> = RowMetadata &
  v.InferOutput<v.ObjectSchema<Fields, undefined>>;

export type Pet = InferRow<typeof petFields>;
export type LookupItem = InferRow<typeof lookupItemFields>;
export type PetEvent = InferRow<typeof eventFields>;
export type Appointment = InferRow<typeof appointmentFields>;
export type HealthEntry = InferRow<typeof healthEntryFields> & { recurrenceStart: LocalDateTime };
export type HealthLog = InferRow<typeof healthLogFields>;
export type TrainingEntry = InferRow<typeof trainingEntryFields>;
export type Weight = InferRow<typeof weightFields>;
export type Photo = InferRow<typeof photoFields>;

interface RowByTable {
  lookupItems: LookupItem;
  pets: Pet;
  events: PetEvent;
  appointments: Appointment;
  healthEntries: HealthEntry;
  healthLogs: HealthLog;
  trainingEntries: TrainingEntry;
  weights: Weight;
  photos: Photo;
}

export type Row<Table extends TableName = TableName> = RowByTable[Table];
export type RowFields<Table extends TableName> = Omit<Row<Table>, keyof RowMetadata>;

/** A row with the name of its table, discriminated by `table`. */
export type TableRow<Table extends TableName = TableName> = {
  [Name in Table]: { table: Name; row: Row<Name> };
}[Table];

/** A pet and its records, without tombstones and in no particular order. */
export type PetRecords = { pet: Pet } & { [Table in RecordTableName]: readonly Row<Table>[] };

const MAX_FIELD_TIMESTAMP_COUNT = 100;

const metadataFields = {
  id: idSchema,
  createdAt: allowNull(instantSchema),
  updatedAt: instantSchema,
  fieldUpdatedAt: allowNull(
    v.pipe(
      v.record(v.pipe(v.string(), v.regex(/^[a-z]\w{0,63}$/i)), instantSchema),
      v.maxEntries(MAX_FIELD_TIMESTAMP_COUNT),
    ),
  ),
  deleted: v.nullish(v.boolean(), false),
};

/** Unknown keys pass through, so that this version cannot erase the fields of a newer one. */
function createRowSchema<Fields extends v.ObjectEntries>(
  fields: Fields,
): v.GenericSchema<unknown, InferRow<Fields>> {
  const entries: typeof metadataFields = { ...metadataFields, ...fields };
  return v.pipe(
    v.looseObject(entries),
    v.transform((row) => {
      row.createdAt ??= row.updatedAt;
      return row as InferRow<Fields>;
    }),
  );
}

export const END_DATE_MESSAGE = 'The end date can’t be before the start date.';

export function isValidEndDate(startDate: CalendarDate, endDate: CalendarDate | null): boolean {
  return endDate === null || endDate >= startDate;
}

export const rowSchemas: { [Table in TableName]: v.GenericSchema<unknown, Row<Table>> } = {
  lookupItems: createRowSchema(lookupItemFields),
  pets: createRowSchema(petFields),
  events: createRowSchema(eventFields),
  appointments: createRowSchema(appointmentFields),
  healthEntries: v.pipe(
    createRowSchema(healthEntryFields),
    v.check((entry) => isValidEndDate(getDatePart(entry.start), entry.end), END_DATE_MESSAGE),
    v.transform((entry) => ({ ...entry, recurrenceStart: entry.recurrenceStart ?? entry.start })),
  ),
  healthLogs: createRowSchema(healthLogFields),
  trainingEntries: createRowSchema(trainingEntryFields),
  weights: createRowSchema(weightFields),
  photos: createRowSchema(photoFields),
};

/** Throws a `ValiError` if `input` is not a valid row of `table`. */
export function parseRow<Table extends TableName>(table: Table, input: unknown): Row<Table> {
  const schema: v.GenericSchema<unknown, Row<Table>> = rowSchemas[table];
  return v.parse(schema, input);
}

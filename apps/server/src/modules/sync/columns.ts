import type { RowFields, RowMetadata, TableName } from '@pet-records/domain/schemas/tables';

type ColumnType =
  | 'bigint'
  | 'boolean'
  | 'date'
  | 'integer'
  | 'json'
  | 'numeric'
  | 'text'
  | 'text[]'
  | 'timestamp'
  | 'timestamptz'
  | 'uuid';

export interface Column {
  /** The key in a row's JSON. */
  field: string;
  /** The quoted SQL name. */
  identifier: string;
  type: ColumnType;
}

const METADATA_TYPES: Record<keyof RowMetadata, ColumnType> = {
  id: 'uuid',
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
  fieldUpdatedAt: 'json',
  deleted: 'boolean',
};

const SCHEDULED_RECORD_TYPES = {
  petId: 'uuid',
  start: 'timestamp',
  typeId: 'uuid',
  details: 'text',
  cost: 'numeric',
  reminderOffsetMin: 'integer',
} as const;

/** A new field in a row schema is a type error until it is listed here. It also needs a migration. */
const FIELD_TYPES: { [Table in TableName]: Record<keyof RowFields<Table>, ColumnType> } = {
  lookupItems: { kind: 'text', label: 'text', sortIndex: 'bigint' },
  pets: {
    name: 'text',
    speciesId: 'uuid',
    breed: 'text',
    sex: 'text',
    birthDate: 'date',
    birthDateEstimated: 'boolean',
    neutered: 'boolean',
    microchip: 'text',
    notes: 'text',
    medicalAlerts: 'text',
    vetContact: 'text',
    careInstructions: 'text',
    photoId: 'uuid',
    avatar: 'text',
    groupId: 'uuid',
    sortIndex: 'bigint',
    archivedOn: 'date',
  },
  events: { petId: 'uuid', date: 'date', typeId: 'uuid', details: 'text', cost: 'numeric' },
  appointments: { ...SCHEDULED_RECORD_TYPES, durationMin: 'integer', location: 'text' },
  healthEntries: {
    ...SCHEDULED_RECORD_TYPES,
    end: 'date',
    repeat: 'text',
    repeatInterval: 'integer',
    additionalTimes: 'text[]',
    recurrenceStart: 'timestamp',
  },
  healthLogs: {
    petId: 'uuid',
    healthEntryId: 'uuid',
    occurrenceStart: 'timestamp',
    status: 'text',
    completedLocalDateTime: 'timestamp',
    notes: 'text',
    cost: 'numeric',
  },
  trainingEntries: {
    petId: 'uuid',
    date: 'date',
    type: 'text',
    rating: 'integer',
    score: 'numeric',
    comments: 'text',
    cost: 'numeric',
  },
  weights: { petId: 'uuid', date: 'date', valueKg: 'numeric' },
  photos: { petId: 'uuid', remoteKey: 'text', caption: 'text', takenAt: 'timestamptz' },
};

/** Converts `healthEntries` to `"health_entries"`. `name` must be a constant, never input. */
export function toSqlIdentifier(name: string): string {
  return `"${name.replace(/[A-Z]/g, '_$&').toLowerCase()}"`;
}

/** The server stores and returns these fields of a row and no others. */
export function listColumns(table: TableName): Column[] {
  return Object.entries<ColumnType>({ ...METADATA_TYPES, ...FIELD_TYPES[table] }).map(
    ([field, type]) => ({ field, identifier: toSqlIdentifier(field), type }),
  );
}

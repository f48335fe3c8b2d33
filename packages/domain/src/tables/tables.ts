import type * as v from 'valibot';

import { appointments } from './definitions/appointments';
import { attachments } from './definitions/attachments';
import { events } from './definitions/events';
import { healthEntries } from './definitions/health-entries';
import { healthLogs } from './definitions/health-logs';
import { householdSettings } from './definitions/household-settings';
import { lookupItems } from './definitions/lookup-items';
import { observations } from './definitions/observations';
import { pets } from './definitions/pets';
import { photos } from './definitions/photos';
import { schedulePhases } from './definitions/schedule-phases';
import { trainingEntries } from './definitions/training-entries';
import { weights } from './definitions/weights';
import type {
  Fields,
  InferRow,
  RecordTableDefinition,
  RowMetadata,
  TableDefinition,
} from './table-definition';

/** The version of the tables and their fields. An app and a server compare theirs before a push. */
export const SCHEMA_VERSION = 2;

// A table follows those that its rows refer to, so that writing them in order leaves no gap.

const RECORD_TABLES = {
  events,
  appointments,
  healthEntries,
  schedulePhases,
  healthLogs,
  observations,
  trainingEntries,
  weights,
  photos,
  attachments,
};

const TABLES = { householdSettings, lookupItems, pets, ...RECORD_TABLES };

export type TableName = keyof typeof TABLES;
/** Tables whose rows belong to one pet. */
export type RecordTableName = keyof typeof RECORD_TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const RECORD_TABLE_NAMES = Object.keys(RECORD_TABLES) as RecordTableName[];

type RowByTable = { [Table in TableName]: InferRow<(typeof TABLES)[Table]['fields']> };

export type Row<Table extends TableName = TableName> = RowByTable[Table];
export type RowFields<Table extends TableName> = Omit<Row<Table>, keyof RowMetadata>;

/** The fields of a new row, of which the optional ones may be absent. */
export type NewRowFields<Table extends TableName> = {
  [Name in TableName]: Partial<RowFields<Name>> & RequiredValues<(typeof TABLES)[Name]['fields']>;
}[Table];

type RequiredValues<TableFields extends Fields> = {
  [
    Name in keyof TableFields as undefined extends v.InferInput<TableFields[Name]> ? never : Name
  ]: v.InferOutput<TableFields[Name]>;
};

/** The tables that have the field `FieldName`. */
export type TableNameWith<FieldName extends string> = {
  [Table in TableName]: FieldName extends keyof Row<Table> ? Table : never;
}[TableName];

/** A row with the name of its table, discriminated by `table`. */
export type TableRow<Table extends TableName = TableName> = {
  [Name in Table]: { table: Name; row: Row<Name> };
}[Table];

/** A pet and its records, without tombstones and in no particular order. */
export type PetRecords = {
  pet: Pet;
  /** A table's rows in chunks, each of which keeps its identity until one of its rows changes. */
  listChunks?: <Table extends RecordTableName>(table: Table) => readonly (readonly Row<Table>[])[];
} & { [Table in RecordTableName]: readonly Row<Table>[] };

export type Appointment = Row<'appointments'>;
export type Attachment = Row<'attachments'>;
export type HealthEntry = Row<'healthEntries'>;
export type HealthLog = Row<'healthLogs'>;
export type LookupItem = Row<'lookupItems'>;
export type Observation = Row<'observations'>;
export type Pet = Row<'pets'>;
export type PetEvent = Row<'events'>;
export type Photo = Row<'photos'>;
export type SchedulePhase = Row<'schedulePhases'>;
export type TrainingEntry = Row<'trainingEntries'>;
export type Weight = Row<'weights'>;

export function getTableDefinition(table: RecordTableName): RecordTableDefinition;
export function getTableDefinition(table: TableName): TableDefinition;
export function getTableDefinition(table: TableName): TableDefinition {
  return TABLES[table];
}

export function isRecordTable(table: TableName): table is RecordTableName {
  return TABLES[table].scope === 'pet';
}

function listTablesWithField<FieldName extends string>(
  name: FieldName,
): TableNameWith<FieldName>[] {
  return TABLE_NAMES.filter(
    (table): table is TableNameWith<FieldName> => name in TABLES[table].fields,
  );
}

export type CostTableName = TableNameWith<'cost'>;
export const COST_TABLE_NAMES = listTablesWithField('cost');

/** Tables whose rows each have a file. */
export type MediaTableName = TableNameWith<'remoteKey'>;
export const MEDIA_TABLE_NAMES = listTablesWithField('remoteKey');

/** For generic code, which knows a field by its name in a definition. */
export function getFieldValue(row: object, fieldName: string): unknown {
  return (row as Record<string, unknown>)[fieldName];
}

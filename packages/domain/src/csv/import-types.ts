import type { RowFields } from '../tables/tables';
import type { MassUnit } from '../numbers/mass-units';
import type { DateOrder } from './cells/dates';
import type { DecimalSeparator } from './cells/numbers';
import type { ColumnMapping } from './column-mapping';
import type { ImportTableName } from './columns';
import type { CsvError } from './errors';

/** `pet` is `null` if the file has no pet column and none was chosen. */
type ImportedRecord<Table extends ImportTableName> = Omit<
  RowFields<Table>,
  | 'petId'
  | 'typeId'
  | 'reimbursedAmount'
  | 'weekdays'
  | 'minIntervalHours'
  | 'doseUnit'
  | 'doseAmounts'
  | 'hasFollowUp'
  | 'trackedFrom'
  | 'supplyAmount'
  | 'supplyCountedAt'
> & {
  pet: string | null;
};

interface ImportedRowByTable {
  pets: Omit<
    RowFields<'pets'>,
    'speciesId' | 'groupId' | 'photoId' | 'avatar' | 'sortIndex' | 'archivedTime' | 'weightUnit'
  > & {
    species: string;
    group: string | null;
  };
  weights: ImportedRecord<'weights'>;
  events: ImportedRecord<'events'> & { type: string };
  appointments: ImportedRecord<'appointments'> & { type: string };
  healthEntries: ImportedRecord<'healthEntries'> & { type: string };
  trainingEntries: ImportedRecord<'trainingEntries'>;
}

/** A valid row under the model's field names, with labels in place of ids. */
export type ImportedRow<Table extends ImportTableName = ImportTableName> =
  ImportedRowByTable[Table];

export interface CsvParseOptions<Table extends ImportTableName = ImportTableName> {
  table: Table;
  locale: string;
  /** The IANA zone to which times with a UTC offset are converted. Without it they are errors. */
  timeZone?: string;
  /** Replaces the suggested mapping. */
  mapping?: ColumnMapping;
  /** The pet name of every row, in place of the pet column. */
  pet?: string;
  /** The species of every pet, in place of the species column. */
  species?: string;
  /** Appends the columns that no field takes to each row's notes, details or comments. */
  keepsOtherColumns?: boolean;
  /** The unit of weights whose row states none. It overrides the header's. */
  unit?: MassUnit;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

export interface ParsedCsv<Table extends ImportTableName = ImportTableName> {
  table: Table;
  rows: ImportedRow<Table>[];
  /** The line number of each of `rows`. */
  lineNumbers: number[];
  /** One per invalid row, except that the rows that raise the same question share one. */
  errors: CsvError[];
}

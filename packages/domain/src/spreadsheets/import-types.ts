import type { CalendarDate } from '../calendar/calendar-date';
import type { MassUnit } from '../numbers/mass-units';
import type { ColumnName } from '../tables/column-definition';
import type { TableName } from '../tables/tables';
import type { DateOrder } from './cells/date-order';
import type { DecimalSeparator } from './cells/numbers';
import type { ImportIssue } from './errors';

/** The 0-based index of each column that the sheet has. */
export type ColumnMapping = Partial<Record<ColumnName, number>>;

/** What the user can choose for a sheet. Whatever is absent is taken from the sheet. */
export interface ParseChoices {
  /** Replaces the suggested mapping. */
  mapping?: ColumnMapping;
  /** The species of every pet, in place of the species column. */
  species?: string;
  /** The type of every record, in place of the type column. */
  type?: string;
  /** Appends the cells of unmapped columns to each row's notes. */
  keepsOtherColumns?: boolean;
  /** Leaves out a row with an unreadable optional cell, which otherwise goes to the row's notes. */
  omitsPartialRows?: boolean;
  /** Gives a row without a pet the pet of the row above. */
  fillsPetDown?: boolean;
  /** The unit of weights whose row states none. It overrides the header's. */
  unit?: MassUnit;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

export interface ParseOptions extends ParseChoices {
  table: TableName;
  locale: string;
  /** The IANA zone to which times with a UTC offset are converted. Without it they are errors. */
  timeZone?: string;
  /** Without it, no date is in the future. */
  today?: CalendarDate;
  /** The symbol of the currency to whose decimals a computed cost is rounded. */
  currency?: string;
  /** The pet name of every row, in place of the pet column. */
  pet?: string;
}

/** Another row, as a sheet names it. */
export interface Reference {
  label: string | null;
  id: string | null;
}

export interface ParsedRow {
  lineNumber: number;
  /** Valid values by field name. A field that holds another row's id has a `Reference`. */
  values: Record<string, unknown>;
  /** Set if the sheet says that the entry's first dose was given, and when the next one is due. */
  nextDue?: CalendarDate;
}

export interface ParsedSheet {
  table: TableName;
  mapping: ColumnMapping;
  rows: ParsedRow[];
  /** The rows that raise the same question share one issue. */
  issues: ImportIssue[];
  /** The number of rows that have no pet and follow a row that has one. */
  fillableRowCount: number;
}

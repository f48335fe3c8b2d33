import type { CalendarDate } from '../../calendar/calendar-date';
import type { Formatter } from '../../formatting/formatter';
import type { Household } from '../../records/household';
import type { ColumnName } from '../../tables/column-definition';
import type { LookupItem, Row, TableName } from '../../tables/tables';
import type { ImportIssue } from '../errors';
import type { OutputCell } from '../files/sheet';
import type { FileSettings } from '../parsing/read-settings';
import type { Vocabulary } from '../vocabulary';

/** What becomes of a row that is a saved record with other values. */
export const DIFFERENCE_POLICIES = ['keep', 'update', 'add'] as const;
export type DifferencePolicy = (typeof DIFFERENCE_POLICIES)[number];

export interface PlanChoices {
  /** The pet of the rows that name none, or whose name does not say which pet it is. */
  petId?: string;
  differencePolicy?: DifferencePolicy;
}

export interface PlanOptions extends Household, PlanChoices {
  /** As stored: untranslated, and with the removed ones. */
  storedLookupItems: readonly LookupItem[];
  /** The result of `countAvailablePetSlots`. */
  availablePetSlots: number;
  generateId: () => string;
  today: CalendarDate;
  timeZone: string;
  formatter: Formatter;
  vocabulary: Vocabulary;
}

export type FieldValues = Record<string, unknown>;

/** A row to create, or to revive if a tombstone has its id. */
export interface NewRow {
  table: TableName;
  id: string;
  fields: object;
}

export interface RowUpdate {
  table: TableName;
  savedRow: Row;
  changes: FieldValues;
}

export interface CellDifference {
  column: ColumnName;
  savedCells: OutputCell[];
  fileCells: OutputCell[];
}

export interface SheetOutcome {
  table: TableName;
  addedCount: number;
  updatedCount: number;
  duplicateCount: number;
  /** The number of pets that exceed `availablePetSlots`. Each also has an entry in `issues`. */
  overLimitCount: number;
  differences: { lineNumber: number; cells: CellDifference[] }[];
  issues: ImportIssue[];
}

export interface ImportPlan {
  newRows: Partial<Record<TableName, NewRow[]>>;
  updates: RowUpdate[];
  /** The file's settings, if the household has no pet whose records they would reinterpret. */
  settings: FileSettings;
  /** One for each sheet, in the order given. */
  outcomes: SheetOutcome[];
}

export function addNewRow({ newRows }: ImportPlan, row: NewRow): void {
  (newRows[row.table] ??= []).push(row);
}

import type columns from '../messages/locales/en/columns';
import type lists from '../messages/locales/en/lists';
import type { FieldKind } from '../schemas/fields';

export type ColumnName = keyof typeof columns.names;
export type WordName = keyof typeof columns.words;

/** How a field is written to cells and read from them. */
export type CellFormat =
  | Exclude<FieldKind, 'json'>
  | 'birthDate'
  | 'birthDateEstimated'
  | 'choice'
  | 'clockTime'
  | 'cost'
  | 'dateAndTime'
  | 'doseAmount'
  | 'doseAmounts'
  | 'doseInstant'
  | 'doseUnit'
  | 'dueDateAndTime'
  | 'endDate'
  | 'exactInstant'
  | 'firstDose'
  | 'listItem'
  | 'listKind'
  | 'microchip'
  | 'minutes'
  | 'minutesOrEndTime'
  | 'neutered'
  | 'parent'
  | 'pet'
  | 'rating'
  | 'reading'
  | 'readingUnit'
  | 'recurrenceStart'
  | 'reimbursement'
  | 'repeat'
  | 'repeatInterval'
  | 'score'
  | 'seconds'
  | 'sex'
  | 'trackingStart'
  | 'weekdays'
  | 'weight';

export interface ColumnDefinition {
  column?: ColumnName;
  format?: CellFormat;
  /** The list that holds the item to which the field refers. A cell holds the item's label. */
  list?: keyof typeof lists.titles;
  /** The values of the field. A cell holds the value's word. */
  choices?: readonly WordName[];
  /** Whether an import refuses a date after today. */
  isPast?: boolean;
}

/** The columns of fields that mean the same in every table that has them. */
export const SHARED_COLUMNS: Record<string, ColumnDefinition | null> = {
  petId: { column: 'pet', format: 'pet' },
  cost: { format: 'cost' },
  reimbursedAmount: { format: 'reimbursement' },
  id: null,
  remoteKey: null,
  sortIndex: null,
};

export const PRESCRIPTION_COLUMNS = {
  end: { format: 'endDate' },
  repeat: { format: 'repeat' },
  repeatInterval: { format: 'repeatInterval' },
  weekdays: { format: 'weekdays' },
  doseUnit: { format: 'doseUnit' },
  doseAmounts: { column: 'dose', format: 'doseAmounts' },
} satisfies Record<string, ColumnDefinition>;

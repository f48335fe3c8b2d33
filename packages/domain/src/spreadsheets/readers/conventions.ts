import { getLocaleConventions } from '../../numbers/locale-conventions';
import type { CellFormat, ColumnName, WordName } from '../../tables/column-definition';
import { type IncrementalTask, visitIncrementally } from '../../utilities/incremental-task';
import {
  type DateOrder,
  detectDateOrder,
  findOuterNumbers,
  isYearFirstLikely,
} from '../cells/date-order';
import { type DecimalSeparator, detectDecimalSeparator } from '../cells/numbers';
import { listReadColumns, listSheetFields } from '../columns';
import type { Sheet } from '../files/sheet';
import { normalizeHeader } from '../headers';
import type { ColumnMapping, ParseOptions } from '../import-types';
import { findWord, type Vocabulary } from '../vocabulary';

// Each convention is the user's choice, or else detected in the file. `null` means undetermined.

/** What the text cells of one column reveal. */
interface ColumnProfile {
  dateOrders: Set<DateOrder | null>;
  dottedDateOrders: Set<DateOrder | null>;
  firstDateNumbers: Set<number>;
  lastDateNumbers: Set<number>;
  separators: Set<DecimalSeparator | null>;
}

export interface SheetContext extends ParseOptions {
  sheet: Sheet;
  mapping: ColumnMapping;
  vocabulary: Vocabulary;
  columnProfiles: Map<ColumnName, ColumnProfile>;
}

/** No date, number or list of times is longer. */
export const MAX_VALUE_LENGTH = 600;
const TEXT_FORMATS: CellFormat[] = [
  'line',
  'multilineText',
  'listItem',
  'pet',
  'parent',
  'id',
  'doseInstant',
];
/** Spreadsheets delimit with semicolons exactly where the comma is the decimal separator. */
const SEPARATOR_BY_DELIMITER: Partial<Record<string, DecimalSeparator>> = { ',': '.', ';': ',' };

function addEvidence(profile: ColumnProfile, cell: string, isNumeric: boolean): void {
  if (isNumeric) {
    profile.separators.add(detectDecimalSeparator(cell));
  } else if (/^\D{0,20}\d\d?\./.test(cell)) {
    profile.dottedDateOrders.add(detectDateOrder(cell.replaceAll('.', '/')));
  } else {
    profile.dateOrders.add(detectDateOrder(cell));
    const outerNumbers = findOuterNumbers(cell);
    if (!outerNumbers) return;
    profile.firstDateNumbers.add(outerNumbers[0]);
    profile.lastDateNumbers.add(outerNumbers[1]);
  }
}

export function* profileColumns({
  sheet,
  table,
  mapping,
}: Omit<SheetContext, 'columnProfiles'>): IncrementalTask<SheetContext['columnProfiles']> {
  const fields = listSheetFields(table).filter(({ format }) => !TEXT_FORMATS.includes(format));
  const columns = fields.flatMap((field) =>
    listReadColumns(field).flatMap((column) => {
      const index = mapping[column];
      const isNumeric = field.schema.fieldKind === 'decimal' || field.format === 'doseAmounts';
      const profile: ColumnProfile = {
        dateOrders: new Set(),
        dottedDateOrders: new Set(),
        firstDateNumbers: new Set(),
        lastDateNumbers: new Set(),
        separators: new Set(),
      };
      return index === undefined ? [] : { column, index, isNumeric, profile };
    }),
  );
  yield* visitIncrementally(sheet.rows, ({ cells }) => {
    for (const { index, isNumeric, profile } of columns) {
      const cell = cells[index];
      if (cell && typeof cell === 'string' && cell.length <= MAX_VALUE_LENGTH) {
        addEvidence(profile, cell, isNumeric);
      }
    }
  });
  return new Map(columns.map(({ column, profile }) => [column, profile]));
}

/** The distinct findings in `column`; if it has none, those in all columns. */
function listFindings<Value>(
  { columnProfiles }: SheetContext,
  column: ColumnName,
  getFindings: (profile: ColumnProfile) => Set<Value | null>,
): Value[] {
  const findings = [...columnProfiles].flatMap(([name, profile]) =>
    [...getFindings(profile)].flatMap((value) => (value === null ? [] : { name, value })),
  );
  const ownFindings = findings.filter(({ name }) => name === column);
  return [...new Set((ownFindings.length > 0 ? ownFindings : findings).map(({ value }) => value))];
}

function getOnlyValue<Value>(values: readonly Value[]): Value | null {
  return values.length === 1 ? (values[0] ?? null) : null;
}

/** Empty if `column` is unmapped or has no header. */
export function getHeader({ sheet, mapping }: SheetContext, column: ColumnName): string {
  return sheet.headers[mapping[column] ?? -1] ?? '';
}

/** The only one of `units` that the header of `column` names, as in "Weight (lb)". */
export function findHeaderUnit<Unit extends WordName>(
  context: SheetContext,
  column: ColumnName,
  units: readonly Unit[],
): Unit | null {
  const words = normalizeHeader(getHeader(context, column)).match(/[a-z]+|[^a-z ]+/g) ?? [];
  return getOnlyValue(words.flatMap((word) => findWord(word, units, context.vocabulary) ?? []));
}

export function resolveDateOrder(context: SheetContext, column: ColumnName): DateOrder | null {
  if (context.dateOrder) return context.dateOrder;
  const order = getOnlyValue(listFindings(context, column, ({ dateOrders }) => dateOrders));
  const profile = context.columnProfiles.get(column);
  const isAmbiguous =
    profile && isYearFirstLikely(profile.firstDateNumbers, profile.lastDateNumbers);
  return order === 'dayFirst' && (isAmbiguous || isYearFirstUsual(context, profile)) ? null : order;
}

/** Whether the locale would write 26/01/05 for January 5, 2026, and every date can be read so. */
function isYearFirstUsual({ locale }: SheetContext, profile: ColumnProfile | undefined): boolean {
  const lastNumbers = [...(profile?.lastDateNumbers ?? [])];
  return /^(ja|ko|zh|hu|lt|sv)\b/.test(locale) && lastNumbers.every((number) => number <= 31);
}

/** Dotted dates are day first, unless one of them is a date only with the month first. */
export function resolveDottedDateOrder(
  { columnProfiles, dateOrder }: SheetContext,
  column: ColumnName,
): DateOrder | null {
  const hasMonthFirst = columnProfiles.get(column)?.dottedDateOrders.has('monthFirst');
  return hasMonthFirst || dateOrder === 'yearFirst' ? (dateOrder ?? null) : 'dayFirst';
}

/** If the numbers are ambiguous, the locale decides unless the delimiter contradicts it. */
export function resolveDecimalSeparator(
  context: SheetContext,
  column: ColumnName,
): DecimalSeparator | null {
  if (context.decimalSeparator) return context.decimalSeparator;
  const findings = listFindings(context, column, ({ separators }) => separators);
  if (findings.length > 0) return getOnlyValue(findings);
  const separator = getLocaleConventions(context.locale).decimalSeparator === ',' ? ',' : '.';
  const impliedSeparator = SEPARATOR_BY_DELIMITER[context.sheet.delimiter?.[0] ?? ''] ?? separator;
  return impliedSeparator === separator ? separator : null;
}

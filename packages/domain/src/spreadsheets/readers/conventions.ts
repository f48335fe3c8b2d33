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
interface ColumnSurvey {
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
  surveys: Map<ColumnName, ColumnSurvey>;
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

function addEvidence(survey: ColumnSurvey, cell: string, isNumeric: boolean): void {
  if (isNumeric) {
    survey.separators.add(detectDecimalSeparator(cell));
  } else if (/^\D{0,20}\d\d?\./.test(cell)) {
    survey.dottedDateOrders.add(detectDateOrder(cell.replaceAll('.', '/')));
  } else {
    survey.dateOrders.add(detectDateOrder(cell));
    const outerNumbers = findOuterNumbers(cell);
    if (!outerNumbers) return;
    survey.firstDateNumbers.add(outerNumbers[0]);
    survey.lastDateNumbers.add(outerNumbers[1]);
  }
}

export function* surveyColumns({
  sheet,
  table,
  mapping,
}: Omit<SheetContext, 'surveys'>): IncrementalTask<SheetContext['surveys']> {
  const fields = listSheetFields(table).filter(({ format }) => !TEXT_FORMATS.includes(format));
  const columns = fields.flatMap((field) =>
    listReadColumns(field).flatMap((column) => {
      const index = mapping[column];
      const isNumeric = field.schema.fieldKind === 'decimal' || field.format === 'doseAmounts';
      const survey: ColumnSurvey = {
        dateOrders: new Set(),
        dottedDateOrders: new Set(),
        firstDateNumbers: new Set(),
        lastDateNumbers: new Set(),
        separators: new Set(),
      };
      return index === undefined ? [] : { column, index, isNumeric, survey };
    }),
  );
  yield* visitIncrementally(sheet.rows, ({ cells }) => {
    for (const { index, isNumeric, survey } of columns) {
      const cell = cells[index];
      if (cell && typeof cell === 'string' && cell.length <= MAX_VALUE_LENGTH) {
        addEvidence(survey, cell, isNumeric);
      }
    }
  });
  return new Map(columns.map(({ column, survey }) => [column, survey]));
}

/** The distinct findings in `column`; if it has none, those in all columns. */
function listFindings<Value>(
  { surveys }: SheetContext,
  column: ColumnName,
  getFindings: (survey: ColumnSurvey) => Set<Value | null>,
): Value[] {
  const findings = [...surveys].flatMap(([name, survey]) =>
    [...getFindings(survey)].flatMap((value) => (value === null ? [] : { name, value })),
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
  const survey = context.surveys.get(column);
  const isDoubtful = survey && isYearFirstLikely(survey.firstDateNumbers, survey.lastDateNumbers);
  return order === 'dayFirst' && (isDoubtful || isYearFirstUsual(context, survey)) ? null : order;
}

/** Whether the locale would write 26/01/05 for January 5, 2026, and every date can be read so. */
function isYearFirstUsual({ locale }: SheetContext, survey: ColumnSurvey | undefined): boolean {
  const lastNumbers = [...(survey?.lastDateNumbers ?? [])];
  return /^(ja|ko|zh|hu|lt|sv)\b/.test(locale) && lastNumbers.every((number) => number <= 31);
}

/** Dotted dates are day first, unless one of them is a date only with the month first. */
export function resolveDottedDateOrder(
  { surveys, dateOrder }: SheetContext,
  column: ColumnName,
): DateOrder | null {
  const hasMonthFirst = surveys.get(column)?.dottedDateOrders.has('monthFirst');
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

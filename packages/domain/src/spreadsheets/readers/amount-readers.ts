import { getCurrencyDecimalCount } from '../../numbers/currency-decimals';
import { roundToDecimals } from '../../numbers/decimal';
import { MASS_UNITS, type MassUnit } from '../../numbers/mass-units';
import { costSchema, MAX_COST_DECIMAL_COUNT } from '../../schemas/fields';
import type { ColumnName } from '../../tables/column-definition';
import { memoizeByValue } from '../../utilities/memoize';
import { parseMoney, parseNumber, parseRating, parseScore, splitQuantity } from '../cells/numbers';
import { addOunces, convertWeight, parseMassUnit, parseWeight } from '../cells/weights';
import { splitHeader } from '../headers';
import { findWord } from '../vocabulary';
import {
  createNumberReader,
  createTextReader,
  createValueReader,
  type Reader,
  type ReaderFactory,
  validateValue,
} from './column-readers';
import { findHeaderUnit, getHeader, type SheetContext } from './conventions';

/** An amount with more decimals than any currency has is a formula's result, and is rounded. */
function createMoneyReader(context: SheetContext, column: ColumnName): Reader<number | null> {
  const decimalCount = getCurrencyDecimalCount(context.currency ?? '', context.locale);
  return createNumberReader(context, column, (text, separator) => {
    if (!/\d/.test(text) && findWord(text, ['free'], context.vocabulary)) return 0;
    const amount = parseMoney(text, separator);
    const isExact = roundToDecimals(amount, MAX_COST_DECIMAL_COUNT) === amount;
    const roundedAmount = isExact ? amount : roundToDecimals(amount, decimalCount);
    validateValue(costSchema, Math.abs(roundedAmount));
    return roundedAmount;
  });
}

const createPlainNumberReader: ReaderFactory = (context, { column }) =>
  createNumberReader(context, column, parseNumber);

const createWeightReader: ReaderFactory = (context, { column }) => {
  const { vocabulary } = context;
  const defaultUnit = context.unit ?? findHeaderUnit(context, column, MASS_UNITS);
  const getWeightReader = memoizeByValue((unit: MassUnit | undefined) =>
    createNumberReader(context, column, (text, separator) =>
      parseWeight(text, separator, unit ?? null, vocabulary),
    ),
  );
  const readOunces = createNumberReader(context, 'ounces', (text, separator) =>
    parseWeight(text, separator, null, vocabulary),
  );
  const readUnit = createValueReader(context, 'unit', (text) => parseMassUnit(text, vocabulary));
  return (cells) => {
    const readWeight = getWeightReader(readUnit(cells) ?? defaultUnit ?? undefined);
    const weight = readWeight(cells) ?? (readOunces(cells) && { amount: 0, unit: 'lb' as const });
    if (!weight) return null;
    const { amount, unit } = weight;
    // Beside any unit but pounds, ounces can only be the same weight again.
    const ounces = unit === 'lb' ? readOunces(cells) : null;
    return convertWeight(ounces ? addOunces(amount, ounces.amount) : amount, unit);
  };
};

export const AMOUNT_READERS = {
  decimal: createPlainNumberReader,
  integer: createPlainNumberReader,
  rating: (context, { column }) => createNumberReader(context, column, parseRating),
  score: (context, { column }) => createNumberReader(context, column, parseScore),
  weight: createWeightReader,
  cost(context, { column }) {
    const readAmount = createMoneyReader(context, column);
    return (cells) => ((readAmount(cells) ?? 0) < 0 ? null : readAmount(cells));
  },
  /** A negative cost is a refund. */
  reimbursement(context, { column }) {
    const readCost = createMoneyReader(context, 'cost');
    const readAmount = createMoneyReader(context, column);
    return (cells) => {
      const amount = readAmount(cells);
      const refund = Math.max(0, -(readCost(cells) ?? 0));
      return amount === null ? refund || null : Math.abs(amount) || refund;
    };
  },
  reading: (context, { column }) =>
    createNumberReader(context, column, (text, separator) =>
      parseNumber(splitQuantity(text).amountText, separator),
    ),
  /** The unit follows the value, is in its own column or is in the value's header. */
  readingUnit(context, { column }) {
    const readSuffix = createValueReader(context, 'value', (text) => splitQuantity(text).unit);
    const readUnit = createTextReader(context, column);
    const { remark } = splitHeader(getHeader(context, 'value'));
    return (cells, { value }: { value: number | null }) =>
      readSuffix(cells) ?? readUnit(cells) ?? (value === null ? null : remark);
  },
} satisfies Record<string, ReaderFactory>;

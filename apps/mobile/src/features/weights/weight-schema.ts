import { encodeMessage } from '@pet-records/domain/messages/message';
import { formatDecimalInput, parseDecimal } from '@pet-records/domain/numbers/decimal';
import {
  fromKilograms,
  MASS_UNITS,
  type MassUnit,
  MAX_WEIGHT_KG,
  toKilograms,
} from '@pet-records/domain/numbers/mass-units';
import { weightFields } from '@pet-records/domain/tables/definitions/weights';
import * as v from 'valibot';

export interface AmountValues {
  amount: string;
  unit: MassUnit;
}

export const amountEntries = { amount: v.string(), unit: v.picklist(MASS_UNITS) };

/** NaN if `amount` is no number. */
export function parseKilograms({ amount, unit }: AmountValues, locale: string): number {
  return toKilograms(parseDecimal(amount, locale) ?? NaN, unit);
}

/** An encoded message, or `undefined` if `values` are a valid weight. */
export function findAmountError(values: AmountValues, locale: string): string | undefined {
  const valueKg = parseKilograms(values, locale);
  if (v.is(weightFields.valueKg, valueKg)) return undefined;
  const { unit } = values;
  return Number.isNaN(valueKg)
    ? encodeMessage('weights.amountRequired', { example: formatDecimalInput(4.25, locale) })
    : encodeMessage('validation.weightRange', { max: fromKilograms(MAX_WEIGHT_KG, unit), unit });
}

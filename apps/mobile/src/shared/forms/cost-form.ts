import type { FormatOptions } from '@pet-records/domain/formatting/formatter';
import { encodeMessage } from '@pet-records/domain/messages/message';
import {
  chooseAmountDecimalCount,
  getCurrencyDecimalCount,
} from '@pet-records/domain/numbers/currency-decimals';
import { formatDecimalInput } from '@pet-records/domain/numbers/decimal';
import { costSchema, limitDecimals } from '@pet-records/domain/schemas/fields';
import * as v from 'valibot';

import { fromDecimalText } from './form-schemas';

export interface CostValues {
  cost: string;
  reimbursedAmount: string;
}

/** A `RecordFormContext` is one. */
interface CostContext extends Pick<FormatOptions, 'currency' | 'locale'> {
  record?: Record<keyof CostValues, number | null> | null;
}

/** Those of the currency, or more if the stored amount has more, so that it stays editable. */
function countDecimals(name: keyof CostValues, { currency, locale, record }: CostContext): number {
  return chooseAmountDecimalCount(record?.[name] ?? 0, getCurrencyDecimalCount(currency, locale));
}

export function getCostValues(context: CostContext): CostValues {
  function formatAmount(name: keyof CostValues): string {
    const amount = context.record?.[name] ?? null;
    if (amount === null) return '';
    return formatDecimalInput(amount, context.locale, countDecimals(name, context));
  }
  return { cost: formatAmount('cost'), reimbursedAmount: formatAmount('reimbursedAmount') };
}

type AmountSchema = v.GenericSchema<string, number | null>;

/** The entries to spread into the object schema of a form that has `CostFields`. */
export function createCostEntries(context: CostContext): Record<keyof CostValues, AmountSchema> {
  function createAmountSchema(name: keyof CostValues): AmountSchema {
    const decimalCount = countDecimals(name, context);
    const example = formatDecimalInput(
      decimalCount === 0 ? 1250 : 12.5,
      context.locale,
      decimalCount,
    );
    const schema = v.pipe(
      v.number(encodeMessage('costs.amountRequired', { example })),
      costSchema,
      limitDecimals(decimalCount),
    );
    return fromDecimalText(v.nullable(schema), context.locale);
  }
  return {
    cost: createAmountSchema('cost'),
    reimbursedAmount: createAmountSchema('reimbursedAmount'),
  };
}

import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { encodeMessage } from '@pet-records/domain/messages/message';
import { formatDecimalInput } from '@pet-records/domain/numbers/decimal';
import {
  fromKilograms,
  inferInputUnit,
  MASS_UNITS,
  type MassUnit,
  MAX_WEIGHT_KG,
  toKilograms,
} from '@pet-records/domain/numbers/mass-units';
import { weightFields } from '@pet-records/domain/tables/definitions/weights';
import { getPetWeightUnit } from '@pet-records/domain/weights/weight-checks';
import * as v from 'valibot';

import { createPastDateSchema, fromDecimalText } from '../../shared/forms/form-schemas';
import type { RecordForm } from '../../shared/records/record-form';
import { addWeights } from '../../store/pets/add-weights';
import { updateRow } from '../../store/tables/row-thunks';
import { getWeightConfirmation, type TypedWeight } from './weight-confirmation';

interface WeightValues {
  amount: string;
  unit: MassUnit;
  date: string;
}

interface Amount {
  amount: number | null;
  unit: MassUnit;
}

export function createAmountSchema({ options }: Formatter): v.GenericSchema<number> {
  const example = formatDecimalInput(4.25, options.locale);
  return v.number(encodeMessage('weights.amountRequired', { example }));
}

export function isInRange({ amount, unit }: Amount): boolean {
  return amount === null || v.is(weightFields.valueKg, toKilograms(amount, unit));
}

export function encodeRangeMessage({ input: { unit } }: { input: Amount }): string {
  return encodeMessage('validation.weightRange', { max: fromKilograms(MAX_WEIGHT_KG, unit), unit });
}

export const weightForm: RecordForm<'weights', WeightValues, TypedWeight> = {
  table: 'weights',
  getInitialValues({ record, records, today, locale, weightUnit }) {
    if (!record) return { amount: '', unit: getPetWeightUnit(records, weightUnit), date: today };
    const unit = inferInputUnit(record.valueKg, weightUnit, records.pet.weightUnit);
    const amount = formatDecimalInput(fromKilograms(record.valueKg, unit), locale);
    return { amount, unit, date: record.date };
  },
  createSchema: ({ formatter, locale, today, savedRecord }) =>
    v.pipe(
      v.object({
        amount: fromDecimalText(createAmountSchema(formatter), locale),
        unit: v.picklist(MASS_UNITS),
        date: createPastDateSchema(today, savedRecord?.date),
      }),
      v.forward(v.partialCheck([['amount'], ['unit']], isInRange, encodeRangeMessage), ['amount']),
      v.transform(({ amount, unit, date }) => ({ date, unit, valueKg: toKilograms(amount, unit) })),
    ),
  getConfirmation(weight, { pet, records, savedRecord, formatter }) {
    if (weight.valueKg === savedRecord?.valueKg) return null;
    const weights = records.weights.filter(({ id }) => id !== savedRecord?.id);
    return getWeightConfirmation([{ ...weight, records: { pet, weights } }], formatter);
  },
  createRecords: (records, { unit }) =>
    addWeights(records.map(({ id, fields }) => ({ ...fields, id, unit }))),
  updateRecord: (record, _fields, { unit, ...changes }) => updateRow('weights', record, changes),
};

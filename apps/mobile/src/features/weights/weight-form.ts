import { formatDecimalInput } from '@pet-records/domain/numbers/decimal';
import { fromKilograms, inferInputUnit } from '@pet-records/domain/numbers/mass-units';
import { getPetWeightUnit } from '@pet-records/domain/weights/weight-checks';
import * as v from 'valibot';

import { createPastDateSchema } from '../../shared/forms/form-schemas';
import type { RecordForm } from '../../shared/records/record-form';
import { addWeights } from '../../store/pets/add-weights';
import { updateRow } from '../../store/tables/row-thunks';
import { getWeightConfirmation, type TypedWeight } from './weight-confirmation';
import { amountEntries, type AmountValues, findAmountError, parseKilograms } from './weight-schema';

export interface WeightValues extends AmountValues {
  date: string;
}

export const weightForm: RecordForm<'weights', WeightValues, TypedWeight> = {
  table: 'weights',
  getInitialValues({ record, records, today, locale, weightUnit }) {
    if (!record) return { amount: '', unit: getPetWeightUnit(records, weightUnit), date: today };
    const unit = inferInputUnit(record.valueKg, weightUnit, records.pet.weightUnit);
    const amount = formatDecimalInput(fromKilograms(record.valueKg, unit), locale);
    return { amount, unit, date: record.date };
  },
  createSchema: ({ locale, today, savedRecord }) =>
    v.pipe(
      v.object({ ...amountEntries, date: createPastDateSchema(today, savedRecord?.date) }),
      v.forward(
        v.partialCheck(
          [['amount'], ['unit']],
          (values) => !findAmountError(values, locale),
          ({ input }) => findAmountError(input, locale) ?? '',
        ),
        ['amount'],
      ),
      v.transform(({ date, ...values }) => ({
        date,
        unit: values.unit,
        valueKg: parseKilograms(values, locale),
      })),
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

import { formatDecimalInput } from '@pet-records/domain/numbers/decimal';
import { createFormatter } from '@pet-records/domain/formatting/formatter';
import { weightFields } from '@pet-records/domain/tables/definitions/weights';
import {
  chooseDisplayUnit,
  fromKilograms,
  inferInputUnit,
  MASS_UNITS,
  type MassUnit,
  MAX_WEIGHT_KG,
  toKilograms,
} from '@pet-records/domain/numbers/mass-units';
import * as v from 'valibot';

import type { RecordForm } from '../../shared/records/record-form';
import { fromDecimalText } from '../../shared/forms/form-schemas';

interface WeightValues {
  amount: string;
  unit: MassUnit;
  date: string;
}

export const weightForm: RecordForm<'weights', WeightValues> = {
  table: 'weights',
  title: 'Weight',
  getInitialValues({ record, newestRecord, today, locale, weightUnit }) {
    if (!record) {
      // The unit in which the list shows the newest weight, whichever it was typed in.
      const unit = newestRecord ? chooseDisplayUnit(newestRecord.valueKg, weightUnit) : weightUnit;
      return { amount: '', unit, date: today };
    }
    const unit = inferInputUnit(record.valueKg, weightUnit);
    const amount = formatDecimalInput(fromKilograms(record.valueKg, unit), locale);
    return { amount, unit, date: record.date };
  },
  createSchema(context) {
    const { locale } = context;
    const amountSchema = v.number(`Enter a weight, such as ${formatDecimalInput(4.25, locale)}.`);
    function formatRangeMessage(unit: MassUnit): string {
      const maxAmount = createFormatter(context).formatNumber(fromKilograms(MAX_WEIGHT_KG, unit));
      return `Enter a weight above 0 and up to ${maxAmount} ${unit}.`;
    }
    return v.pipe(
      v.object({
        amount: fromDecimalText(amountSchema, locale),
        unit: v.picklist(MASS_UNITS),
        date: weightFields.date,
      }),
      v.forward(
        v.partialCheck(
          [['amount'], ['unit']],
          ({ amount, unit }) => v.is(weightFields.valueKg, toKilograms(amount, unit)),
          ({ input }) => formatRangeMessage(input.unit),
        ),
        ['amount'],
      ),
      v.transform(({ amount, unit, date }) => ({ date, valueKg: toKilograms(amount, unit) })),
    );
  },
};

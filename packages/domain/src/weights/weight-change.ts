import type { CalendarDate } from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import { roundToDecimals } from '../numbers/decimal';
import {
  chooseDecimalCount,
  chooseDisplayUnit,
  fromKilograms,
  type MassUnit,
} from '../numbers/mass-units';
import type { Weight } from '../tables/tables';

export type WeightSample = Pick<Weight, 'date' | 'valueKg'>;

/** Subtracts the rounded values, so that the change agrees with the two weights as they are shown. */
function measureChange(
  weight: WeightSample,
  previousWeight: WeightSample,
  { options, formatNumber }: Formatter,
  petUnit?: MassUnit | null,
): { direction: 'up' | 'down' | 'unchanged'; amount: string } {
  const unit = petUnit ?? chooseDisplayUnit(weight.valueKg, options.weightUnit);
  const decimalCount = chooseDecimalCount(weight.valueKg, unit);
  const previousDecimalCount = chooseDecimalCount(previousWeight.valueKg, unit);
  const maxDecimalCount = Math.max(decimalCount, previousDecimalCount);
  const difference = roundToDecimals(
    fromKilograms(weight.valueKg, unit, decimalCount) -
      fromKilograms(previousWeight.valueKg, unit, previousDecimalCount),
    maxDecimalCount,
  );
  const magnitude = formatNumber(Math.abs(difference), unit === 'g' ? undefined : maxDecimalCount);
  const direction = difference > 0 ? 'up' : 'down';
  return { direction: difference === 0 ? 'unchanged' : direction, amount: `${magnitude} ${unit}` };
}

/** "+0.05 kg", "−4 g" or "No change". */
export function formatWeightChange(
  weight: WeightSample,
  previousWeight: WeightSample,
  formatter: Formatter,
  petUnit?: MassUnit | null,
): string {
  const { direction, amount } = measureChange(weight, previousWeight, formatter, petUnit);
  if (direction === 'unchanged') return formatter.formatMessage('weights.noChange');
  return (direction === 'up' ? '+' : '−') + amount;
}

/** "Up 0.05 kg since Nov 20" or "No change since Nov 20". */
export function describeWeightChange(
  weight: WeightSample,
  previousWeight: WeightSample,
  today: CalendarDate,
  formatter: Formatter,
  petUnit?: MassUnit | null,
): string {
  const { direction, amount } = measureChange(weight, previousWeight, formatter, petUnit);
  const period = weight.date === previousWeight.date ? 'on' : 'since';
  const date = formatter.formatShortDate(previousWeight.date, today);
  return formatter.formatMessage(`weights.change.${period}.${direction}`, { amount, date });
}

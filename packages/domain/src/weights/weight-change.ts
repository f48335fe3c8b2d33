import type { CalendarDate } from '../calendar/calendar-date';
import { roundToDecimals } from '../numbers/decimal';
import type { Formatter } from '../formatting/formatter';
import type { Row } from '../tables/tables';
import {
  chooseDecimalCount,
  chooseDisplayUnit,
  fromKilograms,
  type MassUnit,
} from '../numbers/mass-units';

export type WeightSample = Pick<Row<'weights'>, 'date' | 'valueKg'>;

/** Subtracts the rounded values, so that the change agrees with the two weights as they are shown. */
function measureChange(
  weight: WeightSample,
  previousWeight: WeightSample,
  { options, formatNumber }: Formatter,
): { difference: number; magnitudeText: string; unit: MassUnit } {
  const unit = chooseDisplayUnit(weight.valueKg, options.weightUnit);
  const decimalCount = chooseDecimalCount(weight.valueKg, unit);
  const previousDecimalCount = chooseDecimalCount(previousWeight.valueKg, unit);
  const maxDecimalCount = Math.max(decimalCount, previousDecimalCount);
  const difference = roundToDecimals(
    fromKilograms(weight.valueKg, unit, decimalCount) -
      fromKilograms(previousWeight.valueKg, unit, previousDecimalCount),
    maxDecimalCount,
  );
  const magnitudeText = formatNumber(
    Math.abs(difference),
    unit === 'g' ? undefined : maxDecimalCount,
  );
  return { difference, magnitudeText, unit };
}

/** "+0.05 kg", "−4 g" or "No change". */
export function formatWeightChange(
  weight: WeightSample,
  previousWeight: WeightSample,
  formatter: Formatter,
): string {
  const { difference, magnitudeText, unit } = measureChange(weight, previousWeight, formatter);
  return difference === 0 ? 'No change' : `${difference > 0 ? '+' : '−'}${magnitudeText} ${unit}`;
}

/** "Up 0.05 kg since Nov 20" or "No change since Nov 20". */
export function describeWeightChange(
  weight: WeightSample,
  previousWeight: WeightSample,
  today: CalendarDate,
  formatter: Formatter,
): string {
  const { difference, magnitudeText, unit } = measureChange(weight, previousWeight, formatter);
  const direction = difference > 0 ? 'Up' : 'Down';
  const change = difference === 0 ? 'No change' : `${direction} ${magnitudeText} ${unit}`;
  const preposition = weight.date === previousWeight.date ? 'on' : 'since';
  return `${change} ${preposition} ${formatter.formatShortDate(previousWeight.date, today)}`;
}

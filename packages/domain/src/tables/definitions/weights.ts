import * as v from 'valibot';

import { encodeMessage } from '../../messages/message';
import { MAX_WEIGHT_KG, WEIGHT_DECIMAL_COUNT } from '../../numbers/mass-units';
import { calendarDateSchema, defineField, idSchema, limitDecimals } from '../../schemas/fields';
import type { RecordTableDefinition } from '../table-definition';

const RANGE_MESSAGE = encodeMessage('validation.weightRange', { max: MAX_WEIGHT_KG, unit: 'kg' });
/** The least valid weight, which cannot be mistaken for a measurement. */
const BLANK_WEIGHT_KG = 0.000001;

export const weightFields = {
  petId: idSchema,
  date: calendarDateSchema,
  valueKg: defineField(
    'decimal',
    BLANK_WEIGHT_KG,
    v.pipe(
      v.number(encodeMessage('validation.weightRequired')),
      v.gtValue(0, RANGE_MESSAGE),
      v.maxValue(MAX_WEIGHT_KG, RANGE_MESSAGE),
      limitDecimals(WEIGHT_DECIMAL_COUNT),
    ),
  ),
};

export const weights: RecordTableDefinition<typeof weightFields> = {
  scope: 'pet',
  fields: weightFields,
  getTime: (row) => row.date,
  formatValue: (row, { formatWeight }, pet) => formatWeight(row.valueKg, pet.weightUnit),
  textFields: [],
  columns: { date: { isPast: true }, valueKg: { column: 'weight', format: 'weight' } },
};

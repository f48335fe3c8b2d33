import * as v from 'valibot';

import { encodeMessage } from '../messages/message';
import type { WeightUnit } from '../numbers/mass-units';
import { createRequiredLineSchema, defineField } from './fields';

export const CLOCK_FORMATS = ['12h', '24h'] as const;
export type ClockFormat = (typeof CLOCK_FORMATS)[number];

export const PET_SORT_MODES = ['dateAdded', 'name', 'species', 'sex', 'age', 'custom'] as const;
export type PetSortMode = (typeof PET_SORT_MODES)[number];

const MAX_CURRENCY_LENGTH = 5;

export const currencySymbolSchema = defineField(
  'line',
  '$',
  v.pipe(
    createRequiredLineSchema('validation.currencyRequired'),
    v.trim(),
    v.maxLength(
      MAX_CURRENCY_LENGTH,
      encodeMessage('validation.maxLength', { max: MAX_CURRENCY_LENGTH }),
    ),
  ),
);

export interface DisplaySettings {
  clock: ClockFormat;
  weightUnit: WeightUnit;
  /** A symbol for display. Changing it converts no amount. */
  currency: string;
}

import * as v from 'valibot';

import { createRequiredLineSchema } from './fields';

export const CLOCK_FORMATS = ['12h', '24h'] as const;
export type ClockFormat = (typeof CLOCK_FORMATS)[number];

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const PET_SORT_MODES = ['dateAdded', 'name', 'species', 'sex', 'age', 'custom'] as const;
export type PetSortMode = (typeof PET_SORT_MODES)[number];

export const currencySymbolSchema = v.pipe(
  createRequiredLineSchema('Enter a symbol, such as $ or €.'),
  v.trim(),
  v.maxLength(5, 'Use 5 characters or fewer.'),
);

export interface DisplaySettings {
  clock: ClockFormat;
  weightUnit: WeightUnit;
  /** A symbol for display. Changing it converts no amount. */
  currency: string;
}

import { allowNull, idSchema, instantSchema } from '@pet-records/domain/schemas/fields';
import { CLOCK_FORMATS, PET_SORT_MODES, WEIGHT_UNITS } from '@pet-records/domain/schemas/settings';
import * as v from 'valibot';

export const settingsSchema = v.object({
  clock: v.optional(v.picklist(CLOCK_FORMATS), '12h'),
  weightUnit: v.optional(v.picklist(WEIGHT_UNITS), 'kg'),
  currency: v.optional(v.string(), '$'),
  petSortMode: v.optional(v.picklist(PET_SORT_MODES), 'dateAdded'),
  isPetListGrouped: v.optional(v.boolean(), false),
  groupFilterId: allowNull(idSchema),
  hasOpenedExactAlarmSettings: v.optional(v.boolean(), false),
  lastBackupAt: allowNull(instantSchema),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

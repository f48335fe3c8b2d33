import { LANGUAGES } from '@pet-records/domain/messages/languages';
import { WEIGHT_UNITS } from '@pet-records/domain/numbers/mass-units';
import {
  allowNull,
  idSchema,
  instantSchema,
  optionalLineSchema,
} from '@pet-records/domain/schemas/fields';
import { CLOCK_FORMATS, PET_SORT_MODES } from '@pet-records/domain/schemas/settings';
import * as v from 'valibot';

export const settingsSchema = v.object({
  clock: v.optional(v.picklist(CLOCK_FORMATS), '12h'),
  weightUnit: v.optional(v.picklist(WEIGHT_UNITS), 'kg'),
  /** `null` follows the device. */
  language: allowNull(v.picklist(LANGUAGES)),
  /** Who uses this device. Each dose log that it makes carries the name. */
  caregiverName: optionalLineSchema,
  /** The device's zone when the user last declined to move the household to it. */
  declinedTimeZone: optionalLineSchema,
  /** The observations that are being timed. They are stored, so that they survive leaving the app. */
  observationTimers: v.optional(
    v.array(
      v.object({
        petId: idSchema,
        typeId: idSchema,
        startedAt: instantSchema,
        stoppedAt: allowNull(instantSchema),
      }),
    ),
    [],
  ),
  petSortMode: v.optional(v.picklist(PET_SORT_MODES), 'dateAdded'),
  isPetListGrouped: v.optional(v.boolean(), false),
  groupFilterId: allowNull(idSchema),
  lastBackupAt: allowNull(instantSchema),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

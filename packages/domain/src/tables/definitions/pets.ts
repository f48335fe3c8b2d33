import { MASS_UNITS } from '../../numbers/mass-units';
import {
  addDefault,
  calendarDateSchema,
  clockTimeSchema,
  createChoiceSchema,
  createFlagSchema,
  createIdSchema,
  createRequiredLineSchema,
  idSchema,
  makeNullable,
  optionalLineSchema,
  optionalNotesSchema,
  sortIndexSchema,
} from '../../schemas/fields';
import type { TableDefinition } from '../table-definition';

export const SEXES = ['male', 'female', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

export const petFields = {
  name: createRequiredLineSchema('validation.nameRequired'),
  speciesId: createIdSchema('validation.speciesRequired'),
  breed: optionalLineSchema,
  sex: addDefault(createChoiceSchema(SEXES), 'unknown'),
  neutered: createFlagSchema(false),
  birthDate: makeNullable(calendarDateSchema),
  birthDateEstimated: createFlagSchema(false),
  microchip: optionalLineSchema,
  notes: optionalNotesSchema,
  medicalAlerts: optionalNotesSchema,
  vetContact: optionalNotesSchema,
  careInstructions: optionalNotesSchema,
  photoId: makeNullable(idSchema),
  avatar: optionalLineSchema,
  groupId: makeNullable(idSchema),
  sortIndex: sortIndexSchema,
  archivedOn: makeNullable(calendarDateSchema),
  /** The time on `archivedOn` from which no dose is due. `null` reads as the start of that day. */
  archivedTime: makeNullable(clockTimeSchema),
  /** `null` follows the device's setting. */
  weightUnit: makeNullable(createChoiceSchema(MASS_UNITS)),
};

export const pets: TableDefinition<typeof petFields> = {
  scope: 'household',
  fields: petFields,
  mergeGroups: [['archivedOn', 'archivedTime']],
  textFields: ['breed', 'medicalAlerts', 'vetContact', 'careInstructions', 'notes'],
  titleField: 'name',
  columns: {
    id: { column: 'petId' },
    speciesId: { column: 'species', list: 'species' },
    sex: { choices: SEXES, format: 'sex' },
    neutered: { format: 'neutered' },
    birthDate: { format: 'birthDate', isPast: true },
    birthDateEstimated: { format: 'birthDateEstimated' },
    microchip: { format: 'microchip' },
    photoId: null,
    groupId: { column: 'group', list: 'group' },
    archivedTime: { format: 'clockTime' },
    weightUnit: { choices: MASS_UNITS },
  },
};

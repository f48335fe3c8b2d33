import type { CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import { encodeMessage } from '@pet-records/domain/messages/message';
import { petFields } from '@pet-records/domain/tables/definitions/pets';
import type { Pet, RowFields } from '@pet-records/domain/tables/tables';
import * as v from 'valibot';

import { fromOptionalText, fromRequiredText } from '../../shared/forms/form-schemas';
import { profilePhotoSchema } from '../../shared/media/profile-photo-field';
import type { ProfilePhotoChoice } from '../../store/photos/add-photo';

type OptionalTextName =
  'breed' | 'microchip' | 'notes' | 'medicalAlerts' | 'vetContact' | 'careInstructions';

export type PetProfile = Omit<
  RowFields<'pets'>,
  'sortIndex' | 'photoId' | 'archivedOn' | 'archivedTime' | 'weightUnit'
> & {
  photo: ProfilePhotoChoice;
};
export type PetValues = Omit<PetProfile, OptionalTextName> & Record<OptionalTextName, string>;

export function getPetValues(pet: Pet | undefined, defaultGroupId: string | null): PetValues {
  return {
    name: pet?.name ?? '',
    speciesId: pet?.speciesId ?? '',
    breed: pet?.breed ?? '',
    sex: pet?.sex ?? 'unknown',
    neutered: pet?.neutered ?? false,
    birthDate: pet?.birthDate ?? null,
    birthDateEstimated: pet?.birthDateEstimated ?? false,
    groupId: pet ? pet.groupId : defaultGroupId,
    microchip: pet?.microchip ?? '',
    notes: pet?.notes ?? '',
    medicalAlerts: pet?.medicalAlerts ?? '',
    vetContact: pet?.vetContact ?? '',
    careInstructions: pet?.careInstructions ?? '',
    avatar: pet?.avatar ?? null,
    photo: pet?.photoId ?? null,
  };
}

export function createPetSchema(
  pet: Pet | undefined,
  today: CalendarDate,
): v.GenericSchema<PetValues, PetProfile> {
  const { sortIndex, photoId, archivedOn, archivedTime, weightUnit, ...profileFields } = petFields;
  return v.object({
    ...profileFields,
    photo: profilePhotoSchema,
    name: fromRequiredText(petFields.name),
    breed: fromOptionalText(petFields.breed),
    birthDate: v.pipe(
      petFields.birthDate,
      // A stored date that was entered in a time zone further east can be tomorrow here.
      v.check(
        (date) => date === null || date <= today || date === pet?.birthDate,
        encodeMessage('pets.editor.futureBirthDate'),
      ),
    ),
    microchip: fromOptionalText(petFields.microchip),
    notes: fromOptionalText(petFields.notes),
    medicalAlerts: fromOptionalText(petFields.medicalAlerts),
    vetContact: fromOptionalText(petFields.vetContact),
    careInstructions: fromOptionalText(petFields.careInstructions),
  }) as v.GenericSchema<PetValues, PetProfile>;
}

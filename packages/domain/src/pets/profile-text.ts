import { formatAge } from './age';
import type { CalendarDate } from '../calendar/calendar-date';
import type { Sex } from '../tables/definitions/pets';
import type { Pet } from '../tables/tables';

export const SEX_LABELS: Record<Sex, string> = {
  male: 'Male',
  female: 'Female',
  unknown: 'Unknown',
};

const NEUTERED_LABELS: Record<Sex, string> = {
  male: 'Neutered male',
  female: 'Spayed female',
  unknown: 'Neutered',
};

/** "Female" or "Spayed female"; `null` if nothing is known. */
export function formatPetSex({ sex, neutered }: Pet): string | null {
  if (neutered) return NEUTERED_LABELS[sex];
  return sex === 'unknown' ? null : SEX_LABELS[sex];
}

/** `null` without a birth date, and for an archived pet, which may have died. */
export function formatPetAge(pet: Pet, today: CalendarDate): string | null {
  if (pet.birthDate === null || pet.archivedOn !== null) return null;
  return formatAge(pet.birthDate, today, pet.birthDateEstimated);
}

import type { CalendarDate } from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import type { Pet } from '../tables/tables';
import { formatAge } from './age';

/** "Female" or "Spayed female"; `null` if nothing is known. */
export function formatPetSex({ sex, neutered }: Pet, { formatMessage }: Formatter): string | null {
  if (neutered) return formatMessage(`pets.neutered.${sex}`);
  return sex === 'unknown' ? null : formatMessage(`pets.sex.${sex}`);
}

/** `null` without a birth date, and for an archived pet, which may have died. */
export function formatPetAge(
  pet: Pet,
  today: CalendarDate,
  { formatMessage }: Formatter,
): string | null {
  if (pet.birthDate === null || pet.archivedOn !== null) return null;
  return formatAge(pet.birthDate, today, formatMessage, pet.birthDateEstimated);
}

import { compareChronologically } from '../calendar/calendar-date';
import { compareText } from '../formatting/text';
import type { LookupIndex } from '../lookups/labels';
import type { PetSortMode } from '../schemas/settings';
import type { Sex } from '../tables/definitions/pets';
import { compareBySortIndex } from '../tables/sort-index';
import type { Pet } from '../tables/tables';

const SEX_RANKS: Record<Sex, number> = { female: 0, male: 1, unknown: 2 };

export function compareByName(first: Pet, second: Pet): number {
  return compareText(first.name, second.name) || compareBySortIndex(first, second);
}

const COMPARATORS: Record<
  PetSortMode,
  (first: Pet, second: Pet, lookupIndex: LookupIndex) => number
> = {
  dateAdded: (first, second) => compareChronologically(first.createdAt, second.createdAt),
  name: compareByName,
  species: (first, second, lookupIndex) =>
    compareText(
      lookupIndex.get(first.speciesId)?.label ?? '',
      lookupIndex.get(second.speciesId)?.label ?? '',
    ),
  sex: (first, second) => SEX_RANKS[first.sex] - SEX_RANKS[second.sex],
  // Youngest first. The empty string precedes every date, so an unknown age comes last.
  age: (first, second) => compareChronologically(second.birthDate ?? '', first.birthDate ?? ''),
  custom: compareBySortIndex,
};

/** Returns a sorted copy of `pets`. Ties are in name order. */
export function sortPets(
  pets: readonly Pet[],
  sortMode: PetSortMode,
  lookupIndex: LookupIndex,
): Pet[] {
  const comparePets = COMPARATORS[sortMode];
  return [...pets].sort(
    (first, second) => comparePets(first, second, lookupIndex) || compareByName(first, second),
  );
}

import {
  type CalendarDate,
  compareChronologically,
} from '@pet-records/domain/calendar/calendar-date';
import { listPetGroups, type PetGroup } from '@pet-records/domain/pets/pet-groups';
import { compareByName, sortPets } from '@pet-records/domain/pets/pet-order';
import type { Pet } from '@pet-records/domain/tables/tables';
import { createSelector } from '@reduxjs/toolkit';

import { selectLookupIndex } from '../lookups/lookup-selectors';
import type { RootState } from '../root-reducer';
import { selectSettings } from '../settings/settings';
import { selectPets } from './pet-selectors';

export type ArchivedPet = Pet & { archivedOn: CalendarDate };

function isArchived(pet: Pet): pet is ArchivedPet {
  return pet.archivedOn !== null;
}

/** Most recently archived first. */
export const selectArchivedPets = createSelector([selectPets], (pets) =>
  pets
    .filter(isArchived)
    .sort(
      (first, second) =>
        compareChronologically(second.archivedOn, first.archivedOn) || compareByName(first, second),
    ),
);

/** The pets that are not archived, in the chosen sort mode. */
export const selectListedPets = createSelector(
  [selectPets, (state: RootState) => selectSettings(state).petSortMode, selectLookupIndex],
  (pets, sortMode, lookupIndex) =>
    sortPets(
      pets.filter((pet) => !isArchived(pet)),
      sortMode,
      lookupIndex,
    ),
);

export const selectPetGroups = createSelector([selectListedPets, selectLookupIndex], listPetGroups);

/** `undefined` if no filter is set, or if its group is removed and empty. */
export function selectFilterGroup(state: RootState): PetGroup | undefined {
  const { groupFilterId } = selectSettings(state);
  if (groupFilterId === null) return undefined;
  return selectPetGroups(state).find((group) => group.itemIds.includes(groupFilterId));
}

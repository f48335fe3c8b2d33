import { compareChronologically } from '@pet-records/domain/calendar/calendar-date';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';
import { createSelector } from '@reduxjs/toolkit';

import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { selectPets } from '../../store/pets/pet-selectors';
import { resolveAvatarName } from './avatar-name';

/** By pet id. Pets with the same animal take successive tints, in the order in which they came. */
export const selectTintIndexes = createSelector(
  [selectPets, selectLookupIndex],
  (pets, lookupIndex) => {
    const sortedPets = [...pets].sort((first, second) =>
      compareChronologically(first.createdAt + first.id, second.createdAt + second.id),
    );
    const groups = groupByKey(sortedPets, (pet) => resolveAvatarName(pet, lookupIndex)).values();
    return new Map([...groups].flatMap((group) => group.map(({ id }, index) => [id, index])));
  },
);

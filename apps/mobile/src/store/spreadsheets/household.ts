import { compareText } from '@pet-records/domain/formatting/text';
import type { Household } from '@pet-records/domain/records/household';
import { createSelector } from '@reduxjs/toolkit';

import { selectLookupIndex } from '../lookups/lookup-selectors';
import { selectAllPetRecords } from '../pets/pet-selectors';

/** Pets are in alphabetical order, archived ones included. */
export const selectHousehold = createSelector(
  [selectAllPetRecords, selectLookupIndex],
  (pets, lookupIndex): Household => ({
    pets: [...pets].sort((first, second) => compareText(first.pet.name, second.pet.name)),
    lookupIndex,
  }),
);

export const selectCalendarHousehold = createSelector(
  [selectHousehold],
  ({ pets, lookupIndex }): Household => ({
    pets: pets.filter(({ pet }) => pet.archivedOn === null),
    lookupIndex,
  }),
);

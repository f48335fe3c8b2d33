import { listGroupSections, type PetSection } from '@pet-records/domain/pets/pet-groups';
import { createSelector } from '@reduxjs/toolkit';

import {
  selectFilterGroup,
  selectListedPets,
  selectPetGroups,
} from '../../store/pets/pet-list-selectors';
import type { RootState } from '../../store/root-reducer';
import { selectSettings } from '../../store/settings/settings';

/** The non-empty sections that the sort mode, the grouping and the filter yield. */
export const selectPetSections = createSelector(
  [
    selectListedPets,
    selectPetGroups,
    selectFilterGroup,
    (state: RootState) => selectSettings(state).isPetListGrouped,
  ],
  (listedPets, groups, filterGroup, isGrouped): PetSection[] => {
    const pets = filterGroup?.pets ?? listedPets;
    if (isGrouped) return listGroupSections(pets, filterGroup ? [filterGroup] : groups);
    return pets.length > 0 ? [{ id: 'all', label: null, pets }] : [];
  },
);

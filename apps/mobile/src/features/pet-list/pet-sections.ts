import { listGroupSections, type PetSection } from '@pet-records/domain/pets/pet-groups';
import { createSelector } from '@reduxjs/toolkit';

import {
  selectFilterGroup,
  selectListedPets,
  selectPetGroups,
} from '../../store/pets/pet-list-selectors';
import type { RootState } from '../../store/root-reducer';
import { selectFormatter, selectSettings } from '../../store/settings/settings';

/** The non-empty sections that the sort mode, the grouping and the filter yield. */
export const selectPetSections = createSelector(
  [
    selectListedPets,
    selectPetGroups,
    selectFilterGroup,
    (state: RootState) => selectSettings(state).isPetListGrouped,
    selectFormatter,
  ],
  (listedPets, groups, filterGroup, isGrouped, { formatMessage }): PetSection[] => {
    const pets = filterGroup?.pets ?? listedPets;
    if (isGrouped) {
      const shownGroups = filterGroup ? [filterGroup] : groups;
      return listGroupSections(pets, shownGroups, formatMessage('pets.noGroup'));
    }
    return pets.length > 0 ? [{ id: 'all', label: null, pets }] : [];
  },
);

import {
  listUpcomingSections,
  type UpcomingItem,
  type UpcomingSection,
} from '@pet-records/domain/care/upcoming';
import { createSelector } from '@reduxjs/toolkit';

import { selectLocalTime } from '../../store/household/household-time';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';

/** A section stands for its heading, and precedes its items. */
export type UpcomingListItem = UpcomingSection | UpcomingItem;

export function isSection(listItem: UpcomingListItem): listItem is UpcomingSection {
  return 'items' in listItem;
}

export const selectUpcomingList = createSelector(
  [selectAllPetRecords, selectLocalTime],
  (pets, time): readonly UpcomingListItem[] =>
    listUpcomingSections(pets, time).flatMap((section) => [section, ...section.items]),
);

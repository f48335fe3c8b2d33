import { arrangeSections } from '@pet-records/domain/upcoming/sections';
import { listUpcoming } from '@pet-records/domain/upcoming/upcoming';
import { createSelector } from '@reduxjs/toolkit';

import { selectLocalTime, selectToday } from '../../store/household/household-time';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';

export const selectUpcoming = createSelector([selectAllPetRecords, selectLocalTime], listUpcoming);

export const selectUpcomingSections = createSelector(
  [selectUpcoming, selectToday],
  (upcoming, today) => ({
    sections: arrangeSections(upcoming, today),
    unmarkedDoses: upcoming.unmarkedDoses,
  }),
);

export type UpcomingSections = ReturnType<typeof selectUpcomingSections>;

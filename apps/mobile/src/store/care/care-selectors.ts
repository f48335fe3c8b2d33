import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { createLocalTime } from '@pet-records/domain/care/local-time';
import type { PetRecords } from '@pet-records/domain/schemas/tables';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectTimeZone } from '../environment/environment-slice';
import { selectPet, selectPetRecords } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';

function selectMinuteStartMs({ environment: { nowMs } }: RootState): number {
  return nowMs - (nowMs % MS_PER_MINUTE);
}

/** Keeps its identity until the minute or the time zone changes. */
export const selectLocalTime = createSelector(
  [selectMinuteStartMs, selectTimeZone],
  createLocalTime,
  // The default memoizer would retain one result for every elapsed minute.
  { memoize: lruMemoize },
);

/** `undefined` if the pet is absent or deleted. */
export function selectRecordsByPetId(state: RootState, petId: string): PetRecords | undefined {
  const pet = selectPet(state, petId);
  return pet && selectPetRecords(state, pet);
}

import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { createLocalTime } from '@pet-records/domain/calendar/local-time';
import { type Dose, findDoseLog } from '@pet-records/domain/care/doses';
import type { HealthEntry, HealthLog, PetRecords } from '@pet-records/domain/schemas/tables';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectTimeZone } from '../environment/environment-slice';
import { selectPet, selectPetRecords } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { selectRow } from '../tables/row-selectors';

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

/** Identifies one occurrence of a health entry. */
export type DoseReference = Pick<HealthLog, 'petId' | 'healthEntryId' | 'occurrenceStart'>;

export interface StoredDose extends Dose {
  records: PetRecords;
  entry: HealthEntry;
}

/** `undefined` if the entry or its pet is deleted. Returns a new object on each call. */
export function selectDose(
  state: RootState,
  { petId, healthEntryId, occurrenceStart }: DoseReference,
): StoredDose | undefined {
  const records = selectRecordsByPetId(state, petId);
  const entry = selectRow(state, 'healthEntries', { id: healthEntryId, petId });
  if (!records || !entry) return undefined;
  return { records, entry, occurrenceStart, log: findDoseLog(records, entry, occurrenceStart) };
}

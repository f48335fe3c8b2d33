import { type Dose, findDoseLog } from '@pet-records/domain/care/doses';
import type { HealthEntry, PetRecords } from '@pet-records/domain/tables/tables';
import type { HealthLog } from '@pet-records/domain/care/dose-logs';

import { selectRecordsByPetId } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { selectRow } from '../tables/row-selectors';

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

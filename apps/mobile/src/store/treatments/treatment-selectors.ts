import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import { getTreatment, type Treatment } from '@pet-records/domain/treatments/treatment';

import type { Writer } from '../persistence/write-queue';
import { selectRecordsByPetId } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { selectRow } from '../tables/row-selectors';

export interface TreatmentReference {
  petId: string;
  healthEntryId: string;
}

export function getTreatmentReference({ entry }: Treatment): TreatmentReference {
  return { petId: entry.petId, healthEntryId: entry.id };
}

/** `undefined` if the entry or its pet is deleted. It keeps its identity while its rows do. */
export function selectTreatment(
  state: RootState,
  { petId, healthEntryId }: TreatmentReference,
): Treatment | undefined {
  const records = selectRecordsByPetId(state, petId);
  const entry = selectRow(state, 'healthEntries', { id: healthEntryId, petId });
  return records && entry && getTreatment(records, entry);
}

/** The treatment as it is stored during a write. Throws a `UserFacingError` if it is deleted. */
export function requireTreatment({ getState }: Writer, reference: TreatmentReference): Treatment {
  const treatment = selectTreatment(getState(), reference);
  if (!treatment) throw new UserFacingError(createMessage('schedule.treatmentDeleted'));
  return treatment;
}

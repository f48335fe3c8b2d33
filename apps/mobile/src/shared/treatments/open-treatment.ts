import { isOneOff, isSymptom, type Treatment } from '@pet-records/domain/treatments/treatment';
import { router } from 'expo-router';

import { openRecord } from '../navigation/routes';

export function hasTreatmentPage(treatment: Treatment): boolean {
  return !isOneOff(treatment) && !isSymptom(treatment.entry);
}

/** Opens the page of `treatment`, or the editor of an entry that has none. */
export function openTreatment(treatment: Treatment): void {
  const { entry } = treatment;
  if (hasTreatmentPage(treatment))
    router.navigate(`/pets/${entry.petId}/health/${entry.id}/treatment`);
  else openRecord('healthEntries', entry);
}

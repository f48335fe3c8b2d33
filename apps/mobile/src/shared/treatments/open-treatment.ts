import { hasPlan, type Treatment } from '@pet-records/domain/treatments/treatment';
import { router } from 'expo-router';

import { openRecord } from '../navigation/routes';

/** Opens the page of `treatment`, or the editor of an entry that has none. */
export function openTreatment(treatment: Treatment): void {
  const { entry } = treatment;
  if (hasPlan(treatment)) router.navigate(`/pets/${entry.petId}/health/${entry.id}/treatment`);
  else openRecord('healthEntries', entry);
}

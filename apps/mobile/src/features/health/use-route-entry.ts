import type { HealthEntry, PetRecords } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';

import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import { useAppSelector } from '../../store/hooks';
import { selectRow } from '../../store/tables/row-selectors';

/** The current version of the route's entry; `undefined` if it is new, unknown or deleted. */
export function useRouteEntry(): { records: PetRecords; entry: HealthEntry } | undefined {
  const { petId, recordId } = useLocalSearchParams<{ petId: string; recordId: string }>();
  const records = useAppSelector((state) => selectRecordsByPetId(state, petId));
  const entry = useAppSelector((state) =>
    selectRow(state, 'healthEntries', { id: recordId, petId }),
  );
  return records && entry && { records, entry };
}

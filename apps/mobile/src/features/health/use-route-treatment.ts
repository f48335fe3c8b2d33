import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { useLocalSearchParams } from 'expo-router';

import { useAppSelector } from '../../store/hooks';
import { selectTreatment } from '../../store/treatments/treatment-selectors';

/** The current version of the route's treatment; `undefined` if it is new, unknown or deleted. */
export function useRouteTreatment(): Treatment | undefined {
  const { petId, recordId } = useLocalSearchParams<{ petId?: string; recordId?: string }>();
  return useAppSelector((state) =>
    petId && recordId ? selectTreatment(state, { petId, healthEntryId: recordId }) : undefined,
  );
}

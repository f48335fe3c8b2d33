import type { Annotation } from '@pet-records/domain/charts/chart-model';
import { listTreatmentChanges } from '@pet-records/domain/observations/treatment-changes';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';

import { useAppSelector } from '../../store/hooks';
import { selectNow } from '../../store/household/household-time';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import { selectSummaryContext } from '../../store/records/summary-context';

/** An equal result keeps its identity between mounts, but only for the pet that was selected last. */
const selectTreatmentChanges = createSelector(
  [selectRecordsByPetId, selectNow, selectSummaryContext],
  (records, now, context) => (records ? listTreatmentChanges(records, now, context) : []),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);

/** Keeps its identity while its content is equal, so that no chart is laid out again each minute. */
export function useTreatmentChanges(petId: string): readonly Annotation[] {
  return useAppSelector((state) => selectTreatmentChanges(state, petId), isDeepEqual);
}

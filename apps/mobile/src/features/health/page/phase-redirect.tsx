import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '../../../shared/navigation/not-found-screen';
import { useAppSelector } from '../../../store/hooks';
import { selectRow } from '../../../store/tables/row-selectors';

/** A phase has no screen of its own, so a link to one leads to its treatment. */
export function PhaseRedirect(): ReactNode {
  const { petId, recordId } = useLocalSearchParams<{ petId: string; recordId: string }>();
  const row = useAppSelector((state) =>
    selectRow(state, 'schedulePhases', { id: recordId, petId }),
  );
  if (!row) return <NotFoundScreen />;
  return <Redirect href={`/pets/${petId}/health/${row.healthEntryId}/treatment`} />;
}

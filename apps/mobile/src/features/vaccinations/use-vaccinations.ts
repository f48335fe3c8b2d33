import type { PetRecords } from '@pet-records/domain/tables/tables';
import { listVaccinations, type Vaccination } from '@pet-records/domain/vaccinations/vaccinations';
import { useMemo } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';

export function useVaccinations(records: PetRecords): Vaccination[] {
  const time = useAppSelector(selectLocalTime);
  const lookupIndex = useAppSelector(selectLookupIndex);
  return useMemo(() => listVaccinations(records, time, lookupIndex), [records, time, lookupIndex]);
}

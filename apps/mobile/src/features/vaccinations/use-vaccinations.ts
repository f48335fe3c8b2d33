import type { PetRecords } from '@pet-records/domain/tables/tables';
import { listVaccinations, type Vaccination } from '@pet-records/domain/vaccinations/vaccinations';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { useAppSelector } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';

/** Overview and Vaccinations share a result. */
const listCachedVaccinations = weakMapMemoize(listVaccinations);

export function useVaccinations(records: PetRecords): Vaccination[] {
  const time = useAppSelector(selectLocalTime);
  const lookupIndex = useAppSelector(selectLookupIndex);
  return listCachedVaccinations(records, time, lookupIndex);
}

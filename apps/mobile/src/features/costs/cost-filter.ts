import { type CostItem, listCostItems } from '@pet-records/domain/costs/cost-items';
import {
  type CostRange,
  getCostDateRange,
  parseCostRange,
} from '@pet-records/domain/costs/cost-ranges';
import type { CostGroup } from '@pet-records/domain/costs/cost-totals';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';
import { selectSummaryContext } from '../../store/records/summary-context';

/** The parameters of the detail route. An absent id matches every pet or every type. */
export type CostFilter = { range: CostRange; petId?: string; typeId?: string };

/** Identifies a type group in a URL without exposing the user's label. */
export function getCostTypeId(group: CostGroup): string {
  return deriveId('costType', group.key);
}

export function openCostDetail(filter: CostFilter): void {
  router.navigate({ pathname: '/costs/detail', params: filter });
}

/** The range is the route's `range` parameter, which the print button reads too. */
export function useCostRange(): [CostRange, (range: CostRange) => void] {
  const parameters = useLocalSearchParams<{ range?: string }>();
  return [parseCostRange(parameters.range), (range) => router.setParams({ range })];
}

/** The costs within `range` of one pet or, without `petId`, of all. */
export function useCostItems(range: CostRange, petId?: string): CostItem[] {
  const allPets = useAppSelector(selectAllPetRecords);
  const context = useAppSelector(selectSummaryContext);
  const today = useAppSelector(selectToday);
  return useMemo(() => {
    const pets = petId ? allPets.filter(({ pet }) => pet.id === petId) : allPets;
    return listCostItems(pets, context, getCostDateRange(range, today));
  }, [allPets, context, petId, range, today]);
}

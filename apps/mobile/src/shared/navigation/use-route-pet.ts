import type { Pet } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';

import { useAppSelector } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';

/** The pet of the route's `petId`, or `undefined` if it is unknown or deleted. */
export function useRoutePet(): Pet | undefined {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return useAppSelector((state) => selectPet(state, petId));
}

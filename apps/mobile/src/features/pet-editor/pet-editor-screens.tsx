import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { useAppStore } from '../../store/hooks';
import { selectAvailablePetSlots, selectPet } from '../../store/pets/pet-selectors';
import { PetEditor } from './pet-editor';

// Both screens read a snapshot, so that neither their own save nor sync can unmount the form.

export function NewPetScreen(): ReactNode {
  const store = useAppStore();
  const [canAddPet] = useState(() => selectAvailablePetSlots(store.getState()) > 0);
  return canAddPet ? <PetEditor /> : <Redirect href="/subscriptions" />;
}

export function EditPetScreen(): ReactNode {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const store = useAppStore();
  const pet = useMemo(() => selectPet(store.getState(), petId), [store, petId]);
  return pet ? <PetEditor key={petId} pet={pet} /> : <NotFoundScreen />;
}

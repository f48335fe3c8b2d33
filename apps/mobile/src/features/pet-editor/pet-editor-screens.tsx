import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'react-redux';

import { NotFoundScreen } from '../../records/not-found-screen';
import { selectAvailablePetSlots, selectPet } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { PetEditor } from './pet-editor';

// Both screens read a snapshot, so that neither their own save nor sync can unmount the form.

export function NewPetScreen(): ReactNode {
  const store = useStore<RootState>();
  const [canAddPet] = useState(() => selectAvailablePetSlots(store.getState()) > 0);
  return canAddPet ? <PetEditor /> : <Redirect href="/subscriptions" />;
}

export function EditPetScreen(): ReactNode {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const store = useStore<RootState>();
  const pet = useMemo(() => selectPet(store.getState(), petId), [store, petId]);
  return pet ? <PetEditor key={petId} pet={pet} /> : <NotFoundScreen />;
}

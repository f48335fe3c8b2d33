import type { PetRecords } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import type { LabeledAction } from '../../ui/banner';
import { FloatingButton, IconButton } from '../../ui/button';
import { Plus, Printer } from '../../ui/icons';
import { BackHeader, Screen } from '../../ui/screen';
import { goBack } from '../navigation/routes';

interface PetSectionScreenProps {
  title: string;
  /** Absent while there is nothing to print. */
  printAction: LabeledAction | undefined;
  addAction: LabeledAction;
}

/** The records of the route's `petId`, or `undefined` if the pet is unknown or deleted. */
export function useRouteRecords(): PetRecords | undefined {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return useAppSelector((state) => selectRecordsByPetId(state, petId));
}

/** A screen for one part of a pet's record that has no tab. */
export function PetSectionScreen({
  title,
  printAction,
  addAction,
  children,
}: PropsWithChildren<PetSectionScreenProps>): ReactNode {
  return (
    <Screen>
      <BackHeader title={title} onBack={goBack}>
        {printAction && <IconButton icon={Printer} {...printAction} />}
      </BackHeader>
      {children}
      <FloatingButton icon={Plus} {...addAction} />
    </Screen>
  );
}

import { router } from 'expo-router';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { openPet } from '../../records/navigation';
import { PetAvatar } from '../../records/pet-avatar';
import { useAppSelector } from '../../store/hooks';
import { selectAvailablePetSlots, selectPets } from '../../store/pets/pet-selectors';
import { FloatingButton } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { LargeHeader, Screen } from '../../ui/screen';
import { VirtualList } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';

export function PetListScreen(): ReactNode {
  const pets = useAppSelector(selectPets);
  const canAddPet = useAppSelector((state) => selectAvailablePetSlots(state) > 0);
  return (
    <Screen>
      <LargeHeader title="Pets" />
      <VirtualList
        data={pets}
        renderItem={({ item: pet }) => (
          <CardRows>
            <ListRow
              title={pet.name}
              leading={<PetAvatar pet={pet} size={64} />}
              hasChevron
              onPress={() => openPet(pet.id)}
            />
          </CardRows>
        )}
        ListEmptyComponent={<EmptyState icon={PawPrint} title="No pets yet – add your first pet" />}
      />
      <FloatingButton
        icon={Plus}
        label="Add pet"
        onPress={() => router.navigate(canAddPet ? '/pets/new' : '/subscriptions')}
      />
    </Screen>
  );
}

import type { Pet } from '@pet-records/domain/schemas/tables';
import type { ReactNode } from 'react';

import { PetAvatar } from '../../records/pet-avatar';
import { HStack, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';

export function PetHeader({ pet }: { pet: Pet }): ReactNode {
  return (
    <HStack gap="md">
      <PetAvatar pet={pet} size={84} />
      <Text variant="title" headingLevel={1} style={layoutStyles.fill}>
        {pet.name}
      </Text>
    </HStack>
  );
}

import type { Pet } from '@pet-records/domain/schemas/tables';
import type { ReactNode } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectLookupIndex } from '../store/lookups/lookup-selectors';
import { Avatar } from '../ui/avatar';
import { resolveAvatarName } from './avatar-name';

export function PetAvatar({ pet, size }: { pet: Pet; size: number }): ReactNode {
  const species = useAppSelector((state) => selectLookupIndex(state).get(pet.speciesId));
  return <Avatar name={resolveAvatarName(pet.avatar, species?.label ?? '')} size={size} />;
}

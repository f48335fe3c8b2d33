import type { Pet } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { Avatar } from '../../ui/avatar';
import { ProfilePhoto, useProfilePhoto } from '../media/profile-photo';
import { resolveAvatarName } from './avatar-name';
import { selectTintIndexes } from './avatar-selectors';

export function PetAvatar({ pet, size }: { pet: Pet; size: number }): ReactNode {
  const name = resolveAvatarName(pet, useAppSelector(selectLookupIndex));
  const tintIndex = useAppSelector((state) => selectTintIndexes(state).get(pet.id));
  const photo = useProfilePhoto(pet.id, pet.photoId);
  return (
    <Avatar name={name} size={size} tintIndex={tintIndex}>
      {photo && <ProfilePhoto key={photo.id} photo={photo} />}
    </Avatar>
  );
}

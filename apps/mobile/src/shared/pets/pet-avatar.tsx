import type { Pet } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { Avatar } from '../../ui/avatar';
import { resolveAvatarName } from './avatar-name';
import { ProfilePhoto, useProfilePhoto } from '../media/profile-photo';

export function PetAvatar({ pet, size }: { pet: Pet; size: number }): ReactNode {
  const species = useAppSelector((state) => selectLookupIndex(state).get(pet.speciesId));
  const photo = useProfilePhoto(pet.id, pet.photoId);
  return (
    <Avatar name={resolveAvatarName(pet.avatar, species?.label ?? '')} size={size}>
      {photo && <ProfilePhoto key={photo.id} photo={photo} />}
    </Avatar>
  );
}

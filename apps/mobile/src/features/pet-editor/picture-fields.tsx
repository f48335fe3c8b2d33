import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useField } from '../../shared/forms/use-field';
import { ProfilePhotoField } from '../../shared/media/profile-photo-field';
import { resolveAvatarName } from '../../shared/pets/avatar-name';
import { useAppSelector } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import type { ProfilePhotoChoice } from '../../store/photos/add-photo';
import { VStack } from '../../ui/layout';
import { AvatarPicker } from './avatar-picker';
import type { PetValues } from './pet-form';
import type { PetFieldsProps } from './profile-fields';

/** Until the user picks an avatar, it follows the species. */
export function PictureFields({ control, petId }: PetFieldsProps & { petId: string }): ReactNode {
  const avatar = useField<PetValues, string | null>(control, 'avatar');
  const photo = useField<PetValues, ProfilePhotoChoice>(control, 'photo');
  const speciesId = useWatch({ control, name: 'speciesId' });
  const lookupIndex = useAppSelector(selectLookupIndex);
  const avatarName = resolveAvatarName({ avatar: avatar.value, speciesId }, lookupIndex);
  return (
    <VStack gap="md">
      <ProfilePhotoField control={control} name="photo" petId={petId} avatarName={avatarName} />
      <AvatarPicker
        value={photo.value === null ? avatarName : null}
        onChange={(name) => {
          avatar.onChange(name);
          photo.onChange(null);
        }}
      />
    </VStack>
  );
}

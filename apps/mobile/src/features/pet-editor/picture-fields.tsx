import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { resolveAvatarName } from '../../records/avatar-name';
import { useField } from '../../records/forms/use-field';
import { useAppSelector } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { AvatarPicker } from './avatar-picker';
import type { PetValues } from './pet-form';
import type { PetFieldsProps } from './profile-fields';

/** Until the user picks an avatar, it follows the species. */
export function PictureFields({ control }: PetFieldsProps): ReactNode {
  const avatar = useField<PetValues, string | null>(control, 'avatar');
  const speciesId = useWatch({ control, name: 'speciesId' });
  const species = useAppSelector((state) => selectLookupIndex(state).get(speciesId));
  const avatarName = resolveAvatarName(avatar.value, species?.label ?? '');
  return <AvatarPicker value={avatarName} onChange={avatar.onChange} />;
}

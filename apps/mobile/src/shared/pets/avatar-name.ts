import {
  type DefaultItemName,
  findDefaultItemName,
} from '@pet-records/domain/lookups/default-items';
import { type LookupIndex, normalizeLabel } from '@pet-records/domain/lookups/labels';
import type { Pet } from '@pet-records/domain/tables/tables';

import { AVATAR_NAMES, type AvatarName } from '../../ui/avatar-names';

const AVATARS_BY_DEFAULT_SPECIES: Partial<Record<DefaultItemName, AvatarName>> = {
  Bird: 'bird',
  Cat: 'cat',
  Dog: 'dog',
  Fish: 'fish',
  'Guinea pig': 'rodent',
  Hamster: 'rodent',
  Horse: 'horse',
  Reptile: 'turtle',
};

function findSpeciesAvatar(speciesId: string, lookupIndex: LookupIndex): AvatarName | undefined {
  const defaultName = findDefaultItemName('species', speciesId);
  if (defaultName) return AVATARS_BY_DEFAULT_SPECIES[defaultName];
  const label = normalizeLabel(lookupIndex.get(speciesId)?.label ?? '');
  return AVATAR_NAMES.filter((name) => name !== 'paw').find((name) =>
    lookupIndex
      .formatMessage(`pets.avatarSpecies.${name}`)
      .split(',')
      .map(normalizeLabel)
      .includes(label),
  );
}

/** The chosen `avatar`; without one, the avatar that suits the species. */
export function resolveAvatarName(
  { avatar, speciesId }: Pick<Pet, 'avatar' | 'speciesId'>,
  lookupIndex: LookupIndex,
): AvatarName {
  if (avatar === null) return findSpeciesAvatar(speciesId, lookupIndex) ?? 'paw';
  return AVATAR_NAMES.find((name) => name === avatar) ?? 'paw';
}

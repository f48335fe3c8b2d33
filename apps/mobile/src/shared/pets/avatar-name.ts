import { normalizeLabel } from '@pet-records/domain/lookups/labels';

import { AVATAR_NAMES, type AvatarName } from '../../ui/avatar';

const AVATARS_BY_SPECIES = new Map<string, AvatarName>([
  ['budgie', 'bird'],
  ['chicken', 'bird'],
  ['parrot', 'bird'],
  ['gerbil', 'rodent'],
  ['guinea pig', 'rodent'],
  ['hamster', 'rodent'],
  ['mouse', 'rodent'],
  ['rat', 'rodent'],
  ['chinchilla', 'squirrel'],
  ['pony', 'horse'],
  ['reptile', 'turtle'],
  ['tortoise', 'turtle'],
]);

/** The chosen `avatar`; without one, the avatar that suits the species. */
export function resolveAvatarName(avatar: string | null, speciesLabel: string): AvatarName {
  const key = avatar ?? normalizeLabel(speciesLabel);
  return AVATAR_NAMES.find((name) => name === key) ?? AVATARS_BY_SPECIES.get(key) ?? 'paw';
}

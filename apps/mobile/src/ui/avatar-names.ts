/** `Pet.avatar` stores one of these. */
export const AVATAR_NAMES = [
  'paw',
  'dog',
  'cat',
  'bird',
  'rabbit',
  'fish',
  'rodent',
  'squirrel',
  'horse',
  'turtle',
  'snake',
  'insect',
] as const;

export type AvatarName = (typeof AVATAR_NAMES)[number];

import type { LookupIndex } from '../lookups/labels';
import { listRowTexts } from '../records/record-summaries';
import type { Pet } from '../tables/tables';
import { memoizeWeakly } from '../utilities/memoize';
import { foldText } from './fold-text';
import { listMissingTerms, type SearchTerm } from './search-terms';

/** Lower ranks come first. */
const RANKS = { name: 0, microchip: 1, profile: 2 };
/** Fewer characters occur in most microchip numbers. */
const MIN_MICROCHIP_PART_LENGTH = 3;

function removeSeparators(foldedText: string): string {
  return foldedText.replace(/[^a-z\d]/g, '');
}

export const getFoldedProfile = memoizeWeakly((pet: Pet) => ({
  name: foldText(pet.name),
  microchip: removeSeparators(foldText(pet.microchip ?? '')),
  text: foldText(listRowTexts('pets', pet).join('\n')),
}));

function hasDigit({ text }: SearchTerm): boolean {
  return /\d/.test(text);
}

/** Whether the terms that have digits are together a part of the number, however it is spaced. */
export function matchesMicrochip(pet: Pet, terms: readonly SearchTerm[]): boolean {
  const part = terms.map((term) => (hasDigit(term) ? removeSeparators(term.text) : '')).join('');
  return part.length >= MIN_MICROCHIP_PART_LENGTH && getFoldedProfile(pet).microchip.includes(part);
}

/** `null` if `pet` does not match. */
export function rankPet(
  pet: Pet,
  terms: readonly SearchTerm[],
  lookupIndex: LookupIndex,
): number | null {
  const { name, microchip, text } = getFoldedProfile(pet);
  const termsOutsideName = listMissingTerms(name, terms);
  if (termsOutsideName.length === 0) return RANKS.name;
  const labels = [pet.speciesId, pet.groupId].map((id) => id && lookupIndex.get(id)?.label);
  const profileText = [text, foldText(labels.join('\n')), microchip.replace(/\d+/g, ' ')].join(
    '\n',
  );
  const missingTerms = listMissingTerms(profileText, termsOutsideName);
  const isMicrochipMatch = [terms, termsOutsideName].some((list) => matchesMicrochip(pet, list));
  if (isMicrochipMatch && missingTerms.every(hasDigit)) return RANKS.microchip;
  return missingTerms.length === 0 ? RANKS.profile : null;
}

import type { LookupIndex } from '../lookups/labels';
import { memoizeWeakly } from '../utilities/memoize';
import type { Pet } from '../tables/tables';
import { foldText, listMissingTerms } from './search-terms';

/** Lower ranks come first. */
const RANKS = { name: 0, microchip: 1, profile: 2 };

function removeSeparators(foldedText: string): string {
  return foldedText.replace(/[\s.*/–-]/g, '');
}

/** The searched free texts of a profile, other than its name and microchip number. */
export function listProfileTexts(pet: Pet): string[] {
  const { breed, medicalAlerts, vetContact, careInstructions, notes } = pet;
  return [breed, medicalAlerts, vetContact, careInstructions, notes].filter(
    (text) => text !== null,
  );
}

export const getFoldedProfile = memoizeWeakly((pet: Pet) => ({
  name: foldText(pet.name),
  microchip: removeSeparators(foldText(pet.microchip ?? '')),
  text: foldText(listProfileTexts(pet).join('\n')),
}));

/** Returns a function that tests whether `query` is part of a microchip number, however spaced. */
export function createMicrochipMatcher(query: string): (pet: Pet) => boolean {
  const characters = removeSeparators(foldText(query));
  return (pet) => characters !== '' && getFoldedProfile(pet).microchip.includes(characters);
}

/** `null` if `pet` does not match. */
export function rankPet(
  pet: Pet,
  terms: readonly string[],
  isMicrochipMatch: boolean,
  lookupIndex: LookupIndex,
): number | null {
  const { name, text } = getFoldedProfile(pet);
  const missingTerms = listMissingTerms(name, terms);
  if (missingTerms.length === 0) return RANKS.name;
  if (isMicrochipMatch) return RANKS.microchip;
  const labels = [pet.speciesId, pet.groupId].map((id) => id && lookupIndex.get(id)?.label);
  const termsOutsideLabels = listMissingTerms(foldText(labels.join('\n')), missingTerms);
  return listMissingTerms(text, termsOutsideLabels).length === 0 ? RANKS.profile : null;
}

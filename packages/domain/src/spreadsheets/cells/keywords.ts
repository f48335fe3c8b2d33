import { createMessage } from '../../messages/message';
import type { WordName } from '../../tables/column-definition';
import type { Sex } from '../../tables/definitions/pets';
import { getExcerpt, InputError } from '../errors';
import { containsWord, findWord, type Vocabulary } from '../vocabulary';

/** Whether `text` is empty, or what people and programs write for no value, such as "-" or "n/a". */
export function isPlaceholder(text: string, vocabulary: Vocabulary): boolean {
  if (/\d/.test(text)) return false;
  return /^[-–—?\s]*$/.test(text) || Boolean(findWord(text, ['empty', 'unknown'], vocabulary));
}

export function parseChoice<Word extends WordName>(
  text: string,
  choices: readonly Word[],
  vocabulary: Vocabulary,
): Word {
  const choice = findWord(text, choices, vocabulary);
  if (choice) return choice;
  throw new InputError(createMessage('spreadsheets.cell.notChoice', { text: getExcerpt(text) }));
}

export function parseBoolean(text: string, vocabulary: Vocabulary): boolean {
  const word = findWord(text, ['yes', 'no'], vocabulary);
  if (word) return word === 'yes';
  throw new InputError(createMessage('spreadsheets.cell.notBoolean', { text: getExcerpt(text) }));
}

/** Whether `text` says "neutered" or "intact"; `null` if it says neither. */
export function findNeuterStatus(text: string, vocabulary: Vocabulary): boolean | null {
  if (containsWord(text, 'intact', vocabulary)) return false;
  return containsWord(text, 'neutered', vocabulary) || null;
}

/** Also reads veterinary abbreviations, such as FS (female, spayed) and MN (male, neutered). */
export function parseSex(text: string, vocabulary: Vocabulary): { sex: Sex; neutered: boolean } {
  const words = text.replace(/^([mf])[/ ]([nsc])$/i, '$1$2');
  const neutered = findNeuterStatus(words, vocabulary) ?? false;
  const isMale = containsWord(words, 'male', vocabulary);
  const isFemale = containsWord(words, 'female', vocabulary);
  if (isMale !== isFemale) return { sex: isMale ? 'male' : 'female', neutered };
  if (!isMale && (neutered || findWord(text, ['unknown', 'intact'], vocabulary))) {
    return { sex: 'unknown', neutered };
  }
  throw new InputError(createMessage('spreadsheets.cell.notSex', { text: getExcerpt(text) }));
}

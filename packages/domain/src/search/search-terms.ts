import { foldText } from './fold-text';

/** Letters and digits, with the separator of a decimal number. Any other punctuation ends a word. */
const WORD_PATTERN = /(?:\d[.,](?=\d)|[\p{L}\p{M}\p{N}\p{So}])+/gu;
/** The scripts that put spaces between words. In Japanese, a word can start anywhere. */
const SPACED_LETTER = '[a-z\\u0370-\\u052f]';
/**
 * A word this short occurs by chance inside others, as "ear" does in "year". A longer one also
 * matches within a compound, as "worm" does in "heartworm".
 */
const SHORT_WORD_PATTERN = new RegExp(`^${SPACED_LETTER}{1,3}(?!${SPACED_LETTER})`);

export interface SearchTerm {
  /** Folded, and free of characters that are special in a pattern other than a decimal point. */
  text: string;
  occursIn: (foldedText: string) => boolean;
}

function createTerm(text: string): SearchTerm {
  const isShortWord = SHORT_WORD_PATTERN.test(text);
  if (!isShortWord && !/\d/.test(text)) return { text, occursIn: (other) => other.includes(text) };

  // "2.5mg" matches "2,5 mg", but not "12.5 mg"; "5mg" does not match "2.5 mg".
  const body = text.replace(/[.,]/g, '[.,]').replace(/\d(?=[a-zμ])|[a-z](?=\d)/g, '$&[ -]?');
  const numberStart = /^\d/.test(text) ? '(?<!\\d[.,]?)' : '';
  const pattern = new RegExp((isShortWord ? `(?<!${SPACED_LETTER})` : numberStart) + body);
  return { text, occursIn: (other) => pattern.test(other) };
}

function listWords(foldedText: string): string[] {
  return foldedText.match(WORD_PATTERN) ?? [];
}

export function parseTerms(query: string): SearchTerm[] {
  return listWords(foldText(query)).map(createTerm);
}

/** The `terms` that `foldedText` does not contain. */
export function listMissingTerms(foldedText: string, terms: readonly SearchTerm[]): SearchTerm[] {
  return terms.filter((term) => !term.occursIn(foldedText));
}

/** `terms` without the whole words of `foldedName`, to which Japanese joins the next word. */
export function removeNameTerms(terms: readonly SearchTerm[], foldedName: string): SearchTerm[] {
  const nameWords = listWords(foldedName);
  const isUnspacedName = !new RegExp(`(${SPACED_LETTER}|\\d)$`).test(foldedName);
  return terms.flatMap((term) => {
    if (nameWords.includes(term.text)) return [];
    if (!isUnspacedName || !term.text.startsWith(foldedName)) return term;
    // "の" is the possessive particle.
    return parseTerms(term.text.slice(foldedName.length).replace(/^の/, ''));
  });
}

import { foldText } from './fold-text';
import type { SearchTerm } from './search-terms';

const LEADING_WORD_COUNT = 3;
const TRAILING_WORD_COUNT = 7;
/** A number keeps its unit. Japanese has no spaces, so its punctuation and a limit end a word. */
const WORD_PATTERN = /(?:\d (?=[a-zµμ])|[^\s、。]){1,40}[、。]*\s?/gi;

/** `word` contains a term. The parts concatenate to one line. */
interface Excerpt {
  prefix: string;
  word: string;
  suffix: string;
}

/** The surroundings of the first word in `texts` that contains one of `terms`. */
export function findExcerpt(
  texts: readonly string[],
  terms: readonly SearchTerm[],
): Excerpt | null {
  if (terms.length === 0) return null;
  for (const text of texts) {
    const words = text.replace(/\s+/g, ' ').match(WORD_PATTERN) ?? [];
    const index = words.findIndex((word) => terms.some((term) => term.occursIn(foldText(word))));
    const word = words[index];
    if (word === undefined) continue;
    const startIndex = Math.max(0, index - LEADING_WORD_COUNT);
    const endIndex = index + 1 + TRAILING_WORD_COUNT;
    return {
      prefix: (startIndex > 0 ? '… ' : '') + words.slice(startIndex, index).join(''),
      word,
      suffix: words.slice(index + 1, endIndex).join('') + (endIndex < words.length ? '…' : ''),
    };
  }
  return null;
}

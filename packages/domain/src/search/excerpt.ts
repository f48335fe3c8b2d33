import { foldText } from './search-terms';

const LEADING_WORD_COUNT = 3;
const TRAILING_WORD_COUNT = 7;
/** The length limit splits text in scripts that have no spaces. */
const WORD_PATTERN = /\S{1,40}\s?/g;

/** `word` contains a term. The parts concatenate to one line. */
interface Excerpt {
  prefix: string;
  word: string;
  suffix: string;
}

/** The surroundings of the first word in `texts` that contains one of `terms`. */
export function findExcerpt(texts: readonly string[], terms: readonly string[]): Excerpt | null {
  if (terms.length === 0) return null;
  for (const text of texts) {
    const words = text.replace(/\s+/g, ' ').match(WORD_PATTERN) ?? [];
    const index = words.findIndex((word) => terms.some((term) => foldText(word).includes(term)));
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

import type { WordName } from '../../tables/column-definition';
import { normalizeTerm, UNSPACED_PATTERN, type Vocabulary } from '../vocabulary';

/** The tokens that stand for each word in a grammar's patterns. */
export type TokensByWord = Partial<Record<WordName, string>>;

/** A normalized term and its tokens. */
type LexiconEntry = readonly [string, string];

/** Replaces the longest term at each position. Returns `null` unless all of `text` is terms. */
function translateWords(text: string, lexicon: readonly LexiconEntry[]): string | null {
  if (text === '') return '';
  const [entry] = lexicon
    .filter(([term]) => `${text} `.startsWith(UNSPACED_PATTERN.test(term) ? term : `${term} `))
    .sort(([first], [second]) => second.length - first.length);
  const laterTokens = entry && translateWords(text.slice(entry[0].length).trim(), lexicon);
  return entry && laterTokens !== null ? `${entry[1]} ${laterTokens}` : null;
}

/**
 * `text` as numbers and tokens with single spaces between them, in the first language that has all
 * of its words. Languages are never mixed: "an" is a year in French, and "w" no week in Polish.
 */
export function translatePhrase(
  text: string,
  tokensByWord: TokensByWord,
  { listTermsByLanguage }: Vocabulary,
): string | null {
  const lexicons: LexiconEntry[][] = [];
  for (const [word, tokens] of Object.entries(tokensByWord)) {
    listTermsByLanguage(`columns.words.${word as WordName}`).forEach((terms, index) => {
      (lexicons[index] ??= []).push(...terms.map((term) => [term, tokens] as const));
    });
  }
  const normalizedText = normalizeTerm(text);
  // A term such as "1 jour sur 2" holds numbers of its own.
  const [, termTokens] = lexicons.flat().find(([term]) => term === normalizedText) ?? [];
  if (termTokens && /\d/.test(text)) return termTokens;
  // The numbers are at the odd indexes.
  const parts = text.split(/(\d+(?:[.,]\d+)?)/);
  for (const lexicon of lexicons) {
    const translations = parts.map((part, index) =>
      index % 2 === 1 ? part : translateWords(normalizeTerm(part), lexicon),
    );
    if (!translations.includes(null)) return translations.join(' ').replace(/ +/g, ' ').trim();
  }
  return null;
}

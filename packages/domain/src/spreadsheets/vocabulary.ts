import { loadCatalog } from '../messages/catalogs';
import { LANGUAGES } from '../messages/languages';
import type { Catalog, MessageTree, PlainMessageKey } from '../messages/message-types';
import type { WordName } from '../tables/column-definition';
import type { ProgressListener } from '../utilities/incremental-task';
import { memoizeByValue } from '../utilities/memoize';

/** The key of a message, or of one of its plural forms. Placeholders are ignored. */
type TermsKey = PlainMessageKey | `${string}_${Intl.LDMLPluralRule}`;

/** The messages of every language, for reading a file whatever the language of the app. */
export interface Vocabulary {
  /** For each language, the normalized terms of a comma-separated message. */
  listTermsByLanguage: (key: TermsKey) => string[][];
  /** The normalized terms of all languages, each language's first terms first. */
  getTerms: (key: TermsKey) => ReadonlySet<string>;
}

/** White space, and ASCII, general and Japanese punctuation. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u206F\u3001\u3002\u3008-\u3011\u30FB]+/g;
/** Symbols and Japanese text, which no space separates from adjacent words. */
export const UNSPACED_PATTERN = /[\u2100-\uFFFF]/;
/** A shorter term would be found inside unrelated words. */
const MIN_STEM_LENGTH = 5;

/** Lower-case words without accents, with single spaces between them. */
export function normalizeTerm(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

function findMessage({ messages }: Catalog, key: string): string {
  const message = key
    .split('.')
    .reduce<MessageTree | string | undefined>(
      (tree, name) => (typeof tree === 'object' ? tree[name] : undefined),
      messages,
    );
  return typeof message === 'string' ? message : '';
}

/** A term with a bracketed remark, such as "Duration (minutes)", also counts without it. */
function splitTerms(message: string): string[] {
  const terms = message
    .replace(/\{\{\w+\}\}/g, '')
    .split(',')
    .flatMap((term) => [term, term.replace(/[(（].*/, '')]);
  return [...new Set(terms.map(normalizeTerm))].filter(Boolean);
}

function createVocabulary(catalogs: readonly Catalog[]): Vocabulary {
  const listTermsByLanguage = memoizeByValue((key: TermsKey) =>
    catalogs.map((catalog) => splitTerms(findMessage(catalog, key))),
  );
  const getTerms = memoizeByValue((key: TermsKey) => {
    const rankedTerms = listTermsByLanguage(key).flatMap((terms) => [...terms.entries()]);
    return new Set(rankedTerms.sort(([first], [second]) => first - second).map(([, term]) => term));
  });
  return { listTermsByLanguage, getTerms };
}

let cachedVocabulary: Vocabulary | undefined;

/** One at a time, since each is evaluated in one step. */
async function loadCatalogs(onProgress?: ProgressListener): Promise<Catalog[]> {
  const catalogs: Catalog[] = [];
  for (const language of LANGUAGES) {
    await onProgress?.(catalogs.length / LANGUAGES.length);
    catalogs.push(await loadCatalog(language));
  }
  return catalogs;
}

export async function loadVocabulary(onProgress?: ProgressListener): Promise<Vocabulary> {
  cachedVocabulary ??= createVocabulary(await loadCatalogs(onProgress));
  return cachedVocabulary;
}

/** The first of `words` of which `text` as a whole is a term. */
export function findWord<Word extends WordName>(
  text: string,
  words: readonly Word[],
  { getTerms }: Vocabulary,
): Word | undefined {
  const term = normalizeTerm(text);
  return words.find((word) => getTerms(`columns.words.${word}`).has(term));
}

function containsTerm(text: string, terms: ReadonlySet<string>, minStemLength: number): boolean {
  const paddedText = ` ${normalizeTerm(text)} `;
  return [...terms].some((term) =>
    paddedText.includes(
      term.length >= minStemLength || UNSPACED_PATTERN.test(term) ? term : ` ${term} `,
    ),
  );
}

export function containsWord(text: string, word: WordName, { getTerms }: Vocabulary): boolean {
  return containsTerm(text, getTerms(`columns.words.${word}`), Infinity);
}

/** Also finds a term inside a longer word, as in "Vaccines" and "Impfdatum". */
export function containsStem(
  text: string,
  key: PlainMessageKey,
  { getTerms }: Vocabulary,
): boolean {
  return containsTerm(text, getTerms(key), MIN_STEM_LENGTH);
}

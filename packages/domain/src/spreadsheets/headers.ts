import type { PlainMessageKey } from '../messages/message-types';
import { TABLE_NAMES } from '../tables/tables';
import { type IncrementalTask, mapIncrementally } from '../utilities/incremental-task';
import { memoizeWeakly } from '../utilities/memoize';
import { listImportColumns } from './columns';
import { findWord, normalizeTerm, type Vocabulary } from './vocabulary';

const MAX_HEADER_LENGTH = 100;
const UNIT_WORDS = [
  'kg',
  'g',
  'lb',
  'oz',
  'second',
  'minute',
  'hour',
  'daily',
  'weekly',
  'monthly',
  'yearly',
] as const;
export const CURRENCY_WORD_PATTERN = /[$£¥€円]|\b(usd|eur|gbp|chf|pln|brl|jpy)\b|zł/i;
/** As in "N° de puce". */
const NUMERO_SIGN_PATTERN = /^n\.?[º°]/i;
/** Groups: name, remark. As in "Glucose (mg/dL)". */
const REMARK_PATTERN = /^(.*?\S)\s?[([（]([^)\]）]*).*$/s;

/** The words of `header`, which can be an identifier: `valueKg` and `Value_KG` give "value kg". */
export function normalizeHeader(header: string): string {
  return normalizeTerm(header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2'));
}

export function splitHeader(header: string): { name: string; remark: string | null } {
  const [, name = header, remark] = REMARK_PATTERN.exec(header.slice(0, MAX_HEADER_LENGTH)) ?? [];
  return { name, remark: remark?.trim() || null };
}

/**
 * The keys under which `header` is looked up: its letters, and those without a bracketed remark and
 * a unit.
 */
export function listHeaderKeys(header: string, vocabulary: Vocabulary): string[] {
  const name = normalizeHeader(splitHeader(header).name.replace(NUMERO_SIGN_PATTERN, ''));
  const nameWithoutUnit = name.replace(/ (?:in |en |em |w )?(\S+)$/, (suffix, word: string) =>
    CURRENCY_WORD_PATTERN.test(word) || findWord(word, UNIT_WORDS, vocabulary) ? '' : suffix,
  );
  return [normalizeHeader(header), name, nameWithoutUnit].map(toHeaderKey);
}

/** Without spaces and without the particles that headers often omit, as in "Fecha (de) fin". */
function toHeaderKey(text: string): string {
  return text.replace(/\b(of|de|del|di|do|da) | /g, '');
}

/** The terms of a message, in the form of `listHeaderKeys`. */
export function listTermKeys(key: PlainMessageKey, { getTerms }: Vocabulary): string[] {
  return [...getTerms(key)].map(toHeaderKey);
}

function listNameMessageKeys(): PlainMessageKey[] {
  const columns = new Set(TABLE_NAMES.flatMap(listImportColumns));
  return [...columns].map((column) => `columns.names.${column}` as const);
}

const getKnownKeys = memoizeWeakly(
  (vocabulary: Vocabulary) =>
    new Set(listNameMessageKeys().flatMap((key) => listTermKeys(key, vocabulary))),
);

/** Normalizes the header names in steps. A first `countKnownHeaders` call otherwise does it in one. */
export function* indexHeaderNames({ getTerms }: Vocabulary): IncrementalTask<void> {
  yield* mapIncrementally(listNameMessageKeys(), getTerms, 1);
}

/** How many distinct `cells` are a header of any table. */
export function countKnownHeaders(cells: readonly string[], vocabulary: Vocabulary): number {
  const knownKeys = getKnownKeys(vocabulary);
  return [...new Set(cells)].filter((cell) =>
    listHeaderKeys(cell, vocabulary).some((key) => knownKeys.has(key)),
  ).length;
}

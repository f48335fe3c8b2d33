import { DEFAULT_LANGUAGE } from '../../messages/languages';
import { createMessage } from '../../messages/message';
import { getExcerpt, InputError } from '../errors';
import { findMonth, findWeekday } from './calendar-names';
import { SCIENTIFIC_PATTERN } from './numbers';

const FORMULA_PATTERN = /^[=+\-@＝＋－＠]/;
/** The truth values of spreadsheet programs in the app's languages, and their error values. */
const LITERAL_PATTERN =
  /^(true|fals[eo]|wahr|falsch|vrai|faux|verdadei?ro|vero|(on)?waar|prawda|fałsz|#[\w/]+[!?]?)$/i;
/** The only numbers that a spreadsheet program writes back as it read them. */
const PLAIN_INTEGER_PATTERN = /^(0|[1-9]\d{0,9})$/;
/** The letters that a number, a time or an amount of money can hold. */
const NOTATION_PATTERN =
  /^([ap]m?|[AP]M?|[mMeETZR]|[A-Z]{3}|US|kr|zł|Kč|Ft|S?Fr|[年月日時分秒円午前後]+)$/;
const WORD_PATTERN = /[a-zÀ-\u1FFF\u3040-\u9FFF]+/gi;

/** How spreadsheets write a long number: ="985112004", 985112004.0 or 985,112,004. */
const FORMATTED_INTEGER_PATTERN = /^(="\d+"|\d{9,}([.,]00?)?|\d{1,3}([.,]\d{3}){2,})$/;

/** Whether a spreadsheet program could take `text` for a number or a date: 1/2, 80% or Mar 5. */
function isValueLike(text: string): boolean {
  if (!/[\d０-９]/.test(text) || PLAIN_INTEGER_PATTERN.test(text)) return false;
  return (text.match(WORD_PATTERN) ?? []).every(
    (word) =>
      NOTATION_PATTERN.test(word) ||
      (findMonth(word, DEFAULT_LANGUAGE) ?? findWeekday(word, DEFAULT_LANGUAGE)),
  );
}

/**
 * Whether a spreadsheet program would evaluate `text`, or the import trim it. Leading apostrophes
 * are skipped, so that text which only looks escaped is escaped again and `parseText` is an exact
 * inverse.
 */
function needsEscape(text: string): boolean {
  const content = text.replace(/^'+/, '');
  return (
    content.trim() !== content ||
    FORMULA_PATTERN.test(content) ||
    LITERAL_PATTERN.test(content) ||
    isValueLike(content)
  );
}

/** Prefixes an apostrophe, the spreadsheets' mark of literal text, where `text` needs one. */
export function escapeText(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** The exact text of an escaped cell; otherwise the trimmed text, or `null` if it is blank. */
export function parseText(cell: string): string | null {
  if (cell.startsWith("'") && needsEscape(cell)) return cell.slice(1);
  return cell.trim() || null;
}

export function parseMicrochip(cell: string): string | null {
  const text = cell.normalize('NFKC').trim();
  if (SCIENTIFIC_PATTERN.test(text)) {
    const [digits = '', exponent] = text.replace(/[.,]/, '').split(/E/i);
    if (digits.length === Number(exponent) + 1) return digits;
    throw new InputError(createMessage('spreadsheets.cell.rounded', { text: getExcerpt(text) }));
  }
  return FORMATTED_INTEGER_PATTERN.test(text) ? text.replace(/[.,]00?$|\D/g, '') : parseText(cell);
}

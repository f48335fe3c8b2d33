import { CsvInputError, quoteText } from '../errors';
import { SCIENTIFIC_PATTERN } from './numbers';

/**
 * Text that a spreadsheet would evaluate (a formula, or digits that it would round or strip of
 * leading zeros) or that the import would trim. Leading apostrophes are skipped, so that text which
 * only looks escaped is escaped again and `parseText` is an exact inverse.
 */
const UNSAFE_START_PATTERN = /^'*(?:[\s=+\-@＝＋－＠]|(?:0\d+|\d[\d.,]{10,})$)/;

/** How spreadsheets write a long number: ="985112004", 985112004.0 or 985,112,004. */
const FORMATTED_INTEGER_PATTERN = /^(="\d+"|\d{9,}([.,]00?)?|\d{1,3}([.,]\d{3}){2,})$/;

function needsEscape(text: string): boolean {
  return UNSAFE_START_PATTERN.test(text) || text.trimEnd() !== text;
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
  if (SCIENTIFIC_PATTERN.test(cell.trim())) {
    throw new CsvInputError(
      `The spreadsheet shortened this number to ${quoteText(cell)}. Format the column as text and enter it again.`,
    );
  }
  const text = cell.normalize('NFKC').trim();
  return FORMATTED_INTEGER_PATTERN.test(text) ? text.replace(/[.,]00?$|\D/g, '') : parseText(cell);
}

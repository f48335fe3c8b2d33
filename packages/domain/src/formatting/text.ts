const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;
/** Japanese and Chinese characters, each of which is 1 em wide. */
export const FULL_WIDTH_PATTERN = /[\u3000-\u9fff\uff00-\uff60]/;

/**
 * Puts right-to-left `text` in a bidirectional isolate, after a left-to-right mark. It would otherwise
 * reverse its line and attract adjacent digits, so that "15 Jul 2017" would read "Jul 2017 15".
 */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u200E\u2068${text}\u2069` : text;
}

/** Joins the non-empty parts, as in "Cat · 11 years". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? isolateDirection(part) : [])).join(' · ');
}

/** The first non-blank line of `text`, or `null` if there is none. */
export function getFirstLine(text: string | null): string | null {
  return text?.match(/\S.*/)?.[0].trimEnd() ?? null;
}

/** Limits `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Alphabetical comparator that ignores case and orders "Kitten 2" before "Kitten 10". */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Formats "1 week" or "2 weeks". A count that can reach 1,000 needs `Formatter.formatCount`. */
export function formatCount(count: number, singular: string): string {
  return `${count} ${pluralizeNoun(count, singular)}`;
}

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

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

/** Formats "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}

/** Formats the first `maxCount` items and counts the rest, as in "a, b and 3 more". */
export function formatTruncatedList(items: readonly string[], maxCount: number): string {
  if (items.length <= maxCount) return formatList(items);
  return formatList([...items.slice(0, maxCount), `${items.length - maxCount} more`]);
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

export interface ContactLink {
  kind: 'phone' | 'email' | 'website' | 'address';
  /** As the user wrote it. */
  text: string;
  /** A URL, or for an address the query of a map search. */
  target: string;
}

const EMAIL_PATTERN = /([\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+)/;
const WEBSITE_PATTERN = /((?:https?:\/\/|www\.)[^\s,;]*[\w/])/;
const DATE_PATTERN = /\b(?:19|20)\d\d-\d\d-\d\d\b(?!-)|\b\d\d?[./]\d\d?[./]\d{4}\b/;
const HOURS_PATTERN = /\b\d\d?[.:]\d\d ?[-–] ?\d\d?[.:]\d\d\b/;
/** Those of the US, Japan and Portugal, which are long enough to pass for a phone number. */
const POSTAL_CODE_PATTERN =
  /\b[A-Z]{2} \d{5}(?:-\d{4})?\b(?! \d{4})|〒 ?\d{3}-\d{4}|\b\d{4}-\d{3}\b(?![ -]\d)/;
/** A country code, an area code, and groups of digits, of which "24/7" and "8:00" are none. */
const PHONE_PATTERN =
  /((?:\+\d{1,3}[ .-]?)?(?:\(\d{1,5}\) ?|\b\d{2,5} ?[/-] ?)?\d+(?:[ .-]\d{2,}(?![\d/:a-z]))*)/;
/** Groups: email address, website, phone number. A match without a group stays text. */
const TOKEN_PATTERN = new RegExp(
  [EMAIL_PATTERN, WEBSITE_PATTERN, DATE_PATTERN, HOURS_PATTERN, POSTAL_CODE_PATTERN, PHONE_PATTERN]
    .map(({ source }) => source)
    .join('|'),
  'g',
);
const DIALABLE_PATTERN = /^\+?\d{7,15}$/;

/** A line break or a comma, other than the one before a house number in "Calle Mayor, 14". */
const SEPARATOR_PATTERN = /[\n;]|,(?! ?\d+[a-z]?\s*(?:,|$))/m;
/** A house number or a postal code beside a capitalized word, or a Japanese address. */
const STREET_PATTERN =
  /^\d{1,5}[a-z]? (?:\S+ ){0,3}\p{Lu}|\p{Lu}\p{L}{3,30}\.?,? \d{1,4}[a-z]?$|〒|[\u4e00-\u9fff]\d+-\d/u;
/** The town that follows a street. A label of the next number, such as "Tel.", is none. */
const TOWN_PATTERN = /^(?!T[eé]l|Phone|Fax)\p{Lu}[\p{L}\d' ]{3,}\.?$/u;

function createLink([text, email, website, phone = '']: RegExpExecArray): ContactLink | null {
  if (email) return { kind: 'email', text, target: `mailto:${text}` };
  if (website) return { kind: 'website', text, target: text.replace(/^www\./, 'https://www.') };
  // The trunk prefix in "+44 (0)20" is not dialed after a country code.
  const digits = phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^\d+]/g, '');
  return DIALABLE_PATTERN.test(digits) ? { kind: 'phone', text, target: `tel:${digits}` } : null;
}

/** Each paragraph up to its street and town, since the practice's name helps a map search. */
function listAddresses(text: string): ContactLink[] {
  return text.split(/\n\s*\n/).flatMap((paragraph): ContactLink[] => {
    const parts = paragraph
      .split(SEPARATOR_PATTERN)
      .map((part) => part.trim())
      .filter(Boolean);
    const streetIndex = parts.findLastIndex((part) => STREET_PATTERN.test(part));
    if (streetIndex === -1) return [];
    const hasTown = TOWN_PATTERN.test(parts[streetIndex + 1] ?? '');
    const address = parts.slice(0, streetIndex + (hasTown ? 2 : 1)).join(', ');
    return [{ kind: 'address', text: address, target: address }];
  });
}

/** What can be called, written to, opened or found on a map in free text, in its order there. */
export function listContactLinks(contactText: string): ContactLink[] {
  const text = contactText.normalize('NFKC');
  const links: ContactLink[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const link = createLink(match);
    if (!link) continue;
    links.push(...listAddresses(text.slice(startIndex, match.index)), link);
    startIndex = match.index + match[0].length;
  }
  return [...links, ...listAddresses(text.slice(startIndex))];
}

import type { Repeat } from '../../calendar/recurrence';
import type { Sex } from '../../schemas/table-fields';
import { CsvInputError, quoteText } from '../errors';

const NEUTERED_PATTERN =
  /\b(neutered|spayed|castrated|fixed|desexed|altered|sterili[sz]ed|gelding|mn|nm|mc|fs|sf|fn)\b/i;
const INTACT_PATTERN = /\b(intact|entire|not|non|un)\b/i;

export function parseBoolean(text: string): boolean {
  if (/^(no?|false|f|0|unknown)$/i.test(text) || INTACT_PATTERN.test(text)) return false;
  if (/^(y|yes|true|t|1|x|✓|✔)$/i.test(text) || NEUTERED_PATTERN.test(text)) return true;
  throw new CsvInputError(`Use Yes or No, not ${quoteText(text)}.`);
}

/** Also reads veterinary abbreviations, such as FS (female, spayed) and MN (male, neutered). */
export function parseSex(text: string): { sex: Sex; neutered: boolean } {
  const words = text.replace(/^([mf])[/ ]([nsc])$/i, '$1$2');
  const neutered = NEUTERED_PATTERN.test(words) && !INTACT_PATTERN.test(words);
  const isMale = /\b(m|male|boy|stallion|gelding|mn|nm|mc)\b|♂/i.test(words);
  const isFemale = /\b(f|female|girl|mare|spayed|fs|sf|fn)\b|♀/i.test(words);
  if (isMale !== isFemale) return { sex: isMale ? 'male' : 'female', neutered };
  if (!isMale && (neutered || /^(u|unknown|unsexed|not sure|intact)$/i.test(text))) {
    return { sex: 'unknown', neutered };
  }
  throw new CsvInputError(`Use Male, Female or Unknown, not ${quoteText(text)}.`);
}

export interface RepeatCell {
  repeat: Repeat;
  /** `null` if the text states none. */
  interval: number | null;
}

/** A capture group is the interval. */
const REPEAT_PATTERNS: [pattern: RegExp, repeat: Repeat, interval?: number][] = [
  [/^(?:no|never|once|one[- ]time|does not repeat)$/, 'none'],
  [/^(?:daily|(?:every |once a )?(\d+ )?days?)$/, 'daily'],
  [/^(?:weekly|(?:every |once a )?(\d+ )?weeks?)$/, 'weekly'],
  [/^(?:monthly|(?:every |once a )?(\d+ )?months?)$/, 'monthly'],
  [/^(?:yearly|annual(?:ly)?|(?:every |once a )?(\d+ )?years?)$/, 'yearly'],
  [/^fortnightly$/, 'weekly', 2],
  [/^quarterly$/, 'monthly', 3],
];

export function parseRepeat(text: string): RepeatCell {
  const words = text.toLowerCase().replace('every other', 'every 2');
  for (const [pattern, repeat, interval = null] of REPEAT_PATTERNS) {
    const match = pattern.exec(words);
    if (match) return { repeat, interval: match[1] ? Number(match[1]) : interval };
  }
  throw new CsvInputError(
    `Use Daily, Weekly, Monthly, Yearly or words such as “every 3 months”, not ${quoteText(text)}.`,
  );
}

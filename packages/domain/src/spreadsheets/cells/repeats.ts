import { addDays, addMonths, type CalendarDate } from '../../calendar/calendar-date';
import { type Repeat, REPEATS } from '../../calendar/recurrence';
import { createMessage } from '../../messages/message';
import { getExcerpt, InputError } from '../errors';
import { findWord, normalizeTerm, type Vocabulary } from '../vocabulary';
import { findWeekday } from './calendar-names';
import { type TokensByWord, translatePhrase } from './phrases';

export interface RepeatCell {
  repeat: Repeat;
  interval: number;
  /** The number of doses on each day of the schedule. */
  dailyCount: number;
}

export const REPEAT_UNITS = ['daily', 'weekly', 'monthly', 'yearly'] as const;

const PLURAL_FORMS = ['one', 'few', 'many', 'other'] as const;

const TOKENS_BY_WORD: TokensByWord = {
  ...Object.fromEntries(REPEAT_UNITS.map((unit) => [unit, unit])),
  hour: 'hour',
  times: 'x',
  filler: 'filler',
  once: '1 x',
  twice: '2 x',
  thrice: '3 x',
  twiceDaily: '2 x 1 daily',
  thriceDaily: '3 x 1 daily',
  alternateDays: '2 daily',
  fortnight: '2 weekly',
  quarter: '3 monthly',
  halfYear: '6 monthly',
  one: '1',
  two: '2',
  three: '3',
  four: '4',
  six: '6',
  eight: '8',
  twelve: '12',
};

/** Groups: dose count, interval, unit, and the dose count where it follows, as in "1日2回". */
const PHRASE_PATTERN = /^(?:([1-9]) x )?(?:(\d+) )?([a-z]+)(?: ([1-9]) x)?$/;

/** Whether `word` is a term for "daily" other than the noun "day" or a one-letter symbol. */
function isDailyAdverb(word: string, { getTerms }: Vocabulary): boolean {
  const isNoun = PLURAL_FORMS.some((form) =>
    getTerms(`treatments.form.intervalUnit.daily_${form}`).has(word),
  );
  return getTerms('columns.words.daily').has(word) && !isNoun && word.length > 1;
}

/** "2 a day", "2/day" and "2 daily" count doses or tablets, and never mean every 2 days. */
function isRate(text: string, phrase: string, vocabulary: Vocabulary): boolean {
  const words = normalizeTerm(text).split(/[ \d]+/);
  const hasAdverb = words.some((word) => isDailyAdverb(word, vocabulary));
  return (
    /\d filler/.test(phrase) || /\d ?\/(?!\d)/.test(text) || (hasAdverb && /\d daily/.test(phrase))
  );
}

function findRepeat(phrase: string): RepeatCell | null {
  const [, leadingCount, intervalText = '1', unit, trailingCount] =
    PHRASE_PATTERN.exec(phrase.replace(/filler ?/g, '').trim()) ?? [];
  const interval = Number(intervalText);
  const dailyCount = Number(leadingCount ?? trailingCount ?? 1);
  if (unit === 'hour' && dailyCount === 1 && interval >= 4 && 24 % interval === 0) {
    return { repeat: 'daily', interval: 1, dailyCount: 24 / interval };
  }
  const repeat = REPEAT_UNITS.find((name) => name === unit);
  const isEveryDay = repeat === 'daily' && interval === 1;
  return repeat && (dailyCount === 1 || isEveryDay) ? { repeat, interval, dailyCount } : null;
}

/** Reads "monthly", "every 12 wks", "twice a day" and "q12h". A bare number is in `defaultUnit`. */
export function parseRepeat(
  text: string,
  defaultUnit: Repeat | null,
  vocabulary: Vocabulary,
): RepeatCell {
  const repeat = findWord(text, REPEATS, vocabulary);
  if (repeat) return { repeat, interval: 1, dailyCount: 1 };
  const phrase = translatePhrase(text, TOKENS_BY_WORD, vocabulary) ?? '';
  if (phrase === '1 x') return { repeat: 'none', interval: 1, dailyCount: 1 };
  const cell = findRepeat(phrase.replace(/^\d+$/, `$& ${defaultUnit ?? ''}`));
  if (cell && !isRate(text, phrase, vocabulary)) return cell;
  throw new InputError(createMessage('spreadsheets.cell.notRepeat', { text: getExcerpt(text) }));
}

/** The last day of a course of "10 days" or "2 weeks". A bare number is in `defaultUnit`. */
export function parseCourseEnd(
  text: string,
  startDate: CalendarDate,
  defaultUnit: Repeat | null,
  vocabulary: Vocabulary,
): CalendarDate {
  const phrase = translatePhrase(text, TOKENS_BY_WORD, vocabulary) ?? '';
  const [, countText, unit = defaultUnit] = /^([1-9]\d{0,2})(?: ([a-z]+))?$/.exec(phrase) ?? [];
  const count = Number(countText);
  switch (countText && unit) {
    case 'daily':
      return addDays(startDate, count - 1);
    case 'weekly':
      return addDays(startDate, 7 * count - 1);
    case 'monthly':
      return addDays(addMonths(startDate, count), -1);
    default:
      throw new InputError(
        createMessage('spreadsheets.cell.notDuration', { text: getExcerpt(text) }),
      );
  }
}

/** Reads "Mon, Wed, Fri" as [1, 3, 5]. */
export function parseWeekdays(text: string, locale: string): number[] {
  const weekdays = (text.match(/[^\s,;/&、・]+/g) ?? []).map((name) => findWeekday(name, locale));
  if (weekdays.every((weekday) => weekday !== undefined)) return weekdays;
  throw new InputError(createMessage('spreadsheets.cell.notWeekdays', { text: getExcerpt(text) }));
}

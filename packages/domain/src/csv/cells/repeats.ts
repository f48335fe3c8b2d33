import type { Repeat } from '../../calendar/recurrence';
import { CsvInputError, quoteText } from '../errors';

export interface RepeatCell {
  repeat: Repeat;
  interval: number;
  /** The number of doses on each day of the schedule. */
  dailyCount: number;
}

/** Number words, abbreviations and the veterinary Latin, in the terms of the patterns below. */
const SYNONYMS = new Map(
  Object.entries({
    '1': 'one',
    '2': 'two other second',
    '3': 'three',
    '4': 'four',
    '6': 'six',
    '8': 'eight',
    '12': 'twelve',
    '1 times': 'once',
    '2 times': 'twice',
    '2 times day': 'bid',
    '3 times day': 'tid',
    '2 week': 'fortnight fortnightly',
    '3 month': 'quarter quarterly',
    times: 'x time',
    hour: 'h hr hrs hours hourly',
    day: 'd days daily sid',
    week: 'w wk wks weeks weekly',
    month: 'mo mos mth mths months monthly',
    year: 'yr yrs years yearly annual annually',
    '': 'every each per a q',
  }).flatMap(([term, words]) => words.split(' ').map((word) => [word, term])),
);

const REPEAT_BY_UNIT = new Map<string, Repeat>([
  ['day', 'daily'],
  ['week', 'weekly'],
  ['month', 'monthly'],
  ['year', 'yearly'],
]);
const NO_REPEAT_PATTERN = /^(no|never|1 (times|off)|single( dose)?|does not repeat|as needed|prn)$/;
/** Groups: interval, unit. */
const INTERVAL_PATTERN = /^(?:1 times )?(?:(\d+) )?([a-z]+)$/;
/** Groups: doses a day, hours between doses. */
const DAILY_COUNT_PATTERN = /^(?:([1-9]) times day|(4|6|8|12|24) hour)$/;

export function findRepeatUnit(word: string): string | null {
  const unit = SYNONYMS.get(word) ?? word;
  return REPEAT_BY_UNIT.has(unit) ? unit : null;
}

/** Reads "monthly", "every 12 wks", "twice a day" and "q12h". A bare number is in `defaultUnit`. */
export function parseRepeat(text: string, defaultUnit: string | null): RepeatCell {
  const phrase = (text.toLowerCase().match(/\d+(\.\d+)?|[^\d\s./-]+/g) ?? [])
    .map((word) => SYNONYMS.get(word) ?? word)
    .filter(Boolean)
    .join(' ')
    .replace(/^\d+$/, `$& ${defaultUnit ?? ''}`);
  if (NO_REPEAT_PATTERN.test(phrase)) return { repeat: 'none', interval: 1, dailyCount: 1 };

  const [, interval = 1, unit = ''] = INTERVAL_PATTERN.exec(phrase) ?? [];
  const repeat = REPEAT_BY_UNIT.get(unit);
  if (repeat) return { repeat, interval: Number(interval), dailyCount: 1 };

  const [match, doseCount, hourCount] = DAILY_COUNT_PATTERN.exec(phrase) ?? [];
  if (match) {
    return {
      repeat: 'daily',
      interval: 1,
      dailyCount: Number(doseCount ?? 24 / Number(hourCount)),
    };
  }
  throw new CsvInputError(
    `Use Daily, Weekly, Monthly, Yearly or words such as “every 3 months”, not ${quoteText(text)}.`,
  );
}

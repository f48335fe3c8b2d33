import { createMessage } from '../../messages/message';
import { getExcerpt, InputError } from '../errors';
import type { Vocabulary } from '../vocabulary';
import { type DecimalSeparator, parseNumber } from './numbers';
import { translatePhrase } from './phrases';

const SECONDS_BY_UNIT = { second: 1, minute: 60, hour: 3600, daily: 86_400, weekly: 604_800 };
type DurationUnit = keyof typeof SECONDS_BY_UNIT;
export const DURATION_UNITS = Object.keys(SECONDS_BY_UNIT) as DurationUnit[];

const TOKENS_BY_WORD = {
  ...Object.fromEntries(DURATION_UNITS.map((unit) => [unit, unit])),
  one: '1',
  filler: '',
};
/** Groups: hours or minutes, minutes or seconds, seconds. */
const CLOCK_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
/** Amounts with their units. Minutes need no unit after hours, as in "1h30". */
const TERMS_PATTERN = /^([\d.,]+ [a-z]+ ?)+$/;

interface DurationContext {
  separator: DecimalSeparator | null;
  vocabulary: Vocabulary;
  /** The unit of the result, and of the last number of "1:30". */
  resultUnit: 'minute' | 'second';
  /** The unit of a number that states none. With `null`, such a number is an error. */
  defaultUnit: DurationUnit | null;
}

function findSecondCount(text: string, context: DurationContext): number | null {
  const { separator, vocabulary, resultUnit, defaultUnit } = context;
  const [, first, second, third] = CLOCK_PATTERN.exec(text) ?? [];
  if (second) {
    const count = Number(first) * 60 + Number(second);
    return third ? count * 60 + Number(third) : count * SECONDS_BY_UNIT[resultUnit];
  }
  if (/^[\d.,]+$/.test(text)) {
    return defaultUnit && parseNumber(text, separator) * SECONDS_BY_UNIT[defaultUnit];
  }
  const phrase = translatePhrase(text.replace(/^[.,]/, '0$&'), TOKENS_BY_WORD, vocabulary) ?? '';
  const terms = phrase.replace(/hour \d+$/, '$& minute');
  if (!TERMS_PATTERN.test(terms)) return null;
  return [...terms.matchAll(/(\S+) (\S+)/g)].reduce(
    (sum, [, amount = '', unit]) =>
      sum + parseNumber(amount, separator) * SECONDS_BY_UNIT[unit as DurationUnit],
    0,
  );
}

/** Reads "90", "1:30", "1.5 hours", "1 h 30 min" and "1 day before". */
export function parseDuration(text: string, context: DurationContext): number {
  const secondCount = findSecondCount(text, context);
  if (secondCount === null) {
    throw new InputError(
      createMessage('spreadsheets.cell.notDuration', { text: getExcerpt(text) }),
    );
  }
  return Math.round(secondCount / SECONDS_BY_UNIT[context.resultUnit]);
}

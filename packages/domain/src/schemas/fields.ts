import * as v from 'valibot';

import { isCalendarDate, isClockTime, isInstant, isLocalDateTime } from '../calendar/calendar-date';
import { roundToDecimals } from '../formatting/decimal';

// Editors show these messages beside the field, so they are in the user's words.

const MAX_LINE_LENGTH = 200;
const MAX_NOTES_LENGTH = 10_000;
const MAX_COST = 999_999_999.99;

/** Has no counted quantifier, which would double its time without a JIT. */
const ID_PATTERN = new RegExp('^xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx$'.replaceAll('x', '[0-9a-f]'));

/** U+0000 and unpaired surrogates, neither of which PostgreSQL stores. */
// eslint-disable-next-line no-control-regex -- U+0000 is the character to exclude.
const UNSTORABLE_CHARACTER_PATTERN = /[\u0000\uD800-\uDFFF]/u;

/** One `custom` step is several times faster than a `pipe` without a JIT, and a row has many. */
function createStringFormatSchema(
  isValid: (text: string) => boolean,
  message: string,
  typeMessage = message,
): v.GenericSchema<string> {
  return v.custom<string>(
    (input) => typeof input === 'string' && isValid(input),
    ({ input }) => (typeof input === 'string' ? message : typeMessage),
  );
}

function createTextSchema(maxLength: number, message: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(maxLength, message),
    v.check(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'This text has a character that can’t be saved. Try typing it again.',
    ),
  );
}

export const lineSchema = createTextSchema(MAX_LINE_LENGTH, 'Use 200 characters or fewer.');
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH, 'Use 10,000 characters or fewer.');

export function createRequiredLineSchema(message: string): v.GenericSchema<string> {
  return v.pipe(
    lineSchema,
    v.check((text) => text.trim() !== '', message),
  );
}

/** Lower case only: ids are compared as strings, and PostgreSQL returns them in lower case. */
export function createIdSchema(message: string): v.GenericSchema<string> {
  return createStringFormatSchema((text) => ID_PATTERN.test(text), message);
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  const message = `Enter a number from ${min} to ${max}.`;
  return v.pipe(
    v.number(message),
    v.check((value) => value >= min && value <= max, message),
    v.integer('Enter a whole number.'),
  );
}

/** Accepts `null` and an absent key, and parses both as `null`. */
export function allowNull<Value>(
  schema: v.GenericSchema<Value>,
): v.NullishSchema<v.GenericSchema<Value>, null> {
  return v.nullish(schema, null);
}

export const idSchema = createIdSchema('Expected a lower-case UUID.');

export const sortIndexSchema = v.pipe(v.number(), v.safeInteger());

export const calendarDateSchema = createStringFormatSchema(
  isCalendarDate,
  'Choose a valid date between 1800 and 2199.',
  'Choose a date.',
);

export const clockTimeSchema = createStringFormatSchema(
  isClockTime,
  'Enter a time, such as 8:30 AM or 20:30.',
  'Choose a time.',
);

export const localDateTimeSchema = createStringFormatSchema(
  isLocalDateTime,
  'Expected a local date-time in the form 2027-01-07T15:00.',
);

export const instantSchema = createStringFormatSchema(
  isInstant,
  'Expected a UTC instant in the form 2027-01-07T15:00:00.000Z.',
);

const COST_RANGE_MESSAGE = 'Enter an amount from 0 to 999,999,999.99.';

export const costSchema = v.pipe(
  v.number('Enter an amount, such as 12.50.'),
  v.minValue(0, COST_RANGE_MESSAGE),
  v.maxValue(MAX_COST, COST_RANGE_MESSAGE),
  v.check((cost) => roundToDecimals(cost, 2) === cost, 'Use no more than 2 decimals.'),
);

/** Formats the first issue as "path: message". */
export function formatIssues([issue]: readonly [
  v.BaseIssue<unknown>,
  ...v.BaseIssue<unknown>[],
]): string {
  const path = v.getDotPath(issue);
  return path === null ? issue.message : `${path}: ${issue.message}`;
}

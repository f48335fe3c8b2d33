import * as v from 'valibot';

import { isCalendarDate, isClockTime, isInstant, isLocalDateTime } from '../calendar/calendar-date';
import { encodeMessage } from '../messages/message';
import type { PlainMessageKey } from '../messages/message-types';
import { roundToDecimals } from '../numbers/decimal';

// The kinds of value that a row can hold. Every issue's message is an encoded `Message`.

export const MAX_LINE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
const MAX_COST = 999_999_999.99;
/** That of the currencies with the smallest minor unit, such as the Kuwaiti dinar. */
export const MAX_COST_DECIMAL_COUNT = 3;

export const EPOCH = '1970-01-01T00:00:00.000Z';
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const ID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** U+0000 and unpaired surrogates, neither of which PostgreSQL stores. */
// eslint-disable-next-line no-control-regex -- U+0000 is the character to exclude.
const UNSTORABLE_CHARACTER_PATTERN = /[\u0000\uD800-\uDFFF]/u;

export type FieldKind =
  | 'boolean'
  | 'date'
  | 'decimal'
  | 'id'
  | 'instant'
  | 'integer'
  | 'json'
  | 'line'
  | 'localDateTime'
  | 'multilineText'
  | 'timeList';

/** A schema with what storage must know of its values. */
export type Field<Schema extends v.GenericSchema = v.GenericSchema> = Schema & {
  fieldKind: FieldKind;
  /** A valid value without content, which a tombstone holds. */
  blankValue: unknown;
};

export function defineField<Value>(
  fieldKind: FieldKind,
  blankValue: NoInfer<Value>,
  schema: v.GenericSchema<Value>,
): Field<v.GenericSchema<Value>> {
  return { ...schema, fieldKind, blankValue };
}

/** Accepts `null` and an absent key, and parses both as `null`. */
export function allowNull<Value>(
  schema: v.GenericSchema<Value>,
): v.NullishSchema<v.GenericSchema<Value>, null> {
  return v.nullish(schema, null);
}

export function makeNullable<Value>(
  field: Field<v.GenericSchema<Value>>,
): Field<v.NullishSchema<v.GenericSchema<Value>, null>> {
  return { ...allowNull(field), fieldKind: field.fieldKind, blankValue: null };
}

/** Parses `null` and an absent key as `defaultValue`, which rows share and must not mutate. */
export function addDefault<Value>(
  field: Field<v.GenericSchema<Value>>,
  defaultValue: NoInfer<Value>,
): Field<v.GenericSchema<Value | null | undefined, Value>> {
  const schema = v.nullish(field, () => defaultValue) as v.GenericSchema<Value | null, Value>;
  return { ...schema, fieldKind: field.fieldKind, blankValue: defaultValue };
}

/** One `custom` step is several times faster than a `pipe` without a JIT, and a row has many. */
function createFormatSchema(
  isValid: (text: string) => boolean,
  messageKey: PlainMessageKey,
  typeMessageKey = messageKey,
): v.GenericSchema<string> {
  return v.custom<string>(
    (input) => typeof input === 'string' && isValid(input),
    ({ input }) => encodeMessage(typeof input === 'string' ? messageKey : typeMessageKey),
  );
}

function createTextSchema(max: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(max, encodeMessage('validation.maxLength', { max })),
    v.check(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      encodeMessage('validation.unstorableCharacter'),
    ),
  );
}

type StringField = Field<v.GenericSchema<string>>;
type NumberField = Field<v.GenericSchema<number>>;

export const lineSchema = defineField('line', '', createTextSchema(MAX_LINE_LENGTH));
const notesSchema = defineField('multilineText', '', createTextSchema(MAX_NOTES_LENGTH));
export const optionalLineSchema = makeNullable(lineSchema);
export const optionalNotesSchema = makeNullable(notesSchema);

export const BLANK_LINE = '-';

export function createRequiredLineSchema(messageKey: PlainMessageKey): StringField {
  const schema = v.pipe(
    createTextSchema(MAX_LINE_LENGTH),
    v.check((text) => text.trim() !== '', encodeMessage(messageKey)),
  );
  return defineField('line', BLANK_LINE, schema);
}

/** Lower case only: ids are compared as strings, and PostgreSQL returns them in lower case. */
export function createIdSchema(messageKey: PlainMessageKey): StringField {
  const schema = createFormatSchema((text) => ID_PATTERN.test(text), messageKey);
  return defineField('id', NIL_ID, schema);
}

export function createIntegerSchema(min: number, max: number): NumberField {
  const message = encodeMessage('validation.numberRange', { min, max });
  const schema = v.pipe(
    v.number(message),
    v.check((value) => value >= min && value <= max, message),
    v.integer(encodeMessage('validation.integer')),
  );
  return defineField('integer', min, schema);
}

export function createChoiceSchema<Choice extends string>(
  choices: readonly [Choice, ...Choice[]],
): Field<v.GenericSchema<Choice>> {
  return defineField<Choice>('line', choices[0], v.picklist(choices));
}

export function createFlagSchema(
  defaultValue: boolean,
): Field<v.GenericSchema<boolean | null | undefined, boolean>> {
  return addDefault(defineField('boolean', false, v.boolean()), defaultValue);
}

export function limitDecimals(count: number): v.CheckAction<number, string> {
  return v.check(
    (value: number) => roundToDecimals(value, count) === value,
    count === 0
      ? encodeMessage('validation.integer')
      : encodeMessage('validation.maxDecimals', { count }),
  );
}

export const idSchema = createIdSchema('validation.id');
export const typeIdSchema = createIdSchema('validation.typeRequired');

export const sortIndexSchema = defineField('integer', 0, v.pipe(v.number(), v.safeInteger()));

export const calendarDateSchema = defineField(
  'date',
  '1970-01-01',
  createFormatSchema(isCalendarDate, 'validation.dateRange', 'validation.dateRequired'),
);

export const clockTimeSchema = defineField(
  'line',
  '00:00',
  createFormatSchema(isClockTime, 'validation.clockTime', 'validation.timeRequired'),
);

export const localDateTimeSchema = defineField(
  'localDateTime',
  '1970-01-01T00:00',
  createFormatSchema(isLocalDateTime, 'validation.localDateTime'),
);

export const instantSchema = defineField(
  'instant',
  EPOCH,
  createFormatSchema(isInstant, 'validation.instant'),
);

/** A signed number of up to 9 digits and 6 decimals. */
export const decimalSchema = defineField(
  'decimal',
  0,
  v.pipe(
    v.number(encodeMessage('validation.numberRequired')),
    v.check(
      (value) => Math.abs(value) < 1e9 && roundToDecimals(value, 6) === value,
      encodeMessage('validation.numberPrecision'),
    ),
  ),
);

const COST_RANGE_MESSAGE = encodeMessage('validation.amountRange', { max: MAX_COST });

export const costSchema = defineField(
  'decimal',
  0,
  v.pipe(
    v.number(encodeMessage('validation.amountRequired')),
    v.minValue(0, COST_RANGE_MESSAGE),
    v.maxValue(MAX_COST, COST_RANGE_MESSAGE),
    limitDecimals(MAX_COST_DECIMAL_COUNT),
  ),
);

/** A table that has these fields is part of every cost total. */
export const costFields = {
  cost: makeNullable(costSchema),
  reimbursedAmount: makeNullable(costSchema),
};

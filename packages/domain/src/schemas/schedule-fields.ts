import * as v from 'valibot';

import {
  type CalendarDate,
  DAYS_PER_WEEK,
  getDatePart,
  MINUTES_PER_DAY,
} from '../calendar/calendar-date';
import { MAX_REPEAT_INTERVAL, REPEATS } from '../calendar/recurrence';
import { encodeMessage } from '../messages/message';
import {
  addDefault,
  calendarDateSchema,
  clockTimeSchema,
  createChoiceSchema,
  createIntegerSchema,
  defineField,
  limitDecimals,
  localDateTimeSchema,
  makeNullable,
  optionalLineSchema,
  optionalNotesSchema,
} from './fields';

export const MAX_ADDITIONAL_TIMES = 23;
export const DOSE_AMOUNT_DECIMAL_COUNT = 6;
const MAX_DOSE_AMOUNT = 999_999;
const HOURS_PER_YEAR = 365 * 24;

export const minuteCountSchema = createIntegerSchema(0, 365 * MINUTES_PER_DAY);
export const reminderOffsetSchema = makeNullable(minuteCountSchema);

const DOSE_AMOUNT_MESSAGE = encodeMessage('validation.doseAmount');
const TIME_COUNT_MESSAGE = encodeMessage('validation.maxTimesPerDay');
const AMOUNT_RANGE_MESSAGE = encodeMessage('validation.amountRange', { max: MAX_DOSE_AMOUNT });

/** An amount of a medicine, which can be 0. */
export const supplyAmountSchema = defineField(
  'decimal',
  0,
  v.pipe(
    v.number(DOSE_AMOUNT_MESSAGE),
    v.minValue(0, DOSE_AMOUNT_MESSAGE),
    v.maxValue(MAX_DOSE_AMOUNT, AMOUNT_RANGE_MESSAGE),
    limitDecimals(DOSE_AMOUNT_DECIMAL_COUNT),
  ),
);

export const doseAmountSchema = defineField(
  'decimal',
  1,
  v.pipe(supplyAmountSchema, v.gtValue(0, DOSE_AMOUNT_MESSAGE)),
);

/** What one phase of a treatment prescribes. A health entry has these for its first phase. */
export const prescriptionFields = {
  details: optionalNotesSchema,
  start: localDateTimeSchema,
  recurrenceStart: makeNullable(localDateTimeSchema),
  end: makeNullable(calendarDateSchema),
  repeat: createChoiceSchema(REPEATS),
  repeatInterval: addDefault(createIntegerSchema(1, MAX_REPEAT_INTERVAL), 1),
  additionalTimes: addDefault(
    defineField(
      'timeList',
      [],
      v.pipe(v.array(clockTimeSchema), v.maxLength(MAX_ADDITIONAL_TIMES, TIME_COUNT_MESSAGE)),
    ),
    [],
  ),
  weekdays: makeNullable(
    defineField(
      'json',
      [],
      v.pipe(v.array(createIntegerSchema(1, DAYS_PER_WEEK)), v.maxLength(DAYS_PER_WEEK)),
    ),
  ),
  minIntervalHours: makeNullable(createIntegerSchema(1, HOURS_PER_YEAR)),
  doseUnit: optionalLineSchema,
  /** By time of day, so that an amount can never be read for another time than its own. */
  doseAmounts: makeNullable(
    defineField<Record<string, number>>(
      'json',
      {},
      v.pipe(
        v.record(clockTimeSchema, doseAmountSchema),
        v.maxEntries(MAX_ADDITIONAL_TIMES + 1, TIME_COUNT_MESSAGE),
      ),
    ),
  ),
};

export type Prescription = v.InferOutput<v.ObjectSchema<typeof prescriptionFields, undefined>>;

export const PRESCRIPTION_FIELD_NAMES = Object.keys(prescriptionFields) as (keyof Prescription)[];

export function isValidEndDate(startDate: CalendarDate, endDate: CalendarDate | null): boolean {
  return endDate === null || endDate >= startDate;
}

export const END_DATE_RULE = {
  isSatisfied: ({ start, end }: Prescription): boolean => isValidEndDate(getDatePart(start), end),
  message: encodeMessage('validation.endBeforeStart'),
};

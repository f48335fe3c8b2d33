import * as v from 'valibot';

import { MINUTES_PER_DAY } from '../calendar/calendar-date';
import { MAX_REPEAT_INTERVAL, REPEATS } from '../calendar/recurrence';
import { roundToDecimals } from '../formatting/decimal';
import { MAX_WEIGHT_KG, WEIGHT_DECIMAL_COUNT } from '../weights/units';
import {
  allowNull,
  calendarDateSchema,
  clockTimeSchema,
  costSchema,
  createIdSchema,
  createIntegerSchema,
  createRequiredLineSchema,
  idSchema,
  instantSchema,
  lineSchema,
  localDateTimeSchema,
  notesSchema,
  sortIndexSchema,
} from './fields';

// The fields of each table without row metadata. Row schemas and editor forms both build on them.

export const SEXES = ['male', 'female', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

export const LOOKUP_KINDS = ['species', 'eventType', 'apptType', 'healthType', 'group'] as const;
export type LookupKind = (typeof LOOKUP_KINDS)[number];

export const DEFAULT_DURATION_MIN = 30;
export const MAX_ADDITIONAL_TIMES = 23;
const MINUTES_PER_YEAR = 365 * MINUTES_PER_DAY;

const optionalLineSchema = allowNull(lineSchema);
const optionalNotesSchema = allowNull(notesSchema);
const optionalCostSchema = allowNull(costSchema);
const optionalDateSchema = allowNull(calendarDateSchema);
const typeIdSchema = createIdSchema('Choose a type.');
const reminderOffsetSchema = allowNull(createIntegerSchema(0, MINUTES_PER_YEAR));

export const petFields = {
  name: createRequiredLineSchema('Enter a name.'),
  speciesId: createIdSchema('Choose a species.'),
  breed: optionalLineSchema,
  sex: v.nullish(v.picklist(SEXES), 'unknown'),
  birthDate: optionalDateSchema,
  birthDateEstimated: v.nullish(v.boolean(), false),
  neutered: v.nullish(v.boolean(), false),
  microchip: optionalLineSchema,
  notes: optionalNotesSchema,
  medicalAlerts: optionalNotesSchema,
  vetContact: optionalNotesSchema,
  careInstructions: optionalNotesSchema,
  photoId: allowNull(idSchema),
  avatar: optionalLineSchema,
  groupId: allowNull(idSchema),
  sortIndex: sortIndexSchema,
  archivedOn: optionalDateSchema,
};

export const lookupItemFields = {
  kind: v.picklist(LOOKUP_KINDS),
  label: createRequiredLineSchema('Enter a name.'),
  sortIndex: sortIndexSchema,
};

export const eventFields = {
  petId: idSchema,
  date: calendarDateSchema,
  typeId: typeIdSchema,
  details: optionalNotesSchema,
  cost: optionalCostSchema,
};

/** Shared by the two tables whose rows have a time and a reminder. */
const scheduledRecordFields = {
  petId: idSchema,
  start: localDateTimeSchema,
  typeId: typeIdSchema,
  details: optionalNotesSchema,
  cost: optionalCostSchema,
  reminderOffsetMin: reminderOffsetSchema,
};

export const appointmentFields = {
  ...scheduledRecordFields,
  durationMin: createIntegerSchema(0, MINUTES_PER_YEAR),
  location: optionalLineSchema,
};

export const healthEntryFields = {
  ...scheduledRecordFields,
  end: optionalDateSchema,
  repeat: v.picklist(REPEATS),
  repeatInterval: v.nullish(createIntegerSchema(1, MAX_REPEAT_INTERVAL), 1),
  additionalTimes: v.nullish(
    v.pipe(
      v.array(clockTimeSchema),
      v.maxLength(MAX_ADDITIONAL_TIMES, 'Use no more than 24 times a day.'),
    ),
    () => [],
  ),
  recurrenceStart: allowNull(localDateTimeSchema),
};

export const healthLogFields = {
  petId: idSchema,
  healthEntryId: idSchema,
  occurrenceStart: localDateTimeSchema,
  status: v.picklist(['done', 'skipped']),
  completedLocalDateTime: allowNull(localDateTimeSchema),
  notes: optionalNotesSchema,
  cost: optionalCostSchema,
};

export const trainingEntryFields = {
  petId: idSchema,
  date: calendarDateSchema,
  type: createRequiredLineSchema('Enter what you trained.'),
  rating: allowNull(createIntegerSchema(1, 5)),
  score: allowNull(
    v.pipe(
      v.number('Enter a number.'),
      v.check(
        (score) => Math.abs(score) < 1e9 && roundToDecimals(score, 6) === score,
        'Use no more than 9 digits and 6 decimals.',
      ),
    ),
  ),
  comments: optionalNotesSchema,
  cost: optionalCostSchema,
};

const WEIGHT_RANGE_MESSAGE = 'Enter a weight above 0 and up to 1,000 kg.';

export const weightFields = {
  petId: idSchema,
  date: calendarDateSchema,
  valueKg: v.pipe(
    v.number('Enter a weight.'),
    v.gtValue(0, WEIGHT_RANGE_MESSAGE),
    v.maxValue(MAX_WEIGHT_KG, WEIGHT_RANGE_MESSAGE),
    v.check(
      (valueKg) => roundToDecimals(valueKg, WEIGHT_DECIMAL_COUNT) === valueKg,
      'Use no more than 6 decimals.',
    ),
  ),
};

export const photoFields = {
  petId: idSchema,
  remoteKey: optionalLineSchema,
  caption: optionalNotesSchema,
  takenAt: instantSchema,
};

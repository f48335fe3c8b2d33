import { addDays } from '@pet-records/domain/calendar/calendar-date';
import { REPEATS } from '@pet-records/domain/calendar/recurrence';
import { SEXES } from '@pet-records/domain/tables/definitions/pets';
import fc from 'fast-check';

const TEXT_FRAGMENTS = [
  ...'=+-@\'",;|\t\r\n \\é🐕0\uFEFF',
  '\r\n',
  ', "',
  '=1+1',
  'Total',
  'N/A',
  'Pet',
  'Date',
  'sep=;',
  '985112003456789',
  '<img src=x onerror=alert(1)>',
];

const text = fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS), minLength: 1, maxLength: 5 });
export const labelArbitrary = text.filter((value) => value.trim() !== '');
const notes = fc.option(text);
const date = fc.nat(40_000).map((dayCount) => addDays('1900-01-01', dayCount));
const time = fc.constantFrom('00:00', '08:05', '12:00', '23:59');
const dateTime = fc.tuple(date, time).map((parts) => parts.join('T'));
const cost = fc.option(fc.integer({ min: 0, max: 99_999_999_999 }).map((cents) => cents / 100));
const decimal = fc
  .tuple(fc.integer({ min: 1, max: 999_999 }), fc.constantFrom(1e3, 1e6))
  .map(([value, scale]) => value / scale);
const scheduledFields = {
  start: dateTime,
  details: notes,
  cost,
  reminderOffsetMin: fc.option(fc.nat(20_000)),
};

/** The fields of each importable table, without its references to other rows. */
export const FIELD_ARBITRARIES = {
  pets: {
    name: labelArbitrary,
    breed: notes,
    sex: fc.constantFrom(...SEXES),
    neutered: fc.boolean(),
    birthDate: fc.option(date),
    birthDateEstimated: fc.boolean(),
    microchip: notes,
    notes,
    medicalAlerts: notes,
    vetContact: notes,
    careInstructions: notes,
    archivedOn: fc.option(date),
  },
  weights: { date, valueKg: decimal },
  events: { date, details: notes, cost },
  appointments: { ...scheduledFields, durationMin: fc.nat(20_000), location: notes },
  healthEntries: {
    ...scheduledFields,
    end: fc.constantFrom(null, '2030-01-31'),
    repeat: fc.constantFrom(...REPEATS),
    repeatInterval: fc.integer({ min: 1, max: 999 }),
    additionalTimes: fc.uniqueArray(time),
    recurrenceStart: dateTime,
  },
  trainingEntries: {
    date,
    type: labelArbitrary,
    rating: fc.constantFrom(null, 1, 5),
    score: fc.option(
      fc.oneof(
        decimal,
        decimal.map((value) => -value),
      ),
    ),
    comments: notes,
    cost,
  },
};

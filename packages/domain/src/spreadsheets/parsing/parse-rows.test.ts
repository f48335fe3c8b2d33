import { describe, expect, it } from 'vitest';

import { parseColumn, parseRecords } from '../../../../../test/support/parse-records';
import { parseSpreadsheetImport } from '../../index';

describe('values', () => {
  it.each([
    ['pets', { Sex: 'M' }, { sex: 'male', neutered: false }],
    ['pets', { Sex: 'female' }, { sex: 'female', neutered: false }],
    ['pets', { Sex: 'Spayed' }, { sex: 'female', neutered: true }],
    ['pets', { Sex: '' }, { sex: 'unknown', neutered: false }],
    ['pets', { Gender: 'Male (not neutered)' }, { sex: 'male', neutered: false }],
    ['pets', { Sex: 'M/N', DOB: 'n/a' }, { sex: 'male', neutered: true, birthDate: null }],
    ['pets', { Sex: 'Doe', 'Primary Breed': 'Lop' }, { sex: 'female', breed: 'Lop' }],
    ['pets', { DOB: '2019' }, { birthDate: '2019-01-01', birthDateEstimated: true }],
    ['pets', { DOB: 'March 2019' }, { birthDate: '2019-03-01', birthDateEstimated: true }],
    ['pets', { DOB: 'Mar-19' }, { birthDate: '2019-03-01', birthDateEstimated: true }],
    ['pets', { DOB: 'ca. März 2019' }, { birthDate: '2019-03-01', birthDateEstimated: true }],
    ['pets', { DOB: '2019年3月頃' }, { birthDate: '2019-03-01', birthDateEstimated: true }],
    ['pets', { DOB: '2019-03' }, { birthDate: '2019-03-01', birthDateEstimated: true }],
    ['pets', { DOB: '3/15/2019 (est)' }, { birthDate: '2019-03-15', birthDateEstimated: true }],
    ['pets', { DOB: '2019-03-15' }, { birthDateEstimated: false }],
    ['pets', { 'Birth date': '2019-03-15' }, { birthDate: '2019-03-15' }],
    ['pets', { Chip: '985112004567890.0' }, { microchip: '985112004567890' }],
    ['pets', { Chip: '9.85112004567890E+14' }, { microchip: '985112004567890' }],
    ['pets', { Chip: '985,112,004,567,890' }, { microchip: '985112004567890' }],
    ['pets', { Chip: '985.112.004.567.000' }, { microchip: '985112004567000' }],
    ['pets', { Chip: "'985.112.004" }, { microchip: '985.112.004' }],
    ['pets', { Chip: '９８５１１２００４' }, { microchip: '985112004' }],
    ['pets', { Chip: '="085112004"' }, { microchip: '085112004' }],
    ['pets', { Name: 'Total' }, { name: 'Total' }],
    ['weights', { 'Weight (lb)': '4,2 kg' }, { valueKg: 4.2 }],
    ['weights', { 'Weight (lb)': '35 g' }, { valueKg: 0.035 }],
    ['weights', { 'Weight (lb)': '9.5' }, { valueKg: 4.309133 }],
    ['weights', { Weight: '9 lbs 8 oz' }, { valueKg: 4.309133 }],
    ['weights', { Weight: '35', Unit: 'grams' }, { valueKg: 0.035 }],
    ['weights', { Weight: '4,250', Unit: 'kg' }, { valueKg: 4.25 }],
    ['weights', { Lbs: '9', Oz: '8' }, { valueKg: 4.309133 }],
    ['weights', { Lbs: '', Oz: '152' }, { valueKg: 4.309133 }],
    ['weights', { 'Weight (lb)': '9.5', 'Weight (oz)': '152' }, { valueKg: 4.309133 }],
    ['weights', { 'Target weight': '5 kg', 'Actual weight': '6 kg' }, { valueKg: 6 }],
    ['weights', { 'Weight (kg)': '1,000' }, { valueKg: 1 }],
    ['weights', { 'Weight (g)': '1,000' }, { valueKg: 1 }],
    ['weights', { valueKg: '4.2' }, { valueKg: 4.2 }],
    ['weights', { kg: '3.5E-02' }, { valueKg: 0.035 }],
    ['events', { Cost: '１２．５' }, { cost: 12.5 }],
    ['events', { Qty: '12', Price: '1.50', Total: '18' }, { cost: 18 }],
    ['events', { 'Amount (g)': '60' }, { cost: null }],
    ['events', { 'Total charge': '80' }, { cost: 80 }],
    ['events', { Cost: '$1,234.50' }, { cost: 1234.5 }],
    ['events', { Cost: '1 234,50 EUR' }, { cost: 1234.5 }],
    ['events', { Cost: '48.7125' }, { cost: 48.71 }],
    ['events', { Cost: 'KWD 3.125' }, { cost: 3.125 }],
    ['events', { Cost: '($12.50)' }, { cost: null, reimbursedAmount: 12.5 }],
    ['events', { Cost: '-12.50' }, { cost: null, reimbursedAmount: 12.5 }],
    ['events', { Cost: '-$5' }, { cost: null, reimbursedAmount: 5 }],
    ['events', { Cost: ' $ -   ' }, { cost: 0 }],
    ['events', { Cost: '0.30000000000000004' }, { cost: 0.3 }],
    ['appointments', { Time: '12:05 AM' }, { start: '2020-05-07T00:05', durationMin: 30 }],
    ['appointments', { Time: '3:15:59\u202Fp.m.' }, { start: '2020-05-07T15:15' }],
    ['appointments', { Date: 'May 7, 2020 at 3pm' }, { start: '2020-05-07T15:00' }],
    ['appointments', { Date: '2020-05-07T22:30:00Z' }, { start: '2020-05-08T00:30' }],
    [
      'appointments',
      { 'Duration (hours)': '1.5', Reminder: '1 day before' },
      { durationMin: 90, reminderOffsetMin: 1440 },
    ],
    ['appointments', { Time: 'noon' }, { start: '2020-05-07T12:00' }],
    ['appointments', { Time: '14.30 Uhr' }, { start: '2020-05-07T14:30' }],
    ['appointments', { Date: '2020-05-07 10:00 GMT+5:30' }, { start: '2020-05-07T06:30' }],
    [
      'appointments',
      { Start: '930', End: '10:45' },
      { start: '2020-05-07T09:30', durationMin: 75 },
    ],
    ['appointments', { Time: '9:00', End: '2020-05-08 09:00' }, { durationMin: 1440 }],
    ['healthEntries', { Medication: 'Insulin', Amount: '2' }, { type: 'Medication', cost: null }],
    ['healthEntries', { Vaccine: 'Rabies', 'Amount ($)': '35' }, { type: 'Vaccination', cost: 35 }],
    ['healthEntries', { 'Interval (weeks)': '12' }, { repeat: 'weekly', repeatInterval: 12 }],
    ['healthEntries', { Every: 'three months' }, { repeat: 'monthly', repeatInterval: 3 }],
    [
      'healthEntries',
      { Frequency: 'Once daily.', Until: 'ongoing' },
      { repeat: 'daily', end: null },
    ],
    ['healthEntries', { Frequency: 'every other day' }, { repeat: 'daily', repeatInterval: 2 }],
    ['healthEntries', { Frequency: 'As needed' }, { repeat: 'asNeeded' }],
    [
      'healthEntries',
      { Dose: '1½ tablets', Repeat: 'BID' },
      { doseUnit: 'tablet', doseAmounts: { '09:00': 1.5, '21:00': 1.5 } },
    ],
    ['healthEntries', { 'Dose (mg)': '2,5' }, { doseUnit: 'mg', doseAmounts: { '09:00': 2.5 } }],
    ['healthEntries', { Repeat: 'weekly', Weekdays: 'Mon, Wed' }, { weekdays: [1, 3] }],
    ['observations', { Type: 'Seizure', Duration: '1:30' }, { durationSec: 90 }],
    ['observations', { Type: 'Seizure', 'Duration (min)': '2' }, { durationSec: 120 }],
    [
      'healthEntries',
      { Frequency: 'q12h', Time: '7:30' },
      { repeat: 'daily', additionalTimes: ['19:30'] },
    ],
    [
      'healthEntries',
      { Frequency: '2x/day', Times: '8am, 6pm' },
      { start: '2020-05-07T08:00', additionalTimes: ['18:00'] },
    ],
    ['trainingEntries', { 'Rating (out of 10)': '4' }, { rating: null, score: 4 }],
    ['trainingEntries', { Score: '80%' }, { score: 80 }],
    ['appointments', { Duration: '1 h 30 min' }, { durationMin: 90 }],
    [
      'healthEntries',
      { Frequency: 'Every 12 weeks' },
      { repeat: 'weekly', repeatInterval: 12, recurrenceStart: '2020-05-07T09:00' },
    ],
    [
      'healthEntries',
      { 'Additional times': '2 PM, 8:00 PM' },
      { additionalTimes: ['14:00', '20:00'] },
    ],
    ['trainingEntries', { Rating: '4/5', Score: '-2.5' }, { rating: 4, score: -2.5 }],
  ])('reads %s with %j', async (table, record, expectedFields) => {
    expect(await parseRecords(table, [record], { timeZone: 'Europe/Berlin' })).toMatchObject({
      rows: [expectedFields],
      errors: [],
    });
  });

  it.each([
    ['pets', { Microchip: '9.85112E+14' }, 'shortened'],
    ['pets', { Sex: 'blue' }, 'Male, Female or Unknown'],
    ['events', { Cost: '12abc' }, 'isn’t a number'],
    ['events', { Type: 'x'.repeat(201) }, '200 characters'],
    ['appointments', { Time: '0.25' }, 'isn’t a time'],
    ['appointments', { Time: '13:00 AM' }, 'isn’t a time'],
    ['healthEntries', { Until: '2020-05-06' }, 'before the start date'],
    ['healthEntries', { Repeat: 'every 0 days' }, 'from 1 to 999'],
    ['healthEntries', { Repeat: 'every 1.5 months' }, 'Use Daily'],
    ['healthEntries', { Repeat: 'every 4-6 weeks' }, 'Use Daily'],
    ['healthEntries', { Repeat: 'twice a week' }, 'Use Daily'],
    ['healthEntries', { Repeat: 'bi-weekly' }, 'Use Daily'],
    ['healthEntries', { Interval: '12' }, 'Use Daily'],
    ['healthEntries', { Repeat: 'three times a day' }, 'List all 3 times'],
    ['appointments', { Time: '10:00', End: '9:00' }, 'before the start time'],
    ['trainingEntries', { Rating: '6' }, 'from 1 to 5'],
    ['events', { Cost: 'TBD' }, 'isn’t a number'],
    ['healthEntries', { Repeat: '2 a day' }, 'Use Daily'],
    ['healthEntries', { Repeat: '2 daily' }, 'Use Daily'],
    ['healthEntries', { Dose: '1-2 tablets' }, 'isn’t a number'],
    ['observations', { Type: 'Seizure', Duration: '2' }, 'isn’t a length of time'],
  ])('keeps %s with %j, and its last cell in the notes', async (table, record, cause) => {
    const error = { lineNumber: 2, message: expect.stringContaining(cause) };
    const { rows, errors } = await parseRecords(table, [record]);
    expect(rows.map((row) => row.notes ?? row.details ?? row.comments)).toEqual([
      Object.entries(record).at(-1).join(': '),
    ]);
    expect(errors).toEqual([{ ...error, isRowKept: true }]);
    expect(await parseRecords(table, [record], { omitsPartialRows: true })).toEqual({
      rows: [],
      errors: [error],
    });
  });

  it('repeats no entry whose schedule it cannot read in full', async () => {
    const { rows } = await parseRecords('healthEntries', [{ Repeat: 'daily', Until: 'recheck' }]);
    expect(rows).toMatchObject([{ repeat: 'none', details: 'Until: recheck\nRepeat: daily' }]);
  });

  it('reads the header animals_name', async () => {
    const bytes = new TextEncoder().encode('animals_name,species\nRex,Dog');
    const { rows } = await parseSpreadsheetImport(bytes, { table: 'pets', locale: 'en-US' });
    expect(rows).toMatchObject([{ name: 'Rex' }]);
  });

  it('rejects a cost of 200,000 digits', async () => {
    expect(await parseColumn('events', 'Cost', [`${'1'.repeat(200_000)}x1`])).toEqual({
      rows: [],
      errors: [{ lineNumber: 2, message: expect.stringContaining('too long') }],
    });
  });

  it.each([
    ['weights', { Weight: '0 kg' }, 'up to 1,000 kg'],
    ['weights', { Weight: '2205 lb' }, 'up to 2,204.62 lb'],
    ['weights', { Weight: '2 st' }, 'isn’t a unit'],
    ['events', { Date: '43958' }, 'Format the column as dates'],
    ['weights', { Lbs: '9.5', Oz: '4' }, 'don’t make one weight'],
  ])('rejects %s with %j', async (table, record, cause) => {
    expect(await parseRecords(table, [record])).toMatchObject({
      rows: [],
      errors: [{ lineNumber: 2, message: expect.stringContaining(cause) }],
    });
  });

  it('asks once for a unit that the file does not state', async () => {
    expect(await parseColumn('weights', 'Weight', ['35', '36'])).toMatchObject({
      rows: [],
      errors: [{ question: 'unit' }],
    });
    expect((await parseColumn('weights', 'Weight', ['35'], { unit: 'g' })).rows[0].valueKg).toBe(
      0.035,
    );
  });
});

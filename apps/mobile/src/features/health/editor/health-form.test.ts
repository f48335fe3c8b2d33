import * as v from 'valibot';
import { expect, it } from 'vitest';

import { buildEntry } from '../../../../../test/support/row-builders';
import { healthForm } from './health-form';

const record = buildEntry({ repeat: 'weekly', recurrenceStart: '2027-01-05T08:00' });
const context = { record, locale: 'en-US' };

function parseValues(values) {
  return v.safeParse(healthForm.createSchema(context), {
    ...healthForm.getInitialValues(context),
    ...values,
  });
}

it.each([
  [{ repeatInterval: '' }, 'repeatInterval', 'Enter a number from 1 to 999.'],
  [{ repeatInterval: '0' }, 'repeatInterval', 'Enter a number from 1 to 999.'],
  [{ repeatInterval: '1.5' }, 'repeatInterval', 'Enter a whole number.'],
  [
    { end: '2026-12-31', cost: 'x', time: null },
    'end',
    'The end date can’t be before the start date.',
  ],
  [{ startDate: null }, 'startDate', 'Choose a date.'],
  [{ additionalTimes: [{ time: null }] }, 'additionalTimes.0.time', 'Choose a time.'],
])('rejects %j at %s', (values, path, expectedMessage) => {
  expect(v.flatten(parseValues(values).issues).nested[path]).toEqual([expectedMessage]);
});

it.each([
  [{}, { recurrenceStart: record.start }],
  [{ repeat: 'none', repeatInterval: 'x' }, { repeatInterval: 1 }],
  [
    { additionalTimes: ['20:00', '08:00', '14:00', '20:00'].map((time) => ({ time })) },
    { additionalTimes: ['14:00', '20:00'] },
  ],
])('parses %j as %j', (values, expectedFields) => {
  expect(parseValues(values)).toMatchObject({ success: true, output: expectedFields });
});

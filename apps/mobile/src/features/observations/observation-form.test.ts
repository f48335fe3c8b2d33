import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { decodeMessage } from '@pet-records/domain/messages/message';
import * as v from 'valibot';
import { expect, it } from 'vitest';

import { createObservationSchema } from './observation-form';

const VALUES = {
  typeId: getDefaultItemId('observationType', 'Glucose'),
  value: '0',
  unit: 'mmol/L',
  date: '2027-01-08',
  time: '09:00',
  minutes: '',
  seconds: '',
  notes: '',
};

function parseValues(changes, savedRecord) {
  const schema = createObservationSchema({ locale: 'de-DE', savedRecord }, '2027-01-08T09:00');
  return v.safeParse(schema, { ...VALUES, ...changes });
}

it.each([
  [{}, { value: 0, unit: 'mmol/L', start: '2027-01-08T09:00', durationSec: null }],
  [
    { value: '10,5', seconds: '90' },
    { value: 10.5, durationSec: 90 },
  ],
  [
    { value: '', notes: 'HI' },
    { value: null, unit: null },
  ],
])('accepts %j', (changes, output) => {
  expect(parseValues(changes)).toMatchObject({ success: true, output });
});

it.each([
  [{ time: '09:01' }, 'time observations.editor.futureTime'],
  [{ date: '2027-01-09' }, 'date editor.futureDate'],
  [{ value: '' }, 'value observations.editor.valueRequired'],
  [{ minutes: '10081' }, 'minutes observations.editor.durationTooLong'],
])('rejects %j', (changes, expectedIssue) => {
  const issues = parseValues(changes).issues.map(
    (issue) => `${v.getDotPath(issue)} ${decodeMessage(issue.message).key}`,
  );
  expect(issues).toEqual([expectedIssue]);
});

it('accepts a stored time that a change of time zone has put in the future', () => {
  expect(parseValues({ time: '14:00' }, { start: '2027-01-08T14:00' }).success).toBe(true);
});

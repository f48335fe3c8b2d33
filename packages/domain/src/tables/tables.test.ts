import * as v from 'valibot';
import { expect, it } from 'vitest';

import { rowSchemas } from './row-schemas';

const id = '0b1c2d3e-4f50-4a6b-8c7d-9e0f1a2b3c4d';
const updatedAt = '2027-01-07T09:00:00.000Z';
const entry = { id, petId: id, typeId: id, start: '2027-01-07T08:00', repeat: 'daily', updatedAt };

it('fills absent optional fields and keeps unknown keys', () => {
  expect(v.parse(rowSchemas.healthEntries, { ...entry, dosage: '2 IU 💉' })).toEqual({
    ...entry,
    dosage: '2 IU 💉',
    createdAt: updatedAt,
    fieldUpdatedAt: null,
    deleted: false,
    end: null,
    details: null,
    cost: null,
    reminderOffsetMin: null,
    repeatInterval: 1,
    additionalTimes: [],
    recurrenceStart: entry.start,
    reimbursedAmount: null,
    weekdays: null,
    minIntervalHours: null,
    doseUnit: null,
    doseAmounts: null,
    hasFollowUp: true,
    trackedFrom: null,
    supplyAmount: null,
    supplyCountedAt: null,
  });
});

it.each([
  { cost: 0 },
  { cost: 1.1 },
  { cost: 3.125 },
  { cost: 999_999_999.99 },
  { details: '🐈' },
  { end: '2027-01-07' },
])('accepts %j', (fields) => {
  expect(v.is(rowSchemas.healthEntries, { ...entry, ...fields })).toBe(true);
});

it.each([
  { id: id.toUpperCase() },
  { start: '2027-02-29T08:00' },
  { start: '2027-01-07T24:00' },
  { start: '2027-01-07T08:00Z' },
  { end: '2027-01-06' },
  { updatedAt: '2027-01-07T09:00:00Z' },
  { cost: -1 },
  { cost: 0.0001 },
  { cost: 1e9 },
  { repeatInterval: 0 },
  { details: 'a\u0000' },
  { details: '\ud83d' },
  { fieldUpdatedAt: { 'a\u0000': updatedAt } },
])('rejects %j', (fields) => {
  expect(v.is(rowSchemas.healthEntries, { ...entry, ...fields })).toBe(false);
});

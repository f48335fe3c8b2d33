import { describe, expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildEvent,
  buildLog,
  buildPetRecords,
  buildPhoto,
  buildTrainingEntry,
  buildWeight,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { summarizeRecord } from './record-summaries';

const entry = buildEntry({ details: 'Insulin\nWith food', cost: 62 });
const records = buildPetRecords({
  events: [buildEvent({ cost: 20 })],
  appointments: [buildAppointment({ details: 'Teeth', location: 'Riverside' })],
  healthEntries: [entry],
  healthLogs: [
    buildLog(entry, '2027-01-02T08:00', {
      completedLocalDateTime: '2027-01-03T09:00',
      notes: 'Late',
    }),
    buildLog(buildEntry(), '2027-01-02T08:00'),
  ],
  trainingEntries: [buildTrainingEntry({ comments: 'Good' })],
  weights: [buildWeight()],
  photos: [buildPhoto()],
});

describe('summarizeRecord', () => {
  it.each([
    ['events', '2027-01-07', 'Grooming', 'Grooming', [], 20],
    ['appointments', '2027-01-08', 'Check-up', 'Teeth', ['Teeth', 'Riverside'], null],
    ['healthEntries', '2027-01-01', 'Medication', 'Insulin', ['Insulin\nWith food'], 62],
    ['healthLogs', '2027-01-03', 'Medication', 'Insulin', ['Late'], null],
    ['trainingEntries', '2027-01-07', 'Training', 'Recall', ['Recall', 'Good'], null],
    ['weights', '2027-01-07', 'Weight', '4.25 kg', [], null],
    ['photos', '2027-01-08', 'Photo', 'Photo', [], null],
  ])('summarizes %s', (table, ...[date, typeLabel, title, texts, cost]) => {
    const context = { lookupIndex, formatter, timeZone: 'Europe/Berlin' };
    const summaries = records[table].map((row) => summarizeRecord(records, table, row, context));
    expect(summaries.filter(Boolean)).toMatchObject([
      {
        table,
        id: records[table][0].id,
        petId: records.pet.id,
        date,
        typeLabel,
        title,
        texts,
        cost,
      },
    ]);
  });
});

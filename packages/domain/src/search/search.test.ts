import { expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildEvent,
  buildLog,
  buildPet,
  buildPetRecords,
  buildPhoto,
  buildTrainingEntry,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { findExcerpt } from './excerpt';
import { runToCompletion } from '../utilities/incremental-task';
import { iterateSearchSteps } from './search';

const context = { lookupIndex, formatter, timeZone: 'UTC' };
const entry = buildEntry({ details: 'Insulin' });
const records = buildPetRecords({
  pet: buildPet({
    name: 'Zoë',
    breed: 'Bichon Frisé',
    microchip: '900 000-123.456 789',
    notes: 'Afraid of thunder',
  }),
  events: [buildEvent({ date: '2026-05-01', details: 'Bath\nUsed the oat shampoo (2%)' })],
  appointments: [buildAppointment({ location: 'Riverside Vets' })],
  healthEntries: [entry],
  healthLogs: [
    buildLog(entry, '2027-01-02T08:00', { notes: 'Vomited after' }),
    buildLog(entry, '2027-01-03T08:00'),
  ],
  trainingEntries: [buildTrainingEntry({ date: '2026-06-01', comments: 'By the river' })],
  photos: [buildPhoto({ caption: 'Zoe in the river' })],
});

function listMatches(query, petRecords = records, searchContext = context) {
  const results = runToCompletion(iterateSearchSteps([petRecords], query, searchContext));
  return [...results.pets.map(() => 'pets'), ...results.records.map(({ table }) => table)];
}

it.each([
  ['ZOE', ['pets', 'photos']],
  ['frise bich', ['pets']],
  ['thunder', ['pets']],
  ['0123456', ['pets']],
  ['12 34-56', ['pets']],
  ['456 123', []],
  ['shampoo bath', ['events']],
  ['grooming', ['events']],
  ['(2%)', ['events']],
  ['river', ['appointments', 'photos', 'trainingEntries']],
  ['recall', ['trainingEntries']],
  ['zoe insulin', ['healthLogs', 'healthEntries']],
  ['vomit', ['healthLogs']],
  ['insulin river', []],
  ['null', []],
  ['.*', []],
  ['  ', []],
])('matches %j with %j', (query, expectedTables) => {
  expect(listMatches(query)).toEqual(expectedTables);
});

it.each([
  ['Crème', 'creme'],
  ['Cre\u0300me', 'CRÈME'],
  ['Straße', 'STRASSE'],
  ['Bjørn Łoś', 'bjorn los'],
  ['İzmir Fındık', 'izmir findik'],
  ['Σκύλος', 'ΣΚΥΛΟΣ'],
  ['Ёжик', 'ежик'],
  ['vet’s', "vet's"],
  ['１２３', '123'],
])('treats %s and %s as equal', (first, second) => {
  const buildRecords = (details) => buildPetRecords({ events: [buildEvent({ details })] });
  expect(listMatches(first, buildRecords(second))).toEqual(['events']);
  expect(listMatches(second, buildRecords(first))).toEqual(['events']);
});

it('updates the index after an edit, a deleted entry and a renamed type', () => {
  const [event] = records.events;
  expect(listMatches('vomit')).toEqual(['healthLogs']);
  expect(listMatches('vomit', { ...records, healthEntries: [] })).toEqual([]);
  expect(listMatches('vomit')).toEqual(['healthLogs']);
  expect(listMatches('clip', { ...records, events: [{ ...event, details: 'Clip' }] })).toEqual([
    'events',
  ]);
  const renamedIndex = new Map(lookupIndex).set(event.typeId, {
    ...lookupIndex.get(event.typeId),
    label: 'Spa',
  });
  expect(listMatches('spa', records, { ...context, lookupIndex: renamedIndex })).toEqual([
    'events',
  ]);
});

it('reads at most 256 rows per step, and each row once across abandoned searches', () => {
  let readCount = 0;
  const event = buildEvent({ details: 'Bath' });
  const events = Array.from({ length: 2000 }, () => ({
    ...event,
    get date() {
      readCount += 1;
      return event.date;
    },
  }));
  const petRecords = buildPetRecords({ events });
  const steps = iterateSearchSteps([petRecords], 'b', context);
  while (readCount < 1000) {
    const previousCount = readCount;
    steps.next();
    expect(readCount - previousCount).toBeLessThanOrEqual(256);
  }
  expect(listMatches('bath', petRecords)).toHaveLength(2000);
  expect(readCount).toBe(2000);
});

it('quotes the words around a match', () => {
  expect(findExcerpt(['other', 'a b c d\n e Crème, 1 2 3 4 5 6 7 8'], ['creme'])).toEqual({
    prefix: '… c d e ',
    word: 'Crème, ',
    suffix: '1 2 3 4 5 6 7 …',
  });
  expect(findExcerpt(['other'], ['creme'])).toBeNull();
});

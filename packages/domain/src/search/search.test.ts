import { expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildEvent,
  buildLog,
  buildPet,
  buildPetRecords,
  buildPhase,
  buildPhoto,
  buildTrainingEntry,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { getDefaultItemId } from '../lookups/default-items';
import { createPhasePlan } from '../treatments/plan-change';
import { runToCompletion } from '../utilities/incremental-task';
import { findExcerpt } from './excerpt';
import { iterateSearchSteps } from './search';
import { parseTerms } from './search-terms';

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
  ['zoe 4567', ['pets']],
  ['rex 4567', []],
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

it.each([
  ['ear drops', 'Bear', 'Ear drops', true],
  ['ear drops', 'Bear', 'Eye drops, all year', false],
  ['ear drops', 'Earl', 'Eye drops', false],
  ['bear drops', 'Little Bear', 'Eye drops', true],
  ['2.5mg', 'Bear', 'Apoquel 2.5 mg', true],
  ['2,5 mg', 'Bear', 'Apoquel 2.5mg', true],
  ['2.5mg', 'Bear', 'Apoquel 12.5 mg', false],
  ['5mg', 'Bear', 'Apoquel 2.5 mg', false],
  ['b12', 'Bear', 'Vitamin B-12', true],
  ['foxtail,', 'Bear', 'Foxtail removed', true],
  ['tropfen', 'Bär', 'Ohrentropfen', true],
  ['目薬', 'ポチ', '毎朝目薬をさす', true],
  ['ポチの目薬', 'ポチ', '毎朝目薬をさす', true],
  ['ポチの目薬', 'タマ', '毎朝目薬をさす', false],
  ['わくちん、', 'ポチ', '混合ワクチン接種', true],
  ['alt', 'ポチ', '血液ALT検査', true],
])('searches %j for a pet named %s in %j: %s', (query, name, details, isExpected) => {
  const petRecords = buildPetRecords({
    pet: buildPet({ name }),
    events: [buildEvent({ details })],
  });
  expect(listMatches(query, petRecords)).toEqual(isExpected ? ['events'] : []);
});

it('finds observations by their type and documents by their title', () => {
  const petId = records.pet.id;
  const petRecords = buildPetRecords({
    observations: [
      {
        petId,
        typeId: getDefaultItemId('observationType', 'Seizure'),
        start: '2027-01-02T08:00',
        value: null,
        notes: null,
      },
    ],
    attachments: [{ petId, title: 'Seizure referral', date: '2027-01-03' }],
  });
  expect(listMatches('seizure', petRecords)).toEqual(['attachments', 'observations']);
});

function listMatchedRows(query, tables) {
  const results = runToCompletion(iterateSearchSteps([buildPetRecords(tables)], query, context));
  return results.records.map(({ row }) => row);
}

it('lists the records of one day newest first', () => {
  const [morning, noon, evening] = [
    ['08:00', 'Scan'],
    ['12:00', 'Scan result'],
    ['18:00', 'Scan'],
  ].map(([time, details]) => buildAppointment({ start: `2027-01-02T${time}`, details }));
  const appointments = [noon, morning, evening];
  expect(listMatchedRows('scan', { appointments })).toEqual([evening, noon, morning]);
});

it('lists a phase of a treatment only if it changes the details', () => {
  const schedulePhases = [
    ['pause', '2027-01-02T09:00', 'Insulin'],
    ['resume', '2027-01-03T09:00', 'Insulin'],
    ['change', '2027-01-04T09:00', 'Insulin glargine'],
    ['step', '2027-01-09T00:00', 'Insulin glargine'],
  ].map(([kind, time, details]) =>
    buildPhase(entry, createPhasePlan(kind, { ...entry, details }, time, time)),
  );
  const tables = { healthEntries: [entry], schedulePhases };
  expect(listMatchedRows('insulin', tables)).toEqual([schedulePhases[2], entry]);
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
  expect(findExcerpt(['other', 'a b c d\n e Crème, 1 2 3 4 5 6 7 8'], parseTerms('creme'))).toEqual(
    {
      prefix: '… c d e ',
      word: 'Crème, ',
      suffix: '1 2 3 4 5 6 7 …',
    },
  );
  expect(findExcerpt(['other'], parseTerms('creme'))).toBeNull();
});

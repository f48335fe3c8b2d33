import { expect, it } from 'vitest';

import { resolvePetIds } from './report-pets';

const PETS = [
  { id: 'biscuit', archivedOn: null },
  { id: 'miso', archivedOn: null },
  { id: 'rex', archivedOn: '2026-05-01' },
];

it.each([
  ['sitterSheet', [], ['biscuit', 'miso']],
  ['sitterSheet', ['miso', 'deleted'], ['miso']],
  ['health', ['deleted'], ['biscuit']],
  ['health', ['rex', 'miso'], ['miso']],
  ['health', ['rex'], ['rex']],
])('resolves the %s report for %j to %j', (section, petIds, expectedIds) => {
  expect(resolvePetIds({ section, petIds }, PETS)).toEqual(expectedIds);
});

it('falls back to an archived pet if there is no other', () => {
  expect(resolvePetIds({ section: 'health', petIds: [] }, PETS.slice(2))).toEqual(['rex']);
});

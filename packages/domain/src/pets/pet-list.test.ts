import { expect, it } from 'vitest';

import { createHouseholdBuilder } from '../../../../dev/sample-data/household-builder';
import { buildHousehold } from '../../../../test/support/household-rows';
import { formatter } from '../../../../test/support/row-builders';
import { listGroupSections, listPetGroups } from './pet-groups';
import { sortPets } from './pet-order';
import { formatPetAge } from './profile-text';

const listNames = (pets) => pets.map(({ name }) => name);

it.each([
  ['dateAdded', ['Zoe', 'Kitten 10', 'émile', 'Kitten 2']],
  ['name', ['émile', 'Kitten 2', 'Kitten 10', 'Zoe']],
  ['species', ['Zoe', 'Kitten 2', 'Kitten 10', 'émile']],
  ['sex', ['Kitten 10', 'Zoe', 'Kitten 2', 'émile']],
  ['age', ['Kitten 10', 'Zoe', 'émile', 'Kitten 2']],
  ['custom', ['Kitten 2', 'Zoe', 'Kitten 10', 'émile']],
])('sorts by %s', (sortMode, expectedNames) => {
  const { rows, addPet } = createHouseholdBuilder();
  const pets = [
    addPet('Zoe', 'Bird', { sex: 'female', birthDate: '2019-03-01' }),
    addPet('Kitten 10', 'Cat', { sex: 'female', birthDate: '2026-11-19' }),
    addPet('émile', 'Dog'),
    addPet('Kitten 2', 'Cat', { sex: 'male', sortIndex: -5 }),
  ];
  expect(listNames(sortPets(pets.reverse(), sortMode, buildHousehold(rows).lookupIndex))).toEqual(
    expectedNames,
  );
});

it('merges equal group labels, keeps a removed group that is in use, and ends with "No group"', () => {
  const { rows, addPet, addRow } = createHouseholdBuilder();
  const addGroup = (label, deleted) =>
    addRow('lookupItems', { kind: 'group', label, sortIndex: rows.length, deleted }).id;
  addGroup('Empty', false);
  addGroup('Empty and removed', true);
  const pets = [
    addPet('Stray', 'Cat'),
    addPet('Hen', 'Bird', { groupId: addGroup('Barn', true) }),
    addPet('Rex', 'Dog', { groupId: addGroup('DOGS', true) }),
    addPet('Fido', 'Dog', { groupId: addGroup('Dogs', false) }),
    addPet('Spot', 'Dog', { groupId: addGroup(' dogs', false) }),
    addPet('Unsynced', 'Cat', { groupId: crypto.randomUUID() }),
  ];
  const groups = listPetGroups(pets, buildHousehold(rows).lookupIndex);
  expect(groups.map(({ label }) => label)).toEqual(['Empty', 'Dogs', 'Barn (removed)']);
  expect(
    listGroupSections(pets, groups, 'No group').map((section) => [
      section.label,
      listNames(section.pets),
    ]),
  ).toEqual([
    ['Dogs', ['Rex', 'Fido', 'Spot']],
    ['Barn (removed)', ['Hen']],
    ['No group', ['Stray', 'Unsynced']],
  ]);
});

it('gives no age for an archived pet', () => {
  const pet = { birthDate: '2024-11-01', birthDateEstimated: true, archivedOn: null };
  expect(formatPetAge(pet, '2027-01-07', formatter)).toBe('about 2 years');
  expect(formatPetAge({ ...pet, archivedOn: '2026-01-01' }, '2027-01-07', formatter)).toBeNull();
});

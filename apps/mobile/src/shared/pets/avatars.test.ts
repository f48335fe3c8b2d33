import { expect, it } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { renameLookupItem } from '../../store/lookups/edit-lookup-items';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { resolveAvatarName } from './avatar-name';
import { selectTintIndexes } from './avatar-selectors';

const { rows, addPet } = createHouseholdBuilder();
const pets = ['Dog', 'Bunny', 'Dog', 'Axolotl', 'Dog'].map((species) => addPet('Bo', species));

it('follows a default species by its id, and an added one by its name', async () => {
  const { store } = await launchStore({ rows });
  await store.dispatch(renameLookupItem({ kind: 'species', label: 'Dog' }, 'Dogs'));
  const lookupIndex = selectLookupIndex(store.getState());
  expect(lookupIndex.get(pets[0].speciesId).label).toBe('Dogs');
  expect(pets.map((pet) => resolveAvatarName(pet, lookupIndex))).toEqual([
    'dog',
    'rabbit',
    'dog',
    'paw',
    'dog',
  ]);
});

it('gives pets with the same animal different tints', async () => {
  const { store } = await launchStore({ rows });
  const tintIndexes = selectTintIndexes(store.getState());
  expect(pets.map(({ id }) => tintIndexes.get(id))).toEqual([0, 0, 1, 0, 2]);
});

import { expect, it } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { addLookupItem } from '../lookups/add-lookup-item';
import { removeLookupItem } from '../lookups/edit-lookup-items';
import { updateSettings } from '../settings/settings';
import { revealPet } from './group-filter';
import { selectFilterGroup } from './pet-list-selectors';

const { rows, addPet, getLookupId } = createHouseholdBuilder();
const [dogsId, fostersId] = ['Dogs', 'Fosters'].map((label) => getLookupId('group', label));
const [dog, cat] = [addPet('Rex', 'Dog', { groupId: dogsId }), addPet('Tom', 'Cat')];

async function launchWithFilter(groupFilterId) {
  const { store } = await launchStore({ rows });
  await store.dispatch(updateSettings({ groupFilterId }));
  return store;
}

it('clears the filter only for a pet that it hides', async () => {
  const { dispatch, getState } = await launchWithFilter(dogsId);
  await dispatch(revealPet(dog.id));
  expect(selectFilterGroup(getState()).label).toBe('Dogs');
  await dispatch(revealPet(cat.id));
  expect(selectFilterGroup(getState())).toBeUndefined();
});

it('does not filter again when the name of a removed group is reused', async () => {
  const { dispatch, getState } = await launchWithFilter(fostersId);
  await dispatch(removeLookupItem({ kind: 'group', label: 'Fosters' }));
  expect(await dispatch(addLookupItem('group', 'Fosters'))).toBe(fostersId);
  expect(selectFilterGroup(getState())).toBeUndefined();
});

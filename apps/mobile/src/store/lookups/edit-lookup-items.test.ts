import { expect, it } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { addLookupItem } from './add-lookup-item';
import { removeLookupItem, renameLookupItem, restoreLookupItem } from './edit-lookup-items';
import { selectLookupLabel, selectLookupOptions } from './lookup-selectors';

const { rows, addRow } = createHouseholdBuilder();
// The first two are what sync produces when two devices add the same label.
const groups = ['Indoor', 'INDOOR', 'Garden'].map((label, sortIndex) =>
  addRow('lookupItems', { kind: 'group', label, sortIndex }),
);
const [indoor, , garden] = groups;

async function launchWithGroups() {
  const { store } = await launchStore({ rows });
  return {
    dispatch: store.dispatch,
    listOptions: (kind) => selectLookupOptions(store.getState(), kind),
    listGroupLabels: () => groups.map(({ id }) => selectLookupLabel(store.getState(), id)),
  };
}

it('renames all items that have an equal label', async () => {
  const { dispatch, listGroupLabels } = await launchWithGroups();
  await dispatch(renameLookupItem(indoor, ' House '));
  expect(listGroupLabels()).toEqual(['House', 'House', 'Garden']);
});

it('merges an entry into a removed one whose label it takes', async () => {
  const { dispatch, listOptions, listGroupLabels } = await launchWithGroups();
  await dispatch(removeLookupItem(indoor));
  await dispatch(renameLookupItem(garden, 'indoor'));
  expect(listGroupLabels()).toEqual(['indoor', 'indoor', 'indoor']);
  expect(listOptions('group')).toHaveLength(1);
});

it('removes equal items together, and restores them at their position', async () => {
  const { dispatch, listOptions, listGroupLabels } = await launchWithGroups();
  await dispatch(removeLookupItem(indoor));
  expect(listGroupLabels()).toEqual(['Indoor (removed)', 'INDOOR (removed)', 'Garden']);
  await dispatch(restoreLookupItem(indoor));
  expect(listOptions('group')).toMatchObject([{ label: 'Indoor' }, { label: 'Garden' }]);
});

it('restores every removed item when its label is added again', async () => {
  const { dispatch, listGroupLabels } = await launchWithGroups();
  await dispatch(removeLookupItem(indoor));
  expect(await dispatch(addLookupItem('group', ' indoor'))).toBe(indoor.id);
  expect(listGroupLabels()).toEqual(['Indoor', 'INDOOR', 'Garden']);
});

it('keeps the last species when all are removed concurrently', async () => {
  const { dispatch, listOptions } = await launchWithGroups();
  const results = await Promise.all(
    listOptions('species').map((item) => dispatch(removeLookupItem(item))),
  );
  expect(results.at(-1)).toBe(false);
  expect(listOptions('species')).toMatchObject([{ label: 'Reptile' }]);
});

import { Platform } from 'react-native';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { asyncStorageDouble } from '../../../../../test/native/doubles/async-storage';
import { launchStore } from '../../../../../test/support/store';
import { enqueueWrite } from '../../store/persistence/write-queue';
import { listStoredRows } from '../../store/tables/row-selectors';
import { createKeyValueStorage } from './key-value-storage';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../../../../../test/native/doubles/async-storage').asyncStorageDouble,
);

beforeEach(() => {
  jest.useFakeTimers();
  asyncStorageDouble.resetStorage();
});

async function storeWeights(weightCount) {
  const { rows, addPet, addRow } = createHouseholdBuilder();
  const petId = addPet('Miso', 'Cat').id;
  for (let index = 0; index < weightCount; index += 1) {
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    addRow('weights', { id, petId, date: '2027-01-07', valueKg: 4.25 });
  }
  const { store } = await launchStore({ storage: createKeyValueStorage() });
  await store.dispatch(enqueueWrite(({ writeRows }) => writeRows(rows)));
  return petId;
}

async function restartApp() {
  return (await launchStore({ storage: createKeyValueStorage() })).store.getState();
}

it('loads 20,000 rows after a restart', async () => {
  await storeWeights(20_000);
  expect(listStoredRows(await restartApp(), 'weights')).toHaveLength(20_000);
});

it('pads values out of the shared manifest on iOS only', async () => {
  await storeWeights(1);
  const isPadded = [...asyncStorageDouble.values.values()].every((value) => value.length > 1024);
  expect(isPadded).toBe(Platform.OS === 'ios');
});

it('loads the other keys when one value cannot be read', async () => {
  const key = `rows/weights/${await storeWeights(1)}/0`;
  asyncStorageDouble.unreadableKeys.add(key);
  const state = await restartApp();
  expect(state.storage).toMatchObject({ status: 'ready', unreadableKeys: [key] });
  expect(listStoredRows(state, 'pets')).toHaveLength(1);
});

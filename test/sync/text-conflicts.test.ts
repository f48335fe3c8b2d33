import { expect, it } from 'vitest';

import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import {
  discardConflictingText,
  keepConflictingText,
  selectConflictedRows,
} from '../../apps/mobile/src/store/sync/text-conflicts';
import { selectStoredRow } from '../../apps/mobile/src/store/tables/row-selectors';
import { updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import {
  createSinglePetBuilder,
  dropRequest,
  dropResponse,
  readStoredText,
  setClock,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

const { startSyncedPair } = await useSyncServer();
const { rows, pet } = createSinglePetBuilder();

const listConflicts = (device) =>
  selectStoredRow(device.getState(), 'pets', pet).textConflicts ?? [];
const listTexts = (device) => [
  device.getRow('pets', pet).medicalAlerts,
  ...listConflicts(device).map(({ text }) => text),
];

function writeAlert(device, time, medicalAlerts) {
  setClock(device, `2027-01-07T${time}Z`);
  return device.dispatch(updateRow('pets', pet, { medicalAlerts }));
}

async function startWithConflict(timeB = '09:02', [textA, textB] = ['No penicillin', 'Diabetic']) {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await writeAlert(deviceA, '09:01', textA);
  await writeAlert(deviceB, timeB, textB);
  await syncInOrder(deviceA, deviceB);
  return { deviceA, deviceB };
}

it.each([
  ['09:00', ['No penicillin', 'Diabetic']],
  ['09:02', ['Diabetic', 'No penicillin']],
])('keeps both medical alerts if the merging device wrote at %s', async (timeB, expectedTexts) => {
  const { deviceA, deviceB } = await startWithConflict(timeB);
  await deviceB.dispatch(updateRow('pets', pet, { name: 'Mia' }));
  await deviceB.restart();
  expect(listTexts(deviceB)).toEqual(expectedTexts);
  expect(selectConflictedRows(deviceB.getState())).toMatchObject([
    { table: 'pets', row: { id: pet.id } },
  ]);

  await deviceB.dispatch(keepConflictingText('pets', pet, listConflicts(deviceB)[0]));
  await syncInOrder(deviceB, deviceA);
  for (const device of [deviceA, deviceB])
    expect(listTexts(device)).toEqual([expectedTexts.join('\n')]);
});

it.each([
  ['is discarded', (conflict) => discardConflictingText('pets', pet, conflict)],
  ['loses its pet', () => deletePet(pet.id)],
])('erases a losing text that %s', async (_description, createThunk) => {
  const { deviceB } = await startWithConflict();
  await deviceB.dispatch(createThunk(listConflicts(deviceB)[0]));
  expect(readStoredText(deviceB)).not.toContain('penicillin');
});

it('keeps a text that is only part of a line of the winning one', async () => {
  const { deviceB } = await startWithConflict('09:02', ['2 units', '12 units']);
  expect(listTexts(deviceB)).toEqual(['12 units', '2 units']);
});

it('keeps the conflict if both texts together are too long', async () => {
  const { deviceB } = await startWithConflict('09:02', ['a'.repeat(6000), 'b'.repeat(6000)]);
  const keeping = deviceB.dispatch(keepConflictingText('pets', pet, listConflicts(deviceB)[0]));
  await expect(keeping).rejects.toMatchObject({ reason: { key: 'sync.conflict.tooLong' } });
  expect(listConflicts(deviceB)).toHaveLength(1);
});

it('keeps an unsent text that has won one merge and loses the next', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await writeAlert(deviceB, '09:01', 'Diabetic');
  setClock(deviceA, '2027-01-07T09:02Z');
  await deviceA.dispatch(updateRow('pets', pet, { name: 'Mia' }));
  await deviceA.sync();
  deviceB.interceptRequests('POST /sync/push', (sendRequest) => sendRequest());
  deviceB.interceptRequests('POST /sync/push', dropRequest);
  await deviceB.trySync();

  await writeAlert(deviceA, '09:03', 'No penicillin');
  await syncInOrder(deviceA, deviceB);
  expect(listTexts(deviceB)).toEqual(['No penicillin', 'Diabetic']);
});

it('finds no conflict in edits that follow each other, or in a repeated push', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await writeAlert(deviceA, '09:01', 'First');
  deviceA.interceptRequests('POST /sync/push', dropResponse);
  await deviceA.trySync();
  await syncInOrder(deviceA, deviceB);
  await writeAlert(deviceB, '09:02', 'Second');
  await deviceA.dispatch(updateRow('pets', pet, { notes: 'Shy' }));
  await syncInOrder(deviceB, deviceA, deviceB);
  for (const device of [deviceA, deviceB]) expect(listTexts(device)).toEqual(['Second']);
});

it('does not repeat the lines with which both texts start', async () => {
  const { deviceB } = await startWithConflict('09:02', ['Diabetic\nDeaf', 'Diabetic\nBlind']);
  await deviceB.dispatch(keepConflictingText('pets', pet, listConflicts(deviceB)[0]));
  expect(listTexts(deviceB)).toEqual(['Diabetic\nBlind\nDeaf']);
});

it('keeps a text that is pulled while an editor of the same field is open', async () => {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  await deviceA.dispatch(updateRow('pets', pet, { medicalAlerts: 'No penicillin', notes: 'Shy' }));
  await syncInOrder(deviceA, deviceB);
  await deviceB.dispatch(updateRow('pets', pet, { medicalAlerts: 'Diabetic' }, pet));
  expect(listTexts(deviceB)).toEqual(['Diabetic', 'No penicillin']);
});

import { exportTables } from '@pet-records/domain/spreadsheets/export/export-table';
import { RECORD_TABLE_NAMES, TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { runToCompletion } from '@pet-records/domain/utilities/incremental-task';
import { expect, it } from 'vitest';

import { updateHouseholdSettings } from '../../apps/mobile/src/store/household/household-settings';
import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { selectHousehold } from '../../apps/mobile/src/store/spreadsheets/household';
import { createBackupBytes, launchDevice, listTableRows, restoreBytes } from '../support/backup';
import { buildCompleteHousehold } from '../support/complete-household';
import { formatter } from '../support/row-builders';
import { syncInOrder, useSyncServer } from './use-sync-server';

const { startSyncedPair } = await useSyncServer();
const household = buildCompleteHousehold();

function listLiveRows(device, table) {
  return listTableRows(device)
    .filter((tableRow) => tableRow.table === table && !tableRow.row.deleted)
    .map(({ row: { updatedAt, fieldUpdatedAt, ...content } }) => content)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

function expectEqualTables(source, target) {
  for (const table of TABLE_NAMES) {
    expect(listLiveRows(source, table), `buildCompleteHousehold lacks ${table}`).not.toEqual([]);
    expect(listLiveRows(target, table), table).toEqual(listLiveRows(source, table));
  }
}

it('syncs every table, and deletes every record table with its pet', async () => {
  const { deviceA, deviceB } = await startSyncedPair(household.rows);
  await deviceA.dispatch(updateHouseholdSettings({ currency: '€' }));
  await syncInOrder(deviceA, deviceB);
  expectEqualTables(deviceA, deviceB);

  await deviceB.dispatch(deletePet(household.pet.id));
  await syncInOrder(deviceB, deviceA);
  for (const table of RECORD_TABLE_NAMES) {
    const petIds = listLiveRows(deviceA, table).map(({ petId }) => petId);
    expect(petIds, table).not.toContain(household.pet.id);
  }
});

it('backs up every table', async () => {
  const [source, target] = [await launchDevice(household), await launchDevice()];
  await source.store.dispatch(updateHouseholdSettings({ currency: '€' }));
  await restoreBytes(target, await createBackupBytes(source));
  expectEqualTables(source, target);
});

it('exports every row of every table', async () => {
  const device = await launchDevice(household);
  const task = exportTables(selectHousehold(device.store.getState()), {
    formatter,
    timeZone: 'UTC',
  });
  const sheets = runToCompletion(task);
  for (const table of TABLE_NAMES) {
    const { rows } = sheets.find(
      ({ name }) => name === formatter.formatMessage(`tables.${table}.title`),
    );
    expect(rows, table).toHaveLength(listLiveRows(device, table).length);
  }
});

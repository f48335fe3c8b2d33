import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createFakeServices } from '../../../../../dev/fakes/fake-services';
import {
  createBackupBytes,
  launchDevice,
  listTableRows,
  restoreBytes,
} from '../../../../../test/support/backup';
import { buildFullHousehold, indexRowContents } from '../../../../../test/support/backup-household';
import { launchStore } from '../../../../../test/support/store';
import { selectHouseholdSettings, updateHouseholdSettings } from '../household/household-settings';
import { deleteMedia } from '../media/delete-media';
import { deletePet } from '../pets/delete-pet';
import { deleteRecords } from '../tables/delete-records';
import { selectRow } from '../tables/row-selectors';

describe('after a deletion', () => {
  async function restoreAfter(createDeletion) {
    const household = buildFullHousehold();
    const device = await launchDevice(household);
    const bytes = await createBackupBytes(device);
    await device.store.dispatch(createDeletion(household));
    await restoreBytes(device, bytes);
    const getRow = (table, row) => selectRow(device.store.getState(), table, row);
    return { ...household, ...device, getRow };
  }

  it('an unmarked dose stays unmarked, and a removed step stays removed', async () => {
    const { log, phase, getRow } = await restoreAfter(({ log, phase }) =>
      deleteRecords([
        { table: 'healthLogs', ...log },
        { table: 'schedulePhases', ...phase },
      ]),
    );
    expect([getRow('healthLogs', log), getRow('schedulePhases', phase)]).toEqual([
      undefined,
      undefined,
    ]);
  });

  it.each([
    ['entry', ({ entry }) => deleteRecords([{ table: 'healthEntries', ...entry }])],
    ['pet', ({ pet }) => deletePet(pet.id)],
  ])('logs and phases return with their %s', async (_name, createDeletion) => {
    const { entry, log, phase, getRow } = await restoreAfter(createDeletion);
    expect(getRow('healthEntries', entry).details).toBe('Insulin');
    expect(getRow('schedulePhases', phase).kind).toBe('step');
    expect(getRow('healthLogs', log).occurrenceStart).toBe('2027-01-07T08:00');
    expect(Object.keys(getRow('healthEntries', entry).fieldUpdatedAt)).toEqual(['deleted']);
  });

  it('a dose that was unmarked before its entry was deleted stays unmarked', async () => {
    const { entry, log, getRow } = await restoreAfter(
      ({ entry, log }) =>
        async (dispatch, _getState, { services }) => {
          await dispatch(deleteRecords([{ table: 'healthLogs', ...log }]));
          services.clock.epochMs += 60_000;
          await dispatch(deleteRecords([{ table: 'healthEntries', ...entry }]));
        },
    );
    expect(getRow('healthEntries', entry).details).toBe('Insulin');
    expect(getRow('healthLogs', log)).toBeUndefined();
  });

  it('a profile photo is the profile photo again', async () => {
    const { pet, photos, photoFiles, services, getRow } = await restoreAfter(({ photos }) =>
      deleteMedia({ table: 'photos', row: photos[0] }),
    );
    expect(getRow('pets', pet).photoId).toBe(getRow('photos', photos[0]).id);
    expect(services.mediaStorage.files).toEqual(photoFiles);
  });
});

describe('household settings', () => {
  const expectedSettings = { currency: '€', timeZone: 'Europe/Berlin' };

  async function backUpInBerlin() {
    const { clock, device } = createFakeServices();
    const displaySettings = { ...device.getDisplaySettings(), currency: '€' };
    device.getDisplaySettings = () => displaySettings;
    clock.getTimeZone = () => 'Europe/Berlin';
    return createBackupBytes(await launchStore({ clock, device }));
  }

  it('replace a new device’s defaults, even if they were defaults too', async () => {
    const target = await launchDevice();
    await restoreBytes(target, await backUpInBerlin());
    expect(selectHouseholdSettings(target.store.getState())).toMatchObject(expectedSettings);
  });

  it('do not replace a later choice', async () => {
    const target = await launchDevice();
    await target.store.dispatch(updateHouseholdSettings({ currency: '£' }));
    await restoreBytes(target, await backUpInBerlin());
    expect(selectHouseholdSettings(target.store.getState())).toMatchObject({
      ...expectedSettings,
      currency: '£',
    });
  });
});

// The fixtures are what an installed app has written. A format change adds a new one beside them.
it.each([1, 2])('restores a backup of format %i whole', async (version) => {
  const readFixture = (name) => readFileSync(`test/fixtures/backup/v${version}/${name}`);
  const { rows, photoFiles, files = photoFiles } = JSON.parse(readFixture('expected.json'));
  const device = await launchDevice();
  const expectedRows = indexRowContents([...listTableRows(device), ...rows]);
  await restoreBytes(device, readFixture('backup.zip'));

  const actualRows = indexRowContents(listTableRows(device));
  expect(actualRows).toMatchObject(expectedRows);
  expect(Object.keys(actualRows).sort()).toEqual(Object.keys(expectedRows).sort());
  const restoredFiles = [...device.services.mediaStorage.files];
  expect(restoredFiles.map(([id, bytes]) => [id, Buffer.from(bytes).toString('base64')])).toEqual(
    Object.entries(files),
  );
});

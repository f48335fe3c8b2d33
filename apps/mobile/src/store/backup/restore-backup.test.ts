import { readFileSync } from 'node:fs';

import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { RECORD_TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import {
  createBackupBytes,
  editBackup,
  launchDevice,
  listContentRows,
  restoreBytes,
} from '../../../../../test/support/backup';
import {
  buildSmallHousehold,
  indexRowContents,
} from '../../../../../test/support/backup-household';
import { launchStore } from '../../../../../test/support/store';
import { documentsChanged } from '../documents-slice';
import { selectLookupLabel } from '../lookups/lookup-selectors';
import { listMediaToUpload } from '../media/upload-media';
import { deletePet } from '../pets/delete-pet';
import { selectAllPetRecords, selectPet, selectPets } from '../pets/pet-selectors';
import { selectRow } from '../tables/row-selectors';
import { updateRow } from '../tables/row-thunks';

describe('merging', () => {
  it.each([60_000, -86_400_000])(
    'undeletes rows and keeps later edits after the clock moves by %d ms',
    async (clockShiftMs) => {
      const { rows, photoFiles, pet, event } = buildSmallHousehold();
      const device = await launchDevice({ rows, photoFiles });
      const bytes = await createBackupBytes(device);
      await device.store.dispatch(deletePet(pet.id));
      const tombstones = listContentRows(device);

      device.services.clock.epochMs += clockShiftMs;
      await restoreBytes(device, bytes);
      listContentRows(device).forEach(({ row }, index) => {
        expect(row.fieldUpdatedAt.deleted > tombstones[index].row.updatedAt).toBe(true);
      });
      expect(indexRowContents(listContentRows(device))).toEqual(indexRowContents(rows));
      await device.store.dispatch(updateRow('events', event, { details: 'First prize' }));
      await device.store.dispatch(updateRow('pets', pet, { name: 'Mochi' }));
      const expectedRows = listContentRows(device);
      await restoreBytes(device, bytes);

      const actualRows = listContentRows(await launchStore(device.services));
      expect(actualRows).toHaveLength(expectedRows.length);
      expect(indexRowContents(actualRows)).toEqual(indexRowContents(expectedRows));
      expect(device.services.mediaStorage.files).toEqual(photoFiles);
    },
  );

  it('merges edits to different fields, and changes to the default lists', async () => {
    const { rows, pet } = buildSmallHousehold();
    const [source, target] = [await launchDevice({ rows }), await launchDevice({ rows })];
    const [dog, fish] = ['Dog', 'Fish'].map((label) => ({
      id: getDefaultItemId('species', label),
    }));
    await source.store.dispatch(updateRow('pets', pet, { breed: 'Siamese' }));
    await source.store.dispatch(updateRow('lookupItems', dog, { label: 'Hound' }));
    await source.store.dispatch(updateRow('lookupItems', fish, { deleted: true }));
    await target.store.dispatch(updateRow('pets', pet, { notes: 'Shy' }));

    await restoreBytes(target, await createBackupBytes(source));
    const state = target.store.getState();
    expect(selectPet(state, pet.id)).toMatchObject({ breed: 'Siamese', notes: 'Shy' });
    expect(selectRow(state, 'lookupItems', dog).label).toBe('Hound');
    expect(selectRow(state, 'lookupItems', fish)).toBeUndefined();
  });

  it('uploads the restored files again, and keeps the remoteKey of an omitted one', async () => {
    const { rows, photos, photoFiles } = buildSmallHousehold();
    for (const photo of photos) photo.remoteKey = 'user/photo.jpg';
    photoFiles.delete(photos[1].id);
    const target = await launchDevice();
    await restoreBytes(target, await createBackupBytes(await launchDevice({ rows, photoFiles })));
    expect(await target.store.dispatch(listMediaToUpload())).toMatchObject([
      { row: { id: photos[0].id } },
    ]);
    expect(selectRow(target.store.getState(), 'photos', photos[1]).remoteKey).toBe(
      'user/photo.jpg',
    );
  });

  it('neither deletes a pet nor moves a record for an edited file', async () => {
    const { rows, pet, event } = buildSmallHousehold();
    const device = await launchDevice({ rows });
    const otherPetId = device.services.generateId();
    const bytes = editBackup(await createBackupBytes(device), ({ tables }) => {
      tables.pets = [
        { ...pet, deleted: true, fieldUpdatedAt: null },
        { ...pet, id: otherPetId },
      ];
      tables.events = [{ ...event, petId: otherPetId, fieldUpdatedAt: null }];
    });
    await restoreBytes(device, bytes);
    expect(selectAllPetRecords(device.store.getState()).map(({ events }) => events.length)).toEqual(
      [1, 0],
    );
  });

  it('restores the example in docs/backup-format.md', async () => {
    const [, json] = /```json(.+?)```/s.exec(readFileSync('docs/backup-format.md', 'utf8'));
    const device = await launchDevice();
    await restoreBytes(device, zipSync({ 'backup.json': strToU8(json) }));
    const state = device.store.getState();
    const [{ name, speciesId }] = selectPets(state);
    expect([name, selectLookupLabel(state, speciesId)]).toEqual(['Miso', 'Ferret']);
  });

  it('gives absent optional fields their defaults', async () => {
    const device = await launchDevice();
    const [petId, id] = [device.services.generateId(), device.services.generateId()];
    const [updatedAt, start] = ['2026-01-01T00:00:00.000Z', '2027-01-01T08:00'];
    const tables = {
      pets: [{ id: petId, updatedAt, name: 'Miso', speciesId: id, sortIndex: 1 }],
      healthEntries: [{ id, updatedAt, petId, typeId: id, start, repeat: 'daily' }],
    };
    const json = JSON.stringify({ format: 'pet-record-manager-backup', formatVersion: 1, tables });
    await restoreBytes(device, zipSync({ 'backup.json': strToU8(json) }));
    expect(selectAllPetRecords(device.store.getState())).toMatchObject([
      {
        pet: { sex: 'unknown', neutered: false, breed: null, createdAt: updatedAt },
        healthEntries: [
          { repeatInterval: 1, additionalTimes: [], recurrenceStart: start, end: null },
        ],
      },
    ]);
  });
});

describe('pet limit', () => {
  function launchWithPets(petCount, createdAtMs) {
    const { rows, addPet } = createHouseholdBuilder(createdAtMs);
    for (let index = 0; index < petCount; index += 1) addPet(`Pet ${index}`, 'Cat');
    return launchDevice({ rows });
  }

  it.each([
    { deviceCount: 0, backupCount: 9, expectedCount: 9 },
    { deviceCount: 2, backupCount: 2, expectedCount: 4 },
    { deviceCount: 9, backupCount: 6, sharesIds: true, expectedCount: 9 },
    { deviceCount: 3, backupCount: 6, sharesIds: true, expectedCount: 6 },
    { deviceCount: 3, backupCount: 6, isSubscriber: true, expectedCount: 9 },
  ])(
    'restores %o',
    async ({ deviceCount, backupCount, sharesIds, isSubscriber, expectedCount }) => {
      const device = await launchWithPets(deviceCount, sharesIds ? 1 : 2);
      if (isSubscriber) {
        const entitlement = { active: true, expiresAt: '2028-01-01T00:00:00.000Z' };
        device.store.dispatch(documentsChanged({ entitlement }));
      }
      await restoreBytes(device, await createBackupBytes(await launchWithPets(backupCount, 1)));
      expect(selectPets(device.store.getState())).toHaveLength(expectedCount);
    },
  );

  it.each([
    [3, 2],
    [1, 9],
    [9, 1],
  ])('refuses to combine %d pets with %d others', async (deviceCount, backupCount) => {
    const device = await launchWithPets(deviceCount, 2);
    const expectedEntries = new Map(device.services.storage.entries);
    const bytes = await createBackupBytes(await launchWithPets(backupCount, 1));
    await expect(restoreBytes(device, bytes)).rejects.toMatchObject({
      reason: {
        key: 'backup.restore.petLimit',
        parameters: { petCount: deviceCount + backupCount },
      },
    });
    expect(device.services.storage.entries).toEqual(expectedEntries);
  });
});

describe('interruption', () => {
  /** Rejects every write after the first `writeCount`. Returns a function that undoes this. */
  function limitWrites({ storage, mediaStorage }, writeCount, canRemove) {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const originalServices = [{ ...storage }, { ...mediaStorage }];
    const limitOperation =
      (runOperation) =>
      (...args) =>
        writeCount-- > 0 ? runOperation(...args) : Promise.reject(new Error('Interrupted'));
    storage.writeEntry = limitOperation(storage.writeEntry);
    mediaStorage.writeBytes = limitOperation(mediaStorage.writeBytes);
    if (!canRemove) mediaStorage.removeFile = limitOperation(mediaStorage.removeFile);
    return () =>
      [storage, mediaStorage].forEach((service, index) =>
        Object.assign(service, originalServices[index]),
      );
  }

  function expectNoVisibleOrphan({ store, services }) {
    const liveIds = listContentRows({ store }).flatMap(({ row }) => (row.deleted ? [] : row.id));
    expect(new Set(liveIds).size).toBe(liveIds.length);
    for (const records of selectAllPetRecords(store.getState())) {
      const rows = [records.pet, ...RECORD_TABLE_NAMES.flatMap((table) => records[table])];
      for (const [field, value] of rows.flatMap(Object.entries)) {
        if (field.endsWith('Id') && value !== null) expect(liveIds).toContain(value);
      }
      for (const { id } of records.photos) expect(services.mediaStorage.files.has(id)).toBe(true);
    }
  }

  it.each([false, true])(
    'leaves no visible orphan after any write, and a retry completes (pet deleted before: %s)',
    async (wasDeleted) => {
      const { rows, photoFiles, addRow, event, pet } = buildSmallHousehold();
      const { id, ...fields } = event;
      for (let count = 0; count < 12; count += 1)
        addRow('events', { ...fields, details: 'x'.repeat(9000) });
      const bytes = await createBackupBytes(await launchDevice({ rows, photoFiles }));

      let writeCount = 0;
      for (let isComplete = false; !isComplete; writeCount += 1) {
        const device = await launchDevice(wasDeleted ? { rows } : {});
        if (wasDeleted) await device.store.dispatch(deletePet(pet.id));
        const removeWriteLimit = limitWrites(device.services, writeCount, false);
        const error = await restoreBytes(device, bytes).catch((reason) => reason);
        isComplete = error === undefined;
        if (!isComplete) expect(error.message).toBe('Interrupted');
        removeWriteLimit();

        const restartedDevice = await launchStore(device.services);
        expectNoVisibleOrphan(restartedDevice);
        await restoreBytes(restartedDevice, bytes);
        expect(indexRowContents(listContentRows(restartedDevice))).toEqual(indexRowContents(rows));
        expect(device.services.mediaStorage.files).toEqual(photoFiles);
      }
      expect(writeCount).toBeGreaterThan(12);
    },
  );

  it('frees the photos that it wrote before the disk became full', async () => {
    const bytes = await createBackupBytes(await launchDevice(buildSmallHousehold()));
    const device = await launchDevice();
    limitWrites(device.services, 1, true);
    await expect(restoreBytes(device, bytes)).rejects.toThrow('Interrupted');
    expect(device.services.mediaStorage.files.size).toBe(0);
  });
});

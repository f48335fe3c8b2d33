import { deleteRow, reviveRow } from '@pet-records/domain/sync/row-versions';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { createMemoryMediaStorage, toDataUri } from '../../../../../dev/fakes/memory-media-storage';
import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { ApiError } from '../../services/api-client';
import { documentsChanged } from '../documents-slice';
import { formatShardKey } from '../persistence/shard-format';
import { enqueueWrite } from '../persistence/write-queue';
import { createPet, PetLimitError } from '../pets/create-pets';
import { deletePet } from '../pets/delete-pet';
import { selectPet } from '../pets/pet-selectors';
import { restoreRecords } from '../tables/delete-records';
import { selectRow } from '../tables/row-selectors';
import { addPhoto, savePetWithPhoto } from '../photos/add-photo';
import { deleteMedia, UNDO_RETENTION_MS } from './delete-media';
import { ensureMediaDownloaded } from './download-media';

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000001';
const NEW_PHOTO = { id: UNKNOWN_ID, uri: toDataUri(BYTES), fileName: null, takenAtMs: null };

/** The fakes resolve in microtasks, so one macrotask completes all background work. */
function flushTasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function launchWithPhoto({ photoFields, petCount = 1 } = {}) {
  const { rows, addPet, addRow } = createHouseholdBuilder();
  const [pet] = Array.from({ length: petCount }, () => addPet('Miso', 'Cat'));
  const photo = addRow('photos', { petId: pet.id, takenAt: pet.createdAt, ...photoFields });
  pet.photoId = photo.id;
  const mediaStorage = createMemoryMediaStorage();
  mediaStorage.files.set(photo.id, BYTES);
  const { store, services } = await launchStore({ rows, mediaStorage });
  async function listFileIds() {
    await flushTasks();
    return mediaStorage.listIds();
  }
  return { store, services, pet, photo, listFileIds };
}

const deletePhoto = (row, options) => deleteMedia({ table: 'photos', row }, options);

afterEach(() => vi.restoreAllMocks().useRealTimers());

describe('adding a photo', () => {
  it.each([
    ['file', (services) => vi.spyOn(services.mediaStorage, 'importImage')],
    ['row', (services) => vi.spyOn(services.storage, 'writeEntry')],
  ])('leaves nothing if writing its %s fails', async (_, spyOnWrite) => {
    const { store, services, pet, photo, listFileIds } = await launchWithPhoto();
    spyOnWrite(services).mockRejectedValueOnce(new Error('Disk full'));

    await expect(store.dispatch(addPhoto(pet.id, NEW_PHOTO))).rejects.toThrow('Disk full');
    expect(selectRow(store.getState(), 'photos', { ...NEW_PHOTO, petId: pet.id })).toBeUndefined();
    expect(await listFileIds()).toEqual([photo.id]);
  });

  it.each([
    [Date.UTC(2021, 4, 2), '2021-05-02'],
    [Date.UTC(2099, 0, 1), '2027-01-07'],
    [0, '2027-01-07'],
    [null, '2027-01-07'],
  ])('dates takenAtMs %s as %s', async (takenAtMs, expectedDate) => {
    const { store, pet } = await launchWithPhoto();
    await store.dispatch(addPhoto(pet.id, { ...NEW_PHOTO, takenAtMs }));
    const { takenAt } = selectRow(store.getState(), 'photos', { ...NEW_PHOTO, petId: pet.id });
    expect(takenAt.slice(0, 10)).toBe(expectedDate);
  });

  it("becomes a new pet's profile photo", async () => {
    const { store, services, pet, listFileIds } = await launchWithPhoto();
    const id = services.generateId();
    const savePet = createPet({ id, fields: { name: 'Pip', speciesId: pet.speciesId } });
    await store.dispatch(savePetWithPhoto(id, NEW_PHOTO, savePet));

    expect(selectPet(store.getState(), id).photoId).toBe(NEW_PHOTO.id);
    expect(selectRow(store.getState(), 'photos', { ...NEW_PHOTO, petId: id })).toBeDefined();
    expect(await listFileIds()).toContain(NEW_PHOTO.id);
  });

  it('leaves nothing if the new pet exceeds the limit', async () => {
    const { store, services, pet, photo, listFileIds } = await launchWithPhoto({ petCount: 4 });
    const id = services.generateId();
    const savePet = createPet({ id, fields: { name: 'Pip', speciesId: pet.speciesId } });

    const saving = store.dispatch(savePetWithPhoto(id, NEW_PHOTO, savePet));
    await expect(saving).rejects.toBeInstanceOf(PetLimitError);
    expect(store.getState().tables.photos[id]).toBeUndefined();
    expect(await listFileIds()).toEqual([photo.id]);
  });
});

describe('the cleanup', () => {
  it('removes the file of a deleted photo', async () => {
    const { store, photo, listFileIds } = await launchWithPhoto();
    await store.dispatch(deletePhoto(photo));
    expect(await listFileIds()).toEqual([]);
  });

  it('keeps a file until its latest Undo has lapsed', async () => {
    const { store, photo, listFileIds } = await launchWithPhoto();
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const deletedRecords = await store.dispatch(deletePhoto(photo, { allowsUndo: true }));
    await vi.advanceTimersByTimeAsync(5000);
    await store.dispatch(restoreRecords(deletedRecords));
    await store.dispatch(deletePhoto(photo, { allowsUndo: true }));
    await vi.advanceTimersByTimeAsync(UNDO_RETENTION_MS - 1);
    expect(await listFileIds()).toEqual([photo.id]);
    await vi.advanceTimersByTimeAsync(1);
    expect(await listFileIds()).toEqual([]);
  });

  it('deletes on full storage by removing the file first, and offers no Undo', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const { store, services, photo, listFileIds } = await launchWithPhoto();
    const { writeEntry } = services.storage;
    services.storage.writeEntry = (...entry) =>
      services.mediaStorage.files.size > 0
        ? Promise.reject(new Error('Disk full'))
        : writeEntry(...entry);
    expect(await store.dispatch(deletePhoto(photo, { allowsUndo: true }))).toBeNull();
    expect(selectRow(store.getState(), 'photos', photo)).toBeUndefined();
    expect(await listFileIds()).toEqual([]);
  });

  it("removes the files of a deleted pet's photos", async () => {
    const { store, pet, listFileIds } = await launchWithPhoto();
    await store.dispatch(deletePet(pet.id));
    expect(await listFileIds()).toEqual([]);
  });

  it('removes the file of a pulled tombstone', async () => {
    const { store, photo, listFileIds } = await launchWithPhoto();
    const row = deleteRow('photos', photo, Date.UTC(2026, 0, 1));
    const storedRow = { row, serverUpdatedAt: row.updatedAt };
    await store.dispatch(
      enqueueWrite((writer) => writer.writeStoredRows([{ table: 'photos', storedRow }])),
    );
    expect(await listFileIds()).toEqual([]);
  });

  it.each([
    ['retries a failed removal at launch', false],
    ['keeps the file while a shard of its album is unreadable', true],
  ])('%s', async (_, hasUnreadableShard) => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const { store, services, photo, listFileIds } = await launchWithPhoto();
    vi.spyOn(services.mediaStorage, 'removeFile').mockRejectedValueOnce(new Error('Busy'));
    await store.dispatch(deletePhoto(photo));
    expect(await listFileIds()).toEqual([photo.id]);

    if (hasUnreadableShard)
      await services.storage.writeEntry(formatShardKey('photos', photo.petId, 12), '{');
    await launchStore(services);
    expect(await listFileIds()).toEqual(hasUnreadableShard ? [photo.id] : []);
  });

  it('keeps a file whose pet has not arrived', async () => {
    const { services, photo, listFileIds } = await launchWithPhoto({
      photoFields: { petId: UNKNOWN_ID },
    });
    await launchStore(services);
    expect(await listFileIds()).toEqual([photo.id]);
  });

  it.each([
    ['removes a file that a killed process left without its row', false],
    ['keeps a file whose row may be in an unreadable shard', true],
  ])('%s', async (_, hasUnreadableShard) => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const { services, photo, listFileIds } = await launchWithPhoto();
    await services.mediaStorage.writeBytes(UNKNOWN_ID, BYTES);
    if (hasUnreadableShard)
      await services.storage.writeEntry(formatShardKey('attachments', photo.petId, 1), '{');
    await launchStore(services);
    expect(await listFileIds()).toEqual(hasUnreadableShard ? [photo.id, UNKNOWN_ID] : [photo.id]);
  });

  it('keeps the file that a restore writes before it replaces the tombstone', async () => {
    const { store, photo, listFileIds } = await launchWithPhoto();
    await store.dispatch(
      enqueueWrite(async ({ services, writeRows, nowMs }) => {
        const tombstone = deleteRow('photos', photo, nowMs);
        await writeRows([{ table: 'photos', row: tombstone }]);
        await services.mediaStorage.writeBytes(photo.id, BYTES);
        await flushTasks();
        await writeRows([{ table: 'photos', row: reviveRow(photo, tombstone, nowMs) }]);
      }),
    );
    expect(await listFileIds()).toEqual([photo.id]);
  });
});

describe('a download that fails once', () => {
  async function startDownload() {
    const device = await launchWithPhoto({ photoFields: { remoteKey: 'key' } });
    const { store, services, photo } = device;
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    vi.spyOn(Math, 'random').mockReturnValue(0);
    vi.spyOn(services.api, 'downloadMedia')
      .mockRejectedValueOnce(new ApiError('Timeout'))
      .mockResolvedValue(BYTES);
    services.mediaStorage.files.clear();
    const session = { userId: UNKNOWN_ID, email: 'owner@example.com' };
    store.dispatch(
      documentsChanged({ account: { ...store.getState().documents.account, session } }),
    );
    return { ...device, download: store.dispatch(ensureMediaDownloaded(photo)) };
  }

  it('is retried after a delay', async () => {
    const { photo, download, listFileIds } = await startDownload();
    await vi.advanceTimersByTimeAsync(999);
    expect(await listFileIds()).toEqual([]);
    await vi.advanceTimersByTimeAsync(1);
    expect(await download).toBe(true);
    expect(await listFileIds()).toEqual([photo.id]);
  });

  it('leaves no file if the row is deleted in between', async () => {
    const { store, services, photo, listFileIds } = await startDownload();
    await store.dispatch(deletePhoto(photo));
    await vi.advanceTimersByTimeAsync(1000);
    expect(services.api.downloadMedia).toHaveBeenCalledTimes(2);
    expect(await listFileIds()).toEqual([]);
  });
});

import { detectMediaType } from '@pet-records/domain/media/file-signatures';
import { RECORD_TABLE_NAMES } from '@pet-records/domain/tables/tables';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it, vi } from 'vitest';

import { createPickedFile } from '../../../../../dev/fakes/fake-file-exchange';
import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import {
  createBackupBytes,
  launchDevice,
  listContentRows,
  restoreBytes,
} from '../../../../../test/support/backup';
import {
  buildFullHousehold,
  buildSmallHousehold,
  createPhotoBytes,
  indexRowContents,
} from '../../../../../test/support/backup-household';
import { FIELD_ARBITRARIES, labelArbitrary } from '../../../../../test/support/field-arbitraries';
import { deletePet } from '../pets/delete-pet';
import { createBackup, recordSavedBackup } from './create-backup';
import { openBackup } from './restore-backup';

const { pets: petFields, ...recordFields } = FIELD_ARBITRARIES;
const petArbitrary = fc.record({
  fields: fc.record({ ...petFields, fieldOfNewerVersion: labelArbitrary }),
  typeLabel: labelArbitrary,
  photos: fc.array(fc.uint8Array({ maxLength: 50 }), { maxLength: 3 }),
  records: fc.record(
    Object.fromEntries(
      Object.entries(recordFields).map(([table, fields]) => [
        table,
        fc.array(fc.record(fields), { maxLength: 3 }),
      ]),
    ),
  ),
});

function buildHousehold(pets) {
  const { rows, addPet, addRow, addDoseLog, getLookupId } = createHouseholdBuilder();
  const photoFiles = new Map();
  for (const { fields, typeLabel, photos, records } of pets) {
    const petId = addPet(fields.name, typeLabel, fields).id;
    const typeId = getLookupId('healthType', typeLabel);
    for (const [table, fieldSets] of Object.entries(records)) {
      for (const fieldSet of fieldSets) {
        const row = addRow(table, { ...fieldSet, petId, typeId });
        if (table === 'healthEntries') addDoseLog(row, row.start, { notes: row.details });
      }
    }
    for (const bytes of photos) {
      const { id } = addRow('photos', { petId, takenAt: '2026-01-01T00:00:00.000Z' });
      photoFiles.set(id, createPhotoBytes(String.fromCharCode(...bytes)));
    }
  }
  return { rows, photoFiles };
}

async function expectRoundTrip({ rows, photoFiles }) {
  const target = await launchDevice();
  await restoreBytes(target, await createBackupBytes(await launchDevice({ rows, photoFiles })));
  expect(indexRowContents(listContentRows(target))).toEqual(indexRowContents(rows));
  const { files } = target.services.mediaStorage;
  expect([...files.keys()]).toEqual([...photoFiles.keys()]);
  for (const [id, bytes] of photoFiles) expect(Buffer.compare(files.get(id), bytes)).toBe(0);
}

it('round-trips random households with their photos', async () => {
  const property = fc.asyncProperty(fc.array(petArbitrary, { maxLength: 6 }), (pets) =>
    expectRoundTrip(buildHousehold(pets)),
  );
  await fc.assert(property, { seed: 20270107, numRuns: 40 });
});

it('round-trips a row of every table, and a PDF', async () => {
  const household = buildFullHousehold();
  expect(household.rows.map(({ table }) => table)).toEqual(
    expect.arrayContaining(RECORD_TABLE_NAMES),
  );
  await expectRoundTrip(household);
});

it('round-trips a document and a photo that span several chunks', async () => {
  const { rows, addRow, pet, event, photos, photoFiles } = buildSmallHousehold();
  for (let index = 0; index < 4321; index += 1) {
    const details = `${'洗澡🐈'.repeat(20)}${index}`;
    addRow('events', { petId: pet.id, typeId: event.typeId, date: event.date, details });
  }
  photoFiles.set(photos[0].id, createPhotoBytes('abc'.repeat(800_000)));
  await expectRoundTrip({ rows, photoFiles });
});

it('writes each photo before it reads the next', async () => {
  const { store, services } = await launchDevice(buildSmallHousehold());
  const { readBytes } = services.mediaStorage;
  const operations = [];
  services.mediaStorage.readBytes = (id) => {
    operations.push('read');
    return readBytes(id);
  };
  services.files.shareFile = (_file, writeContent) =>
    writeContent((chunk) => detectMediaType(chunk) && operations.push('write'));
  await store.dispatch(createBackup());
  expect(operations).toEqual(['read', 'write', 'read', 'write']);
});

it('stops at any reportProgressAndYield of a backup or a verification, and the next run succeeds', async () => {
  const device = await launchDevice(buildSmallHousehold());
  const { sharedFiles } = device.services.files;
  const cancellation = new Error('Canceled');
  const tasks = [
    (reportProgressAndYield) => device.store.dispatch(createBackup(reportProgressAndYield)),
    (reportProgressAndYield) =>
      openBackup(createPickedFile('backup.zip', sharedFiles[0].bytes), reportProgressAndYield),
  ];
  for (const runTask of tasks) {
    let result = cancellation;
    let runCount = 0;
    while (result === cancellation) {
      let remainingCount = runCount++;
      const reportProgressAndYield = async () =>
        remainingCount-- > 0 ? null : Promise.reject(cancellation);
      result = await runTask(reportProgressAndYield).catch((error) => error);
    }
    expect(result).not.toBeInstanceOf(Error);
    expect(runCount).toBeGreaterThan(3);
  }
  expect(sharedFiles).toHaveLength(1);
});

it('omits a deleted pet and its records from the file', async () => {
  const household = buildSmallHousehold();
  const device = await launchDevice(household);
  await device.store.dispatch(deletePet(household.pet.id));
  const entries = unzipSync(await createBackupBytes(device));
  expect(Object.keys(entries)).toEqual(['backup.json']);
  expect(strFromU8(entries['backup.json'])).not.toContain(household.pet.id);
});

it('reports an invalid stored row and unreadable photos, and the rest restores', async () => {
  const { rows, event, photos } = buildSmallHousehold();
  event.date = 'never';
  const source = await launchDevice({
    rows,
    photoFiles: new Map([[photos[0].id, new Uint8Array()]]),
  });
  expect(await source.store.dispatch(createBackup())).toMatchObject({
    omittedFileIds: photos.map(({ id }) => id),
    invalidRows: [{ table: 'events', row: event }],
  });
  const target = await launchDevice();
  await restoreBytes(target, source.services.files.sharedFiles[0].bytes);
  expect(listContentRows(target)).toHaveLength(rows.length - 1);
});

it('records the last backup only once the file is known to be saved', async () => {
  const { store, services } = await launchDevice(buildSmallHousehold());
  const getLastBackupAt = () => store.getState().documents.settings.lastBackupAt;
  const result = await store.dispatch(createBackup());
  expect(services.files.sharedFiles).toMatchObject([{ name: 'pet-records-backup-2027-01-07.zip' }]);
  expect(getLastBackupAt()).toBeNull();

  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  vi.spyOn(services.storage, 'writeEntry').mockRejectedValueOnce(new Error('Disk full'));
  await expect(store.dispatch(recordSavedBackup(result))).resolves.toBeUndefined();
  await store.dispatch(recordSavedBackup(result));
  expect(getLastBackupAt()).toBe('2027-01-07T09:00:00.000Z');
});

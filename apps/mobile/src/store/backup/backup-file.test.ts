import { readFileSync } from 'node:fs';

import { BackupError } from '@pet-records/domain/backup/errors';
import { BACKUP_LIMITS } from '@pet-records/domain/backup/limits';
import { formatEnglishMessage } from '@pet-records/domain/messages/catalogs';
import { RawDeflateStream, RawInflateStream } from '@pet-records/domain/utilities/deflate-streams';
import { configure } from '@zip.js/zip.js/lib/zip-core-custom.js';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createPickedFile } from '../../../../../dev/fakes/fake-file-exchange';
import {
  createBackupBytes,
  editBackup,
  launchDevice,
  restoreBytes,
} from '../../../../../test/support/backup';
import {
  buildSmallHousehold,
  createPhotoBytes,
} from '../../../../../test/support/backup-household';
import { createBackup } from './create-backup';
import { openBackup } from './restore-backup';

const household = buildSmallHousehold();
const backupBytes = await createBackupBytes(await launchDevice(household));
const entries = unzipSync(backupBytes);
const documentText = Buffer.from(entries['backup.json']).toString();
const photoName = `photos/${household.photos[0].id}.jpg`;

async function readContents(bytes) {
  const { files, ...document } = await openBackup(createPickedFile('backup.zip', bytes));
  const photos = await Promise.all(files.map(({ readBytes }) => readBytes()));
  return JSON.stringify([document, photos.map((photo) => Buffer.from(photo).toString('hex'))]);
}
const expectedContents = await readContents(backupBytes);

function renameEntries(getName) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [getName(name), bytes]));
}

/** Overwrites one field in the central directory header of each entry in `names`. */
function patchDirectory(bytes, names, fieldOffset, value, byteCount = 4) {
  const buffer = Buffer.from(bytes);
  for (const name of names) {
    buffer.writeUIntLE(value, buffer.lastIndexOf(name) - 46 + fieldOffset, byteCount);
  }
  return buffer;
}

const editDocument = (edit) => editBackup(backupBytes, edit);

describe('refused files', () => {
  it.each([
    ['an empty file', new Uint8Array(), /The file is empty/],
    ['a truncated file', backupBytes.slice(0, -30), /The end of the file is missing/],
    ['a text file', strToU8('Name,Species'), /isn’t a Pet Record Manager backup/],
    ['another ZIP file', zipSync({ 'a.txt': strToU8('a') }), /It has no “backup.json”/],
    ['another app’s backup', zipSync({ 'backup.json': strToU8('[]') }), /Another app made it/],
    [
      'invalid JSON',
      zipSync({ 'backup.json': strToU8('{"format"') }),
      /isn’t valid JSON.*position 9/,
    ],
    ['UTF-16 JSON', zipSync({ 'backup.json': Buffer.from('\uFEFF{}', 'utf16le') }), /isn’t UTF-8/],
    ['two backups', zipSync({ first: entries, second: entries }), /several backups/],
    ['a password', patchDirectory(backupBytes, ['backup.json'], 8, 1, 2), /has a password/],
    ['LZMA', patchDirectory(backupBytes, [photoName], 10, 14, 2), /compression that the app can’t/],
    ['a false size', patchDirectory(backupBytes, ['backup.json'], 24, 10), /is corrupted/],
    [
      'a newer format',
      editDocument((document) => Object.assign(document, { formatVersion: 3, tables: 0 })),
      /newer version/,
    ],
    [
      'a newer format’s table',
      editDocument((document) =>
        Object.assign(document, { formatVersion: 3, tables: { a: [{}] } }),
      ),
      /newer version/,
    ],
    [
      'a row that is no object',
      editDocument(({ tables }) => tables.events.push(null)),
      /tables.events/,
    ],
    ['no tables', editDocument((document) => (document.tables = [])), /damaged. tables/],
    [
      'an unknown table',
      editDocument(({ tables }) => (tables.wieghts = [])),
      /no table named “wieghts”/,
    ],
    [
      'an invalid third row',
      editDocument(({ tables }) => (tables.lookupItems[2].label = '')),
      /Row 3 of “lookupItems” is invalid. label: Enter a name/,
    ],
    [
      'a repeated id',
      editDocument(({ tables }) => tables.events.push(tables.events[0])),
      /Row 2 of “events”.*same id/,
    ],
    ['a record without a pet', editDocument(({ tables }) => tables.pets.pop()), /Its pet isn’t/],
    [
      'a path as an id',
      editDocument(({ tables }) => (tables.photos[0].id = '../../a')),
      /Row 1 of “photos”.*UUID/,
    ],
    ['a missing photo', editDocument((_, files) => delete files[photoName]), /jpg” is missing/],
    [
      'text as a photo',
      editDocument((_, files) => (files[photoName] = strToU8('<svg/>'))),
      /isn’t a .jpg file/,
    ],
  ])('names the cause for %s, and writes nothing', async (_name, bytes, expectedMessage) => {
    const device = await launchDevice();
    const writeEntry = vi.spyOn(device.services.storage, 'writeEntry');
    await expect(restoreBytes(device, bytes)).rejects.toThrow(expectedMessage);
    expect(writeEntry).not.toHaveBeenCalled();
    expect(device.services.mediaStorage.files.size).toBe(0);
  });

  it('reports a failed read as an I/O error, not as corruption', async () => {
    const file = createPickedFile('backup.zip', backupBytes);
    file.releaseCopy();
    await expect(openBackup(file)).rejects.toThrow('Couldn’t read this file');
  });

  it('reads only the tail of a large file that has no directory', async () => {
    const readRange = vi.fn(async (_offset, byteCount) => new Uint8Array(byteCount));
    await expect(openBackup({ byteCount: 4e9, readRange })).rejects.toThrow('Choose the .zip file');
    expect(readRange.mock.calls.reduce((sum, [, count]) => sum + count, 0)).toBeLessThan(1e6);
  });

  it('refuses a file that is truncated at any byte', async () => {
    for (let length = 0; length < backupBytes.length; length += 1) {
      await expect(readContents(backupBytes.subarray(0, length))).rejects.toThrow(BackupError);
    }
  });

  it('refuses a flipped bit that would change a row or a photo', async () => {
    let refusalCount = 0;
    // An odd step reaches every bit position.
    const step = 3;
    for (let index = 0; index < backupBytes.length; index += step) {
      const bytes = backupBytes.slice();
      bytes[index] ^= 1 << (index % 8);
      const result = await readContents(bytes).catch((error) => error);
      if (result instanceof BackupError) refusalCount += 1;
      else expect(result).toBe(expectedContents);
    }
    expect(refusalCount).toBeGreaterThan((backupBytes.length / step) * 0.8);
  });
});

describe('a backup that was unzipped and zipped again', () => {
  const metadata = strToU8('\0\x05\x16\x07');
  it.each([
    [
      'by Finder',
      {
        'Sauvegarde été/': new Uint8Array(),
        '__MACOSX/Sauvegarde été/._backup.json': metadata,
        [`__MACOSX/Sauvegarde été/${photoName.replace('/', '/._')}`]: metadata,
        'Sauvegarde été/.DS_Store': metadata,
        ...renameEntries((name) => `Sauvegarde été/${name}`),
      },
    ],
    ['by Explorer', { ...entries, 'photos/Thumbs.db': metadata }],
    ['by PowerShell', renameEntries((name) => `backup/${name}`.replaceAll('/', '\\'))],
    ['on one line', { ...entries, 'backup.json': strToU8(documentText.replaceAll('\n', '')) }],
    [
      'after a formatter indented it',
      { ...entries, 'backup.json': strToU8(JSON.stringify(JSON.parse(documentText), null, 2)) },
    ],
    [
      'after Notepad saved it',
      { ...entries, 'backup.json': strToU8(`\uFEFF${documentText.replaceAll('\n', '\r\n')}`) },
    ],
  ])('reads like the original: %s', async (_name, files) => {
    expect(await readContents(zipSync(files))).toBe(expectedContents);
  });

  const readFixture = (name) => readContents(readFileSync(`test/fixtures/backup/v1/${name}`));

  it('reads like the original: by Info-ZIP, in ZIP64 form', async () => {
    expect(await readFixture('zip64.zip')).toBe(await readFixture('backup.zip'));
  });

  it('reads like the original: by 7-Zip, with Deflate64', async () => {
    // The read replaces the codec for the whole process.
    onTestFinished(() =>
      configure({
        CompressionStreamFallback: RawDeflateStream,
        DecompressionStreamFallback: RawInflateStream,
      }),
    );
    expect(await readFixture('deflate64.zip')).toBe(await readFixture('backup.zip'));
  });

  it('stores no file under the name of an entry', async () => {
    const unreferencedPhoto = createPhotoBytes('Stray');
    const unreferencedNames = [
      '../../a.jpg',
      '/a.jpg',
      'photos/../a.jpg',
      `photos/${household.pet.id}.jpg`,
    ];
    const device = await launchDevice();
    const unreferencedEntries = Object.fromEntries(
      unreferencedNames.map((name) => [name, unreferencedPhoto]),
    );
    await restoreBytes(device, zipSync({ ...entries, ...unreferencedEntries }));
    expect(device.services.mediaStorage.files).toEqual(household.photoFiles);
  });
});

describe('limits', () => {
  const defaultLimits = { ...BACKUP_LIMITS };
  function setLimit(limitName, max) {
    onTestFinished(() => void Object.assign(BACKUP_LIMITS, defaultLimits));
    BACKUP_LIMITS[limitName] = max;
  }

  it.each([
    ['rows', '"tables":{"events":[', '{},', /Row 1 of “events” is invalid/],
    ['values beside the tables', '"padding":[', '{},', /4 MB of text outside/],
    ['objects in a row', '"tables":{"events":[{"a":[', '{},', /20 lists or objects/],
    ['a string in a row', '"tables":{"events":[{"a":"', 'abc', /500 kB in one record/],
  ])('stops reading early in 60 MB of %s', async (_name, prefix, item, expectedMessage) => {
    const header = `{"format":"pet-record-manager-backup","formatVersion":1,${prefix}`;
    const bytes = zipSync({ 'backup.json': Buffer.from(header + item.repeat(20e6)) }, { level: 0 });
    const file = createPickedFile('backup.zip', bytes);
    const readRange = vi.spyOn(file, 'readRange');
    await expect(openBackup(file)).rejects.toThrow(expectedMessage);
    expect(readRange.mock.calls.reduce((sum, [, count]) => sum + count, 0)).toBeLessThan(6e6);
  });

  const paddingNames = ['a.bin', 'b.bin', 'c.bin', 'd.bin', 'e.bin'];
  const paddedBytes = editDocument((_, files) => {
    for (const name of paddingNames) files[name] = new Uint8Array();
  });

  it.each([
    ['16 GB when unpacked', patchDirectory(paddedBytes, paddingNames, 24, 4e9)],
    ['200 MB of records', patchDirectory(backupBytes, ['backup.json'], 24, 210e6)],
    ['32 MB in one photo or document', patchDirectory(backupBytes, [photoName], 24, 34e6)],
  ])('refuses a declared size above %s', async (limitText, bytes) => {
    await expect(readContents(bytes)).rejects.toThrow(`The limit is ${limitText}.`);
  });

  it('refuses more entries than the limit, directories included', async () => {
    setLimit('entryCount', Object.keys(entries).length);
    expect(await readContents(backupBytes)).toBe(expectedContents);
    await expect(readContents(zipSync({ ...entries, empty: {} }))).rejects.toThrow('50,000 files');
  });

  it.each([
    ['fileCount', household.photos.length],
    ['fileBytes', entries[photoName].length],
    ['documentBytes', entries['backup.json'].length],
    ['unpackedBytes', Buffer.concat(Object.values(entries)).length],
  ])('writes exactly up to the %s that it reads', async (limitName, actualValue) => {
    const device = await launchDevice(household);

    setLimit(limitName, actualValue - 1);
    await expect(readContents(backupBytes)).rejects.toThrow(
      formatEnglishMessage(`backup.limits.${limitName}`),
    );
    await expect(device.store.dispatch(createBackup())).rejects.toThrow(
      formatEnglishMessage(`backup.limits.${limitName}`),
    );
    expect(device.services.files.sharedFiles).toEqual([]);

    setLimit(limitName, actualValue);
    expect(await readContents(await createBackupBytes(device))).toBe(expectedContents);
  });
});

import { type FileEntry, ZipReader } from '@zip.js/zip.js/lib/zip-core-custom.js';

import type { ProgressListener } from '../utilities/incremental-task';
import { READER_OPTIONS } from '../utilities/zip-options';
import { BackupError } from './errors';
import { assertWithinLimit } from './limits';
import { loadDeflate64Codec } from './load-deflate64';
import { type RandomAccessFile, RangeReader } from './range-reader';

// zip.js parses the archive. This module adds the limits and puts its errors in the user's words.

const COMPRESSION_METHODS = { store: 0, deflate: 8, deflate64: 9 };

function createFileReader({ byteCount, readRange }: RandomAccessFile): RangeReader {
  return new RangeReader({
    byteCount,
    readRange: (...range) =>
      readRange(...range).catch((cause: unknown) => {
        throw Object.assign(new BackupError('backup.errors.unreadable'), { cause });
      }),
  });
}

async function createDirectoryError(file: RandomAccessFile): Promise<Error> {
  if (file.byteCount === 0) return new BackupError('backup.errors.empty');
  const isZip = String.fromCharCode(...(await file.readRange(0, 2))) === 'PK';
  return new BackupError(isZip ? 'backup.errors.truncated' : 'backup.errors.notZip');
}

/** Checks the entry count and the declared unpacked size without reading any entry. */
export async function listZipEntries(
  file: RandomAccessFile,
  onEntry: () => Promise<void>,
): Promise<FileEntry[]> {
  const zipReader = new ZipReader(createFileReader(file), READER_OPTIONS);
  const entries: FileEntry[] = [];
  let entryCount = 0;
  let unpackedByteCount = 0;
  const generator = zipReader.getEntriesGenerator();
  for (;;) {
    const { done, value: entry } = await generator.next().catch(async (error: unknown) => {
      throw error instanceof BackupError ? error : await createDirectoryError(file);
    });
    if (done) break;
    assertWithinLimit('entryCount', (entryCount += 1));
    assertWithinLimit('unpackedBytes', (unpackedByteCount += entry.uncompressedSize));
    if (!entry.directory) entries.push(entry);
    await onEntry();
  }
  // Bytes of a photo near the cut of a truncated file can read as the end of an empty archive.
  if (entryCount === 0) throw await createDirectoryError(file);
  if (
    entries.some(({ compressionMethod }) => compressionMethod === COMPRESSION_METHODS.deflate64)
  ) {
    await loadDeflate64Codec();
  }
  return entries;
}

function throwEntryError(entry: FileEntry, error: unknown): never {
  if (error instanceof BackupError) throw error;
  if (entry.encrypted) throw new BackupError('backup.errors.password');
  if (!Object.values(COMPRESSION_METHODS).includes(entry.compressionMethod)) {
    throw new BackupError('backup.errors.compression');
  }
  throw new BackupError('backup.errors.corruptEntry', { name: entry.filename });
}

/** Rejects with a `BackupError` unless the size and CRC-32 are those of the directory. */
export async function readEntryBytes(
  entry: FileEntry,
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(entry.uncompressedSize);
  await visitEntryChunks(entry, (chunk, offset) => bytes.set(chunk, offset), onProgress);
  return bytes;
}

/** The streaming form of `readEntryBytes`. The chunks are unverified until the promise resolves. */
export async function visitEntryChunks(
  entry: FileEntry,
  visitChunk: (chunk: Uint8Array, offset: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  let offset = 0;
  const reportProgress = async (): Promise<void> =>
    onProgress?.(offset / (entry.uncompressedSize || 1));
  // zip.js awaits `onprogress` while it fills its pipeline of streams, before any chunk arrives here.
  const reader = entry.createReadable({ onprogress: reportProgress }).getReader();
  for (;;) {
    const { value } = await reader.read().catch((error: unknown) => throwEntryError(entry, error));
    if (!value) return;
    try {
      visitChunk(value, offset);
      offset += value.length;
      await reportProgress();
    } catch (error) {
      // An abandoned stream would keep its slot in zip.js's codec pool.
      await Promise.allSettled([reader.cancel(error)]);
      throw error;
    }
  }
}

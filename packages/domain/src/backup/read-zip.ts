import {
  ERR_UNSUPPORTED_COMPRESSION,
  type FileEntry,
  Reader,
  Uint8ArrayWriter,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import { BackupError, createCorruptionError, createUnknownFormatError } from './errors';
import { assertWithinLimit } from './limits';
import { CODEC_OPTIONS } from './zip-options';

// zip.js parses the archive. This module adds the limits and puts its errors in the user's words.

export interface RandomAccessFile {
  byteCount: number;
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
}

/** zip.js reads the central directory in one range, whose length a damaged file can overstate. */
const MAX_RANGE_BYTES = 32 * 1024 * 1024;

class RangeReader extends Reader<RandomAccessFile> {
  readonly #file: RandomAccessFile;

  constructor(file: RandomAccessFile) {
    super(file);
    this.#file = file;
    this.size = file.byteCount;
  }

  override readUint8Array(offset: number, byteCount: number): Promise<Uint8Array> {
    return this.#file
      .readRange(Math.min(offset, this.size), Math.min(byteCount, MAX_RANGE_BYTES))
      .catch((cause: unknown) => {
        const message = 'Couldn’t read this file. Copy it to this device, then choose it again.';
        throw new BackupError(message, { cause });
      });
  }
}

async function createDirectoryError(file: RandomAccessFile): Promise<BackupError> {
  if (file.byteCount === 0) return createCorruptionError('The file is empty.');
  return String.fromCharCode(...(await file.readRange(0, 2))) === 'PK'
    ? createCorruptionError(
        'The end of the file is missing or unreadable. Copy or download it again.',
      )
    : createUnknownFormatError('Choose the .zip file. If it was unzipped, zip its folder again.');
}

/** Checks the entry count and the declared unpacked size without reading any entry. */
export async function listZipEntries(file: RandomAccessFile): Promise<FileEntry[]> {
  const zipReader = new ZipReader(new RangeReader(file), {
    ...CODEC_OPTIONS,
    checkCrc32: true,
    // Some writers disagree with their own directory, whose size and CRC-32 are what is verified.
    checkLocalDirectory: false,
    // A name is only ever compared with expected names, never used as a path.
    filenameValidation: 'tolerant',
    // Some Windows programs separate directories with backslashes.
    normalizeFilename: (name) => name.replaceAll('\\', '/'),
  });
  const entries: FileEntry[] = [];
  let entryCount = 0;
  let unpackedByteCount = 0;
  try {
    for await (const entry of zipReader.getEntriesGenerator()) {
      entryCount += 1;
      unpackedByteCount += entry.uncompressedSize;
      assertWithinLimit('entryCount', entryCount);
      assertWithinLimit('unpackedBytes', unpackedByteCount);
      if (!entry.directory) entries.push(entry);
    }
  } catch (error) {
    throw error instanceof BackupError ? error : await createDirectoryError(file);
  }
  // Bytes of a photo near the cut of a truncated file can read as the end of an empty archive.
  if (entryCount === 0) throw await createDirectoryError(file);
  return entries;
}

function throwEntryError(entry: FileEntry, error: unknown): never {
  if (error instanceof BackupError) throw error;
  if (entry.encrypted) {
    throw new BackupError('This ZIP file has a password. Unzip it, then zip it again without one.');
  }
  if (error instanceof Error && error.message === ERR_UNSUPPORTED_COMPRESSION) {
    throw new BackupError(
      'This ZIP file uses compression that the app can’t read. Unzip it, then zip it again with the standard settings.',
    );
  }
  throw createCorruptionError(`“${entry.filename}” is corrupted.`);
}

/** Rejects with a `BackupError` unless the size and CRC-32 are those of the directory. */
export function readEntryBytes(entry: FileEntry): Promise<Uint8Array<ArrayBuffer>> {
  return entry
    .getData(new Uint8ArrayWriter())
    .catch((error: unknown) => throwEntryError(entry, error));
}

/** The streaming form of `readEntryBytes`. The chunks are unverified until the promise resolves. */
export async function visitEntryChunks(
  entry: FileEntry,
  visitChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const reader = entry.createReadable().getReader();
  for (;;) {
    const { value } = await reader.read().catch((error: unknown) => throwEntryError(entry, error));
    if (!value) return;
    try {
      await visitChunk(value);
    } catch (error) {
      // An abandoned stream would keep its slot in zip.js's codec pool.
      await Promise.allSettled([reader.cancel(error)]);
      throw error;
    }
  }
}

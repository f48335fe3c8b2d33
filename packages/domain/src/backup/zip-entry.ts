import crc32 from 'crc-32';
import { Inflate } from 'fflate';

import { BackupError, createDamageError } from './errors';
import { findDataOffset, type RandomAccessFile, type ZipEntry } from './zip-directory';

export const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const STORED_RANGE_BYTES = 1024 * 1024;
/** Deflate expands at most 1,032 times, which bounds the memory that a false size can cost. */
const DEFLATED_RANGE_BYTES = 32 * 1024;

/**
 * Passes the unpacked bytes to `onChunk` in order. They are unverified until the promise resolves:
 * it rejects with a `BackupError` unless their size and CRC-32 are those of the directory.
 */
export async function readZipEntry(
  file: RandomAccessFile,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array, chunkOffset: number) => Promise<void> | void,
): Promise<void> {
  if (entry.isEncrypted) {
    throw new BackupError('This ZIP file has a password. Unzip it, then zip it again without one.');
  }
  const isStored = entry.compressionMethod === STORED_METHOD;
  if (!isStored && entry.compressionMethod !== DEFLATE_METHOD) {
    throw new BackupError(
      'This ZIP file uses compression that the app can’t read. Unzip it, then zip it again with the standard settings.',
    );
  }
  const createError = (): BackupError => createDamageError(`“${entry.name}” is corrupted.`);
  const dataOffset = await findDataOffset(file, entry);
  if (dataOffset === null) throw createError();

  const chunks: Uint8Array[] = [];
  const inflater = isStored ? null : new Inflate((chunk) => chunks.push(chunk));
  const rangeByteCount = isStored ? STORED_RANGE_BYTES : DEFLATED_RANGE_BYTES;
  let unpackedByteCount = 0;
  let crc = 0;
  for (let offset = 0; offset < entry.packedByteCount; offset += rangeByteCount) {
    const remainder = entry.packedByteCount - offset;
    const bytes = await file.readRange(dataOffset + offset, Math.min(rangeByteCount, remainder));
    try {
      if (inflater) inflater.push(bytes, remainder <= rangeByteCount);
      else chunks.push(bytes);
    } catch {
      throw createError();
    }
    for (const chunk of chunks.splice(0)) {
      if (unpackedByteCount + chunk.length > entry.unpackedByteCount) throw createError();
      crc = crc32.buf(chunk, crc);
      await onChunk(chunk, unpackedByteCount);
      unpackedByteCount += chunk.length;
    }
  }
  if (unpackedByteCount !== entry.unpackedByteCount || crc !== entry.crc) throw createError();
}

import { strFromU8 } from 'fflate';

import { createDamageError, createForeignFileError } from './errors';
import { assertWithinLimit } from './limits';

// fflate either loads a whole archive or scans it for signatures, which a JPEG can contain. This
// module locates entries through the central directory instead. Offsets are those of PKWARE's
// APPNOTE.TXT, sections 4.3 and 4.5.3.

export interface RandomAccessFile {
  byteCount: number;
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
}

export interface ZipEntry {
  /** Only ever compared with expected names, never used as a path. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed, as `crc-32` computes it. */
  crc: number;
  unpackedByteCount: number;
  packedByteCount: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
const DIRECTORY_DAMAGE = 'Its list of files can’t be read.';

function hasRecord(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  const isInBounds = offset >= 0 && offset + record.byteCount <= view.byteLength;
  return isInBounds && view.getUint32(offset, true) === record.signature;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Clamps the range to the file, since a damaged offset can exceed what a platform can seek to. */
async function readView(file: RandomAccessFile, offset: number, length: number): Promise<DataView> {
  const bytes = await file.readRange(Math.min(offset, file.byteCount), length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** In a truncated file the signature can be a photo's: a real record ends the file or the directory. */
function isEndRecord(tail: DataView, offset: number, tailOffset: number): boolean {
  if (!hasRecord(tail, offset, END_RECORD)) return false;
  const commentEnd = offset + END_RECORD.byteCount + tail.getUint16(offset + 20, true);
  const directoryEnd = tail.getUint32(offset + 16, true) + tail.getUint32(offset + 12, true);
  return commentEnd === tail.byteLength || directoryEnd === tailOffset + offset;
}

async function locateDirectory(
  file: RandomAccessFile,
): Promise<{ entryCount: number; byteCount: number; offset: number }> {
  const tailLength = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTES;
  const tailOffset = Math.max(0, file.byteCount - tailLength);
  const tail = await readView(file, tailOffset, tailLength);
  let endOffset = tail.byteLength - END_RECORD.byteCount;
  while (endOffset >= 0 && !isEndRecord(tail, endOffset, tailOffset)) endOffset -= 1;
  if (endOffset < 0) {
    throw hasRecord(await readView(file, 0, LOCAL_HEADER.byteCount), 0, LOCAL_HEADER)
      ? createDamageError('The end of the file is missing. Copy or download it again.')
      : createForeignFileError('Choose the .zip file that the app made.');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      entryCount: tail.getUint16(endOffset + 10, true),
      byteCount: tail.getUint32(endOffset + 12, true),
      offset: tail.getUint32(endOffset + 16, true),
    };
  }
  const view = await readView(file, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD.byteCount);
  if (!hasRecord(view, 0, ZIP64_END_RECORD)) throw createDamageError(DIRECTORY_DAMAGE);
  return {
    entryCount: getUint64(view, 32),
    byteCount: getUint64(view, 40),
    offset: getUint64(view, 48),
  };
}

/** The values of the ZIP64 field among the extra fields from `offset` to `endOffset`. */
function listZip64Values(view: DataView, offset: number, endOffset: number): number[] {
  while (offset + 4 <= endOffset) {
    const byteCount = Math.min(view.getUint16(offset + 2, true), endOffset - offset - 4);
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      const length = Math.floor(byteCount / 8);
      return Array.from({ length }, (_, index) => getUint64(view, offset + 4 + index * 8));
    }
    offset += 4 + byteCount;
  }
  return [];
}

function parseEntry(view: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  if (!hasRecord(view, offset, DIRECTORY_HEADER)) throw createDamageError(DIRECTORY_DAMAGE);
  const nameOffset = offset + DIRECTORY_HEADER.byteCount;
  const nameLength = view.getUint16(offset + 28, true);
  const commentOffset = nameOffset + nameLength + view.getUint16(offset + 30, true);
  if (commentOffset > view.byteLength) throw createDamageError(DIRECTORY_DAMAGE);

  const zip64Values = listZip64Values(view, nameOffset + nameLength, commentOffset);
  function readNextValue(fieldOffset: number): number {
    const value = view.getUint32(offset + fieldOffset, true);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  }
  const name = strFromU8(
    new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength),
    true,
  );
  const entry = {
    // Some Windows programs separate directories with backslashes.
    name: name.replaceAll('\\', '/'),
    isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
    compressionMethod: view.getUint16(offset + 10, true),
    crc: view.getInt32(offset + 16, true),
    // In the order of the ZIP64 field's values.
    unpackedByteCount: readNextValue(24),
    packedByteCount: readNextValue(20),
    headerOffset: readNextValue(42),
  };
  return { entry, nextOffset: commentOffset + view.getUint16(offset + 32, true) };
}

/** Checks the entry count and the declared unpacked size without reading any entry. */
export async function listZipEntries(file: RandomAccessFile): Promise<ZipEntry[]> {
  if (file.byteCount === 0) throw createDamageError('The file is empty.');
  const directory = await locateDirectory(file);
  assertWithinLimit('entryCount', directory.entryCount);
  if (directory.byteCount > MAX_DIRECTORY_BYTES) throw createDamageError(DIRECTORY_DAMAGE);
  const view = await readView(file, directory.offset, directory.byteCount);
  let offset = 0;
  let unpackedByteCount = 0;
  return Array.from({ length: directory.entryCount }, () => {
    const { entry, nextOffset } = parseEntry(view, offset);
    offset = nextOffset;
    unpackedByteCount += entry.unpackedByteCount;
    assertWithinLimit('unpackedBytes', unpackedByteCount);
    return entry;
  });
}

/** The offset of the entry's packed bytes, or `null` if its header is damaged or they do not fit. */
export async function findDataOffset(
  file: RandomAccessFile,
  { headerOffset, packedByteCount }: ZipEntry,
): Promise<number | null> {
  const view = await readView(file, headerOffset, LOCAL_HEADER.byteCount);
  if (!hasRecord(view, 0, LOCAL_HEADER)) return null;
  const offset =
    headerOffset + LOCAL_HEADER.byteCount + view.getUint16(26, true) + view.getUint16(28, true);
  return offset + packedByteCount <= file.byteCount ? offset : null;
}

import type { FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';

import { hasJpegSignature } from '../media/file-signatures';
import { BackupError, createCorruptionError, createUnknownFormatError } from './errors';
import {
  DOCUMENT_ENTRY_NAME,
  formatPhotoEntryName,
  type ProgressListener,
  scaleProgress,
} from './format';
import { assertWithinLimit } from './limits';
import { type BackupDocument, parseDocument } from './parse-document';
import {
  listZipEntries,
  type RandomAccessFile,
  readEntryBytes,
  visitEntryChunks,
} from './read-zip';

/** A backup whose rows and photos have all been verified. */
export interface Backup extends Omit<BackupDocument, 'omittedPhotoIds'> {
  /** Each reads from the backup file again, so that no photo stays in memory. */
  photoFiles: { id: string; readBytes: () => Promise<Uint8Array<ArrayBuffer>> }[];
}

/** Zipping an unpacked backup again can put its files in a directory. */
function findDocumentEntry(entries: readonly FileEntry[]): FileEntry {
  const [entry, otherEntry] = entries.filter(({ filename }) =>
    `/${filename}`.endsWith(`/${DOCUMENT_ENTRY_NAME}`),
  );
  if (!entry) throw createUnknownFormatError(`It has no “${DOCUMENT_ENTRY_NAME}”.`);
  if (otherEntry) {
    throw new BackupError('This ZIP file holds several backups. Zip one of them on its own.');
  }
  return entry;
}

async function readDocumentText(entry: FileEntry, onProgress: ProgressListener): Promise<string> {
  assertWithinLimit('documentBytes', entry.uncompressedSize);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  let byteCount = 0;
  await visitEntryChunks(entry, (chunk) => {
    try {
      parts.push(decoder.decode(chunk, { stream: true }));
    } catch {
      throw createCorruptionError(`“${entry.filename}” isn’t UTF-8 text.`);
    }
    byteCount += chunk.length;
    return onProgress(byteCount / entry.uncompressedSize);
  });
  return parts.join('');
}

async function readPhoto(entry: FileEntry): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await readEntryBytes(entry);
  if (!hasJpegSignature(bytes)) {
    throw createCorruptionError(`“${entry.filename}” isn’t a JPEG image.`);
  }
  return bytes;
}

/** Verifies the whole file. Rejects with a `BackupError` if it is damaged, foreign or newer. */
export async function readBackup(
  file: RandomAccessFile,
  onProgress: ProgressListener,
): Promise<Backup> {
  const entries = await listZipEntries(file);
  const documentEntry = findDocumentEntry(entries);
  const documentFraction = Math.max(0.1, documentEntry.compressedSize / file.byteCount);
  const { createdAt, tables, omittedPhotoIds } = await parseDocument(
    await readDocumentText(documentEntry, scaleProgress(onProgress, 0, documentFraction / 2)),
    scaleProgress(onProgress, documentFraction / 2, documentFraction),
  );
  assertWithinLimit('photoCount', tables.photos.length);

  const namePrefix = documentEntry.filename.slice(0, -DOCUMENT_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.filename, entry]));
  const omittedIds = new Set(omittedPhotoIds);
  const photoFiles = tables.photos
    .filter(({ id }) => !omittedIds.has(id))
    .map(({ id }) => {
      const name = formatPhotoEntryName(id);
      const entry = entriesByName.get(namePrefix + name);
      if (!entry) throw createCorruptionError(`“${name}” is missing.`);
      assertWithinLimit('photoBytes', entry.uncompressedSize);
      return { id, readBytes: () => readPhoto(entry) };
    });

  const onPhotoProgress = scaleProgress(onProgress, documentFraction, 1);
  for (const [index, { readBytes }] of photoFiles.entries()) {
    await onPhotoProgress(index / photoFiles.length);
    await readBytes();
  }
  return { createdAt, tables, photoFiles };
}

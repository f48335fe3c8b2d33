import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import type { FileEntry } from '@zip.js/zip.js/lib/zip-core-custom.js';

import { detectMediaType } from '../media/file-signatures';
import { getMediaType } from '../tables/media-rows';
import { FILE_EXTENSIONS, type MediaType } from '../media/media-types';
import type { MessageFormatter } from '../messages/message-formatter';
import { isRevivedWithoutContent } from '../sync/blank-rows';
import { type Row, TABLE_NAMES, type TableName } from '../tables/tables';
import {
  type IncrementalTask,
  type ProgressListener,
  runWithProgress,
  scaleProgress,
  visitIncrementally,
} from '../utilities/incremental-task';
import { BackupError } from './errors';
import {
  type BackupTables,
  DOCUMENT_ENTRY_NAME,
  formatEntryName,
  listMediaRows,
  mapTables,
} from './format';
import { assertWithinLimit } from './limits';
import { type BackupDocument, createDocumentParser, type DocumentParser } from './parse-document';
import type { RandomAccessFile } from './range-reader';
import { listZipEntries, readEntryBytes, visitEntryChunks } from './read-zip';

interface BackupFile {
  id: string;
  /** Reads from the backup again, so that no file stays in memory. */
  readBytes: (onProgress?: ProgressListener) => Promise<Uint8Array<ArrayBuffer>>;
}

/** A backup whose rows and files have all been verified. Its only tombstones are of lookup items. */
export interface Backup extends Omit<BackupDocument, 'omittedFileIds' | 'omittedPhotoIds'> {
  files: BackupFile[];
}

/** Zipping an unpacked backup again can put its files in a directory. */
function findDocumentEntry(entries: readonly FileEntry[]): FileEntry {
  const [entry, otherEntry] = entries.filter(({ filename }) =>
    `/${filename}`.endsWith(`/${DOCUMENT_ENTRY_NAME}`),
  );
  if (!entry) throw new BackupError('backup.errors.missingDocument', { name: DOCUMENT_ENTRY_NAME });
  if (otherEntry) throw new BackupError('backup.errors.severalBackups');
  return entry;
}

async function readDocument(
  entry: FileEntry,
  parser: DocumentParser,
  onProgress: ProgressListener,
): Promise<BackupDocument> {
  assertWithinLimit('documentBytes', entry.uncompressedSize);
  const decoder = new TextDecoder('utf-8', { fatal: true });

  function decodeChunk(chunk: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw new BackupError('backup.errors.invalidEncoding', { name: entry.filename });
    }
  }

  await visitEntryChunks(entry, (chunk) => parser.appendText(decodeChunk(chunk)), onProgress);
  return parser.finishDocument();
}

async function readMediaFile(
  entry: FileEntry,
  mediaType: MediaType,
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await readEntryBytes(entry, onProgress);
  if (detectMediaType(bytes) === mediaType) return bytes;
  const extension = FILE_EXTENSIONS[mediaType];
  throw new BackupError('backup.errors.invalidFile', { name: entry.filename, extension });
}

/** A restore deletes nothing but lookup items, whatever the file holds. */
function* omitDeletedRows(tables: BackupTables): IncrementalTask<BackupTables> {
  const hasContent = (table: TableName, row: Row): boolean =>
    !row.deleted && !isRevivedWithoutContent(table, row);
  const petIds = new Set(tables.pets.filter((pet) => hasContent('pets', pet)).map((pet) => pet.id));
  const liveTables = mapTables((): Row[] => []);
  for (const table of TABLE_NAMES) {
    yield* visitIncrementally<Row>(tables[table], (row) => {
      const lacksPet = 'petId' in row && !petIds.has(row.petId);
      if (hasContent(table, row) && !lacksPet) liveTables[table].push(row);
    });
  }
  return { ...(liveTables as BackupTables), lookupItems: tables.lookupItems };
}

/** Verifies the whole file. Rejects with a `BackupError` if it is damaged, foreign or newer. */
export async function readBackup(
  file: RandomAccessFile,
  formatMessage: MessageFormatter,
  onProgress: ProgressListener,
): Promise<Backup> {
  await onProgress(0);
  const entries = await listZipEntries(file, () => onProgress(0));
  const documentEntry = findDocumentEntry(entries);
  const documentFraction = Math.max(0.1, documentEntry.compressedSize / file.byteCount);
  const { omittedFileIds, omittedPhotoIds, ...document } = await readDocument(
    documentEntry,
    createDocumentParser(formatMessage),
    scaleProgress(onProgress, 0, documentFraction),
  );
  const onFilesProgress = scaleProgress(onProgress, documentFraction, 1);
  const tables = await runWithProgress(omitDeletedRows(document.tables), () => onFilesProgress(0));
  const mediaRows = listMediaRows(tables);
  assertWithinLimit('fileCount', mediaRows.length);

  const namePrefix = documentEntry.filename.slice(0, -DOCUMENT_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.filename, entry]));
  const omittedIds = new Set([...omittedFileIds, ...omittedPhotoIds]);
  const files = mediaRows
    .filter(({ row }) => !omittedIds.has(row.id))
    .map((media): BackupFile => {
      const name = formatEntryName(media);
      const entry = entriesByName.get(namePrefix + name);
      if (!entry) throw new BackupError('backup.errors.missingEntry', { name });
      assertWithinLimit('fileBytes', entry.uncompressedSize);
      return {
        id: media.row.id,
        readBytes: (onFileProgress) => readMediaFile(entry, getMediaType(media), onFileProgress),
      };
    });

  for (const [index, { readBytes }] of files.entries()) {
    await readBytes((fraction) => onFilesProgress((index + fraction) / files.length));
  }
  return { ...document, tables, files };
}

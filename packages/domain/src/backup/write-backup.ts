import crc32 from 'crc-32';
import { strToU8, Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import type { Instant } from '../calendar/calendar-date';
import { TABLE_NAMES } from '../schemas/tables';
import {
  type BackupTables,
  DOCUMENT_ENTRY_NAME,
  FORMAT_NAME,
  FORMAT_VERSION,
  formatPhotoEntryName,
  hasJpegSignature,
  type ProgressListener,
  ROW_BATCH_SIZE,
  scaleProgress,
} from './format';
import { assertWithinLimit } from './limits';
import { countRows, type InvalidRow, validateTables } from './validate-tables';
import { STORED_METHOD } from './zip-entry';

/** For progress, the number of rows that take about as long as one photo. */
const ROWS_PER_PHOTO = 200;

export interface BackupSource {
  tables: BackupTables;
  createdAt: Instant;
  /** `null` if the file is not on this device. */
  readPhoto: (photoId: string) => Promise<Uint8Array<ArrayBuffer> | null>;
}

export interface BackupOmissions {
  omittedPhotoIds: string[];
  /** Stored rows that a restore would refuse. The file keeps them outside its tables. */
  invalidRows: InvalidRow[];
}

/** The JSON document in chunks, with one row on each line. */
function* serializeDocument(header: object, tables: BackupTables): Generator<string> {
  yield `${JSON.stringify(header).slice(0, -1)},"tables":{`;
  for (const [tableIndex, table] of TABLE_NAMES.entries()) {
    yield `${tableIndex === 0 ? '' : ','}\n"${table}":[`;
    const rows: readonly object[] = tables[table];
    for (let index = 0; index < rows.length; index += ROW_BATCH_SIZE) {
      const lines = rows.slice(index, index + ROW_BATCH_SIZE).map((row) => JSON.stringify(row));
      yield `${index === 0 ? '' : ','}\n${lines.join(',\n')}`;
    }
    yield '\n]';
  }
  yield '}}\n';
}

/** Streams the ZIP file to `writeChunk`, one photo at a time. Rejects with `BackupError` past a limit. */
export async function writeBackup(
  source: BackupSource,
  writeChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
  onProgress: ProgressListener,
): Promise<BackupOmissions> {
  const { createdAt, readPhoto } = source;
  assertWithinLimit('photoCount', source.tables.photos.length);
  const rowCount = countRows(source.tables);
  // Validating the rows and writing them each take this share of the progress.
  const rowShare = rowCount / (rowCount + source.tables.photos.length * ROWS_PER_PHOTO + 1) / 2;
  const omissions: BackupOmissions = { omittedPhotoIds: [], invalidRows: [] };
  const tables = await validateTables(
    source.tables,
    (invalidRow) => omissions.invalidRows.push(invalidRow),
    scaleProgress(onProgress, 0, rowShare),
  );

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeChunk(chunk);
  });

  let photoByteCount = 0;
  const onPhotoProgress = scaleProgress(onProgress, rowShare, 1 - rowShare);
  for (const [index, { id }] of tables.photos.entries()) {
    await onPhotoProgress(index / tables.photos.length);
    const bytes = await readPhoto(id);
    if (!bytes || !hasJpegSignature(bytes)) {
      omissions.omittedPhotoIds.push(id);
      continue;
    }
    photoByteCount += bytes.length;
    assertWithinLimit('photoBytes', bytes.length);
    assertWithinLimit('unpackedBytes', photoByteCount);
    // Unlike `ZipPassThrough`, a plain entry takes its checksum from the faster crc-32.
    const entry: ZipInputFile = {
      filename: formatPhotoEntryName(id),
      mtime: createdAt,
      compression: STORED_METHOD,
      size: bytes.length,
      crc: crc32.buf(bytes),
    };
    zip.add(entry);
    entry.ondata?.(null, bytes, true);
  }

  // The document is last, because it lists the photos that could not be read.
  const document = new ZipDeflate(DOCUMENT_ENTRY_NAME, { level: 1 });
  document.mtime = createdAt;
  zip.add(document);
  const header = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, createdAt, ...omissions };
  const onDocumentProgress = scaleProgress(onProgress, 1 - rowShare, 1);
  let chunkCount = 0;
  for (const text of serializeDocument(header, tables)) {
    document.push(strToU8(text));
    assertWithinLimit('documentBytes', document.size);
    assertWithinLimit('unpackedBytes', photoByteCount + document.size);
    chunkCount += 1;
    await onDocumentProgress(Math.min(1, (chunkCount * ROW_BATCH_SIZE) / rowCount));
  }
  document.push(new Uint8Array(), true);
  zip.end();
  return omissions;
}

import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

import type { Instant } from '../calendar/calendar-date';
import { hasJpegSignature } from '../media/file-signatures';
import { TABLE_NAMES } from '../tables/tables';
import { splitIntoBatches } from '../utilities/split-into-batches';
import {
  type BackupTables,
  DOCUMENT_ENTRY_NAME,
  FORMAT_NAME,
  FORMAT_VERSION,
  formatPhotoEntryName,
  type ProgressListener,
  ROW_BATCH_SIZE,
  scaleProgress,
} from './format';
import { assertWithinLimit } from './limits';
import { countRows, type InvalidRow, validateTables } from './validate-tables';
import { CODEC_OPTIONS } from './zip-options';

/** For progress, the number of rows that take about as long as one photo. */
const ROWS_PER_PHOTO = 200;

interface BackupSource {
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
function* serializeDocument(header: object, tables: BackupTables): Generator<string, void> {
  yield `${JSON.stringify(header).slice(0, -1)},"tables":{`;
  for (const [tableIndex, table] of TABLE_NAMES.entries()) {
    yield `${tableIndex === 0 ? '' : ','}\n"${table}":[`;
    const rows: readonly object[] = tables[table];
    for (const [index, batch] of splitIntoBatches(rows, ROW_BATCH_SIZE).entries()) {
      const lines = batch.map((row) => JSON.stringify(row));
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
  const rowFraction = rowCount / (rowCount + source.tables.photos.length * ROWS_PER_PHOTO + 1) / 2;
  const omissions: BackupOmissions = { omittedPhotoIds: [], invalidRows: [] };
  const tables = await validateTables(
    source.tables,
    (invalidRow) => omissions.invalidRows.push(invalidRow),
    scaleProgress(onProgress, 0, rowFraction),
  );

  const zipWriter = new ZipWriter(new WritableStream({ write: writeChunk }), {
    ...CODEC_OPTIONS,
    lastModDate: new Date(createdAt),
  });

  let photoByteCount = 0;
  const onPhotoProgress = scaleProgress(onProgress, rowFraction, 1 - rowFraction);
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
    await zipWriter.add(formatPhotoEntryName(id), new Uint8ArrayReader(bytes), { level: 0 });
  }

  // The document is last, because it lists the photos that could not be read.
  const header = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, createdAt, ...omissions };
  const texts = serializeDocument(header, tables);
  const onDocumentProgress = scaleProgress(onProgress, 1 - rowFraction, 1);
  let chunkCount = 0;
  let documentByteCount = 0;
  const document = new ReadableStream<Uint8Array>({
    async pull(controller) {
      const { done, value: text } = texts.next();
      if (done) return controller.close();
      const chunk = new TextEncoder().encode(text);
      chunkCount += 1;
      documentByteCount += chunk.length;
      assertWithinLimit('documentBytes', documentByteCount);
      assertWithinLimit('unpackedBytes', photoByteCount + documentByteCount);
      await onDocumentProgress(Math.min(1, (chunkCount * ROW_BATCH_SIZE) / rowCount));
      controller.enqueue(chunk);
    },
  });
  await zipWriter.add(DOCUMENT_ENTRY_NAME, document, { level: 1 });
  await zipWriter.close();
  return omissions;
}

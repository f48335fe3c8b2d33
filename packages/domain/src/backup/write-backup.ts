import { ZipWriter } from '@zip.js/zip.js/lib/zip-core-custom.js';

import type { Instant } from '../calendar/calendar-date';
import { detectMediaType } from '../media/file-signatures';
import { getMediaType } from '../tables/media-rows';
import type { FieldIssue } from '../schemas/issues';
import { type Row, TABLE_NAMES, type TableName } from '../tables/tables';
import { encodeTexts } from '../utilities/encode-texts';
import { type ProgressListener, scaleProgress } from '../utilities/incremental-task';
import { splitIntoBatches } from '../utilities/split-into-batches';
import { WRITER_OPTIONS } from '../utilities/zip-options';
import { createRowCollector, MISSING_PET_ISSUE } from './collect-rows';
import {
  type BackupScope,
  type BackupTables,
  countRows,
  DOCUMENT_ENTRY_NAME,
  FORMAT_NAME,
  FORMAT_VERSION,
  formatEntryName,
  listMediaRows,
} from './format';
import { assertWithinLimit } from './limits';
import { RangeReader } from './range-reader';

/** The number of rows that are processed between two progress reports. */
const ROW_BATCH_SIZE = 40;
/** For progress, the number of rows that take about as long as one file. */
const ROWS_PER_FILE = 200;

interface BackupSource {
  scope: BackupScope;
  tables: BackupTables;
  createdAt: Instant;
  /** `null` if the file is not on this device. */
  readFile: (id: string) => Promise<Uint8Array<ArrayBuffer> | null>;
}

export interface BackupOmissions {
  omittedFileIds: string[];
  /** Stored rows that a restore would refuse. The file keeps them in an entry of their own. */
  invalidRows: { table: TableName; issue: FieldIssue; row: Row }[];
}

async function validateTables(
  input: BackupTables,
  onProgress: ProgressListener,
): Promise<{ tables: BackupTables } & Pick<BackupOmissions, 'invalidRows'>> {
  const { tables, addRow } = createRowCollector();
  const invalidRows: BackupOmissions['invalidRows'] = [];
  for (const table of TABLE_NAMES) {
    const petIds = new Set(tables.pets.map(({ id }) => id));
    for (const batch of splitIntoBatches<Row>(input[table], ROW_BATCH_SIZE)) {
      await onProgress(countRows(tables) / countRows(input));
      for (const row of batch) {
        const lacksPet = 'petId' in row && !petIds.has(row.petId);
        const issue = lacksPet ? MISSING_PET_ISSUE : addRow(table, row);
        if (issue) invalidRows.push({ table, issue, row });
      }
    }
  }
  return { tables, invalidRows };
}

/** A JSON array in chunks, with one item on each line. */
function* serializeArray(items: readonly object[]): Generator<string, void> {
  yield '[';
  for (const [index, batch] of splitIntoBatches(items, ROW_BATCH_SIZE).entries()) {
    yield `${index === 0 ? '' : ','}\n${batch.map((item) => JSON.stringify(item)).join(',\n')}`;
  }
  yield '\n]';
}

function* serializeDocument(header: object, tables: BackupTables): Generator<string, void> {
  yield `${JSON.stringify(header).slice(0, -1)},"tables":{`;
  for (const [index, table] of TABLE_NAMES.entries()) {
    yield `${index === 0 ? '' : ','}\n"${table}":`;
    yield* serializeArray(tables[table]);
  }
  yield '}}\n';
}

/** Streams the ZIP file to `writeChunk`, one file at a time. Rejects with `BackupError` past a limit. */
export async function writeBackup(
  { scope, createdAt, readFile, tables: sourceTables }: BackupSource,
  writeChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
  onProgress: ProgressListener,
): Promise<BackupOmissions> {
  const fileCount = listMediaRows(sourceTables).length;
  assertWithinLimit('fileCount', fileCount);
  const rowCount = countRows(sourceTables);
  // Validating the rows and writing them each take this share of the progress.
  const rowFraction = rowCount / (rowCount + fileCount * ROWS_PER_FILE + 1) / 2;
  const onValidationProgress = scaleProgress(onProgress, 0, rowFraction);
  const { tables, invalidRows } = await validateTables(sourceTables, onValidationProgress);

  const zipWriter = new ZipWriter(new WritableStream({ write: writeChunk }), {
    ...WRITER_OPTIONS,
    lastModDate: new Date(createdAt),
  });
  let unpackedByteCount = 0;

  const omittedFileIds: string[] = [];
  const onFilesProgress = scaleProgress(onProgress, rowFraction, 1 - rowFraction);
  for (const [index, media] of listMediaRows(tables).entries()) {
    await onFilesProgress(index / fileCount);
    const bytes = await readFile(media.row.id);
    if (!bytes || detectMediaType(bytes) !== getMediaType(media)) {
      omittedFileIds.push(media.row.id);
      continue;
    }
    assertWithinLimit('fileBytes', bytes.length);
    assertWithinLimit('unpackedBytes', (unpackedByteCount += bytes.length));
    const reader = new RangeReader({
      byteCount: bytes.length,
      async readRange(offset, byteCount) {
        await onFilesProgress((index + offset / bytes.length) / fileCount);
        return bytes.slice(offset, offset + byteCount);
      },
    });
    await zipWriter.add(formatEntryName(media), reader, { level: 0 });
  }

  const onTextProgress = scaleProgress(onProgress, 1 - rowFraction, 1);
  let textCount = 0;
  let textByteCount = 0;
  function countTextChunk({ length }: Uint8Array, textFraction: number): Promise<void> {
    assertWithinLimit('documentBytes', (textByteCount += length));
    assertWithinLimit('unpackedBytes', (unpackedByteCount += length));
    return onTextProgress(Math.min(1, ((textCount += textFraction) * ROW_BATCH_SIZE) / rowCount));
  }

  if (invalidRows.length > 0) {
    await zipWriter.add(
      'invalid-rows.json',
      encodeTexts(serializeArray(invalidRows), countTextChunk),
    );
  }
  // The document is last, because it lists the files that could not be read.
  const identity = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION };
  const texts = serializeDocument({ ...identity, scope, createdAt, omittedFileIds }, tables);
  await zipWriter.add(DOCUMENT_ENTRY_NAME, encodeTexts(texts, countTextChunk));
  await zipWriter.close();
  return { omittedFileIds, invalidRows };
}

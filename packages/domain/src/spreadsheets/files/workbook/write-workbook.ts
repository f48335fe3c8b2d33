import { ZipWriter } from '@zip.js/zip.js/lib/zip-core-custom.js';

import { encodeTexts } from '../../../utilities/encode-texts';
import type { ProgressListener } from '../../../utilities/incremental-task';
import { WRITER_OPTIONS } from '../../../utilities/zip-options';
import type { OutputSheet } from '../sheet';
import { ROWS_PER_CHUNK, serializeSharedStrings, serializeSheet } from './write-cells';
import { getSheetPath, serializeStructure } from './write-parts';

function* addXmlDeclaration(texts: Iterable<string>): Generator<string, void> {
  yield '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
  yield* texts;
}

/** Streams an .xlsx file with typed cells, whose headers stay in view, to `writeChunk`. */
export async function writeWorkbook(
  sheets: readonly OutputSheet[],
  writeChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
  onProgress: ProgressListener,
): Promise<void> {
  // zip.js writes an entry of unknown size as ZIP64, which some spreadsheet programs refuse.
  const options = { ...WRITER_OPTIONS, zip64: false };
  const zipWriter = new ZipWriter(new WritableStream({ write: writeChunk }), options);
  const rowCount = sheets.reduce((count, { rows }) => count + rows.length + 1, 0);
  let textCount = 0;

  async function addEntry(path: string, texts: Iterable<string>): Promise<void> {
    const stream = encodeTexts(addXmlDeclaration(texts), (_chunk, textFraction) =>
      onProgress(Math.min(1, ((textCount += textFraction) * ROWS_PER_CHUNK) / rowCount)),
    );
    await zipWriter.add(path, stream);
  }

  for (const [path, xml] of Object.entries(serializeStructure(sheets.map(({ name }) => name)))) {
    await addEntry(path, [xml]);
  }
  const strings = new Map<string, number>();
  for (const [index, sheet] of sheets.entries()) {
    await addEntry(`xl/${getSheetPath(index)}`, serializeSheet(sheet, strings));
  }
  await addEntry('xl/sharedStrings.xml', serializeSharedStrings(strings));
  await zipWriter.close();
}

import { Unzip, type UnzipFile, UnzipInflate, Zip, ZipPassThrough } from 'fflate';

import { createMessage } from '../../messages/message';
import type { IncrementalTask } from '../../utilities/incremental-task';
import { InputError } from '../errors';

const MAX_UNPACKED_MEGABYTES = 100;
const MAX_CELL_COUNT = 5_000_000;
const PACKED_BYTES_PER_STEP = 2048;
/** Groups: column letters, row number. An empty cell's tag closes itself. */
const FILLED_CELL_PATTERN = /[<:]c [^<>]{0,80}?\br="([A-Z]{1,3})(\d+)"[^<>/]{0,80}>/g;
const MAX_CELL_TAG_LENGTH = 200;

/** An entry that tells each other format that is a ZIP file. */
const ENTRY_PATTERNS_BY_FORMAT = {
  ods: /^content\.xml$/,
  numbers: /^Index(\/Document\.iwa|\.zip)$/,
  xls: /^xl\/workbook\.bin$/,
  backup: /(^|\/)backup\.json$/,
};

function createFormatError(entryNames: readonly string[]): InputError {
  const formats = Object.keys(
    ENTRY_PATTERNS_BY_FORMAT,
  ) as (keyof typeof ENTRY_PATTERNS_BY_FORMAT)[];
  const format = formats.find((candidate) =>
    entryNames.some((name) => ENTRY_PATTERNS_BY_FORMAT[candidate].test(name)),
  );
  return new InputError(createMessage(`spreadsheets.file.${format ?? 'unknownFormat'}`));
}

/** The function takes each chunk of a sheet's XML, and returns by how many cells the sheet grew. */
function createExtentTracker(): (chunk: Uint8Array) => number {
  const decoder = new TextDecoder();
  let [text, lastLetters, rowCount, cellCount] = ['', '', 0, 0];
  return (chunk) => {
    text = text.slice(-MAX_CELL_TAG_LENGTH) + decoder.decode(chunk);
    for (const [, letters = '', rowNumber] of text.matchAll(FILLED_CELL_PATTERN)) {
      if (letters.padStart(3) > lastLetters.padStart(3)) lastLetters = letters;
      rowCount = Math.max(rowCount, Number(rowNumber));
    }
    const columnCount = [...lastLetters].reduce(
      (count, letter) => count * 26 + parseInt(letter, 36) - 9,
      0,
    );
    const addedCount = rowCount * columnCount - cellCount;
    cellCount += addedCount;
    return addedCount;
  };
}

function joinChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * The XML parts of a workbook as an archive without compression. read-excel-file would inflate
 * them without a limit and in a worker, which Hermes lacks. It also allocates every cell up to a
 * sheet's last row and column, so that extent is limited too.
 */
export function* unpackWorkbook(bytes: Uint8Array): IncrementalTask<Uint8Array<ArrayBuffer>> {
  const entryNames: string[] = [];
  const outputChunks: Uint8Array[] = [];
  const errors: Error[] = [];
  const zip = new Zip((_error, chunk) => outputChunks.push(chunk));
  let [byteCount, cellCount] = [0, 0];

  function copyEntry(entry: UnzipFile): void {
    entryNames.push(entry.name);
    if (!/^xl\/.*\.(xml|rels)$/.test(entry.name)) return;
    const copy = new ZipPassThrough(entry.name);
    const trackExtent = createExtentTracker();
    zip.add(copy);
    entry.ondata = (error, chunk, isFinal) => {
      if (error) return void errors.push(error);
      byteCount += chunk.length;
      cellCount += trackExtent(chunk);
      copy.push(chunk, isFinal);
    };
    entry.start();
  }

  const unzip = new Unzip(copyEntry);
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += PACKED_BYTES_PER_STEP) {
    yield offset / bytes.length;
    const endOffset = offset + PACKED_BYTES_PER_STEP;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    if (errors[0]) throw errors[0];
    if (byteCount > MAX_UNPACKED_MEGABYTES * 1024 ** 2) {
      const max = MAX_UNPACKED_MEGABYTES;
      throw new InputError(createMessage('spreadsheets.file.unpackedTooLarge', { max }));
    }
    if (cellCount > MAX_CELL_COUNT) {
      throw new InputError(
        createMessage('spreadsheets.file.tooManyCells', { max: MAX_CELL_COUNT }),
      );
    }
  }
  if (!entryNames.includes('xl/workbook.xml')) throw createFormatError(entryNames);
  zip.end();
  return joinChunks(outputChunks);
}

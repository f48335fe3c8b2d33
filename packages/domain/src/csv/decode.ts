import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import { detect } from 'chardet';

import { CsvInputError } from './errors';

const MAX_BYTE_COUNT = 20 * 1024 * 1024;
const BLOCK_BYTE_COUNT = 2048;
/** chardet ranks UTF-8 below Windows-1252 in English text with fewer than 4 non-ASCII characters. */
const BLOCK_REPEAT_COUNT = 4;

/** ZIP (.xlsx, .ods, .numbers) and OLE (.xls). */
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];
const DOCUMENT_SIGNATURES = ['%PDF', '{\\rt', '\x89PNG', '\xFF\xD8\xFF'];
const NOT_TEXT_MESSAGE =
  'This isn’t a CSV file. Save your spreadsheet as CSV UTF-8 and choose that file.';

export interface DecodedCsv {
  text: string;
  /** The WHATWG name of the detected or chosen encoding. */
  encoding: string;
  /** Whether the text has letters from a legacy encoding, which a related one would read otherwise. */
  isEncodingUncertain: boolean;
}

/** Throws `CsvInputError` above the size limit. Callable before the file is read into memory. */
export function assertCsvSize(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new CsvInputError('This file is larger than 20 MB. Split it into smaller files.');
  }
}

function isContinuationByte(byte = 0): boolean {
  return (byte & 0xc0) === 0x80;
}

/**
 * chardet makes dozens of passes over its input, so it gets the block around the first non-ASCII
 * byte. Its bounds split neither a UTF-16 code unit at the start nor a UTF-8 sequence at the end.
 */
function selectSample(bytes: Uint8Array): Uint8Array {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  const offset = Math.max(0, index - (index % 2) - BLOCK_BYTE_COUNT / 8);
  let endOffset = offset + BLOCK_BYTE_COUNT;
  for (let count = 0; count < 3 && isContinuationByte(bytes[endOffset]); count += 1) endOffset += 1;
  const block = bytes.subarray(offset, endOffset);
  const sample = new Uint8Array(block.length * BLOCK_REPEAT_COUNT);
  for (let count = 0; count < BLOCK_REPEAT_COUNT; count += 1)
    sample.set(block, count * block.length);
  return sample;
}

/** Throws `CsvInputError` for an oversized or binary file. A BOM overrides `chosenEncoding`. */
export function decodeCsv(bytes: Uint8Array, chosenEncoding?: string): DecodedCsv {
  assertCsvSize(bytes.length);
  const prefix = String.fromCharCode(...bytes.subarray(0, 4));
  if (WORKBOOK_SIGNATURES.includes(prefix)) {
    throw new CsvInputError(
      'This is an Excel, Numbers or ZIP file. Open it, save the sheet as CSV and choose that file.',
    );
  }
  const encoding = normalizeEncoding(chosenEncoding ?? detect(selectSample(bytes)) ?? '');
  if (!encoding || DOCUMENT_SIGNATURES.some((signature) => prefix.startsWith(signature))) {
    throw new CsvInputError(NOT_TEXT_MESSAGE);
  }
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0')) throw new CsvInputError(NOT_TEXT_MESSAGE);
  const isEncodingUncertain = !encoding.startsWith('utf-') && /[\x80-\uFFFF]/.test(text);
  return { text, encoding, isEncodingUncertain };
}

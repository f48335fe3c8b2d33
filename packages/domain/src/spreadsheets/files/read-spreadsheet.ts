import { hasImageSignature } from '../../media/file-signatures';
import { createMessage } from '../../messages/message';
import { type ProgressListener, runWithProgress } from '../../utilities/incremental-task';
import { InputError } from '../errors';
import { indexHeaderNames } from '../headers';
import type { Vocabulary } from '../vocabulary';
import type { Decoding } from './decode-text';
import type { Sheet } from './sheet';

const MAX_MEGABYTES = 20;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** The container of .xls files, and of .xlsx files that have a password. */
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
/** Rich text and PDF. */
const DOCUMENT_SIGNATURES = ['{\\rt', '%PDF'];
const BINARY_PATTERN = /^.{0,100}\0/;
/** A word or a number in ASCII, or a delimiter after the first line. */
const TABLE_PATTERN = /\w\w|[\r\n].*[,;\t|]/;
const DIRECTORY_ENTRY_BYTE_COUNT = 128;
/** In UTF-16LE. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].flatMap((letter) => [
  letter.charCodeAt(0),
  0,
]);

export interface Spreadsheet {
  /** Without the empty ones. */
  sheets: [Sheet, ...Sheet[]];
  /** `null` for a workbook. */
  decoding: Decoding | null;
}

interface ReadOptions {
  locale: string;
  vocabulary: Vocabulary;
  /** The WHATWG name of a CSV file's encoding, which is otherwise detected. */
  encoding?: string;
}

/** Throws `InputError` above the size limit. Callable before the file is read into memory. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_MEGABYTES * 1024 ** 2) {
    throw new InputError(createMessage('spreadsheets.file.tooLarge', { max: MAX_MEGABYTES }));
  }
}

function hasEncryptedStream(bytes: Uint8Array): boolean {
  for (let offset = 0; offset < bytes.length; offset += DIRECTORY_ENTRY_BYTE_COUNT) {
    if (ENCRYPTED_STREAM_NAME.every((byte, index) => bytes[offset + index] === byte)) return true;
  }
  return false;
}

function listNonEmptySheets(sheets: readonly Sheet[]): Spreadsheet['sheets'] {
  const [firstSheet = sheets.find(({ headers }) => headers.length > 0), ...otherSheets] =
    sheets.filter(({ rows }) => rows.length > 0);
  if (!firstSheet) throw new InputError(createMessage('spreadsheets.file.empty'));
  return [firstSheet, ...otherSheets];
}

/** Reads a CSV file or an .xlsx workbook. Rejects with an `InputError` for any other file. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  { locale, vocabulary, encoding }: ReadOptions,
  onProgress: ProgressListener,
): Promise<Spreadsheet> {
  assertFileSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === '') throw new InputError(createMessage('spreadsheets.file.empty'));
  if (DOCUMENT_SIGNATURES.includes(signature) || hasImageSignature(bytes)) {
    throw new InputError(createMessage('spreadsheets.file.unknownFormat'));
  }
  if (signature === COMPOUND_FILE_SIGNATURE) {
    const key = hasEncryptedStream(bytes) ? 'encrypted' : 'xls';
    throw new InputError(createMessage(`spreadsheets.file.${key}`));
  }

  await runWithProgress(indexHeaderNames(vocabulary), () => onProgress(0));
  if (signature === ZIP_SIGNATURE) {
    const { readWorkbook } = await import('../../zip-formats');
    const sheets = await readWorkbook(bytes, vocabulary, onProgress);
    return { sheets: listNonEmptySheets(sheets), decoding: null };
  }
  const { decodeText, readCsv } = await import('./csv-format');
  const { text, ...decoding } = await runWithProgress(decodeText(bytes, locale, encoding), () =>
    onProgress(0),
  );
  // A stray NUL byte makes a file pass for UTF-16, in which its text is no table.
  const hasStrayNull =
    decoding.isEncodingUncertain && !TABLE_PATTERN.test(text) && bytes.includes(0);
  if (hasStrayNull || BINARY_PATTERN.test(text)) {
    throw new InputError(createMessage('spreadsheets.file.nullCharacter'));
  }
  const sheet = await runWithProgress(readCsv(text, vocabulary), onProgress);
  return { sheets: listNonEmptySheets([sheet]), decoding };
}

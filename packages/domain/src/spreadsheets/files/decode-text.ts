import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import Encoding from 'encoding-japanese';

import { type IncrementalTask, mapIncrementally } from '../../utilities/incremental-task';
import { getCodePage } from './encodings';

const BYTES_PER_STEP = 16_384;
const MAX_CONTINUATION_BYTES = 3;
const ESCAPE_BYTE = 0x1b;
const SPACE_BYTE = 0x20;

const WHATWG_NAMES: Record<string, string> = { UTF16BE: 'utf-16be', UTF16LE: 'utf-16le' };

export interface Decoding {
  /** The WHATWG name of the encoding in which the file was read. */
  encoding: string;
  /** Whether some bytes are invalid, or the encoding is neither UTF-8 nor declared by the file. */
  isEncodingUncertain: boolean;
}

/** Consecutive views of `bytes` that split no UTF-8 sequence. */
function splitAtCharacters(bytes: Uint8Array): Uint8Array[] {
  const isContinuationByte = (byte = 0): boolean => byte >= 0x80 && byte < 0xc0;
  const chunks: Uint8Array[] = [];
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    end += BYTES_PER_STEP;
    const maxEnd = end + MAX_CONTINUATION_BYTES;
    while (end < maxEnd && isContinuationByte(bytes[end])) end += 1;
    chunks.push(bytes.subarray(start, end));
  }
  return chunks;
}

/** Text that is not Unicode is in the code page of `locale`. */
function* detectEncoding(chunks: readonly Uint8Array[], locale: string): IncrementalTask<string> {
  for (const chunk of chunks) {
    yield 0;
    // The library reserves ESC for ISO-2022-JP, although it is valid in UTF-8.
    const maskedChunk = chunk.map((byte) => (byte === ESCAPE_BYTE ? SPACE_BYTE : byte));
    const name = Encoding.detect(maskedChunk, ['UTF16BE', 'UTF16LE', 'UTF8']);
    if (name !== 'UTF8') return (name && WHATWG_NAMES[name]) || getCodePage(locale);
  }
  return 'utf-8';
}

/** A byte order mark overrides `chosenEncoding`. */
export function* decodeText(
  bytes: Uint8Array,
  locale: string,
  chosenEncoding?: string,
): IncrementalTask<Decoding & { text: string }> {
  const chunks = splitAtCharacters(bytes);
  const declaredEncoding = getBOMEncoding(bytes);
  const encoding = declaredEncoding ?? chosenEncoding ?? (yield* detectEncoding(chunks, locale));
  const decoder = new TextDecoder(encoding);
  const decodeChunk = (chunk: Uint8Array): string => decoder.decode(chunk, { stream: true });
  const parts = yield* mapIncrementally(chunks, decodeChunk, 1);
  const text = [...parts, decoder.decode()].join('');
  const isEncodingUncertain = encoding !== (declaredEncoding ?? 'utf-8') || text.includes('\uFFFD');
  return { text, encoding, isEncodingUncertain };
}

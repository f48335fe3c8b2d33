import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import Encoding from 'encoding-japanese';

import { type IncrementalTask, mapIncrementally } from '../../utilities/incremental-task';
import { splitBytes } from '../../utilities/split-bytes';
import { getCodePage } from './encodings';

const BYTES_PER_STEP = 32_768;

const WHATWG_NAMES: Record<string, string> = {
  UTF16BE: 'utf-16be',
  UTF16LE: 'utf-16le',
  UTF8: 'utf-8',
};

export interface Decoding {
  /** The WHATWG name of the encoding in which the file was read. */
  encoding: string;
  /** Whether some bytes are invalid, or the encoding is a legacy one, which no file declares. */
  isEncodingUncertain: boolean;
}

/** Text that is not Unicode is in the code page of `locale`. */
function detectEncoding(bytes: Uint8Array, locale: string): string {
  const name = Encoding.detect(bytes, ['UTF16BE', 'UTF16LE', 'UTF8']);
  return (name && WHATWG_NAMES[name]) || getCodePage(locale);
}

/** A byte order mark overrides `chosenEncoding`. */
export function* decodeText(
  bytes: Uint8Array,
  locale: string,
  chosenEncoding?: string,
): IncrementalTask<Decoding & { text: string }> {
  const encoding = getBOMEncoding(bytes) ?? chosenEncoding ?? detectEncoding(bytes, locale);
  const decoder = new TextDecoder(encoding);
  const decodeChunk = (chunk: Uint8Array): string => decoder.decode(chunk, { stream: true });
  const parts = yield* mapIncrementally(splitBytes(bytes, BYTES_PER_STEP), decodeChunk, 1);
  const text = [...parts, decoder.decode()].join('');
  const isEncodingUncertain = !encoding.startsWith('utf-') || text.includes('\uFFFD');
  return { text, encoding, isEncodingUncertain };
}

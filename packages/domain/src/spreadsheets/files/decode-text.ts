import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';

import { SIGNATURE_BYTE_COUNT } from '../../media/file-signatures';
import { type IncrementalTask, mapIncrementally } from '../../utilities/incremental-task';
import { splitBytes } from '../../utilities/split-bytes';
import { getCodePage } from './encodings';

const BYTES_PER_STEP = 32_768;

export interface Decoding {
  /** The WHATWG name of the encoding in which the file was read. */
  encoding: string;
  /** Whether some bytes are invalid, or the encoding is a legacy one, which no file declares. */
  isEncodingUncertain: boolean;
}

type DecodedText = Decoding & { text: string };

function* decodeInSteps(
  bytes: Uint8Array,
  encoding: string,
  options?: TextDecoderOptions,
): IncrementalTask<DecodedText> {
  const decoder = new TextDecoder(encoding, options);
  const decodeChunk = (chunk: Uint8Array): string => decoder.decode(chunk, { stream: true });
  const parts = yield* mapIncrementally(splitBytes(bytes, BYTES_PER_STEP), decodeChunk, 1);
  const text = [...parts, decoder.decode()].join('');
  const isEncodingUncertain = !encoding.startsWith('utf-') || text.includes('\uFFFD');
  return { text, encoding, isEncodingUncertain };
}

/** A byte order mark overrides `chosenEncoding`. Text that is not Unicode is in the code page of `locale`. */
export function* decodeText(
  bytes: Uint8Array,
  locale: string,
  chosenEncoding?: string,
): IncrementalTask<DecodedText> {
  // In UTF-16, one of the two bytes of a Latin letter or a delimiter is zero.
  const zeroIndex = bytes.subarray(0, SIGNATURE_BYTE_COUNT).indexOf(0);
  const utf16Encoding = ['utf-16be', 'utf-16le'][zeroIndex % 2];
  const encoding = getBOMEncoding(bytes) ?? chosenEncoding ?? utf16Encoding;
  if (encoding) return yield* decodeInSteps(bytes, encoding);
  try {
    return yield* decodeInSteps(bytes, 'utf-8', { fatal: true });
  } catch {
    return yield* decodeInSteps(bytes, getCodePage(locale));
  }
}

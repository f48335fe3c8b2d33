import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { chardet } from 'jschardet';

import { createMessage } from '../../messages/message';
import { InputError } from '../errors';
import { getCodePage } from './encodings';

const UNICODE_ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'];

/** The WHATWG names of the encodings that jschardet names otherwise. */
const WHATWG_NAMES: Partial<Record<string, string>> = {
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp874: 'windows-874',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
};

export interface Decoding {
  /** The WHATWG name of the detected or chosen encoding. */
  encoding: string;
  /** Whether some bytes are invalid, or are letters that a related legacy encoding reads otherwise. */
  isEncodingUncertain: boolean;
}

/** `undefined` for a binary file. */
function detectEncoding(bytes: Uint8Array, locale: string): string | undefined {
  const codePage = getCodePage(locale);
  const name = chardet
    .detect(bytes, {
      includeEncodings: [...UNICODE_ENCODINGS, codePage],
      noMatchEncoding: codePage,
      maxBytes: bytes.length,
    })
    .encoding?.toLowerCase();
  return name && (WHATWG_NAMES[name] ?? name);
}

/** Throws `InputError` for a binary file. A byte order mark overrides `chosenEncoding`. */
export function decodeText(
  bytes: Uint8Array,
  locale: string,
  chosenEncoding?: string,
): Decoding & { text: string } {
  const encoding = chosenEncoding ?? detectEncoding(bytes, locale);
  if (!encoding) throw new InputError(createMessage('spreadsheets.file.unknownFormat'));
  const text = legacyHookDecode(bytes, encoding);
  const isEncodingUncertain = (encoding.startsWith('utf-') ? /\uFFFD/ : /[\x80-\uFFFF]/).test(text);
  return { text, encoding, isEncodingUncertain };
}

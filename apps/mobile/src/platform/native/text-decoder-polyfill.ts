import { TextDecoder } from '@exodus/bytes/encoding-browser.js';

// Expo's `TextDecoder` reads only UTF-8, and jschardet needs the encodings that a browser has.
Object.assign(globalThis, { TextDecoder });

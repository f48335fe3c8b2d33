// The JavaScript polyfills of React Native's Core/setUpXHR.js and Expo's winter/runtime.native.ts.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { DOMException } from 'expo/src/winter/DOMException';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

Object.assign(globalThis, {
  AbortController,
  AbortSignal: installAbortSignalPatch(AbortSignal),
  // React Native's cannot be made from bytes, so only its existence can be relied on.
  Blob: class {},
  DOMException,
  TextDecoder,
  HermesInternal: {},
  navigator: { product: 'ReactNative' },
  process: { env: { NODE_ENV: 'production' } },
});

// V8 has these built-ins, which Hermes lacks on at least one platform.
for (const [object, names] of [
  [globalThis, ['Atomics', 'Iterator', 'SharedArrayBuffer', 'WebAssembly']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [ArrayBuffer.prototype, ['transfer']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
]) {
  for (const name of names) delete object[name];
}

// On iOS, Hermes formats with the digits and the calendar of the locale whatever these options say.
for (const name of ['DateTimeFormat', 'NumberFormat']) {
  Intl[name] = class extends Intl[name] {
    constructor(locale, { calendar, numberingSystem, ...options } = {}) {
      super(locale, options);
    }
  };
}

/**
 * Hermes has no workers, WebAssembly or `CompressionStream`. Every platform uses the JavaScript codec
 * of zip.js's `zip-core-native.js` entry point, so that the tests run the code that a phone runs.
 */
export const CODEC_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

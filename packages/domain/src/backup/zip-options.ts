import { configure } from '@zip.js/zip.js/lib/zip-core-native.js';

// Without a JIT, a chunk of the default size takes over 50 ms to compress or to parse.
configure({ chunkSize: 32 * 1024 });

/**
 * Hermes has no workers, WebAssembly or `CompressionStream`. Every platform uses the JavaScript codec
 * of zip.js's `zip-core-native.js` entry point, so that the tests run the code that a phone runs.
 */
export const CODEC_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

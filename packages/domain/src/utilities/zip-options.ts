import { configure, type ZipReaderConstructorOptions } from '@zip.js/zip.js/lib/zip-core-native.js';

// Without a JIT, a chunk of the default size takes over 50 ms to compress or to parse.
configure({ chunkSize: 16 * 1024 });

/**
 * Hermes has no workers, WebAssembly or `CompressionStream`. Every platform uses the JavaScript codec
 * of zip.js's `zip-core-native.js` entry point, so that the tests run the code that a phone runs.
 */
const CODEC_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

export const WRITER_OPTIONS = { ...CODEC_OPTIONS, level: 1 };

export const READER_OPTIONS: ZipReaderConstructorOptions = {
  ...CODEC_OPTIONS,
  checkCrc32: true,
  // Some writers disagree with their own directory, whose size and CRC-32 are what is verified.
  checkLocalDirectory: false,
  // A name is only ever compared with expected names, never used as a path.
  filenameValidation: 'tolerant',
  // Some Windows programs separate directories with backslashes.
  normalizeFilename: (name) => name.replaceAll('\\', '/'),
};

import { configure, type ZipReaderConstructorOptions } from '@zip.js/zip.js/lib/zip-core-custom.js';

import {
  CHUNK_BYTE_COUNT,
  COMPRESSION_LEVEL,
  RawDeflateStream,
  RawInflateStream,
} from './deflate-streams';

configure({
  chunkSize: CHUNK_BYTE_COUNT,
  CompressionStreamFallback: RawDeflateStream,
  DecompressionStreamFallback: RawInflateStream,
});

/**
 * Hermes has no workers, WebAssembly or `CompressionStream`. Every platform uses the JavaScript codec,
 * so that the tests run the code that a phone runs.
 */
const CODEC_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

export const WRITER_OPTIONS = { ...CODEC_OPTIONS, level: COMPRESSION_LEVEL };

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

import { Deflate, Inflate } from 'pako';

import { splitBytes } from './split-bytes';

// pako's codecs, as the stream classes that zip.js takes. Its own JavaScript codec builds a table at
// import, which takes over 50 ms without a JIT.

/** Without a JIT, a chunk of the default size takes over 50 ms to compress or to parse. */
export const CHUNK_BYTE_COUNT = 8192;
export const COMPRESSION_LEVEL = 1;
/** zlib encodes a block in one step. This level limits it to 2,048 symbols, an eighth of the default. */
const MEMORY_LEVEL = 5;
/** Text is up to 50 times as long as its compressed form. */
const COMPRESSED_BYTES_PER_STEP = 512;
/** zip.js fills its pipeline of streams, with a chunk in each, without a pause. */
const INFLATED_BYTES_PER_CHUNK = 4096;

type ByteTransformer = Transformer<Uint8Array, Uint8Array>;

const CHUNK_SPLITTER: ByteTransformer = {
  transform(chunk, controller) {
    for (const part of splitBytes(chunk, COMPRESSED_BYTES_PER_STEP)) controller.enqueue(part);
  },
};

function createTransformer(codec: Deflate | Inflate): ByteTransformer {
  function pushChunk(chunk: Uint8Array, isLast: boolean): void {
    if (!codec.push(chunk, isLast)) throw new Error(`zlib status ${codec.err}: ${codec.msg}`);
  }
  return {
    start(controller) {
      codec.onData = (chunk) => controller.enqueue(chunk);
    },
    transform: (chunk) => pushChunk(chunk, false),
    flush: () => pushChunk(new Uint8Array(), true),
  };
}

export class RawDeflateStream extends TransformStream<Uint8Array, Uint8Array> {
  constructor() {
    super(
      createTransformer(
        new Deflate({ raw: true, level: COMPRESSION_LEVEL, memLevel: MEMORY_LEVEL }),
      ),
    );
  }
}

export class RawInflateStream {
  readonly #splitter = new TransformStream(CHUNK_SPLITTER);
  readonly writable = this.#splitter.writable;
  readonly readable = this.#splitter.readable.pipeThrough(
    new TransformStream(
      createTransformer(new Inflate({ raw: true, chunkSize: INFLATED_BYTES_PER_CHUNK })),
    ),
  );
}

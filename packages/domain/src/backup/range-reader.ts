import { type CreateReadableOptions, Reader } from '@zip.js/zip.js/lib/zip-core-native.js';

export interface RandomAccessFile {
  byteCount: number;
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
}

/** zip.js reads the central directory in one range, whose length a damaged file can overstate. */
const MAX_RANGE_BYTES = 32 * 1024 * 1024;
/** Text is up to 50 times as long as its compressed form. */
const COMPRESSED_BYTES_PER_STEP = 1024;

export class RangeReader extends Reader<RandomAccessFile> {
  /**
   * zip.js inflates 1 MB ahead of its consumer, and pauses only when its input does. While this is
   * set, a stream reads small chunks, and awaits it before each.
   */
  beforeRead?: () => Promise<void>;
  readonly #file: RandomAccessFile;

  constructor(file: RandomAccessFile) {
    super(file);
    this.#file = file;
    this.size = file.byteCount;
  }

  override createReadable(options?: CreateReadableOptions): ReadableStream<Uint8Array> {
    const chunkSize = this.beforeRead && COMPRESSED_BYTES_PER_STEP;
    return super.createReadable({ ...options, chunkSize });
  }

  override async readUint8Array(offset: number, byteCount: number): Promise<Uint8Array> {
    await this.beforeRead?.();
    return this.#file.readRange(Math.min(offset, this.size), Math.min(byteCount, MAX_RANGE_BYTES));
  }
}

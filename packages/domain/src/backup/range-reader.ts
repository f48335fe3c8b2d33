import { Reader } from '@zip.js/zip.js/lib/zip-core-custom.js';

export interface RandomAccessFile {
  byteCount: number;
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
}

/** zip.js reads the central directory in one range, whose length a damaged file can overstate. */
const MAX_RANGE_BYTES = 32 * 1024 * 1024;

export class RangeReader extends Reader<RandomAccessFile> {
  readonly #file: RandomAccessFile;

  constructor(file: RandomAccessFile) {
    super(file);
    this.#file = file;
    this.size = file.byteCount;
  }

  override readUint8Array(offset: number, byteCount: number): Promise<Uint8Array> {
    return this.#file.readRange(Math.min(offset, this.size), Math.min(byteCount, MAX_RANGE_BYTES));
  }
}

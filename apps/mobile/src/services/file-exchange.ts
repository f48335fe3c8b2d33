export interface PickedFile {
  name: string;
  byteCount: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
  /** Frees the temporary copy. The file cannot be read afterwards. */
  releaseCopy: () => void;
}

export interface OutputFile {
  /** With its extension, and without a path separator. */
  name: string;
  mimeType: string;
}

/** Appends to the output file. Text is encoded as UTF-8. */
type WriteChunk = (chunk: Uint8Array<ArrayBuffer> | string) => void;

/** Moves files in and out of the app without holding one in the JavaScript heap. */
export interface FileExchange {
  /**
   * Resolves to `null` if the user cancels. Offers files of every type, since document providers
   * disagree on MIME types and callers validate the content.
   */
  pickFile: () => Promise<PickedFile | null>;
  /**
   * Hands the chunks that `writeContent` writes to the share sheet, or downloads them in a browser.
   * If `writeContent` fails, nothing is handed over. No platform reports where the file went.
   */
  shareFile: (
    file: OutputFile,
    writeContent: (writeChunk: WriteChunk) => Promise<void> | void,
  ) => Promise<void>;
}

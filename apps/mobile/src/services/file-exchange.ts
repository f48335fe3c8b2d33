import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';

/** An Android app can read a shared file after the share sheet has closed. */
export const CACHED_FILE_RETENTION_MS = MS_PER_DAY;

export interface PickedFile {
  name: string;
  uri: string;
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

export type WriteContent = (writeChunk: WriteChunk) => Promise<void> | void;

/** No installed app opens the file's type, or the browser blocked the new tab. */
export class ViewerUnavailableError extends Error {}

/**
 * Moves files in and out of the app without holding one in the JavaScript heap. If `writeContent`
 * fails, nothing is handed over.
 */
export interface FileExchange {
  /**
   * Resolves to `null` if the user cancels. Offers files of every type, since document providers
   * disagree on MIME types and callers validate the content.
   */
  pickFile: () => Promise<PickedFile | null>;
  /** Like `pickFile`, for any number of PDFs and images. The platform can decode a HEIC result. */
  pickDocuments: () => Promise<PickedFile[]>;
  /**
   * Hands the content to the share sheet, or downloads it in a browser. It also resolves if the user
   * cancels: no platform reports where the file went.
   */
  shareFile: (file: OutputFile, writeContent: WriteContent) => Promise<void>;
  /**
   * Saves the content in a directory that the user picks, and replaces no file there. Resolves to
   * `false` if the user cancels. Absent in a browser.
   */
  saveFile?: (file: OutputFile, writeContent: WriteContent) => Promise<boolean>;
  /** Shows the content in the platform's viewer. Must be called within the user's gesture. */
  viewFile: (file: OutputFile, writeContent: WriteContent) => Promise<void>;
  /** Removes the copies that were handed to other apps at least `minAgeMs` ago. Absent in a browser. */
  removeCachedFiles?: (minAgeMs: number) => void;
}

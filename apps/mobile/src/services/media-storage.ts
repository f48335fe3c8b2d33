/** Only an image has a thumbnail. */
export type FileVariant = 'full' | 'thumbnail';

export interface FileHandle {
  /** Displayable until `releaseUri` is called. Never stored: it changes between launches. */
  uri: string;
  releaseUri: () => void;
}

/** The source of `importImage` is no image, is damaged, or has a format that the platform lacks. */
export class UnreadableImageError extends Error {}

/** Permanent storage of JPEG and PDF files, addressed by the id of their row. */
export interface MediaStorage {
  /** Re-encodes a picked image and stores it with a thumbnail. A failure leaves nothing behind. */
  importImage: (id: string, sourceUri: string) => Promise<void>;
  /** Stores `bytes` unchanged. */
  writeBytes: (id: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** The full-size file, or `null` if it is not on this device. */
  readBytes: (id: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  /** `null` if the file is not on this device. */
  openFile: (id: string, variant: FileVariant) => Promise<FileHandle | null>;
  listIds: () => Promise<string[]>;
  /** Removes every variant. Succeeds if the file is absent. */
  removeFile: (id: string) => Promise<void>;
}

export async function hasFile(mediaStorage: MediaStorage, id: string): Promise<boolean> {
  const handle = await mediaStorage.openFile(id, 'full');
  handle?.releaseUri();
  return handle !== null;
}

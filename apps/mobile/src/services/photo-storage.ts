export type PhotoSize = 'full' | 'thumbnail';

export interface PhotoHandle {
  /** Displayable until `releaseUri` is called. Never stored: it changes between launches. */
  uri: string;
  releaseUri: () => void;
}

/** The source of `importImage` is no image, is damaged, or has a format that the platform lacks. */
export class UnreadableImageError extends Error {}

/** Permanent storage of JPEG files, addressed by the id of the photo row. */
export interface PhotoStorage {
  /** Re-encodes a picked image and stores it with a thumbnail. A failure leaves nothing behind. */
  importImage: (photoId: string, sourceUri: string) => Promise<void>;
  /** Stores `jpegBytes` unchanged, as received from the server or a backup. */
  writeBytes: (photoId: string, jpegBytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** The full-size file, or `null` if it is not on this device. */
  readBytes: (photoId: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  /** `null` if the photo is not on this device. */
  openPhoto: (photoId: string, size: PhotoSize) => Promise<PhotoHandle | null>;
  listIds: () => Promise<string[]>;
  removePhoto: (photoId: string) => Promise<void>;
}

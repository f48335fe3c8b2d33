import pLimit from 'p-limit';

import {
  type PhotoHandle,
  type PhotoSize,
  type PhotoStorage,
  UnreadableImageError,
} from '../../services/photo-storage';

export const JPEG_QUALITY = 0.82;
const MAX_LONG_SIDE = 2048;
/** Thumbnails are shown cropped to a square, so the short side determines their sharpness. */
const MAX_SHORT_SIDES = { full: MAX_LONG_SIDE, thumbnail: 400 };

interface Dimensions {
  width: number;
  height: number;
}

/** Upright pixels without metadata. */
export interface DecodedImage extends Dimensions {
  /** Stores the image as a JPEG file, scaled to `dimensions`. */
  writeFile: (photoId: string, size: PhotoSize, dimensions: Dimensions) => Promise<void>;
  releaseBitmap?: () => void;
}

/** A platform's files and image codec. No write may expose a partial file. */
interface PhotoBackend extends Pick<
  PhotoStorage,
  'writeBytes' | 'readBytes' | 'openPhoto' | 'listIds'
> {
  decodeImage: (uri: string) => Promise<DecodedImage>;
  /** Succeeds if the file is absent. */
  removeFile: (photoId: string, size: PhotoSize) => Promise<void> | void;
}

function fitDimensions({ width, height }: Dimensions, size: PhotoSize): Dimensions {
  const scale = Math.min(
    1,
    MAX_LONG_SIDE / Math.max(width, height),
    MAX_SHORT_SIDES[size] / Math.min(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A photo exists when its full-size file does. A missing thumbnail is made when first opened. */
export function composePhotoStorage(backend: PhotoBackend): PhotoStorage {
  // Orders writes and removals, and bounds memory: one decoded camera image can take 200 MB.
  const enqueueOperation = pLimit(1);

  async function writeSizes(photoId: string, uri: string, sizes: PhotoSize[]): Promise<void> {
    const image = await backend.decodeImage(uri).catch((cause: unknown) => {
      throw new UnreadableImageError(`Decoding the image of photo ${photoId} failed`, { cause });
    });
    try {
      for (const size of sizes) await image.writeFile(photoId, size, fitDimensions(image, size));
    } finally {
      image.releaseBitmap?.();
    }
  }

  async function removeFiles(photoId: string): Promise<void> {
    await backend.removeFile(photoId, 'thumbnail');
    await backend.removeFile(photoId, 'full');
  }

  async function createThumbnail(photoId: string): Promise<PhotoHandle | null> {
    const fullSizeHandle = await backend.openPhoto(photoId, 'full');
    if (!fullSizeHandle) return null;
    try {
      await writeSizes(photoId, fullSizeHandle.uri, ['thumbnail']);
    } catch (error) {
      // The album stays viewable on a full disk.
      console.warn(`Creating the thumbnail of photo ${photoId} failed`, error);
      return fullSizeHandle;
    }
    fullSizeHandle.releaseUri();
    return backend.openPhoto(photoId, 'thumbnail');
  }

  return {
    importImage: (photoId, sourceUri) =>
      enqueueOperation(async () => {
        try {
          await writeSizes(photoId, sourceUri, ['thumbnail', 'full']);
        } catch (error) {
          await backend.removeFile(photoId, 'thumbnail');
          throw error;
        }
      }),
    writeBytes: (photoId, jpegBytes) =>
      enqueueOperation(async () => {
        await backend.removeFile(photoId, 'thumbnail');
        await backend.writeBytes(photoId, jpegBytes);
      }),
    async openPhoto(photoId, size) {
      const handle = await backend.openPhoto(photoId, size);
      if (handle || size === 'full') return handle;
      return enqueueOperation(
        async () => (await backend.openPhoto(photoId, size)) ?? createThumbnail(photoId),
      );
    },
    readBytes: backend.readBytes,
    listIds: backend.listIds,
    removePhoto: (photoId) => enqueueOperation(removeFiles, photoId),
  };
}

import pLimit from 'p-limit';

import {
  type FileHandle,
  type FileVariant,
  type MediaStorage,
  UnreadableImageError,
} from '../../services/media-storage';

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
  writeFile: (id: string, variant: FileVariant, dimensions: Dimensions) => Promise<void>;
  releaseBitmap?: () => void;
}

/** A platform's files and image codec. No write may expose a partial file. */
interface MediaBackend extends Pick<
  MediaStorage,
  'writeBytes' | 'readBytes' | 'openFile' | 'listIds'
> {
  decodeImage: (uri: string) => Promise<DecodedImage>;
  /** Succeeds if the file is absent. */
  removeVariant: (id: string, variant: FileVariant) => Promise<void> | void;
}

function fitDimensions({ width, height }: Dimensions, variant: FileVariant): Dimensions {
  const scale = Math.min(
    1,
    MAX_LONG_SIDE / Math.max(width, height),
    MAX_SHORT_SIDES[variant] / Math.min(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A file exists when its full variant does. A missing thumbnail is made when first opened. */
export function composeMediaStorage(backend: MediaBackend): MediaStorage {
  // Orders writes and removals, and bounds memory: one decoded camera image can take 200 MB.
  const enqueueOperation = pLimit(1);

  async function writeVariants(id: string, uri: string, variants: FileVariant[]): Promise<void> {
    const image = await backend.decodeImage(uri).catch((cause: unknown) => {
      throw new UnreadableImageError(`Decoding the image of file ${id} failed`, { cause });
    });
    try {
      for (const variant of variants)
        await image.writeFile(id, variant, fitDimensions(image, variant));
    } finally {
      image.releaseBitmap?.();
    }
  }

  async function removeVariants(id: string): Promise<void> {
    await backend.removeVariant(id, 'thumbnail');
    await backend.removeVariant(id, 'full');
  }

  async function createThumbnail(id: string): Promise<FileHandle | null> {
    const fullSizeHandle = await backend.openFile(id, 'full');
    if (!fullSizeHandle) return null;
    try {
      await writeVariants(id, fullSizeHandle.uri, ['thumbnail']);
    } catch (error) {
      // The album stays viewable on a full disk.
      console.warn(`Creating the thumbnail of file ${id} failed`, error);
      return fullSizeHandle;
    }
    fullSizeHandle.releaseUri();
    return backend.openFile(id, 'thumbnail');
  }

  return {
    importImage: (id, sourceUri) =>
      enqueueOperation(async () => {
        try {
          // In this order, a thumbnail never exists without the file that `listIds` reports.
          await writeVariants(id, sourceUri, ['full', 'thumbnail']);
        } catch (error) {
          await removeVariants(id);
          throw error;
        }
      }),
    writeBytes: (id, bytes) =>
      enqueueOperation(async () => {
        await backend.removeVariant(id, 'thumbnail');
        await backend.writeBytes(id, bytes);
      }),
    async openFile(id, variant) {
      const handle = await backend.openFile(id, variant);
      if (handle || variant === 'full') return handle;
      return enqueueOperation(
        async () => (await backend.openFile(id, variant)) ?? createThumbnail(id),
      );
    },
    readBytes: backend.readBytes,
    listIds: backend.listIds,
    removeFile: (id) => enqueueOperation(removeVariants, id),
  };
}

import { PHOTO_CONTENT_TYPE } from '@pet-records/domain/api/media';
import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoSize, PhotoStorage } from '../../services/photo-storage';
import { composePhotoStorage, JPEG_QUALITY } from '../common/photo-storage';

/** The element applies the EXIF orientation to its dimensions and pixels. */
function loadImage(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`Loading the image at ${uri} failed`));
    image.src = uri;
  });
}

function encodeJpeg(image: HTMLImageElement, width: number, height: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width} × ${height} pixels`);
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: PHOTO_CONTENT_TYPE, quality: JPEG_QUALITY });
}

export function createPhotoStorage(): PhotoStorage {
  // Separate from the records' database, all of which is read at launch.
  const objectStore = createStore('pet-record-photos', 'files');

  function readBlob(photoId: string, size: PhotoSize): Promise<Blob | undefined> {
    return get<Blob>([size, photoId], objectStore);
  }

  function writeBlob(photoId: string, size: PhotoSize, blob: Blob): Promise<void> {
    return set([size, photoId], blob, objectStore);
  }

  return composePhotoStorage({
    async decodeImage(uri) {
      const image = await loadImage(uri);
      return {
        width: image.naturalWidth,
        height: image.naturalHeight,
        writeFile: async (photoId, size, { width, height }) =>
          writeBlob(photoId, size, await encodeJpeg(image, width, height)),
      };
    },
    writeBytes: (photoId, jpegBytes) =>
      writeBlob(photoId, 'full', new Blob([jpegBytes], { type: PHOTO_CONTENT_TYPE })),
    async readBytes(photoId) {
      const blob = await readBlob(photoId, 'full');
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async openPhoto(photoId, size) {
      const blob = await readBlob(photoId, size);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, releaseUri: () => URL.revokeObjectURL(uri) };
    },
    async listIds() {
      const fileKeys = await keys<[PhotoSize, string]>(objectStore);
      return fileKeys.filter(([size]) => size === 'full').map(([, photoId]) => photoId);
    },
    removeFile: (photoId, size) => del([size, photoId], objectStore),
  });
}

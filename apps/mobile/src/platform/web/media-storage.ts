import { detectMediaType } from '@pet-records/domain/media/file-signatures';
import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileVariant, MediaStorage } from '../../services/media-storage';
import { composeMediaStorage, JPEG_QUALITY } from '../common/media-storage';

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
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export function createMediaStorage(): MediaStorage {
  // Separate from the records' database, all of which is read at launch.
  const objectStore = createStore('pet-record-photos', 'files');

  function readBlob(id: string, variant: FileVariant): Promise<Blob | undefined> {
    return get<Blob>([variant, id], objectStore);
  }

  function writeBlob(id: string, variant: FileVariant, blob: Blob): Promise<void> {
    return set([variant, id], blob, objectStore);
  }

  return composeMediaStorage({
    async decodeImage(uri) {
      const image = await loadImage(uri);
      return {
        width: image.naturalWidth,
        height: image.naturalHeight,
        writeFile: async (id, variant, { width, height }) =>
          writeBlob(id, variant, await encodeJpeg(image, width, height)),
      };
    },
    writeBytes: (id, bytes) =>
      writeBlob(id, 'full', new Blob([bytes], { type: detectMediaType(bytes) ?? 'image/jpeg' })),
    async readBytes(id) {
      const blob = await readBlob(id, 'full');
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async openFile(id, variant) {
      const blob = await readBlob(id, variant);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, releaseUri: () => URL.revokeObjectURL(uri) };
    },
    async listIds() {
      const fileKeys = await keys<[FileVariant, string]>(objectStore);
      return fileKeys.filter(([variant]) => variant === 'full').map(([, id]) => id);
    },
    removeVariant: (id, variant) => del([variant, id], objectStore),
  });
}

import type { PhotoStorage } from '../../apps/mobile/src/services/photo-storage';

export interface MemoryPhotoStorage extends PhotoStorage {
  files: Map<string, Uint8Array<ArrayBuffer>>;
}

function toDataUri(bytes: Uint8Array): string {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}

/** Keeps images as they are: it neither re-encodes them nor makes thumbnails. */
export function createMemoryPhotoStorage(): MemoryPhotoStorage {
  const files: MemoryPhotoStorage['files'] = new Map();
  return {
    files,
    async importImage(photoId, sourceUri) {
      const response = await fetch(sourceUri);
      files.set(photoId, new Uint8Array(await response.arrayBuffer()));
    },
    writeBytes(photoId, jpegBytes) {
      files.set(photoId, jpegBytes);
      return Promise.resolve();
    },
    readBytes: (photoId) => Promise.resolve(files.get(photoId) ?? null),
    open(photoId) {
      const bytes = files.get(photoId);
      return Promise.resolve(bytes ? { uri: toDataUri(bytes), release: () => undefined } : null);
    },
    listIds: () => Promise.resolve([...files.keys()]),
    remove(photoId) {
      files.delete(photoId);
      return Promise.resolve();
    },
  };
}

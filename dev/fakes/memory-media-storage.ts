import type { MediaStorage } from '../../apps/mobile/src/services/media-storage';

interface MemoryMediaStorage extends MediaStorage {
  files: Map<string, Uint8Array<ArrayBuffer>>;
}

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

export function toDataUri(bytes: Uint8Array): string {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return DATA_URI_PREFIX + btoa(binaryText);
}

/** Decodes the fake picker's data URIs without `fetch`, which the native Jest presets lack. */
async function readUri(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  if (!uri.startsWith(DATA_URI_PREFIX)) {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  }
  const binaryText = atob(uri.slice(DATA_URI_PREFIX.length));
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

/** Keeps images as they are: it neither re-encodes them nor makes thumbnails. */
export function createMemoryMediaStorage(): MemoryMediaStorage {
  const files: MemoryMediaStorage['files'] = new Map();
  return {
    files,
    async importImage(id, sourceUri) {
      files.set(id, await readUri(sourceUri));
    },
    writeBytes(id, bytes) {
      files.set(id, bytes);
      return Promise.resolve();
    },
    readBytes: (id) => Promise.resolve(files.get(id) ?? null),
    openFile(id) {
      const bytes = files.get(id);
      return Promise.resolve(bytes ? { uri: toDataUri(bytes), releaseUri: () => undefined } : null);
    },
    listIds: () => Promise.resolve([...files.keys()]),
    removeFile(id) {
      files.delete(id);
      return Promise.resolve();
    },
  };
}

import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '../../services/file-exchange';

/** A browser can ask the user before it resolves a download's URL. */
const DOWNLOAD_URL_LIFETIME_MS = 5 * 60_000;

export function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export function createFileExchange(): FileExchange {
  return {
    async pickFile() {
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      const file = asset?.file;
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readRange: async (offset, byteCount) =>
          new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
        releaseCopy: () => URL.revokeObjectURL(asset.uri),
      };
    },
    async shareFile({ name, mimeType }, writeContent) {
      // A Blob's bytes are in the browser's blob storage, so each chunk can be collected at once.
      const parts: Blob[] = [];
      await writeContent((chunk) => parts.push(new Blob([chunk])));
      downloadBlob(name, new Blob(parts, { type: mimeType }));
    },
  };
}

import { type DocumentPickerOptions, getDocumentAsync } from 'expo-document-picker';

import {
  type FileExchange,
  type PickedFile,
  ViewerUnavailableError,
  type WriteContent,
} from '../../services/file-exchange';
import { convertUnsupportedHeic } from './convert-heic';

/** A browser can ask the user before it resolves a download's URL. */
const DOWNLOAD_URL_LIFETIME_MS = 5 * 60_000;

export function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

async function pickFiles(options: DocumentPickerOptions = {}): Promise<File[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  for (const { uri } of assets ?? []) URL.revokeObjectURL(uri);
  return assets?.flatMap(({ file }) => file ?? []) ?? [];
}

function toPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return {
    name: file.name,
    uri,
    byteCount: file.size,
    readRange: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    releaseCopy: () => URL.revokeObjectURL(uri),
  };
}

async function createBlob(mimeType: string, writeContent: WriteContent): Promise<Blob> {
  // A Blob's bytes are in the browser's blob storage, so each chunk can be collected at once.
  const parts: Blob[] = [];
  await writeContent((chunk) => parts.push(new Blob([chunk])));
  return new Blob(parts, { type: mimeType });
}

export function createFileExchange(): FileExchange {
  // A viewer reads its URL again to save or print, so the URL lives as long as the tab.
  const urlsByTab = new Map<Window, string>();

  function revokeClosedTabUrls(): void {
    for (const [tab, url] of urlsByTab) {
      if (!tab.closed) continue;
      URL.revokeObjectURL(url);
      urlsByTab.delete(tab);
    }
  }

  return {
    async pickFile() {
      const [file] = await pickFiles();
      return file ? toPickedFile(file) : null;
    },
    async pickDocuments() {
      const type = ['application/pdf', 'image/*', '.heic', '.heif'];
      const files = await convertUnsupportedHeic(await pickFiles({ type, multiple: true }));
      return files.map(toPickedFile);
    },
    async shareFile({ name, mimeType }, writeContent) {
      downloadBlob(name, await createBlob(mimeType, writeContent));
    },
    async viewFile({ name, mimeType }, writeContent) {
      // Some phone browsers have no PDF viewer, and hand a download to the system's.
      if (mimeType === 'application/pdf' && !navigator.pdfViewerEnabled) {
        return downloadBlob(name, await createBlob(mimeType, writeContent));
      }
      revokeClosedTabUrls();
      const tab = window.open('', '_blank');
      if (!tab) throw new ViewerUnavailableError('window.open returned null');
      try {
        const url = URL.createObjectURL(await createBlob(mimeType, writeContent));
        urlsByTab.set(tab, url);
        tab.opener = null;
        tab.location.replace(url);
      } catch (error) {
        tab.close();
        throw error;
      }
    },
  };
}

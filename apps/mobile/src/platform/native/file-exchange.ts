import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../../services/file-exchange';
import { allocateSharedFile, deleteFileIfPresent } from './files';

function readRange(file: File, offset: number, byteCount: number): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export function createFileExchange(): FileExchange {
  return {
    async pickFile() {
      // A provider's own URI may not be seekable.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readRange: (offset, byteCount) =>
          new Promise((resolve) => resolve(readRange(file, offset, byteCount))),
        releaseCopy: () => deleteFileIfPresent(file),
      };
    },
    async shareFile({ name, mimeType }, writeContent) {
      const file = allocateSharedFile(name);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      try {
        await writeContent((chunk) =>
          handle.writeBytes(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk),
        );
      } catch (error) {
        file.delete();
        throw error;
      } finally {
        handle.close();
      }
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}

import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../../services/file-exchange';
import { deleteFileIfPresent } from './photo-storage';

function readRange(file: File, offset: number, byteCount: number): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/**
 * An unused path in the cache for a file to share. An Android app can read a shared file after the
 * share sheet has closed, so earlier files are deleted only once they are a day old.
 */
export function allocateSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  for (const entry of directory.list()) {
    if (entry instanceof File && (entry.lastModified ?? 0) < Date.now() - MS_PER_DAY)
      entry.delete();
  }
  const file = new File(directory, name);
  deleteFileIfPresent(file);
  return file;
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

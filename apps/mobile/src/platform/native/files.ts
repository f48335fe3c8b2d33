import { Directory, File, Paths } from 'expo-file-system';

import { CACHED_FILE_RETENTION_MS } from '../../services/file-exchange';

const SHARED_DIRECTORY_NAME = 'shared';
/** Where expo-print leaves each PDF. */
// eslint-disable-next-line project/no-literal-text -- A directory name, which no user sees.
const PRINT_DIRECTORY_NAME = 'Print';

export function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export function removeCachedFiles(minAgeMs: number): void {
  const entries = [SHARED_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]
    .map((name) => new Directory(Paths.cache, name))
    .flatMap((directory) => (directory.exists ? directory.list() : []));
  for (const entry of entries) {
    if (entry instanceof File && Math.abs(Date.now() - (entry.lastModified ?? 0)) >= minAgeMs)
      entry.delete();
  }
}

/** An unused path in the cache for a file to share. */
export function allocateSharedFile(name: string): File {
  removeCachedFiles(CACHED_FILE_RETENTION_MS);
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  deleteFileIfPresent(file);
  return file;
}

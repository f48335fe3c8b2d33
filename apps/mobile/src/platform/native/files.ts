import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { Directory, File, Paths } from 'expo-file-system';

export function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete();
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

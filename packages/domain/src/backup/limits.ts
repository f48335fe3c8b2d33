import { BackupError } from './errors';

const BYTES_PER_MB = 1024 * 1024;

/** The messages under `backup.limits` state these values. */
export const BACKUP_LIMITS = {
  fileCount: 20_000,
  /** Above twice `fileCount`, since Finder adds a metadata entry to each file that it compresses. */
  entryCount: 50_000,
  unpackedBytes: 16 * 1024 * BYTES_PER_MB,
  documentBytes: 200 * BYTES_PER_MB,
  fileBytes: 32 * BYTES_PER_MB,
  // These bound the memory of one `JSON.parse`. No valid document within the limits above nears them.
  outlineLength: 4 * BYTES_PER_MB,
  rowLength: 500_000,
  rowContainerCount: 20,
};

export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value > BACKUP_LIMITS[limitName]) throw new BackupError(`backup.limits.${limitName}`);
}

import { BackupError } from './errors';

const BYTES_PER_MB = 1024 * 1024;

/** Writing and reading check the same limits, so the app writes no backup that it would refuse. */
export const BACKUP_LIMITS = {
  photoCount: { max: 20_000, description: '20,000 photos' },
  /** Above twice `photoCount`, since Finder adds a metadata entry to each file that it compresses. */
  entryCount: { max: 50_000, description: '50,000 files' },
  unpackedBytes: { max: 16 * 1024 * BYTES_PER_MB, description: '16 GB when unpacked' },
  documentBytes: { max: 200 * BYTES_PER_MB, description: '200 MB of records' },
  photoBytes: { max: 32 * BYTES_PER_MB, description: '32 MB in one photo' },
};

export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  const { max, description } = BACKUP_LIMITS[limitName];
  if (value > max) throw new BackupError(`This backup is too large. The limit is ${description}.`);
}

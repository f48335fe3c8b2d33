import type { Row, TableName } from '../tables/tables';

// docs/backup-format.md describes the format.

export const FORMAT_NAME = 'pet-record-manager-backup';
export const FORMAT_VERSION = 1;
export const DOCUMENT_ENTRY_NAME = 'backup.json';

export type BackupTables = { [Table in TableName]: readonly Row<Table>[] };

/** Receives a fraction in [0, 1]. The work waits for the promise, and stops if it rejects. */
export type ProgressListener = (fraction: number) => Promise<void>;

/** The number of rows that are processed between two progress reports. */
export const ROW_BATCH_SIZE = 500;

export function formatPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** Maps the progress of one step to its range within the whole. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

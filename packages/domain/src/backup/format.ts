import { getMediaType, type MediaTableRow } from '../tables/media-rows';
import { FILE_EXTENSIONS } from '../media/media-types';
import { MEDIA_TABLE_NAMES, type Row, TABLE_NAMES, type TableName } from '../tables/tables';

// docs/backup-format.md describes the format.

export const FORMAT_NAME = 'pet-record-manager-backup';
export const FORMAT_VERSION = 2;
export const DOCUMENT_ENTRY_NAME = 'backup.json';

/** A file of the scope `pet` is one pet's record, for another household. */
export const BACKUP_SCOPES = ['household', 'pet'] as const;
export type BackupScope = (typeof BACKUP_SCOPES)[number];

export type BackupTables = { [Table in TableName]: readonly Row<Table>[] };

export function mapTables<Value>(getValue: (table: TableName) => Value): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((table) => [table, getValue(table)]);
  return Object.fromEntries(entries) as Record<TableName, Value>;
}

export function countRows(tables: BackupTables): number {
  return TABLE_NAMES.reduce((count, table) => count + tables[table].length, 0);
}

export function listMediaRows(tables: BackupTables): MediaTableRow[] {
  return MEDIA_TABLE_NAMES.flatMap((table) =>
    tables[table].map((row) => ({ table, row }) as MediaTableRow),
  );
}

export function formatEntryName(media: MediaTableRow): string {
  return `${media.table}/${media.row.id}.${FILE_EXTENSIONS[getMediaType(media)]}`;
}

import { getTableDefinition, type MediaTableName, type Row, type TableRow } from './tables';
import type { MediaType } from '../media/media-types';

/** A row that has a file. */
export type MediaRow = Row<MediaTableName>;
export type MediaTableRow = TableRow<MediaTableName>;

export function getMediaType({ table, row }: MediaTableRow): MediaType {
  const mediaType = getTableDefinition(table).getMediaType?.(row);
  if (!mediaType) throw new Error(`The definition of ${table} has no getMediaType`);
  return mediaType;
}

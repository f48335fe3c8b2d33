import type { FieldKind } from '@pet-records/domain/schemas/fields';
import { metadataFields } from '@pet-records/domain/tables/row-schemas';
import { getTableDefinition, type TableName } from '@pet-records/domain/tables/tables';
import { memoizeByValue } from '@pet-records/domain/utilities/memoize';

/** The type as which a value is sent. A migration may give its column a narrower one. */
const COLUMN_TYPES = {
  boolean: 'boolean',
  date: 'date',
  decimal: 'numeric',
  id: 'uuid',
  instant: 'timestamptz',
  integer: 'bigint',
  json: 'json',
  line: 'text',
  localDateTime: 'timestamp',
  multilineText: 'text',
  timeList: 'text[]',
} as const satisfies Record<FieldKind, string>;

export interface Column {
  /** The key in a row's JSON. */
  field: string;
  /** The quoted SQL name. */
  identifier: string;
  type: (typeof COLUMN_TYPES)[FieldKind];
}

/** Converts `healthEntries` to `"health_entries"`. `name` must be a constant, never input. */
export function toSqlIdentifier(name: string): string {
  return `"${name.replace(/[A-Z]/g, '_$&').toLowerCase()}"`;
}

/** The server stores and returns these fields of a row and no others. */
export const listColumns = memoizeByValue((table: TableName): readonly Column[] =>
  Object.entries({ ...metadataFields, ...getTableDefinition(table).fields }).map(
    ([field, { fieldKind }]) => ({
      field,
      identifier: toSqlIdentifier(field),
      type: COLUMN_TYPES[fieldKind],
    }),
  ),
);

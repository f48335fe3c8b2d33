import {
  BLANK_LINE,
  calendarDateSchema,
  idSchema,
  instantSchema,
  localDateTimeSchema,
} from '../schemas/fields';
import { weightFields } from '../tables/definitions/weights';
import { getFieldValue, getTableDefinition, type Row, type TableName } from '../tables/tables';
import { eraseIfDeleted } from '../tables/tombstones';
import { pickChangedFields } from './row-versions';

/** The blank values of the fields that have no default. */
const PLACEHOLDER_VALUES = new Set<unknown>([
  BLANK_LINE,
  ...[idSchema, calendarDateSchema, localDateTimeSchema, instantSchema, weightFields.valueKg].map(
    ({ blankValue }) => blankValue,
  ),
]);

/**
 * Whether `row` is an erased tombstone whose `deleted` was cleared. A version 1 app produces one when
 * it restores a row and merges the tombstone: only the fields that have a timestamp keep their value.
 */
export function isRevivedWithoutContent(table: TableName, row: Row): boolean {
  const timestamps = row.fieldUpdatedAt;
  if (row.deleted || !timestamps?.deleted) return false;
  const fields = Object.keys(getTableDefinition(table).fields);
  if (!fields.some((field) => PLACEHOLDER_VALUES.has(getFieldValue(row, field)))) return false;

  const content = pickChangedFields(eraseIfDeleted(table, { ...row, deleted: true }), row);
  return fields.every((field) => field in timestamps || !(field in content));
}

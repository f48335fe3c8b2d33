import type { PushChange, UnvalidatedChange } from '@pet-records/domain/api/sync';
import { instantSchema } from '@pet-records/domain/schemas/fields';
import { formatEnglishMessage } from '@pet-records/domain/messages/catalogs';
import { formatIssue, getFirstIssue } from '@pet-records/domain/schemas/issues';
import { TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { rowSchemas } from '@pet-records/domain/tables/row-schemas';
import * as v from 'valibot';

interface InvalidChange {
  table: string;
  id: string;
  status: 'invalid';
  message: string;
}

const tableNameSchema = v.picklist(TABLE_NAMES);
const baseUpdatedAtSchema = v.nullish(instantSchema);

export function rejectChange({ table, id }: UnvalidatedChange, message: string): InvalidChange {
  return { table, id, status: 'invalid', message };
}

export function parseChange(change: UnvalidatedChange): PushChange | InvalidChange {
  const { table, id, baseUpdatedAt } = change;
  if (!v.is(tableNameSchema, table)) {
    return rejectChange(change, `table must be one of ${TABLE_NAMES.join(', ')}.`);
  }
  if (!v.is(baseUpdatedAtSchema, baseUpdatedAt)) {
    return rejectChange(change, 'baseUpdatedAt must be null or a UTC instant with milliseconds.');
  }
  const result = v.safeParse(rowSchemas[table], change.row, { abortEarly: true });
  if (!result.success)
    return rejectChange(change, formatIssue(getFirstIssue(result.issues), formatEnglishMessage));
  if (result.output.id !== id) return rejectChange(change, 'id must equal row.id.');
  return { table, id, row: result.output, baseUpdatedAt };
}

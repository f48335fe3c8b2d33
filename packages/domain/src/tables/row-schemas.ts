import * as v from 'valibot';

import {
  createFlagSchema,
  defineField,
  idSchema,
  instantSchema,
  makeNullable,
} from '../schemas/fields';
import { getTableDefinition, type Row, TABLE_NAMES, type TableName } from './tables';

const MAX_FIELD_TIMESTAMP_COUNT = 100;

export const metadataFields = {
  id: idSchema,
  createdAt: makeNullable(instantSchema),
  updatedAt: instantSchema,
  fieldUpdatedAt: makeNullable(
    defineField<Record<string, string>>(
      'json',
      {},
      v.pipe(
        v.record(v.pipe(v.string(), v.regex(/^[a-z]\w{0,63}$/i)), instantSchema),
        v.maxEntries(MAX_FIELD_TIMESTAMP_COUNT),
      ),
    ),
  ),
  deleted: createFlagSchema(false),
};

export function createRowSchema(
  table: TableName,
  unknownKeys: 'keep' | 'remove',
): v.GenericSchema<unknown, Row> {
  const definition = getTableDefinition(table);
  const { fields, rule } = definition;
  const entries = { ...metadataFields, ...fields };
  const schema = v.pipe(
    unknownKeys === 'keep' ? v.looseObject(entries) : v.object(entries),
    v.transform((output) => {
      output.createdAt ??= output.updatedAt;
      const row = output as Row;
      definition.fillDefaults?.(row);
      return row;
    }),
  );
  if (!rule) return schema;
  return v.pipe(
    schema,
    v.check((row) => rule.isSatisfied(row), rule.message),
  );
}

/** Unknown keys pass through, so that this version cannot erase the fields of a newer one. */
export const rowSchemas = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, createRowSchema(table, 'keep')]),
) as { [Table in TableName]: v.GenericSchema<unknown, Row<Table>> };

/** Throws a `ValiError` if `input` is not a valid row of `table`. */
export function parseRow<Table extends TableName>(table: Table, input: unknown): Row<Table> {
  const schema: v.GenericSchema<unknown, Row<Table>> = rowSchemas[table];
  return v.parse(schema, input);
}

import { getTableDefinition, type Row, type TableName } from './tables';

/**
 * `row` without its content, if it is deleted. A tombstone keeps its metadata and the ids of its pet
 * and parent, and is still a valid row. Fields that this version does not know are dropped too.
 */
export function eraseIfDeleted<Table extends TableName>(table: Table, row: Row<Table>): Row<Table> {
  if (!row.deleted) return row;
  const definition = getTableDefinition(table);
  const { id, createdAt, updatedAt, fieldUpdatedAt } = row;
  const source: Record<string, unknown> = { ...row };
  const tombstone: Record<string, unknown> = {
    id,
    createdAt,
    updatedAt,
    fieldUpdatedAt,
    deleted: true,
  };
  for (const [name, { blankValue }] of Object.entries(definition.fields)) {
    const isKept = name === 'petId' || name === definition.parent?.idField;
    tombstone[name] = isKept ? source[name] : blankValue;
  }
  return Object.assign(tombstone, definition.getTombstoneValues?.(row)) as unknown as Row<Table>;
}

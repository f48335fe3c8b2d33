import { MAX_PUSH_BYTES, type PushChange } from '@pet-records/domain/api/sync';
import { getFieldTimestamps } from '@pet-records/domain/sync/row-versions';
import { parseRow } from '@pet-records/domain/tables/row-schemas';
import { getFieldValue, type Row, type TableName } from '@pet-records/domain/tables/tables';

import { listColumns } from './columns';
import type { PushState } from './push-state';
import { selectStoredRows } from './stored-rows';

// A change is a complete row, so an absent field is cleared. That holds only for the fields of the
// client's own schema version: it cannot mean to clear one that it does not know.

const FIELDS_ADDED_IN_VERSION_2: { [Table in TableName]?: readonly (keyof Row<Table>)[] } = {
  pets: ['archivedTime', 'weightUnit'],
  events: ['reimbursedAmount'],
  appointments: ['reimbursedAmount'],
  trainingEntries: ['reimbursedAmount'],
  healthEntries: [
    'reimbursedAmount',
    'weekdays',
    'minIntervalHours',
    'doseUnit',
    'doseAmounts',
    'hasFollowUp',
    'trackedFrom',
    'supplyAmount',
    'supplyCountedAt',
  ],
  healthLogs: ['reimbursedAmount', 'completedAt', 'amount', 'doseUnit', 'caregiverName'],
};

export interface ValidChange extends PushChange {
  /** The fields that are newer than the client's schema and absent from the row that it sent. */
  omittedFields: readonly string[];
}

export function listOmittedFields(
  table: TableName,
  sentRow: object,
  schemaVersion: number,
): string[] {
  const newerFields = schemaVersion < 2 ? FIELDS_ADDED_IN_VERSION_2[table] : undefined;
  return newerFields?.filter((field) => !(field in sentRow)) ?? [];
}

function copyFields(row: Row, storedRow: Row, fields: readonly string[]): Row {
  const timestamps = Object.entries(storedRow.fieldUpdatedAt ?? {}).filter(([field]) =>
    fields.includes(field),
  );
  return {
    ...row,
    ...Object.fromEntries(fields.map((field) => [field, getFieldValue(storedRow, field)])),
    ...(timestamps.length > 0 && {
      fieldUpdatedAt: { ...getFieldTimestamps(row), ...Object.fromEntries(timestamps) },
    }),
  };
}

/** Gives each omitted field its stored value. A change that needs none keeps its identity. */
export async function fillOmittedFields(
  state: PushState,
  table: TableName,
  changes: readonly ValidChange[],
): Promise<readonly ValidChange[]> {
  const partialChanges = changes.filter(
    ({ row, omittedFields }) => omittedFields.length > 0 && !row.deleted,
  );
  if (partialChanges.length === 0) return changes;
  const fields = new Set(partialChanges.flatMap(({ omittedFields }) => omittedFields)).add(
    'fieldUpdatedAt',
  );
  const columns = listColumns(table).filter(({ field }) => fields.has(field));
  const storedRows = await selectStoredRows(state, table, partialChanges, MAX_PUSH_BYTES, columns);
  return changes.map((change) => {
    const storedRow = storedRows.get(change.id);
    if (!storedRow) return change;
    const row = copyFields(change.row, storedRow, change.omittedFields);
    return { ...change, row: parseRow(table, row) };
  });
}

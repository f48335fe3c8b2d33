import { MAX_PUSH_BYTES, type PushChange } from '@pet-records/domain/api/sync';
import { rowSchemas } from '@pet-records/domain/tables/row-schemas';
import type { TableName } from '@pet-records/domain/tables/tables';
import * as v from 'valibot';

import { clampRow } from './clamp-row';
import type { PushState } from './push-state';
import { selectStoredRows } from './stored-rows';
import { writeRows } from './write-rows';

const MAX_EDIT_KEYS_PER_ROW = 200;

async function selectEditKeys(
  { connection, userId }: PushState,
  changes: readonly PushChange[],
): Promise<Map<string, string[]>> {
  const records = await connection.query<{ id: string; editKeys: string[] }>(
    `SELECT row_id AS id, edit_keys AS "editKeys" FROM clamped_edits
     WHERE user_id = $1 AND row_id = ANY($2)`,
    [userId, changes.map(({ id }) => id)],
  );
  return new Map(records.map(({ id, editKeys }) => [id, editKeys]));
}

/** Writes changes that have future timestamps. Returns the ids of those that are stored or replays. */
export async function writeClampedRows(
  state: PushState,
  table: TableName,
  changes: readonly PushChange[],
): Promise<string[]> {
  if (changes.length === 0) return [];
  const storedRows = await selectStoredRows(state, table, changes, MAX_PUSH_BYTES);
  const editKeysById = await selectEditKeys(state, changes);

  const clampedChanges: PushChange[] = [];
  const replayedIds: string[] = [];
  for (const change of changes) {
    const storedRow = storedRows.get(change.id);
    if (storedRow === null) continue;
    const knownKeys = editKeysById.get(change.id) ?? [];
    const result = clampRow(change.row, storedRow, knownKeys, state.nowMs);
    if (!result) {
      replayedIds.push(change.id);
    } else if (v.is(rowSchemas[table], result.row)) {
      clampedChanges.push({ ...change, row: result.row });
      const editKeys = [...new Set([...result.editKeys, ...knownKeys])];
      editKeysById.set(change.id, editKeys.slice(0, MAX_EDIT_KEYS_PER_ROW));
    }
  }

  const writtenIds = await writeRows(state, table, clampedChanges);
  await state.connection.query(
    `INSERT INTO clamped_edits SELECT $1, key::uuid, value FROM json_each($2)
     ON CONFLICT (user_id, row_id) DO UPDATE SET edit_keys = excluded.edit_keys`,
    [state.userId, Object.fromEntries(writtenIds.map((id) => [id, editKeysById.get(id)]))],
  );
  return [...writtenIds, ...replayedIds];
}

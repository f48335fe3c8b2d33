import {
  MAX_PUSH_BYTES,
  MAX_ROWS_PER_ACCOUNT,
  type PushChange,
} from '@pet-records/domain/api/sync';
import { rowSchemas } from '@pet-records/domain/tables/row-schemas';
import type { TableName } from '@pet-records/domain/tables/tables';
import * as v from 'valibot';

import { clampRow, getLatestValidInstant } from './clamp-row';
import { pickStoredFields } from './columns';
import type { PushState } from './push-state';
import { buildDeleteRowsSql, encodeChanges, type EncodedChanges, getUpsertStatement } from './sql';
import { selectStoredRows } from './stored-rows';

interface WrittenRow {
  id: string;
  cursorMs: number;
  isInserted: boolean;
}

const MAX_EDIT_KEYS_PER_ROW = 200;

/** Returns the ids of the rows that it wrote. */
export async function writeRows(
  state: PushState,
  table: TableName,
  encodedChanges: EncodedChanges,
): Promise<string[]> {
  const { transaction, userId, nowMs } = state;
  const writtenRows = await transaction.query<WrittenRow>(getUpsertStatement(table), [
    userId,
    Math.max(nowMs, state.syncCursorMs + 1),
    ...encodedChanges,
    getLatestValidInstant(nowMs),
  ]);

  // Only the upsert knows which rows are new, so those past the limit are deleted after it.
  const writtenIds: string[] = [];
  const excessIds: string[] = [];
  for (const { id, cursorMs, isInserted } of writtenRows) {
    if (isInserted && state.rowCount >= MAX_ROWS_PER_ACCOUNT) {
      excessIds.push(id);
      continue;
    }
    if (isInserted) state.rowCount += 1;
    state.syncCursorMs = Math.max(state.syncCursorMs, cursorMs);
    writtenIds.push(id);
  }
  if (excessIds.length > 0) await transaction.query(buildDeleteRowsSql(table), [userId, excessIds]);
  return writtenIds;
}

async function selectEditKeys(
  { transaction, userId }: PushState,
  changes: readonly PushChange[],
): Promise<Map<string, string[]>> {
  const records = await transaction.query<{ id: string; editKeys: string[] }>(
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
    const result = clampRow(pickStoredFields(table, change.row), storedRow, knownKeys, state.nowMs);
    if (!result) {
      replayedIds.push(change.id);
    } else if (v.is(rowSchemas[table], result.row)) {
      clampedChanges.push({ ...change, row: result.row });
      const editKeys = [...new Set([...result.editKeys, ...knownKeys])];
      editKeysById.set(change.id, editKeys.slice(0, MAX_EDIT_KEYS_PER_ROW));
    }
  }

  const writtenIds = await writeRows(state, table, encodeChanges(table, clampedChanges));
  await state.transaction.query(
    `INSERT INTO clamped_edits SELECT $1, key::uuid, value FROM json_each($2)
     ON CONFLICT (user_id, row_id) DO UPDATE SET edit_keys = excluded.edit_keys`,
    [state.userId, Object.fromEntries(writtenIds.map((id) => [id, editKeysById.get(id)]))],
  );
  return [...writtenIds, ...replayedIds];
}

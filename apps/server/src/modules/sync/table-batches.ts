import type { TableName } from '@pet-records/domain/tables/tables';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';

import { getLatestValidInstant, hasTimestampAfter } from './clamp-row';
import { mergeLastDeletion } from './last-deletion';
import { fillOmittedFields, type ValidChange } from './newer-fields';
import type { PushState } from './push-state';
import { selectStoredRows } from './stored-rows';
import { writeClampedRows } from './write-clamped-rows';
import { writeRows } from './write-rows';

/** One upsert cannot write a row twice. Of equal versions the first wins, as in separate pushes. */
function listLatestChanges(changes: readonly ValidChange[]): ValidChange[] {
  const changesById = new Map<string, ValidChange>();
  for (const change of changes) {
    const previousChange = changesById.get(change.id);
    if (!previousChange || change.row.updatedAt > previousChange.row.updatedAt) {
      changesById.set(change.id, change);
    }
  }
  return [...changesById.values()];
}

/** Writes the changes of one push to `table`, and sets their `applied` results. */
export async function applyChanges(
  state: PushState,
  table: TableName,
  changes: readonly ValidChange[],
): Promise<void> {
  const latestChanges = listLatestChanges(changes);
  const limit = getLatestValidInstant(state.nowMs);
  const changesByClock = groupByKey(
    await fillOmittedFields(state, table, await mergeLastDeletion(state, latestChanges)),
    ({ row }) => (hasTimestampAfter(row, limit) ? 'future' : 'valid'),
  );
  const writtenIds = await writeRows(state, table, changesByClock.get('valid') ?? []);
  const clampedIds = await writeClampedRows(state, table, changesByClock.get('future') ?? []);

  // `stale` gives a client the corrected timestamps. Version 1 would keep its own and push again.
  const appliedIds = new Set([...writtenIds, ...(state.schemaVersion < 2 ? clampedIds : [])]);
  for (const change of latestChanges) {
    if (appliedIds.has(change.id)) state.results.set(change, { status: 'applied' });
  }
}

/** Sets the `stale` result of each change that has none yet and whose row exists. */
export async function reportStaleChanges(
  state: PushState,
  table: TableName,
  changes: readonly ValidChange[],
): Promise<void> {
  const { results, remainingResponseBytes } = state;
  const unappliedChanges = changes.filter((change) => !results.has(change));
  if (unappliedChanges.length === 0) return;
  const storedRows = await selectStoredRows(state, table, unappliedChanges, remainingResponseBytes);
  for (const change of unappliedChanges) {
    const row = storedRows.get(change.id);
    if (row === undefined) continue;
    // Counted per result, since duplicate changes repeat a row.
    state.remainingResponseBytes -= Buffer.byteLength(JSON.stringify(row));
    const hasSpace = state.remainingResponseBytes >= 0;
    results.set(change, { table, id: change.id, status: 'stale', row: hasSpace ? row : null });
  }
}

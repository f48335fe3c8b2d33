import { canRemoveLookupItem, listEqualItems } from '@pet-records/domain/lookups/labels';
import { editRow, type RowChanges } from '@pet-records/domain/sync/row-versions';
import { parseRow } from '@pet-records/domain/tables/row-schemas';
import type { LookupItem } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { selectLookupIndex, selectStoredLookupItems } from './lookup-selectors';

// Two devices can each add the same label. Those items are one list entry, so they change together.

/** `items` come from the index, whose labels are translated, so their stored rows are edited. */
export function writeItemChanges(
  { getState, nowMs, writeRows }: Writer,
  items: readonly LookupItem[],
  changes: RowChanges<LookupItem> & { deleted: boolean },
): Promise<void> {
  const rows = selectStoredLookupItems(getState())
    .filter((row) => items.some(({ id }) => id === row.id))
    .map((row) => parseRow('lookupItems', editRow('lookupItems', row, changes, nowMs)));
  return writeRows(rows.map((row) => ({ table: 'lookupItems', row })));
}

/** If `newLabel` equals that of another entry, removed or not, the two become one. */
export function renameLookupItem(
  { kind, label }: LookupItem,
  newLabel: string,
): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => {
    const lookupIndex = selectLookupIndex(writer.getState());
    const items = [label, newLabel].flatMap((text) => listEqualItems(lookupIndex, kind, text));
    const changes = { label: newLabel.trim(), deleted: false };
    return writeItemChanges(writer, [...new Set(items)], changes);
  });
}

/** Resolves to false, and changes nothing, for the last species. */
export function removeLookupItem({ kind, label }: LookupItem): AppThunk<Promise<boolean>> {
  return enqueueWrite(async (writer) => {
    const lookupIndex = selectLookupIndex(writer.getState());
    if (!canRemoveLookupItem(lookupIndex, kind)) return false;
    await writeItemChanges(writer, listEqualItems(lookupIndex, kind, label), { deleted: true });
    return true;
  });
}

/** Unlike adding the label again, this keeps the entry's position. */
export function restoreLookupItem({ kind, label }: LookupItem): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => {
    const items = listEqualItems(selectLookupIndex(writer.getState()), kind, label);
    return writeItemChanges(writer, items, { deleted: false });
  });
}

import { listEqualItems } from '@pet-records/domain/lookups/labels';
import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';
import { getNextSortIndex } from '@pet-records/domain/tables/sort-index';

import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { buildUpsert } from '../tables/row-thunks';
import { writeItemChanges } from './edit-lookup-items';
import { selectLookupIndex, selectLookupOptions } from './lookup-selectors';

/** Resolves to the item's id. An item with an equal label is reused, and restored if removed. */
export function addLookupItem(kind: LookupKind, label: string): AppThunk<Promise<string>> {
  return enqueueWrite(async (writer) => {
    const state = writer.getState();
    const equalItems = listEqualItems(selectLookupIndex(state), kind, label);
    const liveItem = equalItems.find((item) => !item.deleted);
    if (liveItem) return liveItem.id;

    const sortIndex = getNextSortIndex(selectLookupOptions(state, kind));
    if (equalItems[0]) {
      await writeItemChanges(writer, equalItems, { deleted: false, sortIndex });
      return equalItems[0].id;
    }
    const id = writer.services.generateId();
    const fields = { kind, label: label.trim(), sortIndex };
    await writer.writeRows([buildUpsert(writer, 'lookupItems', id, fields)]);
    return id;
  });
}

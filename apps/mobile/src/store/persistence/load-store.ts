import { createDefaultLookupItems } from '@pet-records/domain/lookups/default-items';

import type { AppThunk } from '../create-store';
import { documentsChanged, parseDocuments } from '../documents-slice';
import { completePendingCascades } from '../pets/delete-pet';
import { selectPartition } from '../tables/row-selectors';
import { tablesLoaded } from '../tables/tables-reducer';
import { NewerFormatError, readMigratedEntries } from './migrations';
import { parseTables } from './shard-format';
import { storageUnavailable, storeLoaded, unreadableShardsFound } from './storage-slice';
import { enqueueWrite } from './write-queue';

/** Reports its outcome through `state.storage.status` and never rejects. */
export function loadStore(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(storageUnavailable('loading'));
    try {
      await services.storage.openStorage(() => dispatch(storageUnavailable('blocked')));
      const entries = await readMigratedEntries(services.storage);
      const { tables, unreadableKeys } = parseTables(entries);
      const documents = parseDocuments(entries);
      dispatch(unreadableShardsFound(unreadableKeys));
      dispatch(documentsChanged(documents));
      dispatch(tablesLoaded(tables));

      await dispatch(
        enqueueWrite(async (writer) => {
          if (selectPartition(getState(), 'lookupItems').length === 0) {
            const items = createDefaultLookupItems();
            await writer.writeRows(items.map((row) => ({ table: 'lookupItems', row })));
          }
          // Stored once, so that a later change of region does not relabel recorded costs.
          if (!documents.settings) {
            await writer.writeDocument('settings', services.device.getDisplaySettings());
          }
          await completePendingCascades(writer);
        }),
      );
    } catch (error) {
      console.warn('Loading the store failed', error);
      dispatch(storageUnavailable(error instanceof NewerFormatError ? 'newerFormat' : 'failed'));
      return;
    }
    dispatch(storeLoaded());
  };
}

import { createDefaultLookupItems } from '@pet-records/domain/lookups/default-items';
import { LOOKUP_KINDS } from '@pet-records/domain/tables/definitions/lookup-items';
import type { TableRow } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { documentsChanged, parseDocuments } from '../documents-slice';
import { createHouseholdSettings, selectHouseholdSettings } from '../household/household-settings';
import { loadLanguage } from '../language/load-language';
import { selectStoredLookupItems } from '../lookups/lookup-selectors';
import { completePendingCascades } from '../pets/delete-pet';
import { tablesLoaded } from '../tables/tables-reducer';
import { NewerFormatError, readMigratedEntries } from './migrations';
import { parseTables } from './shard-format';
import { storageUnavailable, storeLoaded, unreadableShardsFound } from './storage-slice';
import { enqueueWrite, type Writer } from './write-queue';

function writeMissingDefaults({ getState, services, writeRows }: Writer): Promise<void> {
  const state = getState();
  const storedKinds = new Set(selectStoredLookupItems(state).map(({ kind }) => kind));
  const items = createDefaultLookupItems(LOOKUP_KINDS.filter((kind) => !storedKinds.has(kind)));
  const rows = items.map((row): TableRow => ({ table: 'lookupItems', row }));
  if (!selectHouseholdSettings(state))
    rows.push({ table: 'householdSettings', row: createHouseholdSettings(services) });
  return writeRows(rows);
}

/** Reports its outcome through `state.storage.status` and never rejects. */
export function loadStore(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(storageUnavailable('loading'));
    try {
      await services.storage.openStorage(() => {
        dispatch(storageUnavailable('blocked'));
        void dispatch(loadLanguage());
      });
      const entries = await readMigratedEntries(services);
      const { tables, unreadableKeys } = parseTables(entries);
      const documents = parseDocuments(entries);
      dispatch(unreadableShardsFound(unreadableKeys));
      dispatch(documentsChanged(documents));
      dispatch(tablesLoaded(tables));

      await dispatch(
        enqueueWrite(async (writer) => {
          await writeMissingDefaults(writer);
          // Stored once, so that a later change of region changes no unit.
          if (!documents.settings) {
            const { clock, weightUnit } = services.device.getDisplaySettings();
            await writer.writeDocument('settings', { clock, weightUnit });
          }
          await completePendingCascades(writer);
        }),
      );
    } catch (error) {
      console.warn('Loading the store failed', error);
      dispatch(storageUnavailable(error instanceof NewerFormatError ? 'newerFormat' : 'failed'));
      return dispatch(loadLanguage());
    }
    await dispatch(loadLanguage());
    dispatch(storeLoaded());
  };
}

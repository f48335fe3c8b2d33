import { removeDeviceRecords } from '../account/device-records';
import type { AppThunk } from '../create-store';
import { documentsChanged, parseDocuments } from '../documents-slice';
import { loadLanguage } from '../language/load-language';
import { completePendingCascades } from '../tables/cascade';
import { tablesLoaded } from '../tables/tables-reducer';
import { createTimeSlicer } from '../tasks/time-slicer';
import { writeMissingDefaults } from './default-rows';
import { NewerFormatError, readMigratedEntries } from './migrations';
import { hasReserve, writeReserve } from './reserved-space';
import { parseTables } from './shard-format';
import { loadingProgressed, storageUnavailable, storeLoaded } from './storage-slice';
import { registerUnreadableShards } from './unreadable-shards';
import { enqueueWrite } from './write-queue';

/** Reports its outcome through `state.storage.status` and never rejects. */
export function loadStore(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(storageUnavailable('loading'));
    try {
      await services.storage.openStorage(() => {
        dispatch(storageUnavailable('blocked'));
        void dispatch(loadLanguage());
      });
      const reportProgressAndYield = createTimeSlicer(undefined, ({ fraction }) =>
        dispatch(loadingProgressed(fraction)),
      );
      const entries = await readMigratedEntries(services, reportProgressAndYield);
      const { tables, unreadableKeys } = parseTables(entries);
      const documents = parseDocuments(entries);
      dispatch(documentsChanged(documents));
      dispatch(tablesLoaded(tables));

      await dispatch(
        enqueueWrite(async (writer) => {
          await registerUnreadableShards(writer, unreadableKeys);
          if (documents.account?.isRemovalPending) await removeDeviceRecords(writer);
          await writeMissingDefaults(writer);
          // Stored once, so that a later change of region changes no unit.
          if (!documents.settings) {
            const { clock, weightUnit } = services.device.getDisplaySettings();
            await writer.writeDocument('settings', { clock, weightUnit });
          }
        }),
      );
      await dispatch(completePendingCascades(reportProgressAndYield));
      if (!hasReserve(entries)) await writeReserve(services.storage);
    } catch (error) {
      console.warn('Loading the store failed', error);
      dispatch(storageUnavailable(error instanceof NewerFormatError ? 'newerFormat' : 'failed'));
      return dispatch(loadLanguage());
    }
    await dispatch(loadLanguage());
    dispatch(storeLoaded());
  };
}

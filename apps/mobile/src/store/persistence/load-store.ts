import { runToCompletion } from '@pet-records/domain/utilities/incremental-task';

import { removeDeviceRecords } from '../account/device-records';
import type { AppThunk } from '../create-store';
import { documentsChanged, parseDocuments } from '../documents-slice';
import { loadLanguage } from '../language/load-language';
import { completePendingCascades } from '../tables/cascade';
import { createEmptyTables, tablesLoaded } from '../tables/tables-reducer';
import { createTimeSlicer, runIncrementalTask, type TimeSlicer } from '../tasks/time-slicer';
import { indexLogs } from '../treatments/index-logs';
import { writeMissingDefaults } from './default-rows';
import { loadSnapshot } from './launch-snapshot';
import { NewerFormatError, readMigratedEntries } from './migrations';
import { hasReserve, writeReserve } from './reserved-space';
import { type ParsedTables, parseTables } from './shard-format';
import { loadingProgressed, storageUnavailable, storeLoaded } from './storage-slice';
import { registerUnreadableShards } from './unreadable-shards';
import { enqueueWrite, type Writer } from './write-queue';

async function parseTablesInSlices(
  entries: ReadonlyMap<string, string | null>,
): Promise<ParsedTables> {
  const yieldToEventLoop = createTimeSlicer();
  const result = await runIncrementalTask(
    parseTables(entries),
    'shell.controls.loading',
    yieldToEventLoop,
  );
  await runIncrementalTask(indexLogs(result), 'shell.controls.loading', yieldToEventLoop);
  return result;
}

/** Resolves to whether the reserve is stored. */
async function loadEntries(writer: Writer, reportProgressAndYield: TimeSlicer): Promise<boolean> {
  const { dispatch, getState, services } = writer;
  const entries = await readMigratedEntries(services, reportProgressAndYield);
  const { isSnapshotLoaded, loadingFraction } = getState().storage;
  const isScreenShown = isSnapshotLoaded || loadingFraction !== null;
  const { tables, unreadableKeys } = isScreenShown
    ? await parseTablesInSlices(entries)
    : runToCompletion(parseTables(entries));
  const documents = parseDocuments(entries);
  dispatch(documentsChanged(documents));
  dispatch(tablesLoaded(tables));

  await registerUnreadableShards(writer, unreadableKeys);
  if (documents.account?.isRemovalPending) await removeDeviceRecords(writer);
  await writeMissingDefaults(writer);
  // Stored once, so that a later change of region changes no unit.
  if (!documents.settings) {
    const { clock, weightUnit } = services.device.getDisplaySettings();
    await writer.writeDocument('settings', { clock, weightUnit });
  }
  return hasReserve(entries);
}

/**
 * Reports its outcome through `state.storage.status` and never rejects.
 *
 * @param waitForFirstFrame With it, Pet List paints the launch snapshot before the shards are read.
 */
export function loadStore(waitForFirstFrame?: () => Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(storageUnavailable('loading'));
    try {
      await services.storage.openStorage(() => {
        dispatch(storageUnavailable('blocked'));
        void dispatch(loadLanguage());
      });
      const reportProgressAndYield = createTimeSlicer(undefined, ({ fraction }) =>
        dispatch(loadingProgressed(fraction)),
      );
      const isReserveStored = await dispatch(
        enqueueWrite(async (writer) => {
          try {
            if (waitForFirstFrame && (await loadSnapshot(writer))) await waitForFirstFrame();
            return await loadEntries(writer, reportProgressAndYield);
          } catch (error) {
            // A write that Pet List has queued would otherwise replace shards with the snapshot's rows.
            dispatch(tablesLoaded(createEmptyTables()));
            throw error;
          }
        }),
      );
      await dispatch(completePendingCascades(reportProgressAndYield));
      if (!isReserveStored) await writeReserve(services.storage);
      const isProgressShown = getState().storage.loadingFraction !== null;
      if (isProgressShown) await reportProgressAndYield('sync.updatingRecords', 1);
    } catch (error) {
      console.warn('Loading the store failed', error);
      dispatch(storageUnavailable(error instanceof NewerFormatError ? 'newerFormat' : 'failed'));
      return dispatch(loadLanguage());
    }
    await dispatch(loadLanguage());
    dispatch(storeLoaded());
  };
}

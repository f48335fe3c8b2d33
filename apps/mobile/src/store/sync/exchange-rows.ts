import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';
import { createAction } from '@reduxjs/toolkit';

import { hasErrorCode } from '../../services/api-client';
import { selectAccount } from '../account/account-selectors';
import { updateAccount } from '../account/session';
import { pruneUnconfirmedDeletions } from '../account/unconfirmed-deletions';
import type { AppThunk } from '../create-store';
import { markShardsRecovered } from '../persistence/unreadable-shards';
import { enqueueWrite } from '../persistence/write-queue';
import { eraseOrphanedRows } from '../tables/cascade';
import { prepareFullMerge } from './full-merge';
import { type FetchedPage, pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import type { ServerState } from './sync-runtime';
import { contactLost, pullCompleted, type VersionMismatch } from './sync-slice';

export type Exchange = (signal: AbortSignal) => AppThunk<Promise<unknown>>;

/** The server has lost changes that it had acknowledged, and may have lost files too. */
export const serverRestoreDetected = createAction('sync/serverRestoreDetected');

/** Pulls, then does what must wait until the device has all of the server's rows. */
export function pullRows(
  signal: AbortSignal,
  firstPage?: FetchedPage,
): AppThunk<Promise<ServerState>> {
  return async (dispatch, getState, { services, syncRuntime }) => {
    const serverState = await dispatch(pullChanges(signal, firstPage));
    if (signal.aborted) throw new Error('The pull was aborted');
    syncRuntime.serverState = serverState;
    dispatch(pullCompleted());
    if (serverState.cursor === selectAccount(getState()).pullCursor) {
      await dispatch(enqueueWrite(markShardsRecovered));
      await dispatch(enqueueWrite(pruneUnconfirmedDeletions));
      await dispatch(eraseOrphanedRows());
    }
    await dispatch(updateAccount({ lastSyncedAt: toInstant(services.clock.getEpochMs()) }));
    return serverState;
  };
}

/** Pushes, then pulls. If the server's version or time is unknown, as in a full merge, it pulls first. */
export function pushAndPullRows(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, syncRuntime }) => {
    const { serverState: knownState } = syncRuntime;
    const now = toInstant(services.clock.getEpochMs());
    const isKnown = knownState?.clock !== undefined && now <= knownState.clock.maxTimestamp;
    const serverState = isKnown ? knownState : await dispatch(pullRows(signal));
    // An older server would drop the fields that it lacks.
    const hasPushed =
      serverState.schemaVersion >= SCHEMA_VERSION &&
      (await dispatch(pushChanges(serverState, signal)));
    if (isKnown || hasPushed) await dispatch(pullRows(signal));
  };
}

function getVersionMismatch(serverVersion = SCHEMA_VERSION): VersionMismatch | null {
  if (serverVersion === SCHEMA_VERSION) return null;
  return serverVersion < SCHEMA_VERSION ? 'serverOutdated' : 'appOutdated';
}

/** Runs `exchange` after all earlier ones. If the server turns out to have changed, it starts over. */
export function enqueueExchange(
  exchange: Exchange,
  signal: AbortSignal,
): AppThunk<Promise<VersionMismatch | null>> {
  return (dispatch, _getState, { syncRuntime }) => {
    async function recoverAndRetry(error: unknown): Promise<void> {
      if (signal.aborted) throw error;
      if (hasErrorCode(error, 'unknown_checkpoint')) {
        await dispatch(enqueueWrite(prepareFullMerge));
        dispatch(serverRestoreDetected());
      } else if (!hasErrorCode(error, 'unsupported_schema_version')) {
        throw error;
      }
      syncRuntime.serverState = null;
      await dispatch(pushAndPullRows(signal));
    }

    return syncRuntime.exchangeQueue(async () => {
      if (signal.aborted) throw new Error('The exchange was aborted');
      try {
        await dispatch(exchange(signal)).catch(recoverAndRetry);
        return getVersionMismatch(syncRuntime.serverState?.schemaVersion);
      } catch (error) {
        syncRuntime.serverState = null;
        dispatch(contactLost());
        throw error;
      }
    });
  };
}

import type { AppThunk } from '../create-store';
import { uploadMedia } from '../media/upload-media';
import { enqueueExchange, pushAndPullRows } from './exchange-rows';
import { createRejectedChange, isRejected } from './pending-rows';
import {
  changesRejected,
  cycleProgressed,
  pendingFilesCounted,
  type VersionMismatch,
} from './sync-slice';

/** Exchanges rows, then uploads files. */
export function runSyncCycle(signal: AbortSignal): AppThunk<Promise<VersionMismatch | null>> {
  return async (dispatch, getState) => {
    const versionMismatch = await dispatch(enqueueExchange(pushAndPullRows, signal));
    if (versionMismatch === 'serverOutdated') return versionMismatch;
    await dispatch(
      uploadMedia({
        signal,
        syncRows: async () => void (await dispatch(enqueueExchange(pushAndPullRows, signal))),
        isRejected: (row) => isRejected(getState(), row),
        onRejected({ table, row }, { code }) {
          const reason = code === 'quota_exceeded' ? 'quotaExceeded' : 'invalidFile';
          dispatch(changesRejected([createRejectedChange(table, row, reason)]));
        },
        onProgress(completedCount, totalCount) {
          dispatch(pendingFilesCounted(totalCount - completedCount));
          if (totalCount > 0)
            dispatch(cycleProgressed({ phase: 'upload', completedCount, totalCount }));
        },
      }),
    );
    return versionMismatch;
  };
}

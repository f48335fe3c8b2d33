import { toInstant } from '@pet-records/domain/calendar/time-zone';

import { selectAccount } from '../account/account-selectors';
import { updateAccount } from '../account/session';
import type { AppThunk } from '../create-store';
import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import { uploadPhotos } from '../media/upload-media';

/** Pulls, pushes and uploads photos. Resolves to whether every pulled row was valid. */
export function runSyncCycle(signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const { session, syncedUser } = selectAccount(getState());
    // Before any row is exchanged, so that an interrupted first sync counts as one.
    if (syncedUser?.userId !== session?.userId) {
      await dispatch(updateAccount({ syncedUser: session }));
    }

    let areAllRowsValid = true;
    async function syncRows(): Promise<void> {
      areAllRowsValid = await dispatch(pullChanges(signal));
      await dispatch(pushChanges(signal));
    }
    await syncRows();
    await dispatch(uploadPhotos(signal, syncRows));

    await dispatch(updateAccount({ lastSyncedAt: toInstant(services.clock.getEpochMs()) }));
    return areAllRowsValid;
  };
}

import { hasStatus } from '../../services/api-client';
import { addAppListener, type AppThunk } from '../create-store';
import { storeLoaded } from '../persistence/storage-slice';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { runBetweenCycles } from '../sync/sync-control';
import { isForegroundOrReconnect } from '../sync/triggers';
import { selectSession } from './account-selectors';
import { removeDeviceRecords } from './device-records';
import { clearToken, endSession } from './session';

/** Inside the write queue, where a sign-in stores its token and its session in one task. */
async function readSignedOutToken({ getState, services }: Writer): Promise<string | null> {
  return selectSession(getState()) ? null : services.tokenStorage.readToken().catch(() => null);
}

/** Revokes the token of an ended session, then clears it. After a failure it stays for a retry. */
export function revokeSignedOutToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const token = await dispatch(enqueueWrite(readSignedOutToken));
    if (token === null) return;
    try {
      await services.api.revokeToken(token);
    } catch (error) {
      if (!hasStatus(error, 401)) return;
    }
    await dispatch(
      enqueueWrite(async (writer) => {
        if (token === (await readSignedOutToken(writer))) await clearToken(writer);
      }),
    );
  };
}

/** Works offline. Removing the records deletes nothing on the server. */
export function signOut({ removesRecords = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      enqueueWrite((writer) => endSession(writer, { isRemovalPending: removesRecords })),
    );
    void dispatch(revokeSignedOutToken());
    if (removesRecords) await dispatch(runBetweenCycles(enqueueWrite(removeDeviceRecords)));
  };
}

/** Also covers a token that the iOS keychain has kept from before the app was uninstalled. */
export function startTokenRevocation(): AppThunk {
  return (dispatch) => {
    dispatch(
      addAppListener({
        predicate: (action, state, previousState) =>
          state.storage.status === 'ready' &&
          (storeLoaded.match(action) || isForegroundOrReconnect(action, state, previousState)),
        effect: () => dispatch(revokeSignedOutToken()),
      }),
    );
  };
}

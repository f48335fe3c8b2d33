import { addAppListener, type AppThunk } from '../create-store';
import { startEntitlementChecks } from '../entitlement/start-entitlement-checks';
import { partitionsWritten } from '../tables/tables-reducer';
import { countPendingInPartition } from './pending-rows';
import { requestAutoSync, scheduleSyncAfterEdit, forceSync } from './sync-scheduler';
import { selectCanSync, selectIsAutoSyncEnabled } from './sync-selectors';
import { connectivityChanged } from './sync-slice';
import { isForegroundOrReconnect } from './triggers';

/** Attaches the listeners that keep the session, the entitlement and the rows up to date. */
export function startSync(): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.network.addConnectivityListener((isConnected) =>
      dispatch(connectivityChanged(isConnected)),
    );
    dispatch(startEntitlementChecks());

    // Launch, sign-in or a new entitlement. Each also ends the effect of a 402 or 403.
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectCanSync(state) && !selectCanSync(previousState) && state.sync.isConnected,
        effect: () => dispatch(forceSync()),
      }),
    );
    dispatch(
      addAppListener({
        predicate: isForegroundOrReconnect,
        effect: () => dispatch(requestAutoSync()),
      }),
    );
    dispatch(
      addAppListener({
        predicate: (action, state) =>
          partitionsWritten.match(action) &&
          selectIsAutoSyncEnabled(state) &&
          action.payload.some(({ partition }) => countPendingInPartition(partition) > 0),
        effect: () => dispatch(scheduleSyncAfterEdit()),
      }),
    );
  };
}

import { startTokenRevocation } from '../account/sign-out';
import { addAppListener, type AppThunk } from '../create-store';
import { startEntitlementChecks } from '../entitlement/start-entitlement-checks';
import { selectLanguage } from '../language/load-language';
import { partitionsWritten } from '../tables/tables-reducer';
import { serverRestoreDetected } from './exchange-rows';
import { startLiveSync } from './live-sync';
import { selectPendingCount } from './pending-rows';
import { forceSync, requestAutoSync, scheduleSyncAfterEdit } from './sync-scheduler';
import { selectCanSync, selectIsAutoSyncEnabled } from './sync-selectors';
import { activityChanged, connectivityChanged } from './sync-slice';
import { isForegroundOrReconnect } from './triggers';

function startConnectionTracking(): AppThunk {
  return (dispatch, getState, { services: { api, network }, syncRuntime }) => {
    network.addConnectivityListener((isConnected) => {
      if (!isConnected) syncRuntime.serverState = null;
      dispatch(connectivityChanged(isConnected));
    });
    network.addActivityListener((isActive) => dispatch(activityChanged(isActive)));

    api.setLanguage(selectLanguage(getState()));
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectLanguage(state) !== selectLanguage(previousState),
        effect: () => api.setLanguage(selectLanguage(getState())),
      }),
    );
  };
}

/** Attaches the listeners that keep the session, the entitlement and the rows up to date. */
export function startSync(): AppThunk {
  return (dispatch) => {
    dispatch(startConnectionTracking());
    dispatch(startEntitlementChecks());
    dispatch(startTokenRevocation());
    dispatch(startLiveSync());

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
        predicate: (action, state, previousState) =>
          isForegroundOrReconnect(action, state, previousState) ||
          serverRestoreDetected.match(action) ||
          (previousState.sync.failure === 'serverOutdated' && state.sync.failure === null),
        effect: () => dispatch(requestAutoSync()),
      }),
    );
    dispatch(
      addAppListener({
        predicate: (action, state) =>
          partitionsWritten.match(action) &&
          selectIsAutoSyncEnabled(state) &&
          selectPendingCount(state) > 0,
        effect: () => dispatch(scheduleSyncAfterEdit()),
      }),
    );
  };
}

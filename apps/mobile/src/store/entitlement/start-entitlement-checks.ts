import { isEntitlementCheckDue, isInGracePeriod } from '@pet-records/domain/billing/entitlement';
import type { UnknownAction } from '@reduxjs/toolkit';

import { addAppListener, type AppThunk } from '../create-store';
import { environmentRefreshed } from '../environment/environment-slice';
import { storeLoaded } from '../persistence/storage-slice';
import type { RootState } from '../root-reducer';
import { isForegroundOrReconnect } from '../sync/triggers';
import { checkEntitlement } from './check-entitlement';
import { selectEntitlement } from './entitlement-selectors';

function isCheckTrigger(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  if (state.storage.status !== 'ready' || !state.sync.isConnected) return false;
  const entitlement = selectEntitlement(state);
  const { nowMs } = state.environment;
  // The paid period can end while the app stays open, and grace applies only without the server.
  if (environmentRefreshed.match(action)) return isInGracePeriod(entitlement, nowMs);
  return (
    isForegroundOrReconnect(action, state, previousState) &&
    isEntitlementCheckDue(entitlement, nowMs)
  );
}

export function startEntitlementChecks(): AppThunk {
  return (dispatch) => {
    dispatch(
      addAppListener({ actionCreator: storeLoaded, effect: () => dispatch(checkEntitlement()) }),
    );
    dispatch(
      addAppListener({ predicate: isCheckTrigger, effect: () => dispatch(checkEntitlement()) }),
    );
  };
}

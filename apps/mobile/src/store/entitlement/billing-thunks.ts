import type { Plan, SubscriptionStatus } from '@pet-records/domain/api/billing';
import { toEntitlement } from '@pet-records/domain/billing/entitlement';

import type { Billing } from '../../services/billing';
import { selectSession } from '../account/account-selectors';
import { runAuthenticated } from '../account/session';
import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { checkEntitlement } from './check-entitlement';

// Each thunk calls `Billing` before its first `await`, so that the call is part of the user gesture.

/** Stores the status that `requestStatus` yields, if any, and resolves to whether it is active. */
function updateEntitlement(
  requestStatus: (billing: Billing) => Promise<SubscriptionStatus | null>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const session = selectSession(getState());
    const status = await dispatch(runAuthenticated(() => requestStatus(services.billing)));
    return dispatch(
      enqueueWrite(async ({ nowMs, writeDocument }) => {
        if (!status || session !== selectSession(getState())) return false;
        await writeDocument('entitlement', toEntitlement(status, nowMs));
        return status.active;
      }),
    );
  };
}

/** Resolves to whether the user paid. Without a payment, the entitlement is unchanged. */
export function purchasePlan(plan: Plan): AppThunk<Promise<boolean>> {
  return updateEntitlement((billing) => billing.purchase(plan));
}

/** Resolves to whether the account has an active subscription. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return updateEntitlement((billing) => billing.restore());
}

export function manageSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(runAuthenticated(services.billing.openManagement));
    await dispatch(checkEntitlement());
  };
}

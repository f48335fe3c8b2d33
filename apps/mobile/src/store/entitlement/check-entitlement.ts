import { toEntitlement } from '@pet-records/domain/billing/entitlement';

import { ApiError } from '../../services/api-client';
import { selectSession } from '../account/account-selectors';
import { runAuthenticated } from '../account/session';
import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { selectEntitlement } from './entitlement-selectors';

/**
 * Extends the session and stores the current subscription status. It never rejects: after a failure
 * the cached entitlement stays in use. While signed out it sends nothing.
 */
export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { api, billing } }) => {
    if (!selectSession(getState())) return;
    const cachedEntitlement = selectEntitlement(getState());
    try {
      const [status] = await dispatch(
        runAuthenticated(() => Promise.all([billing.getStatus(), api.refreshSession()])),
      );
      await dispatch(
        enqueueWrite(async ({ nowMs, writeDocument }) => {
          // A purchase or a sign-out during the request is newer than its response.
          if (selectEntitlement(getState()) !== cachedEntitlement) return;
          await writeDocument('entitlement', toEntitlement(status, nowMs));
        }),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) console.warn('Checking the entitlement failed', error);
    }
  };
}

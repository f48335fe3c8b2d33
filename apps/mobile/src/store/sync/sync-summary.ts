import { selectAccount } from '../account/account-selectors';
import { selectIsPaymentOverdue } from '../entitlement/entitlement-selectors';
import type { RootState } from '../root-reducer';
import { selectPendingCount } from './pending-rows';
import { listRejectedChanges, selectSyncStatus } from './sync-selectors';

export type SyncSummary =
  | 'signedOut'
  | 'sessionExpired'
  | 'paymentOverdue'
  | 'off'
  | 'syncing'
  | 'offline'
  | 'needsAttention'
  | 'aboutToSync'
  | 'upToDate';

export function selectSyncSummary(state: RootState): SyncSummary {
  const { session, expiredEmail, isOwnerDeleted } = selectAccount(state);
  if (!session) return expiredEmail === null || isOwnerDeleted ? 'signedOut' : 'sessionExpired';
  const status = selectSyncStatus(state);
  if (status === 'off') return selectIsPaymentOverdue(state) ? 'paymentOverdue' : 'off';
  if (status === 'syncing') return 'syncing';
  const { isConnected, isCurrent } = state.sync;
  if (!isConnected) return 'offline';
  if (status === 'error' || listRejectedChanges(state).length > 0) return 'needsAttention';
  return isCurrent && selectPendingCount(state) === 0 ? 'upToDate' : 'aboutToSync';
}

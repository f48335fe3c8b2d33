import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';

import { selectAccount } from '../account/account-selectors';
import { selectEntitlement, selectIsPaymentOverdue } from '../entitlement/entitlement-selectors';
import type { RootState } from '../root-reducer';
import { listRejectedChanges, selectCanSync } from './sync-selectors';
import type { VersionMismatch } from './sync-slice';

/** `connecting` is `outOfContact` with a pull under way that has not failed. */
export type SyncNoticeCode =
  | 'accountDeleted'
  | 'sessionExpired'
  | 'paymentOverdue'
  | 'subscriptionEnded'
  | 'connecting'
  | 'outOfContact'
  | 'rejectedChanges'
  | VersionMismatch;

/** How long after the end of a subscription a device that used to sync says so. */
const LAPSE_NOTICE_MS = 7 * MS_PER_DAY;

/** Why the records on this device may differ from those on the account's other devices. */
export function selectSyncNotice(state: RootState): SyncNoticeCode | null {
  const { session, expiredEmail, isOwnerDeleted, lastSyncedAt } = selectAccount(state);
  if (expiredEmail !== null) return isOwnerDeleted ? 'accountDeleted' : 'sessionExpired';
  if (!session) return null;
  if (selectIsPaymentOverdue(state)) return 'paymentOverdue';
  if (!selectCanSync(state)) {
    const { active, expiresAt } = selectEntitlement(state);
    // The grace period has run out without an answer from the server.
    if (active) return 'outOfContact';
    if (lastSyncedAt === null || expiresAt === null) return null;
    return state.environment.nowMs - Date.parse(expiresAt) < LAPSE_NOTICE_MS
      ? 'subscriptionEnded'
      : null;
  }

  const { isConnected, isCurrent, failure } = state.sync;
  if (failure === 'appOutdated' || failure === 'serverOutdated') return failure;
  if (!isConnected) return 'outOfContact';
  if (!isCurrent) return failure === null ? 'connecting' : 'outOfContact';
  return listRejectedChanges(state).length > 0 ? 'rejectedChanges' : null;
}

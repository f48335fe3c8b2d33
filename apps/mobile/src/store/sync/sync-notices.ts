import { selectAccount } from '../account/account-selectors';
import { selectEntitlement } from '../entitlement/entitlement-selectors';
import type { RootState } from '../root-reducer';
import { selectCanSync } from './sync-selectors';

export type SyncNoticeCode = 'sessionExpired' | 'paymentOverdue' | 'appOutdated' | 'outOfContact';

/** Why the records on this device may differ from those on the account's other devices. */
export function selectSyncNotice(state: RootState): SyncNoticeCode | null {
  const { active, willRenew } = selectEntitlement(state);
  const { isConnected, failure } = state.sync;
  if (selectAccount(state).expiredEmail !== null) return 'sessionExpired';
  if (!active && willRenew) return 'paymentOverdue';
  if (!selectCanSync(state)) return null;
  if (failure === 'outdated') return 'appOutdated';
  return !isConnected || failure !== null ? 'outOfContact' : null;
}

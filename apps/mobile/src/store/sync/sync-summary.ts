import { selectAccount } from '../account/account-selectors';
import type { RootState } from '../root-reducer';
import { selectPendingCount } from './pending-rows';
import { listRefusals, selectSyncStatus } from './sync-selectors';

export type SyncSummary =
  | 'Not signed in'
  | 'Sign in again to sync'
  | 'Sync is off'
  | 'Syncing…'
  | 'Offline'
  | 'Needs attention'
  | 'About to sync'
  | 'Up to date';

/** The state of sync in the user's words. */
export function selectSyncSummary(state: RootState): SyncSummary {
  const { session, expiredEmail } = selectAccount(state);
  if (!session) return expiredEmail === null ? 'Not signed in' : 'Sign in again to sync';
  const status = selectSyncStatus(state);
  if (status === 'off') return 'Sync is off';
  if (status === 'syncing') return 'Syncing…';
  if (!state.sync.isConnected) return 'Offline';
  if (status === 'error' || listRefusals(state).length > 0) return 'Needs attention';
  return selectPendingCount(state) > 0 ? 'About to sync' : 'Up to date';
}

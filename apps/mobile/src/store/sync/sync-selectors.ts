import { selectSession } from '../account/account-selectors';
import { selectIsSubscriber } from '../entitlement/entitlement-selectors';
import type { RootState } from '../root-reducer';
import { selectStoredRow } from '../tables/row-selectors';
import type { RejectedChange } from './sync-slice';

type SyncStatus = 'off' | 'idle' | 'syncing' | 'error';

export function selectCanSync(state: RootState): boolean {
  return (
    selectSession(state) !== null && state.storage.status === 'ready' && selectIsSubscriber(state)
  );
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const { isRunning, failure } = state.sync;
  if (!selectCanSync(state)) return 'off';
  if (isRunning) return 'syncing';
  if (failure === 'denied') return 'off';
  return failure === null ? 'idle' : 'error';
}

export function selectIsAutoSyncEnabled(state: RootState): boolean {
  return selectSyncStatus(state) !== 'off' && state.sync.isConnected;
}

/** The rejected changes whose rows have not changed since. Not memoized. */
export function listRejectedChanges(state: RootState): RejectedChange[] {
  return Object.values(state.sync.rejectedChanges).filter(
    (change) => selectStoredRow(state, change.table, change)?.row.updatedAt === change.updatedAt,
  );
}

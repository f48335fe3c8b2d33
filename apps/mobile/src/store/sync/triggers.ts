import type { UnknownAction } from '@reduxjs/toolkit';

import { appForegrounded } from '../environment/track-environment';
import type { RootState } from '../root-reducer';

/** A listener predicate for the moments after which the server may have changed unnoticed. */
export function isForegroundOrReconnect(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  const hasReconnected = state.sync.isConnected && !previousState.sync.isConnected;
  return hasReconnected || appForegrounded.match(action);
}

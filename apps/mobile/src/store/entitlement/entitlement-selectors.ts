import { type Entitlement, isEntitled } from '@pet-records/domain/billing/entitlement';

import type { RootState } from '../root-reducer';

export function selectEntitlement(state: RootState): Entitlement {
  return state.documents.entitlement;
}

export function selectIsSubscriber(state: RootState, nowMs = state.environment.nowMs): boolean {
  return isEntitled(selectEntitlement(state), nowMs);
}

import {
  type Entitlement,
  isEntitled,
  isPaymentOverdue,
} from '@pet-records/domain/billing/entitlement';

import type { RootState } from '../root-reducer';

export function selectEntitlement(state: RootState): Entitlement {
  return state.documents.entitlement;
}

export function selectIsSubscriber(state: RootState, nowMs = state.environment.nowMs): boolean {
  return isEntitled(selectEntitlement(state), nowMs);
}

export function selectIsPaymentOverdue(state: RootState): boolean {
  return isPaymentOverdue(selectEntitlement(state));
}

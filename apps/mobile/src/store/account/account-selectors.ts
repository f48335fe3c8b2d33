import type { SessionResponse } from '@pet-records/domain/api/auth';

import type { RootState } from '../root-reducer';
import type { Account } from './account-schema';

export function selectAccount(state: RootState): Account {
  return state.documents.account;
}

/** `null` while signed out. The object keeps its identity from sign-in to sign-out. */
export function selectSession(state: RootState): SessionResponse | null {
  return selectAccount(state).session;
}

import type { PushChange, PushResult } from '@pet-records/domain/api/sync';

import type { Queryable } from '../../database/database';
import type { Session } from '../auth/authentication';

/** A transaction that holds the user's lock, with the account's counters as it has changed them. */
export interface AccountWrite {
  readonly transaction: Queryable;
  readonly userId: string;
  readonly nowMs: number;
  syncCursorMs: number;
  rowCount: number;
}

/** The state of one push, which the write to each table updates. */
export interface PushState extends AccountWrite {
  readonly session: Session;
  /** The client's. */
  readonly schemaVersion: number;
  readonly results: Map<PushChange, PushResult>;
  /** The space that the response has left for the rows of `stale` results. */
  remainingResponseBytes: number;
}

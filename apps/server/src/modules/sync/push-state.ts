import type { PushChange, PushResult } from '@pet-records/domain/api/sync';

import type { Queryable } from '../../database/database';
import type { Session } from '../auth/authentication';

/** The state of one push, which the write to each table updates. */
export interface PushState {
  readonly connection: Queryable;
  readonly userId: string;
  readonly nowMs: number;
  /** The result of `encodeNotifiedChange`, if the push is stored as it was sent. */
  readonly notifiedChange: string | null;
  /** The account's cursor before the first write. */
  startCursorMs?: number;
  endCursorMs: number;
  checkpoint: string;
  readonly session: Session;
  /** The client's. */
  readonly schemaVersion: number;
  readonly results: Map<PushChange, PushResult>;
  /** The space that the response has left for the rows of `stale` results. */
  remainingResponseBytes: number;
}

import { randomBytes } from 'node:crypto';

import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';

import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';

// Each push gives its account a new, random checkpoint. A database that is restored from a backup
// therefore lacks every later one, however many pushes follow the restore.

/** A device whose checkpoint has expired does a full merge, which is slow but loses nothing. */
export const CHECKPOINT_RETENTION_MS = 90 * MS_PER_DAY;
const NONCE_BYTE_COUNT = 6;

const FIND_CHECKPOINT_STATEMENT = {
  name: 'find_checkpoint',
  text: 'SELECT FROM superseded_checkpoints WHERE user_id = $1 AND checkpoint = $2',
};

/** The random part of a checkpoint, which follows the account's cursor. */
export function createCheckpointNonce(): string {
  return randomBytes(NONCE_BYTE_COUNT).toString('hex');
}

/** Throws a 409 error unless `clientCheckpoint` is absent, or is one that `account` has or had. */
export async function assertKnownCheckpoint(
  connection: Queryable,
  account: { userId: string; checkpoint: string },
  clientCheckpoint: string | undefined,
): Promise<void> {
  if (clientCheckpoint === undefined || clientCheckpoint === account.checkpoint) return;
  const matches = await connection.query(FIND_CHECKPOINT_STATEMENT, [
    account.userId,
    clientCheckpoint,
  ]);
  if (matches.length > 0) return;
  throw new ApiError('unknown_checkpoint', `The account has no checkpoint ${clientCheckpoint}.`);
}

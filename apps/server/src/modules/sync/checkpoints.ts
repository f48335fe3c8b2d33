import { randomBytes } from 'node:crypto';

import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';

import { ACCOUNT_CHANNEL } from '../../database/account-listener';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';
import type { AccountWrite } from './push-state';

// Each push gives its account a new, random checkpoint. A database that is restored from a backup
// therefore lacks every later one, however many pushes follow the restore.

/** A device whose checkpoint has expired does a full merge, which is slow but loses nothing. */
const RETENTION_MS = 90 * MS_PER_DAY;
const CURSOR_DIGIT_COUNT = 15;
const NONCE_BYTE_COUNT = 6;

const RECORD_PUSH_STATEMENT = {
  name: 'record_push',
  text: `
    WITH superseded AS (
      INSERT INTO superseded_checkpoints SELECT id, checkpoint, $5 FROM users WHERE id = $1
    )
    UPDATE users SET sync_cursor = $2, row_count = $3, checkpoint = $4 WHERE id = $1
    RETURNING pg_notify('${ACCOUNT_CHANNEL}', id::text)`,
};

const FIND_CHECKPOINT_STATEMENT = {
  name: 'find_checkpoint',
  text: 'SELECT FROM superseded_checkpoints WHERE user_id = $1 AND checkpoint = $2',
};

/** Stores the account's state after a push, wakes its waiting pulls and returns its checkpoint. */
export async function recordPush({
  transaction,
  userId,
  syncCursorMs,
  rowCount,
  nowMs,
}: AccountWrite): Promise<string> {
  const nonce = randomBytes(NONCE_BYTE_COUNT).toString('hex');
  const checkpoint = `${String(syncCursorMs).padStart(CURSOR_DIGIT_COUNT, '0')}-${nonce}`;
  const expiresAt = new Date(nowMs + RETENTION_MS);
  await transaction.query(RECORD_PUSH_STATEMENT, [
    userId,
    syncCursorMs,
    rowCount,
    checkpoint,
    expiresAt,
  ]);
  return checkpoint;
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

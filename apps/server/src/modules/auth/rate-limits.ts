import { acquireAdvisoryLock, type Queryable, queryRow } from '../../database/database';
import { ApiError } from '../../http/api-error';

/** At most `maxEventCount` events per subject in any period of `windowMs`. */
export interface RateLimit {
  name: string;
  maxEventCount: number;
  windowMs: number;
}

interface RateLimitPermit {
  /** Counts one event against the limit and returns its id. */
  recordEvent(): Promise<string>;
}

/**
 * Throws a 429 error if `subject` has reached `limit`. Other requests for the same limit and subject
 * wait until `transaction` ends, so concurrency cannot exceed the limit.
 */
export async function acquireRateLimitPermit(
  transaction: Queryable,
  limit: RateLimit,
  subject: string,
  nowMs: number,
): Promise<RateLimitPermit> {
  const key = `${limit.name}:${subject}`;
  await acquireAdvisoryLock(transaction, key);
  const [blockingEvent] = await transaction.query<{ expiresAt: Date }>(
    `SELECT expires_at AS "expiresAt" FROM rate_limit_events
     WHERE key_hash = hashtextextended($1, 0) AND expires_at > $2
     ORDER BY expires_at DESC OFFSET $3 LIMIT 1`,
    [key, new Date(nowMs), limit.maxEventCount - 1],
  );
  if (blockingEvent) {
    throw new ApiError('rate_limited', `The limit is ${limit.maxEventCount} ${limit.name}.`, {
      retryAfterSeconds: Math.ceil((blockingEvent.expiresAt.getTime() - nowMs) / 1000),
    });
  }
  return {
    async recordEvent() {
      const { id } = await queryRow<{ id: string }>(
        transaction,
        `INSERT INTO rate_limit_events (key_hash, expires_at)
         VALUES (hashtextextended($1, 0), $2) RETURNING id`,
        [key, new Date(nowMs + limit.windowMs)],
      );
      return id;
    },
  };
}

export async function deleteRateLimitEvent(connection: Queryable, eventId: string): Promise<void> {
  await connection.query('DELETE FROM rate_limit_events WHERE id = $1', [eventId]);
}

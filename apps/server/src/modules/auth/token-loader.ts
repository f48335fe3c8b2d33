import DataLoader from 'dataloader';

import type { Clock } from '../../clock';
import type { Queryable } from '../../database/database';
import type { SubscriptionRecord } from '../billing/subscription-status';
import type { TokenScope } from './tokens';

export interface TokenRecord extends SubscriptionRecord {
  scope: TokenScope;
  /** A token outlives its account, so that a device can learn of the deletion. The rest is then null. */
  isAccountDeleted: boolean;
  userId: string;
  email: string;
  /** The cursor of the user's latest committed change. */
  syncCursorMs: number;
  checkpoint: string;
  /** See `sync/last-deletion.ts`. */
  lastDeletion: { id: string; deletedAt: string | null; baseUpdatedAt: string | null } | null;
}

/** Resolves to `undefined` for the hash of an unknown or expired token. */
export type TokenLoader = (tokenHash: string) => Promise<TokenRecord | undefined>;

/**
 * Reads the cursor and the subscription too, so that a pull with nothing new needs no other query. The
 * subquery hides the array's length, for which PostgreSQL would plan each execution again.
 */
const FIND_TOKENS_STATEMENT = {
  name: 'find_tokens',
  text: `
    SELECT '\\x' || encode(token_hash, 'hex') AS "tokenHash", scope, users.id AS "userId", email,
      users.id IS NULL AS "isAccountDeleted", sync_cursor::float8 AS "syncCursorMs", checkpoint,
      last_deletion AS "lastDeletion",
      plan, will_renew IS TRUE AS "willRenew", pending_payment AS "pendingPayment",
      (extract(epoch FROM subscriptions.expires_at) * 1000)::float8 AS "expiresAtMs"
    FROM tokens
    LEFT JOIN users ON users.id = tokens.user_id
    LEFT JOIN subscriptions ON subscriptions.user_id = tokens.user_id
    WHERE token_hash = ANY((SELECT $1::bytea[])::bytea[]) AND tokens.expires_at > $2`,
};

/**
 * Requests that arrive in the same turn of the event loop share one query. Nothing is cached, so a
 * revocation on any instance applies to the next request.
 */
export function createTokenLoader(database: Queryable, clock: Clock): TokenLoader {
  const loader = new DataLoader<string, TokenRecord | undefined>(
    async (tokenHashes) => {
      const rows = await database.query<TokenRecord & { tokenHash: string }>(
        FIND_TOKENS_STATEMENT,
        [tokenHashes, new Date(clock.getNowMs())],
      );
      const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => rowsByHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
  return (tokenHash) => loader.load(tokenHash);
}

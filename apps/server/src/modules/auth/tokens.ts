import { hash, randomBytes } from 'node:crypto';

import { MS_PER_DAY, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';

import type { Queryable } from '../../database/database';

export type TokenScope = 'session' | 'subscription_page';

const TOKEN_BYTE_COUNT = 32;
const LIFETIME_MS_BY_SCOPE: Record<TokenScope, number> = {
  session: 90 * MS_PER_DAY,
  subscription_page: 15 * MS_PER_MINUTE,
};

/** In PostgreSQL's text form of a `bytea`, which is cheaper to create and to send than a `Buffer`. */
export function hashToken(token: string): string {
  return `\\x${hash('sha256', token)}`;
}

export async function issueToken(
  connection: Queryable,
  userId: string,
  scope: TokenScope,
  nowMs: number,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await connection.query(
    'INSERT INTO tokens (token_hash, user_id, scope, expires_at) VALUES ($1, $2, $3, $4)',
    [hashToken(token), userId, scope, new Date(nowMs + LIFETIME_MS_BY_SCOPE[scope])],
  );
  return token;
}

export async function extendSessionToken(
  connection: Queryable,
  tokenHash: string,
  nowMs: number,
): Promise<void> {
  await connection.query('UPDATE tokens SET expires_at = $2 WHERE token_hash = $1', [
    tokenHash,
    new Date(nowMs + LIFETIME_MS_BY_SCOPE.session),
  ]);
}

/** Also revokes the user's subscription page links, which may be left in a browser's history. */
export async function revokeSessionToken(
  connection: Queryable,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await connection.query(
    `DELETE FROM tokens WHERE user_id = $1 AND (token_hash = $2 OR scope = 'subscription_page')`,
    [userId, tokenHash],
  );
}

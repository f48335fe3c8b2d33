import type { SubscriptionStatus } from '@pet-records/domain/api/billing';
import type { FastifyRequest, RouteShorthandOptionsWithHandler, FastifyReply } from 'fastify';

import type { ServerContext } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { type SubscriptionRecord, toSubscriptionStatus } from '../billing/subscription-status';
import { hashToken, type TokenScope } from './tokens';

interface AuthenticatedUser {
  userId: string;
  email: string;
  /** The cursor of the user's latest committed change. */
  syncCursorMs: number;
}

export interface Session extends AuthenticatedUser {
  tokenHash: Buffer;
  subscription: SubscriptionStatus;
}

/** Reads the cursor and the subscription too, so that a pull with nothing new needs no other query. */
const FIND_SESSION_STATEMENT = {
  name: 'find_session',
  text: `
    SELECT users.id AS "userId", email, sync_cursor::float8 AS "syncCursorMs", plan,
      (extract(epoch FROM subscriptions.expires_at) * 1000)::float8 AS "expiresAtMs",
      will_renew IS TRUE AS "willRenew"
    FROM tokens
    JOIN users ON users.id = tokens.user_id
    LEFT JOIN subscriptions ON subscriptions.user_id = tokens.user_id
    WHERE token_hash = $1 AND scope = $2 AND tokens.expires_at > $3`,
};

export async function authenticateToken(
  { database, clock }: ServerContext,
  token: string,
  scope: TokenScope,
): Promise<Session> {
  const nowMs = clock.getNowMs();
  const tokenHash = hashToken(token);
  const [row] = await database.query<AuthenticatedUser & SubscriptionRecord>(
    FIND_SESSION_STATEMENT,
    [tokenHash, scope, new Date(nowMs)],
  );
  if (!row) throw new ApiError('unauthorized', 'The token is unknown, revoked or expired.');
  const { userId, email, syncCursorMs } = row;
  return { userId, email, syncCursorMs, tokenHash, subscription: toSubscriptionStatus(row, nowMs) };
}

export async function requireSession(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'Authorization must hold a Bearer token.');
  return authenticateToken(context, token, 'session');
}

/**
 * Route options that answer 401 or 402 before the body is read, so that only a subscriber can make
 * the server buffer and parse a large one.
 */
export function createSubscriberRoute(
  context: ServerContext,
  handleRequest: (session: Session, request: FastifyRequest, reply: FastifyReply) => unknown,
): RouteShorthandOptionsWithHandler {
  return {
    async onRequest(request) {
      const session = await requireSession(context, request);
      if (!session.subscription.active) {
        throw new ApiError('subscription_required', 'The account has no active subscription.');
      }
      request.setDecorator('session', session);
    },
    handler: (request, reply) => handleRequest(request.getDecorator('session'), request, reply),
  };
}

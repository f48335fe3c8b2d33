import type { FastifyReply, FastifyRequest, RouteHandlerMethod } from 'fastify';

import { type BudgetLimits, createBudget } from '../../capacity/budget';
import type { ServerContext } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { runAfterResponse } from '../../http/response-close';
import { isSubscriptionActive, type SubscriptionRecord } from '../billing/subscription-status';
import type { TokenRecord } from './token-loader';
import { hashToken, type TokenScope } from './tokens';
import { createAccountDeletedError } from './users';

export interface Session extends Pick<
  TokenRecord,
  'userId' | 'email' | 'syncCursorMs' | 'checkpoint' | 'lastDeletion'
> {
  tokenHash: string;
  subscription: SubscriptionRecord;
  isSubscribed: boolean;
}

const REQUEST_LIMITS: BudgetLimits = {
  resource: 'requests to this route',
  maxPerAccount: 32,
  maxTotal: 1000,
};

export async function authenticateToken(
  { loadToken, clock }: ServerContext,
  token: string,
  scope: TokenScope,
): Promise<Session> {
  const tokenHash = hashToken(token);
  const record = await loadToken(tokenHash);
  if (record?.scope !== scope) {
    throw new ApiError('unauthorized', 'The token is unknown, revoked or expired.');
  }
  if (record.isAccountDeleted) throw createAccountDeletedError();
  const { userId, email, syncCursorMs, checkpoint, lastDeletion } = record;
  const isSubscribed = isSubscriptionActive(record, clock.getNowMs());
  return {
    userId,
    email,
    syncCursorMs,
    checkpoint,
    lastDeletion,
    tokenHash,
    subscription: record,
    isSubscribed,
  };
}

export async function requireSession(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'Authorization must hold a Bearer token.');
  return authenticateToken(context, token, 'session');
}

export function assertSubscribed({ isSubscribed }: Session): void {
  if (isSubscribed) return;
  throw new ApiError('subscription_required', 'The account has no active subscription.');
}

/**
 * The handler of a route that needs a token. A request counts against the route's `limits` until
 * `handleRequest` has settled and the response is sent or abandoned.
 */
export function createSessionHandler(
  context: ServerContext,
  handleRequest: (session: Session, request: FastifyRequest, reply: FastifyReply) => unknown,
  limits: Partial<BudgetLimits> = {},
): RouteHandlerMethod {
  const requestBudget = createBudget({ ...REQUEST_LIMITS, ...limits });
  return async (request, reply) => {
    const session = await requireSession(context, request);
    const release = requestBudget.reserve(session.userId, 1);
    try {
      return await handleRequest(session, request, reply);
    } finally {
      runAfterResponse(reply, release);
    }
  };
}

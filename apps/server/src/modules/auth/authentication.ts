import type { SubscriptionStatus } from '@pet-records/domain/api/billing';
import type { FastifyRequest, RouteShorthandOptionsWithHandler, FastifyReply } from 'fastify';

import type { ServerContext } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { toSubscriptionStatus } from '../billing/subscription-status';
import type { TokenRecord } from './token-loader';
import { hashToken, type TokenScope } from './tokens';

export interface Session extends Pick<TokenRecord, 'userId' | 'email' | 'syncCursorMs'> {
  tokenHash: Buffer;
  subscription: SubscriptionStatus;
}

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
  const { userId, email, syncCursorMs } = record;
  const subscription = toSubscriptionStatus(record, clock.getNowMs());
  return { userId, email, syncCursorMs, tokenHash, subscription };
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

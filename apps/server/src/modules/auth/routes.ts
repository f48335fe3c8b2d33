import {
  codeRequestSchema,
  type SessionResponse,
  verifyRequestSchema,
} from '@pet-records/domain/api/auth';
import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../../dependencies';
import { parseInput } from '../../http/api-error';
import { requireSession } from './authentication';
import { deleteAccount } from './delete-account';
import { sendSignInCode, verifySignInCode } from './sign-in';
import { extendSessionToken, revokeSessionToken } from './tokens';

export function registerAuthRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, clock } = context;

  server.post('/auth/request-code', async (request, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await sendSignInCode(context, email, request.ip);
    return reply.code(204).send();
  });

  server.post('/auth/verify', (request) => {
    const { email, code } = parseInput(verifyRequestSchema, request.body);
    return verifySignInCode(context, email, code);
  });

  server.get('/auth/session', async (request): Promise<SessionResponse> => {
    const { userId, email, tokenHash } = await requireSession(context, request);
    await extendSessionToken(database, tokenHash, clock.getNowMs());
    return { userId, email, schemaVersion: SCHEMA_VERSION };
  });

  server.post('/auth/signout', async (request, reply) => {
    const { userId, tokenHash } = await requireSession(context, request);
    await revokeSessionToken(database, userId, tokenHash);
    return reply.code(204).send();
  });

  server.delete('/account', async (request, reply) => {
    const { userId } = await requireSession(context, request);
    await deleteAccount(context, userId);
    return reply.code(204).send();
  });
}

import {
  codeRequestSchema,
  type SessionResponse,
  verifyRequestSchema,
} from '@pet-records/domain/api/auth';
import { SCHEMA_VERSION } from '@pet-records/domain/tables/tables';
import type { FastifyInstance } from 'fastify';

import { createAccountQueue } from '../../capacity/task-queue';
import type { ServerContext } from '../../dependencies';
import { parseInput } from '../../http/api-error';
import { getRequestLanguage } from '../../http/language';
import { createSessionHandler } from './authentication';
import { deleteAccount } from './delete-account';
import { sendSignInCode, verifySignInCode } from './sign-in';
import { extendSessionToken, revokeSessionToken } from './tokens';

export function registerAuthRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, clock } = context;
  const enqueueDeletion = createAccountQueue(1);

  server.post('/auth/request-code', async (request, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await sendSignInCode(context, email, request.ip, getRequestLanguage(request));
    return reply.code(204).send();
  });

  server.post('/auth/verify', (request) => {
    const { email, code } = parseInput(verifyRequestSchema, request.body);
    return verifySignInCode(context, email, code);
  });

  server.get(
    '/auth/session',
    createSessionHandler(
      context,
      async ({ userId, email, tokenHash }): Promise<SessionResponse> => {
        await extendSessionToken(database, tokenHash, clock.getNowMs());
        return { userId, email, schemaVersion: SCHEMA_VERSION };
      },
    ),
  );

  server.post(
    '/auth/signout',
    createSessionHandler(context, async ({ userId, tokenHash }, _request, reply) => {
      await revokeSessionToken(database, userId, tokenHash);
      return reply.code(204).send();
    }),
  );

  server.delete(
    '/account',
    createSessionHandler(context, async ({ userId }, _request, reply) => {
      await enqueueDeletion(userId, () => deleteAccount(context, userId));
      return reply.code(204).send();
    }),
  );
}

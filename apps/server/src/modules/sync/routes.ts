import {
  MAX_PUSH_BYTES,
  MAX_PUSH_CHANGE_COUNT,
  pushRequestSchema,
  type PushResponse,
} from '@pet-records/domain/api/sync';
import { getDatePart, isCalendarDate } from '@pet-records/domain/calendar/calendar-date';
import { EPOCH } from '@pet-records/domain/sync/row-versions';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import type { ServerContext } from '../../dependencies';
import { ApiError, parseInput } from '../../http/api-error';
import { createSubscriberRoute } from '../auth/authentication';
import { pullChanges } from './pull';
import { pushChanges } from './push';

const CURSOR_MESSAGE = 'Expected the nextCursor of an earlier pull.';

const pullQuerySchema = v.object({
  since: v.optional(
    v.pipe(
      v.string(CURSOR_MESSAGE),
      v.isoTimestamp(CURSOR_MESSAGE),
      v.check((cursor) => isCalendarDate(getDatePart(cursor)), CURSOR_MESSAGE),
      v.transform(Date.parse),
      v.number(CURSOR_MESSAGE),
    ),
    EPOCH,
  ),
});

export function registerSyncRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/sync/push', {
    bodyLimit: MAX_PUSH_BYTES,
    ...createSubscriberRoute(context, async ({ userId }, request): Promise<PushResponse> => {
      const { changes } = parseInput(pushRequestSchema, request.body);
      if (changes.length > MAX_PUSH_CHANGE_COUNT) {
        throw new ApiError(
          'payload_too_large',
          `changes must have at most ${MAX_PUSH_CHANGE_COUNT} items, received ${changes.length}.`,
        );
      }
      return { results: await pushChanges(context, userId, changes) };
    }),
  });

  server.get(
    '/sync/pull',
    createSubscriberRoute(context, (session, request, reply) => {
      const { since } = parseInput(pullQuerySchema, request.query);
      reply.type('application/json; charset=utf-8');
      return pullChanges(context.database, session, since);
    }),
  );
}

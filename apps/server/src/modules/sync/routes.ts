import zlib from 'node:zlib';

import {
  MAX_PUSH_BYTES,
  MAX_PUSH_CHANGE_COUNT,
  pushRequestSchema,
  type PushResponse,
} from '@pet-records/domain/api/sync';
import { getDatePart, isCalendarDate } from '@pet-records/domain/calendar/calendar-date';
import { EPOCH } from '@pet-records/domain/schemas/fields';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import type { ServerContext } from '../../dependencies';
import { ApiError, parseInput } from '../../http/api-error';
import { createSubscriberRoute } from '../auth/authentication';
import { pullChanges } from './pull';
import { pushChanges } from './push';

const COMPRESSION_CHUNK_BYTES = 128 * 1024;
/** A response is compressed for one client only, so speed matters more than the last few bytes. */
const FAST_COMPRESSION = {
  // A typical page compresses in about 2 ms, and a stream over the thread pool doubles that.
  syncThreshold: 1024 ** 2,
  zlibOptions: { chunkSize: COMPRESSION_CHUNK_BYTES, level: zlib.constants.Z_BEST_SPEED },
  brotliOptions: {
    chunkSize: COMPRESSION_CHUNK_BYTES,
    params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 },
  },
};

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
    compress: FAST_COMPRESSION,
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

  server.get('/sync/pull', {
    compress: FAST_COMPRESSION,
    ...createSubscriberRoute(context, (session, request, reply) => {
      const { since } = parseInput(pullQuerySchema, request.query);
      reply.type('application/json; charset=utf-8');
      return pullChanges(context.database, session, since);
    }),
  });
}

import zlib from 'node:zlib';

import {
  MAX_PUSH_BYTES,
  NEXT_CURSOR_HEADER,
  type PullResponse,
} from '@pet-records/domain/api/sync';
import type { FastifyPluginCallback, FastifyReply, FastifyRequest } from 'fastify';

import type { ServerContext } from '../../dependencies';
import { parseInput } from '../../http/api-error';
import { deferBodyReading, openBody } from '../../http/request-body';
import { assertSubscribed, createSessionHandler, type Session } from '../auth/authentication';
import { omitLastDeletion } from './last-deletion';
import { parsePushRequest } from './parse-push-request';
import { encodePage, listChanges, type StoredChange, summarizePage } from './pull';
import { pullQuerySchema } from './pull-query';
import { pushChanges } from './push';
import { createSyncCapacity } from './sync-capacity';
import { waitForChanges } from './wait-for-changes';

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';
/** Every open app has a waiting pull, which takes little memory and no pooled connection. */
const PULL_REQUEST_LIMITS = { maxPerAccount: 128, maxTotal: 10_000 };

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

export const registerSyncRoutes: FastifyPluginCallback<ServerContext> = (server, context, done) => {
  const { database, clock } = context;
  const capacity = createSyncCapacity();

  function handlePush(
    session: Session,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<Buffer> {
    assertSubscribed(session);
    const body = openBody(request, { 'application/json': MAX_PUSH_BYTES });
    reply.type(JSON_CONTENT_TYPE);
    return capacity.runPush(session.userId, reply, body, async (bytes, maxResponseBytes) => {
      const push = { ...parsePushRequest(bytes), session, maxResponseBytes };
      return Buffer.from(JSON.stringify(await pushChanges(context, push)));
    });
  }

  async function handlePull(
    initialSession: Session,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<PullResponse | Buffer> {
    assertSubscribed(initialSession);
    const query = parseInput(pullQuerySchema, request.query);
    const { session, changes: knownChanges } = await waitForChanges(
      context,
      initialSession,
      query,
      reply,
    );
    const { userId, syncCursorMs } = session;
    if (syncCursorMs <= query.since) {
      return { changes: [], ...summarizePage(session, query.since, [], clock.getNowMs()) };
    }

    function buildResponse(changes: readonly StoredChange[]): Buffer {
      const summary = summarizePage(session, query.since, changes, clock.getNowMs());
      reply.type(JSON_CONTENT_TYPE);
      if (summary.hasMore) reply.header(NEXT_CURSOR_HEADER, summary.nextCursor);
      return encodePage(omitLastDeletion(session, query.since, changes), summary);
    }

    if (knownChanges) return buildResponse(knownChanges);
    return capacity.runPull(userId, reply, async (maxByteCount) =>
      buildResponse(await listChanges(database, userId, query.since, maxByteCount)),
    );
  }

  const options = { compress: FAST_COMPRESSION, config: { isJsonOnly: true } };
  deferBodyReading(server);
  server.post('/sync/push', options, createSessionHandler(context, handlePush));
  server.get('/sync/pull', options, createSessionHandler(context, handlePull, PULL_REQUEST_LIMITS));
  done();
};

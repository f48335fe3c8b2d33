import { finished } from 'node:stream';

import type { FastifyReply } from 'fastify';

import type { ServerContext } from '../../dependencies';
import { assertSubscribed, requireSession, type Session } from '../auth/authentication';
import { assertKnownCheckpoint } from './checkpoints';
import type { PullQuery } from './pull-query';

/**
 * Waits until the account has a change after `since`, `wait` seconds have passed, the client has
 * disconnected or the server closes. Returns the session with the account's state at that time. The
 * notification of the next push carries that state, and any other causes a new authentication.
 */
export async function waitForChanges(
  context: ServerContext,
  initialSession: Session,
  { since, wait, checkpoint }: PullQuery,
  reply: FastifyReply,
): Promise<Session> {
  const { database, accountListener } = context;
  let session = initialSession;
  await assertKnownCheckpoint(database, session, checkpoint);
  if (wait === 0 || session.syncCursorMs > since) return session;

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), wait * 1000);
  const removeCloseListener = finished(reply.raw, () => controller.abort());
  try {
    await accountListener.waitUntil(session.userId, controller.signal, async (details) => {
      const [supersededCheckpoint, nextCheckpoint = '', nextCursorMs] = details;
      if (supersededCheckpoint === session.checkpoint) {
        session = { ...session, checkpoint: nextCheckpoint, syncCursorMs: Number(nextCursorMs) };
      } else {
        session = await requireSession(context, reply.request);
        assertSubscribed(session);
        await assertKnownCheckpoint(database, session, checkpoint);
      }
      return session.syncCursorMs > since;
    });
    return session;
  } finally {
    clearTimeout(timer);
    removeCloseListener();
  }
}

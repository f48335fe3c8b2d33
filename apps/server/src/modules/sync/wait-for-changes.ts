import { finished } from 'node:stream';

import type { FastifyReply } from 'fastify';

import type { ServerContext } from '../../dependencies';
import { assertSubscribed, requireSession, type Session } from '../auth/authentication';
import { assertKnownCheckpoint } from './checkpoints';
import type { PullQuery } from './pull-query';

/**
 * Waits until the account has a change after `since`, `wait` seconds have passed, the client has
 * disconnected or the server closes. Returns the session as it is then. It is authenticated again
 * after each notification, so one that was revoked in the meantime gets no rows.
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
    await accountListener.waitUntil(session.userId, controller.signal, async () => {
      const previousCheckpoint = session.checkpoint;
      session = await requireSession(context, reply.request);
      assertSubscribed(session);
      if (session.checkpoint !== previousCheckpoint) {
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

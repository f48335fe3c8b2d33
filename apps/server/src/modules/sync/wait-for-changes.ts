import { finished } from 'node:stream';

import type { FastifyReply } from 'fastify';

import type { ServerContext } from '../../dependencies';
import { assertSubscribed, requireSession, type Session } from '../auth/authentication';
import type { ChangeNotification } from './change-notification';
import { assertKnownCheckpoint } from './checkpoints';
import type { StoredChange } from './pull';
import type { PullQuery } from './pull-query';

interface WaitResult {
  session: Session;
  /** All changes after `since`, if they are known without a query. */
  changes?: StoredChange[];
}

/** `null` unless `details` holds the change that directly follows the state in `session`. */
function applyNotification(session: Session, details: string): WaitResult | null {
  if (details === '') return null;
  const { supersededCheckpoint, checkpoint, cursorMs, change } = JSON.parse(
    details,
  ) as ChangeNotification;
  if (supersededCheckpoint !== session.checkpoint) return null;
  const changeJson = JSON.stringify(change);
  return {
    session: { ...session, checkpoint, syncCursorMs: cursorMs },
    changes: [{ cursorMs, changeJson, endOffset: Buffer.byteLength(changeJson) + 1 }],
  };
}

/**
 * Waits until the account has a change after `since`, `wait` seconds have passed, the client has
 * disconnected or the server closes. Returns the session as it is then. The end of a session has a
 * notification of its own, so one that was revoked in the meantime gets no later rows.
 */
export async function waitForChanges(
  context: ServerContext,
  initialSession: Session,
  { since, wait, checkpoint }: PullQuery,
  reply: FastifyReply,
): Promise<WaitResult> {
  const { database, accountListener } = context;
  let result: WaitResult = { session: initialSession };
  await assertKnownCheckpoint(database, initialSession, checkpoint);
  if (wait === 0 || initialSession.syncCursorMs > since) return result;

  async function reloadSession(): Promise<Session> {
    const session = await requireSession(context, reply.request);
    assertSubscribed(session);
    if (session.checkpoint !== result.session.checkpoint) {
      await assertKnownCheckpoint(database, session, checkpoint);
    }
    return session;
  }

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), wait * 1000);
  const removeCloseListener = finished(reply.raw, () => controller.abort());
  try {
    await accountListener.waitUntil(initialSession.userId, controller.signal, async (details) => {
      result = applyNotification(result.session, details) ?? { session: await reloadSession() };
      return result.session.syncCursorMs > since;
    });
    return result;
  } finally {
    clearTimeout(timer);
    removeCloseListener();
  }
}

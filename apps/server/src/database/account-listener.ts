import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { CONNECTION_TIMEOUT_MS } from './database';

/**
 * A notification's payload is the id of a user whose rows or sessions have changed. Details can follow,
 * after a space. A trigger on `tokens` sends the notifications for sessions.
 */
export const ACCOUNT_CHANNEL = 'account_changes';

const USER_ID_LENGTH = 36;
const RECONNECT_DELAY_MS = 1000;
/** A connection that a firewall has dropped fails only when it is used. */
const HEARTBEAT_INTERVAL_MS = 10_000;

export interface AccountListener {
  /**
   * Calls `isComplete` at once, and again whenever the account may have changed. Resolves when it
   * returns true, `signal` aborts or the listener closes. `isComplete` receives the details of the
   * first notification since its previous call, or none if one may have been lost.
   */
  waitUntil(
    userId: string,
    signal: AbortSignal,
    isComplete: (details: string) => Promise<boolean>,
  ): Promise<void>;
  close(): Promise<void>;
}

/**
 * Listens on one connection outside the pools. Notifications are lost while it is down, so every
 * watcher is woken after each attempt to connect.
 */
export function startAccountListener(databaseUrl: string, log: FastifyBaseLogger): AccountListener {
  const watchers = new EventEmitter().setMaxListeners(Infinity);
  const shutdown = new AbortController();

  function wakeAllWatchers(): void {
    for (const userId of watchers.eventNames()) watchers.emit(userId, '');
  }

  /** Rejects when the connection is lost or the listener closes. */
  async function listenOnNewConnection(): Promise<never> {
    const disconnection = new AbortController();
    const signal = AbortSignal.any([shutdown.signal, disconnection.signal]);
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    client.on('error', (error) => disconnection.abort(error));
    try {
      await client.connect();
      await client.query(`LISTEN ${ACCOUNT_CHANNEL}`);
      wakeAllWatchers();
      client.on('notification', ({ payload = '' }) =>
        watchers.emit(payload.slice(0, USER_ID_LENGTH), payload.slice(USER_ID_LENGTH + 1)),
      );
      for (;;) {
        await sleep(HEARTBEAT_INTERVAL_MS, null, { signal }).catch(() => signal.throwIfAborted());
        await client.query(`LISTEN ${ACCOUNT_CHANNEL}`);
      }
    } finally {
      await client.end();
    }
  }

  async function listenUntilClosed(): Promise<void> {
    const { signal } = shutdown;
    while (!signal.aborted) {
      await listenOnNewConnection().catch((error: unknown) => {
        if (!signal.aborted) log.warn({ err: error }, 'LISTEN connection lost');
      });
      wakeAllWatchers();
      await Promise.allSettled([sleep(RECONNECT_DELAY_MS, null, { signal })]);
    }
  }
  const completion = listenUntilClosed();

  return {
    async waitUntil(userId, signal, isComplete) {
      let resolveWakeUp: (details: string) => void = () => {};
      const wakeWatcher = (details: string): void => resolveWakeUp(details);
      watchers.on(userId, wakeWatcher);
      signal.addEventListener('abort', () => wakeWatcher(''));
      try {
        let details = '';
        while (!signal.aborted && !shutdown.signal.aborted) {
          // Created first, so that a change during `isComplete` is not missed.
          const wakeUp = new Promise<string>((resolve) => (resolveWakeUp = resolve));
          if (await isComplete(details)) return;
          details = await wakeUp;
        }
      } finally {
        watchers.off(userId, wakeWatcher);
      }
    },
    close() {
      shutdown.abort();
      wakeAllWatchers();
      return completion;
    },
  };
}

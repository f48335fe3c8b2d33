import pg from 'pg';
import { afterAll, beforeEach, expect, vi } from 'vitest';

import { createManualClock, startTestServer } from '../support/server/test-server';

export const START_INSTANT = '2027-01-07T12:00:00.000Z';

/** One server for a test file. Its clock and rate limits are reset before each test. */
export async function useTestServer({ clock = createManualClock(START_INSTANT), ...options } = {}) {
  const logLines = [];
  const logOptions = { level: 'info', stream: { write: (line) => void logLines.push(line) } };
  const server = await startTestServer({ clock, logOptions, ...options });
  afterAll(() => server.close());
  beforeEach(async () => {
    clock.setNowMs(Date.parse(START_INSTANT));
    await server.resetRateLimits();
  });
  return { ...server, clock, logLines };
}

export function expectError(response, status, code) {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { error: { code, message: expect.any(String) } },
  });
}

/** Sends `count` requests concurrently and returns how many ended with each status. */
export async function countStatuses(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function listSortedIds(changes) {
  return changes.map(({ id }) => id).sort();
}

/** Waits until a query on the database of `storage` is waiting for a lock. */
export function waitForBlockedQuery(storage) {
  const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await storage.query(sql)).length > 0, 30_000);
}

/** Takes the locks of `sql`, and holds them until the returned connection ends. */
export async function holdDatabaseLock(storage, sql) {
  const connection = new pg.Client(storage.databaseUrl);
  await connection.connect();
  await connection.query(`BEGIN; ${sql}`);
  return connection;
}

import { pullResponseSchema } from '@pet-records/domain/api/sync';
import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import pg from 'pg';
import * as v from 'valibot';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { createUserClient } from '../support/server/http-client';
import {
  createChange,
  createChanges,
  createLongChange,
  editChange,
} from '../support/server/sample-changes';
import { expectError, listSortedIds, START_INSTANT, useTestServer } from './use-test-server';

const server = await useTestServer();
const secondInstance = await useTestServer({ storage: server.storage });
let user;
beforeEach(async () => {
  user = await server.signInSubscriber();
});

it('gives an empty account a cursor from which its first row is pulled', async () => {
  const page = v.parse(pullResponseSchema, await user.pullPage());
  expect(page).toMatchObject({ changes: [], hasMore: false });
  const changes = createChanges(1);
  await user.pushChanges(changes);
  expect(await user.pullPage(page.nextCursor)).toEqual({
    changes,
    nextCursor: START_INSTANT,
    hasMore: false,
    schemaVersion: 2,
    serverTime: START_INSTANT,
    checkpoint: expect.any(String),
  });
});

it('pulls each of 2,500 rows with one updatedAt exactly once, 1,000 per page', async () => {
  const batches = [1000, 1000, 500].map(createChanges);
  for (const batch of batches) await user.pushChanges(batch);
  const pages = [await user.pullPage()];
  while (pages.length < 4) pages.push(await user.pullPage(pages.at(-1).nextCursor));
  expect(pages.map(({ changes }) => changes.length)).toEqual([1000, 1000, 500, 0]);
  expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, true, false, false]);
  expect(listSortedIds(pages.flatMap(({ changes }) => changes))).toEqual(
    listSortedIds(batches.flat()),
  );
});

it('ends a page of long rows near 8 MB', async () => {
  const changes = Array.from({ length: 240 }, () => createLongChange());
  await user.pushChanges(changes.slice(0, 120));
  await user.pushChanges(changes.slice(120));
  const firstPage = await user.pullPage();
  expect(firstPage.hasMore).toBe(true);
  const secondPage = await user.pullPage(firstPage.nextCursor);
  expect(listSortedIds([...firstPage.changes, ...secondPage.changes])).toEqual(
    listSortedIds(changes),
  );
});

it('delivers an old edit that is pushed late, also after the server clock moved back', async () => {
  const [pet, event] = [createChange('pets'), createChange('events')];
  await user.pushChanges([pet, event]);
  const { nextCursor } = await user.pullPage();
  server.clock.advanceByMs(-MS_PER_DAY);
  await user.pushChanges([editChange(pet), event]);
  expect((await user.pullPage(nextCursor)).changes).toEqual([editChange(pet)]);
  expect(await user.pullAllChanges()).toEqual([event, editChange(pet)]);
});

it('answers a pull with nothing new from one query', async () => {
  await user.pushChanges(createChanges(9));
  const page = await user.pullPage();
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  expect(await user.pullPage(page.nextCursor)).toEqual({ ...page, changes: [] });
  const isHeartbeat = (query) => String(query).startsWith('LISTEN');
  expect(querySpy.mock.calls.filter(([query]) => !isHeartbeat(query))).toHaveLength(1);
});

it.each(['gzip', 'br'])('compresses a page with %s', async (encoding) => {
  await user.pushChanges(createChanges(9));
  const { headers, body } = await user.request('GET', '/sync/pull', {
    headers: { 'accept-encoding': encoding },
  });
  expect(headers.get('content-encoding')).toBe(encoding);
  expect(body.changes).toHaveLength(9);
});

it('refuses a cursor that is not an instant', async () => {
  for (const since of [
    '',
    '1',
    'yesterday',
    '2027-02-30T00:00:00.000Z',
    '%00',
    `${START_INSTANT}&since=1`,
  ]) {
    expectError(await user.request('GET', `/sync/pull?since=${since}`), 400, 'invalid_request');
  }
});

it('misses no row while two instances with different clocks take concurrent pushes', async () => {
  secondInstance.clock.advanceByMs(-MS_PER_DAY);
  const clients = [user, createUserClient(secondInstance.url, user)];
  const pushedChanges = [];
  let activeWriterCount = 6;
  const writers = Array.from({ length: activeWriterCount }, async (_, writerIndex) => {
    for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
      // Without the lock, a small push would commit before a large one that has earlier cursors.
      const changes = createChanges((writerIndex + batchIndex) % 3 === 0 ? 120 : 2);
      await clients[writerIndex % 2].pushChanges(changes);
      pushedChanges.push(...changes);
    }
  }).map((writer) => writer.finally(() => (activeWriterCount -= 1)));

  const pages = [];
  for (let isComplete = false; !isComplete;) {
    const haveWritersFinished = activeWriterCount === 0;
    pages.push(await clients[pages.length % 2].pullPage(pages.at(-1)?.nextCursor));
    isComplete = haveWritersFinished && !pages.at(-1).hasMore;
  }
  await Promise.all(writers);
  expect(listSortedIds(pages.flatMap(({ changes }) => changes))).toEqual(
    listSortedIds(pushedChanges),
  );
});

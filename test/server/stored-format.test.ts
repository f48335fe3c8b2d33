import { cp, readFile } from 'node:fs/promises';

import { expect, it, onTestFinished } from 'vitest';

import { runMaintenanceStatement } from '../../dev/server/databases';
import { createUserClient } from '../support/server/http-client';
import { editChange, toStoredChange } from '../support/server/sample-changes';
import { createManualClock, startTestServer } from '../support/server/test-server';
import { createTestStorage } from '../support/server/test-storage';
import { listSortedIds, START_INSTANT } from './use-test-server';

// A fixture is a `pg_dump --inserts` and a media directory. It never changes: a new format adds one.
it.each(['v1'])('migrates and serves the %s database and media directory', async (version) => {
  const fixtureDirectory = new URL(`../fixtures/server/${version}/`, import.meta.url);
  const readFixture = (name) => readFile(new URL(name, fixtureDirectory));
  const expected = JSON.parse(await readFixture('expected.json'));
  // Later fields have their defaults, and a tombstone has no content.
  const expectedChanges = expected.changes.map(toStoredChange);
  const storage = await createTestStorage();
  onTestFinished(() => storage.delete());
  await storage.query(String(await readFixture('database.sql')));
  await cp(new URL('media', fixtureDirectory), storage.mediaDirectory, { recursive: true });
  // No value may depend on the time zone of the database.
  await runMaintenanceStatement(
    storage.databaseUrl,
    (name) => `ALTER DATABASE ${name} SET timezone = 'Pacific/Kiritimati'`,
  );

  const server = await startTestServer({ storage, clock: createManualClock(START_INSTANT) });
  onTestFinished(() => server.close());
  const user = createUserClient(server.url, expected.session);
  expect(await user.getSubscription()).toEqual(expected.subscription);
  expect(await user.pullAllChanges()).toEqual(expectedChanges);
  const fileRows = expectedChanges.map(({ row }) => row).filter((row) => row.remoteKey);
  expect((await user.request('GET', '/media')).body.ids.sort()).toEqual(listSortedIds(fileRows));
  for (const { id, remoteKey } of fileRows) {
    expect((await user.request('GET', `/media/${id}`)).body).toEqual(
      await readFixture(`media/${remoteKey}`),
    );
  }

  const edits = expectedChanges.map((change) => editChange(change));
  await user.pushChanges(edits, { checkpoint: expected.checkpoint });
  expect((await user.pullPage(expected.nextCursor)).changes).toEqual(edits);
});

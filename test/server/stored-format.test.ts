import { cp, readFile } from 'node:fs/promises';

import { toSqlIdentifier } from '@pet-records/server/modules/sync/columns';
import { expect, it, onTestFinished } from 'vitest';

import { runMaintenanceStatement } from '../../dev/server/databases';
import { createUserClient } from '../support/server/http-client';
import { editChange, toStoredChange } from '../support/server/sample-changes';
import { createManualClock, startTestServer } from '../support/server/test-server';
import { createTestStorage } from '../support/server/test-storage';
import { listSortedIds, START_INSTANT } from './use-test-server';

// A fixture is a `pg_dump --inserts` and a media directory. It never changes: a new format adds one.

const getFixtureUrl = (version, name) =>
  new URL(`../fixtures/server/${version}/${name}`, import.meta.url);

/** Applies the SQL `assignments` to every synced row before the server migrates the database. */
async function openFixture(version, assignments = null) {
  const expected = JSON.parse(await readFile(getFixtureUrl(version, 'expected.json')));
  const storage = await createTestStorage();
  onTestFinished(() => storage.delete());
  await storage.query(await readFile(getFixtureUrl(version, 'database.sql'), 'utf8'));
  await cp(getFixtureUrl(version, 'media'), storage.mediaDirectory, { recursive: true });
  if (assignments) {
    const updates = expected.changes.map(
      ({ table }) => `UPDATE ${toSqlIdentifier(table)} SET ${assignments}`,
    );
    await storage.query(updates.join(';'));
  }
  // No value may depend on the time zone of the database.
  await runMaintenanceStatement(
    storage.databaseUrl,
    (name) => `ALTER DATABASE ${name} SET timezone = 'Pacific/Kiritimati'`,
  );
  const server = await startTestServer({ storage, clock: createManualClock(START_INSTANT) });
  onTestFinished(() => server.close());
  return { expected, user: createUserClient(server.url, expected.session) };
}

it.each(['v1', 'v2'])(
  'migrates and serves the %s database and media directory',
  async (version) => {
    const { expected, user } = await openFixture(version);
    // Later fields have their defaults, and a tombstone has no content.
    const expectedChanges = expected.changes.map(toStoredChange);
    expect(await user.getSubscription()).toEqual(expected.subscription);
    expect(await user.pullAllChanges()).toEqual(expectedChanges);
    expect((await user.pullPage(expected.nextCursor)).changes).toEqual([]);

    const fileRows = expectedChanges.map(({ row }) => row).filter((row) => row.remoteKey);
    expect((await user.request('GET', '/media')).body.ids.sort()).toEqual(listSortedIds(fileRows));
    for (const { id, remoteKey } of fileRows) {
      expect((await user.request('GET', `/media/${id}`)).body).toEqual(
        await readFile(getFixtureUrl(version, `media/${remoteKey}`)),
      );
    }

    const edits = expectedChanges.map((change) => editChange(change));
    await user.pushChanges(edits, { checkpoint: expected.checkpoint });
    expect((await user.pullPage(expected.nextCursor)).changes).toEqual(edits);
  },
);

it('erases the v1 tombstones of every table as eraseIfDeleted does, and moves no cursor', async () => {
  const { expected, user } = await openFixture('v1', 'deleted = true');
  const tombstones = expected.changes.map(({ table, id, row }) =>
    toStoredChange({ table, id, row: { ...row, deleted: true } }),
  );
  expect(await user.pullAllChanges()).toEqual(tombstones);
  expect((await user.pullPage(expected.nextCursor)).changes).toEqual([]);
});

it('replaces the future timestamps of v1 rows, delivers the rows again and ignores their replay', async () => {
  const [past, future] = ['2020-01-01T00:00:00.000Z', '2150-01-01T00:00:00.000Z'];
  const fieldUpdatedAt = { name: future, deleted: past };
  const { expected, user } = await openFixture(
    'v1',
    `created_at = '${future}', updated_at = '${future}', field_updated_at = '${JSON.stringify(fieldUpdatedAt)}'`,
  );
  const { changes, nextCursor } = await user.pullPage(expected.nextCursor);
  expect(listSortedIds(changes)).toEqual(listSortedIds(expected.changes));
  for (const { id, row } of changes) {
    const { updatedAt } = row;
    expect(updatedAt > past && updatedAt <= expected.nextCursor).toBe(true);
    expect(row).toEqual({
      ...toStoredChange(expected.changes.find((change) => change.id === id)).row,
      createdAt: updatedAt,
      updatedAt,
      fieldUpdatedAt: { name: updatedAt, deleted: past },
    });
  }

  const pet = changes.find(({ table }) => table === 'pets');
  const laterEdit = editChange(pet, { name: 'Mia' });
  await user.pushChanges([laterEdit]);
  await user.pushChanges([editChange(pet, { updatedAt: future, fieldUpdatedAt })]);
  expect((await user.pullPage(nextCursor)).changes).toEqual([laterEdit]);
});

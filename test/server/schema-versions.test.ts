import { readFile } from 'node:fs/promises';

import { TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { beforeEach, expect, it } from 'vitest';

import {
  createChange,
  createChanges,
  editChange,
  toStoredChange,
} from '../support/server/sample-changes';
import { expectError, useTestServer } from './use-test-server';

const server = await useTestServer();
let user;
beforeEach(async () => {
  user = await server.signInSubscriber();
});

const version1Fixture = JSON.parse(
  await readFile(new URL('../fixtures/server/v1/expected.json', import.meta.url)),
);
const version1RowsByTable = new Map(version1Fixture.changes.map(({ table, row }) => [table, row]));

function toVersion1Change({ table, id, row }) {
  const entries = Object.entries(row).filter(([field]) => field in version1RowsByTable.get(table));
  return { table, id, row: Object.fromEntries(entries) };
}

it('refuses a push from a newer schema version, whose fields it would drop', async () => {
  const json = { changes: createChanges(1), schemaVersion: 3 };
  expectError(
    await user.request('POST', '/sync/push', { json }),
    409,
    'unsupported_schema_version',
  );
  expect(await user.pullAllChanges()).toEqual([]);
});

it('keeps every field that a version 1 client does not know', async () => {
  const changes = [...version1RowsByTable.keys()].map((table) => createChange(table));
  await user.pushChanges(changes, { schemaVersion: 2 });
  const edits = changes.map((change) => editChange(change));
  await user.pushChanges(edits.map(toVersion1Change));
  expect(await user.pullAllChanges()).toEqual(edits);
});

it('keeps the timestamp of such a field, which a version 2 client clears by omitting it', async () => {
  const change = createChange('pets', {
    fieldUpdatedAt: { weightUnit: '2027-01-05T00:00:00.000Z' },
  });
  const edit = editChange(change, {
    name: 'Mia',
    fieldUpdatedAt: { name: '2027-01-06T00:00:00.000Z' },
  });
  await user.pushChanges([change], { schemaVersion: 2 });
  await user.pushChanges([toVersion1Change(edit)]);
  expect((await user.pullAllChanges())[0].row).toEqual({
    ...edit.row,
    fieldUpdatedAt: { ...change.row.fieldUpdatedAt, ...edit.row.fieldUpdatedAt },
  });
  await user.pushChanges([toVersion1Change(editChange(edit))], { schemaVersion: 2 });
  expect((await user.pullAllChanges())[0].row.weightUnit).toBeNull();
});

it('drops the instant of a dose whose local time a version 1 client corrects', async () => {
  const change = createChange('healthLogs');
  await user.pushChanges([change], { schemaVersion: 2 });
  const edit = editChange(change, { completedLocalDateTime: '2027-01-06T08:05' });
  edit.row.fieldUpdatedAt = { completedLocalDateTime: edit.row.updatedAt };
  await user.pushChanges([toVersion1Change(edit)]);
  expect(change.row.completedAt).not.toBeNull();
  expect((await user.pullAllChanges())[0].row).toEqual({ ...edit.row, completedAt: null });
});

it('erases the content of a tombstone in every table, whatever a client sends or omits', async () => {
  const changes = createChanges(TABLE_NAMES.length);
  await user.pushChanges(changes, { schemaVersion: 2 });
  const tombstones = changes.map((change) => editChange(change, { deleted: true }));
  await user.pushChanges(
    tombstones.map((change) =>
      version1RowsByTable.has(change.table) ? toVersion1Change(change) : change,
    ),
  );
  const storedChanges = await user.pullAllChanges();
  expect(storedChanges).toEqual(tombstones.map(toStoredChange));
  expect(JSON.stringify(storedChanges)).not.toMatch(/Miso|985112003456789|Insulin|Sam|Blood panel/);
});

it('refuses a row that is revived from its erased tombstone, and accepts it with its content', async () => {
  const changes = TABLE_NAMES.filter(
    (table) => !['householdSettings', 'lookupItems'].includes(table),
  ).map((table) => createChange(table));
  const tombstones = changes.map((change) => toStoredChange(editChange(change, { deleted: true })));
  await user.pushChanges(tombstones);
  const results = await user.pushChanges(
    tombstones.map((change) => editChange(change, { deleted: false })),
  );
  expect(results.map(({ issue }) => issue.reason.key)).toEqual(
    changes.map(() => 'server.validation.erasedRow'),
  );
  const revivals = changes.map((change) => editChange(change, {}, 2));
  await user.pushChanges(revivals);
  expect(await user.pullAllChanges()).toEqual(revivals);
});

import { randomUUID } from 'node:crypto';

import { getTableDefinition, TABLE_NAMES } from '@pet-records/domain/tables/tables';
import { rowSchemas } from '@pet-records/domain/tables/row-schemas';
import * as v from 'valibot';
import { beforeEach, expect, it } from 'vitest';

import {
  createChange,
  createChanges,
  editChange,
  toStoredChange,
} from '../support/server/sample-changes';
import { countStatuses, expectError, useTestServer } from './use-test-server';

const server = await useTestServer();
let user;
beforeEach(async () => {
  user = await server.signInSubscriber();
});

async function pushForStatuses(...changes) {
  return (await user.pushChanges(changes)).map(({ status }) => status);
}

it('returns every field of every table as it was pushed', async () => {
  const changes = createChanges(TABLE_NAMES.length);
  for (const { table, row } of changes) {
    expect(v.parse(rowSchemas[table], row)).toEqual(row);
    for (const [name, { blankValue }] of Object.entries(getTableDefinition(table).fields)) {
      expect(row[name], `${table}.${name}`).not.toEqual(blankValue);
    }
  }
  expect(await user.pushChanges(changes)).toEqual(
    changes.map(({ table, id }) => ({ table, id, status: 'applied' })),
  );
  expect(await user.pullAllChanges()).toEqual(changes);
});

it('reduces only the applied results to their status in the minimal format', async () => {
  const [staleChange, newChange] = [createChange('pets'), createChange('pets')];
  await user.pushChanges([staleChange]);
  expect(await user.pushChanges([staleChange, newChange], { resultFormat: 'minimal' })).toEqual([
    { ...staleChange, status: 'stale' },
    { status: 'applied' },
  ]);
});

it('stores the extreme values that the schemas accept', async () => {
  const changes = [
    createChange('lookupItems', { updatedAt: '1970-01-01T00:00:00.000Z', fieldUpdatedAt: null }),
    createChange('pets', {
      name: `'); DROP TABLE pets; -- \\u0000 \u0001 \u2028 $1`,
      breed: '',
      notes: '語'.repeat(10_000),
      birthDate: '1800-01-01',
      sortIndex: Number.MIN_SAFE_INTEGER,
      createdAt: '1800-01-01T00:00:00.001Z',
      updatedAt: '2027-01-08T12:00:00.000Z',
    }),
    createChange('photos', { takenAt: '2199-12-31T23:59:59.999Z' }),
    createChange('healthEntries', {
      cost: 999_999_999.99,
      supplyAmount: 999_999,
      additionalTimes: [],
      fieldUpdatedAt: {},
    }),
    createChange('trainingEntries', { score: -999_999_999.999999 }),
    createChange('weights', { valueKg: 0.000001 }),
    createChange('weights', { valueKg: 1000 }),
  ];
  await user.pushChanges(changes);
  expect(await user.pullAllChanges()).toEqual(changes);
});

it('stores texts that have a meaning in an array literal', async () => {
  const changes = ['NULL', null, '', ' a ', '{}', '{a,b}', '"', '\\', '\\"'].map((notes) =>
    createChange('pets', { notes }),
  );
  await user.pushChanges(changes);
  expect(await user.pullAllChanges()).toEqual(changes);
});

it('fills absent optional fields with their defaults, and clears a field that becomes null', async () => {
  const change = createChange('events');
  const { createdAt, fieldUpdatedAt, deleted, cost, ...row } = editChange(change, {
    details: null,
  }).row;
  await user.pushChanges([change]);
  await user.pushChanges([{ ...change, row }]);
  expect((await user.pullAllChanges())[0].row).toEqual({
    ...row,
    createdAt: row.updatedAt,
    fieldUpdatedAt: null,
    deleted: false,
    cost: null,
  });
});

it('stores no device-only or unknown field', async () => {
  const changes = [createChange('healthEntries'), createChange('photos')];
  const extraFields = {
    notificationIds: ['a'],
    localUri: 'file:///a.jpg',
    unknown: '\u0000\ud83d',
  };
  await user.pushChanges(changes.map((change) => editChange(change, extraFields, 0)));
  expect(await user.pullAllChanges()).toEqual(changes);
});

it('applies a later version, and answers an equal or earlier one with the stored row', async () => {
  const change = createChange('pets');
  await user.pushChanges([change]);
  for (const offsetMs of [0, -1]) {
    expect(await user.pushChanges([editChange(change, { name: 'Mia' }, offsetMs)])).toEqual([
      { ...change, status: 'stale' },
    ]);
  }
  const tombstone = editChange(change, { deleted: true });
  expect(await pushForStatuses(tombstone)).toEqual(['applied']);
  expect(await user.pullAllChanges()).toEqual([toStoredChange(tombstone)]);
});

it('refuses a later version whose baseUpdatedAt is not the stored version', async () => {
  const change = createChange('pets');
  const edit = editChange(change, { name: 'Mia' });
  const otherVersion = '2020-01-01T00:00:00.000Z';
  expect(await pushForStatuses({ ...change, baseUpdatedAt: otherVersion })).toEqual(['applied']);
  expect(await pushForStatuses({ ...edit, baseUpdatedAt: null })).toEqual(['stale']);
  expect(await pushForStatuses({ ...edit, baseUpdatedAt: otherVersion })).toEqual(['stale']);
  expect(await pushForStatuses({ ...edit, baseUpdatedAt: change.row.updatedAt })).toEqual([
    'applied',
  ]);
});

it('applies one of several concurrent edits of the same version', async () => {
  const change = createChange('pets');
  await user.pushChanges([change]);
  const statusCounts = await countStatuses(8, async (index) => {
    const edit = { ...editChange(change, {}, index + 1), baseUpdatedAt: change.row.updatedAt };
    return (await user.pushChanges([edit]))[0];
  });
  expect(statusCounts).toEqual({ applied: 1, stale: 7 });
});

it('keeps the latest of duplicate rows in one request', async () => {
  const change = createChange('pets');
  const latest = editChange(change, { name: 'Mia' }, 5);
  expect(await pushForStatuses(change, latest, editChange(change), latest)).toEqual([
    'stale',
    'applied',
    'stale',
    'stale',
  ]);
  expect(await user.pullAllChanges()).toEqual([latest]);
});

it('reports each invalid row in request order and applies the others', async () => {
  const invalidCases = [
    [createChange('pets', { name: 'x'.repeat(201) }), 'name'],
    [createChange('pets', { notes: 'a\u0000' }), 'notes'],
    [createChange('pets', { notes: '\ud83d' }), 'notes'],
    [createChange('events', { date: '2027-02-29' }), 'date'],
    [createChange('events', { cost: 1e9 }), 'cost'],
    [createChange('events', { id: 'not-a-uuid' }), 'id'],
    [{ ...createChange('pets'), id: randomUUID() }, 'row.id'],
    [{ ...createChange('pets'), table: 'users' }, 'table'],
    [{ ...createChange('pets'), table: 'constructor' }, 'table'],
    [{ ...createChange('pets'), baseUpdatedAt: 'yesterday' }, 'baseUpdatedAt'],
    [{ ...createChange('pets'), row: null }, 'null'],
  ];
  const validChange = createChange('weights');
  expect(await user.pushChanges([...invalidCases.map(([change]) => change), validChange])).toEqual([
    ...invalidCases.map(([{ table, id }, text]) => ({
      table,
      id,
      status: 'invalid',
      message: expect.stringContaining(text),
      issue: expect.objectContaining({ reason: expect.anything() }),
    })),
    { table: 'weights', id: validChange.id, status: 'applied' },
  ]);
  expect(await user.pullAllChanges()).toEqual([validChange]);
});

it('gives the reason for an invalid row as a code with parameters', async () => {
  const [{ issue }] = await user.pushChanges([createChange('pets', { name: 'x'.repeat(201) })]);
  expect(issue).toEqual({
    path: 'name',
    reason: { key: 'validation.maxLength', parameters: { max: 200 } },
  });
});

it('answers a malformed request with 400', async () => {
  const headers = { 'content-type': 'application/json' };
  for (const body of [
    '',
    '{',
    'null',
    '[]',
    '{"changes":{}}',
    '{"changes":[null]}',
    '{"__proto__":{}}',
  ]) {
    expectError(
      await user.request('POST', '/sync/push', { body, headers }),
      400,
      'invalid_request',
    );
  }
});

it('accepts 0 to 1,000 changes per request', async () => {
  expect(await user.pushChanges([])).toEqual([]);
  expect(await user.pushChanges(createChanges(1000))).toHaveLength(1000);
  const json = { changes: createChanges(1001) };
  expectError(await user.request('POST', '/sync/push', { json }), 413, 'payload_too_large');
  expect(await user.pullAllChanges()).toHaveLength(1000);
});

it('accepts 8 MB per request', async () => {
  const pushBytes = (byteCount) =>
    user.request('POST', '/sync/push', {
      body: '{"changes":[]}'.padEnd(byteCount),
      headers: { 'content-type': 'application/json' },
    });
  expect((await pushBytes(8 * 1024 ** 2)).status).toBe(200);
  expectError(await pushBytes(8 * 1024 ** 2 + 1), 413, 'payload_too_large');
});

it('holds 1,000,000 rows per account, and still applies edits at the limit', async () => {
  const [first, second, third] = createChanges(3);
  await server.storage.query('UPDATE users SET row_count = 999998 WHERE id = $1', [user.userId]);
  expect(await pushForStatuses(first)).toEqual(['applied']);
  expect(await pushForStatuses(editChange(first), second, third)).toEqual([
    'applied',
    'applied',
    'invalid',
  ]);
  expect(await user.pushChanges([third, editChange(second)])).toMatchObject([
    {
      status: 'invalid',
      message: 'An account holds at most 1000000 rows.',
      issue: { path: null, reason: { key: 'server.validation.rowLimit' } },
    },
    { status: 'applied' },
  ]);
  expect(await user.pullAllChanges()).toEqual([editChange(first), editChange(second)]);
});

import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { beforeEach, expect, it } from 'vitest';

import { createChange } from '../support/server/sample-changes';
import { expectError, START_INSTANT, useTestServer } from './use-test-server';

const server = await useTestServer();
let user;
beforeEach(async () => {
  user = await server.signInSubscriber();
});

const pushPet = (checkpoint) =>
  user.request('POST', '/sync/push', { json: { changes: [createChange('pets')], checkpoint } });
const pullPage = (checkpoint, since = '1970-01-01T00:00:00.000Z') =>
  user.request('GET', `/sync/pull?wait=25&since=${since}&checkpoint=${checkpoint}`);

it('gives each push a greater checkpoint, and accepts every earlier one', async () => {
  const checkpoints = [(await user.pullPage()).checkpoint];
  while (checkpoints.length < 5) {
    const { body } = await pushPet(checkpoints[0]);
    expect(body.serverTime).toBe(START_INSTANT);
    expect(body.checkpoint > checkpoints.at(-1)).toBe(true);
    checkpoints.push(body.checkpoint);
  }
  for (const checkpoint of checkpoints) {
    expect((await pullPage(checkpoint)).body.checkpoint).toBe(checkpoints.at(-1));
  }
});

it.each([
  ['no push', 0, 0],
  ['a push that reaches the same cursor', 1, 0],
  ['later pushes', 3, MS_PER_MINUTE],
])(
  'refuses a checkpoint that a restore has lost, after %s',
  async (_description, pushCount, delayMs) => {
    const { checkpoint: backedUpCheckpoint } = (await pushPet()).body;
    const tables = ['users', 'tokens', 'subscriptions', 'superseded_checkpoints', 'pets'];
    const runForEachTable = (buildSql) => server.storage.query(tables.map(buildSql).join(';'));
    await runForEachTable((table) => `CREATE TABLE backup_${table} AS TABLE ${table}`);
    const { checkpoint } = (await pushPet()).body;
    const { nextCursor } = await user.pullPage();
    await runForEachTable(
      (table) =>
        `DELETE FROM ${table}; INSERT INTO ${table} TABLE backup_${table}; DROP TABLE backup_${table}`,
    );
    server.clock.advanceByMs(delayMs);
    for (let index = 0; index < pushCount; index += 1) await pushPet(backedUpCheckpoint);

    expectError(await pullPage(checkpoint, nextCursor), 409, 'unknown_checkpoint');
    expectError(await pushPet(checkpoint), 409, 'unknown_checkpoint');
    expect(await user.pullAllChanges()).toHaveLength(1 + pushCount);
  },
);

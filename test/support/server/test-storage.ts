import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  queryOnce,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../../dev/server/databases';
import { loadDevEnvironment } from '../../../dev/server/environment';

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

/** An empty database on the PostgreSQL server at `DATABASE_URL`, and an empty media directory. */
export async function createTestStorage() {
  const databaseName = `pet_records_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(loadDevEnvironment().DATABASE_URL!, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pet-records-media-'));
  return {
    databaseUrl,
    mediaDirectory,
    query: (sql: string, values?: unknown[]) => queryOnce(databaseUrl, sql, values),
    async delete() {
      await runMaintenanceStatement(databaseUrl, (name) => `DROP DATABASE ${name} WITH (FORCE)`);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

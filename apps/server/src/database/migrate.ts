import { fileURLToPath } from 'node:url';

import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';

import { CONNECTION_TIMEOUT_MS } from './database';

/** Applies pending migrations in one transaction. Concurrent instances wait for each other. */
export async function migrateDatabase(databaseUrl: string, log: FastifyBaseLogger): Promise<void> {
  const migrations = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
  for (const { name } of migrations) log.info({ migration: name }, 'migration applied');
}

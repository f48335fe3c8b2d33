import { CONNECTION_TIMEOUT_MS } from '@pet-records/server/database/database';
import pg from 'pg';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** Runs `sql` on a connection of its own. */
export async function queryOnce<ResultRow extends object>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<ResultRow[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  const { rows } = await client.query<ResultRow>(sql, values).finally(() => client.end());
  return rows;
}

/** Not `URL`, which rejects the socket form `postgres://user@/name`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Runs a statement about the database at `databaseUrl` from the same server's `postgres` database. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  buildSql: (databaseIdentifier: string) => string,
): Promise<void> {
  const { database = '' } = new pg.Client(databaseUrl);
  await queryOnce(
    replaceDatabaseName(databaseUrl, 'postgres'),
    buildSql(pg.escapeIdentifier(database)),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryOnce(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE)) {
      throw error;
    }
    await runMaintenanceStatement(databaseUrl, (name) => `CREATE DATABASE ${name}`);
  }
}

import pg from 'pg';

import { ApiError } from '../http/api-error';

/** SQL text, or a named statement, which each connection prepares once. */
type Statement = string | { name: string; text: string };

export interface Queryable {
  query<ResultRow extends object>(statement: Statement, values?: unknown[]): Promise<ResultRow[]>;
}

type TransactionRunner = <Result>(
  callback: (transaction: Queryable) => Promise<Result>,
) => Promise<Result>;

export interface Database extends Queryable {
  runTransaction: TransactionRunner;
  /**
   * For a transaction that waits for an external service. It uses a separate pool, so that a slow
   * service cannot take the connections of all other requests.
   */
  runLongTransaction: TransactionRunner;
  close(): Promise<void>;
}

const POOL_SIZE = 10;
const LONG_TRANSACTION_POOL_SIZE = 5;
export const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 60_000;
/** A new connection must start a process and plan each statement again, so idle ones are kept. */
const IDLE_CONNECTION_TIMEOUT_MS = 180_000;

/** SQLSTATE classes: connection, rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

function throwUnavailableError(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The database is unavailable.', {
    cause,
    retryAfterSeconds: CONNECTION_TIMEOUT_MS / 1000,
  });
}

function throwQueryError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError && !TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  if (isStatementError) throw error;
  throwUnavailableError(error);
}

function createPool(connectionString: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of an instance whose host disappeared during a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection rejects its queries and leaves the pool. It also emits `error`, which would
  // end the process if there were no listener.
  const ignoreError = (): void => {};
  return pool.on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
}

async function runWithConnection<Result>(
  pool: pg.Pool,
  callback: (connection: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(throwUnavailableError);
  let hasQueryFailed = false;
  try {
    return await callback({
      async query<ResultRow extends object>(statement: Statement, values?: unknown[]) {
        const query = typeof statement === 'string' ? { text: statement } : statement;
        try {
          return (await client.query<ResultRow>({ ...query, values })).rows;
        } catch (error) {
          hasQueryFailed = true;
          throwQueryError(error);
        }
      },
    });
  } finally {
    // After a failure the connection's state is unknown, so the pool discards it.
    client.release(hasQueryFailed);
  }
}

function createTransactionRunner(pool: pg.Pool): TransactionRunner {
  return (callback) =>
    runWithConnection(pool, async (connection) => {
      await connection.query('BEGIN');
      try {
        const result = await callback(connection);
        await connection.query('COMMIT');
        return result;
      } catch (error) {
        // If ROLLBACK fails, the connection is closed, which also rolls back.
        await Promise.allSettled([connection.query('ROLLBACK')]);
        throw error;
      }
    });
}

/** Connects on demand. While PostgreSQL is unreachable, every method rejects with a 503 error. */
export function openDatabase(databaseUrl: string): Database {
  const pool = createPool(databaseUrl, POOL_SIZE);
  const longTransactionPool = createPool(databaseUrl, LONG_TRANSACTION_POOL_SIZE);
  return {
    query: (statement, values) =>
      runWithConnection(pool, (connection) => connection.query(statement, values)),
    runTransaction: createTransactionRunner(pool),
    runLongTransaction: createTransactionRunner(longTransactionPool),
    async close() {
      await Promise.all([pool.end(), longTransactionPool.end()]);
    },
  };
}

/** For a statement that always returns one row. */
export async function queryRow<ResultRow extends object>(
  connection: Queryable,
  statement: Statement,
  values: unknown[],
): Promise<ResultRow> {
  const [row] = await connection.query<ResultRow>(statement, values);
  if (!row) throw new Error('statement must return one row, received none');
  return row;
}

/** Holds an exclusive lock on `key`, across server instances, until `transaction` ends. */
export async function acquireAdvisoryLock(transaction: Queryable, key: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const SESSION_OPTIONS = [
  // On large tables, JIT compilation takes longer than any of our queries runs.
  '-c jit=off',
  // A host that vanishes does not close its connections, which would keep their row locks for hours.
  '-c idle_in_transaction_session_timeout=60s',
];
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** The pool or a transaction. */
export type Executor = Omit<NodePgDatabase, 'transaction'>;
export type Database = Executor & { $client: pg.Pool };
export type Transaction = Executor & { $client: pg.PoolClient };

export function createDatabase(url: string, onConnectionError: (error: Error) => void): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS.join(' '),
  });
  // Without both listeners, a PostgreSQL restart raises an unhandled `error` event.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

function memoizeByObject<Key extends object, Value>(createValue: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

const getClientExecutor = memoizeByObject((client: pg.PoolClient) =>
  drizzle(client, DRIZZLE_OPTIONS),
);

/** Builds a prepared statement once for each executor. For queries on hot paths. */
export function defineStatement<Statement>(prepare: (executor: Executor) => Statement) {
  return memoizeByObject(prepare);
}

/**
 * Runs `operation` in a transaction. Drizzle's own `transaction` makes a new executor for each
 * call, which would rebuild every statement of `defineStatement`.
 */
export async function runTransaction<Result>(
  db: Database,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query('begin');
    const result = await operation(getClientExecutor(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // A client that cannot roll back is destroyed instead of being returned to the pool.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

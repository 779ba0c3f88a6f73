import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { retry } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError } from '../config.ts';
import { findDatabaseError } from './queries.ts';

const POOL_SIZE = 20;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const DEADLOCK_SQLSTATE = '40P01';
const MAX_DEADLOCK_RETRY_COUNT = 3;

export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 10_000,
  // The operating system's default delay would hide an unreachable database for 2 hours.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Frees the locks of a process whose host went down in the middle of a transaction.
  idle_in_transaction_session_timeout: 60_000,
};

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For a function that is correct both inside and outside a transaction. */
export type Queryable = Database | Transaction;

/** Throws a `ConfigurationError` when the database cannot be reached. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = createPool(databaseUrl, POOL_SIZE, (error) =>
    logger.warn({ err: error }, 'Database connection lost'),
  );
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  });

  const db = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  db.transaction = createTransactionRunner(pool);
  return db;
}

export function createPool(
  databaseUrl: string,
  poolSize: number,
  onConnectionLost: (error: Error) => void,
): pg.Pool {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, connectionString: databaseUrl, max: poolSize });
  // A dropped connection emits 'error' on the client, and on the pool too while it is idle.
  // Either one would end the process without a listener.
  pool.on('error', onConnectionLost);
  pool.on('connect', (client) => client.on('error', onConnectionLost));
  return pool;
}

/**
 * Differs from Drizzle's own `transaction` in two ways. It releases the connection when `begin` fails, which
 * Drizzle does not, so that dropped connections cannot exhaust the pool. And it runs the callback again when
 * PostgreSQL rolls it back to end a deadlock, so a callback must have no effect outside the database.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  // An instance caches column names, so each connection keeps its own.
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

  return async (callback, config) => {
    const client = await pool.connect();
    const db = databasesByClient.get(client) ?? drizzle({ client, ...DRIZZLE_OPTIONS });
    databasesByClient.set(client, db);
    try {
      return await retry(() => db.transaction(callback, config), {
        retries: MAX_DEADLOCK_RETRY_COUNT,
        shouldRetry: (error) => findDatabaseError(error)?.code === DEADLOCK_SQLSTATE,
      });
    } finally {
      client.release();
    }
  };
}

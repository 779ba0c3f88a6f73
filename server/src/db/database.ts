import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError } from '../config.ts';

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For a function that is correct both inside and outside a transaction. */
export type Queryable = Database | Transaction;

/** Throws a `ConfigurationError` when the database cannot be reached. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // A dropped connection emits 'error' on the client, and on the pool too while it is idle.
  // Either one would end the process without a listener.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

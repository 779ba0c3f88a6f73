import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { connectDatabase, type Database } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/logger.ts';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/lanebell_dev';

/** Returns the URL of a database that does not exist yet, on the development PostgreSQL server. */
export function generateDatabaseUrl(namePrefix: string): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `${namePrefix}_${randomBytes(6).toString('hex')}`);
}

/** Creates the database if it does not exist, then migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabase(databaseUrl);
  await runWithDatabase(databaseUrl, migrateDatabase);
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithMaintenanceDatabase(databaseUrl, async (db) => {
    const { rowCount } = await db.execute(sql`select from pg_database where datname = ${name}`);
    if (!rowCount)
      await db.execute(sql`create database ${sql.identifier(name)} encoding 'UTF8' template template0`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithMaintenanceDatabase(databaseUrl, (db) =>
    db.execute(sql`drop database if exists ${sql.identifier(getDatabaseName(databaseUrl))} with (force)`),
  );
}

/** Ends every connection to the database and refuses new ones until `outage` settles. Others are unaffected. */
export async function runDatabaseOutage(databaseUrl: string, outage: () => Promise<unknown>): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithMaintenanceDatabase(databaseUrl, async (db) => {
    await db.execute(sql`alter database ${sql.identifier(name)} allow_connections false`);
    try {
      await db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name}`);
      await outage();
    } finally {
      await db.execute(sql`alter database ${sql.identifier(name)} allow_connections true`);
    }
  });
}

export async function runWithDatabase<Result>(
  databaseUrl: string,
  action: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await connectDatabase(databaseUrl, createLogger('silent'));
  try {
    return await action(db);
  } finally {
    await db.$client.end();
  }
}

async function runWithMaintenanceDatabase(
  databaseUrl: string,
  action: (db: Database) => Promise<unknown>,
): Promise<void> {
  await runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), action);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

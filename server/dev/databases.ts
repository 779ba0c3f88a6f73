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
  const name = getDatabaseName(databaseUrl);
  await runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), async (db) => {
    const { rowCount } = await db.execute(sql`select from pg_database where datname = ${name}`);
    if (!rowCount)
      await db.execute(sql`create database ${sql.identifier(name)} encoding 'UTF8' template template0`);
  });
  await runWithDatabase(databaseUrl, migrateDatabase);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (db) =>
    db.execute(sql`drop database if exists ${sql.identifier(getDatabaseName(databaseUrl))} with (force)`),
  );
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

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

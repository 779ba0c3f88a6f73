import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { ConfigurationError } from '../config.ts';
import type { Database } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(db: Database): Promise<void> {
  await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await runMigrations({ pgPool: db.$client });
}

export async function assertMigrated(db: Database): Promise<void> {
  const { rowCount: hasJournal } = await db.execute(
    sql`select from pg_tables where tablename = '__drizzle_migrations'`,
  );
  const appliedCount = hasJournal ? await db.$count(sql`drizzle.__drizzle_migrations`) : 0;
  const pendingCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length - appliedCount;
  if (pendingCount > 0) {
    throw new ConfigurationError(
      `The database has ${pendingCount} pending migrations. Run the CLI's migrate command.`,
    );
  }
}

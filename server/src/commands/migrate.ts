import { Command } from 'commander';
import { migrateDatabase } from '../db/migrate.ts';
import { runWithContext } from './commandContext.ts';

export const migrateCommand = new Command('migrate')
  .description('apply pending database migrations')
  .action(() =>
    runWithContext(async ({ db }) => {
      await migrateDatabase(db);
      console.log('The database is up to date.');
    }),
  );

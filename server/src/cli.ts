import { Command } from 'commander';
import { migrateCommand } from './commands/migrate.ts';
import { exitWithError } from './lifecycle.ts';

new Command('lanebell')
  .description('Administers a Lanebell server. It reads the same environment variables as the server.')
  .addCommand(migrateCommand)
  .parseAsync()
  .catch(exitWithError);

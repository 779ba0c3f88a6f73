import { Command } from 'commander';
import { createDealershipCommand, inviteManagerCommand } from './commands/dealerships.ts';
import { importRepairOrdersCommand } from './commands/importRepairOrders.ts';
import { migrateCommand } from './commands/migrate.ts';
import { exitWithError } from './lifecycle.ts';

new Command('lanebell')
  .description('Administers a Lanebell server. It reads the same environment variables as the server.')
  .addCommand(migrateCommand)
  .addCommand(createDealershipCommand)
  .addCommand(inviteManagerCommand)
  .addCommand(importRepairOrdersCommand)
  .parseAsync()
  .catch(exitWithError);

import { createAdapters } from './adapters.ts';
import { loadConfig } from './config.ts';
import { exitWithError, stopOnSignal } from './lifecycle.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';
import { systemClock } from './utils/clock.ts';

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);

  const server = await startServer({
    config,
    logger,
    clock: systemClock,
    ...createAdapters(process.env, logger),
  });
  logger.info({ port: server.port }, 'Listening');
  await stopOnSignal(server, logger);
}

main().catch(exitWithError);

import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import '../scripts/buildWidget.ts';
import { createChatClient } from '../src/agent/interpreter/llm/chatClient.ts';
import { LlmEnvironmentSchema } from '../src/agent/interpreter/llm/llmEnvironment.ts';
import { loadConfig, parseEnvironment } from '../src/config.ts';
import { exitWithError, stopOnSignal } from '../src/lifecycle.ts';
import { createLogger } from '../src/logger.ts';
import { startServer } from '../src/server.ts';
import { systemClock } from '../src/utils/clock.ts';
import { createFakeAdapters } from '../test/fakes/fakeAdapters.ts';
import { createDevAppAudio } from './appAudio.ts';
import { DEV_DATABASE_URL, dropDatabase, generateDatabaseUrl, prepareDatabase } from './databases.ts';
import { DEV_TOKEN_SECRET } from './logins.ts';
import { SAMPLE_LOGINS, seedSampleDealership } from './seed/seedSampleDealership.ts';
import { createSimulatorRoutes } from './simulator/index.ts';

/** `--temporary` uses a new database and drops it on exit. `--no-seed` leaves out the sample dealership. */
async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { temporary: { type: 'boolean' }, 'no-seed': { type: 'boolean' } },
  });
  const databaseUrl = flags.temporary ? generateDatabaseUrl('lanebell_temporary') : DEV_DATABASE_URL;
  const config = loadConfig({
    TOKEN_SECRET: DEV_TOKEN_SECRET,
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: path.join(import.meta.dirname, '../.data', new URL(databaseUrl).pathname),
  });
  const logger = createLogger(config.logLevel);
  await prepareDatabase(databaseUrl);

  const adapters = createFakeAdapters();
  const server = await startServer({
    config,
    logger,
    clock: systemClock,
    ...adapters,
    callGateways: { trunk: adapters.callGateways.trunk, appAudio: createDevAppAudio(logger) },
    chatClient: createChatClient(parseEnvironment(LlmEnvironmentSchema, process.env)),
    additionalRoutes: createSimulatorRoutes(adapters),
  });
  if (!flags['no-seed']) await seedSampleDealership(server.context);
  if (flags.temporary) console.log(`Database ${databaseUrl}`);
  console.log(`API      http://localhost:${server.port}`);
  if (!flags['no-seed']) console.log(SAMPLE_LOGINS);

  await stopOnSignal(server, logger);
  if (flags.temporary) {
    await dropDatabase(databaseUrl);
    await rm(config.mediaDirectory, { recursive: true, force: true });
  }
}

main().catch(exitWithError);

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { loadConfig } from '../../src/config.ts';
import { connectDatabase } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { systemClock } from '../../src/utils/clock.ts';
import { createTestEnvironment } from './testEnvironment.ts';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');
const PINO_ERROR_LEVEL = 50;

/** Runs the production entry in a child process, and resolves when it listens. */
export async function spawnServer(
  variables: Record<string, string>,
  { cwd = SERVER_DIRECTORY, nodeArguments = ['--import', 'tsx', 'src/main.ts'] } = {},
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { PATH: process.env.PATH, ...variables, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logEntries = [];

  const port = await new Promise((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`The server exited with code ${code} before it listened`)));
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Listening') resolve(entry.port);
      if (entry.level >= PINO_ERROR_LEVEL) console.error(line);
    });
  });

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, logEntries, stop };
}

/**
 * Runs the production entry with real adapters on a database of its own. `context` reaches that database
 * from the test process, so `createTestDealership` accepts the result.
 */
export async function startProductionServer(adapterVariables: Record<string, string> = {}) {
  const environment = await createTestEnvironment();
  const variables = { ...environment.variables, ...adapterVariables };
  const serverProcess = await spawnServer(variables);

  const config = loadConfig(variables);
  const logger = createLogger(config.logLevel);
  const db = await connectDatabase(config.databaseUrl, logger);
  const context = { db, config, logger, clock: systemClock, gateways: { sms: null, mms: null, email: null } };

  async function stop() {
    const exitCode = await serverProcess.stop();
    await db.$client.end();
    await environment.dispose();
    return exitCode;
  }

  return { ...serverProcess, variables, context, stop };
}

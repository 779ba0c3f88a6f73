import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { loadConfig } from '../../src/config.ts';
import { connectDatabase } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { systemClock } from '../../src/utils/clock.ts';
import { createTestEnvironment } from './testEnvironment.ts';

export const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');
const LOADER_ARGUMENTS = ['--import', 'tsx', '--import', './dev/registerWorkerLoader.js'];
const PINO_ERROR_LEVEL = 50;

/** An entry point runs from its source, or from the compiled copy that RELEASE_DIRECTORY names. */
function locateEntryPoint(name: 'main' | 'cli') {
  const releaseDirectory = process.env.RELEASE_DIRECTORY;
  return releaseDirectory
    ? { cwd: releaseDirectory, nodeArguments: [`dist/${name}.js`] }
    : { cwd: SERVER_DIRECTORY, nodeArguments: [...LOADER_ARGUMENTS, `src/${name}.ts`] };
}

export function runCli(cliArguments: string[], variables: Record<string, string>) {
  const { cwd, nodeArguments } = locateEntryPoint('cli');
  return promisify(execFile)(process.execPath, [...nodeArguments, ...cliArguments], { cwd, env: variables });
}

/** Runs the production entry in a child process, and resolves when it listens. */
export async function spawnServer(variables: Record<string, string>, { printsErrors = true } = {}) {
  const { cwd, nodeArguments } = locateEntryPoint('main');
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { PATH: process.env.PATH, ...variables, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  const logEntries: { level: number; msg: string; pid: number }[] = [];

  const port = await new Promise((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`The server exited with code ${code} before it listened`)));
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Listening') resolve(entry.port);
      if (printsErrors && entry.level >= PINO_ERROR_LEVEL) console.error(line);
    });
  });

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, logEntries, stop };
}

/** Lets this process call services on the database of a spawned server. */
export async function createServiceContext(variables: Record<string, string>) {
  const config = loadConfig(variables);
  const logger = createLogger(config.logLevel);
  const db = await connectDatabase(config.databaseUrl, logger);
  return { db, config, logger, clock: systemClock, gateways: { sms: null, mms: null, email: null } };
}

/**
 * Runs the production entry with real adapters on a database of its own. `context` reaches that database
 * from the test process, so `createTestDealership` accepts the result.
 */
export async function startProductionServer(adapterVariables: Record<string, string> = {}) {
  const environment = await createTestEnvironment({ isMigrated: false });
  const variables = { ...environment.variables, ...adapterVariables };
  await runCli(['migrate'], variables);
  const serverProcess = await spawnServer(variables);
  const context = await createServiceContext(variables);

  async function stop() {
    const exitCode = await serverProcess.stop();
    await context.db.$client.end();
    await environment.dispose();
    return exitCode;
  }

  return { ...serverProcess, variables, context, stop };
}

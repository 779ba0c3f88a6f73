import { once } from 'node:events';
import type { Logger } from 'pino';
import { ConfigurationError } from './config.ts';
import { ApiError } from './errors.ts';
import { serializeError } from './logger.ts';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Ends an entry point that failed. An error that the operator can fix prints as its message alone. */
export function exitWithError(error: unknown): never {
  const isExpected = error instanceof ConfigurationError || error instanceof ApiError;
  console.error(isExpected ? error.message : serializeError(error));
  process.exit(1);
}

export async function stopOnSignal(server: { stop(): Promise<void> }, logger: Logger): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Shutting down');

  setTimeout(
    () => exitWithError(new Error(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`)),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await server.stop();
}

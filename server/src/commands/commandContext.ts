import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { createMessagingGateways, MessagingEnvironmentSchema } from '../channels/messagingGateways.ts';
import { loadConfig, parseEnvironment } from '../config.ts';
import { connectDatabase } from '../db/database.ts';
import { createLogger } from '../logger.ts';
import type { ServiceContext } from '../services/context.ts';
import { systemClock } from '../utils/clock.ts';

/** A command never starts the gateways: what it queues is delivered by a running server. */
export async function runWithContext(action: (context: ServiceContext) => Promise<void>): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger('warn', process.stderr);
  const gateways = createMessagingGateways(parseEnvironment(MessagingEnvironmentSchema, process.env), logger);
  const db = await connectDatabase(config.databaseUrl, logger);
  try {
    await action({ db, config, logger, clock: systemClock, gateways });
  } finally {
    await db.$client.end();
  }
}

/** Adapts a zod schema to commander's argument parser. */
export function createArgumentParser<Schema extends z.ZodType>(
  schema: Schema,
): (value: string) => z.infer<Schema> {
  return (value) => {
    const result = schema.safeParse(value);
    if (!result.success)
      throw new InvalidArgumentError(result.error.issues.map((issue) => issue.message).join(' '));
    return result.data;
  };
}

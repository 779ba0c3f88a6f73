import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Database errors quote parameters and row values, so only their structure is logged. */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error instanceof pg.DatabaseError) {
    return { type: 'DatabaseError', code: error.code, table: error.table, constraint: error.constraint };
  }

  const stack = error.stack?.replace(error.message, '');
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  return error instanceof DrizzleQueryError
    ? { type: 'QueryError', query: error.query, stack, cause }
    : { type: error.name, message: error.message, stack, cause };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

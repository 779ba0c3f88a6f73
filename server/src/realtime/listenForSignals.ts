import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { CONNECTION_OPTIONS } from '../db/database.ts';
import type { ServiceContext } from '../services/context.ts';
import { SIGNAL_CHANNEL, type Signal } from '../services/events/signals.ts';

const RECONNECT_DELAY_MS = 500;

interface SignalHandlers {
  onSignal(signal: Signal): void;
  /** Runs after every connection, because signals sent while there was none are lost. */
  onListening(): void;
}

/** Holds a LISTEN connection, reconnecting when it drops. Resolves after `abortSignal` aborts. */
export async function listenForSignals(
  context: ServiceContext,
  handlers: SignalHandlers,
  abortSignal: AbortSignal,
): Promise<void> {
  while (!abortSignal.aborted) {
    const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: context.config.databaseUrl });
    // `once` below reports the first error; a dropped connection can emit a second one.
    client.on('error', noop);
    client.on('notification', ({ payload = '' }) => handlers.onSignal(JSON.parse(payload) as Signal));

    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      handlers.onListening();
      await once(client, 'end', { signal: abortSignal });
    } catch (error) {
      if (abortSignal.aborted) return;
      context.logger.warn({ err: error }, 'LISTEN connection lost');
    } finally {
      await client.end();
    }
    await sleep(RECONNECT_DELAY_MS);
  }
}

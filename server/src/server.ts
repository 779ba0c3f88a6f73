import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { Logger } from 'pino';
import { createApp } from './app.ts';
import type { MessagingGateways } from './channels/messagingGateways.ts';
import type { Config } from './config.ts';
import { connectDatabase } from './db/database.ts';
import { assertMigrated } from './db/migrate.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { startEventSocketServer } from './realtime/eventSocketServer.ts';
import type { Route } from './routes/defineRoute.ts';
import { routes } from './routes/index.ts';
import type { RouteContext } from './routes/routeContext.ts';
import type { Clock } from './utils/clock.ts';

export interface ServerOptions {
  config: Config;
  logger: Logger;
  clock: Clock;
  gateways: MessagingGateways;
  /** Mounted after the API's own routes. */
  additionalRoutes?: Route[];
}

export interface RunningServer {
  context: RouteContext;
  port: number;
  /** Stops accepting work, waits for the work in progress, then closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger, clock, gateways, additionalRoutes = [] } = options;
  const db = await connectDatabase(config.databaseUrl, logger);
  await assertMigrated(db);
  const context: RouteContext = { db, config, logger, clock, gateways };

  const httpServer = createServer(createApp(context, [...routes, ...additionalRoutes]));
  const eventSockets = startEventSocketServer(context, httpServer);
  const jobRunner = config.jobConcurrency > 0 ? await startJobRunner(context) : undefined;
  await once(httpServer.listen(config.port, config.host), 'listening');

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    stop: async () => {
      await eventSockets.stop();
      await promisify(httpServer.close.bind(httpServer))();
      await jobRunner?.stop();
      await db.$client.end();
    },
  };
}

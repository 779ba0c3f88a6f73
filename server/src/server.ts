import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { Adapters } from './adapters.ts';
import { createAgent } from './agent/agent.ts';
import { createApp } from './app.ts';
import type { Config } from './config.ts';
import { connectDatabase } from './db/database.ts';
import { assertMigrated } from './db/migrate.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { startMetricsServer } from './metrics.ts';
import { ChatPoller } from './realtime/chatPoller.ts';
import { startEventSocketServer } from './realtime/eventSocketServer.ts';
import type { Route } from './routes/defineRoute.ts';
import { routes } from './routes/index.ts';
import type { RouteContext } from './routes/routeContext.ts';
import type { ServiceContext } from './services/context.ts';
import { startMessagingGateways, stopMessagingGateways } from './services/delivery/startMessagingGateways.ts';
import { warmPromptCache } from './speech/speechEngines.ts';
import { startAiCall } from './telephony/ai/aiCall.ts';
import { CallCoordinator } from './telephony/callCoordinator.ts';
import type { Clock } from './utils/clock.ts';

export interface ServerOptions extends Adapters {
  config: Config;
  logger: Logger;
  clock: Clock;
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
  const context = createRouteContext({ db, config, logger, clock, gateways }, options);

  await startMessagingGateways(context);
  const jobRunner = config.jobConcurrency > 0 ? startJobRunner(context) : undefined;
  await context.calls.start();
  const shutdownController = new AbortController();
  if (options.callGateways)
    void warmPromptCache(context.speech, context.agent.listFixedReplies(), logger, shutdownController.signal);

  const httpServer = createHttpServer(createApp(context, [...routes, ...additionalRoutes]));
  const eventSockets = startEventSocketServer(context, httpServer);
  const metricsServer = config.metricsPort
    ? await startMetricsServer(config.metricsPort, { context, httpServer, eventSockets })
    : undefined;
  await once(httpServer.listen(config.port, config.host), 'listening');

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    stop: async () => {
      shutdownController.abort();
      metricsServer?.close();
      await eventSockets.stop();
      await context.chatPoller.stop();
      await once(httpServer.close(), 'close');
      await context.calls.stop();
      await jobRunner?.stop();
      await stopMessagingGateways(context);
      await db.$client.end();
    },
  };
}

/** `close` ends only the connections that are idle at that moment, so a busy keep-alive client would never end. */
function createHttpServer(app: RequestListener): Server {
  const httpServer = createServer(app);
  return httpServer.on('request', (_request, response) => {
    response.on('close', () => {
      if (!httpServer.listening) httpServer.closeIdleConnections();
    });
  });
}

function createRouteContext(
  context: ServiceContext,
  { callGateways, speech, chatClient }: Adapters,
): RouteContext {
  const agent = createAgent(context, chatClient);
  const calls = new CallCoordinator({
    context,
    gateways: callGateways,
    synthesizer: speech.synthesizer,
    startAiCall: (request) => startAiCall(context, { speech, createSession: agent.createSession }, request),
  });
  return {
    ...context,
    agent,
    calls,
    speech,
    chatPoller: new ChatPoller(context),
  };
}

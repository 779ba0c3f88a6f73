import { once } from 'node:events';
import type { Server } from 'node:http';
import { sql } from 'drizzle-orm';
import express, { type Request } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { EventSocketServer } from './realtime/eventSocketServer.ts';
import type { RouteContext } from './routes/routeContext.ts';

interface MetricSources {
  context: RouteContext;
  httpServer: Server;
  eventSockets: EventSocketServer;
}

/** Serves Prometheus metrics on a port of their own, which the public reverse proxy does not forward. */
export async function startMetricsServer(port: number, sources: MetricSources): Promise<Server> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerRequestDurations(registry, sources.httpServer);
  registerGauges(registry, sources);

  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  const server = app.listen(port, sources.context.config.host);
  await once(server, 'listening');
  return server;
}

function registerRequestDurations(registry: Registry, httpServer: Server): void {
  const histogram = new Histogram({
    name: 'lanebell_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  httpServer.prependListener('request', (request: Request, response) => {
    const stopTimer = histogram.startTimer();
    response.on('finish', () => {
      const route = request.route as { path: string } | undefined;
      stopTimer({ method: request.method, route: route?.path ?? 'unmatched', status: response.statusCode });
    });
  });
}

function registerGauges(registry: Registry, { context, eventSockets }: MetricSources): void {
  function addGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: async () => gauge.set(await readValue()),
    });
  }

  addGauge('lanebell_event_sockets', 'Connected apps', () => eventSockets.getSocketCount());
  addGauge('lanebell_live_calls', 'Calls in this process', () => context.calls.liveCalls.size);
  addGauge(
    'lanebell_due_jobs',
    'Jobs that are waiting for a worker; NaN while the database is unreachable',
    () =>
      context.db
        .$count(
          sql`graphile_worker.jobs`,
          sql`run_at <= now() and locked_at is null and attempts < max_attempts`,
        )
        .catch(() => NaN),
  );
  addGauge('lanebell_sip_connected', '1 while connected', () =>
    Number(context.calls.getTrunkStatus() === 'connected'),
  );
  for (const channel of ['sms', 'mms', 'email'] as const) {
    addGauge(`lanebell_${channel}_connected`, '1 while connected', () =>
      Number(context.gateways[channel]?.getStatus() === 'connected'),
    );
  }
}

import { Agent, get } from 'node:http';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { runDatabaseOutage } from '../dev/databases.ts';
import { loadConfig } from '../src/config.ts';
import { createLogger } from '../src/logger.ts';
import { defineRoute } from '../src/routes/defineRoute.ts';
import { startServer } from '../src/server.ts';
import { systemClock } from '../src/utils/clock.ts';
import { createFakeAdapters } from './fakes/fakeAdapters.ts';
import { findFreePort } from './support/findFreePort.ts';
import { createTestEnvironment } from './support/testEnvironment.ts';

const environment = await createTestEnvironment();
afterAll(() => environment.dispose());

function startServerWith({ variables = {}, additionalRoutes = [] }) {
  return startServer({
    config: loadConfig({ ...environment.variables, JOB_CONCURRENCY: '0', ...variables }),
    logger: createLogger('silent'),
    clock: systemClock,
    ...createFakeAdapters(),
    additionalRoutes,
  });
}

it('answers the request in progress at shutdown, and no later one on the same connection', async () => {
  let finishRequest;
  const slowRoute = defineRoute({
    method: 'get',
    path: '/slow',
    access: 'public',
    handler: () => new Promise((resolve) => (finishRequest = resolve)),
  });
  const server = await startServerWith({ additionalRoutes: [slowRoute] });
  const keepAliveAgent = new Agent({ keepAlive: true, maxSockets: 1 });
  const getStatus = (path, agent) =>
    new Promise((resolve) => {
      get({ host: '127.0.0.1', port: server.port, path, agent }, (response) =>
        resolve(response.resume().statusCode),
      ).on('error', () => resolve('refused'));
    });
  const slowStatus = getStatus('/slow', keepAliveAgent);
  await vi.waitUntil(() => finishRequest, 15_000);

  const shutdown = server.stop();
  await vi.waitUntil(async () => (await getStatus('/health', false)) === 'refused', 15_000);
  finishRequest();

  expect([await slowStatus, await getStatus('/health', keepAliveAgent)]).toEqual([204, 'refused']);
  await shutdown;
});

it('serves metrics while the database is unreachable', async () => {
  const metricsPort = await findFreePort();
  const server = await startServerWith({ variables: { METRICS_PORT: String(metricsPort) } });
  onTestFinished(() => server.stop());

  await runDatabaseOutage(environment.variables.DATABASE_URL, async () => {
    const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);

    expect(await response.text()).toContain('lanebell_sms_connected 1');
  });
});

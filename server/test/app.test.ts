import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../src/logger.ts';
import { createTestDealership } from './support/dealerships.ts';
import { startTestServer } from './support/testServer.ts';

const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({ logger });

describe('error envelope', () => {
  it('carries the request id of the response header', async () => {
    const response = await server.api.get('/missing');

    expect(response.body).toEqual({
      error: {
        code: 'not_found',
        message: 'Route not found.',
        requestId: response.get('X-Request-Id'),
        details: {},
      },
    });
  });

  it.each([
    { description: 'malformed JSON', body: '{"email":', expectedStatus: 400 },
    {
      description: 'a body over the size limit',
      body: JSON.stringify({ email: 'a'.repeat(300_000) }),
      expectedStatus: 413,
    },
    { description: 'a body of the wrong shape', body: '[]', expectedStatus: 422 },
  ])('answers $expectedStatus to $description', async ({ body, expectedStatus }) => {
    const response = await server.api.post('/auth/login').type('json').send(body);

    expect(response.status).toBe(expectedStatus);
    expect(response.body.error.message).toEqual(expect.any(String));
  });
});

describe('log', () => {
  it("holds a request's path but not its search text or token", async () => {
    const { advisor } = await createTestDealership(server);

    await advisor.api.get('/conversations?query=Whitfield');

    const line = await vi.waitUntil(() => logLines.find((logLine) => logLine.includes('/conversations')));
    expect(line).not.toContain('Whitfield');
    expect(line).not.toContain(advisor.accessToken);
  });

  it("holds a failed query's SQLSTATE but not its parameters", async () => {
    const error = await server.db
      .execute(sql`select ${'Dana Whitfield'}::integer`)
      .catch((queryError) => queryError);

    logger.error({ err: error }, 'Query failed');

    expect(logLines.at(-1)).toContain('22P02');
    expect(logLines.at(-1)).not.toContain('Whitfield');
  });
});

it('answers the health check', async () => {
  expect((await server.api.get('/health')).status).toBe(200);
});

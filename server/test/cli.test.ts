import { expect, it } from 'vitest';
import { findFreePort } from './support/findFreePort.ts';
import { runCli } from './support/serverProcess.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();

function runCreateDealership(timezone) {
  return runCli(
    [
      'create-dealership',
      '--name=Harbor Honda',
      '--number=(312) 555-0190',
      `--timezone=${timezone}`,
      '--manager-email=pat@harbor.example',
    ],
    server.variables,
  );
}

it('prints a working manager invite for a new dealership when email is not configured', async () => {
  const { stdout } = await runCreateDealership('America/Chicago');

  const response = await server.api
    .post('/auth/invite/preview')
    .send({ token: stdout.match(/token=(\S+)/)[1] });

  expect(response.body).toEqual({
    dealershipName: 'Harbor Honda',
    email: 'pat@harbor.example',
    role: 'manager',
  });
});

it('names the option whose value is invalid', async () => {
  await expect(runCreateDealership('Chicago')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--timezone'),
  });
});

it('says in one line what to set when the database is unreachable', async () => {
  const { stderr } = await runCli(['migrate'], {
    ...server.variables,
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/lanebell`,
  }).catch((error) => error);

  expect(stderr).toMatch(/^Cannot connect to PostgreSQL .* Set DATABASE_URL .*\n$/);
});

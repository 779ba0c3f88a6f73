import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { findFreePort } from './peers/smtpPeer.ts';
import { startProductionServer } from './support/serverProcess.ts';

const server = await startProductionServer();
afterAll(() => server.stop());

function runCli(cliArguments, variables = {}) {
  const env = { ...server.variables, ...variables };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...cliArguments], {
    env,
  }).catch((error) => error);
}

function runCreateDealership(timezone) {
  return runCli([
    'create-dealership',
    '--name=Harbor Honda',
    '--number=(312) 555-0190',
    `--timezone=${timezone}`,
    '--manager-email=pat@harbor.example',
  ]);
}

it('prints a working manager invite for a new dealership when email is not configured', async () => {
  const { stdout } = await runCreateDealership('America/Chicago');

  const response = await supertest(server.url)
    .post('/auth/invite/preview')
    .send({ token: stdout.match(/token=(\S+)/)[1] });

  expect(response.body).toEqual({
    dealershipName: 'Harbor Honda',
    email: 'pat@harbor.example',
    role: 'manager',
  });
});

it('names the option whose value is invalid', async () => {
  expect(await runCreateDealership('Chicago')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--timezone'),
  });
});

it('says in one line what to set when the database is unreachable', async () => {
  const { stderr } = await runCli(['migrate'], {
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/lanebell`,
  });

  expect(stderr).toMatch(/^Cannot connect to PostgreSQL .* Set DATABASE_URL .*\n$/);
});

import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createCsv, createImportTarget } from '../services/repairOrders/importFiles.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Resolves to the process's output, with its exit `code` if that is not 0. */
async function runImportCommand(content: Buffer, ...options: string[]) {
  const { databaseUrl, tokenSecret, publicUrl, mediaDirectory } = server.context.config;
  const filePath = path.join(mediaDirectory, 'orders.csv');
  await writeFile(filePath, content);
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli.ts', 'import-repair-orders', filePath, ...options],
    {
      cwd: path.join(import.meta.dirname, '../..'),
      env: {
        DATABASE_URL: databaseUrl,
        TOKEN_SECRET: tokenSecret,
        PUBLIC_URL: publicUrl,
        MEDIA_DIRECTORY: mediaDirectory,
      },
    },
  ).catch((error) => error);
}

it('prints each rejected row and exits with 2', async () => {
  const { dealership } = await createImportTarget(server);

  const result = await runImportCommand(
    createCsv({}, { 'RO Number': '' }),
    '--dealership',
    dealership.dealershipNumber,
  );

  expect(result).toMatchObject({
    code: 2,
    stdout:
      'Row 3 rejected: roNumber is missing.\n1 created, 0 updated, 0 unchanged, 0 skipped, 1 rejected.\n',
  });
});

it('stores nothing with --dry-run', async () => {
  const { dealership, listOrders } = await createImportTarget(server);

  const result = await runImportCommand(
    createCsv({}),
    '--dealership',
    dealership.dealershipNumber,
    '--dry-run',
  );

  expect(result.stdout).toContain('1 created');
  expect(await listOrders()).toEqual([]);
});

import type { FullConfig } from '@playwright/test';
import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

function waitForApiPort(serverProcess: ChildProcessByStdio<null, Readable, null>): Promise<string> {
  return new Promise((resolve, reject) => {
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The dev server exited with code ${exitCode}`)),
    );
    createInterface(serverProcess.stdout).on('line', (line) => {
      const port = /^API\s+http:\S+:(\d+)/.exec(line)?.[1];
      const databaseUrl = /^Database\s+(\S+)/.exec(line)?.[1];
      if (port) resolve(port);
      // Tests pass this URL to the server's CLI.
      else if (databaseUrl) process.env.TEMPORARY_DATABASE_URL = databaseUrl;
      else console.log(line);
    });
  });
}

async function startApiServer(hasSampleData: boolean): Promise<RunningServer> {
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', '--temporary', ...(hasSampleData ? [] : ['--no-seed'])],
    {
      cwd: path.join(PROJECT_DIRECTORY, 'server'),
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exitEvent = once(serverProcess, 'exit');
  return {
    url: `http://127.0.0.1:${await waitForApiPort(serverProcess)}`,
    async stop() {
      serverProcess.kill();
      await exitEvent;
    },
  };
}

async function startPreview(): Promise<RunningServer> {
  const vite = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lanebell-preview-'));
  const config = {
    configFile: path.join(PROJECT_DIRECTORY, 'dev/vite.config.mts'),
    // A development build also reports the warnings of React and its libraries.
    mode: process.env.NODE_ENV,
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false, reportCompressedSize: false },
    preview: { port: 0 },
  } as const;
  await vite.build(config);
  // The proxy would log a connection reset each time a test closes its page.
  const previewServer = await vite.preview({ ...config, logLevel: 'silent' });
  return {
    url: String(previewServer.resolvedUrls?.local[0]),
    async stop() {
      await previewServer.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

/** Starts the dev server on a temporary database and serves a build of the preview. Returns the teardown. */
export default async function startServers({ metadata }: FullConfig): Promise<() => Promise<void>> {
  const apiServer = await startApiServer(metadata.hasSampleData === true);
  process.env.SERVER_URL = apiServer.url;
  const preview = await startPreview().catch(async (error: unknown) => {
    await apiServer.stop();
    throw error;
  });
  process.env.PREVIEW_URL = preview.url;

  return async () => {
    await preview.stop();
    await apiServer.stop();
  };
}

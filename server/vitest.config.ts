import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Loading the server takes seconds, so the files of one worker share its modules.
    isolate: false,
    // The default is one worker on 2 cores. More than 3 could exceed PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    execArgv: ['--import', './dev/registerWorkerLoader.js'],
    restoreMocks: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'server', include: ['test/**/*.test.ts'], exclude: ['test/interop/**'] },
      },
      {
        extends: true,
        test: {
          name: 'interop',
          include: ['test/interop/**/*.test.ts'],
          globalSetup: 'test/interop/buildRelease.ts',
          testTimeout: 180_000,
          fileParallelism: false,
        },
      },
    ],
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Loading the server takes seconds, so the files of one worker share its modules.
    isolate: false,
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

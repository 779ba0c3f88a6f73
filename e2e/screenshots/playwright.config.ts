import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  globalSetup: '../support/globalSetup.ts',
  metadata: { hasSampleData: true },
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results',
  timeout: 300_000,
  // Scenes share the seeded dealership, where a call rings in every open app.
  workers: 1,
});

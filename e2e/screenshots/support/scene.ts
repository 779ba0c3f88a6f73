import path from 'node:path';
import { test } from '../../support/fixtures';
import { createAppDriver, type AppDriver } from './appDriver';

/** A scene in a new, empty dealership. */
export const scene = test.extend<{ app: AppDriver }>({
  // Scenes cause server errors and reduce motion on purpose.
  expectedConsolePattern:
    /^Failed to load resource|^WebSocket connection .* failed|Reduced motion setting is enabled/,

  async app({ page }, provide, { file }) {
    await provide(createAppDriver(page, path.basename(file, '.scenes.ts')));
  },
});

/** A scene in the seeded dealership. All scenes share it, so they leave its settings as they are. */
export const sampleScene = scene.extend({
  dealership: {
    id: '',
    dealershipNumber: '+13125550100',
    inboundEmailAddress: '',
    manager: { email: 'alex@lakeside.example', password: 'lanebell-dev' },
    advisor: { email: 'sam@lakeside.example', password: 'lanebell-dev' },
  },
});

// Preload this with `--import` to place SIP calls from source. On Node 20, tsx and Vitest compile
// TypeScript only for the main thread, and the RTP thread needs a loader too. The build needs none.
import { isMainThread } from 'node:worker_threads';

if (!isMainThread) {
  const { register } = await import('tsx/esm/api');
  register();
}

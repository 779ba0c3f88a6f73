import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves after `timeoutMs` at the latest, so that the caller can report the state that it finds then. */
export async function waitUntil(
  isDone: () => Promise<boolean> | boolean,
  { timeoutMs = 20_000, intervalMs = 10 } = {},
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await isDone()) && performance.now() < deadlineMs) await sleep(intervalMs);
}

import { beforeEach, vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

/**
 * Returns a function that runs the callback of the latest timer that the current test set for `delayMs`.
 * Fake timers would also fire the timeouts of the database pool and of SIP transactions.
 */
export function spyOnTimeouts() {
  beforeEach(() => {
    const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
    return () => setTimeoutSpy.mockRestore();
  });

  return function fireTimeout(delayMs) {
    const [callback] = vi.mocked(setTimeout).mock.calls.findLast((args) => args[1] === delayMs);
    callback();
  };
}

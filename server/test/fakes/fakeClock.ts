import type { Clock } from '../../src/utils/clock.ts';
import { addMilliseconds } from '../../src/utils/durations.ts';

export interface FakeClock extends Clock {
  setTime(instant: Date | string): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(initialInstant: Date | string): FakeClock {
  let currentInstant = new Date(initialInstant);
  return {
    now: () => currentInstant,
    setTime: (instant) => {
      currentInstant = new Date(instant);
    },
    advanceTime: (durationMs) => {
      currentInstant = addMilliseconds(currentInstant, durationMs);
    },
  };
}

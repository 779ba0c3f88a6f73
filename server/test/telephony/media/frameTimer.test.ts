import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { FrameTimer } from '../../../src/telephony/media/frameTimer.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

/** Moves the monotonic clock forward without running timers, as a blocked event loop does. */
function stallEventLoop(durationMs) {
  const getTimerTime = performance.now.bind(performance);
  vi.spyOn(performance, 'now').mockImplementation(() => getTimerTime() + durationMs);
}

it('ticks 50 times a second', () => {
  const onFrame = vi.fn();
  new FrameTimer().subscribe(onFrame);

  vi.advanceTimersByTime(1000);

  expect(onFrame).toHaveBeenCalledTimes(50);
});

it('makes up the frames of a late tick', () => {
  const onFrame = vi.fn();
  new FrameTimer().subscribe(onFrame);

  stallEventLoop(70);
  vi.advanceTimersByTime(930);

  expect(onFrame).toHaveBeenCalledTimes(50);
});

it('skips the frames of a long stall', () => {
  const onFrame = vi.fn();
  new FrameTimer().subscribe(onFrame);

  stallEventLoop(5000);
  vi.advanceTimersByTime(20);

  expect(onFrame).toHaveBeenCalledTimes(1);
});

it('runs every onFrame before any onAfterFrame', () => {
  const timer = new FrameTimer();
  const steps = [];
  timer.subscribe(
    () => steps.push('first'),
    () => steps.push('after first'),
  );
  timer.subscribe(() => steps.push('second'));

  vi.advanceTimersByTime(20);

  expect(steps).toEqual(['first', 'second', 'after first']);
});

it('uses one timer for all subscribers', () => {
  const timer = new FrameTimer();

  timer.subscribe(vi.fn());
  timer.subscribe(vi.fn());

  expect(vi.getTimerCount()).toBe(1);
});

it('releases its timer with the last subscriber', () => {
  const unsubscribe = new FrameTimer().subscribe(vi.fn());

  unsubscribe();

  expect(vi.getTimerCount()).toBe(0);
});

import { FRAME_DURATION_MS } from '../callLeg.ts';

/** After a longer stall, the missed frames are skipped: a burst would overflow the peer's jitter buffer. */
const MAX_CATCH_UP_MS = 200;

/**
 * Calls every subscriber once per frame from a single timer. Deadlines are absolute, so a late tick does not
 * delay the following ones. The timer runs only while there are subscribers.
 */
export class FrameTimer {
  private readonly subscribers = new Set<{ onFrame: () => void; onAfterFrame?: () => void }>();
  private timeout: NodeJS.Timeout | undefined;
  private nextDeadlineMs = 0;

  /**
   * Every `onFrame` of a tick runs before any `onAfterFrame`, so that processing received audio does not
   * delay another leg's packet. Returns the function that unsubscribes.
   */
  subscribe(onFrame: () => void, onAfterFrame?: () => void): () => void {
    if (this.subscribers.size === 0) {
      this.nextDeadlineMs = performance.now() + FRAME_DURATION_MS;
      this.scheduleTick();
    }
    const subscriber = { onFrame, onAfterFrame };
    this.subscribers.add(subscriber);
    return () => {
      this.subscribers.delete(subscriber);
      if (this.subscribers.size === 0) clearTimeout(this.timeout);
    };
  }

  private scheduleTick(): void {
    clearTimeout(this.timeout);
    const delayMs = Math.max(0, Math.ceil(this.nextDeadlineMs - performance.now()));
    this.timeout = setTimeout(() => this.runDueFrames(), delayMs);
  }

  private runDueFrames(): void {
    const nowMs = performance.now();
    if (nowMs - this.nextDeadlineMs > MAX_CATCH_UP_MS) this.nextDeadlineMs = nowMs;
    while (this.nextDeadlineMs <= nowMs) {
      this.nextDeadlineMs += FRAME_DURATION_MS;
      for (const { onFrame } of this.subscribers) onFrame();
      for (const { onAfterFrame } of this.subscribers) onAfterFrame?.();
    }
    if (this.subscribers.size > 0) this.scheduleTick();
  }
}

/** Shared by all legs of one thread. */
export const frameTimer = new FrameTimer();

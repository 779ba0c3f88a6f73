import { SAMPLE_RATE_HZ, SAMPLES_PER_FRAME } from '../callLeg.ts';
import { allocateSamples } from './allocateSamples.ts';

/** 60 ms. */
const PLAYOUT_DELAY_SAMPLES = 3 * SAMPLES_PER_FRAME;
/** Above this depth, silent frames are skipped to shed the latency that a burst of packets added. */
const MAX_STEADY_DEPTH_SAMPLES = 6 * SAMPLES_PER_FRAME;
const CAPACITY_SAMPLES = 2 * SAMPLE_RATE_HZ;
const MAX_SILENT_AMPLITUDE = 200;

/**
 * Turns RTP payloads of any duration and order into one frame per call of `dequeueFrame`. Samples are
 * positioned by RTP timestamp, so a lost packet leaves silence and does not affect its neighbors.
 */
export class JitterBuffer {
  private readonly samples = new Int16Array(CAPACITY_SAMPLES);
  private depth = 0;
  /** The RTP timestamp of `samples[0]`. */
  private startTimestamp: number | null = null;

  enqueueSamples(timestamp: number, samples: Int16Array): void {
    if (samples.length > CAPACITY_SAMPLES - PLAYOUT_DELAY_SAMPLES) return;

    // `| 0` gives the signed distance across the 32-bit wraparound.
    let offset = this.startTimestamp === null ? -1 : (timestamp - this.startTimestamp) | 0;
    if (offset < 0 && this.depth > 0) return;
    if (offset < 0 || offset + samples.length > CAPACITY_SAMPLES) {
      this.restartPlayout(timestamp);
      offset = PLAYOUT_DELAY_SAMPLES;
    }
    this.samples.set(samples, offset);
    this.depth = Math.max(this.depth, offset + samples.length);
  }

  dequeueFrame(): Int16Array {
    let frame = this.shiftFrame();
    while (this.depth > MAX_STEADY_DEPTH_SAMPLES && isSilent(frame)) frame = this.shiftFrame();
    return frame;
  }

  private restartPlayout(timestamp: number): void {
    this.samples.fill(0, 0, this.depth);
    this.depth = 0;
    this.startTimestamp = timestamp - PLAYOUT_DELAY_SAMPLES;
  }

  private shiftFrame(): Int16Array {
    const frame = allocateSamples(SAMPLES_PER_FRAME);
    frame.set(this.samples.subarray(0, SAMPLES_PER_FRAME));
    const remainingDepth = Math.max(0, this.depth - SAMPLES_PER_FRAME);
    this.samples.copyWithin(0, SAMPLES_PER_FRAME, this.depth).fill(0, remainingDepth, this.depth);
    this.depth = remainingDepth;
    if (this.startTimestamp !== null) this.startTimestamp += SAMPLES_PER_FRAME;
    return frame;
  }
}

function isSilent(frame: Int16Array): boolean {
  return frame.every((sample) => Math.abs(sample) <= MAX_SILENT_AMPLITUDE);
}

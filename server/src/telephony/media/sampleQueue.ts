import { SAMPLES_PER_FRAME } from '../callLeg.ts';

const SILENT_FRAME = new Int16Array(SAMPLES_PER_FRAME);

/** A FIFO queue that takes PCM chunks of any length and returns fixed-size frames. */
export class SampleQueue {
  private chunks: Int16Array[] = [];
  private queuedSampleCount = 0;

  get sampleCount(): number {
    return this.queuedSampleCount;
  }

  enqueueSamples(samples: Int16Array): void {
    this.chunks.push(samples);
    this.queuedSampleCount += samples.length;
  }

  /** Removes the next frame, which must not be modified. Samples that the queue lacks are silence. */
  dequeueFrame(): Int16Array {
    const firstChunk = this.chunks[0];
    if (!firstChunk) return SILENT_FRAME;
    if (firstChunk.length <= SAMPLES_PER_FRAME) return this.assembleFrame();

    this.chunks[0] = firstChunk.subarray(SAMPLES_PER_FRAME);
    this.queuedSampleCount -= SAMPLES_PER_FRAME;
    return firstChunk.subarray(0, SAMPLES_PER_FRAME);
  }

  clear(): void {
    this.chunks = [];
    this.queuedSampleCount = 0;
  }

  private assembleFrame(): Int16Array {
    const frame = new Int16Array(SAMPLES_PER_FRAME);
    let offset = 0;
    while (offset < frame.length) {
      const chunk = this.chunks.shift();
      if (!chunk) break;
      const copyCount = Math.min(chunk.length, frame.length - offset);
      frame.set(chunk.subarray(0, copyCount), offset);
      offset += copyCount;
      if (copyCount < chunk.length) this.chunks.unshift(chunk.subarray(copyCount));
    }
    this.queuedSampleCount -= offset;
    return frame;
  }
}

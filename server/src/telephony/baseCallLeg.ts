import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import {
  SAMPLE_RATE_HZ,
  type CallLeg,
  type CallLegEndReason,
  type CallLegEvents,
  type CallLegState,
  type TextMessage,
} from './callLeg.ts';
import { SampleQueue } from './media/sampleQueue.ts';

/** The state machine and playback queue that every CallLeg shares. Subclasses add signaling and transport. */
export abstract class BaseCallLeg extends EventEmitter<CallLegEvents> implements CallLeg {
  readonly id = randomUUID();
  readonly medium: CallLeg['medium'];
  #state: CallLegState = 'ringing';
  #endReason: CallLegEndReason | null = null;
  readonly #playbackQueue = new SampleQueue();
  readonly #playbackResolvers: ((hasDrained: boolean) => void)[] = [];

  constructor(medium: CallLeg['medium'] = 'audio') {
    super();
    this.medium = medium;
  }

  get state(): CallLegState {
    return this.#state;
  }

  get endReason(): CallLegEndReason | null {
    return this.#endReason;
  }

  get queuedPlaybackMs(): number {
    return (this.#playbackQueue.sampleCount * 1000) / SAMPLE_RATE_HZ;
  }

  playAudio(samples: Int16Array): void {
    if (this.medium === 'audio' && this.#state !== 'ended') this.#playbackQueue.enqueueSamples(samples);
  }

  clearPlayback(): void {
    this.#playbackQueue.clear();
    this.#resolvePlayback(false);
  }

  waitForPlayback(): Promise<boolean> {
    if (this.#playbackQueue.sampleCount === 0) return Promise.resolve(this.#state !== 'ended');
    return new Promise((resolve) => this.#playbackResolvers.push(resolve));
  }

  sendText(_messages: TextMessage[]): void {}

  waitForAnswer(): Promise<boolean> {
    if (this.#state !== 'ringing') return Promise.resolve(this.#state === 'answered');
    return new Promise((resolve) => {
      this.once('answered', () => resolve(true));
      this.once('ended', () => resolve(false));
    });
  }

  waitForEnd(): Promise<CallLegEndReason> {
    if (this.#endReason) return Promise.resolve(this.#endReason);
    return new Promise((resolve) => this.once('ended', resolve));
  }

  hangUp(): void {
    this.endLeg('local_hangup');
  }

  /** Releases the leg's signaling, sockets and timers. Called exactly once. */
  protected abstract releaseResources(): void;

  protected markAnswered(): void {
    if (this.#state !== 'ringing') return;
    this.#state = 'answered';
    this.emit('answered');
  }

  protected endLeg(reason: CallLegEndReason): void {
    if (this.#state === 'ended') return;
    this.#state = 'ended';
    this.#endReason = reason;
    this.clearPlayback();
    this.releaseResources();
    this.emit('ended', reason);
    this.removeAllListeners();
  }

  /** Removes the next frame to transmit, which is silence when nothing is queued. */
  protected dequeuePlaybackFrame(): Int16Array {
    const frame = this.#playbackQueue.dequeueFrame();
    if (this.#playbackQueue.sampleCount === 0) this.#resolvePlayback(true);
    return frame;
  }

  #resolvePlayback(hasDrained: boolean): void {
    for (const resolve of this.#playbackResolvers.splice(0)) resolve(hasDrained);
  }
}

import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import {
  getDurationMs,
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
  private currentState: CallLegState = 'ringing';
  private finalEndReason: CallLegEndReason | null = null;
  private readonly playbackQueue = new SampleQueue();
  private readonly playbackResolvers: ((hasDrained: boolean) => void)[] = [];

  constructor(medium: CallLeg['medium'] = 'audio') {
    super();
    this.medium = medium;
  }

  get state(): CallLegState {
    return this.currentState;
  }

  get endReason(): CallLegEndReason | null {
    return this.finalEndReason;
  }

  get queuedPlaybackMs(): number {
    return getDurationMs(this.playbackQueue.sampleCount);
  }

  playAudio(samples: Int16Array): void {
    if (this.medium === 'audio' && this.currentState !== 'ended') this.playbackQueue.enqueueSamples(samples);
  }

  clearPlayback(): void {
    this.playbackQueue.clear();
    this.resolvePlayback(false);
  }

  waitForPlayback(): Promise<boolean> {
    if (this.playbackQueue.sampleCount === 0) return Promise.resolve(this.currentState !== 'ended');
    return new Promise((resolve) => this.playbackResolvers.push(resolve));
  }

  sendText(_messages: TextMessage[]): void {}

  waitForAnswer(): Promise<boolean> {
    if (this.currentState !== 'ringing') return Promise.resolve(this.currentState === 'answered');
    return new Promise((resolve) => {
      this.once('answered', () => resolve(true));
      this.once('ended', () => resolve(false));
    });
  }

  waitForEnd(): Promise<CallLegEndReason> {
    if (this.finalEndReason) return Promise.resolve(this.finalEndReason);
    return new Promise((resolve) => this.once('ended', resolve));
  }

  hangUp(): void {
    this.endLeg('local_hangup');
  }

  /** Releases the leg's signaling, sockets and timers. Called exactly once. */
  protected abstract releaseResources(): void;

  protected markAnswered(): void {
    if (this.currentState !== 'ringing') return;
    this.currentState = 'answered';
    this.emit('answered');
  }

  protected endLeg(reason: CallLegEndReason): void {
    if (this.currentState === 'ended') return;
    this.currentState = 'ended';
    this.finalEndReason = reason;
    this.clearPlayback();
    this.releaseResources();
    this.emit('ended', reason);
    this.removeAllListeners();
  }

  /** Removes the next frame to transmit, which is silence when nothing is queued. */
  protected dequeuePlaybackFrame(): Int16Array {
    const frame = this.playbackQueue.dequeueFrame();
    if (this.playbackQueue.sampleCount === 0) this.resolvePlayback(true);
    return frame;
  }

  private resolvePlayback(hasDrained: boolean): void {
    for (const resolve of this.playbackResolvers.splice(0)) resolve(hasDrained);
  }
}

import { BaseCallLeg } from '../../baseCallLeg.ts';
import { getDurationMs } from '../../callLeg.ts';
import type { MediaSettings } from '../../media/mediaSettings.ts';
import type { RemoteMedia } from '../sdp.ts';
import type { StreamCommand } from './messages.ts';
import { sendThreadCommand, subscribeToStream } from './rtpThread.ts';

let nextStreamId = 0;

/** A leg whose media runs on the RTP thread. Its own playback queue only mirrors the progress there. */
export abstract class ThreadedRtpLeg extends BaseCallLeg {
  private readonly streamId = nextStreamId++;
  private enqueuedMs = 0;
  private isOnHold = false;
  /** Set while the stream is open. */
  private unsubscribe: (() => void) | undefined;
  /** The commands that wait for the stream to open. */
  private readonly pendingCommands: StreamCommand[] = [];

  override playAudio(samples: Int16Array): void {
    super.playAudio(samples);
    this.enqueuedMs += getDurationMs(samples.length);
    // Posting a view would copy the whole buffer behind it.
    this.sendCommand({ type: 'play', samples: samples.slice() });
  }

  override clearPlayback(): void {
    if (this.queuedPlaybackMs > 0) this.sendCommand({ type: 'clear' });
    super.clearPlayback();
  }

  /** Binds the RTP socket and returns its port. */
  protected async openStream(settings: MediaSettings): Promise<number> {
    const port = await new Promise<number>((resolve, reject) => {
      const unsubscribe = subscribeToStream(this.streamId, {
        onFrame: (frame, playedMs) => this.handleFrame(frame, playedMs),
        onEvent: (event) => {
          switch (event.type) {
            case 'opened':
              this.unsubscribe = unsubscribe;
              return resolve(event.port);
            case 'openFailed':
              unsubscribe();
              return reject(new Error('The RTP thread could not open a stream', { cause: event.error }));
            case 'digit':
              return void this.emit('digit', event.digit);
            case 'timedOut':
              return this.endLeg('media_timeout');
          }
        },
      });
      sendThreadCommand({ type: 'open', streamId: this.streamId, settings });
    });

    for (const command of this.pendingCommands.splice(0)) this.sendCommand(command);
    if (this.state === 'ended') this.closeStream();
    return port;
  }

  protected closeStream(): void {
    if (!this.unsubscribe) return;
    sendThreadCommand({ type: 'close', streamId: this.streamId });
    this.unsubscribe();
    this.unsubscribe = undefined;
  }

  protected setRemoteMedia({
    address,
    port,
    isReceiving,
    codec,
    dtmfPayloadType,
    isOnHold,
  }: RemoteMedia): void {
    const format = { address, port, isReceiving, payloadType: codec.payloadType, dtmfPayloadType, isOnHold };
    this.sendCommand({ type: 'configure', format });
    if (isOnHold === this.isOnHold) return;
    this.isOnHold = isOnHold;
    this.emit('hold', isOnHold);
  }

  protected override markAnswered(): void {
    this.sendCommand({ type: 'start' });
    super.markAnswered();
  }

  private sendCommand(command: StreamCommand): void {
    if (this.state === 'ended') return;
    if (this.unsubscribe) sendThreadCommand({ ...command, streamId: this.streamId });
    else this.pendingCommands.push(command);
  }

  private handleFrame(frame: Int16Array, playedMs: number): void {
    while (this.queuedPlaybackMs > this.enqueuedMs - playedMs) this.dequeuePlaybackFrame();
    this.emit('audio', frame);
  }
}

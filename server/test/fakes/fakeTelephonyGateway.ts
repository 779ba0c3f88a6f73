import { EventEmitter } from 'node:events';
import type { GatewayStatus } from '../../src/channels/gateway.ts';
import { BaseCallLeg } from '../../src/telephony/baseCallLeg.ts';
import type { CallLeg, CallLegEndReason, IncomingCallLeg, TextMessage } from '../../src/telephony/callLeg.ts';
import type {
  DialRequest,
  IncomingCallHandler,
  TelephonyGateway,
} from '../../src/telephony/telephonyGateway.ts';

/** A leg whose remote party is driven by a test or by the simulator. It has no timer of its own. */
export class FakeCallLeg extends BaseCallLeg implements IncomingCallLeg {
  /** The typed turns that the server sent to the remote party. */
  readonly sentTurns: TextMessage[][] = [];
  /** Emits each typed turn as the server sends it. */
  readonly remoteEvents = new EventEmitter<{ turn: [messages: TextMessage[]] }>();

  /** Connects the leg: called by the server on an incoming leg, and by the remote party on a dialed one. */
  answer(): Promise<boolean> {
    this.markAnswered();
    return this.waitForAnswer();
  }

  override sendText(messages: TextMessage[]): void {
    if (this.medium !== 'text' || this.state === 'ended') return;
    this.sentTurns.push(messages);
    this.remoteEvents.emit('turn', messages);
  }

  receiveAudio(frame: Int16Array): void {
    this.emit('audio', frame);
  }

  receiveDigit(digit: string): void {
    this.emit('digit', digit);
  }

  receiveText(text: string): void {
    this.emit('text', text);
  }

  endRemotely(reason: CallLegEndReason = 'remote_hangup'): void {
    this.endLeg(reason);
  }

  /** Advances playback by one frame and returns what the remote party hears. */
  override dequeuePlaybackFrame(): Int16Array {
    return super.dequeuePlaybackFrame();
  }

  /** Plays everything that is queued at once and returns its frames. */
  drainPlayback(): Int16Array[] {
    const frames = [];
    while (this.queuedPlaybackMs > 0) frames.push(this.dequeuePlaybackFrame());
    return frames;
  }

  protected releaseResources(): void {}
}

interface DialedCall extends DialRequest {
  leg: FakeCallLeg;
}

export class FakeTelephonyGateway implements TelephonyGateway {
  /** Every outbound call, oldest first. */
  readonly dialedCalls: DialedCall[] = [];
  /** The medium of the legs created from now on. */
  medium: CallLeg['medium'] = 'text';
  status: GatewayStatus = 'disconnected';
  private readonly activeLegs = new Set<FakeCallLeg>();
  private onIncomingCall: IncomingCallHandler | null = null;

  start(onIncomingCall: IncomingCallHandler): Promise<void> {
    this.onIncomingCall = onIncomingCall;
    this.status = 'connected';
    return Promise.resolve();
  }

  stop(): Promise<void> {
    this.onIncomingCall = null;
    this.status = 'disconnected';
    for (const leg of this.activeLegs) leg.hangUp();
    return Promise.resolve();
  }

  getStatus(): GatewayStatus {
    return this.status;
  }

  dial(request: DialRequest): FakeCallLeg {
    const leg = this.createLeg();
    const ringTimeout = setTimeout(() => leg.endRemotely('no_answer'), request.timeoutMs);
    void leg.waitForAnswer().then(() => clearTimeout(ringTimeout));
    this.dialedCalls.push({ ...request, leg });
    return leg;
  }

  /** Delivers a ringing call to the server. A null `from` is a withheld caller ID. */
  receiveCall({ from, to }: { from: string | null; to: string }): FakeCallLeg {
    if (!this.onIncomingCall) throw new Error('FakeTelephonyGateway.receiveCall was called before start');
    const leg = this.createLeg();
    this.onIncomingCall({ leg, callerNumber: from, dialedNumbers: [to] });
    return leg;
  }

  private createLeg(): FakeCallLeg {
    const leg = new FakeCallLeg(this.medium);
    this.activeLegs.add(leg);
    leg.once('ended', () => this.activeLegs.delete(leg));
    return leg;
  }
}

import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '../../utils/durations.ts';
import { BaseCallLeg } from '../baseCallLeg.ts';
import { FRAME_DURATION_MS, SAMPLES_PER_FRAME, type CallLegEndReason } from '../callLeg.ts';
import { findCodec, PCMU, type AudioCodec } from './codecs.ts';
import { frameTimer } from './frameTimer.ts';
import { JitterBuffer } from './jitterBuffer.ts';

/** A party on hold may send no RTP, so it gets this long in place of the inactivity timeout. */
const HOLD_TIMEOUT_MS = 15 * MINUTE_MS;
/** Longer than the gap of a phone that roams between access points. */
const STALL_DURATION_MS = 2000;
/** Indexed by RFC 4733 event code. */
const DTMF_DIGITS = '0123456789*#';
const RECENT_DTMF_EVENT_COUNT = 4;

export interface ReceivedPacket {
  payloadType: number;
  timestamp: number;
  payload: Uint8Array;
}

export interface SentPacket extends ReceivedPacket {
  sequenceNumber: number;
  ssrc: number;
}

/** The outcome of an SDP offer and answer. */
export interface MediaFormat {
  codec: AudioCodec;
  dtmfPayloadType: number | null;
  isOnHold: boolean;
}

/** A leg whose audio is G.711 over RTP, paced by the shared frame timer from its answer to its end. */
export abstract class RtpCallLeg extends BaseCallLeg {
  private readonly inactivityTimeoutMs: number;
  private readonly jitterBuffer = new JitterBuffer();
  private readonly ssrc = randomInt(2 ** 32);
  private format: MediaFormat = { codec: PCMU, dtmfPayloadType: null, isOnHold: false };
  private sequenceNumber = randomInt(2 ** 15);
  private timestamp = randomInt(2 ** 31);
  private inactiveMs = 0;
  private recentDtmfTimestamps: number[] = [];
  private stopFrames: (() => void) | undefined;

  constructor(inactivityTimeoutMs: number) {
    super();
    this.inactivityTimeoutMs = inactivityTimeoutMs;
  }

  protected abstract sendPacket(packet: SentPacket): void;

  protected setMediaFormat(format: MediaFormat): void {
    const hasHoldChanged = format.isOnHold !== this.format.isOnHold;
    this.format = format;
    if (!hasHoldChanged) return;
    this.inactiveMs = 0;
    this.emit('hold', format.isOnHold);
  }

  protected receivePacket({ payloadType, timestamp, payload }: ReceivedPacket): void {
    if (this.inactiveMs >= STALL_DURATION_MS) this.emit('stall', false);
    this.inactiveMs = 0;
    // A peer may switch between the negotiated codecs without signaling.
    const codec = findCodec(payloadType);
    if (codec) {
      this.jitterBuffer.enqueueSamples(timestamp, codec.decode(payload));
    } else if (payloadType === this.format.dtmfPayloadType) {
      this.receiveDtmfEvent(timestamp, payload);
    }
  }

  protected override markAnswered(): void {
    if (this.state !== 'ringing') return;
    this.stopFrames = frameTimer.subscribe(
      () => this.sendFrame(),
      () => this.receiveFrame(),
    );
    super.markAnswered();
  }

  protected override endLeg(reason: CallLegEndReason): void {
    this.stopFrames?.();
    super.endLeg(reason);
  }

  /** Every packet of one key press carries the same timestamp. */
  private receiveDtmfEvent(timestamp: number, payload: Uint8Array): void {
    const digit = DTMF_DIGITS[payload[0] ?? -1];
    if (!digit || this.recentDtmfTimestamps.includes(timestamp)) return;
    this.recentDtmfTimestamps = [timestamp, ...this.recentDtmfTimestamps].slice(0, RECENT_DTMF_EVENT_COUNT);
    this.emit('digit', digit);
  }

  private receiveFrame(): void {
    this.emit('audio', this.jitterBuffer.dequeueFrame());

    this.inactiveMs += FRAME_DURATION_MS;
    if (this.inactiveMs === STALL_DURATION_MS) this.emit('stall', true);
    const timeoutMs = this.format.isOnHold ? HOLD_TIMEOUT_MS : this.inactivityTimeoutMs;
    if (this.inactiveMs > timeoutMs) this.endLeg('media_timeout');
  }

  private sendFrame(): void {
    this.sequenceNumber = (this.sequenceNumber + 1) % 2 ** 16;
    this.timestamp = (this.timestamp + SAMPLES_PER_FRAME) % 2 ** 32;
    this.sendPacket({
      payloadType: this.format.codec.payloadType,
      sequenceNumber: this.sequenceNumber,
      timestamp: this.timestamp,
      ssrc: this.ssrc,
      payload: this.format.codec.encode(this.dequeuePlaybackFrame()),
    });
  }
}

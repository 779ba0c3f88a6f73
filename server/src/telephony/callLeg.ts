import type { EventEmitter } from 'node:events';

export const SAMPLE_RATE_HZ = 8000;
export const FRAME_DURATION_MS = 20;
export const SAMPLES_PER_FRAME = (SAMPLE_RATE_HZ * FRAME_DURATION_MS) / 1000;

export function getDurationMs(sampleCount: number): number {
  return (sampleCount * 1000) / SAMPLE_RATE_HZ;
}

export type CallLegState = 'ringing' | 'answered' | 'ended';

export type CallLegEndReason =
  'local_hangup' | 'remote_hangup' | 'busy' | 'no_answer' | 'rejected' | 'media_timeout' | 'failed';

export interface TextMessage {
  text: string;
  /** BCP 47 tag. */
  language: string;
}

export interface CallLegEvents {
  answered: [];
  /**
   * One frame of SAMPLES_PER_FRAME samples every FRAME_DURATION_MS while the leg is answered. Packet loss,
   * silence suppression and hold are filled with silence. Listeners may keep a frame but must not modify it.
   */
  audio: [frame: Int16Array];
  /** One event per key press: 0-9, * or #. */
  digit: [digit: string];
  /** One complete typed turn from the remote party. */
  text: [text: string];
  /** The remote party put the call on hold or resumed it. */
  hold: [isOnHold: boolean];
  /** Audio packets stopped arriving, or resumed. A SIP leg never reports it, because a trunk may suppress silence. */
  stall: [isStalled: boolean];
  /** Emitted exactly once, whichever side ended the leg. */
  ended: [reason: CallLegEndReason];
}

/**
 * The connection between the server and one party of a call. Audio is mono 16-bit PCM at SAMPLE_RATE_HZ.
 * Every method is a no-op once the leg has ended.
 */
export interface CallLeg extends EventEmitter<CallLegEvents> {
  /** A UUID. The record of an incoming call has the id of the caller's leg. */
  readonly id: string;
  /** A `text` leg carries typed turns in place of audio, as real-time text does. Both carry digits. */
  readonly medium: 'audio' | 'text';
  readonly state: CallLegState;
  readonly endReason: CallLegEndReason | null;
  /** Duration of the audio that is queued and not yet sent. */
  readonly queuedPlaybackMs: number;

  /** Appends `samples`, of any length, to the playback queue. A `text` leg discards them. */
  playAudio(samples: Int16Array): void;
  clearPlayback(): void;
  /** Resolves when the playback queue is empty: true if it drained, false if it was cleared or the leg ended. */
  waitForPlayback(): Promise<boolean>;
  /** Sends one complete typed turn, after which it is the remote party's turn. An `audio` leg discards it. */
  sendText(messages: TextMessage[]): void;
  /** Resolves true once the leg is answered, or false if it has ended. */
  waitForAnswer(): Promise<boolean>;
  waitForEnd(): Promise<CallLegEndReason>;
  /** Ends the leg in any state: rejects or cancels a ringing leg, and disconnects an answered one. */
  hangUp(): void;
}

/** True when `leg` ended although neither side hung up. */
export function isLegDropped(leg: CallLeg | undefined): boolean {
  return leg?.endReason === 'media_timeout' || leg?.endReason === 'failed';
}

export interface IncomingCallLeg extends CallLeg {
  /** Resolves false if the caller hung up before the leg was connected. */
  answer(): Promise<boolean>;
}

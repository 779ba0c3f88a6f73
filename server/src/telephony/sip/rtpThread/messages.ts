import type { MediaSettings } from '../../media/mediaSettings.ts';

/** A negotiated `RemoteMedia`, reduced to what can be copied between threads. */
export interface StreamFormat {
  address: string;
  port: number;
  isReceiving: boolean;
  payloadType: number;
  dtmfPayloadType: number | null;
  isOnHold: boolean;
}

export type StreamCommand =
  | { type: 'open'; settings: MediaSettings }
  | { type: 'configure'; format: StreamFormat }
  | { type: 'start' }
  | { type: 'play'; samples: Int16Array }
  | { type: 'clear' }
  | { type: 'close' };

export type StreamEvent =
  | { type: 'opened'; port: number }
  | { type: 'openFailed'; error: unknown }
  | { type: 'digit'; digit: string }
  | { type: 'timedOut' };

/** One tick of every started stream. Arrays of numbers cross threads much faster than objects do. */
export interface FrameBatch {
  type: 'frames';
  streamIds: number[];
  /** The total of the audio that each stream has sent or cleared, in the order of `streamIds`. */
  playedDurationsMs: number[];
  /** The received frames, in the order of `streamIds`. */
  samples: Int16Array;
}

export type ThreadCommand = StreamCommand & { streamId: number };
export type ThreadEvent = (StreamEvent & { streamId: number }) | FrameBatch;

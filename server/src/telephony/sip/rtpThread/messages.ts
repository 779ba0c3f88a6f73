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

/** One tick of every started stream. A message per stream and frame would be too many. */
export interface FrameBatch {
  type: 'frames';
  /** `playedMs` is the total of the audio that the stream has sent or cleared. */
  streams: { streamId: string; playedMs: number }[];
  /** The received frames, in the order of `streams`. */
  samples: Int16Array;
}

export type ThreadCommand = StreamCommand & { streamId: string };
export type ThreadEvent = (StreamEvent & { streamId: string }) | FrameBatch;

import alawmulaw from 'alawmulaw';
import { allocateSamples } from './allocateSamples.ts';

export interface AudioCodec {
  name: 'PCMU' | 'PCMA';
  /** The static RTP payload type of RFC 3551. */
  payloadType: number;
  encode: (samples: Int16Array) => Uint8Array;
  decode: (payload: Uint8Array) => Int16Array;
}

interface SampleCodec {
  encodeSample: (sample: number) => number;
  decodeSample: (byte: number) => number;
}

export const PCMU = createCodec('PCMU', 0, alawmulaw.mulaw);
export const PCMA = createCodec('PCMA', 8, alawmulaw.alaw);

/** In order of preference. */
export const SUPPORTED_CODECS = [PCMU, PCMA];

export function findCodec(payloadType: number): AudioCodec | undefined {
  return SUPPORTED_CODECS.find((codec) => codec.payloadType === payloadType);
}

/** The library's own `encode` and `decode` make a native allocation per packet; these use Node's buffer pool. */
function createCodec(
  name: AudioCodec['name'],
  payloadType: number,
  { encodeSample, decodeSample }: SampleCodec,
): AudioCodec {
  return {
    name,
    payloadType,
    encode(samples) {
      const payload = Buffer.allocUnsafe(samples.length);
      for (let index = 0; index < samples.length; index++) payload[index] = encodeSample(samples[index] ?? 0);
      return payload;
    },
    decode(payload) {
      const samples = allocateSamples(payload.length);
      for (let index = 0; index < payload.length; index++) samples[index] = decodeSample(payload[index] ?? 0);
      return samples;
    },
  };
}

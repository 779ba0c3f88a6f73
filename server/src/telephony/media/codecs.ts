import alawmulaw from 'alawmulaw';

export interface AudioCodec {
  name: 'PCMU' | 'PCMA';
  /** The static RTP payload type of RFC 3551. */
  payloadType: number;
  encode: (samples: Int16Array) => Uint8Array;
  decode: (payload: Uint8Array) => Int16Array;
}

const { alaw, mulaw } = alawmulaw;

export const PCMU: AudioCodec = { name: 'PCMU', payloadType: 0, encode: mulaw.encode, decode: mulaw.decode };
export const PCMA: AudioCodec = { name: 'PCMA', payloadType: 8, encode: alaw.encode, decode: alaw.decode };

/** In order of preference. */
export const SUPPORTED_CODECS = [PCMU, PCMA];

export function findCodec(payloadType: number): AudioCodec | undefined {
  return SUPPORTED_CODECS.find((codec) => codec.payloadType === payloadType);
}

import { randomInt } from 'node:crypto';
import { isIPv4 } from 'node:net';
import { parse, parsePayloads, write } from 'sdp-transform';
import { FRAME_DURATION_MS, SAMPLE_RATE_HZ } from '../callLeg.ts';
import { findCodec, SUPPORTED_CODECS } from '../media/codecs.ts';
import type { MediaFormat } from '../media/rtpCallLeg.ts';

const DEFAULT_DTMF_PAYLOAD_TYPE = 101;
const MAX_PORT = 65_535;
/** RFC 2543 signals hold with this connection address. */
const HOLD_ADDRESS = '0.0.0.0';
const ANSWER_DIRECTIONS = {
  sendrecv: 'sendrecv',
  sendonly: 'recvonly',
  recvonly: 'sendonly',
  inactive: 'inactive',
} as const;

type MediaSection = ReturnType<typeof parse>['media'][number];

export interface RemoteMedia extends MediaFormat {
  address: string;
  port: number;
  direction: keyof typeof ANSWER_DIRECTIONS;
  /** False when the peer asked not to be sent audio. */
  isReceiving: boolean;
  sections: MediaSection[];
  audioIndex: number;
}

/** Returns null when `sdp` has no unencrypted G.711 audio over IPv4. */
export function parseRemoteMedia(sdp: string): RemoteMedia | null {
  const session = parse(sdp);
  const audioIndex = session.media.findIndex(
    ({ type, protocol, port }) => type === 'audio' && protocol === 'RTP/AVP' && port > 0 && port <= MAX_PORT,
  );
  const audio = session.media[audioIndex];
  if (!audio) return null;

  const address = String((audio.connection ?? session.connection)?.ip);
  const [codec] = parsePayloads(audio.payloads ?? '').flatMap((payloadType) => findCodec(payloadType) ?? []);
  if (!codec || !isIPv4(address)) return null;

  const direction = audio.direction ?? session.direction ?? 'sendrecv';
  const dtmfFormat = audio.rtp.find(
    (format) => /^telephone-event$/i.test(format.codec) && format.rate === SAMPLE_RATE_HZ,
  );
  return {
    codec,
    dtmfPayloadType: dtmfFormat?.payload ?? null,
    isOnHold: address === HOLD_ADDRESS || direction !== 'sendrecv',
    isReceiving: address !== HOLD_ADDRESS && (direction === 'sendrecv' || direction === 'recvonly'),
    address,
    port: audio.port,
    direction,
    sections: session.media,
    audioIndex,
  };
}

/** Writes the offers and answers of one call (RFC 3264). */
export class LocalDescription {
  private readonly address: string;
  private readonly port: number;
  private readonly sessionId = randomInt(2 ** 31);
  private sessionVersion = 0;
  private lastSdp = '';

  constructor(address: string, port: number) {
    this.address = address;
    this.port = port;
  }

  /** Offers every codec at first, and repeats the negotiated session once there is a `remote` description. */
  createOffer(remote: RemoteMedia | null): string {
    return this.writeSession(remote, 'sendrecv');
  }

  createAnswer(remote: RemoteMedia): string {
    return this.writeSession(remote, ANSWER_DIRECTIONS[remote.direction]);
  }

  private writeSession(remote: RemoteMedia | null, direction: RemoteMedia['direction']): string {
    const audio = this.createAudioSection(remote, direction);
    // Each remote section gets a counterpart; port 0 declines it.
    const media = remote?.sections.map(({ type, protocol, payloads }, index) =>
      index === remote.audioIndex ? audio : { type, protocol, payloads, port: 0, rtp: [], fmtp: [] },
    ) ?? [audio];

    // The version increments only with the content, so that a session refresh does not restart the media.
    if (this.serializeSession(media) !== this.lastSdp) this.sessionVersion += 1;
    this.lastSdp = this.serializeSession(media);
    return this.lastSdp;
  }

  private createAudioSection(remote: RemoteMedia | null, direction: RemoteMedia['direction']): MediaSection {
    const codecs = remote ? [remote.codec] : SUPPORTED_CODECS;
    const dtmfPayloadType = remote ? remote.dtmfPayloadType : DEFAULT_DTMF_PAYLOAD_TYPE;
    const dtmfFormats =
      dtmfPayloadType === null ? [] : [{ name: 'telephone-event', payloadType: dtmfPayloadType }];
    const formats = [...codecs, ...dtmfFormats];
    return {
      type: 'audio',
      port: this.port,
      protocol: 'RTP/AVP',
      payloads: formats.map(({ payloadType }) => payloadType).join(' '),
      rtp: formats.map(({ name, payloadType }) => ({
        payload: payloadType,
        codec: name,
        rate: SAMPLE_RATE_HZ,
      })),
      fmtp: dtmfFormats.map(({ payloadType }) => ({ payload: payloadType, config: '0-15' })),
      ptime: FRAME_DURATION_MS,
      direction,
    };
  }

  private serializeSession(media: MediaSection[]): string {
    return write({
      version: 0,
      origin: {
        username: '-',
        sessionId: this.sessionId,
        sessionVersion: this.sessionVersion,
        netType: 'IN',
        ipVer: 4,
        address: this.address,
      },
      name: '-',
      connection: { version: 4, ip: this.address },
      timing: { start: 0, stop: 0 },
      media,
    });
  }
}

import type { Socket } from 'node:dgram';
import { getDurationMs } from '../../callLeg.ts';
import { findCodec, PCMU } from '../../media/codecs.ts';
import { RtpCallLeg, type SentPacket } from '../../media/rtpCallLeg.ts';
import { parseRtpPacket, serializeRtpPacket } from '../rtpPackets.ts';
import type { StreamFormat } from './messages.ts';

/** The media of one SIP call, on the RTP thread. */
export class SocketLeg extends RtpCallLeg {
  private readonly socket: Socket;
  private remoteFormat: StreamFormat | undefined;
  private enqueuedMs = 0;

  constructor(socket: Socket, inactivityTimeoutMs: number) {
    super(inactivityTimeoutMs);
    this.socket = socket;
    // A socket that keeps failing ends the call through the inactivity timeout.
    socket.on('error', () => undefined);
    socket.on('message', (datagram, { address }) => {
      const packet = address === this.remoteFormat?.address ? parseRtpPacket(datagram) : null;
      if (packet) this.receivePacket(packet);
    });
  }

  get playedMs(): number {
    return this.enqueuedMs - this.queuedPlaybackMs;
  }

  setFormat(format: StreamFormat): void {
    this.remoteFormat = format;
    this.setMediaFormat({ ...format, codec: findCodec(format.payloadType) ?? PCMU });
  }

  startFrames(): void {
    this.markAnswered();
  }

  override playAudio(samples: Int16Array): void {
    this.enqueuedMs += getDurationMs(samples.length);
    super.playAudio(samples);
  }

  protected sendPacket(packet: SentPacket): void {
    const remote = this.remoteFormat;
    if (remote?.isReceiving) this.socket.send(serializeRtpPacket(packet), remote.port, remote.address);
  }

  protected releaseResources(): void {
    this.socket.close();
  }
}

import type { ReceivedPacket, SentPacket } from '../media/rtpCallLeg.ts';

// werift has an RTP codec too, but it reads bit fields through strings, which is too slow for hundreds of calls.

const RTP_VERSION = 2;
const FIXED_HEADER_BYTES = 12;
const WORD_BYTES = 4;
const PADDING_FLAG = 0x20;
const EXTENSION_FLAG = 0x10;
const CSRC_COUNT_MASK = 0x0f;
const PAYLOAD_TYPE_MASK = 0x7f;

/** Returns null when `datagram` is not an RTP packet (RFC 3550, section 5.1). */
export function parseRtpPacket(datagram: Buffer): ReceivedPacket | null {
  const flags = datagram[0] ?? 0;
  if (flags >> 6 !== RTP_VERSION) return null;

  let payloadStart = FIXED_HEADER_BYTES + WORD_BYTES * (flags & CSRC_COUNT_MASK);
  if (flags & EXTENSION_FLAG) {
    if (datagram.length < payloadStart + WORD_BYTES) return null;
    payloadStart += WORD_BYTES * (1 + datagram.readUInt16BE(payloadStart + 2));
  }
  const paddingBytes = flags & PADDING_FLAG ? datagram.readUInt8(datagram.length - 1) : 0;
  const payloadEnd = datagram.length - paddingBytes;
  if (payloadEnd < payloadStart) return null;

  return {
    payloadType: datagram.readUInt8(1) & PAYLOAD_TYPE_MASK,
    timestamp: datagram.readUInt32BE(4),
    payload: datagram.subarray(payloadStart, payloadEnd),
  };
}

export function serializeRtpPacket(packet: SentPacket): Buffer {
  const datagram = Buffer.allocUnsafe(FIXED_HEADER_BYTES + packet.payload.length);
  datagram.writeUInt8(RTP_VERSION << 6, 0);
  datagram.writeUInt8(packet.payloadType, 1);
  datagram.writeUInt16BE(packet.sequenceNumber, 2);
  datagram.writeUInt32BE(packet.timestamp, 4);
  datagram.writeUInt32BE(packet.ssrc, 8);
  datagram.set(packet.payload, FIXED_HEADER_BYTES);
  return datagram;
}

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseRtpPacket } from '../../../src/telephony/sip/rtpPackets.ts';

it('finds the payload between contributing sources, a header extension and padding', () => {
  const sections = {
    header: 'b1880001000003e800000007',
    contributingSource: '00000009',
    extension: 'bede000110ff0000',
    payload: 'aabb',
    padding: '0002',
  };

  const packet = parseRtpPacket(Buffer.from(Object.values(sections).join(''), 'hex'));

  expect(packet).toEqual({ payloadType: 8, timestamp: 1000, payload: Buffer.from(sections.payload, 'hex') });
});

it('never throws on arbitrary bytes', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 90, size: 'max' }), (bytes) => {
    expect(() => parseRtpPacket(Buffer.from(bytes))).not.toThrow();
  });

  fc.assert(property, { seed: 3550, numRuns: 2000 });
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_SIP_MESSAGE_BYTES, SipStreamFramer } from '../../../src/telephony/sip/sipFraming.ts';
import { startUdpTrunk } from './scriptedTrunk.ts';
import { createRequest, createSdp, getHeader } from './sipMessages.ts';

const SEED = 5060;

it('recovers the same messages wherever the stream is split', () => {
  const messageArbitrary = fc
    .tuple(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('a\r\n\r\nContent-Length: 9')),
      fc.constantFrom('l:', 'content-length : '),
    )
    .map(([body, headerName]) => createRequest('INFO', { body }).replace('Content-Length:', headerName));

  const property = fc.property(
    fc.array(messageArbitrary),
    fc.constantFrom('', '\r\n\r\n'),
    fc.array(fc.nat(2000)),
    (messages, keepAlive, offsets) => {
      const stream = Buffer.from(messages.join(keepAlive));
      const chunkOffsets = [0, ...offsets].sort((first, second) => first - second);
      const framer = new SipStreamFramer();

      const framedMessages = chunkOffsets.flatMap((offset, index) =>
        framer.pushChunk(stream.subarray(offset, chunkOffsets[index + 1])),
      );

      expect(framedMessages).toEqual(messages);
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 300 });
});

it.each([
  ['a header section', 'a'.repeat(MAX_SIP_MESSAGE_BYTES + 1)],
  ['a declared body', createRequest('INFO', { headers: { 'Content-Length': MAX_SIP_MESSAGE_BYTES } })],
])('refuses %s over the size limit', (_, text) => {
  expect(() => new SipStreamFramer().pushChunk(Buffer.from(text))).toThrow(RangeError);
});

it('still answers requests after any corrupted INVITE', async () => {
  const { trunk, rtpPort } = await startUdpTrunk();
  const insertionArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\r\n', '<', '"', '%', 'tel:'),
  );

  const property = fc.asyncProperty(
    fc.nat(550),
    fc.nat(80),
    insertionArbitrary,
    async (offset, deleteCount, insertion) => {
      const invite = createRequest('INVITE', { body: createSdp({ port: rtpPort }) });
      const ping = createRequest('OPTIONS');

      trunk.sendMessage(invite.slice(0, offset) + insertion + invite.slice(offset + deleteCount));
      trunk.sendMessage(ping);

      expect(getHeader(await trunk.waitForMessage('SIP/2.0 200'), 'Call-ID')).toBe(
        getHeader(ping, 'Call-ID'),
      );
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

import { once } from 'node:events';
import { expect, it } from 'vitest';
import { PCMA, PCMU } from '../../../src/telephony/media/codecs.ts';
import { WAIT_OPTIONS } from '../timeouts.ts';
import { listUdpPorts } from '../udpSockets.ts';
import { startUdpTrunk } from './scriptedTrunk.ts';
import { createDialogRequest, createSdp } from './sipMessages.ts';

const FRAME = new Int16Array(160).fill(8000);

it.each([PCMU, PCMA])('sends queued audio as $name when the caller prefers it', async (codec) => {
  const { connectCall, receivedPackets } = await startUdpTrunk();
  const { leg } = await connectCall({ sdp: { payloads: `${codec.payloadType} 0 8 101` } });

  leg.playAudio(FRAME);

  await expect
    .poll(() => receivedPackets.map(({ header, payload }) => [header.payloadType, payload]), WAIT_OPTIONS)
    .toContainEqual([codec.payloadType, Buffer.from(codec.encode(FRAME))]);
});

it.each([PCMU, PCMA])('decodes received $name audio', async (codec) => {
  const { connectCall } = await startUdpTrunk();
  const { leg, sendPacket } = await connectCall({ sdp: { payloads: `${codec.payloadType}` } });
  const frames = [];
  leg.on('audio', (frame) => frames.push(frame));

  sendPacket({ payloadType: codec.payloadType, timestamp: 1000 }, codec.encode(FRAME));

  await expect.poll(() => frames, WAIT_OPTIONS).toContainEqual(codec.decode(codec.encode(FRAME)));
});

it('takes the SDP answer from the ACK when the INVITE has no offer', async () => {
  const { connectCall, receivedPackets, rtpPort } = await startUdpTrunk();

  await connectCall({ body: '', ackBody: createSdp({ port: rtpPort, payloads: '8' }) });

  await expect.poll(() => receivedPackets[0]?.header.payloadType, WAIT_OPTIONS).toBe(PCMA.payloadType);
});

it('reports each RFC 4733 key press once', async () => {
  const { connectCall } = await startUdpTrunk();
  const { leg, sendPacket } = await connectCall();
  const digits = [];
  leg.on('digit', (digit) => digits.push(digit));

  for (const [index, eventCode] of [1, 1, 11].entries()) {
    for (const endFlag of [0, 0x80, 0x80]) {
      sendPacket({ payloadType: 101, timestamp: 1600 * index }, [eventCode, endFlag, 0, 160]);
    }
  }

  await expect.poll(() => digits, WAIT_OPTIONS).toEqual(['1', '1', '#']);
});

it('reports a key press sent as SIP INFO', async () => {
  const { trunk, connectCall } = await startUdpTrunk();
  const { leg, answer } = await connectCall();
  const headers = { 'Content-Type': 'application/dtmf-relay' };

  trunk.sendMessage(createDialogRequest('INFO', answer, { headers, body: 'Signal=5\r\nDuration=160\r\n' }));

  expect(await once(leg, 'digit')).toEqual(['5']);
});

it('keeps receiving after a truncated RTP packet', async () => {
  const { connectCall } = await startUdpTrunk();
  const { leg, sendDatagram, sendPacket } = await connectCall();

  sendDatagram(Buffer.from([0x80, 0]));
  sendPacket({ payloadType: 101 }, [7, 0, 0, 160]);

  expect(await once(leg, 'digit')).toEqual(['7']);
});

it('ignores RTP from an address other than the negotiated one', async () => {
  const { connectCall } = await startUdpTrunk();
  const { leg, sendPacket } = await connectCall({ sdp: { address: '127.0.0.2', direction: 'sendonly' } });
  const digits = [];
  leg.on('digit', (digit) => digits.push(digit));

  sendPacket({ payloadType: 101 }, [7, 0, 0, 160]);
  leg.playAudio(new Int16Array(15 * FRAME.length));
  await leg.waitForPlayback();

  expect(digits).toEqual([]);
});

it('ends a call that receives no RTP', async () => {
  const { connectCall } = await startUdpTrunk({ media: { inactivityTimeoutMs: 100 } });

  const { leg } = await connectCall();

  expect(await leg.waitForEnd()).toBe('media_timeout');
});

it('keeps a call on hold beyond the inactivity timeout', async () => {
  const { connectCall } = await startUdpTrunk({ media: { inactivityTimeoutMs: 100 } });
  const { leg } = await connectCall({ sdp: { direction: 'inactive' } });

  leg.playAudio(new Int16Array(20 * FRAME.length));

  expect(await leg.waitForPlayback()).toBe(true);
});

it('releases the RTP port when the call ends', async () => {
  const { connectCall } = await startUdpTrunk();
  const { leg, serverRtpPort } = await connectCall();
  expect(listUdpPorts()).toContain(serverRtpPort);

  leg.hangUp();

  await expect.poll(listUdpPorts, WAIT_OPTIONS).not.toContain(serverRtpPort);
});

it('counts audio as queued until the RTP thread has sent it', async () => {
  const { connectCall } = await startUdpTrunk();
  const { leg } = await connectCall();

  leg.playAudio(new Int16Array(5 * FRAME.length));

  expect(leg.queuedPlaybackMs).toBe(100);
  expect(await leg.waitForPlayback()).toBe(true);
});

it('sends all of its audio before a hang-up that waited for playback', async () => {
  const { connectCall, receivedPackets } = await startUdpTrunk();
  const { leg } = await connectCall();
  const countSentFrames = () =>
    receivedPackets.filter(({ payload }) => payload.equals(PCMU.encode(FRAME))).length;

  for (let index = 0; index < 10; index++) leg.playAudio(FRAME);
  await leg.waitForPlayback();
  leg.hangUp();

  await expect.poll(countSentFrames, WAIT_OPTIONS).toBe(10);
});

it('sends new audio in place of audio that was cleared', async () => {
  const { connectCall, receivedPackets } = await startUdpTrunk();
  const { leg } = await connectCall();
  const tenMinutesOfSilence = new Int16Array(30_000 * FRAME.length);
  leg.playAudio(tenMinutesOfSilence);

  leg.clearPlayback();
  leg.playAudio(FRAME);

  await expect
    .poll(() => receivedPackets.map(({ payload }) => payload), WAIT_OPTIONS)
    .toContainEqual(Buffer.from(PCMU.encode(FRAME)));
});

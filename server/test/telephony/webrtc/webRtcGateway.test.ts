import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../../src/logger.ts';
import { WebRtcGateway } from '../../../src/telephony/webrtc/webRtcGateway.ts';
import { WAIT_OPTIONS } from '../timeouts.ts';
import { listUdpPorts, LOOPBACK_MEDIA_SETTINGS } from '../udpSockets.ts';
import { APP_SDP_OFFER } from './appSdpOffer.ts';

const gateway = new WebRtcGateway(
  { ...LOOPBACK_MEDIA_SETTINGS, publicAddress: '127.0.0.9' },
  createLogger('silent'),
);

async function acceptOffer() {
  const connection = await gateway.acceptOffer(APP_SDP_OFFER);
  onTestFinished(() => connection.leg.hangUp());
  return { ...connection, port: Number(/ (\d+) typ host/.exec(connection.sdpAnswer)[1]) };
}

it('answers as an ICE-lite agent, which contacts no STUN server', async () => {
  const { sdpAnswer } = await acceptOffer();

  expect(sdpAnswer).toContain('a=ice-lite');
});

it('offers the public address as its only candidate', async () => {
  const { sdpAnswer } = await acceptOffer();

  expect(sdpAnswer.match(/^a=candidate:.*/gm)).toEqual([expect.stringMatching(/ 127\.0\.0\.9 \d+ typ host/)]);
});

it('selects PCMU', async () => {
  const { sdpAnswer } = await acceptOffer();

  expect(sdpAnswer.match(/^a=rtpmap:.*/gm)).toEqual([expect.stringContaining('PCMU/8000')]);
});

it('gives simultaneous offers different ports', async () => {
  const connections = await Promise.all([acceptOffer(), acceptOffer(), acceptOffer()]);

  expect(new Set(connections.map(({ port }) => port)).size).toBe(3);
});

it.each([
  ['is not SDP', 'hello'],
  ['has no PCMU', APP_SDP_OFFER.replace(' 111 0', ' 111').replace('a=rtpmap:0 PCMU/8000\r\n', '')],
  ['has a second media section', `${APP_SDP_OFFER}m=video 9 UDP/TLS/RTP/SAVPF 96\r\n`],
  ['has no ICE credentials', 'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 0\r\n'],
])('refuses an offer that %s', async (_, sdpOffer) => {
  expect(await gateway.acceptOffer(sdpOffer)).toBeNull();
});

it('releases its port when the leg ends', async () => {
  const { leg, port } = await acceptOffer();
  expect(listUdpPorts()).toContain(port);

  leg.hangUp();

  await expect.poll(listUdpPorts, WAIT_OPTIONS).not.toContain(port);
});

import { expect, it, onTestFinished } from 'vitest';
import { RtpPortPool } from '../../../src/telephony/sip/rtpPortPool.ts';
import { LOOPBACK_MEDIA_SETTINGS } from '../udpSockets.ts';

async function bindPort(portRange = LOOPBACK_MEDIA_SETTINGS.portRange) {
  const socket = await new RtpPortPool({ ...LOOPBACK_MEDIA_SETTINGS, portRange }).openSocket();
  onTestFinished(() => void socket.close());
  return socket.address().port;
}

it('skips a port that is in use', async () => {
  const usedPort = await bindPort();

  expect(await bindPort([usedPort, usedPort + 100])).toBeGreaterThan(usedPort);
});

it('rejects when every port is in use', async () => {
  const usedPort = await bindPort();

  await expect(bindPort([usedPort, usedPort + 1])).rejects.toThrow('No RTP port');
});

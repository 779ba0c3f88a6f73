import { expect, it } from 'vitest';
import { spyOnTimeouts, WAIT_OPTIONS } from '../timeouts.ts';
import { startUdpTrunk } from './scriptedTrunk.ts';
import { CALLER_NUMBER, createResponse, createSdp, DEALERSHIP_NUMBER, getHeader } from './sipMessages.ts';

const DIAL_REQUEST = { to: CALLER_NUMBER, callerId: DEALERSHIP_NUMBER, timeoutMs: 45_000 };

const fireTimeout = spyOnTimeouts();

it('dials the number with the given caller ID', async () => {
  const { gateway, trunk, rtpPort } = await startUdpTrunk();

  const leg = gateway.dial(DIAL_REQUEST);
  const invite = await trunk.respondTo('INVITE', 200, { body: createSdp({ port: rtpPort }) });

  expect(await leg.waitForAnswer()).toBe(true);
  expect(invite).toContain(`INVITE sip:${CALLER_NUMBER}@`);
  expect(getHeader(invite, 'From')).toContain(`<sip:${DEALERSHIP_NUMBER}@`);
});

it('answers a proxy challenge with credentials', async () => {
  const { gateway, trunk } = await startUdpTrunk({
    credentials: { username: 'lakeside', password: 'secret' },
  });

  gateway.dial(DIAL_REQUEST);
  await trunk.respondTo('INVITE', 407, {
    headers: { 'Proxy-Authenticate': 'Digest realm="trunk", nonce="n1"' },
  });

  expect(getHeader(await trunk.waitForMessage('INVITE'), 'Proxy-Authorization')).toContain(
    'username="lakeside"',
  );
});

it.each([
  [486, 'busy'],
  [480, 'no_answer'],
  [603, 'rejected'],
  [302, 'failed'],
  [408, 'failed'],
  [500, 'failed'],
])('reports status %i as %s', async (statusCode, expectedReason) => {
  const { gateway, trunk } = await startUdpTrunk();

  const leg = gateway.dial(DIAL_REQUEST);
  await trunk.respondTo('INVITE', statusCode);

  expect(await leg.waitForEnd()).toBe(expectedReason);
});

it.each([408, 487])("reports the carrier's ring timeout, status %i, as no_answer", async (statusCode) => {
  const { gateway, trunk } = await startUdpTrunk();
  const leg = gateway.dial(DIAL_REQUEST);
  const invite = await trunk.respondTo('INVITE', 180);

  trunk.sendMessage(createResponse(invite, statusCode));

  expect(await leg.waitForEnd()).toBe('no_answer');
});

it('cancels a call whose ringing response has no Contact', async () => {
  const { gateway, trunk } = await startUdpTrunk();
  const leg = gateway.dial(DIAL_REQUEST);
  const invite = await trunk.waitForMessage('INVITE');
  trunk.sendMessage(createResponse(invite, 180).replace(/Contact:.*\r\n/, ''));

  leg.hangUp();

  expect(getHeader(await trunk.waitForMessage('CANCEL'), 'Via')).toBe(getHeader(invite, 'Via'));
});

it('cancels a call that still rings at the timeout', async () => {
  const { gateway, trunk } = await startUdpTrunk();
  const leg = gateway.dial(DIAL_REQUEST);
  await trunk.respondTo('INVITE', 180);
  await trunk.waitForGateway();

  fireTimeout(DIAL_REQUEST.timeoutMs);
  await trunk.waitForMessage('CANCEL');

  expect(leg.endReason).toBe('no_answer');
});

it('cancels a call that was hung up before the first response', async () => {
  const { gateway, trunk } = await startUdpTrunk();
  const leg = gateway.dial(DIAL_REQUEST);
  const invite = await trunk.waitForMessage('INVITE');

  leg.hangUp();
  trunk.sendMessage(createResponse(invite, 180));

  expect(getHeader(await trunk.waitForMessage('CANCEL'), 'Via')).toBe(getHeader(invite, 'Via'));
});

it('sends BYE when the answer crosses its CANCEL', async () => {
  const { gateway, trunk, rtpPort } = await startUdpTrunk();
  const leg = gateway.dial(DIAL_REQUEST);
  const invite = await trunk.respondTo('INVITE', 180);

  leg.hangUp();
  trunk.sendMessage(createResponse(invite, 200, { body: createSdp({ port: rtpPort }) }));

  expect(getHeader(await trunk.waitForMessage('BYE'), 'Call-ID')).toBe(getHeader(invite, 'Call-ID'));
});

it('repeats an INVITE that got no response', async () => {
  const { gateway, trunk } = await startUdpTrunk();

  gateway.dial(DIAL_REQUEST);
  const invite = await trunk.waitForMessage('INVITE');

  await expect.poll(() => trunk.countTransmissions(invite), WAIT_OPTIONS).toBeGreaterThan(1);
});

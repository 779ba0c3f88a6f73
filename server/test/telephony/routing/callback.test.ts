import { describe, expect, it } from 'vitest';
import { consumeOutboundQuota } from '../../../src/services/calls/destinationPolicy.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { APP_OFFER, isAudioForwarded, STAFF_MOBILE, startCallTestServer } from './testCalls.ts';

const { server, trunk, appAudio, fireTimeout, prepareCallback, startCallback, connectCallback } =
  await startCallTestServer();

async function consumeCallbackQuota(dealership, callCount) {
  const contact = { dealershipId: dealership.id, to: CUSTOMER_PHONE, kind: 'call' };
  for (let index = 0; index < callCount; index++) await consumeOutboundQuota(server.context, contact);
}

describe('placing a callback', () => {
  it("rings the staff mobile, then the customer, both from the dealership's number", async () => {
    const { dealership, confirmCallback } = await startCallback();

    await confirmCallback();

    expect(trunk.dialedCalls).toMatchObject([
      { to: STAFF_MOBILE, callerId: dealership.dealershipNumber },
      { to: CUSTOMER_PHONE, callerId: dealership.dealershipNumber },
    ]);
  });

  it('does not dial the customer when a voicemail answers the mobile', async () => {
    const { mobileLeg, waitForStatus } = await startCallback();
    await mobileLeg.answer();
    await expect.poll(() => mobileLeg.sentTurns).toHaveLength(1);

    fireTimeout(23_000);

    expect(await waitForStatus('ended')).toMatchObject({ endReason: 'staffNoAnswer' });
    expect(trunk.dialedCalls).toHaveLength(1);
  });

  it('counts as a reply once the customer is dialed', async () => {
    const { confirmCallback, getConversation } = await startCallback();

    await confirmCallback();

    expect(await getConversation()).toMatchObject({
      status: 'waiting',
      needsAttention: false,
      lastMessage: { kind: 'call' },
    });
  });

  it('leaves the conversation as it was when the customer is never dialed', async () => {
    const { advisor, path, getConversation } = await startCallback();

    const response = await advisor.api.post(`${path}/end`);

    expect(response.body.endReason).toBe('cancelled');
    expect(await getConversation()).toMatchObject({
      status: 'open',
      needsAttention: true,
      lastMessage: { kind: 'text' },
    });
  });

  it.each([
    ['busy', 'busy'],
    ['no_answer', 'noAnswer'],
    ['rejected', 'refused'],
    ['failed', 'failed'],
  ])('reports a customer leg that ends with %s as %s', async (legEndReason, endReason) => {
    const { mobileLeg, confirmCallback, waitForStatus } = await startCallback();
    const customerLeg = await confirmCallback();

    customerLeg.endRemotely(legEndReason);

    expect(await waitForStatus('ended')).toMatchObject({ endReason, durationSec: 0 });
    expect(mobileLeg.state).toBe('ended');
  });

  it('plays ringback to the staff member while the customer is dialed', async () => {
    trunk.medium = 'audio';
    const { mobileLeg, confirmCallback } = await startCallback();

    await confirmCallback();

    expect(mobileLeg.queuedPlaybackMs).toBeGreaterThanOrEqual(6000);
  });

  it('places one call for a double tap', async () => {
    const { postCallback } = await prepareCallback();

    const [first, second] = await Promise.all([postCallback(), postCallback()]);

    expect(second.body.id).toBe(first.body.id);
    expect(trunk.dialedCalls).toHaveLength(1);
  });

  it('refuses a customer whom a colleague is calling', async () => {
    const { manager, postCallback } = await startCallback();
    await manager.api.patch('/me').send({ mobile: '+13125550164' });

    const response = await postCallback(manager);

    expect(response.body.error.code).toBe('customer_in_call');
  });

  it.each([
    ['mobile_required', { mobile: null }],
    ['mobile_not_allowed', { mobile: '+19005550163' }],
    ['destination_not_allowed', { phone: '+18765550117' }],
  ])('refuses with %s and dials nothing', async (code, numbers) => {
    const { postCallback } = await prepareCallback(numbers);

    const response = await postCallback().expect(422);

    expect(response.body.error.code).toBe(code);
    expect(trunk.dialedCalls).toEqual([]);
  });

  it('refuses the 21st callback to one number within an hour', async () => {
    const { dealership, postCallback } = await prepareCallback();
    await consumeCallbackQuota(dealership, 20);

    const response = await postCallback();

    expect(response.status).toBe(429);
  });

  it('uses no quota for a repeated request', async () => {
    const { dealership, postCallback } = await startCallback();
    await consumeCallbackQuota(dealership, 19);

    const response = await postCallback();

    expect(response.status).toBe(201);
  });
});

describe('a connected callback', () => {
  it('passes audio both ways', async () => {
    const { mobileLeg, customerLeg } = await connectCallback();

    expect([isAudioForwarded(mobileLeg, customerLeg), isAudioForwarded(customerLeg, mobileLeg)]).toEqual([
      true,
      true,
    ]);
  });

  it('mutes only the staff leg', async () => {
    const { advisor, path, mobileLeg, customerLeg } = await connectCallback();

    await advisor.api.put(`${path}/mute`).send({ isMuted: true }).expect(200);

    expect([isAudioForwarded(mobileLeg, customerLeg), isAudioForwarded(customerLeg, mobileLeg)]).toEqual([
      false,
      true,
    ]);
  });

  it('moves from the mobile into the app', async () => {
    const { advisor, path, mobileLeg, customerLeg } = await connectCallback();

    const response = await advisor.api.post(`${path}/app-audio`).send(APP_OFFER);

    expect(response.body.call).toMatchObject({ status: 'connected', staffLeg: 'app' });
    expect(mobileLeg.state).toBe('ended');
    expect(isAudioForwarded(appAudio.legs[0], customerLeg)).toBe(true);
  });

  it("stays on the mobile when the app's audio fails to connect", async () => {
    appAudio.connectsImmediately = false;
    const { advisor, path, mobileLeg, customerLeg } = await connectCallback();
    await advisor.api.post(`${path}/app-audio`).send(APP_OFFER).expect(200);

    appAudio.legs[0].endRemotely('failed');

    expect(isAudioForwarded(mobileLeg, customerLeg)).toBe(true);
  });

  it('hangs up both legs on End', async () => {
    const { advisor, path, mobileLeg, customerLeg } = await connectCallback();

    const response = await advisor.api.post(`${path}/end`);

    expect(response.body).toMatchObject({ status: 'ended', endReason: 'completed' });
    expect([mobileLeg.state, customerLeg.state]).toEqual(['ended', 'ended']);
  });

  it.each([
    ['mobileLeg', 'customerLeg'],
    ['customerLeg', 'mobileLeg'],
  ])('follows the end of %s by hanging up %s', async (endingLeg, otherLeg) => {
    const callback = await connectCallback();

    callback[endingLeg].endRemotely();

    expect(callback[otherLeg].state).toBe('ended');
  });

  it('shows the staff mobile in no response to a colleague', async () => {
    const { manager, path, call } = await connectCallback();
    const paths = [path, '/calls/active', '/staff', `/conversations/${call.conversationId}/messages`];

    const responses = await Promise.all(paths.map((url) => manager.api.get(url).expect(200)));

    expect(responses.map((response) => response.text).join()).not.toContain(STAFF_MOBILE.slice(-10));
  });
});

it('dials the customer without a key press when the call moves into the app first', async () => {
  const { advisor, path } = await startCallback();

  const response = await advisor.api.post(`${path}/app-audio`).send(APP_OFFER);

  expect(response.body.call).toMatchObject({ status: 'dialingCustomer', staffLeg: 'app' });
});

import { describe, expect, it } from 'vitest';
import { findCallRoute } from '../../../src/services/calls/incomingCalls.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { createTestDealership } from '../../support/dealerships.ts';
import { subscribeToEvents } from '../../support/eventSocket.ts';
import { DESK_NUMBER, STAFF_MOBILE, startCallTestServer } from './testCalls.ts';

const { server, trunk, fireTimeout, receiveCall, startRingingCall, startAiCall } =
  await startCallTestServer();

describe('with the AI on', () => {
  it.each([
    ['on a closed weekday', { businessHours: [] }],
    ["before opening in the dealership's time zone", { timezone: 'Pacific/Honolulu' }],
    ['on a holiday', { holidays: [{ date: '2027-01-08', name: 'Inventory day' }] }],
  ])('the AI answers at once %s', async (_, settings) => {
    const { leg, waitForStatus } = receiveCall(await createTestDealership(server, settings));

    expect(await waitForStatus('withAi')).toMatchObject({ handledBy: 'ai', aiReason: 'afterHours' });
    expect(leg.state).toBe('answered');
  });

  it('tells the apps whom to ring and when the AI answers', async () => {
    const dealership = await createTestDealership(server, { overflowRingSec: 20 });
    await dealership.manager.api.patch('/me').send({ ringsForCalls: false }).expect(200);
    const socket = await subscribeToEvents(server, dealership.advisor.accessToken);

    receiveCall(dealership);

    const { call } = await socket.waitForFrame('call.updated', (frame) => frame.call.status === 'ringing');
    expect(call).toMatchObject({
      ringingUserIds: [dealership.advisor.id],
      aiAnswersAt: '2027-01-08T16:00:20.000Z',
    });
  });

  it('the AI answers after overflowRingSec', async () => {
    const { leg, waitForStatus } = await startRingingCall({ overflowRingSec: 35 });
    expect(leg.state).toBe('ringing');

    fireTimeout(35_000);

    expect(await waitForStatus('withAi')).toMatchObject({ aiReason: 'overflow', ringingUserIds: [] });
  });

  it('the AI answers at once when there is no phone to ring', async () => {
    const dealership = await createTestDealership(server);
    for (const { api } of [dealership.manager, dealership.advisor])
      await api.patch('/me').send({ ringsForCalls: false });

    const { waitForStatus } = receiveCall(dealership);

    expect(await waitForStatus('withAi')).toMatchObject({ aiReason: 'overflow' });
  });
});

describe('with the AI off', () => {
  async function missCall(settings = {}) {
    const handle = await startRingingCall({ aiEnabled: false, ...settings });
    fireTimeout(60_000);
    return { ...handle, call: await handle.waitForStatus('ended') };
  }

  it.each([
    ['in business hours', {}],
    ['after hours', { businessHours: [] }],
  ])('a call %s is missed and flagged after 60 s', async (_, settings) => {
    const { call, getConversation } = await missCall(settings);

    expect(call).toMatchObject({ handledBy: 'missed', endReason: 'missed', durationSec: 0 });
    expect(await getConversation()).toMatchObject({ needsAttention: true, aiHandled: false });
  });

  it('a system message records the missed call', async () => {
    const { call, advisor } = await missCall();

    const response = await advisor.api.get(`/conversations/${call.conversationId}/messages`);

    expect(response.body.items[0]).toMatchObject({ kind: 'system', systemEntry: { type: 'missedCall' } });
  });

  it('the caller is told that nobody is available', async () => {
    const { leg } = await missCall();

    expect(leg.sentTurns).toEqual([
      [{ text: expect.stringContaining('nobody can take your call'), language: 'en' }],
    ]);
  });
});

it('flags a caller who hangs up while it rings', async () => {
  const { leg, waitForStatus, getConversation } = await startRingingCall();

  leg.endRemotely();

  expect(await waitForStatus('ended')).toMatchObject({ handledBy: 'missed', endReason: 'abandoned' });
  expect(await getConversation()).toMatchObject({
    needsAttention: true,
    lastMessage: { isMissedCall: true },
  });
});

it('gives each caller with a withheld number a new customer', async () => {
  const dealership = await createTestDealership(server);

  const handles = [receiveCall(dealership, null), receiveCall(dealership, null)];
  await Promise.all(handles.map((handle) => handle.waitForStatus('ringing')));

  const [first, second] = await Promise.all(handles.map((handle) => handle.getConversation()));
  expect(first).toMatchObject({ phone: null, customer: { phone: null } });
  expect(first.customerId).not.toBe(second.customerId);
});

it('takes a call from a staff mobile as withheld, so that colleagues do not see the number', async () => {
  const dealership = await createTestDealership(server);
  await dealership.advisor.api.patch('/me').send({ mobile: STAFF_MOBILE }).expect(200);

  const { waitForStatus, getConversation } = receiveCall(dealership, STAFF_MOBILE);
  await waitForStatus('ringing');

  expect(await getConversation()).toMatchObject({ phone: null, customer: { phone: null } });
});

it.each(['+10000000000', '+19999999999'])(
  'takes the placeholder caller ID %s as withheld',
  async (callerNumber) => {
    const { dealershipNumber } = await createTestDealership(server);

    const route = await findCallRoute(server.context, { callerNumber, dialedNumbers: [dealershipNumber] });

    expect(route.callerNumber).toBeNull();
  },
);

it("records an AI call as dropped when the caller's audio disappears", async () => {
  const { leg, waitForStatus } = await startAiCall();

  leg.endRemotely('media_timeout');

  expect(await waitForStatus('ended')).toMatchObject({ endReason: 'dropped' });
});

it('rejects a call to a number that no dealership has', async () => {
  const leg = trunk.receiveCall({ from: CUSTOMER_PHONE, to: '+13125550199' });

  expect(await leg.waitForAnswer()).toBe(false);
});

describe('a forwarded call', () => {
  it('is routed by the number that forwarded it', async () => {
    const { id, dealershipNumber } = await createTestDealership(server);

    const route = await findCallRoute(server.context, {
      callerNumber: CUSTOMER_PHONE,
      dialedNumbers: ['+13125550199', dealershipNumber],
    });

    expect(route).toMatchObject({ dealership: { id }, callerNumber: CUSTOMER_PHONE });
  });

  it('does not ring the desk phone that forwarded it', async () => {
    const { dealershipNumber } = await createTestDealership(server, { deskNumber: DESK_NUMBER });

    const route = await findCallRoute(server.context, {
      callerNumber: CUSTOMER_PHONE,
      dialedNumbers: [dealershipNumber, DESK_NUMBER],
    });

    expect(route.deskNumber).toBeNull();
  });

  it("has no caller and cannot loop when it shows the dealership's own number", async () => {
    const { dealershipNumber } = await createTestDealership(server, { deskNumber: DESK_NUMBER });

    const route = await findCallRoute(server.context, {
      callerNumber: dealershipNumber,
      dialedNumbers: [dealershipNumber],
    });

    expect(route).toMatchObject({ callerNumber: null, deskNumber: null });
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { escalateOverdueConversations } from '../../src/services/alerts/escalateOverdueConversations.ts';
import { appendEvent } from '../../src/services/events/eventLog.ts';
import { MINUTE_MS } from '../../src/utils/durations.ts';
import { postMessage, storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { deliverEmails } from '../support/systemEmails.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Returns a function that resolves with every alert raised for that device so far. */
async function connectDevice(member, pushToken = randomUUID()) {
  await member.api.post('/devices').send({ pushToken, platform: 'android' }).expect(201);
  const socket = await subscribeToEvents(server, member.accessToken);

  return async function receiveAlerts() {
    // Events arrive in order, so every earlier alert precedes this marker.
    const markerId = randomUUID();
    await server.db.transaction((tx) => appendEvent(tx, member.dealershipId, 'customer.updated', markerId));
    await socket.waitForFrame('customer.updated', (frame) => frame.customerId === markerId);
    return socket.frames.flatMap((frame) => frame.alert ?? []);
  };
}

async function createConnectedDealership() {
  const dealership = await createTestDealership(server);
  const { manager, advisor } = dealership;
  return {
    dealership,
    manager,
    advisor,
    receiveManagerAlerts: await connectDevice(manager),
    receiveAdvisorAlerts: await connectDevice(advisor),
  };
}

describe('alerts', () => {
  it('tell a new conversation from a reply', async () => {
    const { dealership, receiveAdvisorAlerts } = await createConnectedDealership();

    await storeCustomerText(server, dealership);
    await storeCustomerText(server, dealership);

    expect(await receiveAdvisorAlerts()).toMatchObject([
      { type: 'newConversation' },
      { type: 'customerReply' },
    ]);
  });

  it('reach only the assignee of an assigned conversation', async () => {
    const dealership = await createTestDealership(server);
    const { manager, advisor } = dealership;
    const { conversationId } = await storeCustomerText(server, dealership);
    await advisor.api.patch(`/conversations/${conversationId}`).send({ assigneeId: advisor.id });
    const [receiveManagerAlerts, receiveAdvisorAlerts] = [
      await connectDevice(manager),
      await connectDevice(advisor),
    ];

    await storeCustomerText(server, dealership);

    expect(await receiveAdvisorAlerts()).toHaveLength(1);
    expect(await receiveManagerAlerts()).toEqual([]);
  });

  it.each([
    { notifPrefs: {}, expectedTypes: ['needsAttention'] },
    { notifPrefs: { needsAttention: false }, expectedTypes: ['newConversation'] },
    { notifPrefs: { needsAttention: false, newConversation: false }, expectedTypes: [] },
  ])(
    'are $expectedTypes for a new conversation that needs attention, given $notifPrefs',
    async ({ notifPrefs, expectedTypes }) => {
      const { dealership, advisor, receiveAdvisorAlerts } = await createConnectedDealership();
      await advisor.api.patch('/me').send({ notifPrefs }).expect(200);

      await storeCustomerText(server, dealership, { needsAttention: true });

      expect((await receiveAdvisorAlerts()).map((alert) => alert.type)).toEqual(expectedTypes);
    },
  );

  it.each([
    { localTime: '20:59', needsAttention: false, isSilent: false },
    { localTime: '21:00', needsAttention: false, isSilent: true },
    { localTime: '03:00', needsAttention: false, isSilent: true },
    { localTime: '07:00', needsAttention: false, isSilent: false },
    { localTime: '03:00', needsAttention: true, isSilent: false },
  ])(
    'have isSilent $isSilent at $localTime with quiet hours 21:00 to 07:00 and needsAttention $needsAttention',
    async ({ localTime, needsAttention, isSilent }) => {
      const { dealership, advisor, receiveAdvisorAlerts } = await createConnectedDealership();
      await advisor.api.patch('/me').send({ quietStart: '21:00', quietEnd: '07:00' }).expect(200);
      server.clock.setTime(`2027-01-08T${localTime}:00-06:00`);

      await storeCustomerText(server, dealership, { needsAttention });

      expect(await receiveAdvisorAlerts()).toMatchObject([{ isSilent }]);
    },
  );

  it('stop for an account once another account registers the same phone', async () => {
    const dealership = await createTestDealership(server);
    const pushToken = randomUUID();
    const receiveFirstAccountAlerts = await connectDevice(dealership.advisor, pushToken);
    await connectDevice(dealership.manager, pushToken);

    await storeCustomerText(server, dealership);

    expect(await receiveFirstAccountAlerts()).toEqual([]);
  });
});

describe('a needs-attention email', () => {
  it('goes only to the recipient whose device did not confirm the alert', async () => {
    const { dealership, manager, advisor, receiveAdvisorAlerts } = await createConnectedDealership();
    await storeCustomerText(server, dealership, { needsAttention: true });
    const [alert] = await receiveAdvisorAlerts();

    await advisor.api.post(`/alerts/${alert.id}/receipt`);
    await server.runDelayedJobs();

    expect(await deliverEmails(server, manager.email)).toMatchObject([
      { subject: 'A customer needs attention' },
    ]);
    expect(await deliverEmails(server, advisor.email)).toEqual([]);
  });

  it('is not sent when a colleague has already replied', async () => {
    const dealership = await createTestDealership(server);
    const { conversationId } = await storeCustomerText(server, dealership, { needsAttention: true });

    await postMessage(dealership.advisor, conversationId);
    await server.runDelayedJobs();

    expect(await deliverEmails(server, dealership.manager.email)).toEqual([]);
  });
});

describe('escalation', () => {
  async function countOverdueAlerts(receiveAlerts) {
    return (await receiveAlerts()).filter((alert) => alert.type === 'attentionOverdue').length;
  }

  it('alerts only the managers, and only once', async () => {
    const { dealership, receiveManagerAlerts, receiveAdvisorAlerts } = await createConnectedDealership();
    await storeCustomerText(server, dealership, { needsAttention: true });
    server.clock.advanceTime(20 * MINUTE_MS);

    await escalateOverdueConversations(server.context);
    await storeCustomerText(server, dealership);
    await escalateOverdueConversations(server.context);

    expect(await countOverdueAlerts(receiveManagerAlerts)).toBe(1);
    expect(await countOverdueAlerts(receiveAdvisorAlerts)).toBe(0);
  });

  it.each([
    { saturdayTime: '08:09', expectedCount: 0 },
    { saturdayTime: '08:10', expectedCount: 1 },
  ])(
    'counts business minutes from Friday 17:50: $expectedCount alerts at $saturdayTime on Saturday',
    async ({ saturdayTime, expectedCount }) => {
      const { dealership, receiveManagerAlerts } = await createConnectedDealership();
      server.clock.setTime('2027-01-08T17:50:00-06:00');
      await storeCustomerText(server, dealership, { needsAttention: true });
      server.clock.setTime(`2027-01-09T${saturdayTime}:00-06:00`);

      await escalateOverdueConversations(server.context);

      expect(await countOverdueAlerts(receiveManagerAlerts)).toBe(expectedCount);
    },
  );
});

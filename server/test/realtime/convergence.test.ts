import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { postMessage, storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const PHONES = ['+13125550101', '+13125550102', '+13125550103'];

const ACTIONS = {
  receiveText: ({ dealership, phone }) => storeCustomerText(server, dealership, { phone }),
  receiveOptOut: ({ dealership, phone }) =>
    server.gateways.sms.receiveSms({ from: phone, to: dealership.dealershipNumber, body: 'STOP' }),
  receiveOptIn: ({ dealership, phone }) =>
    server.gateways.sms.receiveSms({ from: phone, to: dealership.dealershipNumber, body: 'START' }),
  sendReply: ({ dealership, conversationId }) => postMessage(dealership.manager, conversationId),
  addNote: ({ dealership, conversationId }) =>
    postMessage(dealership.advisor, conversationId, { isNote: true }),
  closeConversation: ({ dealership, path }) => dealership.manager.api.patch(path).send({ status: 'closed' }),
  flagConversation: ({ dealership, path }) =>
    dealership.manager.api.patch(path).send({ needsAttention: true }),
  assignConversation: ({ dealership, path }) =>
    dealership.manager.api.patch(path).send({ assigneeId: dealership.advisor.id }),
  markRead: ({ dealership, path }) => dealership.advisor.api.post(`${path}/read`).send({ sequence: 1000 }),
  markUnread: ({ dealership, path }) => dealership.advisor.api.post(`${path}/unread`),
  renameCustomer: ({ dealership, customerId }) =>
    dealership.manager.api.patch(`/customers/${customerId}`).send({ name: 'Marcus Bell' }),
  addVehicle: ({ dealership, customerId }) =>
    dealership.manager.api.post(`/customers/${customerId}/vehicles`).send({ make: 'Honda', model: 'Fit' }),
  runJobs: () => server.runJobs(),
};

async function fetchState({ api }) {
  const conversations = (await api.get('/conversations')).body.items;
  const pages = await Promise.all(
    conversations.map(({ id }) => api.get(`/conversations/${id}/messages?limit=100`)),
  );
  const records = [...conversations, ...pages.flatMap((page) => page.body.items)];
  return Object.fromEntries(records.map(({ match, ...record }) => [record.id, record]));
}

function applyEvents(state, frames) {
  const records = frames.flatMap((frame) => frame.conversation ?? frame.message ?? []);
  const nextState = { ...state };
  for (const record of records) {
    if (record.version > (nextState[record.id]?.version ?? 0)) nextState[record.id] = record;
  }
  return nextState;
}

it.each([1, 2, 3])(
  'old state plus events equals a fresh fetch after random actions (seed %i)',
  async (seed) => {
    const dealership = await createTestDealership(server);
    const targets = [];
    for (const phone of PHONES) {
      const text = await storeCustomerText(server, dealership, { phone });
      targets.push({ ...text, dealership, phone, path: `/conversations/${text.conversationId}` });
    }
    const socket = await subscribeToEvents(server, dealership.advisor.accessToken);
    const oldState = await fetchState(dealership.advisor);
    const stepArbitrary = fc.tuple(fc.constantFrom(...Object.values(ACTIONS)), fc.nat(PHONES.length - 1));

    for (const concurrentSteps of fc.sample(fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }), {
      seed,
      numRuns: 25,
    })) {
      await Promise.all(concurrentSteps.map(([runAction, targetIndex]) => runAction(targets[targetIndex])));
    }

    const freshState = await fetchState(dealership.advisor);
    await vi.waitFor(() => expect(applyEvents(oldState, socket.frames)).toEqual(freshState), 15_000);
  },
);

import { describe, expect, it } from 'vitest';
import { DeliveryError } from '../../src/channels/gateway.ts';
import { CUSTOMER_PHONE, postMessage, storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createConversation(textOptions = {}) {
  const dealership = await createTestDealership(server);
  const { conversationId } = await storeCustomerText(server, dealership, textOptions);
  return {
    dealership,
    advisor: dealership.advisor,
    conversationId,
    path: `/conversations/${conversationId}`,
  };
}

async function deliverTexts(dealership) {
  await server.runJobs();
  return server.gateways.sms.sentMessages.filter((sms) => sms.from === dealership.dealershipNumber);
}

describe('POST /conversations/:id/messages', () => {
  it("texts the reply to the customer's number", async () => {
    const { dealership, advisor, conversationId } = await createConversation();

    await postMessage(advisor, conversationId, { body: 'Ready at 3.' });

    expect(await deliverTexts(dealership)).toMatchObject([
      { to: CUSTOMER_PHONE, body: expect.stringContaining('Ready at 3.') },
    ]);
  });

  it('sets the conversation to waiting and clears needsAttention', async () => {
    const { advisor, conversationId, path } = await createConversation({ needsAttention: true });

    await postMessage(advisor, conversationId);

    expect((await advisor.api.get(path)).body).toMatchObject({ status: 'waiting', needsAttention: false });
  });

  it('gives one message and one delivery for a request repeated after a lost response', async () => {
    const { dealership, advisor, conversationId } = await createConversation();

    const responses = await Promise.all(
      [1, 2].map(() => postMessage(advisor, conversationId, { clientMessageId: 'same' })),
    );

    expect(responses[1].body.id).toBe(responses[0].body.id);
    expect(await deliverTexts(dealership)).toHaveLength(1);
  });

  it.each([
    { length: 0, expectedStatus: 422 },
    { length: 1600, expectedStatus: 201 },
    { length: 1601, expectedStatus: 422 },
  ])('answers $expectedStatus to a text of $length characters', async ({ length, expectedStatus }) => {
    const { advisor, conversationId } = await createConversation();

    const response = await postMessage(advisor, conversationId, { body: 'a'.repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });

  it('never delivers a team note', async () => {
    const { dealership, advisor, conversationId, path } = await createConversation();
    const note = await postMessage(advisor, conversationId, { isNote: true }).expect(201);

    await advisor.api.post(`${path}/messages/${note.body.id}/retry`);

    expect(await deliverTexts(dealership)).toEqual([]);
  });

  it('leaves status and needsAttention unchanged after a team note', async () => {
    const { advisor, conversationId, path } = await createConversation({ needsAttention: true });

    await postMessage(advisor, conversationId, { isNote: true }).expect(201);

    expect((await advisor.api.get(path)).body).toMatchObject({ status: 'open', needsAttention: true });
  });
});

describe('POST /conversations/:id/messages/:messageId/retry', () => {
  it('delivers a message that the carrier had rejected', async () => {
    await server.runJobs();
    const { dealership, advisor, conversationId, path } = await createConversation();
    server.gateways.sms.failNextSend(new DeliveryError('rejected', 'submit_sm failed'));
    const message = await postMessage(advisor, conversationId);
    expect(await deliverTexts(dealership)).toHaveLength(0);

    await advisor.api.post(`${path}/messages/${message.body.id}/retry`);

    expect(await deliverTexts(dealership)).toHaveLength(1);
  });
});

describe('GET /conversations/:id/messages', () => {
  async function createLongConversation() {
    const dealership = await createTestDealership(server);
    const texts = [];
    for (let index = 0; index < 7; index++) texts.push(await storeCustomerText(server, dealership));

    async function fetchPage(query) {
      const { body } = await dealership.advisor.api
        .get(`/conversations/${texts[0].conversationId}/messages`)
        .query({ limit: 3, ...query });
      return { ...body, sequences: body.items?.map((message) => message.sequence) };
    }
    return { texts, fetchPage };
  }

  it('pages backwards to the first message', async () => {
    const { fetchPage } = await createLongConversation();

    const first = await fetchPage({});
    const second = await fetchPage({ cursor: first.nextCursor });
    const third = await fetchPage({ cursor: second.nextCursor });

    expect([first, second, third]).toMatchObject([
      { sequences: [7, 6, 5] },
      { sequences: [4, 3, 2] },
      { sequences: [1], nextCursor: null },
    ]);
  });

  it('centers the page on a message', async () => {
    const { texts, fetchPage } = await createLongConversation();

    const page = await fetchPage({ around: texts[2].messageId });

    expect(page.sequences).toEqual([4, 3, 2]);
  });

  it('pages forwards to the newest message', async () => {
    const { fetchPage } = await createLongConversation();

    const page = await fetchPage({ after: 5 });

    expect(page.sequences).toEqual([7, 6]);
  });

  it('refuses a cursor that it did not issue', async () => {
    const { fetchPage } = await createLongConversation();

    expect((await fetchPage({ cursor: 'garbage' })).error.code).toBe('invalid_input');
  });
});

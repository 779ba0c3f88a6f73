import { describe, expect, it } from 'vitest';
import { CUSTOMER_PHONE, storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createConversation(textOptions = {}) {
  const dealership = await createTestDealership(server);
  const text = await storeCustomerText(server, dealership, textOptions);
  return { dealership, ...dealership, ...text, path: `/conversations/${text.conversationId}` };
}

describe("a customer's message", () => {
  it('creates an open, unread conversation with a nameless customer', async () => {
    const { advisor, path } = await createConversation({ body: 'Hello' });

    const response = await advisor.api.get(path);

    expect(response.body).toMatchObject({
      channel: 'sms',
      status: 'open',
      unreadCount: 1,
      customer: { name: null, phone: CUSTOMER_PHONE, vehicle: null, openRepairOrder: null },
      lastMessage: { snippet: 'Hello' },
    });
  });

  it.each(['waiting', 'closed'])('reopens a %s conversation', async (status) => {
    const { dealership, advisor, path } = await createConversation();
    await advisor.api.patch(path).send({ status }).expect(200);

    await storeCustomerText(server, dealership);

    expect((await advisor.api.get(path)).body.status).toBe('open');
  });
});

describe('PATCH /conversations/:id', () => {
  it('clears needsAttention when the conversation is closed', async () => {
    const { advisor, path } = await createConversation({ needsAttention: true });

    const response = await advisor.api.patch(path).send({ status: 'closed' });

    expect(response.body).toMatchObject({ status: 'closed', needsAttention: false });
  });

  it('records who assigned whom in the timeline', async () => {
    const { manager, advisor, path } = await createConversation();

    await manager.api.patch(path).send({ assigneeId: advisor.id });

    const [entry] = (await manager.api.get(`${path}/messages`)).body.items;
    expect(entry).toMatchObject({
      authorName: manager.name,
      systemEntry: { type: 'assigned', assigneeName: advisor.name },
    });
  });

  it.each([
    { action: 'take an unassigned conversation', from: null, to: 'advisor', expectedStatus: 200 },
    { action: 'release their own', from: 'advisor', to: null, expectedStatus: 200 },
    { action: 'assign a colleague', from: null, to: 'manager', expectedStatus: 403 },
    { action: "take a colleague's", from: 'manager', to: 'advisor', expectedStatus: 403 },
    { action: "release a colleague's", from: 'manager', to: null, expectedStatus: 403 },
  ])('answers $expectedStatus when an advisor tries to $action', async ({ from, to, expectedStatus }) => {
    const { dealership, manager, advisor, path } = await createConversation();
    await manager.api.patch(path).send({ assigneeId: from && dealership[from].id });

    const response = await advisor.api.patch(path).send({ assigneeId: to && dealership[to].id });

    expect(response.status).toBe(expectedStatus);
  });

  it("refuses another dealership's staff member as assignee", async () => {
    const { manager, path } = await createConversation();
    const otherDealership = await createTestDealership(server);

    const response = await manager.api.patch(path).send({ assigneeId: otherDealership.advisor.id });

    expect(response.body.error.code).toBe('unknown_assignee');
  });
});

describe('read state', () => {
  it("clears only the reader's unread count", async () => {
    const { manager, advisor, path } = await createConversation();

    const response = await advisor.api.post(`${path}/read`).send({ sequence: 1 });

    expect(response.body).toMatchObject({ unreadCount: 0, unreadBy: [manager.id] });
  });

  it('keeps a message unread when it is newer than the read position', async () => {
    const { dealership, advisor, path } = await createConversation();
    await storeCustomerText(server, dealership);

    const response = await advisor.api.post(`${path}/read`).send({ sequence: 1 });

    expect(response.body.unreadCount).toBe(1);
  });

  it('marks a read conversation as unread', async () => {
    const { advisor, path } = await createConversation();
    await advisor.api.post(`${path}/read`).send({ sequence: 1 });

    const response = await advisor.api.post(`${path}/unread`);

    expect(response.body.unreadCount).toBe(1);
  });
});

describe('POST /conversations', () => {
  it('reuses the conversation of a number typed in another format', async () => {
    const { advisor, conversationId } = await createConversation();

    const response = await advisor.api.post('/conversations').send({ phone: '(312) 555 0117' });

    expect(response.body.id).toBe(conversationId);
  });

  it('reuses the conversation of a customer', async () => {
    const { advisor, conversationId, customerId } = await createConversation();

    const response = await advisor.api.post('/conversations').send({ customerId });

    expect(response.body.id).toBe(conversationId);
  });

  it('keeps a conversation with no message out of the inbox', async () => {
    const { advisor } = await createTestDealership(server);

    await advisor.api.post('/conversations').send({ phone: CUSTOMER_PHONE }).expect(200);

    expect((await advisor.api.get('/conversations')).body.items).toEqual([]);
  });

  it('names the field when the number is incomplete', async () => {
    const { advisor } = await createTestDealership(server);

    const response = await advisor.api.post('/conversations').send({ phone: '555-0117' });

    expect(response.body.error.details.fields).toEqual({ phone: 'Enter a phone number with its area code.' });
  });
});

describe('POST /conversations/:id/typing', () => {
  it('tells a connected colleague who is typing', async () => {
    const { manager, advisor, conversationId, path } = await createConversation();
    const socket = await subscribeToEvents(server, manager.accessToken);

    await advisor.api.post(`${path}/typing`);

    expect(await socket.waitForFrame('conversation.typing')).toMatchObject({
      conversationId,
      userId: advisor.id,
    });
  });
});

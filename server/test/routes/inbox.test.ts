import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { conversations } from '../../src/db/schema/conversations.ts';
import { storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Creates one conversation per entry, with the key as its message and the value as its columns. */
async function createConversations(dealership, columnsByBody) {
  for (const [index, [body, columns]] of Object.entries(columnsByBody).entries()) {
    const { conversationId } = await storeCustomerText(server, dealership, {
      phone: `+1312555010${index}`,
      body,
    });
    await server.db
      .update(conversations)
      .set({ status: 'open', ...columns })
      .where(eq(conversations.id, conversationId));
  }
}

/** Follows `nextCursor` to the end and returns every snippet. */
async function listSnippets({ advisor }, query = {}) {
  const { body } = await advisor.api.get('/conversations').query(query).expect(200);
  const snippets = body.items.map((item) => item.lastMessage.snippet);
  return body.nextCursor
    ? [...snippets, ...(await listSnippets({ advisor }, { ...query, cursor: body.nextCursor }))]
    : snippets;
}

describe('GET /conversations', () => {
  it('sorts by last activity, newest first', async () => {
    const dealership = await createTestDealership(server);
    await createConversations(dealership, {
      middle: { lastActivityAt: new Date('2027-01-02') },
      newest: { lastActivityAt: new Date('2027-01-03') },
      oldest: { lastActivityAt: new Date('2027-01-01') },
    });

    expect(await listSnippets(dealership)).toEqual(['newest', 'middle', 'oldest']);
  });

  it.each([
    [{ channel: 'call,email' }, ['call', 'email']],
    [{ status: 'waiting,closed' }, ['email', 'text']],
    [{ mine: true }, ['call', 'text']],
    [{ attention: true }, ['email']],
    [{ ai: true }, ['call']],
    [{ mine: true, status: 'closed' }, ['text']],
  ])('filters by %o', async (filters, expectedSnippets) => {
    const dealership = await createTestDealership(server);
    await createConversations(dealership, {
      call: { channel: 'call', aiHandled: true, assigneeId: dealership.advisor.id },
      email: {
        channel: 'email',
        status: 'waiting',
        attentionSince: server.clock.now(),
        assigneeId: dealership.manager.id,
      },
      text: { status: 'closed', assigneeId: dealership.advisor.id },
    });

    expect((await listSnippets(dealership, filters)).sort()).toEqual(expectedSnippets);
  });

  it.each([{ status: 'open' }, { query: 'brakes' }])(
    'pages through equal timestamps once each with %o',
    async (query) => {
      const dealership = await createTestDealership(server);
      await createConversations(dealership, {
        'brakes a': {},
        'brakes b': {},
        tires: { status: 'closed' },
        'brakes c': {},
      });

      const snippets = await listSnippets(dealership, { ...query, limit: 1 });

      expect(snippets.sort()).toEqual(['brakes a', 'brakes b', 'brakes c']);
    },
  );

  it.each([{ cursor: 'abc' }, { channel: 'fax' }, { query: 'a'.repeat(201) }])(
    'rejects invalid parameter %#',
    async (query) => {
      const { advisor } = await createTestDealership(server);

      const response = await advisor.api.get('/conversations').query(query);

      expect(response.status).toBe(422);
    },
  );
});

describe('GET /conversations/counts', () => {
  it('counts conversations, not messages', async () => {
    const dealership = await createTestDealership(server);
    await storeCustomerText(server, dealership);
    await storeCustomerText(server, dealership);
    await storeCustomerText(server, dealership, { phone: '+13125550199', needsAttention: true });

    const response = await dealership.advisor.api.get('/conversations/counts');

    expect(response.body).toEqual({ unread: 2, needsAttention: 1 });
  });
});

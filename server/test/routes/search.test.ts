import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calls } from '../../src/db/schema/calls.ts';
import { customers } from '../../src/db/schema/customers.ts';
import { messages } from '../../src/db/schema/messages.ts';
import { repairOrders } from '../../src/db/schema/repairOrders.ts';
import { vehicles } from '../../src/db/schema/vehicles.ts';
import { appendCallTurns } from '../../src/services/calls/aiCallRecords.ts';
import { reindexCustomers } from '../../src/services/search/searchIndex.ts';
import { postMessage, storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function updateCustomer(customerId, changes) {
  await server.db.transaction(async (tx) => {
    await tx.update(customers).set(changes).where(eq(customers.id, customerId));
    await reindexCustomers(tx, [customerId]);
  });
}

/** Adds more conversations than a search tests before it reads the index. */
async function insertNewerConversations(dealership, customerId) {
  await server.db.execute(sql`
    insert into conversations (dealership_id, customer_id, channel, message_count, last_activity_at)
    select ${dealership.id}, ${customerId}, 'email', 1, '2100-01-01' from generate_series(1, 1001)`);
}

/** Creates Marcus Bell's conversation, vehicle and repair order, and one unrelated conversation. */
async function createSearchFixture() {
  const dealership = await createTestDealership(server);
  await storeCustomerText(server, dealership, { phone: '+17735550199', body: 'Hello' });
  const text = await storeCustomerText(server, dealership, { body: 'Go ahead with the rotors too' });
  const owner = { dealershipId: dealership.id, customerId: text.customerId };
  await server.db
    .insert(vehicles)
    .values({ ...owner, vin: '1HGCM82633A004352', year: 2022, make: 'Honda', model: 'Accord' });
  await server.db.insert(repairOrders).values({
    ...owner,
    roNumber: 'R10442',
    openedAt: '2027-01-08',
    status: 'open',
    lines: [{ description: 'Oil change', amountCents: 6995 }],
    totalCents: 6995,
    source: 'test',
  });
  await updateCustomer(text.customerId, { name: 'Marcus Bell', emails: ['m.bell77@example.com'] });

  async function searchInbox(query, filters = {}) {
    const response = await dealership.advisor.api
      .get('/conversations')
      .query({ query, ...filters })
      .expect(200);
    return response.body.items;
  }
  return { dealership, ...text, searchInbox };
}

describe('GET /conversations?query', () => {
  it.each([
    ['marc', { field: 'name', excerpt: 'Marcus Bell', highlights: [{ start: 0, end: 4 }] }],
    ['markus', { field: 'similarName', highlights: [{ start: 0, end: 6 }] }],
    ['mracus b', { field: 'similarName' }],
    ['marcus bwll', { field: 'similarName' }],
    ['0117', { field: 'phone', excerpt: '(312) 555-0117' }],
    ['M.Bell77@example.com', { field: 'email', excerpt: 'm.bell77@example.com' }],
    ['4352', { field: 'vin', excerpt: '1HGCM82633A004352', detail: '2022 Accord' }],
    ['r10442', { field: 'repairOrder', excerpt: 'R10442', detail: 'Oil change' }],
    ['accord', { field: 'vehicle', excerpt: '2022 Honda Accord' }],
    ['bell rotors', { field: 'message', excerpt: 'Go ahead with the rotors too' }],
  ])('finds the conversation by "%s" and names the field', async (query, expectedMatch) => {
    const { conversationId, searchInbox } = await createSearchFixture();

    expect(await searchInbox(query)).toMatchObject([{ id: conversationId, match: expectedMatch }]);
  });

  it('points to the matched message, not to the newest one', async () => {
    const { dealership, messageId, searchInbox } = await createSearchFixture();
    await storeCustomerText(server, dealership, { body: 'Thanks' });

    expect(await searchInbox('rotors')).toMatchObject([{ match: { messageId } }]);
  });

  it('points to a matched message that is older than the first page of the timeline', async () => {
    const { dealership, messageId, searchInbox } = await createSearchFixture();
    for (let index = 0; index < 20; index++)
      await storeCustomerText(server, dealership, { body: 'Go ahead' });

    expect(await searchInbox('ahead rotors')).toMatchObject([{ match: { messageId } }]);
  });

  it('finds the last word of a 100,000-character message', async () => {
    const { dealership, searchInbox } = await createSearchFixture();
    await storeCustomerText(server, dealership, { body: `${'brake pads '.repeat(9090)}sunroof` });

    expect(await searchInbox('sunroof')).toMatchObject([{ match: { excerpt: '…pads brake pads sunroof' } }]);
  });

  it('finds a team note as soon as it is stored', async () => {
    const { dealership, conversationId, searchInbox } = await createSearchFixture();

    await postMessage(dealership.advisor, conversationId, { body: 'Needs a loaner', isNote: true });

    expect(await searchInbox('loaner')).toMatchObject([{ match: { field: 'note' } }]);
  });

  it('finds a call by its transcript', async () => {
    const { dealership, conversationId, messageId, searchInbox } = await createSearchFixture();
    await server.db.update(messages).set({ kind: 'call' }).where(eq(messages.id, messageId));
    const [call] = await server.db
      .insert(calls)
      .values({
        dealershipId: dealership.id,
        conversationId,
        messageId,
        direction: 'in',
        status: 'withAi',
        startedAt: server.clock.now(),
      })
      .returning();

    await appendCallTurns(server.context, call.id, [
      {
        speaker: 'customer',
        text: 'Necesito un cambio de aceite',
        language: 'es',
      },
    ]);

    expect(await searchInbox('aceite')).toMatchObject([{ match: { field: 'call', messageId } }]);
  });

  it('no longer finds a replaced name', async () => {
    const { customerId, searchInbox } = await createSearchFixture();

    await updateCustomer(customerId, { name: 'Dana Whitfield' });

    expect(await searchInbox('marcus')).toEqual([]);
  });

  it('requires a single letter to match as well as the longer words', async () => {
    const { dealership, customerId, searchInbox } = await createSearchFixture();
    await insertNewerConversations(dealership, customerId);

    expect(await searchInbox('rotors z')).toEqual([]);
  });

  it('combines with the filters', async () => {
    const { searchInbox } = await createSearchFixture();

    expect(await searchInbox('rotors', { status: 'closed' })).toEqual([]);
  });

  it("does not find another dealership's conversation", async () => {
    await createSearchFixture();
    const { conversationId, searchInbox } = await createSearchFixture();

    expect(await searchInbox('rotors')).toMatchObject([{ id: conversationId }]);
  });

  it.each(['%', '_', "'", '\\', 'rotors | hello', '!brakes', "x':* | 'rotors"])(
    'does not treat %s as a wildcard or operator',
    async (query) => {
      const { searchInbox } = await createSearchFixture();

      expect(await searchInbox(query)).toEqual([]);
    },
  );

  it('finds a match behind more than 1,000 newer conversations', async () => {
    const { dealership, customerId, conversationId, searchInbox } = await createSearchFixture();
    await insertNewerConversations(dealership, customerId);

    expect(await searchInbox('rotors')).toMatchObject([{ id: conversationId }]);
  });

  it.each([3, 12])('lists %i recent matches and then an older one, each once', async (recentCount) => {
    const { dealership, customerId, conversationId, searchInbox } = await createSearchFixture();
    await insertNewerConversations(dealership, customerId);
    await server.db.execute(sql`
      insert into conversation_search (conversation_id, dealership_id, terms)
      select id, dealership_id, 'rotors' from conversations
      where customer_id = ${customerId} and channel = 'email' order by id desc limit ${recentCount}`);

    const items = await searchInbox('rotors');

    expect(items).toHaveLength(recentCount + 1);
    expect(items.at(-1).id).toBe(conversationId);
  });

  it('keeps the newest text searchable when a conversation outgrows a tsvector', async () => {
    const { dealership, searchInbox } = await createSearchFixture();
    // 3,000 distinct words of about 120 bytes per message; together they exceed 1 MB.
    const buildWord = (index) => `${index.toString(36)}${'ა'.repeat(38)}`;
    for (const start of [0, 3000, 6000, 9000]) {
      await storeCustomerText(server, dealership, {
        body: range(start, start + 3000)
          .map(buildWord)
          .join(' '),
      });
    }

    expect(await searchInbox(`marcus ${buildWord(9000)}`)).toHaveLength(1);
  });

  it('finds any stored text by that same text', async () => {
    const { dealership, searchInbox } = await createSearchFixture();
    const texts = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));

    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        await storeCustomerText(server, dealership, { body: `rotors ${text}` });
        expect(await searchInbox(`rotors ${text}`)).toHaveLength(1);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('answers any query without an error', async () => {
    const { searchInbox } = await createSearchFixture();
    const queries = fc.oneof(fc.string({ maxLength: 200, size: 'max' }), fc.string({ unit: 'binary' }));

    await fc.assert(
      fc.asyncProperty(queries, async (query) => Array.isArray(await searchInbox(query))),
      { seed: 1, numRuns: 60 },
    );
  });
});

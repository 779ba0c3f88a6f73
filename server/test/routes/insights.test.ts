import { describe, expect, it } from 'vitest';
import { calls } from '../../src/db/schema/calls.ts';
import { bookAppointment } from '../../src/services/appointments/bookAppointment.ts';
import { MINUTE_MS } from '../../src/utils/durations.ts';
import { postMessage, storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';

const server = await startTestServer();

async function storeCall(dealership, { phone, startedAt = TEST_NOW, ...columns }) {
  const { conversationId, messageId } = await storeCustomerText(server, dealership, { phone });
  await server.db.insert(calls).values({
    dealershipId: dealership.id,
    conversationId,
    messageId,
    direction: 'in',
    status: 'ended',
    endReason: 'completed',
    startedAt: new Date(startedAt),
    ...columns,
  });
  return conversationId;
}

async function answerText(dealership, author, delayMin) {
  const { conversationId } = await storeCustomerText(server, dealership);
  server.clock.advanceTime(delayMin * MINUTE_MS);
  await postMessage(author, conversationId).expect(201);
  return conversationId;
}

async function getInsights(member, days = 7) {
  return (await member.api.get('/insights').query({ days }).expect(200)).body;
}

describe('GET /insights', () => {
  it('counts incoming calls by who handled them, and no callbacks', async () => {
    const dealership = await createTestDealership(server);
    for (const handledBy of ['staff', 'ai', 'ai', 'missed']) await storeCall(dealership, { handledBy });
    await storeCall(dealership, { handledBy: 'staff', direction: 'out' });

    expect((await getInsights(dealership.manager)).calls).toEqual({ staff: 1, ai: 2, missed: 1 });
  });

  it("splits days at the dealership's midnight", async () => {
    const dealership = await createTestDealership(server);
    await storeCall(dealership, { handledBy: 'missed', startedAt: '2027-01-06T23:59:00-06:00' });
    await storeCall(dealership, { handledBy: 'ai', startedAt: '2027-01-07T23:59:00-06:00' });
    await storeCall(dealership, { handledBy: 'staff', startedAt: '2027-01-08T00:00:00-06:00' });

    expect((await getInsights(dealership.manager, 2)).callsByDay).toEqual([
      { date: '2027-01-07', staff: 0, ai: 1, missed: 0 },
      { date: '2027-01-08', staff: 1, ai: 0, missed: 0 },
    ]);
  });

  it("counts only the AI's bookings", async () => {
    const dealership = await createTestDealership(server);
    const { customerId } = await storeCustomerText(server, dealership);
    const booking = {
      dealershipId: dealership.id,
      customerId,
      serviceTypeId: dealership.serviceTypes[0].id,
      start: new Date('2027-01-12T15:00:00Z'),
    };
    await bookAppointment(server.context, { ...booking, bookedBy: 'ai' });
    await bookAppointment(server.context, { ...booking, bookedBy: 'staff' });

    expect((await getInsights(dealership.manager)).aiBookedCount).toBe(1);
  });

  it('takes the median over first replies and ignores follow-ups', async () => {
    const dealership = await createTestDealership(server);
    await answerText(dealership, dealership.advisor, 1);
    await answerText(dealership, dealership.advisor, 4);
    await postMessage(dealership.advisor, await answerText(dealership, dealership.advisor, 30));

    expect((await getInsights(dealership.manager)).medianFirstReplySec).toBe(240);
  });

  it("measures a wait from the customer's first unanswered message", async () => {
    const dealership = await createTestDealership(server);
    await storeCustomerText(server, dealership);
    server.clock.advanceTime(MINUTE_MS);
    await storeCustomerText(server, dealership);

    expect((await getInsights(dealership.manager)).waiting).toEqual({ count: 1, longestSince: TEST_NOW });
  });

  it('stops counting a customer as waiting when the conversation is closed', async () => {
    const dealership = await createTestDealership(server);
    const { conversationId } = await storeCustomerText(server, dealership);

    await dealership.advisor.api.patch(`/conversations/${conversationId}`).send({ status: 'closed' });

    expect((await getInsights(dealership.manager)).waiting).toEqual({ count: 0, longestSince: null });
  });

  it('shows replies per staff member to a manager only', async () => {
    const dealership = await createTestDealership(server);
    await answerText(dealership, dealership.advisor, 3);

    expect((await getInsights(dealership.manager)).staffReplies).toMatchObject([
      { name: 'Sam Ortiz', replyCount: 1, medianFirstReplySec: 180 },
      { name: 'Alex Rivera', replyCount: 0, medianFirstReplySec: null },
    ]);
    expect((await getInsights(dealership.advisor)).staffReplies).toBeNull();
  });
});

describe('GET /insights/conversations', () => {
  it('lists the conversations behind a figure', async () => {
    const dealership = await createTestDealership(server);
    await storeCall(dealership, { handledBy: 'ai', phone: '+13125550101' });
    const missedConversationId = await storeCall(dealership, { handledBy: 'missed', phone: '+13125550102' });

    const response = await dealership.advisor.api.get(
      '/insights/conversations?figure=missedCalls&from=2027-01-02&to=2027-01-08',
    );

    expect(response.body.items).toMatchObject([{ id: missedConversationId }]);
  });
});

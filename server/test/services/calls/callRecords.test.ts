import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { appendCallTurns, saveAiOutcome } from '../../../src/services/calls/aiCallRecords.ts';
import { closeInterruptedCalls, updateCallState } from '../../../src/services/calls/callLifecycle.ts';
import { createIncomingCall } from '../../../src/services/calls/incomingCalls.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { createTestDealership } from '../../support/dealerships.ts';
import { startTestServer } from '../../support/testServer.ts';

const server = await startTestServer();
const { context, clock } = server;

async function createAnsweredCall() {
  const dealership = await createTestDealership(server);
  const callId = randomUUID();
  const { id, customerId } = await createIncomingCall(context, callId, {
    dealership,
    callerNumber: CUSTOMER_PHONE,
  });
  await updateCallState(context, callId, { status: 'withAi', handledBy: 'ai', answeredAt: clock.now() });

  const getResource = async (path) => (await dealership.advisor.api.get(path)).body;
  return {
    callId,
    appendTurn: (text, speaker = 'customer') =>
      appendCallTurns(context, callId, [{ speaker, text, language: 'en' }]),
    saveOutcome: (outcome) =>
      saveAiOutcome(context, callId, {
        customerId,
        summary: 'Asked for the hours.',
        needsAttention: false,
        language: null,
        ...outcome,
      }),
    getResource,
    getCall: () => getResource(`/calls/${callId}`),
    getConversation: () => getResource(`/conversations/${id}`),
    getCustomer: () => getResource(`/customers/${customerId}`),
  };
}

describe('transcript turns', () => {
  it('make up the transcript in order', async () => {
    const { appendTurn, getCall } = await createAnsweredCall();

    await appendTurn('How can I help?', 'ai');
    await appendTurn('An oil change.');

    expect((await getCall()).transcript).toBe('AI: How can I help?\nCustomer: An oil change.');
  });

  it('are stored without card numbers', async () => {
    const { appendTurn, getCall } = await createAnsweredCall();

    await appendTurn('My card is 4111 1111 1111 1111');

    expect((await getCall()).transcript).not.toContain('4111');
  });

  it('are searchable', async () => {
    const { appendTurn, getResource } = await createAnsweredCall();

    await appendTurn('The sunroof leaks.');

    expect((await getResource('/conversations?query=sunroof')).items).toHaveLength(1);
  });
});

describe("the AI's outcome", () => {
  it('marks the conversation as AI handled, with the summary as its snippet', async () => {
    const { saveOutcome, getConversation } = await createAnsweredCall();

    await saveOutcome({ summary: 'Booked an oil change.' });

    expect(await getConversation()).toMatchObject({
      aiHandled: true,
      needsAttention: false,
      lastMessage: { snippet: 'Booked an oil change.' },
    });
  });

  it('keeps the preferred language when a later outcome is unsure of it', async () => {
    const { saveOutcome, getCustomer } = await createAnsweredCall();

    await saveOutcome({ language: 'es' });
    await saveOutcome({ language: null });

    expect((await getCustomer()).preferredLanguage).toBe('es');
  });

  it('never clears needsAttention', async () => {
    const { saveOutcome, getConversation } = await createAnsweredCall();

    await saveOutcome({ needsAttention: true });
    await saveOutcome({ needsAttention: false });

    expect((await getConversation()).needsAttention).toBe(true);
  });
});

describe('recovery', () => {
  it('closes an open record at its last turn and flags it', async () => {
    const { appendTurn, getCall, getConversation } = await createAnsweredCall();
    clock.setTime('2027-01-08T16:00:42.000Z');
    await appendTurn('An oil change.');
    clock.setTime('2027-01-08T18:00:00.000Z');

    await closeInterruptedCalls(context, clock.now(), () => false);

    expect(await getCall()).toMatchObject({ status: 'ended', endReason: 'interrupted', durationSec: 42 });
    expect((await getConversation()).needsAttention).toBe(true);
  });

  it('leaves a live call open', async () => {
    const { callId, getCall } = await createAnsweredCall();

    await closeInterruptedCalls(context, clock.now(), (id) => id === callId);

    expect((await getCall()).status).toBe('withAi');
  });
});

import { expect, it } from 'vitest';
import { getTextConsent } from '../../../src/services/texts/consentRecords.ts';
import { CALLER_NUMBER, createDialogueFixture, startKnownCustomerCall } from '../../support/dialogues.ts';
import { startTestServer } from '../../support/testServer.ts';

const server = await startTestServer();

async function isOptedOut(dealership) {
  return (await getTextConsent(server.db, dealership.id, CALLER_NUMBER)).isOptedOut;
}

it.each([
  [['Stop texting me']],
  [['I want to leave a message', 'Tell them to stop texting me, I moved away']],
])('opts the caller out after %j', async (utterances) => {
  const { call, dealership } = await startKnownCustomerCall(server);

  await call.sendTurns(...utterances);

  expect(await isOptedOut(dealership)).toBe(true);
});

it('tells the caller how to opt back in', async () => {
  const { call } = await startKnownCustomerCall(server);

  expect((await call.sendTurns('Stop texting me')).text).toContain('text us the word START');
});

it('sends no confirmation text for a booking that follows the opt-out', async () => {
  const { call, listSentTexts } = await startKnownCustomerCall(server);

  await call.sendTurns('Oil change for the Accord on Tuesday at nine', "don't text me", 'yes');

  expect(await call.listAppointments()).toHaveLength(1);
  expect(await listSentTexts()).toEqual([]);
});

it('does not opt out the number of another customer that a caller speaks', async () => {
  const fixture = await createDialogueFixture(server);
  await fixture.addCustomer();
  const call = await fixture.startCall({ callerNumber: null });

  await call.sendTurns('Stop texting me', 'Ann Lee', '312 555 0117', 'yes', 'Stop texting me');

  expect(await isOptedOut(fixture.dealership)).toBe(false);
});

it('passes the request of a withheld number to staff', async () => {
  const call = await (await createDialogueFixture(server)).startCall({ callerNumber: null });

  await call.sendTurns('Stop texting me');

  expect(call.session.getOutcome().attentionReason).toBe('messageTaken');
});

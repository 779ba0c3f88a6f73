import { describe, expect, it } from 'vitest';
import { startKnownCustomerCall } from '../../support/dialogues.ts';
import { startTestServer } from '../../support/testServer.ts';

const server = await startTestServer();
const REQUEST = 'Water comes in on the passenger side';

describe('a request that is not recognized', () => {
  it.each([[[REQUEST, 'yes']], [['I need an appointment', REQUEST]]])(
    'is booked as a diagnostic after %j',
    async (utterances) => {
      const { call } = await startKnownCustomerCall(server);

      await call.sendTurns(...utterances, 'yes', 'the first one', 'yes');

      expect(await call.listAppointments()).toMatchObject([{ serviceName: 'Diagnostic', notes: REQUEST }]);
    },
  );

  it('gets the safety advice, because it may describe an emergency', async () => {
    const { call } = await startKnownCustomerCall(server);

    expect((await call.sendTurns(REQUEST)).text).toContain('call emergency services');
  });

  it('becomes a message when the caller wants no visit', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(REQUEST, 'no');

    expect(call.session.getOutcome()).toMatchObject({
      attentionReason: 'messageTaken',
      summary: `Message: “${REQUEST}”`,
    });
  });

  it.each([
    REQUEST,
    'Sin querer le puse diésel al carro',
    'This is Dana Reyes from the bank calling about your letter',
    'I wanted to mention that the Accord has a roof box now',
  ])('reaches staff when the caller hangs up after "%s"', async (utterance) => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(utterance);

    expect(call.session.getOutcome()).toMatchObject({
      attentionReason: 'abandoned',
      summary: expect.stringContaining(utterance),
    });
  });
});

describe('a symptom in unknown words', () => {
  const SYMPTOM = 'The engine is spewing green stuff';

  it('gets the safety advice, and the booking continues', async () => {
    const { call } = await startKnownCustomerCall(server);

    expect((await call.sendTurns(SYMPTOM)).text).toMatch(/If this is an emergency.*Is it for your/);
  });

  it('gets the advice only once per call', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns(SYMPTOM, 'and the muffler is dangling');

    expect(text).not.toContain('emergency');
  });
});

it('passes on a question that follows a yes', async () => {
  const { call } = await startKnownCustomerCall(server);

  await call.sendTurns('Oil change for the Accord on Tuesday at nine', 'yes, can I bring my dog?');

  expect(call.session.getOutcome().summary).toMatch(/^Booked.*Needs an answer: “yes, can I bring my dog\?”/);
});

it('asks for no message when the caller has just given one', async () => {
  const { call } = await startKnownCustomerCall(server);

  const { text } = await call.sendTurns('I am running twenty minutes late');

  expect(text).toContain('I’ve passed your message on to the team.');
});

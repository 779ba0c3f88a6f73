import { describe, expect, it } from 'vitest';
import { startKnownCustomerCall } from '../../support/dialogues.ts';
import { startTestServer } from '../../support/testServer.ts';

const server = await startTestServer();

describe('danger', () => {
  it.each([
    ['I just had a crash', 'call emergency services'],
    ['Mi carro se está incendiando', 'servicios de emergencia'],
    ['Mes freins ont lâché sur la route', 'services d’urgence'],
  ])('in "%s" is answered first, without barge-in', async (utterance, expectedText) => {
    const { call } = await startKnownCustomerCall(server);

    const { replies } = await call.sendTurns(utterance);

    expect(replies[0]).toMatchObject({
      text: expect.stringContaining(expectedText),
      isUninterruptible: true,
    });
  });

  it('outranks an earlier reason for attention', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns('I want to leave a message', 'my car is on fire');

    expect(call.session.getOutcome()).toMatchObject({
      attentionReason: 'emergency',
      summary: expect.stringMatching(/^Urgent/),
    });
  });
});

describe('a hint of danger', () => {
  const DESCRIPTION = 'The engine is spewing green stuff';

  it('gets the advice and the question whether everyone is safe', async () => {
    const { call } = await startKnownCustomerCall(server);

    expect((await call.sendTurns(DESCRIPTION)).text).toMatch(/^If this is an emergency.*is everyone safe\?$/);
  });

  it.each(['yes', "no, we're fine", 'nobody is hurt'])('goes on as a booking after "%s"', async (answer) => {
    const { call } = await startKnownCustomerCall(server);

    expect((await call.sendTurns(DESCRIPTION, answer)).text).toContain('Is it for your 2022 Honda Accord?');
  });

  it.each([
    ['a no', ['no']],
    ['two silences', [{ type: 'silence' }, { type: 'silence' }]],
    ['two answers that are not understood', ['the purple elephant', 'the purple elephant']],
  ])('is marked urgent after %s', async (_description, turns) => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(DESCRIPTION, ...turns);

    expect(call.session.getOutcome()).toMatchObject({
      attentionReason: 'emergency',
      summary: `Urgent: “${DESCRIPTION}” Told to call emergency services.`,
    });
  });

  it('leads the summary when the caller hangs up without answering', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(DESCRIPTION);

    expect(call.session.getOutcome()).toMatchObject({
      attentionReason: 'possibleEmergency',
      summary: expect.stringMatching(/^Possibly urgent/),
    });
  });

  it('does not take the answer for the message that is due next', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns('I want to leave a message about the sparks', 'yes');

    expect(text).toContain('What message can I give the team?');
  });

  it('is asked about only once per call', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns(DESCRIPTION, 'yes', 'and there were sparks');

    expect(text).not.toContain('emergency');
  });
});

describe('a first request in unfamiliar words', () => {
  const DESCRIPTION = 'The car is filling with some kind of fog';

  it('gets the advice and no question about safety', async () => {
    const { call } = await startKnownCustomerCall(server);

    expect((await call.sendTurns(DESCRIPTION)).text).toMatch(/^If this is an emergency.*visit for that\?$/);
  });

  it('is possibly urgent when the caller hangs up after the advice', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(DESCRIPTION);

    expect(call.session.getOutcome().attentionReason).toBe('possibleEmergency');
  });

  it('is not urgent when the caller carries on', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(DESCRIPTION, 'yes');

    expect(call.session.getOutcome().attentionReason).toBe('abandoned');
  });
});

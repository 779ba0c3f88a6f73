import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestServer, TEST_NOW } from '../../support/testServer.ts';
import {
  AFTER_HOURS,
  CALLER_NUMBER,
  createDialogueFixture,
  startKnownCustomerCall,
} from '../../support/dialogues.ts';

const server = await startTestServer();
const SILENCE = { type: 'silence' };
const UNINTELLIGIBLE = { type: 'unintelligible' };
const NONSENSE = 'the purple elephant';

beforeEach(() => server.clock.setTime(AFTER_HOURS));

describe('without a recognizer', () => {
  async function startKeypadCall(callOptions = {}) {
    const fixture = await createDialogueFixture(server);
    return { ...fixture, call: await fixture.startCall({ canTranscribe: false, ...callOptions }) };
  }

  it('the opening offers each language in its own voice', async () => {
    const { call } = await startKeypadCall();

    expect(call.opening.next).toBe('listenForKeys');
    expect(call.opening.replies).toContainEqual({
      text: 'Para español, oprima el 9.',
      language: 'es',
      isFixed: true,
    });
  });

  it('a caller chooses a language and books', async () => {
    const { call } = await startKeypadCall();

    await call.pressKeys('91211');

    expect(await call.listAppointments()).toMatchObject([
      { serviceName: 'Tire rotation', slot: '2027-01-09T08:00' },
    ]);
    expect((await call.getCaller()).preferredLanguage).toBe('es');
  });

  it.each([
    ['more services', '16', 'For diagnostic, press 3.'],
    ['other times', '114', 'To come in tomorrow at 8:30 AM, press 1.'],
    ['another day', '115', 'To come in on Monday at 7:30 AM, press 1.'],
  ])('a key leads to %s', async (_description, digits, expectedText) => {
    const { call } = await startKeypadCall();

    expect((await call.pressKeys(digits)).text).toContain(expectedText);
  });

  it('a callback request replaces the message', async () => {
    const { call } = await startKeypadCall();

    const { text } = await call.pressKeys('0');

    expect(text).toContain('I’ve asked the team to call you back. Would you also like a text');
    expect(call.session.getOutcome().attentionReason).toBe('personRequested');
  });

  it('the callback request follows the apology when staff do not answer', async () => {
    server.clock.setTime(TEST_NOW);
    const { call } = await startKeypadCall();
    await call.pressKeys('0');

    const { text } = await call.sendTurns({ type: 'staffUnavailable' });

    expect(text).toContain('nobody is free right now. I’ve asked the team to call you back.');
  });

  it('the caller can have a text to answer', async () => {
    const { call, listSentTexts } = await startKeypadCall();

    await call.pressKeys('01');

    expect(await listSentTexts()).toMatchObject([
      { to: CALLER_NUMBER, body: expect.stringContaining('Reply here') },
    ]);
  });

  it('a withheld number is keyed in', async () => {
    const { call } = await startKeypadCall({ callerNumber: null });

    await call.pressKeys('0' + '3125550142#' + '1');

    expect((await call.getCaller()).phones).toEqual(['+13125550142']);
  });
});

describe('a booking in progress is finished by keypad', () => {
  it.each([
    ['the recognizer fails', [{ type: 'recognizerUnavailable' }]],
    ['speech is unintelligible twice', [UNINTELLIGIBLE, UNINTELLIGIBLE]],
    ['words are not understood twice', [NONSENSE, NONSENSE]],
    ['the caller is silent twice', [SILENCE, SILENCE]],
  ])('when %s', async (_description, turns) => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns('I need an oil change', ...turns);
    await call.pressKeys('111');

    expect(text).toContain('Press 1 for yes');
    expect(await call.listAppointments()).toMatchObject([{ serviceName: 'Oil change' }]);
  });
});

it('takes a message after three failures to understand', async () => {
  const { call } = await startKnownCustomerCall(server);

  const { next } = await call.sendTurns(NONSENSE, NONSENSE, NONSENSE, 'Please call me');

  expect(next).toBe('end');
  expect(call.session.getOutcome()).toMatchObject({
    attentionReason: 'notUnderstood',
    summary: expect.stringContaining('Please call me'),
  });
});

it('ends the call after three silences', async () => {
  const { call } = await startKnownCustomerCall(server);

  expect((await call.sendTurns(SILENCE, SILENCE, SILENCE)).next).toBe('end');
});

it('waits quietly after "hold on"', async () => {
  const { call } = await startKnownCustomerCall(server);

  const response = await call.sendTurns('hold on', SILENCE, SILENCE, SILENCE);

  expect(response).toMatchObject({ replies: [], next: 'listen' });
});

it('repeats its last answer on request', async () => {
  const { call } = await startKnownCustomerCall(server);

  const { text } = await call.sendTurns('What are your hours?', 'Could you repeat that?');

  expect(text).toContain('Monday to Friday from 7:30 AM to 6 PM');
});

it('resumes its question when a takeover fails', async () => {
  const { call } = await startKnownCustomerCall(server);

  const { text } = await call.sendTurns(
    'I need an oil change',
    { type: 'takeover' },
    { type: 'staffUnavailable' },
  );

  expect(text).toBe('I’m sorry, nobody is free right now. Is it for your 2022 Honda Accord?');
});

it('ends with a callback request at the time limit', async () => {
  const { call } = await startKnownCustomerCall(server);

  const { next } = await call.sendTurns({ type: 'timeLimit' });

  expect([next, call.session.getOutcome().attentionReason]).toEqual(['end', 'callbackRequested']);
});

it('apologizes and requests a callback when a write fails', async () => {
  const { call } = await startKnownCustomerCall(server);
  await call.sendTurns('I need an oil change for the Accord on Tuesday at nine');
  vi.spyOn(server.db, 'transaction').mockRejectedValueOnce(new Error('Connection terminated'));
  vi.spyOn(server.context.logger, 'error').mockReturnValueOnce();

  const response = await call.sendTurns('yes');

  expect(response).toMatchObject({ next: 'end', text: expect.stringContaining('call you back') });
  expect(call.session.getOutcome().attentionReason).toBe('callbackRequested');
});

it('opens every reply with a cacheable phrase and never fails, on any sequence of turns', async () => {
  const fixture = await createDialogueFixture(server);
  await fixture.addCustomer();
  const turnArbitrary = fc.constantFrom(
    ...[
      'yes',
      'yes',
      'no',
      'I need an oil change',
      'my brakes are grinding',
      'a 2019 Civic',
      'Tuesday at nine',
      'later',
    ],
    ...[
      'the first one',
      'Dana Reyes',
      '312 555 0142',
      'cancel my appointment',
      'move my appointment',
      'never mind',
    ],
    ...[
      'how much is it?',
      'is my car ready?',
      'a person please',
      'necesito una cita para mi carro',
      NONSENSE,
    ],
    ...[...'1120*'].map((digit) => ({ type: 'digit', digit })),
    ...[SILENCE, UNINTELLIGIBLE, { type: 'recognizerUnavailable' }],
  );
  const callArbitrary = fc.record({
    callerNumber: fc.constantFrom(CALLER_NUMBER, null),
    turns: fc.array(turnArbitrary, { minLength: 15, maxLength: 25 }),
  });

  const property = fc.asyncProperty(callArbitrary, async ({ callerNumber, turns }) => {
    const call = await fixture.startCall({ callerNumber });
    for (const turn of turns) {
      const { text, replies, next } = await call.sendTurns(turn);
      expect(replies[0]?.isFixed, text).not.toBe(false);
      if (next === 'end') break;
    }
    expect(call.session.getOutcome().summary).not.toContain('technical problem');
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

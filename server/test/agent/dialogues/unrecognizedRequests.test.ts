import { describe, expect, it } from 'vitest';
import {
  startCallWithAppointments,
  startKnownCustomerCall,
  THURSDAY_2_PM,
  TUESDAY_9_AM,
} from '../../support/dialogues.ts';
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
      attentionReason: expect.any(String),
      summary: expect.stringContaining(utterance),
    });
  });
});

describe('an unrecognized request from a caller who has an appointment', () => {
  const APPOINTMENT_REQUEST = 'Something has cropped up, so Thursday at two would be handier';

  it('is guessed to be about that appointment', async () => {
    const { call } = await startCallWithAppointments(server);

    expect((await call.sendTurns(APPOINTMENT_REQUEST)).text).toContain(
      'Is this about your appointment on Tuesday at 9 AM?',
    );
  });

  it.each([
    ['move it', { slot: THURSDAY_2_PM, status: 'booked' }],
    ['cancel it', { slot: TUESDAY_9_AM, status: 'cancelled' }],
  ])('can end in "%s"', async (action, expectedAppointment) => {
    const { call } = await startCallWithAppointments(server);

    await call.sendTurns(APPOINTMENT_REQUEST, 'yes', action, 'yes');

    expect(await call.listAppointments()).toMatchObject([expectedAppointment]);
  });

  it('goes to staff when the appointment is to stay', async () => {
    const { call } = await startCallWithAppointments(server);

    await call.sendTurns(APPOINTMENT_REQUEST, 'yes', 'keep it');

    expect(call.session.getOutcome().summary).toBe(`Message: “${APPOINTMENT_REQUEST}”`);
  });
});

it('offers a booking for a service that the caller only mentioned', async () => {
  const { call } = await startKnownCustomerCall(server);

  await call.sendTurns('Your mechanic recommended an alignment', 'yes', 'yes', 'the first one', 'yes');

  expect(await call.listAppointments()).toMatchObject([{ serviceName: 'Alignment' }]);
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

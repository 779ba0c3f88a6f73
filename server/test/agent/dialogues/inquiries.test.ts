import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { repairOrders } from '../../../src/db/schema/repairOrders.ts';
import { startTestServer, TEST_NOW } from '../../support/testServer.ts';
import { AFTER_HOURS, startKnownCustomerCall, TUESDAY_9_AM } from '../../support/dialogues.ts';

const server = await startTestServer();
const SHUTTLE_ANSWER = 'Our free shuttle leaves every hour.';
const aiQuestions = [
  { id: randomUUID(), translations: { en: { question: 'Do you have a shuttle?', answer: SHUTTLE_ANSWER } } },
];

describe('the hours', () => {
  it.each([
    [
      'What are your hours?',
      'We’re open Monday to Friday from 7:30 AM to 6 PM and on Saturday from 8 AM to 2 PM.',
    ],
    ['Are you open tomorrow?', 'We’re open from 8 AM to 2 PM tomorrow.'],
    ['Are you open on Sunday?', 'We’re closed on Sunday. We open again on Monday at 7:30 AM.'],
  ])('answer "%s"', async (utterance, expectedText) => {
    const { call } = await startKnownCustomerCall(server);

    expect((await call.sendTurns(utterance)).text).toContain(expectedText);
  });

  it('take holidays into account', async () => {
    const { call } = await startKnownCustomerCall(server, {
      holidays: [{ date: '2027-01-11', name: 'Inventory' }],
    });

    const { text } = await call.sendTurns('Are you open on Monday?');

    expect(text).toContain('We’re closed on Monday. We open again on Tuesday at 7:30 AM.');
  });

  it('are given for a day named in a follow-up', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns('What time do you close today?', 'and tomorrow?');

    expect(text).toContain('We’re open from 8 AM to 2 PM tomorrow.');
  });
});

describe('a question', () => {
  it('gets the answer that the manager wrote', async () => {
    const { call } = await startKnownCustomerCall(server, { aiQuestions });

    const { text } = await call.sendTurns('Is there a shuttle?');

    expect(text).toContain(SHUTTLE_ANSWER);
    expect(call.session.getOutcome().attentionReason).toBeNull();
  });

  it.each([
    'Is there a shuttle?',
    'What are your hours?',
    'How much will that cost?',
    'Are you a real person?',
    'Is my car ready?',
    'When is my appointment?',
  ])('does not interrupt a booking: "%s"', async (utterance) => {
    const { call } = await startKnownCustomerCall(server, { aiQuestions });

    await call.sendTurns('I need an oil change on Tuesday at nine', utterance, 'yes', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ slot: TUESDAY_9_AM }]);
  });

  it.each([
    ['has no answer in the language of the caller', '¿Tienen servicio de transporte para los clientes?'],
    ['asks for a price', 'How much is an oil change?'],
  ])('goes to staff when it %s', async (_description, utterance) => {
    const { call } = await startKnownCustomerCall(server, { aiQuestions });

    await call.sendTurns(utterance);

    expect(call.session.getOutcome()).toMatchObject({
      attentionReason: 'messageTaken',
      summary: expect.stringContaining(utterance),
    });
  });
});

describe('"Is my car ready?"', () => {
  async function askAboutRepair(orderFields, utterances = ['Is my car ready?']) {
    const { call, dealership, customer } = await startKnownCustomerCall(server);
    await server.db.insert(repairOrders).values({
      dealershipId: dealership.id,
      customerId: customer.id,
      roNumber: 'R10442',
      openedAt: '2027-01-08',
      status: 'open',
      lines: [],
      totalCents: 55595,
      source: 'orders.csv',
      importedAt: new Date(TEST_NOW),
      ...orderFields,
    });
    const { text } = await call.sendTurns(...utterances);
    return { text, attentionReason: call.session.getOutcome().attentionReason };
  }

  it.each([
    ['a ready order', { sourceStatus: 'Ready' }, 'your vehicle is ready for pickup', null],
    ['a promised time', { promisedAt: new Date('2027-01-08T21:00Z') }, 'shows it due today at 3 PM', null],
    [
      'a promised time that has passed',
      { promisedAt: new Date('2027-01-08T15:00Z') },
      'still working on your vehicle. I’ll ask the team',
      'messageTaken',
    ],
    [
      'an import over 4 hours old',
      { sourceStatus: 'Ready', importedAt: new Date('2027-01-08T11:59Z') },
      'I don’t have an up-to-date status',
      'messageTaken',
    ],
  ])('is answered from %s', async (_description, orderFields, expectedText, attentionReason) => {
    expect(await askAboutRepair(orderFields)).toEqual({
      text: expect.stringContaining(expectedText),
      attentionReason,
    });
  });

  it('is the first guess at an unrecognized request', async () => {
    const { text } = await askAboutRepair({ sourceStatus: 'Ready' }, [
      'I was wondering about the verdict',
      'yes',
    ]);

    expect(text).toContain('your vehicle is ready for pickup');
  });
});

describe('asking for a person', () => {
  it('rings staff in business hours', async () => {
    const { call } = await startKnownCustomerCall(server);

    expect((await call.sendTurns('Can I talk to a person?')).next).toBe('ringStaff');
  });

  it('leads to a message when staff do not answer', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(
      'Can I talk to a person?',
      { type: 'staffUnavailable' },
      'Tell Sam that the noise is back',
    );

    expect(call.session.getOutcome()).toMatchObject({
      attentionReason: 'personRequested',
      summary: expect.stringContaining('Message: “Tell Sam that the noise is back”'),
    });
  });

  it('rings staff only once in a call', async () => {
    const { call } = await startKnownCustomerCall(server);
    await call.sendTurns('Can I talk to a person?', { type: 'staffUnavailable' }, 'no');

    expect((await call.sendTurns('Can I talk to a person?')).next).toBe('listen');
  });

  it('leads straight to a message after hours', async () => {
    server.clock.setTime(AFTER_HOURS);
    const { call } = await startKnownCustomerCall(server);

    const response = await call.sendTurns('Can I talk to a person?');

    expect(response).toMatchObject({
      next: 'listen',
      text: expect.stringContaining('What message can I give the team?'),
    });
  });

  it('offers to book a service that the message names', async () => {
    server.clock.setTime(AFTER_HOURS);
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns('Can I talk to a person?', 'I just need to set up an oil change');

    expect(text).toContain('Would you like to book a visit for that?');
  });

  it('keeps the rest of a message that comes after a pause', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(
      'I want to leave a message',
      'Tell Sam about the spare key',
      'it is under the floor mat',
    );

    expect(call.session.getOutcome().summary).toContain('it is under the floor mat');
  });
});

it('offers to book a service whose price was asked', async () => {
  const { call } = await startKnownCustomerCall(server);

  const { text } = await call.sendTurns('How much is an oil change?');

  expect(text).toMatch(/I can’t quote prices.*Would you like to book a visit for that\?$/);
});

it('tells how long a service is scheduled for', async () => {
  const { call } = await startKnownCustomerCall(server);

  const { text } = await call.sendTurns('I need an oil change', 'How long does it take?');

  expect(text).toContain('We set aside 45 minutes for that.');
});

it('flags a sales lead', async () => {
  const { call } = await startKnownCustomerCall(server);

  await call.sendTurns('I am interested in buying a new Pilot');

  expect(call.session.getOutcome().attentionReason).toBe('salesLead');
});

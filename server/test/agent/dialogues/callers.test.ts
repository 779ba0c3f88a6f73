import { describe, expect, it } from 'vitest';
import {
  createDialogueFixture,
  PILOT,
  startKnownCustomerCall,
  TUESDAY_9_AM,
} from '../../support/dialogues.ts';
import { startTestServer } from '../../support/testServer.ts';

const server = await startTestServer();

describe('a shared number', () => {
  async function startSharedNumberCall(callOptions = {}) {
    const fixture = await createDialogueFixture(server);
    const dana = await fixture.addCustomer({ name: 'Dana Bell', vehicles: [PILOT] });
    await fixture.addAppointment(await fixture.addCustomer(), TUESDAY_9_AM);
    return { dana, call: await fixture.startCall(callOptions) };
  }

  it('is first asked who is calling', async () => {
    const { call } = await startSharedNumberCall();

    expect(call.opening.text).toMatch(/Who am I speaking with\?$/);
  });

  it('books for the customer who is named, keeping an earlier request', async () => {
    const { call, dana } = await startSharedNumberCall();

    await call.sendTurns('I need an oil change for my Pilot', 'This is Dana', 'the first one', 'yes');

    expect(await call.listAppointments()).toMatchObject([
      { customerId: dana.id, vehicleId: dana.vehicles[0].id },
    ]);
  });

  it('gets a message taken when the name matches nobody', async () => {
    const { call } = await startSharedNumberCall();

    const { text } = await call.sendTurns('This is Bob');

    expect(text).toContain('What message can I give the team?');
  });

  it('reveals nothing about a vehicle of the other customer', async () => {
    const { call } = await startSharedNumberCall();

    const { text } = await call.sendTurns(
      'I need an oil change for the Accord',
      'This is Dana',
      'the first one',
    );

    expect(text).toContain('for your Honda Accord');
  });

  it('reveals no appointment to a caller who is not identified', async () => {
    const { call } = await startSharedNumberCall();

    const { text } = await call.sendTurns('This is Bob', 'no', 'When is my appointment?');

    expect(text).not.toContain('Tuesday');
  });

  it('gets a callback request instead of a cancellation by keypad', async () => {
    const { call } = await startSharedNumberCall({ canTranscribe: false });

    const { text } = await call.pressKeys('5');

    expect(text).toContain('I’ve asked the team to call you back.');
  });
});

describe('a withheld number', () => {
  const REQUEST = 'This is Ann Lee, I need an oil change for my 2020 Kia Soul on Tuesday at nine';

  it('is asked for, in parts if need be, and gets the confirmation text', async () => {
    const { startCall, listSentTexts } = await createDialogueFixture(server);
    const call = await startCall({ callerNumber: null });

    await call.sendTurns(REQUEST, 'three one two five five five', 'zero one four two', 'yes', 'yes');

    expect(await listSentTexts()).toMatchObject([{ to: '+13125550142' }]);
  });

  it('can be refused, and no text is then promised', async () => {
    const call = await (await createDialogueFixture(server)).startCall({ callerNumber: null });

    const { text } = await call.sendTurns(REQUEST, 'no', 'yes');

    expect(text).toContain('You’re all set.');
    expect(text).not.toContain('texting');
  });

  describe('whose caller gives the number of an existing customer', () => {
    async function bookWithExistingNumber() {
      const fixture = await createDialogueFixture(server);
      await fixture.addCustomer();
      const call = await fixture.startCall({ callerNumber: null });
      const reply = await call.sendTurns(REQUEST, '312 555 0117', 'yes', 'yes');
      return { call, reply };
    }

    it('does not make that number shared', async () => {
      const { call } = await bookWithExistingNumber();

      expect((await call.getCaller()).phones).toEqual([]);
    });

    it('books without promising a text', async () => {
      const { reply } = await bookWithExistingNumber();

      expect(reply.text).toContain('You’re all set.');
      expect(reply.text).not.toContain('texting');
    });

    it('passes the number to staff', async () => {
      const { call } = await bookWithExistingNumber();

      expect(call.session.getOutcome()).toMatchObject({
        attentionReason: 'callbackRequested',
        summary: expect.stringContaining('(312) 555-0117'),
      });
    });
  });

  it('gives no access to the customer whose number the caller names', async () => {
    const fixture = await createDialogueFixture(server);
    await fixture.addAppointment(await fixture.addCustomer(), TUESDAY_9_AM);
    const call = await fixture.startCall({ callerNumber: null });

    const { text } = await call.sendTurns(
      'Is my car ready?',
      'Marcus Bell',
      '312 555 0117',
      'yes',
      'When is my appointment?',
    );

    expect(text).toContain('I don’t see an upcoming appointment');
  });
});

it('never renames a customer on file', async () => {
  const { call } = await startKnownCustomerCall(server);

  await call.sendTurns('This is Sarah Jones, I need an oil change');

  expect((await call.getCaller()).name).toBe('Marcus Bell');
});

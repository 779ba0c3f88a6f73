import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/testServer.ts';
import { AFTER_HOURS, startKnownCustomerCall, TUESDAY_9_AM } from '../../support/dialogues.ts';

const server = await startTestServer();
const FULL_REQUEST = 'I need an oil change for the Accord on Tuesday at nine';

beforeEach(() => server.clock.setTime(AFTER_HOURS));

describe('the time', () => {
  it.each([
    [['Tuesday morning'], 'on Tuesday at 7:30 AM or at 10 AM'],
    [['Tuesday morning', 'anything after four?'], 'on Tuesday at 4 PM or at 5 PM'],
    [['Monday afternoon', 'not Monday, Wednesday'], 'on Wednesday at noon or at 3 PM'],
    [['Tuesday morning', 'anything later?'], 'on Tuesday at 10:30 AM or at 2 PM'],
    [['Tuesday morning', 'another day'], 'tomorrow at 8 AM or at 10 AM'],
    [['Tuesday morning', 'the second one'], 'on Tuesday, January 12 at 10 AM. Shall I book it?'],
    [['Tuesday at nine', 'yes, but make it ten'], 'on Tuesday, January 12 at 10 AM. Shall I book it?'],
    [
      ['Tuesday at nine', 'no', 'the time', 'Thursday at two'],
      'on Thursday, January 14 at 2 PM. Shall I book it?',
    ],
    [['Tuesday at nine', 'half an hour later'], 'on Tuesday, January 12 at 9:30 AM. Shall I book it?'],
    [
      ['Monday at nine', 'not this Monday, the following one'],
      'on Monday, January 18 at 9 AM. Shall I book it?',
    ],
    [['whenever'], 'on Saturday, January 9 at 8 AM. Shall I book it?'],
    [['March 15th at nine'], 'on Monday, March 15 at 9 AM. Shall I book it?'],
  ])('follows %j', async (utterances, expectedText) => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns('I need an oil change', 'yes', ...utterances);

    expect(text).toContain(expectedText);
    expect(await call.listAppointments()).toEqual([]);
  });

  it.each([
    [
      'Sunday at ten',
      'We’re closed on Sunday. The closest I have is tomorrow at 10 AM or on Monday at 10 AM.',
    ],
    [
      'Tuesday at 7 pm',
      'We’re open from 7:30 AM to 6 PM on Tuesday. The closest I have is on Tuesday at 4:30 PM or at 5 PM.',
    ],
    ['January 3rd', 'I can only book up to six months ahead. The soonest I have is tomorrow'],
    ['today', 'We’ve closed for the day. The closest I have is tomorrow at 8 AM'],
  ])('explains why "%s" cannot be booked', async (utterance, expectedText) => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns('I need an oil change', 'yes', utterance);

    expect(text).toContain(expectedText);
  });

  it('has its nearest alternatives offered when it is full', async () => {
    const { call, fillSlot } = await startKnownCustomerCall(server);
    await fillSlot(TUESDAY_9_AM);

    const { text } = await call.sendTurns(FULL_REQUEST);

    expect(text).toContain(
      'that time isn’t available. The closest I have is on Tuesday at 8 AM or at 9:30 AM.',
    );
  });

  it('is left to staff when nothing is open', async () => {
    const { call } = await startKnownCustomerCall(server, { businessHours: [] });

    const { text } = await call.sendTurns(FULL_REQUEST);

    expect(text).toMatch(/I don’t see any openings.*What message can I give the team\?/);
  });
});

describe('the yes', () => {
  it.each(["I'm not sure", 'maybe', 'no', 'hold on', 'yes, the tire rotation'])(
    'is not heard in "%s"',
    async (utterance) => {
      const { call } = await startKnownCustomerCall(server);

      await call.sendTurns(FULL_REQUEST, utterance);

      expect(await call.listAppointments()).toEqual([]);
    },
  );

  it('does not count before the caller has heard the read-back', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns(FULL_REQUEST, { type: 'text', text: 'yeah', isContinuation: true });

    expect(text).toContain('Shall I book it?');
    expect(await call.listAppointments()).toEqual([]);
  });

  it('always waits out the silence', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns('I need an oil change on Tuesday at nine');
    const isCompleteForVehicle = call.session.isCompleteAnswer('yes');
    await call.sendTurns('yes');

    expect([isCompleteForVehicle, call.session.isCompleteAnswer('yes')]).toEqual([true, false]);
  });

  it.each(['yes', 'yes, book it', 'Tuesday at nine', FULL_REQUEST])(
    'books once when the caller interrupts with "%s"',
    async (interruption) => {
      const { call } = await startKnownCustomerCall(server);

      await call.sendTurns(FULL_REQUEST, 'yes', interruption, 'yes', 'yes');

      expect(await call.listAppointments()).toHaveLength(1);
    },
  );

  it('gets an apology and alternatives when the slot was taken after the offer', async () => {
    const { call, fillSlot } = await startKnownCustomerCall(server);
    await call.sendTurns(FULL_REQUEST);
    await fillSlot(TUESDAY_9_AM);

    const { text } = await call.sendTurns('yes');

    expect(text).toContain(
      'that time was just taken. The closest I have is on Tuesday at 8 AM or at 9:30 AM.',
    );
    expect(await call.listAppointments()).toEqual([]);
  });

  it('stores a new vehicle once when the first slot was taken', async () => {
    const { call, fillSlot } = await startKnownCustomerCall(server, {}, { vehicles: [] });
    await call.sendTurns(FULL_REQUEST);
    await fillSlot(TUESDAY_9_AM);

    await call.sendTurns('yes', 'the second one', 'yes');

    expect((await call.getCaller()).vehicles).toHaveLength(1);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/testServer.ts';
import {
  ACCORD,
  AFTER_HOURS,
  createDialogueFixture,
  PILOT,
  startKnownCustomerCall,
  TUESDAY_9_AM,
} from '../../support/dialogues.ts';

const server = await startTestServer();
const FULL_REQUEST = 'I need an oil change for the Accord on Tuesday at nine';

beforeEach(() => server.clock.setTime(AFTER_HOURS));

describe('booking', () => {
  it('books a new caller step by step', async () => {
    const call = await (await createDialogueFixture(server)).startCall();

    await call.sendTurns('I need an oil change', '2019 Honda Civic', 'Tuesday at nine', 'Dana Reyes', 'yes');

    expect(await call.listAppointments()).toMatchObject([
      { serviceName: 'Oil change', slot: TUESDAY_9_AM, bookedBy: 'ai' },
    ]);
    expect(await call.getCaller()).toMatchObject({
      name: 'Dana Reyes',
      vehicles: [{ year: 2019, make: 'Honda', model: 'Civic' }],
    });
  });

  it('goes straight to the read-back when every detail comes at once', async () => {
    const call = await (await createDialogueFixture(server)).startCall();

    const { text } = await call.sendTurns(
      'This is Maria Lopez, I need an oil change for my 2017 Civic on Tuesday at nine',
    );

    expect(text).toContain(
      'oil change for your 2017 Honda Civic, on Tuesday, January 12 at 9 AM. Shall I book it?',
    );
  });

  it('takes the time before the service', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns('Do you have anything on Tuesday at nine?', 'a tire rotation', 'yes', 'yes');

    expect(await call.listAppointments()).toMatchObject([
      { serviceName: 'Tire rotation', slot: TUESDAY_9_AM },
    ]);
  });

  it.each([
    ['my brakes are grinding', 'Brake inspection'],
    ['it is making a weird noise', 'Diagnostic'],
  ])('books "%s" as %s, with those words in the notes', async (symptom, serviceName) => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(symptom, 'yes', 'the first one', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ serviceName, notes: symptom }]);
  });

  it('books a service type that a manager added', async () => {
    const { call } = await startKnownCustomerCall(server, {
      serviceTypes: [{ name: 'Ceramic coating', durationMin: 120 }],
    });

    await call.sendTurns('I would like a ceramic coating', 'yes', 'the first one', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ serviceName: 'Ceramic coating' }]);
  });

  it('hands a symptom to staff when no service type fits', async () => {
    const { call } = await startKnownCustomerCall(server, {
      serviceTypes: [{ name: 'Oil change', durationMin: 45 }],
    });

    await call.sendTurns('it is making a weird noise');

    expect(call.session.getOutcome()).toMatchObject({
      attentionReason: 'messageTaken',
      summary: expect.stringContaining('weird noise'),
    });
  });

  it('notes an additional service without replacing the first', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(FULL_REQUEST, 'and can you also rotate the tires', 'yes');

    expect(await call.listAppointments()).toMatchObject([
      { serviceName: 'Oil change', notes: expect.stringMatching(/rotat/) },
    ]);
  });

  it('summarizes the booking and needs no attention', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { next } = await call.sendTurns(FULL_REQUEST, 'yes', 'no thanks');

    expect(next).toBe('end');
    expect(call.session.getOutcome()).toMatchObject({
      summary: 'Booked oil change for the 2022 Honda Accord on Tuesday, January 12 at 9 AM.',
      attentionReason: null,
      appointmentId: (await call.listAppointments())[0].id,
    });
  });

  it('reports the details collected so far', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { progress } = await call.sendTurns('I need an oil change', 'yes');

    expect(progress).toEqual({ service: 'Oil change', vehicle: '2022 Accord', time: null });
  });

  it('needs attention when the caller hangs up midway', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns('I need an oil change');

    expect(call.session.getOutcome()).toMatchObject({
      attentionReason: 'abandoned',
      summary: 'Started booking oil change but did not finish.',
    });
  });

  it('needs no attention when the caller withdraws the request', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(FULL_REQUEST, 'never mind');

    expect(call.session.getOutcome().attentionReason).toBeNull();
  });

  it('masks a card number before it reaches the notes', async () => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns('my brakes are grinding, use 4111 1111 1111 1111', 'yes', 'the first one', 'yes');

    const [{ notes }] = await call.listAppointments();
    expect(notes).not.toContain('4111 1111');
  });
});

describe('the vehicle', () => {
  it('is confirmed when one is on file', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { text } = await call.sendTurns('I need an oil change');

    expect(text).toContain('Is it for your 2022 Honda Accord?');
  });

  it('is chosen when several are on file', async () => {
    const { call, customer } = await startKnownCustomerCall(server, {}, { vehicles: [ACCORD, PILOT] });

    await call.sendTurns('I need an oil change', 'the Pilot', 'the first one', 'yes');

    const pilot = customer.vehicles.find(({ model }) => model === 'Pilot');
    expect(await call.listAppointments()).toMatchObject([{ vehicleId: pilot.id }]);
  });

  it('can be described in parts', async () => {
    const { call } = await startKnownCustomerCall(server);

    const { progress } = await call.sendTurns('I need an oil change', 'no', 'a 2015 Toyota', 'Camry');

    expect(progress.vehicle).toBe('2015 Camry');
  });

  it('is left out when the caller cannot describe it', async () => {
    const { call } = await startKnownCustomerCall(server, {}, { vehicles: [] });

    await call.sendTurns('I need an oil change', 'I have no idea', 'the blue one', 'the first one', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ vehicleId: null }]);
  });
});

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
  it.each(["I'm not sure", 'maybe', 'no', 'hold on'])('is not heard in "%s"', async (utterance) => {
    const { call } = await startKnownCustomerCall(server);

    await call.sendTurns(FULL_REQUEST, utterance);

    expect(await call.listAppointments()).toEqual([]);
  });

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

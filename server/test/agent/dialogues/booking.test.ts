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

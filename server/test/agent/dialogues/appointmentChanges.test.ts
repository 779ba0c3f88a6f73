import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/testServer.ts';
import { AFTER_HOURS, createDialogueFixture, TUESDAY_9_AM } from '../../support/dialogues.ts';

const server = await startTestServer();
const THURSDAY_2_PM = '2027-01-14T14:00';

beforeEach(() => server.clock.setTime(AFTER_HOURS));

async function startCallWithAppointments(slots = [TUESDAY_9_AM], callOptions = {}) {
  const fixture = await createDialogueFixture(server, { slotCapacity: 1 });
  const customer = await fixture.addCustomer();
  for (const slot of slots) await fixture.addAppointment(customer, slot);
  return { ...fixture, call: await fixture.startCall(callOptions) };
}

describe('rescheduling', () => {
  it.each([
    [['I need to move my appointment', 'Thursday at two']],
    [['I want to reschedule my oil change to Thursday at two']],
    [['I need to change my Tuesday appointment to Thursday', 'two pm']],
    [['I need an oil change on Thursday at two', 'yes', 'yes']],
  ])('moves the appointment after %j', async (utterances) => {
    const { call } = await startCallWithAppointments();

    await call.sendTurns(...utterances, 'yes');

    expect(await call.listAppointments()).toMatchObject([{ slot: THURSDAY_2_PM, status: 'booked' }]);
  });

  it('offers the same time first on another day', async () => {
    const { call } = await startCallWithAppointments();

    const { text } = await call.sendTurns('I need to move my appointment', 'Wednesday');

    expect(text).toContain('I can fit you in on Wednesday at 9 AM. Does that work?');
  });

  it('asks for a day when the caller only rules one out', async () => {
    const { call } = await startCallWithAppointments();

    const { text } = await call.sendTurns("I can't make it Tuesday");

    expect(text).toContain('What day and time would suit you?');
  });

  it('keeps the day when the caller names only a part of the day', async () => {
    const { call } = await startCallWithAppointments();

    const { text } = await call.sendTurns('Can I move my appointment to the afternoon?');

    expect(text).toContain('I can fit you in on Tuesday at noon');
  });

  it('does not count the appointment against its own new time', async () => {
    const { call } = await startCallWithAppointments();

    await call.sendTurns('I need to move my appointment to 9:30', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ slot: '2027-01-12T09:30' }]);
  });

  it('keeps the old time when the new slot was taken after the offer', async () => {
    const { call, fillSlot } = await startCallWithAppointments();
    await call.sendTurns('I need to move my appointment', 'Thursday at two');
    await fillSlot(THURSDAY_2_PM);

    const { text } = await call.sendTurns('yes');

    expect(text).toContain('that time was just taken');
    expect(await call.listAppointments()).toMatchObject([{ slot: TUESDAY_9_AM }]);
  });

  it('moves an appointment that was booked moments ago', async () => {
    const { call } = await startCallWithAppointments([]);

    await call.sendTurns(
      'Oil change for the Accord on Tuesday at nine',
      'yes',
      'actually, make it eleven',
      'yes',
    );

    expect(await call.listAppointments()).toMatchObject([{ slot: '2027-01-12T11:00' }]);
  });

  it('works by keypad', async () => {
    const { call } = await startCallWithAppointments([TUESDAY_9_AM], { canTranscribe: false });

    await call.pressKeys('411');

    expect(await call.listAppointments()).toMatchObject([{ slot: '2027-01-09T08:00' }]);
  });
});

describe('cancelling', () => {
  it.each([
    ['yes', 'cancelled'],
    ['no', 'booked'],
    ["no, don't cancel it", 'booked'],
    ["I'm not sure", 'booked'],
  ])('answered with "%s" leaves the appointment %s', async (answer, status) => {
    const { call } = await startCallWithAppointments();

    await call.sendTurns('I need to cancel my appointment', answer);

    expect(await call.listAppointments()).toMatchObject([{ status }]);
  });

  it('asks which of several appointments', async () => {
    const { call } = await startCallWithAppointments([TUESDAY_9_AM, THURSDAY_2_PM]);

    await call.sendTurns('I need to cancel my appointment', 'the Thursday one', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ status: 'booked' }, { status: 'cancelled' }]);
  });

  it.each([
    [['Cancel both', 'yes', 'yes']],
    [['I need to cancel my appointment', 'both of them', 'yes', 'yes']],
    [['Quiero cancelar las dos citas', 'sí', 'sí']],
    [['Quiero cancelar mi cita', 'las dos', 'sí', 'sí']],
    [['Je voudrais annuler mon rendez-vous', 'les deux', 'oui', 'oui']],
  ])('cancels every appointment after %j', async (utterances) => {
    const { call } = await startCallWithAppointments([TUESDAY_9_AM, THURSDAY_2_PM]);

    await call.sendTurns(...utterances);

    expect(await call.listAppointments()).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
  });

  it('asks about the second of both appointments after a no to the first', async () => {
    const { call } = await startCallWithAppointments([TUESDAY_9_AM, THURSDAY_2_PM]);

    await call.sendTurns('Cancel both', 'no', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ status: 'booked' }, { status: 'cancelled' }]);
  });

  it('says which appointments remain', async () => {
    const { call } = await startCallWithAppointments([TUESDAY_9_AM, THURSDAY_2_PM]);

    const { text } = await call.sendTurns('Cancel my Tuesday appointment', 'yes');

    expect(text).toContain('I haven’t cancelled anything else. Your oil change appointment is on Thursday');
  });

  it('finds the appointment by its service', async () => {
    const fixture = await createDialogueFixture(server);
    const customer = await fixture.addCustomer();
    await fixture.addAppointment(customer, TUESDAY_9_AM);
    await fixture.addAppointment(customer, THURSDAY_2_PM, 'Brake inspection');
    const call = await fixture.startCall();

    await call.sendTurns('I need to cancel the brake appointment', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ status: 'booked' }, { status: 'cancelled' }]);
  });

  it('removes a booking of the same call from the summary', async () => {
    const { call } = await startCallWithAppointments([]);

    await call.sendTurns('Oil change for the Accord on Tuesday at nine', 'yes', 'cancel that', 'yes');

    expect(call.session.getOutcome().summary).toBe('Cancelled oil change on Tuesday, January 12 at 9 AM.');
  });

  it('becomes a move when the caller asks for one instead', async () => {
    const { call } = await startCallWithAppointments();

    await call.sendTurns(
      'I need to cancel my appointment',
      'no, can I move it instead',
      'Thursday at two',
      'yes',
    );

    expect(await call.listAppointments()).toMatchObject([{ slot: THURSDAY_2_PM, status: 'booked' }]);
  });

  it('takes a message when no appointment is on file', async () => {
    const { call } = await startCallWithAppointments([]);

    const { text } = await call.sendTurns('I need to cancel my appointment');

    expect(text).toContain(
      'I don’t see an upcoming appointment for this number. What message can I give the team?',
    );
  });

  it('drops only the draft when it is said at a read-back', async () => {
    const { call } = await startCallWithAppointments();

    await call.sendTurns('I need an alignment for the Accord on Thursday at two', 'cancel it', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ slot: TUESDAY_9_AM, status: 'booked' }]);
  });

  it('works by keypad', async () => {
    const { call } = await startCallWithAppointments([TUESDAY_9_AM], { canTranscribe: false });

    await call.pressKeys('51');

    expect(await call.listAppointments()).toMatchObject([{ status: 'cancelled' }]);
  });
});

it('adds further work to the notes of an existing appointment', async () => {
  const { call } = await startCallWithAppointments();

  await call.sendTurns('Can you also check the wipers?', 'yes');

  expect(await call.listAppointments()).toMatchObject([{ notes: 'Can you also check the wipers?' }]);
});

it('tells a caller when their appointment is', async () => {
  const { call } = await startCallWithAppointments();

  const { text } = await call.sendTurns('When is my appointment?');

  expect(text).toContain('Your oil change appointment is on Tuesday, January 12 at 9 AM.');
});

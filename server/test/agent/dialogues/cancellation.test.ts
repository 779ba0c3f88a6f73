import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/testServer.ts';
import {
  AFTER_HOURS,
  createDialogueFixture,
  startCallWithAppointments,
  THURSDAY_2_PM,
  TUESDAY_9_AM,
} from '../../support/dialogues.ts';

const server = await startTestServer();

beforeEach(() => server.clock.setTime(AFTER_HOURS));

describe('cancelling', () => {
  it.each([
    ['yes', 'cancelled'],
    ["yeah, I can't make it", 'cancelled'],
    ['sí, ya no la necesito', 'cancelled'],
    ["yeah, I don't want to do that", 'booked'],
    ['no', 'booked'],
    ["no, don't cancel it", 'booked'],
    ["I'm not sure", 'booked'],
  ])('answered with "%s" leaves the appointment %s', async (answer, status) => {
    const { call } = await startCallWithAppointments(server);

    await call.sendTurns('I need to cancel my appointment', answer);

    expect(await call.listAppointments()).toMatchObject([{ status }]);
  });

  it('asks which of several appointments', async () => {
    const { call } = await startCallWithAppointments(server, [TUESDAY_9_AM, THURSDAY_2_PM]);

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
    const { call } = await startCallWithAppointments(server, [TUESDAY_9_AM, THURSDAY_2_PM]);

    await call.sendTurns(...utterances);

    expect(await call.listAppointments()).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
  });

  it('asks about the second of both appointments after a no to the first', async () => {
    const { call } = await startCallWithAppointments(server, [TUESDAY_9_AM, THURSDAY_2_PM]);

    await call.sendTurns('Cancel both', 'no', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ status: 'booked' }, { status: 'cancelled' }]);
  });

  it('leaves the appointment that the caller wants to keep', async () => {
    const { call } = await startCallWithAppointments(server, [TUESDAY_9_AM, THURSDAY_2_PM]);

    await call.sendTurns('Cancel Thursday but keep Tuesday', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ status: 'booked' }, { status: 'cancelled' }]);
  });

  it('says which appointments remain', async () => {
    const { call } = await startCallWithAppointments(server, [TUESDAY_9_AM, THURSDAY_2_PM]);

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
    const { call } = await startCallWithAppointments(server, []);

    await call.sendTurns('Oil change for the Accord on Tuesday at nine', 'yes', 'cancel that', 'yes');

    expect(call.session.getOutcome().summary).toBe('Cancelled oil change on Tuesday, January 12 at 9 AM.');
  });

  it('becomes a move when the caller asks for one instead', async () => {
    const { call } = await startCallWithAppointments(server);

    await call.sendTurns(
      'I need to cancel my appointment',
      'no, can I move it instead',
      'Thursday at two',
      'yes',
    );

    expect(await call.listAppointments()).toMatchObject([{ slot: THURSDAY_2_PM, status: 'booked' }]);
  });

  it('takes a message when no appointment is on file', async () => {
    const { call } = await startCallWithAppointments(server, []);

    const { text } = await call.sendTurns('I need to cancel my appointment');

    expect(text).toContain(
      'I don’t see an upcoming appointment for this number. What message can I give the team?',
    );
  });

  it('drops only the draft when it is said at a read-back', async () => {
    const { call } = await startCallWithAppointments(server);

    await call.sendTurns('I need an alignment for the Accord on Thursday at two', 'cancel it', 'yes');

    expect(await call.listAppointments()).toMatchObject([{ slot: TUESDAY_9_AM, status: 'booked' }]);
  });

  it('works by keypad', async () => {
    const { call } = await startCallWithAppointments(server, [TUESDAY_9_AM], { canTranscribe: false });

    await call.pressKeys('51');

    expect(await call.listAppointments()).toMatchObject([{ status: 'cancelled' }]);
  });
});

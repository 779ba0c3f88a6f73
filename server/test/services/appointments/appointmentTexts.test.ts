import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { conversations } from '../../../src/db/schema/conversations.ts';
import { sendAppointmentReminders } from '../../../src/services/appointments/sendAppointmentReminders.ts';
import { createBookingFixture, toStart } from '../../support/appointments.ts';
import { startTestServer } from '../../support/testServer.ts';

const MONDAY = '2027-01-11';

const server = await startTestServer();

async function createBookedFixture(customerFields = {}) {
  const fixture = await createBookingFixture(server, {}, customerFields);
  const appointment = await fixture.createAppointment();
  await server.runJobs();

  return {
    ...fixture,
    appointment,
    changeAppointment: (changes) => fixture.patchAppointment(appointment, changes).expect(200),
    getStatus: async () => (await fixture.getAppointment(appointment)).status,
    /** The texts sent after the one for the booking. */
    async listLaterTexts() {
      await server.runJobs();
      return fixture
        .listSentTexts()
        .slice(1)
        .map((text) => text.body);
    },
  };
}

async function runRemindersAt(instant) {
  server.clock.setTime(instant);
  await sendAppointmentReminders(server.context);
  await server.runJobs();
}

describe('the booking text', () => {
  it.each([
    [
      null,
      'Your appointment at Lakeside Motors: oil change, Tuesday, January 12, 9:00 AM. Reply YES to confirm.',
    ],
    ['es-MX', 'Su cita en Lakeside Motors: cambio de aceite, martes, 12 de enero, 9:00'],
    ['fr', 'Votre rendez-vous chez Lakeside Motors : changement d’huile, mardi 12 janvier, 9 h 00.'],
    ['vi', 'Your appointment at Lakeside Motors'],
  ])('is written for the preferred language %s', async (preferredLanguage, expectedText) => {
    const { listSentTexts } = await createBookedFixture({ preferredLanguage });

    expect(listSentTexts()).toMatchObject([{ body: expect.stringContaining(expectedText) }]);
  });

  it('is skipped for an opted-out number, which can still book', async () => {
    const { receiveText, createAppointment, getLastMessage } = await createBookingFixture(server);
    await receiveText('STOP');

    await createAppointment();

    expect((await getLastMessage()).body).not.toContain('appointment');
  });
});

describe('a change', () => {
  it.each([
    [
      { start: toStart('14:30') },
      'has changed: oil change, Tuesday, January 12, 2:30 PM. Reply YES to confirm.',
    ],
    [{ status: 'cancelled' }, 'is cancelled: oil change, Tuesday, January 12, 9:00 AM. Text or call us'],
  ])('of %o is texted', async (changes, expectedText) => {
    const { changeAppointment, listLaterTexts } = await createBookedFixture();

    await changeAppointment(changes);

    expect(await listLaterTexts()).toEqual([expect.stringContaining(expectedText)]);
  });

  it.each([{ notes: 'Shuttle' }, { status: 'confirmed' }, { status: 'completed' }])(
    'of %o is not texted',
    async (changes) => {
      const { changeAppointment, listLaterTexts } = await createBookedFixture();

      await changeAppointment(changes);

      expect(await listLaterTexts()).toEqual([]);
    },
  );

  it('is not texted once the appointment has started', async () => {
    const { changeAppointment, listLaterTexts } = await createBookedFixture();
    server.clock.setTime(toStart('15:00'));

    await changeAppointment({ status: 'cancelled' });

    expect(await listLaterTexts()).toEqual([]);
  });
});

describe('the reminder', () => {
  it('goes out once, however many times the job runs', async () => {
    const { listLaterTexts } = await createBookedFixture();

    await Promise.all([runRemindersAt(toStart('08:00', MONDAY)), runRemindersAt(toStart('08:00', MONDAY))]);
    await runRemindersAt(toStart('19:50', MONDAY));

    expect(await listLaterTexts()).toEqual([expect.stringContaining('your appointment tomorrow')]);
  });

  it.each([
    ['two days before', toStart('12:00', '2027-01-10')],
    ['before 8 AM', toStart('07:59', MONDAY)],
    ['from 8 PM', toStart('20:00', MONDAY)],
    ['on the day itself', toStart('08:00')],
  ])('is not sent %s', async (_description, instant) => {
    const { listLaterTexts } = await createBookedFixture();

    await runRemindersAt(instant);

    expect(await listLaterTexts()).toEqual([]);
  });

  it.each([
    ['cancelled', { status: 'cancelled' }],
    ['moved to a later day', { start: toStart('09:00', '2027-01-14') }],
  ])('is not sent for an appointment that was %s', async (_description, changes) => {
    const { changeAppointment, listLaterTexts } = await createBookedFixture();
    await changeAppointment(changes);

    await runRemindersAt(toStart('08:00', MONDAY));

    expect(await listLaterTexts()).toEqual([expect.not.stringContaining('reminder')]);
  });

  it('does not repeat a booking text of the same day', async () => {
    server.clock.setTime(toStart('06:45', MONDAY));
    const { listLaterTexts } = await createBookedFixture();

    await runRemindersAt(toStart('08:00', MONDAY));

    expect(await listLaterTexts()).toEqual([]);
  });

  it('asks for no YES when the appointment is confirmed', async () => {
    const { changeAppointment, listLaterTexts } = await createBookedFixture();
    await changeAppointment({ status: 'confirmed' });

    await runRemindersAt(toStart('08:00', MONDAY));

    expect(await listLaterTexts()).toEqual([expect.not.stringContaining('YES')]);
  });
});

describe('a reply', () => {
  it.each(['YES', 'Sí', 'oui!'])('of "%s" to the booking text confirms the appointment', async (reply) => {
    const { receiveText, getStatus } = await createBookedFixture();

    await receiveText(reply);

    expect(await getStatus()).toBe('confirmed');
  });

  it('of YES to the reminder confirms the appointment', async () => {
    const { receiveText, getStatus } = await createBookedFixture();
    await runRemindersAt(toStart('08:00', MONDAY));

    await receiveText('YES');

    expect(await getStatus()).toBe('confirmed');
  });

  it("of YES to a staff member's later question is an ordinary message", async () => {
    const { sendReply, receiveText, getStatus } = await createBookedFixture();
    await sendReply({ body: 'Do you want new wipers too?' });
    await server.runJobs();

    await receiveText('YES');

    expect(await getStatus()).toBe('booked');
  });

  it('that only starts with yes is an ordinary message', async () => {
    const { receiveText, getStatus } = await createBookedFixture();

    await receiveText('Yes but can we do 10?');

    expect(await getStatus()).toBe('booked');
  });

  it('of YES to a cancellation text restores nothing', async () => {
    const { changeAppointment, receiveText, getStatus } = await createBookedFixture();
    await changeAppointment({ status: 'cancelled' });
    await server.runJobs();

    await receiveText('YES');

    expect(await getStatus()).toBe('cancelled');
  });

  it('of YES that confirms nothing leaves the customer waiting for an answer', async () => {
    const { changeAppointment, receiveText, getConversation } = await createBookedFixture();
    await changeAppointment({ status: 'cancelled' });

    await receiveText('YES');

    const { id } = await getConversation();
    const [conversation] = await server.db.select().from(conversations).where(eq(conversations.id, id));
    expect(conversation.awaitingReplySince).toEqual(server.clock.now());
  });

  it('of YES confirms nothing when the booking text was never delivered', async () => {
    const { listSentTexts, receiveText, getStatus } = await createBookedFixture();
    const [carrierMessageId] = listSentTexts()[0].carrierMessageIds;
    await server.gateways.sms.receiveReceipt({ carrierMessageId, failureReason: 'rejected' });

    await receiveText('YES');

    expect(await getStatus()).toBe('booked');
  });

  it('of YES confirms only the appointment of the latest text', async () => {
    const { createAppointment, receiveText, listAppointments } = await createBookedFixture();
    await createAppointment({ start: toStart('14:00') });
    await server.runJobs();

    await receiveText('YES');

    expect(await listAppointments()).toMatchObject([{ status: 'booked' }, { status: 'confirmed' }]);
  });
});

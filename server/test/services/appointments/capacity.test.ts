import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { APPOINTMENT_STATUSES } from '../../../src/schemas/appointments.ts';
import { createBookingFixture, toStart } from '../../support/appointments.ts';
import { CUSTOMER_EMAIL } from '../../support/messaging.ts';
import { startTestServer } from '../../support/testServer.ts';

const server = await startTestServer();

const startArbitrary = fc.constantFrom('09:00', '09:30', '10:00', '11:00').map((time) => toStart(time));
const actionArbitrary = fc.record({
  type: fc.constantFrom('book', 'move', 'changeService', 'changeStatus'),
  targetIndex: fc.nat(),
  start: startArbitrary,
  serviceName: fc.constantFrom('Tire rotation', 'Oil change', 'Diagnostic'),
  status: fc.constantFrom(...APPOINTMENT_STATUSES),
});

function sendAction(fixture, appointments, { type, targetIndex, start, serviceName, status }) {
  const serviceTypeId = fixture.getServiceTypeId(serviceName);
  if (type === 'book' || appointments.length === 0) return fixture.postAppointment({ start, serviceTypeId });

  const changes = { move: { start }, changeService: { serviceTypeId }, changeStatus: { status } }[type];
  return fixture.patchAppointment(appointments[targetIndex % appointments.length], changes);
}

/** The number in progress peaks at the start of some appointment. */
function getPeakConcurrency(appointments) {
  const activeAppointments = appointments.filter(
    ({ status }) => status === 'booked' || status === 'confirmed',
  );
  const countInProgress = (instant) =>
    activeAppointments.filter(({ start, end }) => start <= instant && instant < end).length;
  return Math.max(0, ...activeAppointments.map(({ start }) => countInProgress(start)));
}

it('gives exactly two bookings to twenty parallel staff and AI requests for a slot with capacity 2', async () => {
  // Without a phone number, no conversation lock serializes the bookings by accident.
  const fixture = await createBookingFixture(server, { slotCapacity: 2 }, { phones: [] });

  const errorCodes = await Promise.all(
    range(10).flatMap(() => [
      fixture.postAppointment().then((response) => response.body.error?.code),
      fixture.createAiAppointment().then(
        () => undefined,
        (error) => error.code,
      ),
    ]),
  );

  expect(await fixture.listAppointments()).toHaveLength(2);
  expect(errorCodes.filter((code) => code === 'slot_full')).toHaveLength(18);
});

it('never has more than slotCapacity appointments in progress', { timeout: 120_000 }, async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 2 }),
    fc.array(actionArbitrary, { minLength: 20, maxLength: 30 }),
    async (slotCapacity, actions) => {
      const fixture = await createBookingFixture(server, { slotCapacity }, { phones: [] });
      let appointments = [];
      for (const action of actions) {
        const response = await sendAction(fixture, appointments, action);
        appointments = await fixture.listAppointments();

        expect(response.body.error?.code).toBeOneOf([undefined, 'slot_full']);
        expect(getPeakConcurrency(appointments)).toBeLessThanOrEqual(slotCapacity);
      }
    },
  );

  await fc.assert(property, { seed: 20270112, numRuns: 8 });
});

it('completes concurrent bookings, edits and replies for one customer without a deadlock', async () => {
  const fixture = await createBookingFixture(server, { slotCapacity: 10 }, { emails: [CUSTOMER_EMAIL] });
  await Promise.all(range(3).map(() => fixture.receiveEmail()));
  const appointment = await fixture.createAppointment();

  const results = await Promise.allSettled(
    ['10:00', '11:00', '12:00'].flatMap((time) => [
      fixture.createAppointment(),
      fixture.postVehicle().expect(201),
      fixture.patchAppointment(appointment, { start: toStart(time) }).expect(200),
      fixture.api
        .patch(`/customers/${fixture.customer.id}`)
        .send({ phones: fixture.customer.phones })
        .expect(200),
      fixture.receiveText('YES'),
    ]),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

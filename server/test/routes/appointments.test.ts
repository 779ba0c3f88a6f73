import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { serviceTypes } from '../../src/db/schema/dealerships.ts';
import { createBookingFixture, toStart } from '../support/appointments.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function updateServiceType(id, changes) {
  return server.db.update(serviceTypes).set(changes).where(eq(serviceTypes.id, id));
}

describe('POST /appointments', () => {
  it("books for the service's duration", async () => {
    const { postVehicle, postAppointment } = await createBookingFixture(server);
    const { body: vehicle } = await postVehicle();

    const response = await postAppointment({ vehicleId: vehicle.id, notes: 'Needs the shuttle.' });

    expect(response.body).toMatchObject({
      start: toStart('09:00'),
      end: toStart('09:45'),
      status: 'booked',
      bookedBy: 'staff',
      notes: 'Needs the shuttle.',
      serviceName: 'Oil change',
      customer: { name: 'Marcus Bell' },
      vehicle: { model: 'Accord' },
    });
  });

  it('answers "Slot full" with the next open time at capacity', async () => {
    const { createAppointment, postAppointment } = await createBookingFixture(server, { slotCapacity: 1 });
    await createAppointment();

    const response = await postAppointment();

    expect(response.status).toBe(422);
    expect(response.body.error).toMatchObject({
      message: 'Slot full',
      details: { nextOpenStart: toStart('10:00') },
    });
  });

  it('finds the next open time past closing and a closed day', async () => {
    const { createAppointment, postAppointment } = await createBookingFixture(server, { slotCapacity: 1 });
    const lastSaturdaySlot = { start: toStart('13:00', '2027-01-09') };
    await createAppointment(lastSaturdaySlot);

    const response = await postAppointment(lastSaturdaySlot);

    expect(response.body.error.details.nextOpenStart).toBe(toStart('07:30', '2027-01-11'));
  });

  it.each([
    ['a past time', { start: toStart('09:30', '2027-01-08') }, 'slot_in_past'],
    ['a time before opening', { start: toStart('07:00') }, 'slot_outside_hours'],
    ['a service that would end after closing', { start: toStart('17:30') }, 'slot_outside_hours'],
    ['a time between two slots', { start: toStart('09:10') }, 'slot_outside_hours'],
    ['a closed weekday', { start: toStart('09:00', '2027-01-10') }, 'slot_outside_hours'],
    ['a time with no UTC offset', { start: '2027-01-12T09:00:00' }, 'invalid_input'],
    ['notes over 1,000 characters', { notes: 'x'.repeat(1001) }, 'invalid_input'],
  ])('rejects %s', async (_description, fields, expectedCode) => {
    const { postAppointment } = await createBookingFixture(server);

    const response = await postAppointment(fields);

    expect([response.status, response.body.error.code]).toEqual([422, expectedCode]);
  });

  it("rejects another customer's vehicle", async () => {
    const { api, postVehicle, postAppointment } = await createBookingFixture(server);
    const { body: vehicle } = await postVehicle();
    const { body: otherCustomer } = await api.post('/customers').send({ name: 'Grace Kim' });

    const response = await postAppointment({ customerId: otherCustomer.id, vehicleId: vehicle.id });

    expect(response.body.error.code).toBe('unknown_vehicle');
  });

  it("does not find another dealership's customer", async () => {
    const { postAppointment } = await createBookingFixture(server);
    const { customer: otherCustomer } = await createBookingFixture(server);

    const response = await postAppointment({ customerId: otherCustomer.id });

    expect(response.status).toBe(404);
  });

  it('rejects an archived service type', async () => {
    const { getServiceTypeId, postAppointment } = await createBookingFixture(server);
    await updateServiceType(getServiceTypeId('Oil change'), { isArchived: true });

    const response = await postAppointment();

    expect(response.body.error.code).toBe('service_type_archived');
  });

  it('publishes the appointment to connected staff', async () => {
    const { dealership, createAppointment } = await createBookingFixture(server);
    const socket = await subscribeToEvents(server, dealership.manager.accessToken);

    const appointment = await createAppointment();

    expect(await socket.waitForFrame('appointment.created')).toMatchObject({ appointment });
  });
});

describe('PATCH /appointments/:id', () => {
  it('leaves the moved appointment out of the overlap count', async () => {
    const { createAppointment, patchAppointment } = await createBookingFixture(server, { slotCapacity: 1 });
    const appointment = await createAppointment();

    const response = await patchAppointment(appointment, { start: toStart('09:30') });

    expect(response.body).toMatchObject({ start: toStart('09:30'), end: toStart('10:15') });
  });

  it('rejects a longer service that would run into a full slot', async () => {
    const fixture = await createBookingFixture(server, { slotCapacity: 1 });
    const appointment = await fixture.createAppointment();
    await fixture.createAppointment({ start: toStart('10:00') });

    const response = await fixture.patchAppointment(appointment, {
      serviceTypeId: fixture.getServiceTypeId('Diagnostic'),
    });

    expect(response.body.error.code).toBe('slot_full');
  });

  it("marks this morning's appointment completed, also when its start is sent again", async () => {
    const { createAppointment, patchAppointment } = await createBookingFixture(server);
    const appointment = await createAppointment();
    server.clock.setTime(toStart('15:00'));

    const response = await patchAppointment(appointment, { start: appointment.start, status: 'completed' });

    expect(response.body.status).toBe('completed');
  });

  it("keeps the end when only the notes change after the service's duration did", async () => {
    const { createAppointment, patchAppointment } = await createBookingFixture(server);
    const appointment = await createAppointment();
    await updateServiceType(appointment.serviceTypeId, { durationMin: 120 });

    const response = await patchAppointment(appointment, { notes: 'Waiting in the lounge' });

    expect(response.body.end).toBe(appointment.end);
  });

  it('moves an appointment whose service type was archived', async () => {
    const { createAppointment, patchAppointment } = await createBookingFixture(server);
    const appointment = await createAppointment();
    await updateServiceType(appointment.serviceTypeId, { isArchived: true });

    const response = await patchAppointment(appointment, { start: toStart('11:00') });

    expect(response.body.start).toBe(toStart('11:00'));
  });

  it.each(['cancelled', 'completed'])(
    'does not restore a %s appointment into a full slot',
    async (status) => {
      const { createAppointment, patchAppointment } = await createBookingFixture(server, { slotCapacity: 1 });
      const appointment = await createAppointment();
      await patchAppointment(appointment, { status });
      await createAppointment();

      const response = await patchAppointment(appointment, { status: 'booked' });

      expect(response.body.error.code).toBe('slot_full');
    },
  );

  it('does not restore a cancelled appointment whose time has passed', async () => {
    const { createAppointment, patchAppointment } = await createBookingFixture(server);
    const appointment = await createAppointment();
    await patchAppointment(appointment, { status: 'cancelled' });
    server.clock.setTime(toStart('15:00'));

    const response = await patchAppointment(appointment, { status: 'booked' });

    expect(response.body.error.code).toBe('slot_in_past');
  });
});

describe('DELETE /appointments/:id', () => {
  it('keeps the appointment as cancelled', async () => {
    const { api, createAppointment, getAppointment } = await createBookingFixture(server);
    const appointment = await createAppointment();

    await api.delete(`/appointments/${appointment.id}`).expect(204);

    expect(await getAppointment(appointment)).toMatchObject({ status: 'cancelled' });
  });
});

it('links an AI booking and its call both ways', async () => {
  const { storeCall, createAiAppointment, listMessages } = await createBookingFixture(server);

  const appointment = await createAiAppointment({ callId: await storeCall() });

  const [{ id: messageId, conversationId, call }] = await listMessages();
  expect(appointment.call).toEqual({ id: call.id, conversationId, messageId });
  expect(call.appointments).toMatchObject([{ id: appointment.id }]);
});

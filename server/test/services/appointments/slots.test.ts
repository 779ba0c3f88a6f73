import { describe, expect, it } from 'vitest';
import { createBookingFixture, toStart, TUESDAY } from '../../support/appointments.ts';
import { startTestServer } from '../../support/testServer.ts';

const server = await startTestServer();

function getCapacities(slots, times) {
  return times.map((time) => slots.find((slot) => slot.start === toStart(time)).remainingCapacity);
}

describe('slots', () => {
  it('start every 30 minutes from opening and end by closing', async () => {
    const businessHours = [{ weekday: 2, open: '08:15', close: '10:00' }];
    const { listSlots } = await createBookingFixture(server, { businessHours });

    const slots = await listSlots();

    expect(slots.map((slot) => slot.start)).toEqual([toStart('08:15'), toStart('08:45'), toStart('09:15')]);
  });

  it('leave out the times that have passed', async () => {
    const { listSlots } = await createBookingFixture(server);
    server.clock.setTime(toStart('16:31'));

    expect(await listSlots()).toMatchObject([{ start: toStart('17:00') }]);
  });

  it('do not exist on a holiday', async () => {
    const { listSlots } = await createBookingFixture(server, {
      holidays: [{ date: TUESDAY, name: 'Inventory' }],
    });

    expect(await listSlots()).toEqual([]);
  });

  it('lose capacity to an overlapping appointment, but not to an adjacent one', async () => {
    const { getServiceTypeId, createAppointment, listSlots } = await createBookingFixture(server);
    const serviceTypeId = getServiceTypeId('Alignment');
    await createAppointment({ serviceTypeId, start: toStart('09:00') });

    const slots = await listSlots({ serviceTypeId });

    expect(getCapacities(slots, ['08:00', '08:30', '09:00', '09:30', '10:00'])).toEqual([2, 1, 1, 1, 2]);
  });

  it('count every overlapping appointment, also those that do not overlap each other', async () => {
    const { getServiceTypeId, createAppointment, listSlots } = await createBookingFixture(server);
    await createAppointment({ start: toStart('09:00') });
    await createAppointment({ start: toStart('10:00') });

    const slots = await listSlots({ serviceTypeId: getServiceTypeId('Diagnostic') });

    expect(getCapacities(slots, ['09:00'])).toEqual([0]);
  });

  it('do not count the appointment being moved', async () => {
    const { createAppointment, listSlots } = await createBookingFixture(server);
    const appointment = await createAppointment();

    const slots = await listSlots({ excludedAppointmentId: appointment.id });

    expect(getCapacities(slots, ['09:00'])).toEqual([2]);
  });
});

describe('when the clocks change', () => {
  const createDailyHours = (open, close) => ({
    businessHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open, close })),
  });
  const OPENING_INSTANTS = [
    ['2027-03-13', '2027-03-13T14:00:00.000Z'],
    ['2027-03-14', '2027-03-14T13:00:00.000Z'],
    ['2027-03-15', '2027-03-15T13:00:00.000Z'],
    ['2027-11-06', '2027-11-06T13:00:00.000Z'],
    ['2027-11-07', '2027-11-07T14:00:00.000Z'],
    ['2027-11-08', '2027-11-08T14:00:00.000Z'],
  ];

  it.each(OPENING_INSTANTS)('%s has its 17 slots from 8:00 local time', async (date, expectedStart) => {
    const { listSlots } = await createBookingFixture(server, createDailyHours('08:00', '17:00'));

    const slots = await listSlots({ date });

    expect([slots[0].start, slots.length]).toEqual([expectedStart, 17]);
  });

  it.each(OPENING_INSTANTS)('the first slot of %s can be booked', async (_date, start) => {
    const { postAppointment } = await createBookingFixture(server, createDailyHours('08:00', '08:45'));

    expect((await postAppointment({ start })).status).toBe(201);
  });

  it.each([
    ['2027-03-14', 6],
    ['2027-11-07', 10],
  ])('hours of 0:00 to 4:00 on %s hold %i half-hour slots', async (date, expectedCount) => {
    const { getServiceTypeId, listSlots } = await createBookingFixture(
      server,
      createDailyHours('00:00', '04:00'),
    );

    const slots = await listSlots({ date, serviceTypeId: getServiceTypeId('Tire rotation') });

    expect(slots).toHaveLength(expectedCount);
  });
});

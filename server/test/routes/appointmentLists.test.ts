import { describe, expect, it } from 'vitest';
import { createBookingFixture, toStart, TUESDAY } from '../support/appointments.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('GET /appointments', () => {
  const eveningHours = {
    businessHours: [2, 3].map((weekday) => ({ weekday, open: '08:00', close: '22:00' })),
  };

  it("reads from and to as inclusive dates in the dealership's time zone", async () => {
    const { createAppointment, listAppointments } = await createBookingFixture(server, eveningHours);
    const eveningAppointment = await createAppointment({ start: toStart('21:00') });
    await createAppointment({ start: toStart('08:00', '2027-01-13') });

    expect(await listAppointments({ from: TUESDAY, to: TUESDAY })).toEqual([eveningAppointment]);
  });

  it('counts by local date, without cancelled appointments', async () => {
    const { api, createAppointment, patchAppointment } = await createBookingFixture(server, eveningHours);
    await createAppointment({ start: toStart('21:00') });
    await patchAppointment(await createAppointment(), { status: 'cancelled' });

    const response = await api.get('/appointments/days').query({ from: '2027-01-01', to: '2027-01-31' });

    expect(response.body.items).toEqual([{ date: TUESDAY, count: 1 }]);
  });

  it('filters to what the AI booked within a period', async () => {
    const { createAppointment, createAiAppointment, listAppointments } = await createBookingFixture(server);
    await createAiAppointment();
    server.clock.setTime(toStart('23:00', '2027-01-09'));
    const saturdayBooking = await createAiAppointment({ start: toStart('11:00') });
    await createAppointment();

    const items = await listAppointments({
      bookedBy: 'ai',
      createdFrom: '2027-01-09',
      createdTo: '2027-01-09',
    });

    expect(items).toEqual([saturdayBooking]);
  });

  it('leaves ended and cancelled appointments out of the upcoming ones', async () => {
    const { createAppointment, patchAppointment, listAppointments } = await createBookingFixture(server);
    await createAppointment();
    await patchAppointment(await createAppointment({ start: toStart('14:00') }), { status: 'cancelled' });
    const upcomingAppointment = await createAppointment({ start: toStart('15:00') });
    server.clock.setTime(toStart('12:00'));

    expect(await listAppointments({ upcoming: true })).toEqual([upcomingAppointment]);
  });

  it('pages through appointments with the same start', async () => {
    const { api, createAppointment, listAppointments } = await createBookingFixture(server);
    await Promise.all([createAppointment(), createAppointment()]);

    const { body: firstPage } = await api.get('/appointments').query({ limit: 1 });
    const remainingItems = await listAppointments({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...remainingItems]).toEqual(await listAppointments());
  });
});

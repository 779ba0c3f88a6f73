import { buildAppointment, createCustomerApi, CUSTOMER } from '../support/customerRecords';
import { flushPromises, startTestSession } from '../support/testSession';

async function startSessionWithAppointment() {
  const appointment = buildAppointment({ version: 2 });
  const { api, stores } = await startTestSession({ api: createCustomerApi([appointment]) });
  return { api, appointment, getState: stores.appointments.getState };
}

it('ignores an older version of an appointment', async () => {
  const { appointment, getState } = await startSessionWithAppointment();

  getState().upsertAppointments([{ ...appointment, version: 1, status: 'cancelled' }]);

  expect(getState().appointments).toEqual([appointment]);
});

it('drops an appointment that a reload no longer lists', async () => {
  const { api, getState } = await startSessionWithAppointment();
  api.setHandler('GET /appointments', () => ({ items: [], nextCursor: null }));

  await getState().loadAppointments({ customerId: CUSTOMER.id });

  expect(getState().appointments).toEqual([]);
});

it('keeps a booking whose event arrives during a reload', async () => {
  const { api, getState } = await startSessionWithAppointment();
  const newAppointment = buildAppointment();
  api.setHandler('GET /appointments', () => {
    api.emitEvent({ type: 'appointment.created', appointment: newAppointment });
    return { items: [], nextCursor: null };
  });

  await getState().loadAppointments({ customerId: CUSTOMER.id });

  expect(getState().appointments).toEqual([newAppointment]);
});

it('loads every page with the same filter', async () => {
  const { api, getState } = await startSessionWithAppointment();
  api.setHandler('GET /appointments', ({ query }) => ({
    items: [],
    nextCursor: query.cursor ? null : 'page-2',
  }));

  await getState().loadAppointments({ bookedBy: 'ai' });

  expect(api.getRequests('GET /appointments').at(-1)?.query).toEqual({ bookedBy: 'ai', cursor: 'page-2' });
});

it("shows a customer's new name", async () => {
  const { api, appointment, getState } = await startSessionWithAppointment();
  appointment.customer.name = 'Marc Bell';

  api.emitEvent({ type: 'customer.updated', customerId: CUSTOMER.id });
  await flushPromises();

  expect(getState().appointments).toMatchObject([{ customer: { name: 'Marc Bell' } }]);
});

it("removes a deleted customer's appointments", async () => {
  const { api, getState } = await startSessionWithAppointment();

  api.emitEvent({ type: 'customer.deleted', customerId: CUSTOMER.id });

  expect(getState().appointments).toEqual([]);
});

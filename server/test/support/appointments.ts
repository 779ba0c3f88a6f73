import { randomUUID } from 'node:crypto';
import { bookAppointment } from '../../src/services/appointments/bookAppointment.ts';
import { updateCallState } from '../../src/services/calls/callLifecycle.ts';
import { createIncomingCall } from '../../src/services/calls/incomingCalls.ts';
import { CUSTOMER_PHONE } from './conversations.ts';
import { createMessagingFixture } from './messaging.ts';
import type { TestServer } from './testServer.ts';

export const TUESDAY = '2027-01-12';

/** Converts a winter time in Chicago, by default on the Tuesday after `TEST_NOW`, to an ISO instant. */
export function toStart(time: string, date = TUESDAY) {
  return new Date(`${date}T${time}:00-06:00`).toISOString();
}

/** A new dealership with one customer. Bookings default to a 45-minute oil change on Tuesday at 9:00. */
export async function createBookingFixture(server: TestServer, dealershipFields = {}, customerFields = {}) {
  const messaging = await createMessagingFixture(server, dealershipFields);
  const { dealership } = messaging;
  const { api } = dealership.advisor;
  const { body: customer } = await api
    .post('/customers')
    .send({ name: 'Marcus Bell', phones: [CUSTOMER_PHONE], ...customerFields })
    .expect(201);
  const getServiceTypeId = (name) =>
    dealership.serviceTypes.find((serviceType) => serviceType.name === name).id;
  const booking = {
    customerId: customer.id,
    serviceTypeId: getServiceTypeId('Oil change'),
    start: toStart('09:00'),
  };
  const postAppointment = (fields = {}) => api.post('/appointments').send({ ...booking, ...fields });

  return {
    ...messaging,
    api,
    customer,
    getServiceTypeId,
    postAppointment,
    createAppointment: async (fields = {}) => (await postAppointment(fields).expect(201)).body,
    createAiAppointment: ({ start = booking.start, ...fields } = {}) =>
      bookAppointment(server.context, {
        ...booking,
        ...fields,
        start: new Date(start),
        dealershipId: dealership.id,
        bookedBy: 'ai',
      }),
    patchAppointment: ({ id }, changes) => api.patch(`/appointments/${id}`).send(changes),
    getAppointment: async ({ id }) => (await api.get(`/appointments/${id}`)).body,
    listAppointments: async (query = {}) =>
      (await api.get('/appointments').query(query).expect(200)).body.items,
    async listSlots(query = {}) {
      const slotQuery = { date: TUESDAY, serviceTypeId: booking.serviceTypeId, ...query };
      return (await api.get('/appointments/slots').query(slotQuery).expect(200)).body.items;
    },
    postVehicle: (fields = {}) =>
      api
        .post(`/customers/${customer.id}/vehicles`)
        .send({ year: 2022, make: 'Honda', model: 'Accord', ...fields }),
    importOrders: (orders) =>
      dealership.manager.api
        .post('/repair-orders/imports')
        .attach('file', Buffer.from(JSON.stringify(orders)), 'orders.json'),
    searchConversations: async (query) => (await api.get('/conversations').query({ query })).body.items,
    /** Stores the customer's live call with the AI, and returns its id. */
    async storeCall() {
      const callId = randomUUID();
      await createIncomingCall(server.context, callId, {
        dealership,
        callerNumber: CUSTOMER_PHONE,
        deskNumber: null,
      });
      await updateCallState(server.context, callId, {
        status: 'withAi',
        handledBy: 'ai',
        aiReason: 'overflow',
      });
      return callId;
    },
  };
}

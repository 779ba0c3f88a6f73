import { describe, expect, it } from 'vitest';
import { insertConversation } from '../../src/services/conversations/conversationRecords.ts';
import { createBookingFixture } from '../support/appointments.ts';
import { CUSTOMER_PHONE } from '../support/conversations.ts';
import { CUSTOMER_EMAIL } from '../support/messaging.ts';
import { startTestServer } from '../support/testServer.ts';

const VIN = '1HGCM82633A004352';

const server = await startTestServer();

describe('POST /customers', () => {
  it('normalizes contacts as people type them, and drops repeats', async () => {
    const { api } = await createBookingFixture(server);

    const response = await api.post('/customers').send({
      name: ' Grace Kim ',
      phones: ['(312) 555 0188', '312.555.0188'],
      emails: [' Grace@Example.com'],
    });

    expect(response.body).toMatchObject({
      name: 'Grace Kim',
      phones: ['+13125550188'],
      emails: ['grace@example.com'],
    });
  });

  it('names the phone number that is invalid', async () => {
    const { api } = await createBookingFixture(server);

    const response = await api.post('/customers').send({ phones: ['312 555 0188', '555-01'] });

    expect(Object.keys(response.body.error.details.fields)).toEqual(['phones.1']);
  });

  it('rejects a customer with no name and no contact', async () => {
    const { api } = await createBookingFixture(server);

    const response = await api.post('/customers').send({ name: ' ', phones: [] });

    expect(response.body.error.code).toBe('customer_empty');
  });
});

describe('PATCH /customers/:id', () => {
  it('keeps the fields that are not sent', async () => {
    const { api, customer } = await createBookingFixture(server);

    const response = await api.patch(`/customers/${customer.id}`).send({ preferredLanguage: 'fr-CA' });

    expect(response.body).toMatchObject({
      name: 'Marcus Bell',
      phones: [CUSTOMER_PHONE],
      preferredLanguage: 'fr-CA',
    });
  });

  it('is reflected by search at once', async () => {
    const { api, customer, receiveText, searchConversations } = await createBookingFixture(server);
    await receiveText('Hello');

    await api.patch(`/customers/${customer.id}`).send({ name: 'Tom Okafor' });

    expect(await searchConversations('okafor')).toHaveLength(1);
    expect(await searchConversations('marcus')).toHaveLength(0);
  });

  it.each([
    ['gives a withheld call the new number', '+13125550188', '+13125550188'],
    ['leaves a withheld call alone when the number has a thread', CUSTOMER_PHONE, null],
  ])('%s', async (_description, phone, expectedPhone) => {
    const { api, dealership, customer, receiveText } = await createBookingFixture(server, {}, { phones: [] });
    await receiveText('Hello');
    const withheldCall = await server.db.transaction((tx) =>
      insertConversation(tx, {
        dealershipId: dealership.id,
        customerId: customer.id,
        channel: 'call',
        lastActivityAt: server.clock.now(),
      }),
    );

    await api
      .patch(`/customers/${customer.id}`)
      .send({ phones: [phone] })
      .expect(200);

    expect((await api.get(`/conversations/${withheldCall.id}`)).body.phone).toBe(expectedPhone);
  });
});

describe('GET /customers', () => {
  async function createPickerFixture() {
    const fixture = await createBookingFixture(server);
    await fixture.api.post('/customers').send({ name: 'Lucía Herrera', phones: ['+13125550142'] });

    async function searchNames(query) {
      const response = await fixture.api.get('/customers').query({ query }).expect(200);
      return response.body.items.map(({ name }) => name);
    }
    return { ...fixture, searchNames };
  }

  it.each(['lucia', 'herera', '555-0142'])('finds a customer with no conversation by "%s"', async (query) => {
    const { searchNames } = await createPickerFixture();

    expect(await searchNames(query)).toEqual(['Lucía Herrera']);
  });

  it('finds the nameless customer that a text created', async () => {
    const { receiveText, searchNames } = await createPickerFixture();

    await receiveText('Hello', { from: '+13125550188' });

    expect(await searchNames('0188')).toEqual([null]);
  });

  it('lists recently active customers first without a query', async () => {
    const { receiveText, searchNames } = await createPickerFixture();

    await receiveText('Hello');

    expect(await searchNames('')).toEqual(['Marcus Bell', 'Lucía Herrera']);
  });
});

describe('GET /customers/:id/conversations', () => {
  it('lists every channel, newest first', async () => {
    const fixture = await createBookingFixture(server, {}, { emails: [CUSTOMER_EMAIL] });
    await fixture.receiveText('Hello');
    server.clock.advanceTime(1000);
    await fixture.receiveEmail();

    const response = await fixture.api.get(`/customers/${fixture.customer.id}/conversations`);

    expect(response.body.items).toMatchObject([{ channel: 'email' }, { channel: 'sms' }]);
  });
});

describe('a shared phone number', () => {
  it('matches the customer with an open repair order over the one edited last', async () => {
    const { api, customer, postVehicle, importOrders, receiveText, getConversation } =
      await createBookingFixture(server);
    await postVehicle({ vin: VIN });
    await importOrders([{ roNumber: 'R10442', vin: VIN, openedAt: '2027-01-08', status: 'open', lines: [] }]);
    server.clock.setTime('2099-01-01T00:00:00Z');
    await api
      .post('/customers')
      .send({ name: 'Dana Bell', phones: [CUSTOMER_PHONE] })
      .expect(201);

    await receiveText('Is it ready?');

    expect((await getConversation()).customerId).toBe(customer.id);
  });
});

describe('vehicles', () => {
  it('accept a lowercase VIN with spaces', async () => {
    const { postVehicle } = await createBookingFixture(server);

    const response = await postVehicle({ vin: ' 1hg cm826 33a-004352' });

    expect(response.body.vin).toBe(VIN);
  });

  it.each([
    [{ vin: '1HGCM82633AO04352' }, 'letter O'],
    [{ vin: 'IHGCM82633A004352' }, 'letter I'],
    [{ vin: '1HGCM82633A00435' }, '17 characters'],
    [{ mileage: -1 }, '0 to 2,000,000'],
    [{ mileage: 2_000_001 }, '0 to 2,000,000'],
    [{ year: 22 }, 'four-digit'],
    [{ make: '', model: ' ' }, 'a make, a model or a VIN'],
  ])('reject %o and name the cause', async (fields, expectedCause) => {
    const { postVehicle } = await createBookingFixture(server);

    const response = await postVehicle(fields).expect(422);

    expect(response.body.error.message).toContain(expectedCause);
  });

  it('reject a VIN that the customer already has', async () => {
    const { postVehicle } = await createBookingFixture(server);
    await postVehicle({ vin: VIN });

    const response = await postVehicle({ vin: VIN });

    expect(response.body.error.code).toBe('duplicate_vin');
  });

  it('are found by an edited VIN at once', async () => {
    const { api, receiveText, postVehicle, searchConversations } = await createBookingFixture(server);
    await receiveText('Hello');
    const { body: vehicle } = await postVehicle();

    await api.patch(`/vehicles/${vehicle.id}`).send({ vin: VIN });

    expect(await searchConversations('4352')).toHaveLength(1);
  });

  it('take over the orders that were imported for their VIN', async () => {
    const { api, customer, importOrders, postVehicle } = await createBookingFixture(server);
    await importOrders([
      { roNumber: 'R10442', vin: VIN, openedAt: '2024-05-02', status: 'closed', lines: [] },
    ]);

    await postVehicle({ vin: VIN });

    const response = await api.get(`/customers/${customer.id}/repair-orders`);
    expect(response.body.items).toMatchObject([{ roNumber: 'R10442' }]);
  });

  it('leave their appointments in place when deleted', async () => {
    const { api, postVehicle, createAppointment, getAppointment } = await createBookingFixture(server);
    const { body: vehicle } = await postVehicle();
    const appointment = await createAppointment({ vehicleId: vehicle.id });

    await api.delete(`/vehicles/${vehicle.id}`).expect(204);

    expect(await getAppointment(appointment)).toMatchObject({ status: 'booked', vehicle: null });
  });
});

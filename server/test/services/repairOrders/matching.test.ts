import { describe, expect, it } from 'vitest';
import { storeCustomerText } from '../../support/conversations.ts';
import { startTestServer } from '../../support/testServer.ts';
import { createImportTarget, readFixture, VIN } from './importFiles.ts';

const server = await startTestServer();

const NO_CUSTOMER = { Customer: '', Phone: '' };
const NEW_OWNER = {
  'RO Number': 'R2',
  'Open Date': '2026-03-01',
  Customer: 'Dana Whitfield',
  Phone: '312-555-0144',
};

describe('matching', () => {
  it.each([
    ['phone', { phones: ['3125550117'] }],
    ['email', { emails: ['marcus@example.com'] }],
  ])('finds the customer by %s', async (_description, contacts) => {
    const target = await createImportTarget(server);
    const customerId = await target.createCustomer({ name: 'Marc Bell', ...contacts });

    await target.importRows({ Email: 'Marcus@Example.com' });

    expect(await target.listOrders()).toMatchObject([{ customerId }]);
  });

  it('finds a customer with a new phone number by VIN and name', async () => {
    const target = await createImportTarget(server);
    await target.createCustomer({ name: 'Marcus Bell', phones: ['3125550199'] }, { vin: VIN });

    await target.importRows({ Customer: 'BELL,MARCUS J' });

    expect(await target.listCustomers()).toMatchObject([{ phones: ['+13125550199', '+13125550117'] }]);
  });

  it('chooses by name between customers who share a number', async () => {
    const target = await createImportTarget(server);
    const customerId = await target.createCustomer({ name: 'Marcus Bell', phones: ['3125550117'] });
    await target.createCustomer({ name: 'Dana Bell', phones: ['3125550117'] });

    await target.importRows({});

    expect(await target.listOrders()).toMatchObject([{ customerId }]);
  });

  it('names a nameless customer, whose conversation search then finds', async () => {
    const { dealership, importRows } = await createImportTarget(server);
    const { conversationId } = await storeCustomerText(server, dealership);

    await importRows({});

    const { body } = await dealership.advisor.api.get('/conversations?query=marcus');
    expect(body.items).toMatchObject([{ id: conversationId, customer: { name: 'Marcus Bell' } }]);
  });

  it('names a nameless customer, whom the customer search then finds', async () => {
    const { dealership, createCustomer, importRows } = await createImportTarget(server);
    const customerId = await createCustomer({ phones: ['312-555-0117'] });

    await importRows({});

    const { body } = await dealership.advisor.api.get('/customers?query=marcus');
    expect(body.items).toMatchObject([{ id: customerId }]);
  });

  it("makes an unchanged customer's conversation searchable by a new order number", async () => {
    const { dealership, importRows } = await createImportTarget(server);
    const { conversationId } = await storeCustomerText(server, dealership);
    await importRows({});

    await importRows({ 'RO Number': 'R77104' });

    const { body } = await dealership.advisor.api.get('/conversations?query=R77104');
    expect(body.items).toMatchObject([{ id: conversationId }]);
  });

  it('does not merge customers through a placeholder email', async () => {
    const target = await createImportTarget(server);

    await target.importFile(readFixture('repair-orders-report.txt'));

    expect(await target.listCustomers()).toMatchObject([
      { name: 'Lucía Herrera', emails: [] },
      { name: 'Marcus Bell', emails: [] },
    ]);
  });

  it('does not merge customers through a number that the whole file shares', async () => {
    const target = await createImportTarget(server);
    const names = ['Ana', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay', 'Gus'];

    await target.importRows(...names.map((name) => ({ 'RO Number': name, Customer: name, VIN: '' })));

    expect(await target.listCustomers()).toHaveLength(names.length);
  });

  it('completes a vehicle that has no VIN', async () => {
    const target = await createImportTarget(server);
    await target.createCustomer({ phones: ['3125550117'] }, { make: 'Honda', model: 'Accord' });

    await target.importRows({ Mileage: '138,410' });

    expect(await target.listVehicles()).toMatchObject([{ vin: VIN, year: 2003, mileage: 138410 }]);
  });

  it('gives the vehicle a mileage that its order gets at closing', async () => {
    const target = await createImportTarget(server);
    await target.importRows({ Status: 'Open' });

    await target.importRows({ Status: 'Closed', Mileage: '138,410' });

    expect(await target.listVehicles()).toMatchObject([{ mileage: 138410 }]);
  });

  it('rejects an order that nothing could match', async () => {
    const target = await createImportTarget(server);

    expect(await target.importRows({ ...NO_CUSTOMER, VIN: '' })).toMatchObject({
      createdCount: 0,
      errors: [{ row: 2 }],
    });
  });
});

describe('an order that names no customer', () => {
  it('attaches to the vehicle with its VIN', async () => {
    const target = await createImportTarget(server);
    const customerId = await target.createCustomer({ name: 'Marcus Bell' }, { vin: VIN });

    await target.importRows(NO_CUSTOMER);

    expect(await target.listOrders()).toMatchObject([{ customerId }]);
  });

  it('attaches when staff add that vehicle', async () => {
    const target = await createImportTarget(server);
    await target.importRows(NO_CUSTOMER);

    const customerId = await target.createCustomer({ name: 'Marcus Bell' }, { vin: VIN });

    expect(await target.listOrders()).toMatchObject([{ customerId }]);
  });

  it('attaches when a later import adds that vehicle', async () => {
    const target = await createImportTarget(server);
    await target.importRows(NO_CUSTOMER);

    await target.importRows({ 'RO Number': 'R2' });

    const [{ id: customerId }] = await target.listCustomers();
    expect(await target.listOrders()).toMatchObject([{ customerId }, { customerId }]);
  });

  it("does not attach to another dealership's vehicle", async () => {
    const [target, otherTarget] = [await createImportTarget(server), await createImportTarget(server)];
    await otherTarget.importRows({});

    await target.importRows(NO_CUSTOMER);

    expect(await target.listOrders()).toMatchObject([{ customerId: null }]);
  });
});

describe('a resold car', () => {
  it.each([
    ['another name and phone', NEW_OWNER],
    ['only another name', { ...NEW_OWNER, Phone: '' }],
    ['only another phone', { ...NEW_OWNER, Customer: '' }],
  ])('gets a new owner from an order with %s', async (_description, row) => {
    const target = await createImportTarget(server);
    await target.importRows({});

    await target.importRows(row);

    const [oldOrder, newOrder] = await target.listOrders();
    expect(newOrder.customerId).not.toBe(oldOrder.customerId);
  });

  it.each([
    ['2026-06-01', 'Dana Whitfield'],
    ['2023-01-15', 'Marcus Bell'],
  ])('gives an order of %s that names no customer to %s', async (openDate, ownerName) => {
    const target = await createImportTarget(server);
    await target.importRows(NEW_OWNER);
    await target.importRows({});

    await target.importRows({ ...NO_CUSTOMER, 'RO Number': 'R3', 'Open Date': openDate });

    const owner = (await target.listCustomers()).find(({ name }) => name === ownerName);
    expect((await target.listOrders()).at(-1).customerId).toBe(owner.id);
  });
});

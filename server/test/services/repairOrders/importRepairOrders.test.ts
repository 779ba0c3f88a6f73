import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { messages } from '../../../src/db/schema/messages.ts';
import { findLastImport } from '../../../src/services/repairOrders/importHistory.ts';
import { findRepairStatuses } from '../../../src/services/repairOrders/repairStatus.ts';
import { storeCustomerText } from '../../support/conversations.ts';
import { startTestServer } from '../../support/testServer.ts';
import { createCsv, createImportTarget, readFixture, VIN } from './importFiles.ts';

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

describe('importing again', () => {
  it('changes nothing', async () => {
    const target = await createImportTarget(server);
    const listRecords = () =>
      Promise.all([target.listOrders(), target.listCustomers(), target.listVehicles()]);
    await target.importFile(readFixture('repair-orders-by-line.csv'));
    const records = await listRecords();

    const report = await target.importFile(readFixture('repair-orders-by-line.csv'));

    expect(report).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 2 });
    expect(await listRecords()).toEqual(records);
  });

  it('updates an order that has changed', async () => {
    const target = await createImportTarget(server);
    await target.importRows({ Status: 'Open' });

    await target.importRows({ Amount: '80.00' });

    expect(await target.listOrders()).toMatchObject([{ status: 'closed', totalCents: 8000 }]);
  });

  it('never reopens a closed order', async () => {
    const target = await createImportTarget(server);
    await target.importRows({});

    await target.importRows({ Status: 'Open', Amount: '10.00' });

    expect(await target.listOrders()).toMatchObject([{ status: 'closed', totalCents: 6995 }]);
  });

  it('recognizes an order number that lost its leading zero', async () => {
    const target = await createImportTarget(server);
    await target.importRows({ 'RO Number': '010517' });

    await target.importRows({ 'RO Number': '10517' });

    expect(await target.listOrders()).toMatchObject([{ roNumber: '010517' }]);
  });

  it("keeps staff's edits to the customer", async () => {
    const target = await createImportTarget(server);
    await target.importRows({ Status: 'Open' });
    const [{ id }] = await target.listCustomers();
    const edits = { name: 'Marc Bellamy', phones: ['+13125550199'] };
    await target.dealership.advisor.api.patch(`/customers/${id}`).send(edits).expect(200);

    await target.importRows({});

    expect(await target.listCustomers()).toMatchObject([edits]);
  });

  it('does not restore a deleted customer', async () => {
    const target = await createImportTarget(server);
    await target.importRows({});
    const [{ id }] = await target.listCustomers();
    await target.dealership.manager.api.delete(`/customers/${id}`).expect(204);

    await target.importRows({});

    expect(await target.listCustomers()).toMatchObject([{ name: null, phones: [] }]);
    expect(await target.listOrders()).toEqual([]);
  });

  it('gives one customer when two imports run at once', async () => {
    const target = await createImportTarget(server);

    await Promise.all([target.importRows({}), target.importRows({})]);

    expect(await target.listCustomers()).toHaveLength(1);
  });
});

describe('an import', () => {
  it('texts nobody', async () => {
    const { dealership, importRows } = await createImportTarget(server);

    await importRows({ Status: 'Ready' });
    await server.runJobs();

    expect(await server.db.$count(messages, eq(messages.dealershipId, dealership.id))).toBe(0);
  });

  it('stores nothing in a dry run', async () => {
    const target = await createImportTarget(server);

    const report = await target.importFile(createCsv({}), { isDryRun: true });

    expect(report.createdCount).toBe(1);
    expect(await target.listOrders()).toEqual([]);
    expect(await findLastImport(server.db, target.dealership.id)).toBeUndefined();
  });

  it('is recorded with its counts', async () => {
    const { dealership, importRows } = await createImportTarget(server);

    await importRows({}, { 'RO Number': '' });

    expect(await findLastImport(server.db, dealership.id)).toMatchObject({
      fileName: 'orders.csv',
      orderCount: 1,
      rejectedCount: 1,
    });
  });

  it('is recorded as refused when a Canadian dealership has no date order', async () => {
    const { dealership, importRows } = await createImportTarget(server, { dealershipNumber: '+15142550100' });

    await expect(importRows({ 'Open Date': '5/2/2024' })).rejects.toThrow();

    expect((await findLastImport(server.db, dealership.id)).failureMessage).toContain(
      'month first or day first',
    );
  });
});

describe('the repair status for a caller', () => {
  async function importAndFindStatuses(row: object, ageMinutes = 0) {
    const target = await createImportTarget(server);
    await target.importRows(row);
    const [{ id }] = await target.listCustomers();
    return findRepairStatuses(
      server.db,
      target.dealership.id,
      id,
      new Date(server.clock.now().getTime() + ageMinutes * 60_000),
    );
  }

  it('is in progress with the promised time', async () => {
    const statuses = await importAndFindStatuses({ Status: 'Open', Promised: '2027-01-08 15:00' });

    expect(statuses).toMatchObject([{ state: 'inProgress', promisedAt: new Date('2027-01-08T21:00:00Z') }]);
  });

  it('omits a promised time that has passed', async () => {
    expect(await importAndFindStatuses({ Status: 'Open', Promised: '2027-01-08 09:00' })).toMatchObject([
      { promisedAt: null },
    ]);
  });

  it.each([
    ['READY FOR PICKUP', 'ready'],
    ['Not ready', 'inProgress'],
    ['Ready for technician', 'inProgress'],
  ])('reads the source status "%s" as %s', async (status, state) => {
    expect(await importAndFindStatuses({ Status: status })).toMatchObject([{ state }]);
  });

  it('is unknown for a closed order', async () => {
    expect(await importAndFindStatuses({ Status: 'Invoiced' })).toEqual([]);
  });

  it('is unknown for a ready order that was closed long ago', async () => {
    expect(await importAndFindStatuses({ Status: 'Ready', 'Close Date': '2024-05-02' })).toEqual([]);
  });

  it('is unknown after 4 hours', async () => {
    expect(await importAndFindStatuses({ Status: 'Open' }, 241)).toEqual([]);
  });

  it('stays known while imports keep listing the order', async () => {
    const target = await createImportTarget(server);
    await target.importRows({ Status: 'Open' });
    server.clock.setTime('2027-01-09T16:00:00Z');

    await target.importRows({ Status: 'Open' });

    const [{ id }] = await target.listCustomers();
    expect(await findRepairStatuses(server.db, target.dealership.id, id, server.clock.now())).toHaveLength(1);
  });
});

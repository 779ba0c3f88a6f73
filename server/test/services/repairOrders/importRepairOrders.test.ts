import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { messages } from '../../../src/db/schema/messages.ts';
import { findLastImport } from '../../../src/services/repairOrders/importHistory.ts';
import { startTestServer } from '../../support/testServer.ts';
import { createCsv, createImportTarget, readFixture } from './importFiles.ts';

const server = await startTestServer();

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

import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { customerSearch } from '../../../src/db/schema/search.ts';
import { startTestServer } from '../../support/testServer.ts';
import { waitForBlockedQueries } from '../../support/waitForBlockedQueries.ts';
import { createCsv, createImportTarget, VIN } from './importFiles.ts';

const server = await startTestServer();

/** Returns orders that each have a customer of their own. */
function createUnrelatedRows(orderCount: number) {
  return range(orderCount).map((index) => ({
    'RO Number': `R${index}`,
    Phone: `312400${1000 + index}`,
    VIN: '',
  }));
}

function createHistory(orderCount: number) {
  return createCsv(...createUnrelatedRows(orderCount));
}

async function disconnectAdvisoryLockHolder() {
  await server.db.execute(sql`
    select pg_terminate_backend(pid) from pg_locks join pg_stat_activity using (pid)
    where datname = current_database() and locktype = 'advisory'`);
}

it('reports its progress after each batch', async () => {
  const { importFile } = await createImportTarget(server);
  const onProgress = vi.fn();

  await importFile(createHistory(2001), { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [2000, 2001],
    [2001, 2001],
  ]);
});

it('gives one customer all of their orders when those span two batches', async () => {
  const { importRows, listCustomers } = await createImportTarget(server);

  await importRows(...range(2001).map((index) => ({ 'RO Number': `R${index}` })));

  expect(await listCustomers()).toHaveLength(1);
});

describe('a batch that is stored on two connections', () => {
  const unrelatedRows = createUnrelatedRows(1000);
  const lucia = { Customer: 'Lucía Ortega', Phone: '', VIN: '' };

  it.each([
    ['a phone', { Phone: '312-555-0142' }],
    ['an email', { Email: 'lucia@example.com' }],
    ['a VIN', { VIN }],
  ])('gives one customer its first and last orders when they share %s', async (_description, cells) => {
    const { importRows, listOrders } = await createImportTarget(server);

    await importRows({ ...lucia, ...cells, 'RO Number': 'A1' }, ...unrelatedRows, {
      ...lucia,
      ...cells,
      'RO Number': 'A2',
      Customer: 'ORTEGA,LUCIA',
    });

    const [firstOrder, lastOrder] = await listOrders();
    expect(lastOrder.customerId).toBe(firstOrder.customerId);
  });

  it('matches an order that shares a contact with each half by its name', async () => {
    const { importRows, listOrders } = await createImportTarget(server);

    await importRows(
      { ...lucia, 'RO Number': 'A1', Email: 'lucia@example.com' },
      ...unrelatedRows,
      { ...lucia, 'RO Number': 'A2', Customer: 'Diego Ortega', Phone: '312-555-0142' },
      { ...lucia, 'RO Number': 'A3', Phone: '312-555-0142', Email: 'lucia@example.com' },
    );

    const [firstOrder, , lastOrder] = await listOrders();
    expect(lastOrder.customerId).toBe(firstOrder.customerId);
  });

  it('keeps what each half adds to the same stored customer', async () => {
    const { dealership, createCustomer, importRows } = await createImportTarget(server);
    const customerId = await createCustomer({ phones: ['312-555-0142', '312-555-0143'] });

    await importRows(
      { ...lucia, 'RO Number': 'A1', Phone: '312-555-0142', Email: 'home@example.com' },
      ...unrelatedRows,
      { ...lucia, 'RO Number': 'A2', Phone: '312-555-0143', Email: 'work@example.com' },
    );

    const { body } = await dealership.advisor.api.get(`/customers/${customerId}`);
    expect(body.emails.toSorted()).toEqual(['home@example.com', 'work@example.com']);
  });

  it("names a nameless customer by their own order and not by that of their car's buyer", async () => {
    const { dealership, createCustomer, importRows } = await createImportTarget(server);
    const sellerId = await createCustomer({ phones: ['312-555-0117'] }, { vin: VIN });
    // These need one lookup in all, so a second connection would reach the seller before the first.
    const buyerRows = range(999).map((index) => ({ ...lucia, 'RO Number': `B${index}`, VIN }));

    await importRows({ 'RO Number': 'A1', VIN: '' }, ...unrelatedRows, ...buyerRows);

    const { body } = await dealership.advisor.api.get(`/customers/${sellerId}`);
    expect(body.name).toBe('Marcus Bell');
  });

  it('does not restore the order of a customer who is deleted after the import loses its lock', async () => {
    const { dealership, createCustomer, importRows, listOrders } = await createImportTarget(server);
    const deletedRow = { 'RO Number': 'A1', VIN: '', Make: '', Model: '' };
    await importRows(deletedRow);
    const [{ customerId }] = await listOrders();
    // An open order makes this customer the first that the import locks.
    const blockingId = await createCustomer({ phones: ['312-555-0142'] });
    const blockingRow = { ...lucia, Phone: '312-555-0142', Status: 'Open' };
    await importRows({ ...blockingRow, 'RO Number': 'A2' });

    const { importResult } = await server.db.transaction(async (tx) => {
      await tx.execute(sql`select from customers where id = ${blockingId} for update`);
      const importResult = Promise.allSettled([
        importRows(
          { ...deletedRow, Amount: '80.00' },
          { ...blockingRow, 'RO Number': 'A3' },
          ...unrelatedRows,
        ),
      ]);
      await waitForBlockedQueries(server, 1);
      await disconnectAdvisoryLockHolder();
      await dealership.manager.api.delete(`/customers/${customerId}`).expect(204);
      return { importResult };
    });
    await importResult;

    expect((await listOrders()).map(({ roNumber }) => roNumber)).not.toContain('A1');
  });

  it('is stored once when more imports run than the pool has connections', async () => {
    const { importRows, listCustomers } = await createImportTarget(server);

    await Promise.all(
      range(server.db.$client.options.max + 1).map(() => importRows(...unrelatedRows, { 'RO Number': 'A1' })),
    );

    expect(await listCustomers()).toHaveLength(1001);
  });

  it('is completed by the next import when one half fails', async () => {
    const { importRows, listCustomers } = await createImportTarget(server);
    const rows = [...unrelatedRows, { 'RO Number': 'FAIL1' }];
    await server.db.execute(
      sql`alter table repair_orders add constraint injected_failure check (ro_number <> 'FAIL1')`,
    );
    await expect(importRows(...rows)).rejects.toThrow('Failed query');
    await server.db.execute(sql`alter table repair_orders drop constraint injected_failure`);

    await importRows(...rows);

    expect(await listCustomers()).toHaveLength(1001);
  });
});

it('makes a few new customers searchable at once', async () => {
  const { dealership, importFile } = await createImportTarget(server);

  await importFile(createHistory(10));

  const { body } = await dealership.advisor.api.get('/customers?query=4001009');
  expect(body.items).toMatchObject([{ phones: ['+13124001009'] }]);
});

it('makes many new customers searchable in a job', async () => {
  const { dealership, importFile } = await createImportTarget(server);
  await importFile(createHistory(300));

  await server.runJobs();

  const { body } = await dealership.advisor.api.get('/customers?query=4001299');
  expect(body.items).toMatchObject([{ phones: ['+13124001299'] }]);
});

it('stores no search terms for a customer who is deleted before that job runs', async () => {
  const { dealership, importFile, listCustomers } = await createImportTarget(server);
  await importFile(createHistory(300));
  const [{ id }] = await listCustomers();
  await dealership.manager.api.delete(`/customers/${id}`).expect(204);

  await server.runJobs();

  const rows = await server.db.select().from(customerSearch).where(eq(customerSearch.customerId, id));
  expect(rows).toMatchObject([{ terms: '' }]);
});

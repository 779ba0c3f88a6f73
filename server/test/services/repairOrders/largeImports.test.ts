import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { customerSearch } from '../../../src/db/schema/search.ts';
import { startTestServer } from '../../support/testServer.ts';
import { createCsv, createImportTarget } from './importFiles.ts';

const server = await startTestServer();

/** Returns a file in which each order has a customer of its own. */
function createHistory(orderCount: number) {
  return createCsv(
    ...range(orderCount).map((index) => ({
      'RO Number': `R${index}`,
      Phone: `312400${1000 + index}`,
      VIN: '',
    })),
  );
}

it('reports its progress after each batch', async () => {
  const { importFile } = await createImportTarget(server);
  const onProgress = vi.fn();

  await importFile(createHistory(1001), { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [1000, 1001],
    [1001, 1001],
  ]);
});

it('gives one customer all of their orders when those span two batches', async () => {
  const { importRows, listCustomers } = await createImportTarget(server);

  await importRows(...range(1001).map((index) => ({ 'RO Number': `R${index}` })));

  expect(await listCustomers()).toHaveLength(1);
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

import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createCsv, createImportTarget, VIN } from '../services/repairOrders/importFiles.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function postImport(staffMember, content: Buffer | string) {
  return staffMember.api.post('/repair-orders/imports').attach('file', Buffer.from(content), 'orders.csv');
}

describe('GET /customers/:id/repair-orders', () => {
  it('lists the orders with their lines, newest first', async () => {
    const target = await createImportTarget(server);
    await target.importRows({}, { 'RO Number': 'R2', 'Open Date': '2025-01-10' });
    const [customer] = await target.listCustomers();

    const response = await target.dealership.advisor.api.get(`/customers/${customer.id}/repair-orders`);

    expect(response.body.items).toMatchObject([
      { roNumber: 'R2' },
      { roNumber: 'R1', openedAt: '2024-05-02', totalCents: 6995, lines: [{ description: 'Oil change' }] },
    ]);
  });

  it("does not find another dealership's customer", async () => {
    const customerId = await (await createImportTarget(server)).createCustomer({ name: 'Marcus Bell' });
    const { manager } = await createTestDealership(server);

    expect((await manager.api.get(`/customers/${customerId}/repair-orders`)).status).toBe(404);
  });
});

describe('POST /repair-orders/imports', () => {
  it('returns the counts and the rejected rows', async () => {
    const { manager } = await createTestDealership(server);

    const response = await postImport(manager, createCsv({}, { 'RO Number': '' }));

    expect(response.body).toMatchObject({
      createdCount: 1,
      rejectedCount: 1,
      errors: [{ row: 3, message: 'roNumber is missing.' }],
    });
  });

  it('takes the import options as form fields', async () => {
    const { manager } = await createTestDealership(server);

    const response = await postImport(manager, `Folio,Fecha,VIN\nR1,2024-05-02,${VIN}`)
      .field('column', ['roNumber=Folio', 'openedAt=Fecha'])
      .field('defaultStatus', 'closed');

    expect(response.body.createdCount).toBe(1);
  });

  it('refuses an advisor', async () => {
    const { advisor } = await createTestDealership(server);

    expect((await postImport(advisor, createCsv({}))).status).toBe(403);
  });

  it('refuses a file that it cannot read', async () => {
    const { manager } = await createTestDealership(server);

    const response = await postImport(manager, '%PDF-1.7');

    expect(response.status).toBe(422);
    expect(response.body.error.code).toBe('invalid_import_file');
  });

  it('refuses an oversized file before receiving it', async () => {
    const { manager } = await createTestDealership(server);
    const headers = { authorization: `Bearer ${manager.accessToken}`, 'content-length': 51 * 2 ** 20 };
    const upload = request(`${server.url}/repair-orders/imports`, { method: 'POST', headers });

    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(413);
  });
});

import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { appendCallTurns, saveAiOutcome } from '../../../src/services/calls/aiCallRecords.ts';
import { endCall } from '../../../src/services/calls/callLifecycle.ts';
import { startChat } from '../../../src/services/webChat/receiveChatMessage.ts';
import { createBookingFixture } from '../../support/appointments.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { startTestServer } from '../../support/testServer.ts';

const EMAIL = 'mbell77@example.com';
const VIN = '1HGCM82633A004352';
const ORDER = {
  roNumber: 'R10442',
  vin: VIN,
  customerName: 'Marcus Bell',
  phone: CUSTOMER_PHONE,
  openedAt: '2024-05-02',
  status: 'closed',
  lines: [],
};
const IDENTIFIER_PATTERN = /marcus|\bbell\b|mbell77|312\W{0,2}555\W?0117|1HGCM826|R10442/i;

const server = await startTestServer();

/** A scan of the whole database must not find the same identifiers in another test's dealership. */
async function clearDatabase() {
  await server.runJobs();
  await server.db.execute(sql`truncate dealerships cascade`);
}

async function createCustomerFixture() {
  const fixture = await createBookingFixture(server, {}, { emails: [EMAIL] });
  const customerPath = `/customers/${fixture.customer.id}`;
  return {
    ...fixture,
    customerPath,
    deleteCustomer: () => fixture.dealership.manager.api.delete(customerPath),
  };
}

/** Leaves the customer's identifiers in every kind of record. */
async function storeCustomerHistory(fixture) {
  const { body: vehicle } = await fixture.postVehicle({ vin: VIN });
  await fixture.importOrders([ORDER]);
  await fixture.receiveText('This is Marcus ', {
    segment: { reference: 7, sequenceNumber: 1, segmentCount: 2 },
  });
  await fixture.receiveText(`about ${VIN}`, {
    segment: { reference: 7, sequenceNumber: 2, segmentCount: 2 },
  });
  await fixture.sendReply({ body: 'Mr. Bell approved R10442', isNote: true });
  await fixture.receiveEmail({
    from: `Marcus Bell <${EMAIL}>`,
    messageId: '<mbell77.1@example.com>',
    subject: 'Invoice R10442',
    text: `Call (312) 555-0117.\n\nOn Thu, Jan 7, 2027 at 9:00 AM Service <service@lakeside.example> wrote:\n> Hi Marcus`,
    attachments: [{ filename: 'marcus-bell.pdf', content: '%PDF-1.4', contentType: 'application/pdf' }],
  });
  await startChat(
    server.context,
    { dealershipId: fixture.dealership.id, tokenHash: 'token-hash', ipAddress: '127.0.0.1' },
    {
      name: 'Marcus',
      phone: CUSTOMER_PHONE,
      message: { clientMessageId: 'chat-1', body: `Write to ${EMAIL}` },
    },
  );

  const callId = await fixture.storeCall();
  await appendCallTurns(server.context, callId, [
    {
      speaker: 'customer',
      text: 'Marcus Bell, 312 555 0117',
      language: 'en',
    },
  ]);
  await fixture.createAiAppointment({ callId, vehicleId: vehicle.id, notes: 'Marcus waits' });
  await saveAiOutcome(server.context, callId, {
    customerId: fixture.customer.id,
    summary: 'Marcus booked an oil change.',
    language: 'en',
  });
  await endCall(server.context, callId, 'completed');
  await server.runJobs();
}

/** `deleted_repair_orders` is exempt: it keeps bare order numbers, linked to nobody, for imports to skip. */
async function findTablesWithIdentifiers() {
  const { rows: tables } = await server.db.execute(
    sql`select schemaname, tablename from pg_tables
      where schemaname in ('public', 'graphile_worker') and tablename <> 'deleted_repair_orders'`,
  );
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await server.db.execute(
      sql`select * from ${sql.identifier(schemaname)}.${sql.identifier(tablename)}`,
    );
    if (IDENTIFIER_PATTERN.test(JSON.stringify(rows))) tableNames.push(tablename);
  }
  return tableNames;
}

it('masks the name with which a nameless customer signs their email', async () => {
  const fixture = await createBookingFixture(server);
  await fixture.receiveEmail({ from: 'Priya Nair <pn@example.com>', text: 'Thanks, Priya' });
  const { customerId } = await fixture.getConversation();

  await fixture.dealership.manager.api.delete(`/customers/${customerId}`);

  expect((await fixture.getLastMessage()).body).toBe('Thanks, [removed]');
});

it('leaves no identifier in any table', async () => {
  await clearDatabase();
  const fixture = await createCustomerFixture();
  await storeCustomerHistory(fixture);
  expect(await findTablesWithIdentifiers()).toEqual(
    expect.arrayContaining([
      'calls',
      'concatenated_texts',
      'email_message_ids',
      'media',
      'repair_orders',
      'transcript_turns',
    ]),
  );

  await fixture.deleteCustomer().expect(204);

  expect(await findTablesWithIdentifiers()).toEqual([]);
});

it('removes the files of attachments', async () => {
  const fixture = await createCustomerFixture();
  await storeCustomerHistory(fixture);

  await fixture.deleteCustomer();

  expect(await readdir(path.join(server.context.config.mediaDirectory, fixture.dealership.id))).toEqual([]);
});

it('keeps the conversation, masked and with no address to reply to', async () => {
  const { receiveText, deleteCustomer, getConversation } = await createCustomerFixture();
  await receiveText('This is Marcus, the brakes squeak');

  await deleteCustomer();

  expect(await getConversation()).toMatchObject({
    customer: { isDeleted: true },
    replyKind: null,
    lastMessage: { snippet: 'This is [removed], the brakes squeak' },
  });
});

it('no longer finds the customer by route or in the customer search', async () => {
  const { api, customerPath, deleteCustomer } = await createCustomerFixture();

  await deleteCustomer();

  expect((await api.get(customerPath)).status).toBe(404);
  expect((await api.get('/customers')).body.items).toEqual([]);
});

it('does not send a reply that was still queued', async () => {
  const { receiveText, sendReply, deleteCustomer, listSentTexts } = await createCustomerFixture();
  await receiveText('Hello');
  await sendReply();

  await deleteCustomer();
  await server.runJobs();

  expect(listSentTexts()).toEqual([]);
});

it('keeps an opt-out', async () => {
  const { receiveText, deleteCustomer, listConversations } = await createCustomerFixture();
  await receiveText('STOP');

  await deleteCustomer();
  await receiveText('Hello again');

  expect(await listConversations()).toContainEqual(
    expect.objectContaining({ phone: CUSTOMER_PHONE, isOptedOut: true }),
  );
});

it('is not undone by importing the same orders again', async () => {
  await clearDatabase();
  const { importOrders, deleteCustomer } = await createCustomerFixture();
  await importOrders([ORDER]);
  await deleteCustomer();

  const response = await importOrders([ORDER]);

  expect(response.body.skippedCount).toBe(1);
  expect(await findTablesWithIdentifiers()).toEqual([]);
});

it("masks the customer in someone else's conversation that quotes their number", async () => {
  const { receiveText, deleteCustomer, getLastMessage } = await createCustomerFixture();
  await receiveText('Marcus will pick it up, call 312-555-0117', { from: '+13125550188' });

  await deleteCustomer();

  expect((await getLastMessage()).body).toBe('[removed] will pick it up, call [removed]');
});

it('keeps the number and surname of a customer who shares them', async () => {
  const { api, receiveText, deleteCustomer, getConversation } = await createCustomerFixture();
  await receiveText('Marcus here, the Bell family is on 312-555-0117');
  const { body: spouse } = await api.post('/customers').send({ name: 'Dana Bell', phones: [CUSTOMER_PHONE] });
  await api.post('/conversations').send({ customerId: spouse.id });

  await deleteCustomer();

  expect(await getConversation()).toMatchObject({
    phone: CUSTOMER_PHONE,
    lastMessage: { snippet: '[removed] here, the Bell family is on 312-555-0117' },
  });
});

it('is refused while the customer is on a call', async () => {
  const { storeCall, deleteCustomer } = await createCustomerFixture();
  await storeCall();

  const response = await deleteCustomer();

  expect(response.body.error.code).toBe('customer_on_call');
});

it('masks a name from the chat form that differs from the record', async () => {
  const fixture = await createCustomerFixture();
  await startChat(
    server.context,
    { dealershipId: fixture.dealership.id, tokenHash: 'token-hash', ipAddress: '127.0.0.1' },
    {
      name: 'Sonny Okafor',
      phone: CUSTOMER_PHONE,
      message: { clientMessageId: 'chat-1', body: 'Ask for Sonny' },
    },
  );

  await fixture.deleteCustomer();

  const { rows } = await server.db.execute(
    sql`select body from messages where dealership_id = ${fixture.dealership.id}`,
  );
  expect(rows).toEqual([{ body: 'Ask for [removed]\n— [removed]' }]);
});

import { expect, it } from 'vitest';
import { lockConversation } from '../../../src/services/conversations/conversationRecords.ts';
import { createBookingFixture } from '../../support/appointments.ts';
import { CUSTOMER_PHONE } from '../../support/conversations.ts';
import { startTestServer } from '../../support/testServer.ts';
import { waitForBlockedQueries } from '../../support/waitForBlockedQueries.ts';

const server = await startTestServer();

it("gives a new customer to a text that arrives during its sender's deletion", async () => {
  const { dealership, customer, receiveText, getConversation } = await createBookingFixture(server);
  await receiveText('Hello');
  const conversation = await getConversation();
  server.clock.advanceTime(1000);
  const requests = [];

  await server.db.transaction(async (tx) => {
    await lockConversation(tx, dealership.id, conversation.id);
    requests.push(dealership.manager.api.delete(`/customers/${customer.id}`).then());
    await waitForBlockedQueries(server, 1);
    requests.push(receiveText('Hello again'));
    await waitForBlockedQueries(server, 2);
  });
  await Promise.all(requests);

  expect(await getConversation()).toMatchObject({ phone: CUSTOMER_PHONE, customer: { isDeleted: false } });
});

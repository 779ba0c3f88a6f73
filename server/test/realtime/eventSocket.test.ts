import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { ServerFrameSchema } from '../../src/schemas/events.ts';
import { appendEvent, deleteEventsBefore } from '../../src/services/events/eventLog.ts';
import { storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { openEventSocket, subscribeToEvents } from '../support/eventSocket.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createSubscribedDealership() {
  const dealership = await createTestDealership(server);
  return { dealership, socket: await subscribeToEvents(server, dealership.advisor.accessToken) };
}

it('sends frames that hold exactly the fields of the published schema', async () => {
  const { dealership, socket } = await createSubscribedDealership();

  await storeCustomerText(server, dealership);
  await socket.waitForFrame('conversation.updated');

  expect(socket.frames).toEqual(socket.frames.map((frame) => ServerFrameSchema.parse(frame)));
});

it("sends none of another dealership's events", async () => {
  const { dealership, socket } = await createSubscribedDealership();

  await storeCustomerText(server, await createTestDealership(server), { body: 'Theirs' });
  await storeCustomerText(server, dealership, { body: 'Ours' });

  expect((await socket.waitForFrame('message.created')).message.body).toBe('Ours');
});

it('replays the events that a client missed while disconnected', async () => {
  const { dealership, socket } = await createSubscribedDealership();
  socket.close();
  await storeCustomerText(server, dealership, { body: 'Missed' });

  const resumedSocket = await subscribeToEvents(
    server,
    dealership.advisor.accessToken,
    socket.readyFrame.lastEventId,
  );

  expect((await resumedSocket.waitForFrame('message.created')).message.body).toBe('Missed');
});

it('asks for a refetch when the missed events have expired', async () => {
  const { dealership, socket } = await createSubscribedDealership();
  await storeCustomerText(server, dealership);
  await deleteEventsBefore(server.db, new Date('2100-01-01'));

  const { readyFrame } = await subscribeToEvents(
    server,
    dealership.advisor.accessToken,
    socket.readyFrame.lastEventId,
  );

  expect(readyFrame.isResumed).toBe(false);
});

it('delivers every event once and in order when transactions commit out of order', async () => {
  const { dealership, socket } = await createSubscribedDealership();
  const eventCount = 60;

  await Promise.all(
    range(eventCount).map((index) =>
      server.db.transaction(async (tx) => {
        await appendEvent(tx, dealership.id, 'savedReplies.updated', dealership.id);
        await tx.execute(sql`select pg_sleep(${(index % 4) / 100})`);
      }),
    ),
  );
  await vi.waitUntil(() => socket.frames.length > eventCount, 15_000);

  const firstEventId = socket.readyFrame.lastEventId + 1;
  expect(socket.frames.slice(1).map((frame) => frame.id)).toEqual(
    range(firstEventId, firstEventId + eventCount),
  );
});

it('keeps delivering after its LISTEN connection drops', async () => {
  const { dealership, socket } = await createSubscribedDealership();
  await server.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
  );

  await storeCustomerText(server, dealership, { body: 'After the drop' });

  expect((await socket.waitForFrame('message.created')).message.body).toBe('After the drop');
});

it('closes with 4401 and sends nothing for an invalid token', async () => {
  const socket = openEventSocket(server, 'invalid');

  expect(await socket.closeCode).toBe(4401);
  expect(socket.frames).toEqual([]);
});

it('closes with 4401 when the session is signed out', async () => {
  const { dealership, socket } = await createSubscribedDealership();

  await server.api.post('/auth/logout').send({ refreshToken: dealership.advisor.refreshToken });

  expect(await socket.closeCode).toBe(4401);
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/utils/durations.ts';
import { storeCustomerText } from '../support/conversations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { receiveEmailedLink } from '../support/systemEmails.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function sendInvite(manager, email = `${randomUUID()}@lakeside.example`) {
  const { body: invite } = await manager.api.post('/invites').send({ email, role: 'advisor' }).expect(201);
  return { ...invite, ...(await receiveEmailedLink(server, email)) };
}

function acceptInvite(token, password = 'a long password') {
  return server.api.post('/auth/invite/accept').send({ token, name: 'Jordan Lee', password });
}

describe('invites', () => {
  it('create an account with the invited role and the given name', async () => {
    const { id: dealershipId, manager } = await createTestDealership(server);
    const { token, email } = await sendInvite(manager);

    const response = await acceptInvite(token);

    expect(response.body.user).toMatchObject({ dealershipId, email, role: 'advisor', name: 'Jordan Lee' });
  });

  it.each([
    ['accepted', ({ token }) => acceptInvite(token).expect(200)],
    ['revoked', ({ id }, manager) => manager.api.delete(`/invites/${id}`).expect(204)],
    ['resent', ({ id }, manager) => manager.api.post(`/invites/${id}/resend`).expect(200)],
    ['pending for 7 days', () => server.clock.advanceTime(7 * DAY_MS)],
  ])('stop working once %s', async (_description, invalidateInvite) => {
    const { manager } = await createTestDealership(server);
    const invite = await sendInvite(manager);

    await invalidateInvite(invite, manager);

    expect((await acceptInvite(invite.token)).body.error.code).toBe('invite_expired');
  });

  it('stop working once their sender is removed', async () => {
    const { manager, advisor } = await createTestDealership(server);
    const { token } = await sendInvite(manager);
    await manager.api.patch(`/staff/${advisor.id}`).send({ role: 'manager' });

    await advisor.api.delete(`/staff/${manager.id}`);

    expect((await acceptInvite(token)).body.error.code).toBe('invite_expired');
  });

  it('survive a password that is too short', async () => {
    const { token } = await sendInvite((await createTestDealership(server)).manager);
    await acceptInvite(token, 'short').expect(422);

    expect((await acceptInvite(token)).status).toBe(200);
  });

  it('are refused for a current staff member', async () => {
    const { manager, advisor } = await createTestDealership(server);

    const response = await manager.api.post('/invites').send({ email: advisor.email, role: 'manager' });

    expect(response.body.error.code).toBe('already_on_staff');
  });

  it('can bring a removed staff member back', async () => {
    const { manager, advisor } = await createTestDealership(server);
    await manager.api.delete(`/staff/${advisor.id}`);

    const { token } = await sendInvite(manager, advisor.email);

    expect((await acceptInvite(token)).status).toBe(200);
  });
});

describe('GET /staff', () => {
  it("holds no colleague's mobile number", async () => {
    const { manager, advisor } = await createTestDealership(server);
    await advisor.api.patch('/me').send({ mobile: '(312) 555-0163' }).expect(200);

    const response = await manager.api.get('/staff').expect(200);

    expect(response.text).not.toContain('5550163');
  });
});

describe('PATCH /staff/:id', () => {
  it("applies a role on that member's next request", async () => {
    const { manager, advisor } = await createTestDealership(server);

    await manager.api.patch(`/staff/${advisor.id}`).send({ role: 'manager' });

    expect((await advisor.api.get('/invites')).status).toBe(200);
  });

  it('keeps one manager when two demote each other at once', async () => {
    const { manager, advisor } = await createTestDealership(server);
    await manager.api.patch(`/staff/${advisor.id}`).send({ role: 'manager' });

    await Promise.all([
      manager.api.patch(`/staff/${advisor.id}`).send({ role: 'advisor' }),
      advisor.api.patch(`/staff/${manager.id}`).send({ role: 'advisor' }),
    ]);

    const { items } = (await manager.api.get('/staff')).body;
    expect(items.filter((member) => member.role === 'manager')).toHaveLength(1);
  });
});

describe('DELETE /staff/:id', () => {
  it("ends the member's tokens and sockets at once", async () => {
    const { manager, advisor } = await createTestDealership(server);
    const socket = await subscribeToEvents(server, advisor.accessToken);

    await manager.api.delete(`/staff/${advisor.id}`);

    expect(await socket.closeCode).toBe(4401);
    expect((await advisor.api.get('/me')).status).toBe(401);
    expect((await server.api.post('/auth/refresh').send({ refreshToken: advisor.refreshToken })).status).toBe(
      401,
    );
  });

  it("unassigns the member's conversations", async () => {
    const dealership = await createTestDealership(server);
    const { manager, advisor } = dealership;
    const path = `/conversations/${(await storeCustomerText(server, dealership)).conversationId}`;
    await advisor.api.patch(path).send({ assigneeId: advisor.id }).expect(200);

    await manager.api.delete(`/staff/${advisor.id}`);

    expect((await manager.api.get(path)).body.assigneeId).toBeNull();
  });

  it('refuses to remove the last manager', async () => {
    const { manager } = await createTestDealership(server);

    const response = await manager.api.delete(`/staff/${manager.id}`);

    expect(response.body.error.code).toBe('last_manager');
  });
});

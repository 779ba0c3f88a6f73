import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { DEV_PASSWORD } from '../../dev/logins.ts';
import { sessions } from '../../src/db/schema/sessions.ts';
import { DAY_MS, MINUTE_MS } from '../../src/utils/durations.ts';
import { createTestDealership } from '../support/dealerships.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

afterEach(() => vi.useRealTimers());

function postLogin(email, password = DEV_PASSWORD) {
  return server.api.post('/auth/login').send({ email, password });
}

function postRefresh(refreshToken) {
  return server.api.post('/auth/refresh').send({ refreshToken });
}

function getProfile(accessToken) {
  return server.api.get('/me').auth(accessToken, { type: 'bearer' });
}

async function signInAsNewManager() {
  const { manager } = await createTestDealership(server);
  const response = await postLogin(manager.email);
  return response.body;
}

async function failSignIn(email, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await postLogin(email, 'wrong password');
}

describe('POST /auth/login', () => {
  it('returns an access token that identifies the user', async () => {
    const { accessToken, user } = await signInAsNewManager();

    const response = await getProfile(accessToken);

    expect(response.body).toEqual(user);
  });

  it('ignores case and surrounding spaces in the email', async () => {
    const { manager } = await createTestDealership(server);

    const response = await postLogin(` ${manager.email.toUpperCase()} `);

    expect(response.body.user.id).toBe(manager.id);
  });

  it('answers an unknown email exactly like a wrong password', async () => {
    const { manager } = await createTestDealership(server);

    const wrongPassword = await postLogin(manager.email, 'wrong password');
    const unknownEmail = await postLogin('nobody@lakeside.example');

    expect([wrongPassword.status, unknownEmail.status]).toEqual([401, 401]);
    expect(unknownEmail.body.error).toEqual({ ...wrongPassword.body.error, requestId: expect.any(String) });
  });

  it('refuses the right password for 60 s after 5 failures', async () => {
    const { manager } = await createTestDealership(server);
    vi.useFakeTimers({ toFake: ['Date'] });
    await failSignIn(manager.email, 5);

    const response = await postLogin(manager.email);

    expect(response.status).toBe(429);
    expect(response.body.error.details.retryAfterSec).toBe(60);
  });

  it('accepts the right password once the cooldown has passed', async () => {
    const { manager } = await createTestDealership(server);
    await failSignIn(manager.email, 5);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + MINUTE_MS + 1 });

    const response = await postLogin(manager.email);

    expect(response.status).toBe(200);
  });

  it('resets the failure count on success', async () => {
    const { manager } = await createTestDealership(server);
    await failSignIn(manager.email, 4);
    await postLogin(manager.email);
    await failSignIn(manager.email, 4);

    const response = await postLogin(manager.email);

    expect(response.status).toBe(200);
  });

  it('verifies only 5 of 12 parallel attempts', async () => {
    const { manager } = await createTestDealership(server);

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => postLogin(manager.email, 'wrong password')),
    );

    expect(responses.filter((response) => response.status === 401)).toHaveLength(5);
  });

  it('stores no refresh token in plain text', async () => {
    const { refreshToken, user } = await signInAsNewManager();

    const rows = await server.db.select().from(sessions).where(eq(sessions.userId, user.id));

    expect(JSON.stringify(rows)).not.toContain(refreshToken.split('.')[1]);
  });
});

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const { accessToken } = await signInAsNewManager();
    server.clock.advanceTime(15 * MINUTE_MS);

    const response = await getProfile(accessToken);

    expect(response.status).toBe(401);
  });

  it('is refused with an altered signature', async () => {
    const { accessToken } = await signInAsNewManager();

    const response = await getProfile(`${accessToken.slice(0, -8)}AAAAAAAA`);

    expect(response.status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('issues a working access token after the first has expired', async () => {
    const { refreshToken } = await signInAsNewManager();
    server.clock.advanceTime(DAY_MS);

    const { body } = await postRefresh(refreshToken);

    expect((await getProfile(body.accessToken)).status).toBe(200);
  });

  it('rotates the refresh token', async () => {
    const { refreshToken } = await signInAsNewManager();

    const response = await postRefresh(refreshToken).expect(200);

    expect(response.body.refreshToken).not.toBe(refreshToken);
  });

  it('returns the same token when a refresh is retried after a lost response', async () => {
    const { refreshToken } = await signInAsNewManager();
    const lostResponse = await postRefresh(refreshToken);

    const retryResponse = await postRefresh(refreshToken).expect(200);

    expect(retryResponse.body.refreshToken).toBe(lostResponse.body.refreshToken);
  });

  it('revokes the session when a token is reused after its successor was used', async () => {
    const first = await signInAsNewManager();
    const second = (await postRefresh(first.refreshToken)).body;
    const third = (await postRefresh(second.refreshToken)).body;

    await postRefresh(first.refreshToken).expect(401);

    expect((await postRefresh(third.refreshToken)).status).toBe(401);
  });

  it('refuses a token that has been idle for 60 days', async () => {
    const { refreshToken } = await signInAsNewManager();
    server.clock.advanceTime(60 * DAY_MS);

    expect((await postRefresh(refreshToken)).status).toBe(401);
  });

  it.each(['', 'garbage', 'not-a-uuid.secret'])('refuses the malformed token %j', async (refreshToken) => {
    expect((await postRefresh(refreshToken)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it("ends the device's access at once", async () => {
    const { accessToken, refreshToken } = await signInAsNewManager();

    await server.api.post('/auth/logout').send({ refreshToken }).expect(204);

    expect((await getProfile(accessToken)).status).toBe(401);
  });

  it("keeps the user's other device signed in", async () => {
    const firstDevice = await signInAsNewManager();
    const secondDevice = (await postLogin(firstDevice.user.email)).body;

    await server.api.post('/auth/logout').send({ refreshToken: firstDevice.refreshToken });

    expect((await getProfile(secondDevice.accessToken)).status).toBe(200);
  });
});

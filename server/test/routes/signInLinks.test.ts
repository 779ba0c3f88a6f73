import { describe, expect, it } from 'vitest';
import { DEV_PASSWORD } from '../../dev/logins.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/durations.ts';
import { createTestDealership, signInStaffMember } from '../support/dealerships.ts';
import { deliverEmails, receiveEmailedLink } from '../support/systemEmails.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const NEW_PASSWORD = 'a brand new password';

async function requestLink() {
  const { manager, advisor } = await createTestDealership(server);
  await server.api.post('/auth/link').send({ email: advisor.email }).expect(204);
  return { manager, advisor, ...(await receiveEmailedLink(server, advisor.email)) };
}

function redeemLink(token) {
  return server.api.post('/auth/link/redeem').send({ token });
}

describe('email link', () => {
  it('signs its recipient in', async () => {
    const { advisor, token } = await requestLink();

    expect((await redeemLink(token)).body.user.id).toBe(advisor.id);
  });

  it('answers 204 to an unknown address and sends nothing', async () => {
    await server.api.post('/auth/link').send({ email: 'nobody@lakeside.example' }).expect(204);

    expect(await deliverEmails(server, 'nobody@lakeside.example')).toEqual([]);
  });

  it('works only once', async () => {
    const { token } = await requestLink();
    await redeemLink(token).expect(200);

    expect((await redeemLink(token)).body.error.code).toBe('link_expired');
  });

  it('expires after 15 minutes', async () => {
    const { token } = await requestLink();
    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await redeemLink(token)).body.error.code).toBe('link_expired');
  });

  it('stops working when its recipient is removed', async () => {
    const { manager, advisor, token } = await requestLink();
    await manager.api.delete(`/staff/${advisor.id}`);

    expect((await redeemLink(token)).body.error.code).toBe('link_expired');
  });

  it('has a web page that links into the app without consuming the token', async () => {
    const { path, token } = await requestLink();

    const page = await server.api.get(path);

    expect(page.text).toContain(`href="lanebell://sign-in?token=${token}"`);
    expect((await redeemLink(token)).status).toBe(200);
  });

  it('keeps markup in a token out of its web page', async () => {
    const page = await server.api.get('/open/sign-in').query({ token: '"><script>' }).expect(200);

    expect(page.text).not.toContain('<script>');
  });
});

describe('PUT /me/password', () => {
  function putPassword(accessToken, currentPassword) {
    return server.api
      .put('/me/password')
      .auth(accessToken, { type: 'bearer' })
      .send({ currentPassword, newPassword: NEW_PASSWORD });
  }

  it('makes the new password work', async () => {
    const { advisor } = await createTestDealership(server);

    await putPassword(advisor.accessToken, DEV_PASSWORD);

    expect(
      (await server.api.post('/auth/login').send({ email: advisor.email, password: NEW_PASSWORD })).status,
    ).toBe(200);
  });

  it.each(['wrong password', undefined])('refuses the current password %j', async (currentPassword) => {
    const { advisor } = await createTestDealership(server);

    expect((await putPassword(advisor.accessToken, currentPassword)).body.error.code).toBe('wrong_password');
  });

  it('signs out only the other devices', async () => {
    const { advisor } = await createTestDealership(server);
    const otherDevice = await signInStaffMember(server, advisor);

    await putPassword(advisor.accessToken, DEV_PASSWORD);

    expect((await otherDevice.api.get('/me')).status).toBe(401);
    expect((await advisor.api.get('/me')).status).toBe(200);
  });

  it.each([
    { elapsedMs: MINUTE_MS, expectedStatus: 204 },
    { elapsedMs: HOUR_MS, expectedStatus: 422 },
  ])(
    'answers $expectedStatus with no current password $elapsedMs ms after an email link',
    async ({ elapsedMs, expectedStatus }) => {
      const { refreshToken } = (await redeemLink((await requestLink()).token)).body;
      server.clock.advanceTime(elapsedMs);
      const { accessToken } = (await server.api.post('/auth/refresh').send({ refreshToken })).body;

      expect((await putPassword(accessToken, undefined)).status).toBe(expectedStatus);
    },
  );
});

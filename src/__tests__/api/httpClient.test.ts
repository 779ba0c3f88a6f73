import { getDealership } from '../../api/dealership';
import { getErrorMessage } from '../../api/errorMessage';
import { selectIsOffline } from '../../store/connectionStore';
import { FakeApiError } from '../support/fakeApi';
import { flushPromises, startTestSession } from '../support/testSession';

describe('on a 401', () => {
  it('refreshes the token and repeats the request', async () => {
    const { api, session } = await startTestSession();
    api.expireAccessToken();

    const dealership = await getDealership(session.http);

    expect(dealership.name).toBe('Lakeside Motors');
  });

  it('shares one refresh between concurrent requests', async () => {
    const { api, session } = await startTestSession();
    api.expireAccessToken();

    await Promise.all([
      getDealership(session.http),
      getDealership(session.http),
      getDealership(session.http),
    ]);

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('stores the rotated tokens', async () => {
    const { api, platform, session } = await startTestSession();
    api.expireAccessToken();

    await getDealership(session.http);

    expect(await platform.tokenStorage.loadTokens()).toEqual(api.tokens);
  });

  it('signs out when the refresh token is rejected', async () => {
    const { api, session, sessionManager } = await startTestSession();
    api.revokeSession();

    await expect(getDealership(session.http)).rejects.toMatchObject({ status: 401 });

    expect(sessionManager.getState()).toMatchObject({ session: null, hasSessionExpired: true });
  });

  it('signs out when the refreshed token is rejected too', async () => {
    const { api, session, sessionManager } = await startTestSession();
    const unauthenticated = new FakeApiError(401, 'unauthenticated');
    api.failRequests('GET /dealership', unauthenticated, unauthenticated);

    await expect(getDealership(session.http)).rejects.toMatchObject({ status: 401 });

    expect(sessionManager.getState().session).toBeNull();
  });

  it.each([
    ['gets no response', 'noResponse' as const],
    ['gets a 503', new FakeApiError(503, 'unavailable')],
  ])('stays signed in when the refresh %s', async (_description, failure) => {
    const { api, session, sessionManager } = await startTestSession();
    api.expireAccessToken();
    api.failRequests('POST /auth/refresh', failure);

    await expect(getDealership(session.http)).rejects.toThrow();

    expect(sessionManager.getState().session).toBe(session);
  });
});

it('refetches the role after a 403', async () => {
  const { api, session, stores } = await startTestSession();
  api.records.profile.role = 'advisor';
  api.failRequests('GET /dealership', new FakeApiError(403, 'forbidden'));

  await expect(getDealership(session.http)).rejects.toMatchObject({ status: 403 });
  await flushPromises();

  expect(stores.profile.getState().profile?.role).toBe('advisor');
});

it.each([
  [422, { fields: { vin: 'A VIN has 17 characters.' } }],
  [429, { retryAfterSec: 60 }],
])('exposes the details of a %i', async (status, details) => {
  const { api, session } = await startTestSession();
  api.failRequests('GET /dealership', new FakeApiError(status, 'code', 'message', details));

  await expect(getDealership(session.http)).rejects.toMatchObject({ status, details });
});

it('rejects a response that does not match its schema', async () => {
  const { api, session } = await startTestSession();
  api.setHandler('GET /dealership', () => ({ name: 7 }));

  await expect(getDealership(session.http)).rejects.toMatchObject({ code: 'invalid_response' });
});

it('reports offline after a request with no response', async () => {
  const { api, session } = await startTestSession();
  api.state.isReachable = false;

  await expect(getDealership(session.http)).rejects.toMatchObject({ status: null });

  expect(selectIsOffline(session.connection.getState())).toBe(true);
});

it.each([
  [new FakeApiError(404, 'not_found', 'Row not found'), 'This is no longer available.'],
  [new FakeApiError(422, 'untranslated', 'Choose another day.'), 'Choose another day.'],
  [new FakeApiError(500, 'internal', 'Internal error'), 'Something went wrong on our side. Try again.'],
])('words "%s" as "%s"', async (failure, expectedMessage) => {
  const { api, session } = await startTestSession();
  api.failRequests('GET /dealership', failure);

  const message = await getDealership(session.http).catch(getErrorMessage);

  expect(message).toBe(expectedMessage);
});
